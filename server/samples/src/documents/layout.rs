//! The top-to-bottom page layout that the sample forms share.

use super::PROPERTY_ADDRESS;
use super::clauses::Clause;
use super::style::*;
use crate::form::{Area, FormPage, TextStyle};

const HEADER_BASELINE: f64 = 42.0;
const BODY_TOP: f64 = 80.0;
const BODY_BOTTOM: f64 = 704.0;
const FOOTNOTE_BASELINE: f64 = 764.0;
const PARAGRAPH_GAP: f64 = 9.0;
const SUMMARY_ROW_HEIGHT: f64 = 36.0;
const SUMMARY_PADDING: f64 = 14.0;

pub struct PageLayout {
    pub page: FormPage,
    /// The baseline of the next line of text.
    pub baseline: f64,
}

impl PageLayout {
    /// Starts a page that has the running header and the footnote.
    pub fn new(form_name: &str, page_number: u32, page_count: u32) -> Self {
        let mut layout = Self {
            page: FormPage::default(),
            baseline: BODY_TOP,
        };
        layout.draw_margin_line(form_name, PROPERTY_ADDRESS, HEADER_BASELINE);
        layout
            .page
            .draw_rule(MARGIN, HEADER_BASELINE + 7.0, CONTENT_WIDTH, DIVIDER_COLOR);
        layout.draw_margin_line(
            "Sample form with fictitious terms. Not for use in a real transaction.",
            &format!("Page {page_number} of {page_count}"),
            FOOTNOTE_BASELINE,
        );
        layout
    }

    pub fn add_title(&mut self, title: &str, subtitle: &str) {
        self.baseline += 8.0;
        self.page
            .draw_text(title, MARGIN, self.baseline, TITLE_STYLE);
        self.baseline += 19.0;
        self.add_paragraph(subtitle);
    }

    /// Adds a tinted panel of labelled values in two columns.
    pub fn add_summary(&mut self, entries: &[(&str, &str)]) {
        let top = self.baseline - PARAGRAPH_GAP;
        let height = entries.len().div_ceil(2) as f64 * SUMMARY_ROW_HEIGHT + SUMMARY_PADDING;
        self.page
            .fill_box(Area::new(MARGIN, top, CONTENT_WIDTH, height), TINT_COLOR);
        self.page
            .fill_box(Area::new(MARGIN, top, 3.0, height), ACCENT_COLOR);
        for (index, (label, value)) in entries.iter().enumerate() {
            let left = MARGIN + SUMMARY_PADDING + 3.0 + (index % 2) as f64 * CONTENT_WIDTH / 2.0;
            let baseline = top + 20.0 + (index / 2) as f64 * SUMMARY_ROW_HEIGHT;
            self.page.draw_text(label, left, baseline, CAPTION_STYLE);
            self.page
                .draw_text(value, left, baseline + 15.0, VALUE_STYLE);
        }
        self.baseline = top + height + 26.0;
    }

    pub fn add_section_heading(&mut self, heading: &str) {
        self.baseline += PARAGRAPH_GAP;
        self.add_lines(heading, SECTION_STYLE);
    }

    pub fn add_paragraph(&mut self, text: &str) {
        self.add_lines(text, BODY_STYLE);
        self.baseline += PARAGRAPH_GAP;
    }

    pub fn add_clause(&mut self, number: usize, clause: &Clause) {
        self.add_lines(&format!("{number}. {}", clause.heading), HEADING_STYLE);
        self.baseline += 1.0;
        self.add_paragraph(clause.text);
    }

    /// Adds `clauses`, numbered from 1.
    pub fn add_clauses(&mut self, clauses: &[Clause]) {
        for (number, clause) in (1..).zip(clauses) {
            self.add_clause(number, clause);
        }
    }

    /// Returns whether `clause` fits with `reserved_height` left below it.
    pub fn has_room_for(&self, clause: &Clause, reserved_height: f64) -> bool {
        let height = BODY_STYLE.measure_paragraph(clause.text, CONTENT_WIDTH);
        self.baseline + height + reserved_height <= BODY_BOTTOM
    }

    fn add_lines(&mut self, text: &str, style: TextStyle) {
        self.baseline = self
            .page
            .draw_paragraph(text, MARGIN, self.baseline, CONTENT_WIDTH, style);
    }

    fn draw_margin_line(&mut self, left_text: &str, right_text: &str, baseline: f64) {
        self.page
            .draw_text(left_text, MARGIN, baseline, CAPTION_STYLE);
        let left = CONTENT_RIGHT - CAPTION_STYLE.measure_text(right_text);
        self.page
            .draw_text(right_text, left, baseline, CAPTION_STYLE);
    }
}
