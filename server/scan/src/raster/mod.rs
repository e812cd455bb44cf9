//! Image primitives that the stages share.

mod chains;
mod components;
mod filters;
mod pixel_box;
mod resample;

use image::GrayImage;

pub use chains::{Chain, chain_boxes};
pub use components::{Component, Connectivity, find_runs, group_runs};
pub use filters::{blur, close, dilate, downsample, erode, transpose_mask};
pub use pixel_box::PixelBox;
pub use resample::{SamplePosition, sample_bicubic, sample_clamped};

/// The resolution of a rectified page: 162 dpi, slightly above that of a captured photo.
pub const PIXELS_PER_POINT: f32 = 2.25;

pub const WHITE: u8 = u8::MAX;

/// Converts a length in points to pixels of a rectified page.
pub const fn to_pixels(points: f32) -> i32 {
    (points * PIXELS_PER_POINT + 0.5) as i32
}

/// Converts a length in pixels of a rectified page to points.
pub fn to_points(pixels: i32) -> f64 {
    f64::from(pixels) / f64::from(PIXELS_PER_POINT)
}

/// Returns the pixel at `x`, `y`, or 0 outside `image`.
pub fn get_value(image: &GrayImage, x: i32, y: i32) -> u8 {
    image
        .get_pixel_checked(x as u32, y as u32)
        .map_or(0, |pixel| pixel.0[0])
}

/// Iterates over the rows of the part of `region` that is inside `image`.
pub fn get_rows(image: &GrayImage, region: PixelBox) -> impl Iterator<Item = &[u8]> {
    let ranges = region.get_index_ranges(image.dimensions());
    ranges.map(|range| &image.as_raw()[range])
}

/// Replaces each pixel of the part of `region` that is inside `image`.
pub fn map_region(image: &mut GrayImage, region: PixelBox, map_value: impl Fn(u8) -> u8) {
    let ranges = region.get_index_ranges(image.dimensions());
    let pixels: &mut [u8] = image;
    for range in ranges {
        for value in &mut pixels[range] {
            *value = map_value(*value);
        }
    }
}

pub fn find_maximum(image: &GrayImage, region: PixelBox) -> u8 {
    get_rows(image, region).flatten().copied().fold(0, u8::max)
}

/// Returns the fraction of the pixels of `region` that are set in `mask`.
pub fn measure_coverage(mask: &GrayImage, region: PixelBox) -> f32 {
    let set_pixels = get_rows(mask, region).flatten().filter(|&&value| value > 0);
    set_pixels.count() as f32 / region.area().max(1) as f32
}

/// Combines two images of the same size pixel by pixel.
pub fn combine_images(
    first: &GrayImage,
    second: &GrayImage,
    combine_values: impl Fn(u8, u8) -> u8,
) -> GrayImage {
    let pairs = first.iter().zip(second.iter());
    let values = pairs.map(|(&value, &other)| combine_values(value, other));
    GrayImage::from_raw(first.width(), first.height(), values.collect())
        .expect("`first` and `second` have the same size")
}

/// Returns the value below which `fraction` of `values` lie, or the default if there are none.
pub fn find_quantile<T: Copy + Default + Ord>(values: impl Iterator<Item = T>, fraction: f32) -> T {
    let mut values: Vec<T> = values.collect();
    let Some(last_index) = values.len().checked_sub(1) else {
        return T::default();
    };
    let index = (last_index as f32 * fraction).round() as usize;
    *values.select_nth_unstable(index).1
}

pub fn find_median<T: Copy + Default + Ord>(values: impl Iterator<Item = T>) -> T {
    find_quantile(values, 0.5)
}
