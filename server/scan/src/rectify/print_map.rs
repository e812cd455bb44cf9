//! Finds print in a photo: dark strokes on a bright, smooth surface, unlike a desk's texture.

use image::GrayImage;
use itertools::iproduct;

use super::Point;
use crate::raster::{PixelBox, find_quantile, get_rows, get_value};

pub const TILE_SIDE_PX: i32 = 24;
const MIN_PRINT_DARKNESS: u8 = 56;
const MAX_PAPER_DARKNESS: u8 = 20;
const MIN_PRINT_PIXEL_COUNT: usize = 12;
const MIN_PAPER_FRACTION: f32 = 0.35;
/// Paper in a shadow keeps at least this fraction of the brightness of lit paper.
const MIN_RELATIVE_BRIGHTNESS: f32 = 0.35;
const LIT_PAPER_QUANTILE: f32 = 0.9;

#[derive(Default)]
pub struct PrintMap {
    pub tile_centers: Vec<Point>,
    pub ink_points: Vec<Point>,
}

impl PrintMap {
    pub fn new(darkness: &GrayImage, background: &GrayImage) -> Self {
        let tiles = list_tiles(PixelBox::from_image(darkness));
        let get_brightness = |tile: &PixelBox| get_value(background, tile.left, tile.top);
        let lit_paper = find_quantile(tiles.iter().map(get_brightness), LIT_PAPER_QUANTILE);
        let min_brightness = (f32::from(lit_paper) * MIN_RELATIVE_BRIGHTNESS) as u8;
        let mut map = Self::default();
        for tile in tiles {
            if get_brightness(&tile) >= min_brightness && is_print(darkness, tile) {
                map.add_tile(darkness, tile);
            }
        }
        map
    }

    fn add_tile(&mut self, darkness: &GrayImage, tile: PixelBox) {
        let center_x = tile.left.midpoint(tile.right);
        self.tile_centers
            .push((center_x as f32, tile.center_y() as f32));
        let ink_points = iproduct!(tile.rows(), tile.columns())
            .filter(|&(y, x)| get_value(darkness, x, y) >= MIN_PRINT_DARKNESS)
            .map(|(y, x)| (x as f32, y as f32));
        self.ink_points.extend(ink_points);
    }
}

fn list_tiles(frame: PixelBox) -> Vec<PixelBox> {
    let list_ranges = |length: i32| {
        (0..length / TILE_SIDE_PX).map(|index| index * TILE_SIDE_PX..(index + 1) * TILE_SIDE_PX)
    };
    iproduct!(list_ranges(frame.height()), list_ranges(frame.width()))
        .map(|(rows, columns)| PixelBox::new(columns, rows))
        .collect()
}

fn is_print(darkness: &GrayImage, tile: PixelBox) -> bool {
    let get_values = || get_rows(darkness, tile).flatten();
    let print_count = get_values()
        .filter(|&&value| value >= MIN_PRINT_DARKNESS)
        .count();
    let paper_count = get_values()
        .filter(|&&value| value <= MAX_PAPER_DARKNESS)
        .count();
    print_count >= MIN_PRINT_PIXEL_COUNT
        && paper_count as f32 >= MIN_PAPER_FRACTION * tile.area() as f32
}
