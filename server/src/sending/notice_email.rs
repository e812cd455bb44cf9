use crate::context::AppContext;
use crate::documents::email::{Addressee, build_email, classify_delivery};
use crate::documents::party::{PartyRecord, list_parties, list_unsigned_names};
use crate::documents::record::DocumentRecord;
use crate::documents::status::DocumentStatus;
use crate::emails::DocumentEmailKind;
use crate::error::ApiResult;
use crate::jobs::Notice;
use crate::mail::OutgoingEmail;

pub async fn send_notice_email(
    context: &AppContext,
    document: &DocumentRecord,
    notice: &Notice,
) -> ApiResult<()> {
    let parties = list_parties(context.database.reader(), &document.id).await?;
    if let Some(email) = build_notice(document, &parties, notice) {
        classify_delivery(document, context.mailer.send(email).await)?;
    }
    Ok(())
}

/// Returns `None` if `notice` no longer applies.
fn build_notice(
    document: &DocumentRecord,
    parties: &[PartyRecord],
    notice: &Notice,
) -> Option<OutgoingEmail> {
    let find_party = |party_id: &str| parties.iter().find(|party| party.id == party_id);
    let waiting_for = list_unsigned_names(parties);
    let (addressee, kind) = match notice {
        Notice::Voided { party_id } => {
            let reason = document.void_reason.clone();
            (
                Addressee::Party(find_party(party_id)?),
                DocumentEmailKind::Voided { reason },
            )
        }
        Notice::SignedInPerson { party_id } => {
            let party = find_party(party_id)?;
            let signed_at_text = party.format_signed_at()?;
            (
                Addressee::Party(party),
                DocumentEmailKind::SignedInPerson { signed_at_text },
            )
        }
        Notice::Declined { party_id } => {
            let party = find_party(party_id)?;
            let (party_name, reason) = (party.name.clone(), party.decline_reason.clone()?);
            (
                Addressee::Agent,
                DocumentEmailKind::Declined { party_name, reason },
            )
        }
        Notice::LinkExpired { party_id } => {
            let party_name = find_party(party_id)?.name.clone();
            (
                Addressee::Agent,
                DocumentEmailKind::LinkExpired { party_name },
            )
        }
        Notice::DocumentExpired => (
            Addressee::Agent,
            DocumentEmailKind::DocumentExpired { waiting_for },
        ),
        Notice::DeadlinePassed if document.status != DocumentStatus::Sent => return None,
        Notice::DeadlinePassed => {
            let sign_by_text = document.format_sign_by()?;
            (
                Addressee::Agent,
                DocumentEmailKind::DeadlinePassed {
                    sign_by_text,
                    waiting_for,
                },
            )
        }
    };
    Some(build_email(document, addressee, kind))
}
