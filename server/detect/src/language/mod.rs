//! What the words of a form mean, apart from where they are on the page.

mod dates;
mod meaning;
mod party_captions;
mod signer;
mod tokens;
mod vocabulary;

pub use meaning::{CaptionKind, Meaning, interpret_ending, interpret_tokens, mentions_initials};
pub use party_captions::introduces_principal;
pub use signer::{Party, Side, Signer, find_first_signer};
pub use tokens::{Token, Tokenizer, contains_term};
pub use vocabulary::{MANAGER_TITLE, REJECTION_LABEL, Term};
