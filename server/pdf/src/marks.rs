//! Field values and markups, and how each is drawn inside its box.

use hayro::kurbo::{self, Cap, Line, Size, Stroke};
use serde::{Deserialize, Serialize};

use crate::drawing::{Color, Drawing, fit_ink};
use crate::text::{TextStyle, shrink_or_wrap_text, shrink_text, wrap_text};
use crate::{InkImage, PageSize, PdfError, Rect};

const STRIKE_WIDTH: f64 = 1.2;
const FIELD_TEXT_STYLE: TextStyle = TextStyle::new(10.5, Color::INK);
const MIN_FIELD_FONT_SIZE: f64 = 4.0;
const MARKUP_TEXT_STYLE: TextStyle = TextStyle::new(f64::INFINITY, Color::INK);
const CAPTION_STYLE: TextStyle = TextStyle::new(5.0, Color::from_hex(0x50597f));

/// The space at each side of a value: this many points, or this share of a narrower box.
const MAX_SIDE_PADDING: f64 = 2.0;
const SIDE_PADDING_RATIO: f64 = 0.03;

/// At this width a caption beside the ink wraps between its date and its time.
const CAPTION_WIDTH: f64 = 60.0;
const CAPTION_GAP: f64 = 5.0;
const CAPTION_BOTTOM_PADDING: f64 = 1.0;

/// The height of a caption above the ink: this many points, or this share of a lower box.
const MAX_CAPTION_STRIP_HEIGHT: f64 = 6.0;
const CAPTION_STRIP_RATIO: f64 = 0.3;

/// Something drawn on a page. `Image` lets a serialized list refer to each image by index.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Mark<Image = InkImage> {
    pub page: u32,
    pub rect: Rect,
    pub content: MarkContent<Image>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub enum MarkContent<Image = InkImage> {
    /// A signature, which has a caption, or initials.
    Ink {
        image: Image,
        caption: Option<String>,
    },
    FieldText(String),
    Check,
    Strike,
    MarkupText(String),
}

impl<Image> Mark<Image> {
    pub fn map_image<Mapped>(self, convert: impl FnOnce(Image) -> Mapped) -> Mark<Mapped> {
        let content = match self.content {
            MarkContent::Ink { image, caption } => MarkContent::Ink {
                image: convert(image),
                caption,
            },
            MarkContent::FieldText(text) => MarkContent::FieldText(text),
            MarkContent::Check => MarkContent::Check,
            MarkContent::Strike => MarkContent::Strike,
            MarkContent::MarkupText(text) => MarkContent::MarkupText(text),
        };
        Mark {
            page: self.page,
            rect: self.rect,
            content,
        }
    }
}

/// Returns whether `text` fits a field at `rect` only below the minimum legible font size. In a
/// field too small for one character at that size, the minimum is the size at which one fits.
pub fn is_field_text_too_long(text: &str, rect: Rect, page_size: PageSize) -> bool {
    let bounds = remove_side_padding(rect.to_points(page_size)).size();
    let compute_font_size = |text: &str| {
        shrink_or_wrap_text(text, FIELD_TEXT_STYLE, bounds)
            .style
            .font_size
    };
    let first_character = &text[..text.ceil_char_boundary(1)];
    compute_font_size(text) < MIN_FIELD_FONT_SIZE.min(compute_font_size(first_character))
}

/// Draws `mark` on `overlay`, which has the displayed size of the mark's page.
pub(crate) fn draw_mark(overlay: &mut Drawing, mark: &Mark) -> Result<(), PdfError> {
    let Size { width, height } = overlay.size;
    let bounds = mark.rect.to_points(PageSize { width, height });
    match &mark.content {
        MarkContent::Ink {
            image,
            caption: Some(caption),
        } => {
            draw_signature(overlay, image, caption, remove_side_padding(bounds))?;
        }
        MarkContent::Ink {
            image,
            caption: None,
        } => {
            let size = fit_ink(image, remove_side_padding(bounds).size())?;
            let origin = (
                bounds.center().x - size.width / 2.0,
                bounds.y1 - size.height,
            );
            overlay.draw_ink(image, kurbo::Rect::from_origin_size(origin, size));
        }
        MarkContent::FieldText(text) => {
            let bounds = remove_side_padding(bounds);
            let block = shrink_or_wrap_text(text, FIELD_TEXT_STYLE, bounds.size());
            let top = bounds.y1 - block.size.height;
            overlay.draw_text(block, (bounds.x0, top));
        }
        MarkContent::Check => overlay.draw_check(bounds, Color::INK),
        MarkContent::Strike => {
            let y = bounds.center().y;
            let stroke = Stroke::new(STRIKE_WIDTH).with_caps(Cap::Butt);
            overlay.stroke_shape(
                Line::new((bounds.x0, y), (bounds.x1, y)),
                stroke,
                Color::INK,
            );
        }
        MarkContent::MarkupText(text) => {
            overlay.draw_text_in_box(shrink_text(text, MARKUP_TEXT_STYLE, bounds.size()), bounds);
        }
    }
    Ok(())
}

fn remove_side_padding(bounds: kurbo::Rect) -> kurbo::Rect {
    bounds.inflate(
        -MAX_SIDE_PADDING.min(bounds.width() * SIDE_PADDING_RATIO),
        0.0,
    )
}

/// Rests the ink on the bottom of `bounds`. The caption shares the box, so that it cannot cover
/// contract text: beside the ink or above it, whichever leaves the ink larger.
fn draw_signature(
    overlay: &mut Drawing,
    image: &InkImage,
    caption: &str,
    bounds: kurbo::Rect,
) -> Result<(), PdfError> {
    let strip_height = MAX_CAPTION_STRIP_HEIGHT.min(bounds.height() * CAPTION_STRIP_RATIO);
    let size_beside = fit_ink(
        image,
        bounds.size() - Size::new(CAPTION_WIDTH + CAPTION_GAP, 0.0),
    )?;
    let size_below = fit_ink(image, bounds.size() - Size::new(0.0, strip_height))?;
    let (ink_size, caption_bounds) = if size_beside.height >= size_below.height {
        let x0 = bounds.x0 + size_beside.width + CAPTION_GAP;
        let x1 = x0 + CAPTION_WIDTH;
        let y1 = bounds.y1 - CAPTION_BOTTOM_PADDING;
        (size_beside, kurbo::Rect::new(x0, bounds.y0, x1, y1))
    } else {
        let y1 = bounds.y1 - size_below.height;
        (size_below, kurbo::Rect { y1, ..bounds })
    };
    let ink_origin = (bounds.x0, bounds.y1 - ink_size.height);
    overlay.draw_ink(image, kurbo::Rect::from_origin_size(ink_origin, ink_size));
    let block = wrap_text(caption, CAPTION_STYLE, caption_bounds.size());
    let caption_top = caption_bounds.y1 - block.size.height;
    overlay.draw_text(block, (caption_bounds.x0, caption_top));
    Ok(())
}
