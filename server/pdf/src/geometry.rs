//! Positions on a page as it is displayed, after `/CropBox` and `/Rotate`, from the top left.

use hayro::kurbo;
use serde::{Deserialize, Serialize};

/// A rectangle in fractions (0 to 1) of the page's width and height.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Rect {
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
}

impl Rect {
    pub(crate) fn from_points(bounds: kurbo::Rect, page_size: PageSize) -> Self {
        Self {
            x: bounds.x0 / page_size.width,
            y: bounds.y0 / page_size.height,
            w: bounds.width() / page_size.width,
            h: bounds.height() / page_size.height,
        }
    }

    pub(crate) fn to_points(self, page_size: PageSize) -> kurbo::Rect {
        kurbo::Rect::from_origin_size(
            (self.x * page_size.width, self.y * page_size.height),
            (self.w * page_size.width, self.h * page_size.height),
        )
    }
}

/// The size of a page in points.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct PageSize {
    pub width: f64,
    pub height: f64,
}

impl From<PageSize> for kurbo::Size {
    fn from(size: PageSize) -> Self {
        Self::new(size.width, size.height)
    }
}
