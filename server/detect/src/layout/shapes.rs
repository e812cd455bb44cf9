use curbsign_pdf::PageSize;
use curbsign_pdf::content::{Bounds, PageContent, ShapeKind, Word, merge_rules};

use super::rests_on_rule;
use crate::spatial::{Neighborhood, SpatialIndex};

const MIN_HORIZONTAL_RULE_LENGTH: f64 = 11.0;
const MIN_VERTICAL_RULE_LENGTH: f64 = 7.0;
/// A page with more rules in one direction is a drawing, whose crossings grow quadratically.
const MAX_RULE_COUNT: usize = 3000;
const MAX_CHECKBOX_SIDE: f64 = 18.0;
/// A taller graphic is a watermark or a background, not a signature.
const MAX_GRAPHIC_HEIGHT: f64 = 110.0;
/// Words cover at least this fraction of their underline.
const MIN_UNDERLINE_COVERAGE: f64 = 0.78;
const YEAR_DIGIT_COUNT: usize = 4;
/// Rules whose ends are this close meet.
pub const JOINT_TOLERANCE: f64 = 2.5;

pub struct PageShapes {
    /// Includes the edges of boxes. From top to bottom; each has no height.
    pub horizontal_rules: SpatialIndex<Bounds>,
    pub vertical_rules: SpatialIndex<Bounds>,
    /// Ovals and shaded boxes, which have no edges among the rules.
    pub panels: Vec<Bounds>,
    pub checkboxes: SpatialIndex<Bounds>,
    pub graphics: SpatialIndex<Bounds>,
}

impl PageShapes {
    pub fn new(content: &PageContent) -> Self {
        let [
            mut horizontal,
            mut vertical,
            mut panels,
            mut checkboxes,
            mut graphics,
        ] = [const { Vec::new() }; 5];
        for shape in &content.shapes {
            let bounds = shape.bounds;
            match shape.kind {
                ShapeKind::HorizontalRule => horizontal.push(bounds),
                ShapeKind::VerticalRule => vertical.push(bounds.transpose()),
                ShapeKind::Graphic if bounds.height() <= MAX_GRAPHIC_HEIGHT => {
                    graphics.push(bounds)
                }
                ShapeKind::Graphic => {}
                _ if bounds.width().max(bounds.height()) <= MAX_CHECKBOX_SIDE => {
                    checkboxes.push(bounds)
                }
                ShapeKind::Oval | ShapeKind::ShadedBox => panels.push(bounds),
                ShapeKind::Box => {
                    horizontal.extend(list_horizontal_edges(bounds));
                    vertical.extend(list_horizontal_edges(bounds.transpose()));
                }
            }
        }
        let horizontal = assemble_rules(horizontal, MIN_HORIZONTAL_RULE_LENGTH);
        let vertical = assemble_rules(vertical, MIN_VERTICAL_RULE_LENGTH).into_iter();
        Self {
            horizontal_rules: SpatialIndex::new(horizontal, content.size),
            vertical_rules: SpatialIndex::new(vertical.map(Bounds::transpose), content.size),
            panels,
            checkboxes: SpatialIndex::new(checkboxes, content.size),
            graphics: SpatialIndex::new(graphics, content.size),
        }
    }

    /// Returns the vertical rules that meet or cross the horizontal `rule`.
    pub fn find_joined_rules(&self, rule: Bounds) -> impl Iterator<Item = &Bounds> {
        self.vertical_rules
            .find_items(rule.inflate(JOINT_TOLERANCE, JOINT_TOLERANCE))
    }

    pub(super) fn remove_underlines(&mut self, words: &SpatialIndex<Word>, page_size: PageSize) {
        let rules = self
            .horizontal_rules
            .iter()
            .copied()
            .filter(|&rule| !self.is_underline(rule, words));
        self.horizontal_rules = SpatialIndex::new(rules, page_size);
    }

    /// A date can fill its blank from end to end, so text with a year in it is never underlined.
    fn is_underline(&self, rule: Bounds, words: &SpatialIndex<Word>) -> bool {
        let resting_words: Vec<&Word> = words
            .find_items(rule.inflate(0.0, JOINT_TOLERANCE))
            .filter(|word| rests_on_rule(word.bounds, word.baseline, rule))
            .collect();
        let covered_width: f64 = resting_words
            .iter()
            .map(|word| word.bounds.measure_overlap_x(rule))
            .sum();
        let has_year = resting_words
            .iter()
            .any(|word| word.text.matches(char::is_numeric).count() >= YEAR_DIGIT_COUNT);
        covered_width >= MIN_UNDERLINE_COVERAGE * rule.width()
            && !has_year
            && self.find_joined_rules(rule).next().is_none()
    }
}

fn assemble_rules(pieces: Vec<Bounds>, min_length: f64) -> Vec<Bounds> {
    let mut rules = merge_rules(pieces);
    rules.retain(|rule| rule.width() >= min_length);
    if rules.len() > MAX_RULE_COUNT {
        rules.clear();
    }
    rules
}

fn list_horizontal_edges(bounds: Bounds) -> [Bounds; 2] {
    [bounds.get_area_above(0.0), bounds.get_area_below(0.0)]
}
