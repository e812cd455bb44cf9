//! Projects a printed page onto a desk and adds light, shadow and sensor noise.

use image::{GrayImage, Luma, imageops};
use rand::rngs::SmallRng;
use rand::{RngExt, SeedableRng};

use super::Camera;
use super::camera::Position;

const PAPER_LEVEL: f32 = 245.0;
/// Relative to the paper.
const INK_BRIGHTNESS: f32 = 0.12;
/// As a fraction of the photo.
const SHADOW_EDGE_WIDTH: f32 = 0.01;
const GRAIN_FREQUENCY: f32 = 400.0;
const GRAIN_CONTRAST: f32 = 0.08;
const NOISE_SEED: u64 = 1;

pub fn take_photo(paper: &GrayImage, camera: &Camera) -> GrayImage {
    let (width, height) = camera.get_rotated_size();
    let to_paper = camera.get_projection().invert();
    let mut rng = SmallRng::seed_from_u64(NOISE_SEED);
    GrayImage::from_fn(width, height, |column, row| {
        let position = (
            (column as f32 + 0.5) / width as f32,
            (row as f32 + 0.5) / height as f32,
        );
        let (x, y) = to_paper * position;
        let brightness = match imageops::sample_bilinear(paper, x, y - camera.get_curl_offset(x)) {
            Some(Luma([value])) => {
                INK_BRIGHTNESS + (1.0 - INK_BRIGHTNESS) * f32::from(value) / 255.0
            }
            None => compute_desk_brightness(position, camera),
        };
        let noise = camera.noise_amplitude * rng.random_range(-1.0..1.0);
        Luma([(PAPER_LEVEL * brightness * compute_light(position, camera) + noise) as u8])
    })
}

/// A darker desk has a stronger wood grain.
fn compute_desk_brightness((x, y): Position, camera: &Camera) -> f32 {
    let grain = (GRAIN_FREQUENCY * (x + y / 4.0)).sin();
    camera.desk_brightness + (1.0 - camera.desk_brightness) * GRAIN_CONTRAST * grain
}

fn compute_light((x, y): Position, camera: &Camera) -> f32 {
    let shadow = ((y + x / 2.0 - 0.8) / SHADOW_EDGE_WIDTH).clamp(0.0, 1.0);
    (1.0 - camera.light_falloff * x.midpoint(1.0 - y)) * (1.0 - camera.shadow_depth * shadow)
}
