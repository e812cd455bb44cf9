//! Interprets every new page once, so that nobody signs a page image that omits sealed content.

use std::ops::Range;
use std::panic::{self, AssertUnwindSafe};
use std::sync::{Arc, Mutex};

use hayro::hayro_interpret::font::GlyphRun;
use hayro::hayro_interpret::util::RectExt;
use hayro::hayro_interpret::{
    BlendMode, ClipPath, Context, Device, DrawMode, DrawProps, Image, ImageDrawProps,
    InterpreterCache, InterpreterSettings, InterpreterWarning, SoftMask, interpret_page,
};
use hayro::hayro_syntax::Pdf;
use hayro::hayro_syntax::page::Page;
use hayro::kurbo::{Affine, BezPath};
use rayon::prelude::*;

use super::{NormalizeError, Refusal};
use crate::PdfError;

/// Each Form XObject call clips, so this stops forms that nest into billions of calls.
const MAX_CLIPS_PER_PAGE: u32 = 200_000;

/// Images above this size are decoded one at a time, to bound memory.
const LARGE_IMAGE_PIXEL_COUNT: u64 = 12_000_000;

/// Lets decoders that can skip detail, such as JPEG 2000, do so.
const IMAGE_SIZE_HINT_PX: (u32, u32) = (64, 64);

static LARGE_IMAGE_LOCK: Mutex<()> = Mutex::new(());

/// Returns `normalized_pdf` if every page in the index range of each source can be drawn.
pub(super) fn check_sources(
    normalized_pdf: Vec<u8>,
    page_ranges: Vec<Range<usize>>,
) -> Result<Vec<u8>, NormalizeError> {
    let bytes = Arc::new(normalized_pdf);
    let pdf = Pdf::new(bytes.clone()).map_err(PdfError::from)?;
    for (source_index, range) in page_ranges.into_iter().enumerate() {
        if !pdf.pages().get(range).is_some_and(can_draw_pages) {
            return Err(NormalizeError::Refused {
                source_index,
                reason: Refusal::Undrawable,
            });
        }
    }
    drop(pdf);
    Ok(Arc::unwrap_or_clone(bytes))
}

fn can_draw_pages(pages: &[Page<'_>]) -> bool {
    let chunk_length = pages.len().div_ceil(rayon::current_num_threads());
    pages
        .par_chunks(chunk_length)
        .all(|chunk| panic::catch_unwind(AssertUnwindSafe(|| interpret_pages(chunk))).is_ok())
}

fn interpret_pages(pages: &[Page<'_>]) {
    let cache = InterpreterCache::new();
    let settings = InterpreterSettings {
        warning_sink: Arc::new(|warning| {
            if matches!(
                warning,
                InterpreterWarning::UnsupportedFont | InterpreterWarning::ImageDecodeFailure
            ) {
                abort_interpretation();
            }
        }),
        ..InterpreterSettings::default()
    };
    for page in pages {
        let bounds = page.intersected_crop_box().to_kurbo();
        let mut context = Context::new(
            Affine::IDENTITY,
            bounds,
            &cache,
            page.xref(),
            settings.clone(),
        );
        interpret_page(page, &mut context, &mut CheckingDevice { clip_count: 0 });
    }
}

/// hayro's callbacks cannot return an error, so unwinding is the only way to stop it.
fn abort_interpretation() -> ! {
    panic::resume_unwind(Box::new(Refusal::Undrawable))
}

/// Decodes images, which reports failures to the warning sink, and draws nothing.
struct CheckingDevice {
    clip_count: u32,
}

impl<'a> Device<'a> for CheckingDevice {
    fn draw_image(&mut self, image: Image<'a, '_>, _: ImageDrawProps<'a>) {
        let pixel_count = u64::from(image.width()) * u64::from(image.height());
        let _guard = (pixel_count > LARGE_IMAGE_PIXEL_COUNT).then(|| LARGE_IMAGE_LOCK.lock());
        match image {
            Image::Stencil(stencil) => stencil.with_stencil(|_, _| {}, Some(IMAGE_SIZE_HINT_PX)),
            Image::Raster(raster) => raster.with_rgba(|_, _| {}, Some(IMAGE_SIZE_HINT_PX)),
        }
    }

    fn push_clip_path(&mut self, _: &ClipPath) {
        self.clip_count += 1;
        if self.clip_count > MAX_CLIPS_PER_PAGE {
            abort_interpretation();
        }
    }

    fn draw_path(&mut self, _: &BezPath, _: DrawProps<'a>, _: &DrawMode) {}

    fn draw_glyph_run(&mut self, _: &GlyphRun<'_, 'a>, _: DrawProps<'a>, _: &DrawMode) {}

    fn push_transparency_group(
        &mut self,
        _: f32,
        _: Option<SoftMask<'a>>,
        _: BlendMode,
        _: bool,
        _: bool,
    ) {
    }

    fn pop_clip(&mut self) {}

    fn pop_transparency_group(&mut self) {}
}
