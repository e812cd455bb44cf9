//! Signing links. Only the hash of a token is stored.

use axum::response::Response;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;

use super::party::PartyRecord;
use super::record::DocumentRecord;
use crate::token::{generate_token, hash_token};
use crate::web::{Notice, NoticeDetails, render_notice_page};

pub const LINK_LIFETIME: TimeDelta = TimeDelta::days(14);

/// How a signer reached the signer page.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum Channel {
    Email,
    /// The agent, as a party, from their own session.
    Agent,
    /// A party on the agent's phone.
    InPerson,
}

impl Channel {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Email => "email",
            Self::Agent => "agent",
            Self::InPerson => "in_person",
        }
    }
}

/// Stores a new token of the party's current generation and returns the path of its link.
pub async fn issue_link(
    connection: &mut SqliteConnection,
    party: &PartyRecord,
    channel: Channel,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<String> {
    let token = generate_token();
    let token_hash = hash_token(&token);
    sqlx::query!(
        "INSERT INTO link_tokens (token_hash, party_id, generation, channel, expires_at)
         VALUES (?, ?, ?, ?, ?)",
        token_hash,
        party.id,
        party.link_generation,
        channel,
        expires_at,
    )
    .execute(connection)
    .await?;
    Ok(format!("/sign/{token}"))
}

/// Renders the page for a link that no longer works, with the agent's contact if `document` is known.
pub fn render_link_notice(notice: Notice, document: Option<&DocumentRecord>) -> Response {
    let sender = document.map(DocumentRecord::get_sender);
    let details = document.zip(sender.as_ref());
    render_notice_page(
        notice,
        details.map(|(document, sender)| NoticeDetails {
            title: &document.title,
            sender,
        }),
    )
}
