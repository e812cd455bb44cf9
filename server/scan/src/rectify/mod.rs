//! Turns a photo or a scan into a flat page with horizontal text lines.

mod curl;
mod direction;
mod frame;
mod mapping;
mod paper;
mod print_map;

use image::GrayImage;

use crate::lighting::{estimate_background, measure_darkness};
pub use mapping::PageMapping;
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

/// Returns `None` if `render` shows no print. The result can still be upside down.
pub fn rectify_page(render: &GrayImage) -> Option<RectifiedPage> {
    let (photo, frame) = frame::crop_white_bars(render);
    let background = estimate_background(&photo);
    let darkness = measure_darkness(&photo, &background);
    let print_map = PrintMap::new(&darkness, &background);
    let direction = direction::measure_text_direction(&print_map)?;
    let mut corners = paper::find_paper_corners(&background, &print_map, direction.get_skew());
    if direction.is_sideways() {
        corners.rotate_left(1);
    }
    let mapping = PageMapping::new(frame, photo.dimensions(), corners, &direction.samples)?;
    let image = mapping.warp_photo(&photo);
    Some(RectifiedPage { image, mapping })
}
