use crate::context::AppContext;
use crate::documents::email::{Addressee, build_email, record_delivery};
use crate::documents::link::{Channel, issue_link};
use crate::documents::party::find_party;
use crate::documents::record::get_document;
use crate::documents::time_zone::format_local_time;
use crate::emails::DocumentEmailKind;
use crate::error::ApiResult;

/// Emails a party a link of `generation`, unless that generation is obsolete.
///
/// Each attempt commits a token of its own before it contacts the mail server, so a retry never
/// invalidates a link that was delivered.
pub async fn send_link_email(
    context: &AppContext,
    document_id: &str,
    party_id: &str,
    generation: u32,
    is_reminder: bool,
) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    let party = find_party(&mut *transaction, document_id, party_id).await?;
    let Some(party) = party.filter(|party| party.link_generation == generation) else {
        return Ok(());
    };
    let is_needed = party.can_sign(&document, now) && !party.is_link_expired(now);
    let Some(expires_at) = party.link_expires_at.filter(|_| is_needed) else {
        sqlx::query!(
            "UPDATE parties SET mail_state = NULL WHERE id = ? AND mail_state = 'queued'",
            party.id
        )
        .execute(&mut *transaction)
        .await?;
        return Ok(transaction.commit().await?);
    };
    let path = issue_link(&mut transaction, &party, Channel::Email, expires_at).await?;
    transaction.commit().await?;

    let time_zone = document.get_time_zone();
    let kind = DocumentEmailKind::Invitation {
        url: context.config.build_url(&path),
        expires_text: format_local_time(expires_at, time_zone),
        sign_by_text: document.format_sign_by(),
        is_reminder,
    };
    let addressee = Addressee::Party(&party);
    let result = context
        .mailer
        .send(build_email(&document, addressee, kind))
        .await;
    record_delivery(context, &document, addressee, result).await
}
