//! The routes that the dev server adds to the production router.

use std::path::PathBuf;

use axum::extract::State;
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::map_response;
use axum::response::{Html, IntoResponse, Response};
use axum::routing::{MethodRouter, get, post};
use axum::{Json, Router};
use chrono::TimeDelta;
use curbsign::content_disposition::create_attachment_header;
use curbsign::context::AppContext;
use curbsign::error::{ApiError, ApiResult};
use curbsign::extract::{ApiJson, ApiPath, ApiQuery};
use curbsign::jobs::JobQueue;
use curbsign_dev::{CaughtEmail, RecordedPush, wait_for_due_jobs};
use serde::{Deserialize, Serialize};
use tower_http::services::ServeDir;

use crate::stand_ins::StandIns;

#[derive(Clone)]
struct DevState {
    context: AppContext,
    stand_ins: StandIns,
}

pub fn create_router(
    context: &AppContext,
    stand_ins: StandIns,
    preview_directory: Option<PathBuf>,
) -> Router {
    let router = create_mailbox_page_router()
        .route("/dev/emails", get(list_emails))
        .route("/dev/emails/{id}/attachment", get(download_attachment))
        .route("/dev/pushes", get(list_pushes))
        .route("/dev/clock", post(advance_clock))
        .with_state(DevState {
            context: context.clone(),
            stand_ins,
        })
        .merge(curbsign::router::create_router(context).layer(map_response(allow_framing)));
    match preview_directory {
        Some(directory) => Router::new().fallback_service(
            ServeDir::new(directory)
                .call_fallback_on_method_not_allowed(true)
                .fallback(router),
        ),
        None => router,
    }
}

fn create_mailbox_page_router() -> Router<DevState> {
    Router::new()
        .route(
            "/dev/mailbox",
            get(Html(include_str!("../mailbox/index.html"))),
        )
        .route(
            "/dev/mailbox.css",
            serve_bytes("text/css", include_bytes!("../mailbox/mailbox.css")),
        )
        .route(
            "/dev/mailbox.js",
            serve_bytes("text/javascript", include_bytes!("../mailbox/mailbox.js")),
        )
        .route(
            "/dev/regular.ttf",
            serve_bytes(
                "font/ttf",
                include_bytes!("../../../assets/fonts/Inter-Regular.ttf"),
            ),
        )
        .route(
            "/dev/semibold.ttf",
            serve_bytes(
                "font/ttf",
                include_bytes!("../../../assets/fonts/Inter-SemiBold.ttf"),
            ),
        )
        .route(
            "/dev/mark.svg",
            serve_bytes(
                "image/svg+xml",
                include_bytes!("../../../assets/brand/mark.svg"),
            ),
        )
}

fn serve_bytes(content_type: &'static str, bytes: &'static [u8]) -> MethodRouter<DevState> {
    get(([(header::CONTENT_TYPE, content_type)], bytes))
}

/// The browser preview shows the signer page in an iframe, where a phone uses a web view.
async fn allow_framing(mut response: Response) -> Response {
    let headers = response.headers_mut();
    headers.remove(header::X_FRAME_OPTIONS);
    if let Some(policy) = headers.get_mut(header::CONTENT_SECURITY_POLICY) {
        let relaxed_policy =
            String::from_utf8_lossy(policy.as_bytes()).replace("; frame-ancestors 'none'", "");
        *policy = HeaderValue::try_from(relaxed_policy).expect("part of a header value is valid");
    }
    response
}

#[derive(Deserialize)]
struct EmailFilter {
    to: Option<String>,
}

#[derive(Serialize)]
struct ListedEmail {
    #[serde(flatten)]
    email: CaughtEmail,
    attachments: Vec<ListedAttachment>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct ListedAttachment {
    file_name: String,
    url: String,
}

async fn list_emails(
    State(state): State<DevState>,
    ApiQuery(filter): ApiQuery<EmailFilter>,
) -> Json<Vec<ListedEmail>> {
    let emails = match filter.to {
        Some(address) => state.stand_ins.mail_catcher.list_emails_to(&address),
        None => state.stand_ins.mail_catcher.list_emails(),
    };
    Json(
        emails
            .into_iter()
            .map(|email| replace_attachment_with_url(&state.context, email))
            .collect(),
    )
}

fn replace_attachment_with_url(context: &AppContext, mut email: CaughtEmail) -> ListedEmail {
    let attachment = email.attachment.take().map(|attachment| ListedAttachment {
        file_name: attachment.file_name,
        url: context
            .config
            .build_url(&format!("/dev/emails/{}/attachment", email.id)),
    });
    ListedEmail {
        email,
        attachments: Vec::from_iter(attachment),
    }
}

async fn download_attachment(
    State(state): State<DevState>,
    ApiPath(email_id): ApiPath<String>,
) -> ApiResult<Response> {
    let emails = state.stand_ins.mail_catcher.list_emails();
    let attachment = emails
        .into_iter()
        .find(|email| email.id == email_id)
        .and_then(|email| email.attachment)
        .ok_or_else(ApiError::not_found)?;
    let headers = [
        (header::CONTENT_TYPE, "application/pdf".to_owned()),
        create_attachment_header(&attachment.file_name),
    ];
    Ok((headers, attachment.bytes).into_response())
}

async fn list_pushes(State(state): State<DevState>) -> Json<Vec<RecordedPush>> {
    Json(state.stand_ins.push_recorder.list_pushes())
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockRequest {
    advance_seconds: u32,
}

/// Responds once the jobs that became due have run.
async fn advance_clock(
    State(state): State<DevState>,
    ApiJson(request): ApiJson<ClockRequest>,
) -> ApiResult<StatusCode> {
    state
        .stand_ins
        .clock
        .advance_by(TimeDelta::seconds(request.advance_seconds.into()));
    wait_for_due_jobs(&state.context, &JobQueue::ALL).await?;
    Ok(StatusCode::NO_CONTENT)
}
