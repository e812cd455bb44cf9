//! Pixel values at fractional positions. Pixel centres are at half-integers.

use image::GrayImage;

/// Positions are rounded to this fraction of a pixel.
const PHASE_COUNT: i32 = 32;
/// The weights of one phase sum to this value.
const WEIGHT_SCALE: i32 = 1024;
/// The Catmull-Rom weights of four consecutive pixels, for each phase between the middle two.
const WEIGHTS: [[i16; 4]; PHASE_COUNT as usize] = compute_weights();

/// `x` and `y` in phases. Converting from floating point would cost more than a sample does.
#[derive(Clone, Copy)]
pub struct SamplePosition {
    x: i32,
    y: i32,
}

impl SamplePosition {
    pub fn from_pixels((x, y): (f32, f32)) -> Self {
        // The bound keeps `interpolate` from overflowing on a degenerate projection.
        let convert = |pixels: f32| (pixels.clamp(-1e5, 1e5) * PHASE_COUNT as f32 + 0.5) as i32;
        Self {
            x: convert(x),
            y: convert(y),
        }
    }

    /// Returns the position `step` of `step_count` steps along the way to `end`.
    #[inline]
    pub fn interpolate(self, end: Self, step: i32, step_count: i32) -> Self {
        Self {
            x: self.x + (end.x - self.x) * step / step_count,
            y: self.y + (end.y - self.y) * step / step_count,
        }
    }
}

/// Interpolates bicubically, which blurs small print less than bilinear interpolation. Returns
/// `None` if the 4 by 4 neighbourhood is not inside `image`.
#[inline(always)]
pub fn sample_bicubic(image: &GrayImage, position: SamplePosition) -> Option<u8> {
    let width = image.width() as usize;
    let (left, column_weights) = locate_taps(position.x, width)?;
    let (top, row_weights) = locate_taps(position.y, image.height() as usize)?;
    let pixels = &image.as_raw()[top * width + left..][..3 * width + 4];
    let mut sum = WEIGHT_SCALE * WEIGHT_SCALE / 2;
    for (row, row_weight) in row_weights.into_iter().enumerate() {
        let taps = pixels[row * width..][..4].iter().zip(column_weights);
        let row_sum: i32 = taps
            .map(|(&value, weight)| i32::from(value) * i32::from(weight))
            .sum();
        sum += i32::from(row_weight) * row_sum;
    }
    Some((sum.max(0) / (WEIGHT_SCALE * WEIGHT_SCALE)).min(u8::MAX.into()) as u8)
}

/// Returns the pixel of `image` that is nearest to `position`.
#[inline]
pub fn sample_clamped(image: &GrayImage, position: SamplePosition) -> u8 {
    let locate = |phases: i32, length: u32| {
        (phases.max(0) as u32 / PHASE_COUNT as u32).min(length - 1) as usize
    };
    let (column, row) = (
        locate(position.x, image.width()),
        locate(position.y, image.height()),
    );
    image.as_raw()[row * image.width() as usize + column]
}

/// Returns the index of the first of the four pixels around `phases`, and their weights.
#[inline]
fn locate_taps(phases: i32, length: usize) -> Option<(usize, [i16; 4])> {
    let phases = usize::try_from(phases - 3 * PHASE_COUNT / 2).ok()?;
    let (first, phase) = (phases / PHASE_COUNT as usize, phases % PHASE_COUNT as usize);
    (first + 4 <= length).then(|| (first, WEIGHTS[phase]))
}

const fn compute_weights() -> [[i16; 4]; PHASE_COUNT as usize] {
    let mut weights = [[0; 4]; PHASE_COUNT as usize];
    let mut phase = 0;
    while phase < weights.len() {
        let (t, scale) = (phase as f32 / PHASE_COUNT as f32, WEIGHT_SCALE as f32);
        let first = (scale * ((-0.5 * t + 1.0) * t - 0.5) * t) as i16;
        let third = (scale * ((-1.5 * t + 2.0) * t + 0.5) * t) as i16;
        let fourth = (scale * (0.5 * t - 0.5) * t * t) as i16;
        weights[phase] = [
            first,
            WEIGHT_SCALE as i16 - first - third - fourth,
            third,
            fourth,
        ];
        phase += 1;
    }
    weights
}
