//! WebP images of pages, for the app and the signer page.

use hayro::vello_cpu::Pixmap;
use lopdf::ObjectId;
use webp::{Encoder, WebPConfig, WebPEncodingError};

use crate::drawing::{Drawing, convert_to_forms};
use crate::marks::draw_mark;
use crate::structure::{add_form_page, create_document, save_document};
use crate::{Mark, ParsedPdf, PdfError};

/// An image of `REFERENCE_WIDTH_PX` aims for this size, which takes 0.55 s at 1.6 Mbit/s.
const REFERENCE_TARGET_BYTES: f64 = 110_000.0;
const REFERENCE_WIDTH_PX: f64 = 800.0;

/// Tried in turn until the image meets its target size.
const LOSSY_QUALITIES: [f32; 3] = [50.0, 25.0, 5.0];
const LOSSY_METHOD: i32 = 2;

/// In lossless mode, quality is the effort spent on compression.
const LOSSLESS_QUALITY: f32 = 25.0;
const LOSSLESS_METHOD: i32 = 1;

/// In a photo, fewer than this share of the pixels are pure white.
const MIN_VECTOR_WHITE_RATIO: f64 = 0.5;

/// Rounding channels to multiples of this leaves 16 levels, which compress far better.
const QUANTIZATION_STEP: u8 = 17;

impl ParsedPdf {
    /// Renders `page` as WebP, with those of `marks` that are on it.
    pub fn render_webp(
        &self,
        page: u32,
        width_px: u32,
        marks: &[Mark],
    ) -> Result<Vec<u8>, PdfError> {
        let mut overlay = Drawing::new(self.get_page_size(page)?);
        for mark in marks.iter().filter(|mark| mark.page == page) {
            draw_mark(&mut overlay, mark)?;
        }
        let overlay_pdf = (!overlay.is_empty())
            .then(|| convert_to_pdf(overlay))
            .transpose()?;
        let pixmap = self.render_pixmap(page, width_px, overlay_pdf.as_ref())?;
        let area_ratio = (f64::from(width_px) / REFERENCE_WIDTH_PX).powi(2);
        let target_bytes = (REFERENCE_TARGET_BYTES * area_ratio) as usize;
        encode_within_target(&pixmap, target_bytes).map_err(PdfError::EncodeImage)
    }
}

/// Sends marks through the same conversion as sealing does, so that both show the same.
fn convert_to_pdf(overlay: Drawing) -> Result<ParsedPdf, PdfError> {
    let size = overlay.size;
    let mut document = create_document();
    let page_ids: Vec<ObjectId> = convert_to_forms(&[overlay], &mut document)?
        .into_iter()
        .map(|form| add_form_page(&mut document, form, size))
        .collect();
    ParsedPdf::open(save_document(document, &page_ids, false)?)
}

fn encode_within_target(
    pixmap: &Pixmap,
    target_bytes: usize,
) -> Result<Vec<u8>, WebPEncodingError> {
    let (width, height) = (pixmap.width().into(), pixmap.height().into());
    let rgba = pixmap.data_as_u8_slice();
    if !is_photo(rgba) {
        let quantized: Vec<u8> = rgba.iter().copied().map(quantize_channel).collect();
        let config = create_config(true, LOSSLESS_QUALITY, LOSSLESS_METHOD)?;
        let webp = Encoder::from_rgba(&quantized, width, height).encode_advanced(&config)?;
        if webp.len() <= target_bytes {
            return Ok(webp.to_vec());
        }
    }
    let mut webp = Vec::new();
    for quality in LOSSY_QUALITIES {
        let config = create_config(false, quality, LOSSY_METHOD)?;
        webp = Encoder::from_rgba(rgba, width, height)
            .encode_advanced(&config)?
            .to_vec();
        if webp.len() <= target_bytes {
            break;
        }
    }
    Ok(webp)
}

fn create_config(
    is_lossless: bool,
    quality: f32,
    method: i32,
) -> Result<WebPConfig, WebPEncodingError> {
    let mut config =
        WebPConfig::new().map_err(|()| WebPEncodingError::VP8_ENC_ERROR_INVALID_CONFIGURATION)?;
    config.lossless = is_lossless.into();
    config.quality = quality;
    config.method = method;
    Ok(config)
}

fn is_photo(rgba: &[u8]) -> bool {
    let (pixels, _) = rgba.as_chunks();
    let white_count = pixels
        .iter()
        .filter(|&&pixel| u32::from_ne_bytes(pixel) == u32::MAX)
        .count();
    (white_count as f64) < pixels.len() as f64 * MIN_VECTOR_WHITE_RATIO
}

fn quantize_channel(value: u8) -> u8 {
    value.saturating_add(QUANTIZATION_STEP / 2) / QUANTIZATION_STEP * QUANTIZATION_STEP
}
