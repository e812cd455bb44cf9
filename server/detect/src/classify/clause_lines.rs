//! The lines of a page as `clauses` reads them.

use itertools::Itertools;

use super::signatures::MIN_SIGNATURE_WIDTH;
use crate::blanks::BlankStyle;
use crate::captions::CaptionedBlank;
use crate::language::{CaptionKind, Term, Token, mentions_initials};
use crate::layout::Phrase;
use crate::page::Page;

/// A printed line, with the blanks that start or end its clause.
pub struct Line<'a> {
    pub page: &'a Page,
    pub tokens: Vec<Token>,
    pub blanks: &'a [CaptionedBlank],
    /// Whether the line captions initials of its own, as a footer does.
    pub is_caption: bool,
    pub ends_sentence: bool,
}

pub fn list_lines(page: &Page) -> impl Iterator<Item = Line<'_>> {
    let short_runs = page
        .list_runs()
        .filter(|run| run.iter().all(is_short))
        .filter_map(|run| {
            let text = run[run.len() - 1].following.or(run[0].left)?;
            Some((
                page.layout
                    .find_phrases_within(text.bounds)
                    .next()?
                    .line_index,
                run,
            ))
        });
    let runs_by_line = short_runs.into_group_map();
    page.layout.list_lines().map(move |phrases| {
        let mut runs = runs_by_line
            .get(&phrases[0].line_index)
            .into_iter()
            .flatten()
            .copied();
        Line {
            page,
            tokens: phrases
                .iter()
                .flat_map(|phrase| &phrase.tokens)
                .copied()
                .collect(),
            blanks: runs
                .find(|run| starts_clause(run, phrases) || ends_clause(run, phrases))
                .unwrap_or_default(),
            ends_sentence: phrases[phrases.len() - 1].text.ends_with('.'),
            is_caption: phrases
                .iter()
                .any(|phrase| is_initials_caption(phrase, page)),
        }
    })
}

fn is_short(captioned: &CaptionedBlank) -> bool {
    captioned.blank.bounds.width() < MIN_SIGNATURE_WIDTH
        && captioned.blank.style != BlankStyle::TopEdge
}

/// Returns whether only an enumerator precedes `run`, and more than a caption follows it.
fn starts_clause(run: &[CaptionedBlank], phrases: &[Phrase]) -> bool {
    let first_text = phrases
        .iter()
        .find(|phrase| phrase.meaning.kind.has_words());
    first_text.is_some_and(|text| {
        text.bounds.left > run[0].blank.bounds.left
            && !(text.meaning.is_exact && text.meaning.kind.is_field())
            && !starts_with_unit(text)
    })
}

/// The blank before "days" is for a number.
fn starts_with_unit(text: &Phrase) -> bool {
    text.tokens
        .first()
        .is_some_and(|token| token.term == Term::DatePart && token.is_plural)
}

fn ends_clause(run: &[CaptionedBlank], phrases: &[Phrase]) -> bool {
    let last_text = &phrases[phrases.len() - 1];
    last_text.text.ends_with('.')
        && !last_text.meaning.is_exact
        && last_text.bounds.left < run[0].blank.bounds.left
}

fn is_initials_caption(phrase: &Phrase, page: &Page) -> bool {
    let area = phrase.bounds.inflate(MIN_SIGNATURE_WIDTH, phrase.font_size);
    mentions_initials(&phrase.tokens)
        && page.blanks.find_items(area).any(|captioned| {
            let mut captions = [captioned.left, captioned.right, captioned.below]
                .into_iter()
                .flatten();
            captioned.blank.bounds.width() < MIN_SIGNATURE_WIDTH
                && captions.any(|caption| {
                    caption.bounds == phrase.bounds && caption.meaning.kind == CaptionKind::Initials
                })
        })
}
