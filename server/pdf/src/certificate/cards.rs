//! Cards of rows, and their flow over pages.

use std::collections::VecDeque;

use hayro::kurbo::{Affine, Rect, Stroke};

use super::theme::{
    BODY, BODY_BOTTOM, BODY_TOP, BORDER, CARD_GAP, CARD_PADDING, CARD_RADIUS, CARD_WIDTH,
    COLUMN_GAP, HAIRLINE_WIDTH, LABEL, PAGE_MARGIN, PAGE_SIZE, ROW_GAP, ROW_WIDTH, SECTION_LABEL,
};
use crate::drawing::{Color, Drawing};
use crate::text::{TextBlock, TextStyle, wrap_text};

/// Longer text shrinks, so that no row can be taller than a page.
const MAX_PARAGRAPH_HEIGHT: f64 = 200.0;

/// A card up to this height moves to the next page whole. A taller one is split between rows.
const MAX_UNSPLIT_CARD_HEIGHT: f64 = 180.0;

/// A split card starts on a page only if this much of it fits.
const MIN_SPLIT_CARD_HEIGHT: f64 = 80.0;

const SECTION_LABEL_TOP: f64 = 5.0;
const SECTION_LABEL_HEIGHT: f64 = 20.0;

pub(super) const FACT_COLUMN_COUNT: usize = 3;
pub(super) const FACT_COLUMN_PITCH: f64 = (ROW_WIDTH + COLUMN_GAP) / FACT_COLUMN_COUNT as f64;

pub(super) struct Card {
    pub section_label: Option<&'static str>,
    /// Each is `ROW_WIDTH` wide and is never split across pages.
    pub rows: Vec<Drawing>,
}

pub(super) fn create_row() -> Drawing {
    Drawing::new((ROW_WIDTH, 0.0))
}

pub(super) fn wrap_paragraph(text: &str, style: TextStyle, width: f64) -> TextBlock {
    wrap_text(text, style, (width, MAX_PARAGRAPH_HEIGHT))
}

/// Stacks `paragraphs` from the top of `row`, and makes the row tall enough for them.
pub(super) fn add_column(
    row: &mut Drawing,
    left: f64,
    width: f64,
    paragraphs: &[(&str, TextStyle)],
) {
    let mut bottom = 0.0;
    for &(text, style) in paragraphs.iter().filter(|(text, _)| !text.is_empty()) {
        let block = wrap_paragraph(text, style, width);
        let indent = style.alignment.compute_offset(width - block.size.width);
        bottom = row.draw_text(block, (left + indent, bottom));
    }
    row.size.height = row.size.height.max(bottom);
}

/// Puts up to `FACT_COLUMN_COUNT` labelled values side by side. The last takes the remaining width.
pub(super) fn create_fact_row(facts: &[(impl AsRef<str>, impl AsRef<str>)]) -> Drawing {
    let mut row = create_row();
    for (index, (label, value)) in facts.iter().enumerate() {
        let left = index as f64 * FACT_COLUMN_PITCH;
        let is_last = index + 1 == facts.len();
        let width = if is_last {
            ROW_WIDTH - left
        } else {
            FACT_COLUMN_PITCH - COLUMN_GAP
        };
        add_column(
            &mut row,
            left,
            width,
            &[(label.as_ref(), LABEL), (value.as_ref(), BODY)],
        );
    }
    row
}

/// Returns the body of each page.
pub(super) fn paginate_cards(cards: impl Iterator<Item = Card>) -> Vec<Drawing> {
    let mut flow = Flow {
        full_pages: Vec::new(),
        page: Drawing::new(PAGE_SIZE),
        top: BODY_TOP,
    };
    for card in cards {
        flow.add_card(card);
    }
    flow.start_page();
    flow.full_pages
}

struct Flow {
    full_pages: Vec<Drawing>,
    page: Drawing,
    /// Where the next element starts on `page`.
    top: f64,
}

impl Flow {
    fn add_card(&mut self, card: Card) {
        let label_height = card.section_label.map_or(0.0, |_| SECTION_LABEL_HEIGHT);
        let card_height = measure_card(&card.rows);
        let required_height = if card_height <= MAX_UNSPLIT_CARD_HEIGHT {
            card_height
        } else {
            measure_card(&card.rows[..1]).max(MIN_SPLIT_CARD_HEIGHT)
        };
        if self.top + label_height + required_height > BODY_BOTTOM {
            self.start_page();
        }
        let mut rows = VecDeque::from(card.rows);
        if let Some(label) = card.section_label {
            self.add_section_label(label);
        }
        self.add_fitting_rows(&mut rows);
        while !rows.is_empty() {
            self.start_page();
            if let Some(label) = card.section_label {
                self.add_section_label(&format!("{label}, continued"));
            }
            self.add_fitting_rows(&mut rows);
        }
    }

    fn add_section_label(&mut self, label: &str) {
        let block = wrap_paragraph(&label.to_uppercase(), SECTION_LABEL, CARD_WIDTH);
        self.page
            .draw_text(block, (PAGE_MARGIN, self.top + SECTION_LABEL_TOP));
        self.top += SECTION_LABEL_HEIGHT;
    }

    /// Draws a card with the first of `rows` and as many more as fit on the page.
    fn add_fitting_rows(&mut self, rows: &mut VecDeque<Drawing>) {
        let mut content = Drawing::new(PAGE_SIZE);
        let mut row_top = self.top + CARD_PADDING;
        while let Some(row) = rows.pop_front_if(|row| {
            content.is_empty() || row_top + row.size.height + CARD_PADDING <= BODY_BOTTOM
        }) {
            let offset = Affine::translate((PAGE_MARGIN + CARD_PADDING, row_top));
            row_top += row.size.height + ROW_GAP;
            content.append_drawing(row, offset);
        }
        let bottom = row_top - ROW_GAP + CARD_PADDING;
        let outline = Rect::new(PAGE_MARGIN, self.top, PAGE_MARGIN + CARD_WIDTH, bottom)
            .to_rounded_rect(CARD_RADIUS);
        self.page.fill_shape(outline, Color::WHITE);
        self.page
            .stroke_shape(outline, Stroke::new(HAIRLINE_WIDTH), BORDER);
        self.page.append_drawing(content, Affine::IDENTITY);
        self.top = bottom + CARD_GAP;
    }

    fn start_page(&mut self) {
        self.full_pages
            .push(std::mem::replace(&mut self.page, Drawing::new(PAGE_SIZE)));
        self.top = BODY_TOP;
    }
}

fn measure_card(rows: &[Drawing]) -> f64 {
    let rows_height: f64 = rows.iter().map(|row| row.size.height + ROW_GAP).sum();
    rows_height - ROW_GAP + 2.0 * CARD_PADDING
}
