//! The header that names a downloaded file.

use axum::http::{HeaderName, header};
use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};

const ENCODED_CHARACTERS: &AsciiSet = &NON_ALPHANUMERIC.remove(b'.').remove(b'-').remove(b'_');

/// Returns an RFC 6266 header with `file_name` in UTF-8 and an ASCII form for older clients.
pub fn create_attachment_header(file_name: &str) -> (HeaderName, String) {
    let ascii_name = file_name.replace(
        |character: char| !character.is_ascii_alphanumeric() && !" .,-()".contains(character),
        "_",
    );
    let encoded_name = utf8_percent_encode(file_name, ENCODED_CHARACTERS);
    let value = format!("attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{encoded_name}");
    (header::CONTENT_DISPOSITION, value)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn file_name_cannot_end_the_header_or_its_quoted_string() {
        let (_, value) = create_attachment_header("Zoë \"A\"\r\n.pdf");
        assert_eq!(
            value,
            "attachment; filename=\"Zo_ _A___.pdf\"; filename*=UTF-8''Zo%C3%AB%20%22A%22%0D%0A.pdf"
        );
    }
}
