//! A PDF opened for rendering and extraction.

use hayro::hayro_interpret::InterpreterSettings;
use hayro::hayro_syntax::Pdf;
use hayro::hayro_syntax::page::Page;
use hayro::vello_cpu::Pixmap;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::{PixmapSettings, RenderCache, RenderSettings};
use image::GrayImage;

use crate::{PageSize, PdfError};

/// Bounds the memory that a render of a very tall or very wide page needs.
const MAX_RENDER_SIDE_PX: f64 = 6000.0;

/// hayro truncates the scaled size, so the scale aims just past the intended pixel count.
const TRUNCATION_MARGIN_PX: f64 = 0.01;

pub struct ParsedPdf {
    pdf: Pdf,
}

impl ParsedPdf {
    pub fn open(bytes: Vec<u8>) -> Result<Self, PdfError> {
        Ok(Self {
            pdf: Pdf::new(bytes)?,
        })
    }

    pub fn get_page_count(&self) -> u32 {
        self.pdf.pages().len() as u32
    }

    pub fn get_page_size(&self, page: u32) -> Result<PageSize, PdfError> {
        let (width, height) = self.get_page(page)?.render_dimensions();
        Ok(PageSize {
            width: width.into(),
            height: height.into(),
        })
    }

    /// Renders `page` as displayed. The image is `width_px` wide unless a side would exceed
    /// `MAX_RENDER_SIDE_PX`, in which case it is scaled down with the same aspect ratio.
    pub fn render_gray(&self, page: u32, width_px: u32) -> Result<GrayImage, PdfError> {
        let pixmap = self.render_pixmap(page, width_px)?;
        let mut image = GrayImage::new(pixmap.width().into(), pixmap.height().into());
        for (luma, pixel) in image.iter_mut().zip(pixmap.data()) {
            // ITU-R BT.601 weights in 256ths.
            *luma = ((77 * pixel.r as u32 + 150 * pixel.g as u32 + 29 * pixel.b as u32) >> 8) as u8;
        }
        Ok(image)
    }

    /// Returns the hayro page with the 1-based number `page`.
    pub(crate) fn get_page(&self, page: u32) -> Result<&Page<'_>, PdfError> {
        page.checked_sub(1)
            .and_then(|index| self.pdf.pages().get(index as usize))
            .ok_or(PdfError::PageOutOfRange {
                page,
                page_count: self.get_page_count(),
            })
    }

    /// Renders `page` on white, so every pixel is opaque.
    pub(crate) fn render_pixmap(&self, page: u32, width_px: u32) -> Result<Pixmap, PdfError> {
        let size = self.get_page_size(page)?;
        let scale = (f64::from(width_px) / size.width)
            .min(MAX_RENDER_SIDE_PX / size.width.max(size.height));
        let compute_axis_scale = |length: f64| -> f32 {
            (((length * scale).round().max(1.0) + TRUNCATION_MARGIN_PX) / length) as f32
        };
        Ok(hayro::render(
            self.get_page(page)?,
            &RenderCache::new(),
            &InterpreterSettings::default(),
            &RenderSettings::default(),
            &PixmapSettings {
                x_scale: compute_axis_scale(size.width),
                y_scale: compute_axis_scale(size.height),
                bg_color: WHITE,
            },
        ))
    }
}
