use imageproc::geometric_transformations::Projection;

use crate::form::{Area, PAGE_HEIGHT, PAGE_WIDTH};

/// `x` and `y` as fractions of the paper or of the photo.
pub type Position = (f32, f32);

const UNIT_SQUARE: [Position; 4] = [(0.0, 0.0), (1.0, 0.0), (1.0, 1.0), (0.0, 1.0)];

/// How a sheet of paper is photographed or scanned.
#[derive(Clone, Copy, Debug)]
pub struct Camera {
    /// In pixels, before `quarter_turns`.
    pub photo_size: (u32, u32),
    /// The paper's corners in the photo, clockwise from its top left, before `quarter_turns`.
    pub corners: [Position; 4],
    /// The clockwise rotation of the finished photo.
    pub quarter_turns: u32,
    /// How far the lines bend down at the paper's right edge, as a fraction of its height.
    pub curl: f32,
    /// Relative to the paper.
    pub desk_brightness: f32,
    /// The fraction of the light that is lost from one corner of the photo to the opposite one.
    pub light_falloff: f32,
    /// The fraction of the light that a hard-edged shadow takes from the lower right.
    pub shadow_depth: f32,
    /// In grey levels.
    pub noise_amplitude: f32,
}

impl Camera {
    /// A phone held slightly askew over a dark desk.
    pub const HANDHELD: Self = Self {
        photo_size: (1238, 1650),
        corners: [(0.10, 0.06), (0.93, 0.08), (0.96, 0.95), (0.03, 0.93)],
        quarter_turns: 0,
        curl: 0.0,
        desk_brightness: 0.35,
        light_falloff: 0.3,
        shadow_depth: 0.0,
        noise_amplitude: 4.0,
    };

    /// A scanner that feeds the sheet about one degree askew.
    pub const SCANNER: Self = Self {
        photo_size: (1275, 1650),
        corners: [
            (0.011, -0.007),
            (1.011, 0.007),
            (0.989, 1.007),
            (-0.011, 0.993),
        ],
        desk_brightness: 1.0,
        light_falloff: 0.0,
        noise_amplitude: 0.0,
        ..Self::HANDHELD
    };

    /// Maps a point of a letter form to the page of the photographed form. Both are in points.
    pub fn map_point(&self, x: f64, y: f64) -> (f64, f64) {
        let (x, y) = ((x / PAGE_WIDTH) as f32, (y / PAGE_HEIGHT) as f32);
        let (x, y) = self.get_projection() * (x, y + self.get_curl_offset(x));
        let frame = self.get_frame();
        (
            frame.left + f64::from(x) * frame.width,
            frame.top + f64::from(y) * frame.height,
        )
    }

    /// Returns the projection from the flat paper to the rotated photo.
    pub(super) fn get_projection(&self) -> Projection {
        let rotate_corner =
            |corner| (0..self.quarter_turns).fold(corner, |(x, y): Position, _| (1.0 - y, x));
        Projection::from_control_points(UNIT_SQUARE, self.corners.map(rotate_corner))
            .expect("`corners` form a quadrilateral")
    }

    pub(super) fn get_curl_offset(&self, x: f32) -> f32 {
        self.curl * x * x * x
    }

    pub(super) fn get_rotated_size(&self) -> (u32, u32) {
        let (width, height) = self.photo_size;
        if self.quarter_turns.is_multiple_of(2) {
            (width, height)
        } else {
            (height, width)
        }
    }

    /// Returns the largest centred area of a letter page that has the photo's proportions.
    pub(super) fn get_frame(&self) -> Area {
        let (width, height) = self.get_rotated_size();
        let scale = (PAGE_WIDTH / f64::from(width)).min(PAGE_HEIGHT / f64::from(height));
        let (width, height) = (f64::from(width) * scale, f64::from(height) * scale);
        Area::new(
            (PAGE_WIDTH - width) / 2.0,
            (PAGE_HEIGHT - height) / 2.0,
            width,
            height,
        )
    }
}
