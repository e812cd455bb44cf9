use crate::form::{Color, Font, PAGE_WIDTH, TextStyle};

pub const MARGIN: f64 = 54.0;
pub const CONTENT_WIDTH: f64 = PAGE_WIDTH - 2.0 * MARGIN;
pub const CONTENT_RIGHT: f64 = PAGE_WIDTH - MARGIN;

pub const TEXT_COLOR: Color = Color(0x1d2129);
pub const MUTED_COLOR: Color = Color(0x4d5562);
pub const ACCENT_COLOR: Color = Color(0x1f4a5c);
pub const TINT_COLOR: Color = Color(0xedf2f4);
pub const DIVIDER_COLOR: Color = Color(0xb7c3c9);

pub const TITLE_STYLE: TextStyle = TextStyle::new(Font::SansBold, 21.0, ACCENT_COLOR);
pub const SECTION_STYLE: TextStyle = TextStyle::new(Font::SansBold, 12.0, ACCENT_COLOR);
pub const HEADING_STYLE: TextStyle = TextStyle::new(Font::SansBold, 9.5, TEXT_COLOR);
pub const BODY_STYLE: TextStyle = TextStyle::new(Font::Serif, 10.5, TEXT_COLOR);
pub const VALUE_STYLE: TextStyle = TextStyle::new(Font::SansBold, 11.0, TEXT_COLOR);
pub const CAPTION_STYLE: TextStyle = TextStyle::new(Font::Sans, 8.5, MUTED_COLOR);
