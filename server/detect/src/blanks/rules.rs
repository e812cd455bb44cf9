//! Blanks above rules.

use curbsign_pdf::content::Bounds;
use itertools::{Itertools, chain};

use super::{Blank, BlankStyle, MIN_BLANK_WIDTH};
use crate::layout::{JOINT_TOLERANCE, PageLayout, Phrase};
use crate::spatial::Neighborhood;

/// On a shorter rule, "X" is a check mark and any other text is a value.
const MIN_CAPTIONED_RULE_WIDTH: f64 = 70.0;
const MAX_GAP_UNDER_RULE: f64 = 4.5;
const CAPTION_PADDING: f64 = 1.0;

/// Returns the parts of `rule` that no caption is printed on.
pub fn find_rule_blanks(rule: Bounds, layout: &PageLayout) -> Vec<Blank> {
    if is_top_edge(rule, layout) {
        return vec![Blank {
            style: BlankStyle::TopEdge,
            ..Blank::from_rule(rule, layout)
        }];
    }
    let caption_ends = layout
        .find_phrases_on_rule(rule)
        .filter(|phrase| rule.width() >= MIN_CAPTIONED_RULE_WIDTH && is_caption(phrase, layout))
        .map(|caption| caption.bounds.inflate(CAPTION_PADDING, 0.0))
        .sorted_by(|first, second| first.left.total_cmp(&second.left))
        .flat_map(|caption| [caption.left, caption.right]);
    chain!([rule.left], caption_ends, [rule.right])
        .tuples()
        .map(|(left, right)| Bounds {
            left,
            right,
            ..rule
        })
        .filter(|part| part.width() >= MIN_BLANK_WIDTH)
        .map(|part| Blank::from_rule(part, layout))
        .collect()
}

fn is_top_edge(rule: Bounds, layout: &PageLayout) -> bool {
    let mut sides = layout.shapes.find_joined_rules(rule).peekable();
    sides.peek().is_some() && sides.all(|side| side.top >= rule.top - JOINT_TOLERANCE)
}

/// Text between two close rules is the upper one's caption, unless it ends with a colon.
fn is_caption(phrase: &Phrase, layout: &PageLayout) -> bool {
    let area_above = phrase
        .bounds
        .get_area_above(MAX_GAP_UNDER_RULE - JOINT_TOLERANCE)
        .inflate(0.0, JOINT_TOLERANCE);
    let is_under_rule = layout
        .shapes
        .horizontal_rules
        .find_items(area_above)
        .next()
        .is_some();
    phrase.ends_with_colon()
        || phrase.meaning.is_exact && phrase.meaning.kind.is_known() && !is_under_rule
}
