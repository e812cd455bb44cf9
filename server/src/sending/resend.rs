use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::remind::consume_follow_up_quota;
use crate::audit::{AuditEventType, NewEvent, append_event, metadata_key};
use crate::context::AppContext;
use crate::documents::contact::{delete_contact, save_contact};
use crate::documents::invitation::{extend_expiry, invite_party};
use crate::documents::limits::{MAX_NAME_CHARACTERS, parse_line};
use crate::documents::link::LINK_LIFETIME;
use crate::documents::party::{NewParty, PartyRecord, get_party, insert_party, list_parties};
use crate::documents::record::get_document;
use crate::documents::search_index::update_search_index;
use crate::email_address::require_email_address;
use crate::error::{ApiError, ApiResult};
use crate::rate_limit::Limit;
use crate::request_metadata::RequestMetadata;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResendRequest {
    party_id: String,
    name: Option<String>,
    /// Another address makes a new party, which takes over the fields.
    email: Option<String>,
}

/// Corrects a party who has not signed and, if it is their turn, sends them a new link.
pub async fn resend_link(
    context: &AppContext,
    document_id: &str,
    request: ResendRequest,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let name = parse_line("A name", request.name.as_deref(), MAX_NAME_CHARACTERS)?;
    let email = request
        .email
        .as_deref()
        .map(require_email_address)
        .transpose()?;

    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    document.require_open(now)?;
    let previous = get_party(&mut *transaction, document_id, &request.party_id).await?;
    if previous.has_signed() {
        return Err(previous.to_conflict());
    }
    consume_follow_up_quota(context, &mut transaction, &previous).await?;

    let name = name.unwrap_or_else(|| previous.name.clone());
    let party_id = match email.filter(|email| *email != previous.email) {
        Some(email) => {
            context
                .rate_limiter
                .consume(
                    &mut transaction,
                    Limit::InvitationsPerAccount,
                    &document.agent_id,
                    now,
                )
                .await?;
            delete_contact(&mut transaction, &document.agent_id, &previous.email).await?;
            replace_party(&mut transaction, &previous, name, email, now).await?
        }
        None => reopen_party(&mut transaction, &previous, &name).await?,
    };
    let party = get_party(&mut *transaction, document_id, &party_id).await?;
    if previous.is_invited() {
        invite_party(&mut transaction, &document, &party, now).await?;
        let expires_at = document.expires_at.unwrap_or(now) + LINK_LIFETIME;
        extend_expiry(&mut transaction, &document, expires_at).await?;
    }
    let event = create_event(&previous, &party, now).with_request(metadata);
    append_event(&mut transaction, document_id, event).await?;
    save_contact(&mut transaction, &document.agent_id, &party, now).await?;
    update_search_index(&mut transaction, document_id).await?;
    Ok(transaction.commit().await?)
}

/// Hands the role of `previous` to a new party and returns its id.
async fn replace_party(
    connection: &mut SqliteConnection,
    previous: &PartyRecord,
    name: String,
    email: String,
    now: DateTime<Utc>,
) -> ApiResult<String> {
    let parties = list_parties(&mut *connection, &previous.document_id).await?;
    if let Some(other) = parties.iter().find(|party| party.email == email) {
        let message = format!(
            "{} already uses that address. Each person needs their own.",
            other.name
        );
        return Err(ApiError::invalid("duplicate_email", message));
    }
    sqlx::query!(
        "UPDATE parties SET replaced_at = ? WHERE id = ?",
        now,
        previous.id
    )
    .execute(&mut *connection)
    .await?;
    let party = NewParty {
        name,
        email,
        ..previous.clone().into()
    };
    Ok(insert_party(connection, &previous.document_id, &party).await?)
}

/// Renames `party`, lets them sign again if they declined, and returns their id.
async fn reopen_party(
    connection: &mut SqliteConnection,
    party: &PartyRecord,
    name: &str,
) -> sqlx::Result<String> {
    sqlx::query!(
        "UPDATE parties
         SET name = ?, status = iif(viewed_at IS NULL, 'pending', 'viewed'), declined_at = NULL,
             decline_reason = NULL
         WHERE id = ?",
        name,
        party.id,
    )
    .execute(connection)
    .await?;
    Ok(party.id.clone())
}

fn create_event(previous: &PartyRecord, party: &PartyRecord, now: DateTime<Utc>) -> NewEvent {
    let previous_name = Some(previous.name.as_str()).filter(|name| *name != party.name);
    let previous_email = Some(previous.email.as_str()).filter(|email| *email != party.email);
    NewEvent::new(AuditEventType::LinkResent, now)
        .with_party(&party.id, &party.name)
        .with_metadata(metadata_key::EMAIL, party.email.as_str())
        .with_metadata(metadata_key::PREVIOUS_NAME, previous_name)
        .with_metadata(metadata_key::PREVIOUS_EMAIL, previous_email)
        .with_metadata(
            metadata_key::CORRECTION_ONLY,
            (!previous.is_invited()).then_some("true"),
        )
}
