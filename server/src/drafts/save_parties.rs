use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::documents::copy_recipient::{
    CopyRecipient, list_copy_recipients, replace_copy_recipients,
};
use crate::documents::detail::Party;
use crate::documents::limits::{
    MAX_COPY_RECIPIENT_COUNT, MAX_NAME_CHARACTERS, MAX_PARTY_COUNT, MAX_TEXT_CHARACTERS,
    check_count, parse_line, parse_ordinal,
};
use crate::documents::party::{NewParty, insert_party, list_parties};
use crate::documents::record::get_document;
use crate::documents::role::{Role, format_role};
use crate::documents::search_index::update_search_index;
use crate::email_address::parse_email_address;
use crate::error::{ApiError, ApiResult};
use crate::text::normalize_line;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavePartiesRequest {
    parties: Vec<PartyInput>,
    /// The saved copy recipients are kept when this is absent.
    copy_recipients: Option<Vec<String>>,
}

/// `name` and `email` may be unfinished, so that the app can save while the agent types.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartyInput {
    name: String,
    email: String,
    role: Role,
    /// Defaults to the party's position among those with the same role.
    role_index: Option<u32>,
    role_label: Option<String>,
    /// Parties with the same order sign in parallel. Defaults to 1.
    order: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyList {
    parties: Vec<Party>,
    copy_recipients: Vec<CopyRecipient>,
}

/// Replaces a draft's parties. Names and addresses are validated at Send.
pub async fn save_parties(
    context: &AppContext,
    document_id: &str,
    request: SavePartiesRequest,
) -> ApiResult<PartyList> {
    let new_parties = parse_parties(request.parties)?;
    let copy_emails = request
        .copy_recipients
        .as_deref()
        .map(parse_copy_recipients)
        .transpose()?;

    let mut transaction = context.database.begin_write().await?;
    let document = get_document(&mut *transaction, document_id).await?;
    document.require_draft()?;
    sqlx::query!("DELETE FROM parties WHERE document_id = ?", document_id)
        .execute(&mut *transaction)
        .await?;
    for party in &new_parties {
        insert_party(&mut transaction, document_id, party).await?;
    }
    if let Some(emails) = copy_emails {
        replace_copy_recipients(&mut transaction, document_id, &emails).await?;
    }
    update_search_index(&mut transaction, document_id).await?;
    let parties = list_parties(&mut *transaction, document_id).await?;
    let copy_recipients = list_copy_recipients(&mut *transaction, document_id).await?;
    transaction.commit().await?;

    let parties = parties
        .into_iter()
        .map(|party| Party::new(party, &document, context.now()))
        .collect();
    Ok(PartyList {
        parties,
        copy_recipients,
    })
}

fn parse_parties(inputs: Vec<PartyInput>) -> ApiResult<Vec<NewParty>> {
    check_count("parties", inputs.len(), MAX_PARTY_COUNT)?;
    let mut parties: Vec<NewParty> = Vec::new();
    for input in inputs {
        let used_indexes = parties
            .iter()
            .filter(|party| party.role == input.role)
            .map(|party| party.role_index)
            .collect_vec();
        let default_index = used_indexes.len() as u32 + 1;
        let role_index = parse_ordinal(
            "A signer's number",
            input.role_index.or(Some(default_index)),
        )?;
        let role_label = parse_line("A role", input.role_label.as_deref(), MAX_NAME_CHARACTERS)?;
        if used_indexes.contains(&role_index) {
            let role = format_role(input.role, role_index, role_label.as_deref());
            return Err(ApiError::invalid(
                "duplicate_role",
                format!("Two people are both {role}. Give one of them another role."),
            ));
        }
        let typed_email = parse_line("An email address", Some(&input.email), MAX_TEXT_CHARACTERS)?
            .unwrap_or_default();
        parties.push(NewParty {
            position: parties.len() as u32,
            name: parse_line("A name", Some(&input.name), MAX_NAME_CHARACTERS)?.unwrap_or_default(),
            email: parse_email_address(&typed_email).unwrap_or(typed_email),
            role: input.role,
            role_index,
            role_label,
            signing_order: input.order.unwrap_or(1).into(),
        });
    }
    Ok(parties)
}

fn parse_copy_recipients(inputs: &[String]) -> ApiResult<Vec<String>> {
    check_count("copy recipients", inputs.len(), MAX_COPY_RECIPIENT_COUNT)?;
    let emails = inputs.iter().map(|input| {
        parse_email_address(input).ok_or_else(|| {
            let message = format!(
                "“{}” isn't an email address, so it can't get a copy.",
                normalize_line(input)
            );
            ApiError::invalid("invalid_email", message)
        })
    });
    emails.process_results(|emails| emails.unique().collect())
}
