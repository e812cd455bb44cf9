//! Whole-image filters, written as loops over slices so that the compiler vectorizes them.

use image::{GrayImage, Luma};
use itertools::izip;

use super::find_runs;

/// Returns the maximum over a square of `2 * radius + 1` pixels.
pub fn dilate(image: &GrayImage, radius: i32) -> GrayImage {
    filter_extremum(image, radius as usize, u8::max)
}

/// Returns the minimum over a square of `2 * radius + 1` pixels.
pub fn erode(image: &GrayImage, radius: i32) -> GrayImage {
    filter_extremum(image, radius as usize, u8::min)
}

/// Removes dark details narrower than `2 * radius + 1` pixels and keeps step edges in position.
pub fn close(image: &GrayImage, radius: i32) -> GrayImage {
    erode(&dilate(image, radius), radius)
}

/// Applies a 3 by 3 binomial blur.
pub fn blur(image: &GrayImage) -> GrayImage {
    filter_separably(image, 1, |before, center, after| {
        ((u16::from(before) + 2 * u16::from(center) + u16::from(after) + 2) / 4) as u8
    })
}

/// Averages blocks of `factor` by `factor` pixels and drops incomplete blocks.
pub fn downsample(image: &GrayImage, factor: usize) -> GrayImage {
    let width = image.width() as usize;
    let mut pixels = Vec::new();
    for band in image.chunks_exact(width * factor) {
        let mut column_sums = vec![0_u32; width];
        for row in band.chunks_exact(width) {
            for (sum, &value) in column_sums.iter_mut().zip(row) {
                *sum += u32::from(value);
            }
        }
        let blocks = column_sums.chunks_exact(factor);
        pixels.extend(blocks.map(|sums| (sums.iter().sum::<u32>() / factor.pow(2) as u32) as u8));
    }
    let factor = factor as u32;
    GrayImage::from_raw(image.width() / factor, image.height() / factor, pixels)
        .expect("there is one pixel per block")
}

/// Writes only the pixels that are set, because each write misses the cache.
pub fn transpose_mask(mask: &GrayImage) -> GrayImage {
    let mut result = GrayImage::new(mask.height(), mask.width());
    for run in find_runs(mask, 1) {
        for x in run.left..run.right {
            result.put_pixel(run.y as u32, x as u32, Luma([1]));
        }
    }
    result
}

/// Each pass triples the window, so the cost is logarithmic in `radius`, which is at least 1.
fn filter_extremum(image: &GrayImage, radius: usize, select: impl Fn(u8, u8) -> u8) -> GrayImage {
    let kernel = |before, center, after| select(select(before, center), after);
    let mut result = filter_separably(image, 1, kernel);
    let mut covered_radius = 1;
    while covered_radius < radius {
        let step = (2 * covered_radius + 1).min(radius - covered_radius);
        result = filter_separably(&result, step, kernel);
        covered_radius += step;
    }
    result
}

/// Applies a 3-tap `kernel`, whose taps are `step` pixels apart, vertically and horizontally. It
/// finishes one row at a time, so the intermediate values stay in the cache.
fn filter_separably(
    image: &GrayImage,
    step: usize,
    kernel: impl Fn(u8, u8, u8) -> u8,
) -> GrayImage {
    let width = image.width() as usize;
    let rows: Vec<&[u8]> = image.chunks_exact(width).collect();
    let (mut vertical, mut horizontal) = (vec![0; width], vec![0; width]);
    let mut pixels = Vec::with_capacity(image.len());
    for (y, &centers) in rows.iter().enumerate() {
        let befores = y.checked_sub(step).map_or(centers, |y| rows[y]);
        let afters = rows.get(y + step).copied().unwrap_or(centers);
        for (value, &before, &center, &after) in izip!(&mut vertical, befores, centers, afters) {
            *value = kernel(before, center, after);
        }
        filter_row(&vertical, &mut horizontal, step, &kernel);
        pixels.extend_from_slice(&horizontal);
    }
    GrayImage::from_raw(image.width(), image.height(), pixels).expect("every row was filtered")
}

/// A tap outside `input` takes the value of the centre tap.
fn filter_row(input: &[u8], output: &mut [u8], step: usize, kernel: &impl Fn(u8, u8, u8) -> u8) {
    let length = input.len();
    if length < 2 * step {
        output.copy_from_slice(input);
        return;
    }
    let (centers, afters) = (&input[step..], &input[2 * step..]);
    for (value, &before, &center, &after) in izip!(&mut output[step..], input, centers, afters) {
        *value = kernel(before, center, after);
    }
    for (first, last) in (0..step).zip(length - step..) {
        output[first] = kernel(input[first], input[first], input[first + step]);
        output[last] = kernel(input[last - step], input[last], input[last]);
    }
}
