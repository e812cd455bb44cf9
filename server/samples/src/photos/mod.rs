//! Simulated photos and scans of the sample forms.

mod camera;
mod embedding;
mod exposure;

use hayro::hayro_interpret::InterpreterSettings;
use hayro::hayro_syntax::Pdf;
use hayro::hayro_syntax::page::Page;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::{PixmapSettings, RenderCache, RenderSettings};
use image::GrayImage;

pub use camera::Camera;

/// Pixels per point of the printed page: 180 dpi.
const PRINT_SCALE: f32 = 2.5;

/// Returns a PDF with one 150 dpi JPEG of each page of `form`, centred on a letter page as the app
/// does it. The same arguments always give the same bytes. Panics if `form` is not a valid PDF.
pub fn photograph_form(form: &[u8], camera: &Camera) -> Vec<u8> {
    let pdf = Pdf::new(form.to_vec()).expect("`form` is a valid PDF");
    let photos = pdf
        .pages()
        .iter()
        .map(|page| exposure::take_photo(&render_page(page), camera));
    embedding::embed_photos(photos, camera.get_frame())
}

fn render_page(page: &Page) -> GrayImage {
    let pixmap = hayro::render(
        page,
        &RenderCache::new(),
        &InterpreterSettings::default(),
        &RenderSettings::default(),
        &PixmapSettings {
            x_scale: PRINT_SCALE,
            y_scale: PRINT_SCALE,
            bg_color: WHITE,
        },
    );
    let pixels = pixmap.data().iter().map(|pixel| pixel.g).collect();
    GrayImage::from_raw(pixmap.width().into(), pixmap.height().into(), pixels)
        .expect("there is one value per pixel")
}
