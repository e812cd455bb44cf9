//! The wording and layout of every email, rendered as HTML and as plain text.

mod agent_notices;
mod document;
mod layout;
mod party_notices;
mod sender;
mod sign_in_code;
mod theme;

#[cfg(test)]
mod tests;

pub use document::{DocumentEmail, DocumentEmailKind, render_document_email};
pub use sender::Sender;
pub use sign_in_code::render_code_email;
