use askama::Template;
use axum::http::StatusCode;
use axum::response::Response;
use serde::Serialize;

use super::assets;
use super::response::render_page;

/// Recorded with each signature. Change it with the wording of `templates/pages/disclosure.html`.
pub const DISCLOSURE_VERSION: &str = "2027-01";

#[derive(Template)]
#[template(path = "pages/sign.html")]
pub struct SignerPage<'a, Session: Serialize> {
    pub title: &'a str,
    /// `None` once the party has signed or declined, when the page opens on their status.
    pub first_page: Option<FirstPage<'a>>,
    pub session: &'a Session,
}

/// Part of the HTML, so that the browser requests the image without waiting for the script.
pub struct FirstPage<'a> {
    pub image_url: &'a str,
    pub width: f64,
    pub height: f64,
}

impl<Session: Serialize> SignerPage<'_, Session> {
    /// Escapes `<`, so that no string in `session` can close the `<script>` element that holds it.
    fn serialize_session(&self) -> serde_json::Result<String> {
        Ok(serde_json::to_string(self.session)?.replace('<', "\\u003c"))
    }
}

pub fn render_signer_page(page: &SignerPage<'_, impl Serialize>) -> Response {
    render_page(StatusCode::OK, page)
}
