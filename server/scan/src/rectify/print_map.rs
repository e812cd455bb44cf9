//! Finds print in a photo: dark strokes on a bright, even surface, unlike a desk's texture.

use image::GrayImage;
use itertools::{Itertools, iproduct};

use super::Point;
use crate::raster::{PixelBox, find_maximum, find_median, find_quantile, get_rows, get_value};

pub const TILE_SIDE_PX: i32 = 24;
const MIN_STROKE_DARKNESS: u8 = 56;
const MIN_STROKE_PIXEL_COUNT: usize = 12;
const MAX_PAPER_DARKNESS: u8 = 12;
const MIN_PAPER_FRACTION: f32 = 0.35;
/// The ratio of a tile's darkest to its brightest background. Wood and stone vary more.
const MIN_EVENNESS: f32 = 0.94;
const EVENNESS_SAMPLE_STEP: usize = 7;
/// Text crosses this many rows and columns of a tile. A rule or wood grain crosses only one kind.
const MIN_TEXT_CROSSING_COUNT: usize = 14;
const LIT_PAPER_QUANTILE: f32 = 0.9;
/// Print is darker than its paper by this fraction of the brightness of lit paper, even in a shadow.
const MIN_PRINT_CONTRAST: f32 = 0.17;
/// Without text to prove that it is paper, a tile needs this fraction of the text's brightness.
const MIN_RULE_BRIGHTNESS: f32 = 0.75;

pub struct PrintMap {
    /// The centres of the tiles that contain text.
    pub text_positions: Vec<Point>,
    /// The pixels of text and rules.
    pub ink_points: Vec<Point>,
}

impl PrintMap {
    pub fn new(darkness: &GrayImage, background: &GrayImage) -> Self {
        let get_brightness = |tile: &PixelBox| get_value(background, tile.left, tile.top);
        let mut tiles = list_tiles(PixelBox::from_image(darkness));
        let lit_paper = find_quantile(tiles.iter().map(get_brightness), LIT_PAPER_QUANTILE);
        tiles.retain(|tile| {
            let contrast =
                f32::from(find_maximum(darkness, *tile)) / 255.0 * f32::from(get_brightness(tile));
            contrast >= MIN_PRINT_CONTRAST * f32::from(lit_paper)
                && is_even(background, *tile)
                && has_strokes_on_paper(darkness, *tile)
        });
        let (text_tiles, mut rule_tiles): (Vec<PixelBox>, Vec<PixelBox>) =
            tiles.into_iter().partition(|&tile| is_text(darkness, tile));
        let text_paper = find_median(text_tiles.iter().map(get_brightness));
        rule_tiles.retain(|tile| {
            f32::from(get_brightness(tile)) >= MIN_RULE_BRIGHTNESS * f32::from(text_paper)
        });
        let print_tiles = text_tiles.iter().chain(&rule_tiles);
        Self {
            text_positions: text_tiles
                .iter()
                .map(|tile| {
                    (
                        tile.left.midpoint(tile.right) as f32,
                        tile.center_y() as f32,
                    )
                })
                .collect(),
            ink_points: print_tiles
                .flat_map(|&tile| list_stroke_pixels(darkness, tile))
                .map(|(x, y)| (x as f32, y as f32))
                .collect(),
        }
    }
}

fn list_tiles(frame: PixelBox) -> Vec<PixelBox> {
    iproduct!(
        0..frame.height() / TILE_SIDE_PX,
        0..frame.width() / TILE_SIDE_PX
    )
    .map(|(row, column)| PixelBox::new(column..column + 1, row..row + 1).scale(TILE_SIDE_PX))
    .collect()
}

fn is_even(background: &GrayImage, tile: PixelBox) -> bool {
    let samples = get_rows(background, tile)
        .step_by(EVENNESS_SAMPLE_STEP)
        .flat_map(|row| row.iter().step_by(EVENNESS_SAMPLE_STEP));
    let extremes = samples.minmax().into_option();
    extremes.is_some_and(|(&min, &max)| f32::from(min) >= MIN_EVENNESS * f32::from(max))
}

fn has_strokes_on_paper(darkness: &GrayImage, tile: PixelBox) -> bool {
    let get_values = || get_rows(darkness, tile).flatten();
    let stroke_count = get_values()
        .filter(|&&value| value >= MIN_STROKE_DARKNESS)
        .count();
    let paper_count = get_values()
        .filter(|&&value| value <= MAX_PAPER_DARKNESS)
        .count();
    stroke_count >= MIN_STROKE_PIXEL_COUNT
        && paper_count as f32 >= MIN_PAPER_FRACTION * tile.area() as f32
}

fn is_text(darkness: &GrayImage, tile: PixelBox) -> bool {
    let (mut row_crossing_count, mut column_crossing_count) = (0, 0);
    for (x, y) in list_stroke_pixels(darkness, tile) {
        row_crossing_count += usize::from(get_value(darkness, x - 1, y) < MIN_STROKE_DARKNESS);
        column_crossing_count += usize::from(get_value(darkness, x, y - 1) < MIN_STROKE_DARKNESS);
    }
    row_crossing_count.min(column_crossing_count) >= MIN_TEXT_CROSSING_COUNT
}

fn list_stroke_pixels(darkness: &GrayImage, tile: PixelBox) -> impl Iterator<Item = (i32, i32)> {
    get_rows(darkness, tile)
        .zip(tile.rows())
        .flat_map(move |(row, y)| {
            let pixels = row.iter().zip(tile.columns());
            pixels
                .filter(|&(&value, _)| value >= MIN_STROKE_DARKNESS)
                .map(move |(_, x)| (x, y))
        })
}
