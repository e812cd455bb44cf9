//! A display list for everything that Curbsign draws: marks, form values and the certificate.

mod forms;
mod paint;

use hayro::kurbo::{Affine, BezPath, PathEl, Point, Rect, Shape, Size, Stroke};

pub(crate) use forms::convert_to_forms;

use crate::text::TextBlock;
use crate::{InkImage, PdfError};

/// The largest error, in points, of a curve that approximates an arc.
const CURVE_TOLERANCE: f64 = 0.02;

/// A check mark in the unit square, and its stroke width there.
const CHECK_POINTS: [(f64, f64); 3] = [(0.15, 0.55), (0.40, 0.80), (0.85, 0.20)];
const CHECK_STROKE_WIDTH: f64 = 0.12;

#[derive(Clone, Copy, Debug, PartialEq)]
pub(crate) struct Color {
    pub rgb: [u8; 3],
    pub opacity: f64,
}

impl Color {
    pub(crate) const BLACK: Self = Self::from_hex(0x000000);
    pub(crate) const WHITE: Self = Self::from_hex(0xffffff);
    pub(crate) const INK: Self = Self::from_hex(0x16245c);

    pub(crate) const fn from_hex(hex: u32) -> Self {
        let [_, red, green, blue] = hex.to_be_bytes();
        Self {
            rgb: [red, green, blue],
            opacity: 1.0,
        }
    }

    pub(crate) const fn with_opacity(self, opacity: f64) -> Self {
        Self { opacity, ..self }
    }
}

enum Item {
    Fill(BezPath, Color),
    Stroke(BezPath, Stroke, Color),
    Text(TextBlock),
}

/// Coordinates are points from the top left. Ink lies above all other items.
pub(crate) struct Drawing {
    pub size: Size,
    items: Vec<(Affine, Item)>,
    /// Each transform maps the unit square onto the image's bounds.
    inks: Vec<(Affine, InkImage)>,
}

impl Drawing {
    pub(crate) fn new(size: impl Into<Size>) -> Self {
        Self {
            size: size.into(),
            items: Vec::new(),
            inks: Vec::new(),
        }
    }

    pub(crate) fn is_empty(&self) -> bool {
        self.items.is_empty() && self.inks.is_empty()
    }

    pub(crate) fn fill_shape(&mut self, shape: impl Shape, color: Color) {
        let item = Item::Fill(shape.into_path(CURVE_TOLERANCE), color);
        self.items.push((Affine::IDENTITY, item));
    }

    pub(crate) fn stroke_shape(&mut self, shape: impl Shape, stroke: Stroke, color: Color) {
        let item = Item::Stroke(shape.into_path(CURVE_TOLERANCE), stroke, color);
        self.items.push((Affine::IDENTITY, item));
    }

    /// Draws `block` from its top left corner and returns the y coordinate of its bottom.
    pub(crate) fn draw_text(&mut self, block: TextBlock, origin: impl Into<Point>) -> f64 {
        let origin = origin.into();
        let bottom = origin.y + block.size.height;
        self.items
            .push((Affine::translate(origin.to_vec2()), Item::Text(block)));
        bottom
    }

    /// Draws `block` centred vertically in `bounds`, and aligned horizontally as its style says.
    pub(crate) fn draw_text_in_box(&mut self, block: TextBlock, bounds: Rect) {
        let slack = bounds.size() - block.size;
        let left = bounds.x0 + block.style.alignment.compute_offset(slack.width);
        self.draw_text(block, (left, bounds.y0 + slack.height / 2.0));
    }

    /// Draws a check mark in the largest square that is centred in `bounds`.
    pub(crate) fn draw_check(&mut self, bounds: Rect, color: Color) {
        let side = bounds.size().min_side();
        let transform = map_unit_square(Rect::from_center_size(bounds.center(), (side, side)));
        let path = transform * create_polyline(CHECK_POINTS.map(Point::from));
        self.stroke_shape(path, Stroke::new(CHECK_STROKE_WIDTH * side), color);
    }

    pub(crate) fn draw_ink(&mut self, image: &InkImage, bounds: Rect) {
        self.inks.push((map_unit_square(bounds), image.clone()));
    }

    pub(crate) fn append_drawing(&mut self, other: Self, transform: Affine) {
        let items = other.items.into_iter();
        self.items
            .extend(items.map(|(inner, item)| (transform * inner, item)));
        let inks = other.inks.into_iter();
        self.inks
            .extend(inks.map(|(inner, image)| (transform * inner, image)));
    }
}

pub(crate) fn create_polyline(points: impl IntoIterator<Item = Point>) -> BezPath {
    let mut points = points.into_iter();
    let start = points.next().map(PathEl::MoveTo);
    start
        .into_iter()
        .chain(points.map(PathEl::LineTo))
        .collect()
}

pub(crate) fn create_polygon(points: impl IntoIterator<Item = Point>) -> BezPath {
    let mut path = create_polyline(points);
    if !path.is_empty() {
        path.close_path();
    }
    path
}

/// Returns the transform that maps the unit square onto `bounds`.
pub(crate) fn map_unit_square(bounds: Rect) -> Affine {
    Affine::new([
        bounds.width(),
        0.0,
        0.0,
        bounds.height(),
        bounds.x0,
        bounds.y0,
    ])
}

/// Returns the transform between y-down and y-up coordinates in a box of `height`.
pub(crate) fn flip_vertically(height: f64) -> Affine {
    Affine::new([1.0, 0.0, 0.0, -1.0, 0.0, height])
}

/// Returns the largest size with the aspect ratio of `image` that fits in `available`.
pub(crate) fn fit_ink(image: &InkImage, available: Size) -> Result<Size, PdfError> {
    let (width, height) = image.read_dimensions()?;
    let size = Size::new(width.into(), height.into());
    let scale = (available.width / size.width).min(available.height / size.height);
    Ok(size * scale.max(0.0))
}
