//! The transform from the rectified page back to the page as uploaded.

use curbsign_pdf::Rect;
use curbsign_pdf::content::Bounds;
use image::GrayImage;
use imageproc::geometric_transformations::Projection;
use itertools::Itertools;

use super::curl::{Curl, SlopeSample};
use super::direction::DirectionSample;
use super::{Photo, Point};
use crate::raster::{PIXELS_PER_POINT, SamplePosition};

/// A photo does not show the paper's size. Letter and legal are this wide, and A4 within 3%.
const SHORT_SIDE_PX: f32 = 612.0 * PIXELS_PER_POINT;
/// Bounds the size of the rectified image.
const MAX_LONG_SIDE_PX: f32 = 2.0 * SHORT_SIDE_PX;
/// A strip narrower than this holds no legible text.
const MIN_SIDE_PX: f32 = 64.0;
/// The warp evaluates the exact transform at this interval and interpolates in between.
const WARP_SPAN_PX: i32 = 64;
/// The length of the vector that carries a direction through the projection.
const DIRECTION_LENGTH_PX: f32 = 32.0;

pub struct PageMapping {
    /// The photo's position on the uploaded page.
    frame: Rect,
    photo_size: (u32, u32),
    width: f32,
    height: f32,
    projection: Projection,
    curl: Curl,
    is_upside_down: bool,
}

impl PageMapping {
    /// `corners` are in the photo's pixels, clockwise from the page's top left. Returns `None` if
    /// they are degenerate.
    pub(super) fn new(
        photo: &Photo,
        corners: [Point; 4],
        directions: &[DirectionSample],
    ) -> Option<Self> {
        let (width, height) = compute_page_size(corners)?;
        let page_corners = [(0.0, 0.0), (width, 0.0), (width, height), (0.0, height)];
        let projection = Projection::from_control_points(page_corners, corners)?;
        let slopes = directions
            .iter()
            .map(|direction| project_direction(direction, projection.invert(), (width, height)))
            .filter(|sample| sample.position.0.abs().max(sample.position.1.abs()) <= 1.0)
            .collect_vec();
        Some(Self {
            frame: photo.position,
            photo_size: photo.image.dimensions(),
            width,
            height,
            projection,
            curl: Curl::fit(&slopes),
            is_upside_down: false,
        })
    }

    /// Accounts for a rotation of the rectified image by 180 degrees.
    pub(super) fn rotate_half_turn(&mut self) {
        self.is_upside_down = !self.is_upside_down;
    }

    /// Maps `bounds`, in points of the rectified page, to fractions of the uploaded page.
    pub fn map_bounds(&self, bounds: Bounds) -> Rect {
        map_midpoints(bounds, |point| self.map_to_fractions(point))
    }

    /// Maps `rect` from fractions of the uploaded page to fractions of the rectified page.
    pub fn unmap_rect(&self, Rect { x, y, w, h }: Rect) -> Rect {
        map_midpoints(Bounds::new(x, y, x + w, y + h), |point| {
            self.map_from_fractions(point)
        })
    }

    /// `sample_photo` returns the brightness at a position in the photo.
    pub(super) fn warp_photo(&self, sample_photo: impl Fn(SamplePosition) -> u8) -> GrayImage {
        let mut page = GrayImage::new(self.width as u32, self.height as u32);
        for (y, row) in (0..).zip(page.chunks_exact_mut(self.width as usize)) {
            let span_ends = (0..).step_by(WARP_SPAN_PX as usize).map(|x: i32| {
                SamplePosition::from_pixels(self.map_to_photo((x as f32 + 0.5, y as f32 + 0.5)))
            });
            let spans = row.chunks_mut(WARP_SPAN_PX as usize);
            for (span, (start, end)) in spans.zip(span_ends.tuple_windows()) {
                for (offset, value) in (0..).zip(span) {
                    *value = sample_photo(start.interpolate(end, offset, WARP_SPAN_PX));
                }
            }
        }
        page
    }

    fn map_to_fractions(&self, (x, y): (f64, f64)) -> (f64, f64) {
        let (x, y) = self.map_to_photo((x as f32 * PIXELS_PER_POINT, y as f32 * PIXELS_PER_POINT));
        (
            self.frame.x + self.frame.w * f64::from(x) / f64::from(self.photo_size.0),
            self.frame.y + self.frame.h * f64::from(y) / f64::from(self.photo_size.1),
        )
    }

    fn map_from_fractions(&self, (x, y): (f64, f64)) -> (f64, f64) {
        let (x, y) = self.projection.invert()
            * (
                ((x - self.frame.x) / self.frame.w) as f32 * self.photo_size.0 as f32,
                ((y - self.frame.y) / self.frame.h) as f32 * self.photo_size.1 as f32,
            );
        let (x, y) = self.flip_if_upside_down((x, y - self.measure_curl((x, y))));
        (f64::from(x / self.width), f64::from(y / self.height))
    }

    fn map_to_photo(&self, point: Point) -> Point {
        let (x, y) = self.flip_if_upside_down(point);
        self.projection * (x, y + self.measure_curl((x, y)))
    }

    fn flip_if_upside_down(&self, (x, y): Point) -> Point {
        if self.is_upside_down {
            (self.width - x, self.height - y)
        } else {
            (x, y)
        }
    }

    /// Returns the vertical displacement in pixels.
    fn measure_curl(&self, point: Point) -> f32 {
        let position = normalize_position(point, (self.width, self.height));
        self.curl.get_displacement(position) * self.width / 2.0
    }
}

/// Maps the midpoints of the sides of `bounds`. Mapping its corners would make a wide box on a
/// skewed page tall enough to cover its neighbours.
fn map_midpoints(bounds: Bounds, map_point: impl Fn((f64, f64)) -> (f64, f64)) -> Rect {
    let (center_x, center_y) = (bounds.center_x(), bounds.center_y());
    let points = [
        (bounds.left, center_y),
        (center_x, bounds.top),
        (bounds.right, center_y),
        (center_x, bounds.bottom),
    ]
    .map(map_point);
    let (x, w) = measure_extent(points.map(|point| point.0));
    let (y, h) = measure_extent(points.map(|point| point.1));
    Rect { x, y, w, h }
}

fn compute_page_size(corners: [Point; 4]) -> Option<(f32, f32)> {
    let [top, right, bottom, left] = std::array::from_fn(|index| {
        let (start, end) = (corners[index], corners[(index + 1) % 4]);
        (end.0 - start.0).hypot(end.1 - start.1)
    });
    let (width, height) = (top.midpoint(bottom), left.midpoint(right));
    let scale = (SHORT_SIDE_PX / width.min(height)).min(MAX_LONG_SIDE_PX / width.max(height));
    let (width, height) = ((width * scale).round(), (height * scale).round());
    (width >= MIN_SIDE_PX && height >= MIN_SIDE_PX).then_some((width, height))
}

fn project_direction(
    sample: &DirectionSample,
    to_page: Projection,
    size: (f32, f32),
) -> SlopeSample {
    let ((x, y), (sin, cos)) = (sample.position, sample.angle.sin_cos());
    let start = to_page * (x, y);
    let end = to_page * (x + cos * DIRECTION_LENGTH_PX, y + sin * DIRECTION_LENGTH_PX);
    SlopeSample {
        position: normalize_position(start, size),
        slope: (end.1 - start.1) / (end.0 - start.0),
        weight: sample.weight,
    }
}

fn normalize_position((x, y): Point, (width, height): (f32, f32)) -> Point {
    (2.0 * x / width - 1.0, 2.0 * y / height - 1.0)
}

/// Returns the start and the length of the range that `fractions` span, clamped to the page.
fn measure_extent(fractions: [f64; 4]) -> (f64, f64) {
    let fractions = fractions.map(|fraction| fraction.clamp(0.0, 1.0));
    let start = fractions.into_iter().fold(1.0, f64::min);
    (start, fractions.into_iter().fold(0.0, f64::max) - start)
}
