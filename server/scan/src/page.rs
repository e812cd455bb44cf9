//! The pipeline for one page.

use curbsign_pdf::content::{Bounds, PageContent, group_into_lines};
use curbsign_pdf::{PageSize, ParsedPdf, Rect, Rotation};
use image::GrayImage;

use crate::ScanError;
use crate::layout::{PageLayout, analyze_layout};
use crate::raster::to_points;
use crate::rectify::{PageMapping, RectifiedPage, rectify_page, render_photo};
use crate::shapes::invert_banners;
use crate::tesseract::Tesseract;
use crate::text::{
    Phrase, Recognition, Selection, TextWidth, measure_uprightness, recognize_phrases,
    select_text_near_blanks,
};

/// Above this magnitude, `measure_uprightness` is trusted even if the text is illegible.
const MIN_CERTAIN_UPRIGHTNESS: f32 = 0.3;
/// Tesseract's confidence is about 90 on upright text and about 40 on upside-down text.
const MIN_UPRIGHT_CONFIDENCE: f32 = 65.0;
/// Below this, the words were read into a picture or a texture, and could pass for captions.
const MIN_TEXT_CONFIDENCE: f32 = 30.0;
/// Fewer letters can get a high confidence by chance.
const MIN_LEGIBLE_LETTER_COUNT: usize = 12;

pub struct ScannedPage {
    /// The upright, rectified page, in points. A word with empty text is print that was not read.
    pub content: PageContent,
    /// Turns the uploaded page the way up that `content` is.
    pub rotation: Rotation,
    /// False if the page has too little legible text to show that `content` is upright.
    pub is_upright: bool,
    /// `None` if the page has no print, and was therefore not rectified.
    mapping: Option<PageMapping>,
}

impl ScannedPage {
    /// Maps `bounds` from the coordinates of `content` to the page as uploaded.
    pub fn map_to_page(&self, bounds: Bounds) -> Rect {
        let size = self.content.size;
        match &self.mapping {
            Some(mapping) => mapping.map_bounds(bounds),
            None => Rect {
                x: bounds.left / size.width,
                y: bounds.top / size.height,
                w: bounds.width() / size.width,
                h: bounds.height() / size.height,
            },
        }
    }

    /// Maps `rect` from fractions of the page as uploaded to fractions of `content`.
    pub fn map_from_page(&self, rect: Rect) -> Rect {
        self.mapping
            .as_ref()
            .map_or(rect, |mapping| mapping.unmap_rect(rect))
    }
}

#[derive(Clone, Copy)]
pub enum TextScope {
    NearBlanks,
    WholePage,
}

pub fn read_page(
    pdf: &ParsedPdf,
    page_number: u32,
    scope: TextScope,
    tesseract: &mut Tesseract,
) -> Result<ScannedPage, ScanError> {
    let Some(mut page) = rectify_page(&render_photo(pdf, page_number)?) else {
        let content = PageContent {
            size: pdf.get_page_size(page_number)?,
            words: Vec::new(),
            shapes: Vec::new(),
        };
        return Ok(ScannedPage {
            content,
            rotation: Rotation::NONE,
            is_upright: false,
            mapping: None,
        });
    };
    invert_banners(&mut page.image);
    let (mut content, confidence) = read_upright(&mut page, scope, tesseract)?;
    if confidence < MIN_TEXT_CONFIDENCE {
        content.words.iter_mut().for_each(|word| word.text.clear());
    }
    Ok(ScannedPage {
        is_upright: is_legible(&content, confidence),
        content,
        rotation: page.rotation,
        mapping: Some(page.mapping),
    })
}

/// Turns `page` upright by the shape of its text or, where that is inconclusive, by reading it
/// both ways. Returns the content and Tesseract's confidence in it.
fn read_upright(
    page: &mut RectifiedPage,
    scope: TextScope,
    tesseract: &mut Tesseract,
) -> Result<(PageContent, f32), ScanError> {
    let mut layout = analyze_layout(&page.image);
    let uprightness = measure_uprightness(&layout.phrases, &layout.text_darkness);
    if uprightness < 0.0 {
        page.rotate_half_turn();
        layout = analyze_layout(&page.image);
    }
    let (content, confidence) = read_layout(layout, scope, tesseract)?;
    if confidence >= MIN_UPRIGHT_CONFIDENCE || uprightness.abs() >= MIN_CERTAIN_UPRIGHTNESS {
        return Ok((content, confidence));
    }
    page.rotate_half_turn();
    let (rotated_content, rotated_confidence) =
        read_layout(analyze_layout(&page.image), scope, tesseract)?;
    if rotated_confidence > confidence {
        return Ok((rotated_content, rotated_confidence));
    }
    page.rotate_half_turn();
    Ok((content, confidence))
}

/// The shape of the text is no proof: upright Devanagari has that of upside-down Latin.
fn is_legible(content: &PageContent, confidence: f32) -> bool {
    let characters = content.words.iter().flat_map(|word| word.text.chars());
    let letter_count = characters.filter(char::is_ascii_alphabetic).count();
    confidence >= MIN_UPRIGHT_CONFIDENCE && letter_count >= MIN_LEGIBLE_LETTER_COUNT
}

/// Returns the content and Tesseract's confidence in it.
fn read_layout(
    layout: PageLayout,
    scope: TextScope,
    tesseract: &mut Tesseract,
) -> Result<(PageContent, f32), ScanError> {
    let (Selection { selected, skipped }, width) = match scope {
        TextScope::NearBlanks => (
            select_text_near_blanks(&layout.phrases, &layout.shapes),
            TextWidth::Condensed,
        ),
        TextScope::WholePage => (
            Selection {
                selected: layout.phrases,
                skipped: Vec::new(),
            },
            TextWidth::Printed,
        ),
    };
    let Recognition {
        mut words,
        confidence,
    } = recognize_phrases(tesseract, &selected, width, &layout.text_darkness)?;
    words.extend(skipped.iter().flat_map(Phrase::create_unread_words));
    let content = PageContent {
        size: measure_page(&layout.text_darkness),
        words: group_into_lines(words).concat(),
        shapes: layout.shapes.iter().map(|shape| shape.to_shape()).collect(),
    };
    Ok((content, confidence))
}

fn measure_page(image: &GrayImage) -> PageSize {
    PageSize {
        width: to_points(image.width() as i32),
        height: to_points(image.height() as i32),
    }
}
