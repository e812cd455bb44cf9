//! Positions on a page as it is displayed, after `/CropBox` and `/Rotate`, from the top left.

use serde::{Deserialize, Serialize};

/// A rectangle in fractions (0 to 1) of the page's width and height.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Rect {
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
}

/// The size of a page in points.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct PageSize {
    pub width: f64,
    pub height: f64,
}
