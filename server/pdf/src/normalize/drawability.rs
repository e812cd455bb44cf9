//! Interprets every new page once, so that nobody signs a page image that omits sealed content.

use std::collections::HashSet;
use std::panic::{self, AssertUnwindSafe};
use std::sync::{Arc, Mutex};

use hayro::hayro_interpret::font::GlyphRun;
use hayro::hayro_interpret::util::RectExt;
use hayro::hayro_interpret::{
    BlendMode, CacheKey, ClipPath, Context, Device, DrawMode, DrawProps, Image, ImageDrawProps,
    InterpreterCache, InterpreterSettings, InterpreterWarning, SoftMask, interpret_page,
};
use hayro::hayro_syntax::Pdf;
use hayro::hayro_syntax::object::Stream;
use hayro::hayro_syntax::object::stream::ImageDecodeParams;
use hayro::hayro_syntax::page::Page;
use hayro::kurbo::{Affine, BezPath};
use rayon::prelude::*;

use super::{NormalizeError, NormalizedFile, Refusal};
use crate::PdfError;

/// Each Form XObject call clips, so this stops forms that nest into billions of calls.
const MAX_CLIPS_PER_PAGE: u32 = 200_000;

/// Images above this size are decoded one at a time, to bound memory.
const LARGE_IMAGE_PIXEL_COUNT: u64 = 12_000_000;

/// Lets decoders that can skip detail, such as JPEG 2000, do so.
const IMAGE_SIZE_HINT_PX: (u32, u32) = (64, 64);

static LARGE_IMAGE_LOCK: Mutex<()> = Mutex::new(());

/// Returns `normalized_pdf` if the pages of `files`, which are its last, can all be drawn.
pub(super) fn check_sources(
    normalized_pdf: Vec<u8>,
    files: &[NormalizedFile],
) -> Result<Vec<u8>, NormalizeError> {
    let bytes = Arc::new(normalized_pdf);
    let pdf = Pdf::new(bytes.clone()).map_err(PdfError::from)?;
    let new_page_count: usize = files.iter().map(|file| file.pages.len()).sum();
    let mut start_index = pdf.pages().len().saturating_sub(new_page_count);
    for (source_index, file) in files.iter().enumerate() {
        let range = start_index..start_index + file.pages.len();
        start_index = range.end;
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
            if matches!(warning, InterpreterWarning::UnsupportedFont) {
                abort_interpretation();
            }
        }),
        ..InterpreterSettings::default()
    };
    let mut device = CheckingDevice::default();
    for page in pages {
        let bounds = page.intersected_crop_box().to_kurbo();
        let mut context = Context::new(
            Affine::IDENTITY,
            bounds,
            &cache,
            page.xref(),
            settings.clone(),
        );
        device.page_clip_count = 0;
        interpret_page(page, &mut context, &mut device);
    }
}

/// Runs the image's filters, and skips the colour conversion, which costs far more.
fn can_decode_image(stream: &Stream<'_>) -> bool {
    let get_number = |key: &str, inline_key: &str| -> Option<u32> {
        stream
            .dict()
            .get(key)
            .or_else(|| stream.dict().get(inline_key))
    };
    let parameters = ImageDecodeParams {
        width: get_number("Width", "W").unwrap_or_default(),
        height: get_number("Height", "H").unwrap_or_default(),
        target_dimension: Some(IMAGE_SIZE_HINT_PX),
        ..ImageDecodeParams::default()
    };
    let pixel_count = u64::from(parameters.width) * u64::from(parameters.height);
    let _guard = (pixel_count > LARGE_IMAGE_PIXEL_COUNT).then(|| LARGE_IMAGE_LOCK.lock());
    stream.decoded_image(&parameters).is_ok()
}

/// hayro's callbacks cannot return an error, so unwinding is the only way to stop it.
fn abort_interpretation() -> ! {
    panic::resume_unwind(Box::new(Refusal::Undrawable))
}

/// Draws nothing, and aborts at the first thing that a render could not draw.
#[derive(Default)]
struct CheckingDevice {
    page_clip_count: u32,
    checked_image_keys: HashSet<u128>,
}

impl<'a> Device<'a> for CheckingDevice {
    fn draw_image(&mut self, image: Image<'a, '_>, _: ImageDrawProps<'a>) {
        let stream = match &image {
            Image::Stencil(stencil) => stencil.stream(),
            Image::Raster(raster) => raster.stream(),
        };
        if self.checked_image_keys.insert(image.cache_key()) && !can_decode_image(stream) {
            abort_interpretation();
        }
    }

    fn push_clip_path(&mut self, _: &ClipPath) {
        self.page_clip_count += 1;
        if self.page_clip_count > MAX_CLIPS_PER_PAGE {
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
