//! Separates handwriting, logos and seals from printed glyphs.

use crate::lighting::{Ink, MIN_PRINT_DARKNESS};
use crate::raster::{Component, PixelBox, chain_boxes, find_maximum, to_pixels};

const MAX_GLYPH_HEIGHT: i32 = to_pixels(26.0);
/// A pen stroke is taller than body text and covers less of its bounds than a heading's letter.
const MIN_HANDWRITING_SHORT_SIDE: i32 = to_pixels(13.0);
const MIN_HANDWRITING_LONG_SIDE: i32 = to_pixels(19.0);
const MAX_HANDWRITING_FILL: f32 = 0.25;
const MAX_PIECE_GAP: i32 = to_pixels(6.0);
/// A seal, a bullet or a thick bar.
const MIN_SOLID_WIDTH: i32 = to_pixels(8.0);
const MIN_SOLID_HEIGHT: i32 = to_pixels(3.6);
const MIN_SOLID_FILL: f32 = 0.74;

/// Erases and returns the graphics. Also returns the bounds of the glyphs.
pub fn extract_graphics(
    ink: &mut Ink,
    components: Vec<Component>,
) -> (Vec<PixelBox>, Vec<PixelBox>) {
    let (graphics, glyphs): (Vec<Component>, Vec<Component>) = components
        .into_iter()
        .filter(|component| is_dark(component, ink))
        .partition(is_graphic);
    for run in graphics.iter().flat_map(|graphic| &graphic.runs) {
        ink.erase_region(run.to_box().expand(1));
    }
    (
        join_pieces(&graphics),
        glyphs.iter().map(|glyph| glyph.bounds).collect(),
    )
}

/// A signature has several strokes, and erasing a rule can cut it further.
fn join_pieces(pieces: &[Component]) -> Vec<PixelBox> {
    let chains = chain_boxes(
        pieces.iter().map(|piece| piece.bounds),
        MAX_PIECE_GAP,
        |chain, piece| {
            let gap = chain.bounds.measure_vertical_gap(piece);
            (2 * gap < -chain.bounds.height().max(piece.height())).then_some(gap)
        },
    );
    chains.iter().map(|chain| chain.bounds).collect()
}

fn is_dark(component: &Component, ink: &Ink) -> bool {
    component
        .runs
        .iter()
        .any(|run| find_maximum(&ink.darkness, run.to_box()) >= MIN_PRINT_DARKNESS)
}

fn is_graphic(component: &Component) -> bool {
    let (width, height) = (component.bounds.width(), component.bounds.height());
    let fill = component.measure_fill();
    let is_handwriting = width.min(height) >= MIN_HANDWRITING_SHORT_SIDE
        && width.max(height) >= MIN_HANDWRITING_LONG_SIDE
        && fill <= MAX_HANDWRITING_FILL;
    let has_counters = component.runs.len() as i32 > height + height / 4;
    let is_solid = width >= MIN_SOLID_WIDTH
        && height >= MIN_SOLID_HEIGHT
        && fill >= MIN_SOLID_FILL
        && !has_counters;
    height > MAX_GLYPH_HEIGHT || is_handwriting || is_solid
}
