use hayro::hayro_interpret::{
    Context, InterpreterCache, InterpreterSettings, TransformExt, interpret_page,
};
use hayro::kurbo;

use super::collector::ContentCollector;
use super::words::assemble_words;
use super::{PageContent, Shape, ShapeKind, Word};
use crate::{ParsedPdf, PdfError};

/// A page is a scan if images cover this fraction of it and it has at most this many glyphs, which
/// are then stamps or typed values instead of the form's own text.
const SCAN_THRESHOLDS: [(f64, usize); 3] = [(0.7, 1200), (0.3, 100), (0.05, 0)];
/// A page with this many more freehand paths than glyphs has its text converted to outlines.
const MIN_OUTLINE_COUNT: usize = 150;
const MAX_UNREADABLE_GLYPH_RATIO: f64 = 0.4;
/// Fewer characters than this are too small a sample to be judged as noise.
const MIN_NOISE_SAMPLE_SIZE: u32 = 40;
/// Real text has about 0.65.
const MIN_PLAUSIBLE_LETTER_RATIO: f64 = 0.38;
const FIRST_NON_LATIN_LETTER: char = '\u{370}';

/// Extracts pages on one thread, with one cache of the document's fonts.
pub struct ContentExtractor<'pdf> {
    pdf: &'pdf ParsedPdf,
    cache: InterpreterCache<'pdf>,
}

impl<'pdf> ContentExtractor<'pdf> {
    pub fn new(pdf: &'pdf ParsedPdf) -> Self {
        Self {
            pdf,
            cache: InterpreterCache::new(),
        }
    }

    /// Returns the content of the 1-based `page`, or `None` if only OCR can read it.
    pub fn extract_page(&self, page: u32) -> Result<Option<PageContent>, PdfError> {
        let size = self.pdf.get_page_size(page)?;
        let page = self.pdf.get_page(page)?;
        let page_rect = kurbo::Rect::new(0.0, 0.0, size.width, size.height);
        let mut context = Context::new(
            page.initial_transform(true).to_kurbo(),
            page_rect,
            &self.cache,
            page.xref(),
            InterpreterSettings::default(),
        );
        let mut collector = ContentCollector::new(page_rect.into());
        interpret_page(page, &mut context, &mut collector);
        if !has_usable_glyphs(&collector, page_rect.area()) {
            return Ok(None);
        }

        let (words, text_rules) = assemble_words(&collector.glyphs);
        let mut shapes = collector.shapes;
        shapes.extend(text_rules.into_iter().map(|bounds| Shape {
            kind: ShapeKind::HorizontalRule,
            bounds,
        }));
        Ok((!is_noise(&words)).then_some(PageContent {
            size,
            words,
            shapes,
        }))
    }
}

fn has_usable_glyphs(collector: &ContentCollector, page_area: f64) -> bool {
    let glyph_count = collector.readable_glyph_count;
    let unreadable_count = collector.unreadable_glyph_count;
    let is_scan = SCAN_THRESHOLDS
        .iter()
        .any(|&(min_coverage, max_glyph_count)| {
            collector.image_area >= min_coverage * page_area && glyph_count <= max_glyph_count
        });
    let is_outlined = collector.outline_count >= MIN_OUTLINE_COUNT + 3 * glyph_count;
    let is_unreadable = unreadable_count as f64
        > MAX_UNREADABLE_GLYPH_RATIO * (glyph_count + unreadable_count) as f64;
    !(is_scan || is_outlined || is_unreadable)
}

/// Returns whether `words` come from a font whose codes map to the wrong characters.
fn is_noise(words: &[Word]) -> bool {
    let (mut sample_size, mut plausible_count) = (0, 0);
    let characters = words.iter().flat_map(|word| word.text.chars());
    for character in
        characters.filter(|character| !matches!(character, '0'..='9' | '$' | '%' | ','..='/'))
    {
        sample_size += 1;
        plausible_count += u32::from(is_plausible_letter(character));
    }
    sample_size >= MIN_NOISE_SAMPLE_SIZE
        && f64::from(plausible_count) < MIN_PLAUSIBLE_LETTER_RATIO * f64::from(sample_size)
}

/// Returns whether `character` is one of the most frequent Latin letters, or of another script.
fn is_plausible_letter(character: char) -> bool {
    matches!(
        character.to_ascii_lowercase(),
        'a' | 'e' | 'i' | 'n' | 'o' | 'r' | 's' | 't'
    ) || character >= FIRST_NON_LATIN_LETTER && character.is_alphabetic()
}
