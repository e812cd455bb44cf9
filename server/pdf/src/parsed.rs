//! A PDF opened for rendering and extraction.

use std::sync::Arc;

use hayro::hayro_interpret::InterpreterSettings;
use hayro::hayro_interpret::font::{FontData, FontQuery};
use hayro::hayro_interpret::hayro_cmap::CidFamily;
use hayro::hayro_interpret::util::TransformExt;
use hayro::hayro_syntax::Pdf;
use hayro::hayro_syntax::page::Page;
use hayro::kurbo::{Affine, Size};
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::vello_cpu::{Pixmap, RasterizerSettings, RenderContext, Resources, TargetInit};
use hayro::{RenderCache, RenderSettings};
use image::GrayImage;

use crate::text::find_font;
use crate::{PageSize, PdfError};

/// Bounds the memory that a render of a very tall or very wide page needs.
const MAX_RENDER_SIDE_PX: f64 = 6000.0;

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
        let pixmap = self.render_pixmap(page, width_px, None)?;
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

    /// Renders `page` on white, and above it the only page of `overlay`, which has the same size.
    pub(crate) fn render_pixmap(
        &self,
        page: u32,
        width_px: u32,
        overlay: Option<&Self>,
    ) -> Result<Pixmap, PdfError> {
        let size = Size::from(self.get_page_size(page)?);
        let scale = (f64::from(width_px) / size.width).min(MAX_RENDER_SIDE_PX / size.max_side());
        let size_px = (size * scale).round().max(Size::new(1.0, 1.0));
        let mut context = RenderContext::new(size_px.width as u16, size_px.height as u16);
        paint_page(self.get_page(page)?, &mut context);
        if let Some(overlay) = overlay {
            paint_page(overlay.get_page(1)?, &mut context);
        }
        context.flush();
        let mut pixmap = Pixmap::new(context.width(), context.height());
        let settings = RasterizerSettings {
            target_init: TargetInit::Clear(WHITE),
            ..RasterizerSettings::default()
        };
        context.render_with(&mut pixmap, &mut Resources::default(), settings);
        Ok(pixmap)
    }
}

/// hayro substitutes only Latin fonts, so Chinese, Japanese or Korean text in a font that is not
/// embedded would be missing from the image.
fn create_interpreter_settings() -> InterpreterSettings {
    let defaults = InterpreterSettings::default();
    let resolve_standard_font = defaults.font_resolver.clone();
    InterpreterSettings {
        font_resolver: Arc::new(move |query| {
            resolve_cjk_font(query).or_else(|| resolve_standard_font(query))
        }),
        ..defaults
    }
}

fn resolve_cjk_font(query: &FontQuery) -> Option<(FontData, u32)> {
    let FontQuery::Fallback(fallback) = query else {
        return None;
    };
    match fallback.character_collection.as_ref()?.family {
        CidFamily::AdobeGB1
        | CidFamily::AdobeCNS1
        | CidFamily::AdobeJapan1
        | CidFamily::AdobeKorea1 => {
            let font = find_font('一')?;
            Some((font.data.into_raw_parts().0, font.index))
        }
        _ => None,
    }
}

/// Paints `page` so that it fills `context`.
fn paint_page<'a>(page: &'a Page<'a>, context: &mut RenderContext) {
    let (width, height) = page.render_dimensions();
    let scale = Affine::scale_non_uniform(
        f64::from(context.width()) / f64::from(width),
        f64::from(context.height()) / f64::from(height),
    );
    hayro::render_into(
        page,
        &RenderCache::new(),
        &create_interpreter_settings(),
        &RenderSettings {
            force_image_interpolation: true,
            ..RenderSettings::default()
        },
        context,
        scale * page.initial_transform(true).to_kurbo(),
    );
}
