//! The app's design tokens, at print sizes in points.

use hayro::kurbo::Size;

use super::Outcome;
use crate::drawing::Color;
use crate::text::TextStyle;

pub(super) const SCREEN: Color = Color::from_hex(0xf5f6f9);
pub(super) const BORDER: Color = Color::from_hex(0xe4e5ea);
pub(super) const TEXT: Color = Color::from_hex(0x20222c);
pub(super) const MUTED: Color = Color::from_hex(0x63646b);
pub(super) const ACCENT: Color = Color::from_hex(0xc71c4b);

pub(super) const TITLE: TextStyle = TextStyle::new(17.0, TEXT).with_semibold();
pub(super) const HEADING: TextStyle = TextStyle::new(11.5, TEXT)
    .with_semibold()
    .with_line_height(1.3);
pub(super) const BODY: TextStyle = TextStyle::new(8.5, TEXT).with_line_height(1.35);
pub(super) const STRONG: TextStyle = BODY.with_semibold();
pub(super) const SECONDARY: TextStyle = TextStyle {
    color: MUTED,
    ..BODY
};
pub(super) const LABEL: TextStyle = TextStyle::new(7.5, MUTED).with_line_height(1.4);
pub(super) const SECTION_LABEL: TextStyle = LABEL.with_semibold();

pub(super) const PAGE_SIZE: Size = Size::new(612.0, 792.0);
pub(super) const PAGE_MARGIN: f64 = 40.0;
pub(super) const BODY_TOP: f64 = 72.0;
pub(super) const BODY_BOTTOM: f64 = 746.0;

pub(super) const CARD_WIDTH: f64 = PAGE_SIZE.width - 2.0 * PAGE_MARGIN;
pub(super) const CARD_PADDING: f64 = 14.0;
pub(super) const CARD_RADIUS: f64 = 11.0;
pub(super) const CARD_GAP: f64 = 8.0;
pub(super) const TILE_RADIUS: f64 = 8.0;
pub(super) const HAIRLINE_WIDTH: f64 = 0.6;

pub(super) const ROW_WIDTH: f64 = CARD_WIDTH - 2.0 * CARD_PADDING;
pub(super) const ROW_GAP: f64 = 7.0;
pub(super) const COLUMN_GAP: f64 = 12.0;

/// Returns the colour and its tint.
pub(super) fn get_outcome_colors(outcome: Outcome) -> (Color, Color) {
    let (color, tint) = match outcome {
        Outcome::Completed => (0x0b7a55, 0xe7f2ee),
        Outcome::Voided => (0xb42318, 0xf8e9e8),
        Outcome::Expired => (0xa35a00, 0xf8f1e8),
    };
    (Color::from_hex(color), Color::from_hex(tint))
}
