//! Blanks that are only white space between brackets, as in "(      )".

use curbsign_pdf::content::Bounds;
use itertools::Itertools;

use super::Blank;
use crate::layout::PageLayout;

/// A narrower pair of brackets is a checkbox.
const BRACKET_GAP: std::ops::Range<f64> = 16.0..90.0;

pub fn find_bracket_blanks(layout: &PageLayout) -> impl Iterator<Item = Blank> {
    layout
        .list_lines()
        .flat_map(|line| line.iter().tuple_windows())
        .filter(|(phrase, next)| {
            phrase.text.ends_with(['(', '[']) && next.text.starts_with([')', ']'])
        })
        .map(|(phrase, next)| {
            Bounds::new(
                phrase.bounds.right,
                phrase.bounds.bottom,
                next.bounds.left,
                phrase.bounds.bottom,
            )
        })
        .filter(|rule| BRACKET_GAP.contains(&rule.width()))
        .map(|rule| Blank::from_rule(rule, layout))
}
