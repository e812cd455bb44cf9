use askama::Template;
use axum::http::StatusCode;
use axum::response::Response;

use super::assets;
use super::response::render_page;
use crate::emails::Sender;

/// The reason why a link opens no document.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Notice {
    Expired,
    Voided,
    Replaced,
    Unknown,
    /// The stored sealed PDF does not match its `seal_hash`.
    Altered,
}

pub struct NoticeDetails<'a> {
    pub title: &'a str,
    pub sender: &'a Sender,
}

#[derive(Template)]
#[template(path = "pages/notice.html")]
struct NoticePage<'a> {
    content: NoticeContent,
    details: Option<NoticeDetails<'a>>,
}

struct NoticeContent {
    icon: &'static str,
    tone: &'static str,
    heading: &'static str,
    explanation: &'static str,
}

impl Notice {
    fn get_content(self) -> NoticeContent {
        match self {
            Self::Expired => NoticeContent {
                icon: "clock",
                tone: "warning",
                heading: "This link has expired",
                explanation: "Links stop working after a while, to keep your documents private. \
                              Contact your agent for a new one.",
            },
            Self::Voided => NoticeContent {
                icon: "ban",
                tone: "error",
                heading: "This document was voided",
                explanation: "It can no longer be signed. Contact your agent to find out what happens next.",
            },
            Self::Replaced => NoticeContent {
                icon: "mail",
                tone: "info",
                heading: "This link was replaced",
                explanation: "Open the newest email about this document. If you can’t find one, contact your agent.",
            },
            Self::Altered => NoticeContent {
                icon: "shield-alert",
                tone: "error",
                heading: "This PDF was altered",
                explanation: "The stored copy no longer matches its seal, so it can’t be downloaded. \
                              Use the PDF attached to your email, or contact your agent.",
            },
            Self::Unknown => NoticeContent {
                icon: "unlink",
                tone: "muted",
                heading: "This link doesn’t work",
                explanation: "Part of it may be missing, or the document is no longer available. \
                              Try the button in your email again, or contact your agent for a new link.",
            },
        }
    }
}

pub fn render_notice_page(notice: Notice, details: Option<NoticeDetails<'_>>) -> Response {
    let status = match notice {
        Notice::Unknown => StatusCode::NOT_FOUND,
        Notice::Altered => StatusCode::CONFLICT,
        Notice::Expired | Notice::Voided | Notice::Replaced => StatusCode::GONE,
    };
    render_page(
        status,
        &NoticePage {
            content: notice.get_content(),
            details,
        },
    )
}
