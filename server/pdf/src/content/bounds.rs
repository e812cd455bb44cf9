use hayro::kurbo;

/// A rectangle in points, from the top left of the displayed page.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Bounds {
    pub left: f64,
    pub top: f64,
    pub right: f64,
    pub bottom: f64,
}

impl Bounds {
    pub const fn new(left: f64, top: f64, right: f64, bottom: f64) -> Self {
        Self {
            left,
            top,
            right,
            bottom,
        }
    }

    pub fn width(self) -> f64 {
        self.right - self.left
    }

    pub fn height(self) -> f64 {
        self.bottom - self.top
    }

    pub fn area(self) -> f64 {
        self.width().max(0.0) * self.height().max(0.0)
    }

    pub fn center_x(self) -> f64 {
        self.left.midpoint(self.right)
    }

    pub fn center_y(self) -> f64 {
        self.top.midpoint(self.bottom)
    }

    /// Returns the common part. Its width or height is negative, by the size of the gap, if there is none.
    pub fn intersect(self, other: Self) -> Self {
        Self::new(
            self.left.max(other.left),
            self.top.max(other.top),
            self.right.min(other.right),
            self.bottom.min(other.bottom),
        )
    }

    pub fn union(self, other: Self) -> Self {
        Self::new(
            self.left.min(other.left),
            self.top.min(other.top),
            self.right.max(other.right),
            self.bottom.max(other.bottom),
        )
    }

    /// Moves each side outwards, or inwards for a negative margin.
    pub fn inflate(self, margin_x: f64, margin_y: f64) -> Self {
        Self::new(
            self.left - margin_x,
            self.top - margin_y,
            self.right + margin_x,
            self.bottom + margin_y,
        )
    }

    /// Swaps the axes, so that code for horizontal rules serves vertical ones.
    pub fn transpose(self) -> Self {
        Self::new(self.top, self.left, self.bottom, self.right)
    }

    pub fn intersects(self, other: Self) -> bool {
        self.left <= other.right
            && other.left <= self.right
            && self.top <= other.bottom
            && other.top <= self.bottom
    }

    pub fn contains(self, other: Self) -> bool {
        self.left <= other.left
            && self.top <= other.top
            && other.right <= self.right
            && other.bottom <= self.bottom
    }
}

impl From<kurbo::Rect> for Bounds {
    fn from(rect: kurbo::Rect) -> Self {
        Self::new(rect.min_x(), rect.min_y(), rect.max_x(), rect.max_y())
    }
}
