//! Normalization of text that users enter.

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

const MAX_FILE_STEM_BYTES: usize = 150;
const FALLBACK_FILE_STEM: &str = "Document";

/// Converts to NFC, trims, and replaces each run of white space and control characters with a space.
pub fn normalize_line(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .join(" ")
        .nfc()
        .collect()
}

/// Converts `text` to a file name, without extension, that is one visible path component.
pub fn sanitize_file_name(text: &str) -> String {
    let line = normalize_line(&text.replace(is_unsafe_in_file_name, " "));
    let stem = line[..line.floor_char_boundary(MAX_FILE_STEM_BYTES)].trim_matches(['.', ' ']);
    if stem.is_empty() {
        FALLBACK_FILE_STEM.to_owned()
    } else {
        stem.to_owned()
    }
}

fn is_unsafe_in_file_name(character: char) -> bool {
    let is_direction_override =
        matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}');
    is_direction_override || r#"/\:*?"<>|"#.contains(character)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_is_trimmed_composed_and_free_of_control_characters() {
        assert_eq!(normalize_line(" Zoe\u{308}\r\n\0 O'Neil\t"), "Zoë O'Neil");
    }

    #[test]
    fn file_stem_is_one_path_component() {
        assert_eq!(sanitize_file_name("../../Offer: 12/4\\B?"), "Offer 12 4 B");
    }

    #[test]
    fn file_stem_is_never_empty() {
        assert_eq!(sanitize_file_name("../.."), "Document");
    }

    #[test]
    fn long_file_stem_is_truncated_between_characters() {
        let stem = sanitize_file_name(&format!("a{}", "王".repeat(119)));
        assert_eq!(stem, format!("a{}", "王".repeat(49)));
    }
}
