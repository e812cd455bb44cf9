//! Separates ink from uneven light, shadows and sensor noise.

use std::array;

use image::GrayImage;

use crate::raster::{
    Component, Connectivity, PixelBox, blur, close, combine_images, dilate, find_maximum,
    find_median, find_runs, group_runs, map_region, to_pixels,
};

/// Dark details up to twice this wide are ink. Wider ones are shading or shadow.
const BACKGROUND_RADIUS: i32 = to_pixels(2.8);
/// A prime, so that the samples do not line up with columns.
const NOISE_SAMPLE_STEP: usize = 101;
/// About 6%: a grey hairline in a 150 dpi photo is not much darker.
const MIN_INK_DARKNESS: u8 = 14;
/// A lighter glyph or dot is noise, paper texture or print that shows through from the back.
pub const MIN_PRINT_DARKNESS: u8 = 40;
/// The distance over which blur spreads a stroke.
const BLUR_RADIUS: i32 = to_pixels(1.2);
const MAX_RINGING_LENGTH: i32 = to_pixels(8.0);
/// Ringing has a stroke within this distance that is `MIN_RINGING_RATIO` times as dark.
const RINGING_RADIUS: i32 = to_pixels(5.0);
const MIN_RINGING_RATIO: u8 = 2;

/// The ink of a rectified page. Stages erase what they recognize, so that only text remains.
pub struct Ink {
    /// 0 is the local paper colour and 255 is black.
    pub darkness: GrayImage,
    /// 1 where a stroke is, otherwise 0.
    pub mask: GrayImage,
}

impl Ink {
    /// Thresholds each stroke at half of its own darkness, which keeps grey captions and
    /// hairlines without merging black letters.
    pub fn from_darkness(darkness: GrayImage) -> Self {
        let peaks = dilate(&darkness, BLUR_RADIUS);
        let mask = combine_images(&darkness, &peaks, |value, peak| {
            u8::from(value >= MIN_INK_DARKNESS.max(peak / 2 - peak / 16))
        });
        let mut ink = Self { darkness, mask };
        ink.erase_ringing();
        ink
    }

    pub fn find_components(&self) -> Vec<Component> {
        group_runs(&find_runs(&self.mask, 1), Connectivity::Eight)
    }

    /// Erases the part of `outer` that is outside `inner`.
    pub fn erase_frame(&mut self, outer: PixelBox, inner: PixelBox) {
        self.erase_region(PixelBox::new(outer.columns(), outer.top..inner.top));
        self.erase_region(PixelBox::new(outer.columns(), inner.bottom..outer.bottom));
        self.erase_region(PixelBox::new(outer.left..inner.left, outer.rows()));
        self.erase_region(PixelBox::new(inner.right..outer.right, outer.rows()));
    }

    pub fn erase_region(&mut self, region: PixelBox) {
        map_region(&mut self.darkness, region, |_| 0);
        map_region(&mut self.mask, region, |_| 0);
    }

    /// JPEG compression and sharpening leave faint specks around dark strokes.
    fn erase_ringing(&mut self) {
        for Component { bounds, runs } in self.find_components() {
            let peaks = runs
                .iter()
                .map(|run| find_maximum(&self.darkness, run.to_box()));
            let peak = peaks.fold(0, u8::max);
            if bounds.width().max(bounds.height()) <= MAX_RINGING_LENGTH
                && peak < MIN_PRINT_DARKNESS
                && peak
                    < find_maximum(&self.darkness, bounds.expand(RINGING_RADIUS))
                        / MIN_RINGING_RATIO
            {
                runs.iter().for_each(|run| self.erase_region(run.to_box()));
            }
        }
    }
}

/// Returns `image` without its ink. Shaded boxes and shadows keep their edges.
pub fn estimate_background(image: &GrayImage) -> GrayImage {
    close(&blur(image), BACKGROUND_RADIUS)
}

/// Returns how much darker than `background` each pixel of `image` is, from 0 to 255.
pub fn measure_darkness(image: &GrayImage, background: &GrayImage) -> GrayImage {
    // Most pixels are bare paper, where the difference is noise.
    let samples = background
        .iter()
        .zip(image.iter())
        .step_by(NOISE_SAMPLE_STEP);
    let noise = find_median(samples.map(|(&paper, &value)| paper.saturating_sub(value)));
    let noise_margin = noise.saturating_mul(2).saturating_sub(1);
    // A table of all pairs is faster than one division per pixel.
    let darkness_by_paper: [[u8; 256]; 256] = array::from_fn(|paper| {
        array::from_fn(|value| {
            let signal = paper.saturating_sub(value + usize::from(noise_margin));
            (255 * signal / paper.max(1)) as u8
        })
    });
    combine_images(image, background, |value, paper| {
        darkness_by_paper[usize::from(paper)][usize::from(value)]
    })
}
