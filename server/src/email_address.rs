//! Email addresses as people type and paste them.

use lettre::Address;

use crate::error::{ApiError, ApiResult};

const MAX_ADDRESS_LENGTH: usize = 254;

/// Returns the bare lower-case address in `input`, or `None` unless it holds exactly one.
///
/// Accepts `Name <address>` and `mailto:` forms. A plus tag is kept.
pub fn parse_email_address(input: &str) -> Option<String> {
    let text = input.replace(is_invisible, "").to_lowercase();
    let text = text.trim().trim_end_matches([',', ';', '.']);
    let text = remove_display_name(text)?.trim();
    let text = match text.strip_prefix("mailto:") {
        Some(target) => target.split('?').next()?,
        None => text,
    };

    let address: Address = text.parse().ok()?;
    let is_deliverable = text.len() <= MAX_ADDRESS_LENGTH
        && !text.contains(|character: char| character.is_whitespace() || character == '"')
        && is_qualified_domain(address.domain());
    is_deliverable.then(|| text.to_owned())
}

/// Zero-width and direction marks, which contact apps add to copied text.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' | '\u{FEFF}'
    )
}

fn remove_display_name(text: &str) -> Option<&str> {
    match text.split_once('<') {
        Some((_, remainder)) => remainder.strip_suffix('>'),
        None => Some(text),
    }
}

fn is_qualified_domain(domain: &str) -> bool {
    let has_valid_characters = domain
        .chars()
        .all(|character| character.is_alphanumeric() || matches!(character, '.' | '-'));
    has_valid_characters
        && domain.rsplit_once('.').is_some_and(|(_, top_level)| {
            top_level.len() >= 2 && top_level.starts_with(char::is_alphabetic)
        })
}

/// Like [`parse_email_address`], with a refusal for an invalid `input`.
pub fn require_email_address(input: &str) -> ApiResult<String> {
    parse_email_address(input).ok_or_else(|| {
        ApiError::invalid(
            "invalid_email",
            "Enter an email address like name@example.com.",
        )
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn pasted_forms_give_the_bare_address() {
        for input in [
            "maria@example.com",
            " Maria@Example.com\n",
            " Maria <Maria@Example.com> ",
            "\"Lopez, Maria\" <maria@example.com>;",
            "mailto:maria@example.com?subject=Offer",
            "\u{202A}maria@example.com\u{202C}\u{A0}",
            "maria@example.com.",
        ] {
            let address = parse_email_address(input);
            assert_eq!(address.as_deref(), Some("maria@example.com"), "{input:?}");
        }
    }

    #[test]
    fn plus_tag_and_apostrophe_are_kept() {
        let address = parse_email_address("O'Neil+Sam@example.com");
        assert_eq!(address.as_deref(), Some("o'neil+sam@example.com"));
    }

    #[test]
    fn anything_but_one_complete_address_is_rejected() {
        for input in [
            "",
            "maria",
            "maria@",
            "@example.com",
            "maria@example",
            "maria@example.c",
            "maria@example..com",
            "maria@example,com",
            "maria lopez@example.com",
            "maria@[192.0.2.1]",
            "maria@example.com, sam@example.com",
            "Maria <maria@example.com>, Sam <sam@example.com>",
            "maria@example.com\r\nBcc: sam@example.com",
        ] {
            assert_eq!(parse_email_address(input), None, "{input:?}");
        }
    }
}
