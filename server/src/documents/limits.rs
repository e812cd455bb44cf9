//! Limits on a document and on the text in it. docs/limits.md lists them for users.

use crate::error::{ApiError, ApiResult};
use crate::text::normalize_line;

pub const MEBIBYTE: usize = 1024 * 1024;
pub const MAX_FILE_BYTES: usize = 25 * MEBIBYTE;
pub const MAX_DOCUMENT_BYTES: usize = 50 * MEBIBYTE;
pub const MAX_SEALED_BYTES: usize = 200 * MEBIBYTE;
pub const MAX_FILE_COUNT: usize = 10;
pub const MAX_PAGE_COUNT: u32 = 300;
/// Fields and markups together.
pub const MAX_FIELD_COUNT: usize = 2000;
pub const MAX_PARTY_COUNT: usize = 20;
pub const MAX_COPY_RECIPIENT_COUNT: usize = 10;
/// Titles, names and labels.
pub const MAX_NAME_CHARACTERS: usize = 120;
/// Text fields, text markups and reasons.
pub const MAX_TEXT_CHARACTERS: usize = 500;
const MAX_ORDINAL: u32 = 9999;

/// Refuses `text` over `max_characters`. `subject` starts the user's message: "The title".
pub fn check_length(subject: &str, text: &str, max_characters: usize) -> ApiResult<()> {
    if text.chars().count() > max_characters {
        let message = format!("{subject} can be at most {max_characters} characters.");
        return Err(ApiError::invalid("text_too_long", message));
    }
    Ok(())
}

/// Normalizes `text` to one line of at most `max_characters`. Blank text becomes `None`.
pub fn parse_line(
    subject: &str,
    text: Option<&str>,
    max_characters: usize,
) -> ApiResult<Option<String>> {
    let line = normalize_line(text.unwrap_or_default());
    check_length(subject, &line, max_characters)?;
    Ok(Some(line).filter(|line| !line.is_empty()))
}

/// Refuses more than `max_count` items. `plural_noun` names them in the user's message.
pub fn check_count(plural_noun: &str, count: usize, max_count: usize) -> ApiResult<()> {
    if count > max_count {
        let message = format!("A document can have at most {max_count} {plural_noun}.");
        return Err(ApiError::invalid("limit_exceeded", message));
    }
    Ok(())
}

/// Refuses a role index or a signing order outside 1 to [`MAX_ORDINAL`]. An absent one is 1.
pub fn parse_ordinal(subject: &str, ordinal: Option<u32>) -> ApiResult<u32> {
    let ordinal = ordinal.unwrap_or(1);
    if !(1..=MAX_ORDINAL).contains(&ordinal) {
        let message = format!("{subject} must be between 1 and {MAX_ORDINAL}.");
        return Err(ApiError::invalid("out_of_range", message));
    }
    Ok(ordinal)
}
