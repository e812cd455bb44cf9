//! Turns a photo or a scan into a flat page with horizontal text lines.

mod curl;
mod direction;
mod mapping;
mod paper;
mod photo;
mod print_map;

use image::GrayImage;

use crate::lighting::{estimate_background, measure_darkness};
pub use mapping::PageMapping;
use photo::Photo;
pub use photo::render_photo;
use print_map::PrintMap;

/// `x` and `y` in pixels.
type Point = (f32, f32);

pub struct RectifiedPage {
    pub image: GrayImage,
    pub mapping: PageMapping,
}

impl RectifiedPage {
    pub fn rotate_half_turn(&mut self) {
        self.image.reverse();
        self.mapping.rotate_half_turn();
    }
}

/// Returns `None` if `photo` shows no print. The result can still be upside down.
pub fn rectify_page(photo: &Photo) -> Option<RectifiedPage> {
    let background = estimate_background(&photo.image);
    let darkness = measure_darkness(&photo.image, &background);
    let print_map = PrintMap::new(&darkness, &background);
    let direction = direction::measure_text_direction(&print_map)?;
    let mut corners = paper::find_paper_corners(&background, &print_map, direction.get_skew());
    if direction.is_sideways() {
        corners.rotate_left(1);
    }
    let mapping = PageMapping::new(photo, corners, &direction.samples)?;
    let image = mapping.warp_photo(&photo.image, &background);
    Some(RectifiedPage { image, mapping })
}
