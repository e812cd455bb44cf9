//! Signature and initials images.

use std::io::Cursor;
use std::sync::Arc;

use image::imageops::{self, FilterType};
use image::{GrayImage, ImageError, ImageFormat, ImageReader, Limits, RgbaImage};
use itertools::Itertools;

use crate::drawing::Color;

const MAX_UPLOAD_BYTES: usize = 1024 * 1024;
const MAX_UPLOAD_SIDE_PX: u32 = 2400;

/// Over 300 dpi in the largest box that a form gives a signature.
const MAX_STORED_WIDTH_PX: u32 = 1200;
const MAX_STORED_HEIGHT_PX: u32 = 400;

/// Coverage (0 to 255) below which a pixel is background.
const MIN_INK_COVERAGE: u8 = 24;

const PNG_SIGNATURE_LENGTH: usize = 8;
const PNG_CRC_LENGTH: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum InkError {
    #[error("the image is not a valid PNG")]
    Invalid,
    #[error("the image has no ink")]
    Blank,
    #[error("the image exceeds {MAX_UPLOAD_BYTES} bytes or {MAX_UPLOAD_SIDE_PX} px on a side")]
    TooLarge,
}

/// Ink cropped to its strokes, as a palette PNG whose indexes are the ink's opacity. A PDF can use
/// the compressed data of such a PNG as a soft mask, so sealing never decodes it.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct InkImage {
    png: Arc<Vec<u8>>,
}

impl InkImage {
    /// Accepts a PNG of dark strokes on a transparent or white background.
    pub fn from_upload(png: &[u8]) -> Result<Self, InkError> {
        let coverage = compute_coverage(&decode_upload(png)?);
        let mut strokes = limit_size(crop_to_strokes(&coverage).ok_or(InkError::Blank)?);
        stretch_to_opaque(&mut strokes);
        let encoded = encode_palette_png(&strokes).map_err(|_| InkError::Invalid)?;
        Ok(Self::from_stored(encoded))
    }

    /// Wraps bytes that `as_png` returned.
    pub fn from_stored(png: Vec<u8>) -> Self {
        Self { png: Arc::new(png) }
    }

    pub fn as_png(&self) -> &[u8] {
        &self.png
    }

    /// Returns the width and height in pixels.
    pub(crate) fn read_dimensions(&self) -> Result<(u32, u32), png::DecodingError> {
        let mut decoder = png::Decoder::new(Cursor::new(self.as_png()));
        Ok(decoder.read_header_info()?.size())
    }

    /// Returns the zlib stream of the filtered rows: the contents of the `IDAT` chunks.
    pub(crate) fn read_compressed_rows(&self) -> Vec<u8> {
        let mut rows = Vec::new();
        let mut remainder = self.png.get(PNG_SIGNATURE_LENGTH..).unwrap_or_default();
        while let Some((chunk_type, data, next)) = split_chunk(remainder) {
            if chunk_type == b"IDAT" {
                rows.extend_from_slice(data);
            }
            remainder = next;
        }
        rows
    }
}

fn split_chunk(bytes: &[u8]) -> Option<(&[u8; 4], &[u8], &[u8])> {
    let (length, bytes) = bytes.split_first_chunk()?;
    let (chunk_type, bytes) = bytes.split_first_chunk()?;
    let (data, bytes) = bytes.split_at_checked(u32::from_be_bytes(*length) as usize)?;
    Some((chunk_type, data, bytes.get(PNG_CRC_LENGTH..)?))
}

fn decode_upload(png: &[u8]) -> Result<RgbaImage, InkError> {
    if png.len() > MAX_UPLOAD_BYTES {
        return Err(InkError::TooLarge);
    }
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_UPLOAD_SIDE_PX);
    limits.max_image_height = Some(MAX_UPLOAD_SIDE_PX);
    let mut reader = ImageReader::with_format(Cursor::new(png), ImageFormat::Png);
    reader.limits(limits);
    match reader.decode() {
        Ok(image) => Ok(image.into_rgba8()),
        Err(ImageError::Limits(_)) => Err(InkError::TooLarge),
        Err(_) => Err(InkError::Invalid),
    }
}

/// Measures how far each pixel is from white when it is composited on white.
fn compute_coverage(image: &RgbaImage) -> GrayImage {
    let mut coverage = GrayImage::new(image.width(), image.height());
    for (value, &[red, green, blue, alpha]) in coverage.iter_mut().zip(image.as_chunks().0) {
        if alpha > 0 {
            let darkness = u8::MAX - red.min(green).min(blue);
            *value = (u16::from(darkness) * u16::from(alpha) / 255) as u8;
        }
        if *value < MIN_INK_COVERAGE {
            *value = 0;
        }
    }
    coverage
}

fn crop_to_strokes(coverage: &GrayImage) -> Option<GrayImage> {
    let width = coverage.width();
    let indexes = coverage.iter().positions(|&value| value > 0).collect_vec();
    let top = *indexes.first()? as u32 / width;
    let bottom = *indexes.last()? as u32 / width;
    let columns = indexes.iter().map(|&index| index as u32 % width);
    let (left, right) = columns.minmax().into_option()?;
    Some(imageops::crop_imm(coverage, left, top, right - left + 1, bottom - top + 1).to_image())
}

fn limit_size(strokes: GrayImage) -> GrayImage {
    let (width, height) = (f64::from(strokes.width()), f64::from(strokes.height()));
    let scale =
        (f64::from(MAX_STORED_WIDTH_PX) / width).min(f64::from(MAX_STORED_HEIGHT_PX) / height);
    if scale >= 1.0 {
        return strokes;
    }
    let scale_side = |side: f64| -> u32 { (side * scale).round().max(1.0) as u32 };
    imageops::resize(
        &strokes,
        scale_side(width),
        scale_side(height),
        FilterType::Triangle,
    )
}

/// Makes the darkest stroke fully opaque, whatever colour it was drawn in.
fn stretch_to_opaque(strokes: &mut GrayImage) {
    let max_coverage = strokes.iter().copied().fold(1, u8::max);
    for value in strokes.iter_mut() {
        *value = (u16::from(*value) * 255 / u16::from(max_coverage)) as u8;
    }
}

fn encode_palette_png(strokes: &GrayImage) -> Result<Vec<u8>, png::EncodingError> {
    let mut bytes = Vec::new();
    let mut encoder = png::Encoder::new(&mut bytes, strokes.width(), strokes.height());
    encoder.set_color(png::ColorType::Indexed);
    encoder.set_palette(Color::INK.rgb.repeat(256));
    encoder.set_trns((0..=u8::MAX).collect_vec());
    let mut writer = encoder.write_header()?;
    writer.write_image_data(strokes)?;
    writer.finish()?;
    Ok(bytes)
}
