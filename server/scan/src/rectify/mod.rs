//! Turns a photo or a scan into a flat page with horizontal text lines.

mod curl;
mod direction;
mod mapping;
mod paper;
mod photo;
mod print_map;

use curbsign_pdf::Rotation;
use image::GrayImage;

use crate::lighting::{estimate_background, measure_darkness};
use crate::raster::{combine_images, dilate, sample_bicubic, sample_clamped};
pub use mapping::PageMapping;
use photo::Photo;
pub use photo::render_photo;
use print_map::PrintMap;

/// Most of a page is bare paper, which needs no interpolation.
const MAX_BARE_PAPER_DARKNESS: u8 = 9;
/// Replaces the brightness of the pixels that do.
const NEAR_INK: u8 = 0;
const INTERPOLATION_RADIUS_PX: i32 = 1;

/// `x` and `y` in pixels.
type Point = (f32, f32);

pub struct RectifiedPage {
    pub image: GrayImage,
    pub mapping: PageMapping,
    /// Turns the uploaded page the way up that `image` is.
    pub rotation: Rotation,
}

impl RectifiedPage {
    pub fn rotate_half_turn(&mut self) {
        self.image.reverse();
        self.mapping.rotate_half_turn();
        self.rotation = self.rotation + Rotation::from_quarter_turns(2);
    }
}

/// Returns `None` if `photo` shows no print. The result can still be upside down.
pub fn rectify_page(photo: &Photo) -> Option<RectifiedPage> {
    let background = estimate_background(&photo.image);
    let darkness = measure_darkness(&photo.image, &background);
    let print_map = PrintMap::new(&darkness, &background);
    let direction = direction::measure_text_direction(&print_map)?;
    let mut corners = paper::find_paper_corners(&background, &print_map, direction.get_skew());
    let quarter_turns = if direction.is_sideways() { 3 } else { 0 };
    corners.rotate_right(quarter_turns as usize);
    let mapping = PageMapping::new(photo, corners, &direction.samples)?;
    let nearby_darkness = dilate(&darkness, INTERPOLATION_RADIUS_PX);
    let bare_paper = combine_images(&photo.image, &nearby_darkness, |value, darkness| {
        if darkness <= MAX_BARE_PAPER_DARKNESS {
            value
        } else {
            NEAR_INK
        }
    });
    let image = mapping.warp_photo(|position| match sample_clamped(&bare_paper, position) {
        // The background continues the photo beyond its border without an edge or a streak of ink.
        NEAR_INK => sample_bicubic(&photo.image, position)
            .unwrap_or_else(|| sample_clamped(&background, position)),
        value => value,
    });
    Some(RectifiedPage {
        image,
        mapping,
        rotation: Rotation::from_quarter_turns(quarter_turns),
    })
}
