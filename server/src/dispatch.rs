//! Maps each job to its handler.

use crate::context::AppContext;
use crate::documents::expiry::apply_expiry;
use crate::documents::page_image::prerender_first_page;
use crate::documents::record::find_document;
use crate::error::ApiResult;
use crate::jobs::{DocumentTask, Job};
use crate::{account, auth, drafts, sealing, sending};

pub async fn run_job(context: &AppContext, job: &Job) -> anyhow::Result<()> {
    match job {
        Job::SendSignInCode { code_id } => auth::send_sign_in_code(context, code_id).await,
        Job::SendPush {
            agent_id,
            title,
            body,
            document_id,
        } => account::send_push(context, agent_id, title, body, document_id).await,
        Job::PurgeAccount { agent_id } => account::purge_account(context, agent_id).await,
        Job::Document { document_id, task } => {
            Ok(run_document_task(context, document_id, task).await?)
        }
    }
}

async fn run_document_task(
    context: &AppContext,
    document_id: &str,
    task: &DocumentTask,
) -> ApiResult<()> {
    let Some(document) = find_document(context.database.reader(), document_id).await? else {
        return Ok(());
    };
    match task {
        DocumentTask::Detect { page_count } => {
            drafts::run_detection(context, &document, *page_count).await
        }
        DocumentTask::RenderFirstPage => {
            prerender_first_page(context, &document).await;
            Ok(())
        }
        DocumentTask::SendLink {
            party_id,
            generation,
            is_reminder,
        } => {
            sending::send_link_email(context, document_id, party_id, *generation, *is_reminder)
                .await
        }
        DocumentTask::SendNotice(notice) => {
            sending::send_notice_email(context, &document, notice).await
        }
        DocumentTask::RemindBeforeDeadline { reminder_number } => {
            sending::remind_before_deadline(context, document_id, *reminder_number).await
        }
        DocumentTask::ApplyExpiry => apply_expiry(context, document_id).await,
        DocumentTask::Seal => sealing::seal_document(context, &document).await,
        DocumentTask::SendCompletion {
            addressee_index, ..
        } => sealing::send_completion_email(context, &document, *addressee_index).await,
    }
}
