//! Everything that the signer page shows.

use serde::Serialize;
use utoipa::ToSchema;

use super::access::SignerAccess;
use super::date::SignerLocale;
use crate::context::AppContext;
use crate::documents::field::{Field, list_fields};
use crate::documents::link::Channel;
use crate::documents::page::{PageImage, list_pages};
use crate::documents::party::{PartyStatus, list_parties, list_unsigned_names};
use crate::documents::role::Role;
use crate::emails::Sender;
use crate::error::ApiResult;
use crate::web::{DISCLOSURE_VERSION, FirstPage, SignerPage};

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SignerState {
    Signing,
    /// The party has signed, and the sealed PDF does not exist yet.
    Waiting,
    Completed,
    Declined,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Signer {
    id: String,
    name: String,
    role: Role,
    role_index: u32,
    #[schema(required)]
    role_label: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignerSession {
    state: SignerState,
    title: String,
    sender: Sender,
    signer: Signer,
    /// The image URLs are relative to the server and last as long as the link.
    pages: Vec<PageImage>,
    /// The signer's own fields, in reading order.
    fields: Vec<Field>,
    /// Today's date as a date field would be stamped now.
    date_text: String,
    #[schema(required)]
    sign_by_text: Option<String>,
    /// The names of the other parties who have not signed.
    waiting_for: Vec<String>,
    is_in_person: bool,
    /// The page is in the app's web view, which cannot download files.
    is_in_app: bool,
    disclosure_version: String,
}

impl SignerSession {
    pub fn to_page(&self) -> SignerPage<'_, Self> {
        let first_page = self
            .pages
            .first()
            .filter(|_| self.state == SignerState::Signing);
        SignerPage {
            title: &self.title,
            first_page: first_page.map(|page| FirstPage {
                image_url: &page.image_url,
                width: page.width,
                height: page.height,
            }),
            session: self,
        }
    }
}

pub async fn load_session(
    context: &AppContext,
    access: SignerAccess,
    locale: &SignerLocale,
) -> ApiResult<SignerSession> {
    let SignerAccess {
        token,
        document,
        party,
        channel,
    } = access;
    let reader = context.database.reader();
    let pages = list_pages(reader, &document).await?;
    let mut fields = list_fields(reader, &document.id).await?;
    fields.retain(|field| field.belongs_to(&party.id));
    sort_in_reading_order(&mut fields);
    let mut other_parties = list_parties(reader, &document.id).await?;
    other_parties.retain(|other| other.id != party.id);
    let time_zone = locale.get_time_zone(document.get_time_zone());

    Ok(SignerSession {
        state: match party.status {
            PartyStatus::Pending | PartyStatus::Viewed => SignerState::Signing,
            PartyStatus::Declined => SignerState::Declined,
            PartyStatus::Signed if document.seal_hash.is_some() => SignerState::Completed,
            PartyStatus::Signed => SignerState::Waiting,
        },
        sender: document.get_sender(),
        signer: Signer {
            id: party.id,
            name: party.name,
            role: party.role,
            role_index: party.role_index,
            role_label: party.role_label,
        },
        pages: pages
            .iter()
            .map(|page| PageImage::new(page, |path| format!("/sign/{token}/{path}")))
            .collect(),
        fields,
        date_text: locale.format_date(context.now(), time_zone)?,
        sign_by_text: document.format_sign_by(),
        waiting_for: list_unsigned_names(&other_parties),
        is_in_person: channel == Channel::InPerson,
        is_in_app: channel != Channel::Email,
        disclosure_version: DISCLOSURE_VERSION.to_owned(),
        title: document.title,
    })
}

/// Sorts by page, then by row from the top, then from the left.
fn sort_in_reading_order(fields: &mut [Field]) {
    let get_middle = |field: &Field| field.y + field.h / 2.0;
    fields.sort_by(|a, b| {
        a.page
            .cmp(&b.page)
            .then(get_middle(a).total_cmp(&get_middle(b)))
    });
    for row in fields.chunk_by_mut(|a, b| a.page == b.page && get_middle(b) < a.y + a.h) {
        row.sort_by(|a, b| a.x.total_cmp(&b.x));
    }
}
