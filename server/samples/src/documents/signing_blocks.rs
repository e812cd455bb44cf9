//! The blanks of the sample forms.

use super::layout::PageLayout;
use super::style::*;
use crate::form::Area;

pub const SIGNATURE_ROW_HEIGHT: f64 = 52.0;

const COLUMN_GAP: f64 = 16.0;
const CAPTION_OFFSET: f64 = 11.0;
const FOOTER_BASELINE: f64 = 740.0;
const INITIALS_WIDTH: f64 = 46.0;
const INITIALS_GAP: f64 = 10.0;

impl PageLayout {
    /// Adds a row of rules with a caption below each. `columns` holds captions and relative widths.
    pub fn add_signature_row(&mut self, columns: &[(&str, f64)]) {
        let total_weight: f64 = columns.iter().map(|(_, weight)| weight).sum();
        let available_width = CONTENT_WIDTH - COLUMN_GAP * (columns.len() - 1) as f64;
        let y = self.baseline + 20.0;
        let mut left = MARGIN;
        for (caption, weight) in columns {
            let width = available_width * weight / total_weight;
            self.page.draw_rule(left, y, width, TEXT_COLOR);
            self.page
                .draw_text(caption, left, y + CAPTION_OFFSET, CAPTION_STYLE);
            left += width + COLUMN_GAP;
        }
        self.baseline += SIGNATURE_ROW_HEIGHT;
    }

    /// Adds a signature and a date for each of two buyers and two sellers.
    pub fn add_party_signatures(&mut self) {
        for role in ["Buyer", "Seller"] {
            self.add_signature_pair(role);
        }
    }

    /// Adds one row with a signature and a date for each of two people of `role`.
    pub fn add_signature_pair(&mut self, role: &str) {
        let caption = format!("{role}'s signature");
        self.add_signature_row(&[
            (&caption, 2.0),
            ("Date", 1.0),
            (&caption, 2.0),
            ("Date", 1.0),
        ]);
    }

    /// Adds `statement` after one initials blank for each of two signers.
    pub fn add_initialled_statement(&mut self, statement: &str) {
        self.baseline += 8.0;
        let left = self.draw_initials_pair(MARGIN, self.baseline);
        self.baseline = self.page.draw_paragraph(
            statement,
            left,
            self.baseline,
            CONTENT_RIGHT - left,
            BODY_STYLE,
        );
        self.baseline += 6.0;
    }

    /// Adds a footer with one initials blank for each of two buyers and two sellers.
    pub fn add_initials_footer(&mut self) {
        for (caption, left) in [("Buyers' initials:", MARGIN), ("Sellers' initials:", 392.0)] {
            let right = self
                .page
                .draw_text(caption, left, FOOTER_BASELINE, CAPTION_STYLE);
            self.draw_initials_pair(right + 8.0, FOOTER_BASELINE);
        }
    }

    /// Adds a footer with one box that all buyers initial.
    pub fn add_shared_initials_footer(&mut self) {
        let right = self.page.draw_text(
            "Initials of Buyer(s):",
            MARGIN,
            FOOTER_BASELINE - 5.0,
            CAPTION_STYLE,
        );
        let area = Area::new(
            right + 8.0,
            FOOTER_BASELINE - 20.0,
            2.0 * INITIALS_WIDTH,
            24.0,
        );
        self.page.draw_box(area, TEXT_COLOR);
    }

    /// Returns the left edge of whatever follows the pair.
    fn draw_initials_pair(&mut self, mut left: f64, baseline: f64) -> f64 {
        for _ in 0..2 {
            self.page
                .draw_rule(left, baseline + 2.0, INITIALS_WIDTH, TEXT_COLOR);
            left += INITIALS_WIDTH + INITIALS_GAP;
        }
        left
    }
}
