//! The link that a completion email carries when the sealed PDF is too large to attach.

use axum::response::{IntoResponse, Redirect, Response};
use chrono::{DateTime, Utc};

use crate::context::AppContext;
use crate::documents::export::sign_pdf_url;
use crate::documents::link::render_link_notice;
use crate::documents::record::get_document;
use crate::documents::verification::detect_alteration;
use crate::error::ApiResult;
use crate::token::hash_token;
use crate::web::Notice;

pub async fn follow_download_link(context: &AppContext, token: &str) -> ApiResult<Response> {
    let token_hash = hash_token(token);
    let link = sqlx::query!(
        r#"SELECT document_id, expires_at AS "expires_at: DateTime<Utc>"
           FROM download_tokens WHERE token_hash = ?"#,
        token_hash,
    )
    .fetch_optional(context.database.reader())
    .await?;
    let Some(link) = link else {
        return Ok(render_link_notice(Notice::Unknown, None));
    };
    let document = get_document(context.database.reader(), &link.document_id).await?;
    if link.expires_at <= context.now() {
        return Ok(render_link_notice(Notice::Expired, Some(&document)));
    }
    if detect_alteration(context, &document).await? {
        return Ok(render_link_notice(Notice::Altered, Some(&document)));
    }
    Ok(Redirect::to(&sign_pdf_url(context, &link.document_id)).into_response())
}
