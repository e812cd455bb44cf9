//! The "Sign by" deadline: automatic reminders before it and a notice to the agent at it.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;

use super::remind::schedule_reminder;
use crate::audit::{AuditEventType, NewEvent};
use crate::context::AppContext;
use crate::documents::link::LINK_LIFETIME;
use crate::documents::party::{MailState, list_parties};
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::schedule::schedule_task;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{DocumentTask, Notice};

/// Each reminder precedes the deadline by the time since Send over a divisor, up to a maximum.
const REMINDER_LEADS: [(i32, TimeDelta); 2] = [(2, TimeDelta::hours(24)), (6, TimeDelta::hours(2))];
/// No reminder follows Send more closely than this.
const MIN_REMINDER_DELAY: TimeDelta = TimeDelta::minutes(15);

pub fn check_deadline(sign_by: DateTime<Utc>, now: DateTime<Utc>) -> ApiResult<()> {
    let message = if sign_by <= now {
        "That “Sign by” time has already passed. Choose a later one.".to_owned()
    } else if sign_by > now + LINK_LIFETIME {
        let days = LINK_LIFETIME.num_days();
        format!("Links last {days} days, so choose a “Sign by” time within {days} days.")
    } else {
        return Ok(());
    };
    Err(ApiError::invalid("invalid_deadline", message))
}

pub async fn schedule_deadline_tasks(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    sign_by: DateTime<Utc>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for (reminder_number, (divisor, max_lead)) in (1..).zip(REMINDER_LEADS) {
        let run_at = sign_by - max_lead.min((sign_by - now) / divisor);
        if run_at >= now + MIN_REMINDER_DELAY {
            let task = DocumentTask::RemindBeforeDeadline { reminder_number };
            schedule_task(connection, document, task, run_at).await?;
        }
    }
    schedule_task(
        connection,
        document,
        DocumentTask::SendNotice(Notice::DeadlinePassed),
        sign_by,
    )
    .await
}

/// Reminds every party who has received a link and has not signed, once per `reminder_number`.
pub async fn remind_before_deadline(
    context: &AppContext,
    document_id: &str,
    reminder_number: u32,
) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let update = sqlx::query!(
        "UPDATE documents SET last_reminder_number = ?1
         WHERE id = ?2 AND last_reminder_number < ?1 AND sign_by > ?3",
        reminder_number,
        document_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        return Ok(());
    }

    let document = get_document(&mut *transaction, document_id).await?;
    for party in list_parties(&mut *transaction, document_id).await? {
        if party.can_sign(&document, now) && party.mail_state == Some(MailState::Sent) {
            let event = NewEvent::new(AuditEventType::ReminderSent, now);
            schedule_reminder(&mut transaction, &document, &party, event, now).await?;
        }
    }
    Ok(transaction.commit().await?)
}
