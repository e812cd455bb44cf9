//! The only definition of the status transitions of a document.

use axum::http::StatusCode;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DocumentStatus {
    Draft,
    Detecting,
    Ready,
    Sent,
    Completed,
    Voided,
    Expired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Transition {
    Upload,
    FinishDetection,
    Send,
    Complete,
    Void,
    Expire,
}

impl DocumentStatus {
    pub fn is_draft(self) -> bool {
        matches!(self, Self::Draft | Self::Detecting | Self::Ready)
    }

    fn get_next_status(self, transition: Transition) -> Option<Self> {
        match (self, transition) {
            (Self::Draft | Self::Detecting | Self::Ready, Transition::Upload) => {
                Some(Self::Detecting)
            }
            (Self::Detecting, Transition::FinishDetection) => Some(Self::Ready),
            (Self::Ready, Transition::Send) => Some(Self::Sent),
            (Self::Sent, Transition::Complete) => Some(Self::Completed),
            (Self::Sent, Transition::Void) => Some(Self::Voided),
            (Self::Sent, Transition::Expire) => Some(Self::Expired),
            _ => None,
        }
    }

    /// Builds the refusal of an action that this status does not allow.
    pub fn to_conflict(self) -> ApiError {
        let message = match self {
            Self::Draft | Self::Ready => "This document hasn't been sent yet.",
            Self::Detecting => "We're still finding the fields. Try again in a moment.",
            Self::Sent => "This document is out for signing.",
            Self::Completed => "This document is signed and sealed, so it can't change.",
            Self::Voided => "This document was voided. Copy it to a new draft to send it again.",
            Self::Expired => "This document has expired. Copy it to a new draft to send it again.",
        };
        ApiError::new(StatusCode::CONFLICT, "wrong_status", message)
    }
}

/// Applies `transition` to the stored status, or refuses with 409.
pub async fn apply_transition(
    connection: &mut SqliteConnection,
    document_id: &str,
    transition: Transition,
) -> ApiResult<()> {
    let status = sqlx::query_scalar!(
        r#"SELECT status AS "status: DocumentStatus" FROM documents WHERE id = ?"#,
        document_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let next_status = status
        .get_next_status(transition)
        .ok_or_else(|| status.to_conflict())?;
    sqlx::query!(
        "UPDATE documents SET status = ? WHERE id = ?",
        next_status,
        document_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::DocumentStatus::*;
    use super::*;

    const TRANSITIONS: [Transition; 6] = [
        Transition::Upload,
        Transition::FinishDetection,
        Transition::Send,
        Transition::Complete,
        Transition::Void,
        Transition::Expire,
    ];

    /// Generates the statuses that a random sequence of attempted transitions passes through.
    fn generate_history() -> impl Strategy<Value = Vec<DocumentStatus>> {
        prop::collection::vec(prop::sample::select(&TRANSITIONS), 0..80).prop_map(|transitions| {
            let mut history = vec![Draft];
            for transition in transitions {
                history.extend(history[history.len() - 1].get_next_status(transition));
            }
            history
        })
    }

    #[test]
    fn no_transition_leaves_a_final_status() {
        for status in [Completed, Voided, Expired] {
            assert_eq!(
                TRANSITIONS.map(|transition| status.get_next_status(transition)),
                [None; 6]
            );
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn sent_document_never_becomes_a_draft_again(history in generate_history()) {
            let mut after_send = history.into_iter().skip_while(|status| status.is_draft());
            prop_assert!(!after_send.any(DocumentStatus::is_draft));
        }

        #[test]
        fn document_is_sent_at_most_once(history in generate_history()) {
            prop_assert!(history.iter().filter(|status| **status == Sent).count() <= 1);
        }

        #[test]
        fn final_status_always_follows_sent(history in generate_history()) {
            if let [.., previous, Completed | Voided | Expired] = history[..] {
                prop_assert_eq!(previous, Sent);
            }
        }
    }
}
