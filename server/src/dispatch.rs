//! Maps each job to its handler.

use crate::context::AppContext;
use crate::jobs::Job;
use crate::{account, auth};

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
    }
}
