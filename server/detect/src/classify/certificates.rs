//! The audit pages that e-signature services append. They show signatures but ask for none.

use crate::language::{Term, contains_term};
use crate::layout::Phrase;
use crate::page::Page;

const MAX_TITLE_TOKEN_COUNT: usize = 6;
/// IP addresses, time zones and the like on a page that has a certificate's title or follows one.
const MIN_DETAIL_COUNT: usize = 2;
/// This many identify a certificate whatever its title.
const DECISIVE_DETAIL_COUNT: usize = 8;

pub fn exclude_certificates(pages: &[Page]) -> Vec<&Page> {
    let mut is_certificate = false;
    let mut form_pages = Vec::new();
    for page in pages {
        let is_expected = is_certificate || page.layout.phrases.iter().any(is_certificate_title);
        is_certificate = count_details(page)
            >= if is_expected {
                MIN_DETAIL_COUNT
            } else {
                DECISIVE_DETAIL_COUNT
            };
        if !is_certificate {
            form_pages.push(page);
        }
    }
    form_pages
}

fn is_certificate_title(phrase: &Phrase) -> bool {
    let has = |term: Term| -> bool { contains_term(&phrase.tokens, term) };
    phrase.tokens.len() <= MAX_TITLE_TOKEN_COUNT
        && has(Term::AuditRecord)
        && [Term::AuditSubject, Term::Signature, Term::Attestation]
            .into_iter()
            .any(has)
}

fn count_details(page: &Page) -> usize {
    page.layout
        .phrases
        .iter()
        .filter(|phrase| contains_term(&phrase.tokens, Term::AuditDetail))
        .count()
}
