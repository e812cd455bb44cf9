//! Normalization of text that users enter.

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

const MAX_FILE_STEM_BYTES: usize = 150;
const FALLBACK_FILE_STEM: &str = "Document";

/// Converts to NFC, trims, and replaces each run of white space and control characters with a space.
/// Removes direction overrides, and returns an empty string if no visible character remains.
pub fn normalize_line(text: &str) -> String {
    if text
        .chars()
        .all(|character| is_separator(character) || is_zero_width(character))
    {
        return String::new();
    }
    text.replace(is_direction_override, "")
        .split(is_separator)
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
    r#"/\:*?"<>|"#.contains(character)
}

fn is_separator(character: char) -> bool {
    character.is_whitespace() || character.is_control()
}

fn is_direction_override(character: char) -> bool {
    matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
}

/// Unicode's Default_Ignorable_Code_Point. Visible text keeps these: emoji and Persian need joiners.
fn is_zero_width(character: char) -> bool {
    matches!(
        character,
        '\u{AD}' | '\u{34F}' | '\u{61C}' | '\u{115F}'..='\u{1160}' | '\u{17B4}'..='\u{17B5}'
            | '\u{180B}'..='\u{180F}' | '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}'
            | '\u{2060}'..='\u{206F}' | '\u{3164}' | '\u{FE00}'..='\u{FE0F}' | '\u{FEFF}'
            | '\u{FFA0}' | '\u{FFF0}'..='\u{FFF8}' | '\u{1BCA0}'..='\u{1BCA3}'
            | '\u{1D173}'..='\u{1D17A}' | '\u{E0000}'..='\u{E0FFF}'
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_is_trimmed_composed_and_free_of_control_characters() {
        assert_eq!(normalize_line(" Zoe\u{308}\r\n\0 O'Neil\t"), "Zoë O'Neil");
    }

    #[test]
    fn direction_overrides_are_removed() {
        assert_eq!(
            normalize_line("\u{202E}Maria \u{2066} San\u{2069}tos"),
            "Maria Santos"
        );
    }

    #[test]
    fn line_of_only_zero_width_characters_is_blank() {
        assert_eq!(normalize_line("\u{200B} \u{200D}\u{FEFF}\u{2060}"), "");
    }

    #[test]
    fn joiners_in_visible_text_are_kept() {
        let text = "علی\u{200C}رضا 👩\u{200D}💼";
        assert_eq!(normalize_line(text), text);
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
