use askama::Template;

use super::{Sender, theme};
use crate::mail::EmailContent;
use crate::text::normalize_line;

/// The content of an email, from which both the HTML and the text part are rendered.
pub struct Message<'a> {
    pub subject: String,
    pub chip: Option<Chip>,
    pub heading: &'a str,
    /// The opening paragraph, which inboxes also show as the preview.
    pub summary: String,
    pub blocks: Vec<Block<'a>>,
    /// Shown as a contact card.
    pub sender: Option<&'a Sender>,
    pub footer: &'static str,
}

pub enum Block<'a> {
    Paragraph(String),
    /// Rows of label and value.
    Facts(Vec<(&'static str, String)>),
    Button {
        label: &'static str,
        url: &'a str,
    },
    Quote {
        label: String,
        text: &'a str,
    },
    Code(&'a str),
    Seal {
        hash: &'a str,
        verify_url: &'a str,
    },
}

pub struct Chip {
    label: &'static str,
    color: &'static str,
    tint: &'static str,
}

pub enum Tone {
    Info,
    Success,
    Warning,
    Error,
}

impl Chip {
    pub fn new(tone: Tone, label: &'static str) -> Self {
        let (color, tint) = match tone {
            Tone::Info => (theme::INFO, theme::INFO_TINT),
            Tone::Success => (theme::SUCCESS, theme::SUCCESS_TINT),
            Tone::Warning => (theme::WARNING, theme::WARNING_TINT),
            Tone::Error => (theme::ERROR, theme::ERROR_TINT),
        };
        Self { label, color, tint }
    }
}

#[derive(Template)]
#[template(path = "emails/message.html")]
struct HtmlPart<'a> {
    message: &'a Message<'a>,
}

#[derive(Template)]
#[template(path = "emails/message.txt")]
struct TextPart<'a> {
    message: &'a Message<'a>,
}

impl Message<'_> {
    pub fn render(&self) -> EmailContent {
        EmailContent {
            subject: normalize_line(&self.subject),
            html: HtmlPart { message: self }.to_string(),
            text: TextPart { message: self }.to_string(),
        }
    }
}

/// Joins `names` as "A", "A and B" or "A, B and C".
pub fn join_names(names: &[String]) -> String {
    match names {
        [leading @ .., last] if !leading.is_empty() => format!("{} and {last}", leading.join(", ")),
        _ => names.concat(),
    }
}
