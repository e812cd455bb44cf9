use std::ops::Range;

use curbsign_pdf::content::Bounds;
use image::GrayImage;

use super::to_points;

/// A rectangle of pixels. `right` and `bottom` are exclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct PixelBox {
    pub left: i32,
    pub top: i32,
    pub right: i32,
    pub bottom: i32,
}

impl PixelBox {
    pub fn new(columns: Range<i32>, rows: Range<i32>) -> Self {
        Self {
            left: columns.start,
            top: rows.start,
            right: columns.end,
            bottom: rows.end,
        }
    }

    pub fn from_image(image: &GrayImage) -> Self {
        Self::new(0..image.width() as i32, 0..image.height() as i32)
    }

    pub fn columns(self) -> Range<i32> {
        self.left..self.right
    }

    pub fn rows(self) -> Range<i32> {
        self.top..self.bottom
    }

    pub fn width(self) -> i32 {
        self.right - self.left
    }

    pub fn height(self) -> i32 {
        self.bottom - self.top
    }

    pub fn area(self) -> i32 {
        self.width() * self.height()
    }

    pub fn center_y(self) -> i32 {
        self.top.midpoint(self.bottom)
    }

    pub fn union(self, other: Self) -> Self {
        Self::new(
            self.left.min(other.left)..self.right.max(other.right),
            self.top.min(other.top)..self.bottom.max(other.bottom),
        )
    }

    /// Moves each side outwards by `margin`, or inwards if it is negative.
    pub fn expand(self, margin: i32) -> Self {
        Self::new(
            self.left - margin..self.right + margin,
            self.top - margin..self.bottom + margin,
        )
    }

    pub fn scale(self, factor: i32) -> Self {
        Self::new(
            self.left * factor..self.right * factor,
            self.top * factor..self.bottom * factor,
        )
    }

    pub fn transpose(self) -> Self {
        Self::new(self.rows(), self.columns())
    }

    pub fn contains(self, other: Self) -> bool {
        self.union(other) == self
    }

    /// Returns the number of columns between the boxes, which is negative if they share columns.
    pub fn measure_horizontal_gap(self, other: Self) -> i32 {
        self.left.max(other.left) - self.right.min(other.right)
    }

    /// Returns the number of rows between the boxes, which is negative if they share rows.
    pub fn measure_vertical_gap(self, other: Self) -> i32 {
        self.top.max(other.top) - self.bottom.min(other.bottom)
    }

    pub fn intersects(self, other: Self) -> bool {
        self.measure_horizontal_gap(other) < 0 && self.measure_vertical_gap(other) < 0
    }

    pub fn to_bounds(self) -> Bounds {
        Bounds {
            left: to_points(self.left),
            top: to_points(self.top),
            right: to_points(self.right),
            bottom: to_points(self.bottom),
        }
    }

    /// Returns each row's indices in the buffer of a `width` by `height` image, clipped to it.
    pub(super) fn get_index_ranges(
        self,
        (width, height): (u32, u32),
    ) -> impl Iterator<Item = Range<usize>> {
        let left = self.left.clamp(0, width as i32);
        let right = self.right.clamp(left, width as i32);
        (self.top.max(0)..self.bottom.min(height as i32)).map(move |y| {
            let row_start = y as usize * width as usize;
            row_start + left as usize..row_start + right as usize
        })
    }
}
