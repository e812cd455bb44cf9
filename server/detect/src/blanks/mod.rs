//! Stage 3: the spaces of a page in which something can be written.

mod brackets;
mod cells;
mod rules;
mod widgets;

use curbsign_pdf::Widget;
use curbsign_pdf::content::Bounds;

use crate::layout::PageLayout;
use crate::spatial::{Bounded, Neighborhood, SpatialIndex};

pub const MIN_BLANK_WIDTH: f64 = 11.0;
pub const MIN_BLANK_HEIGHT: f64 = 8.0;
/// The most space that a blank takes above its rule.
const MAX_LINE_BLANK_HEIGHT: f64 = 26.0;
/// The height above a blank's lower edge in which its own line of text lies.
const TEXT_LINE_HEIGHT: f64 = 8.0;
/// Text that overlaps a blank's side by less than this does not limit its height.
const OBSTACLE_TOLERANCE: f64 = 2.5;
/// Blanks whose lower edges are this close are in one row.
const ROW_TOLERANCE: f64 = 5.0;
/// A graphic that overlaps a blank by this width and height is a signature. A "sign here" arrow is narrower.
const MIN_INK_WIDTH: f64 = 16.0;
const MIN_INK_HEIGHT: f64 = 3.5;
/// Initials can cover their whole blank. A wider graphic that does so is its background.
const MAX_INITIALS_INK_WIDTH: f64 = 100.0;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum BlankStyle {
    /// The space above a rule, between brackets or after a caption.
    Line,
    /// The space above a table or a box, which only a caption below the edge can claim.
    TopEdge,
    /// A table cell, box, oval or form widget.
    Enclosed,
}

#[derive(Clone, Copy, Debug)]
pub struct Blank {
    /// The space for writing.
    pub bounds: Bounds,
    pub style: BlankStyle,
    /// Whether its cell or widget holds a value. `is_filled` also looks for text on its line.
    pub has_value: bool,
    pub has_signature_widget: bool,
}

impl Blank {
    pub fn new(bounds: Bounds, style: BlankStyle) -> Self {
        Self {
            bounds,
            style,
            has_value: false,
            has_signature_widget: false,
        }
    }

    /// Returns the blank that rests on `rule` and ends below whatever is printed above it.
    pub fn from_rule(rule: Bounds, layout: &PageLayout) -> Self {
        let space = rule.get_area_above(MAX_LINE_BLANK_HEIGHT);
        let lowest_top = rule.top - MIN_BLANK_HEIGHT;
        let search_area = Bounds {
            bottom: lowest_top,
            ..space
        }
        .inflate(-OBSTACLE_TOLERANCE, 0.0);
        let phrases = layout
            .phrases
            .find_items(search_area)
            .filter(|phrase| phrase.baseline < lowest_top + 1.0);
        let rules = layout.shapes.horizontal_rules.find_items(search_area);
        let top = phrases
            .map(|phrase| phrase.bounds.bottom)
            .chain(rules.map(|rule| rule.bottom + 0.5))
            .fold(space.top, f64::max);
        Self::new(
            Bounds {
                top: top.min(lowest_top),
                ..space
            },
            BlankStyle::Line,
        )
    }

    /// Returns the part of the blank that is level with the text beside it.
    pub fn get_text_band(&self) -> Bounds {
        match self.style {
            BlankStyle::Line | BlankStyle::TopEdge => Bounds {
                top: self.bounds.bottom - TEXT_LINE_HEIGHT,
                ..self.bounds
            },
            BlankStyle::Enclosed => self.bounds,
        }
    }

    pub fn is_in_row_with(&self, other: &Self) -> bool {
        let (band, other_band) = (self.get_text_band(), other.get_text_band());
        (band.bottom - other_band.bottom).abs() <= ROW_TOLERANCE
            || band.intersect(other_band).height() >= ROW_TOLERANCE
    }

    /// Returns whether someone has already signed or filled the blank.
    pub fn is_filled(&self, layout: &PageLayout) -> bool {
        let mut values = layout.find_phrases_on_rule(self.bounds.get_area_below(0.0));
        self.has_value
            || values.next().is_some()
            || layout
                .shapes
                .graphics
                .find_items(self.bounds)
                .any(|&graphic| self.is_signed_with(graphic))
    }

    fn is_signed_with(&self, graphic: Bounds) -> bool {
        let overlap = graphic.intersect(self.bounds);
        let is_background = graphic.width() > MAX_INITIALS_INK_WIDTH
            && graphic.inflate(1.0, 1.0).contains(self.bounds);
        overlap.width() >= MIN_INK_WIDTH.min(self.bounds.width() / 6.0)
            && overlap.height()
                >= MIN_INK_HEIGHT.max(graphic.height().min(self.bounds.height()) / 2.0)
            && !is_background
    }
}

impl Bounded for Blank {
    fn get_bounds(&self) -> Bounds {
        self.bounds
    }
}

pub struct PageBlanks {
    /// Cells that hold only a caption are still among these.
    pub printed: Vec<Blank>,
    /// Form widgets over which nothing is printed.
    pub invisible: Vec<Blank>,
}

pub fn find_blanks(layout: &PageLayout, page_widgets: &[Widget]) -> PageBlanks {
    let grid = cells::find_cells(layout);
    let cell_blanks = grid
        .cells
        .into_iter()
        .map(|cell| Blank::new(cell, BlankStyle::Enclosed));
    let rule_blanks = grid
        .free_rules
        .into_iter()
        .flat_map(|rule| rules::find_rule_blanks(rule, layout));
    let mut blanks = SpatialIndex::new(cell_blanks.chain(rule_blanks), layout.size);
    for blank in brackets::find_bracket_blanks(layout) {
        if blanks
            .find_items(blank.get_text_band().inflate(-1.0, -1.0))
            .all(|other| other.style == BlankStyle::Enclosed)
        {
            blanks.push(blank);
        }
    }
    widgets::apply_widgets(blanks, page_widgets, layout)
}
