use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};
use serde::Serialize;
use utoipa::ToSchema;

/// An address may contain `?` or `&`, which would otherwise add headers to a `mailto:` URL.
const MAILTO_ESCAPES: &AsciiSet = &NON_ALPHANUMERIC
    .remove(b'@')
    .remove(b'.')
    .remove(b'-')
    .remove(b'_');

/// The agent who sent a document, as signers see them.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct Sender {
    pub name: String,
    pub email: String,
    #[schema(required)]
    pub brokerage: Option<String>,
    #[schema(required)]
    pub phone: Option<String>,
}

impl Sender {
    /// Returns the first letters of the first and last words of `name`.
    pub(crate) fn get_initials(&self) -> String {
        let mut letters = self
            .name
            .split_whitespace()
            .filter_map(|word| word.chars().find(|letter| letter.is_alphanumeric()));
        [letters.next(), letters.next_back()]
            .into_iter()
            .flatten()
            .flat_map(char::to_uppercase)
            .collect()
    }

    pub(crate) fn get_email_url(&self) -> String {
        format!(
            "mailto:{}",
            utf8_percent_encode(&self.email, MAILTO_ESCAPES)
        )
    }

    /// Returns a `tel:` URL for `phone`, without any extension ("ext. 12") that follows the number.
    pub(crate) fn get_phone_url(&self) -> String {
        let is_dialable = |character: &char| character.is_ascii_digit() || *character == '+';
        let number: String = self
            .phone
            .iter()
            .flat_map(|phone| phone.chars())
            .skip_while(|character| !is_dialable(character))
            .take_while(|character| !character.is_alphabetic() && *character != '#')
            .filter(is_dialable)
            .collect();
        format!("tel:{number}")
    }
}
