//! Pixel values at fractional positions. Pixel centres are at half-integers.

use image::GrayImage;

/// Positions are rounded to this fraction of a pixel.
const PHASE_COUNT: usize = 32;
/// The weights of one phase sum to this value.
const WEIGHT_SCALE: i32 = 1024;
/// The Catmull-Rom weights of four consecutive pixels, for each phase between the middle two.
const WEIGHTS: [[i32; 4]; PHASE_COUNT] = compute_weights();

/// Interpolates bicubically, which blurs small print less than bilinear interpolation. Returns
/// `None` if the 4 by 4 neighbourhood is not inside `image`.
#[inline]
pub fn sample_bicubic(image: &GrayImage, x: f32, y: f32) -> Option<u8> {
    let width = image.width() as usize;
    let (left, [x0, x1, x2, x3]) = locate_taps(x, width)?;
    let (top, row_weights) = locate_taps(y, image.height() as usize)?;
    let mut sum = WEIGHT_SCALE * WEIGHT_SCALE / 2;
    let mut index = top * width + left;
    for row_weight in row_weights {
        let [a, b, c, d] = *image.as_raw()[index..].first_chunk()?;
        sum += row_weight
            * (x0 * i32::from(a) + x1 * i32::from(b) + x2 * i32::from(c) + x3 * i32::from(d));
        index += width;
    }
    Some((sum.max(0) / (WEIGHT_SCALE * WEIGHT_SCALE)).min(u8::MAX.into()) as u8)
}

/// Returns the pixel of `image` that is nearest to `x`, `y`.
#[inline]
pub fn sample_clamped(image: &GrayImage, x: f32, y: f32) -> u8 {
    let column = (x as i32).clamp(0, image.width() as i32 - 1) as usize;
    let row = (y as i32).clamp(0, image.height() as i32 - 1) as usize;
    image.as_raw()[row * image.width() as usize + column]
}

/// Returns the index of the first of the four pixels around `position`, and their weights.
#[inline]
fn locate_taps(position: f32, length: usize) -> Option<(usize, [i32; 4])> {
    let phases = usize::try_from(((position - 1.5) * PHASE_COUNT as f32 + 0.5) as i32).ok()?;
    let first = phases / PHASE_COUNT;
    (first + 4 <= length).then(|| (first, WEIGHTS[phases % PHASE_COUNT]))
}

const fn compute_weights() -> [[i32; 4]; PHASE_COUNT] {
    let mut weights = [[0; 4]; PHASE_COUNT];
    let mut phase = 0;
    while phase < PHASE_COUNT {
        let (t, scale) = (phase as f32 / PHASE_COUNT as f32, WEIGHT_SCALE as f32);
        let first = (scale * ((-0.5 * t + 1.0) * t - 0.5) * t) as i32;
        let third = (scale * ((-1.5 * t + 2.0) * t + 0.5) * t) as i32;
        let fourth = (scale * (0.5 * t - 0.5) * t * t) as i32;
        weights[phase] = [first, WEIGHT_SCALE - first - third - fourth, third, fourth];
        phase += 1;
    }
    weights
}
