//! Captions that share a cell with their blank.

use curbsign_pdf::content::Bounds;
use itertools::{Itertools, chain};

use super::{Caption, CaptionedBlank};
use crate::blanks::{Blank, MIN_BLANK_WIDTH};
use crate::language::{CaptionKind, Token, interpret_tokens};
use crate::layout::PageLayout;
use crate::spatial::Neighborhood;

pub const MIN_WRITING_HEIGHT: f64 = 11.0;
/// After a colon, writing goes beside the caption unless this much height is free below it.
const AMPLE_WRITING_HEIGHT: f64 = 16.0;
const MIN_WRITING_WIDTH: f64 = 28.0;
/// The gap between two lines of one caption.
const MAX_LINE_GAP: f64 = 4.0;
const MAX_FONT_SIZE_RATIO: f64 = 1.3;
const CAPTION_PADDING: f64 = 2.0;

/// Returns the free space that belongs to each caption in `cell`.
pub fn find_inner_blanks(
    cell: Blank,
    phrase_indices: &[usize],
    layout: &PageLayout,
) -> Vec<CaptionedBlank> {
    let columns = group_into_columns(phrase_indices, layout);
    let boundaries = columns[1..]
        .iter()
        .map(|column| layout.phrases[column[0]].bounds.left);
    chain!([cell.bounds.left], boundaries, [cell.bounds.right])
        .tuple_windows()
        .zip(&columns)
        .filter_map(|((left, right), column)| {
            let (caption_lines, other_lines) = column.split_at(count_caption_lines(column, layout));
            let mut part = Blank {
                bounds: Bounds {
                    left,
                    right,
                    ..cell.bounds
                },
                ..cell
            };
            for phrase in other_lines.iter().map(|&index| &layout.phrases[index]) {
                match phrase.meaning.kind {
                    CaptionKind::SignatureMark if phrase.bounds.right < part.bounds.center_x() => {
                        part.bounds.left = phrase.bounds.right
                    }
                    CaptionKind::SignatureMark => part.bounds.right = phrase.bounds.left,
                    _ => part.has_value = true,
                }
            }
            create_inner_blank(part, join_phrases(caption_lines, layout))
        })
        .collect()
}

pub fn join_phrases(phrase_indices: &[usize], layout: &PageLayout) -> Caption {
    let phrases = || phrase_indices.iter().map(|&index| &layout.phrases[index]);
    let tokens: Vec<Token> = phrases()
        .flat_map(|phrase| &phrase.tokens)
        .copied()
        .collect();
    let last = Caption::from(&layout.phrases[phrase_indices[phrase_indices.len() - 1]]);
    Caption {
        meaning: interpret_tokens(&tokens),
        bounds: phrases()
            .map(|phrase| phrase.bounds)
            .fold(last.bounds, Bounds::union),
        ..last
    }
}

/// Groups phrases that are above one another, and sorts the groups from left to right.
fn group_into_columns(phrase_indices: &[usize], layout: &PageLayout) -> Vec<Vec<usize>> {
    let get_bounds = |index: usize| -> Bounds { layout.phrases[index].bounds };
    let mut columns: Vec<Vec<usize>> = Vec::new();
    for &index in phrase_indices {
        match columns
            .iter_mut()
            .find(|column| get_bounds(column[0]).measure_overlap_x(get_bounds(index)) > 0.0)
        {
            Some(column) => column.push(index),
            None => columns.push(vec![index]),
        }
    }
    columns.sort_by(|first, second| {
        get_bounds(first[0])
            .left
            .total_cmp(&get_bounds(second[0]).left)
    });
    columns
}

/// Returns how many of the first lines of `column` are its caption. The rest is a value.
fn count_caption_lines(column: &[usize], layout: &PageLayout) -> usize {
    let mut lines = column.chunk_by(|&upper, &lower| {
        let (upper, lower) = (&layout.phrases[upper], &layout.phrases[lower]);
        lower.bounds.top - upper.bounds.bottom <= MAX_LINE_GAP
            && lower.font_size <= MAX_FONT_SIZE_RATIO * upper.font_size
    });
    lines.next().map_or(0, <[usize]>::len)
}

fn create_inner_blank(cell: Blank, caption: Caption) -> Option<CaptionedBlank> {
    let below = Bounds {
        top: caption.bounds.bottom,
        ..cell.bounds
    };
    let above = Bounds {
        bottom: caption.bounds.top,
        ..cell.bounds
    };
    let beside = Bounds {
        left: caption.bounds.right + CAPTION_PADDING,
        ..cell.bounds
    };
    let has_room_beside =
        beside.width() >= MIN_WRITING_WIDTH + (caption.bounds.left - cell.bounds.left);
    let is_centered = (below.height() - above.height()).abs() < MIN_WRITING_HEIGHT / 2.0;
    let prefers_beside = is_centered || caption.has_colon && below.height() < AMPLE_WRITING_HEIGHT;
    let create_blank =
        |bounds: Bounds| -> CaptionedBlank { CaptionedBlank::new(Blank { bounds, ..cell }) };
    if !caption.meaning.kind.is_known() || cell.bounds.width() < MIN_BLANK_WIDTH {
        None
    } else if has_room_beside && prefers_beside {
        Some(CaptionedBlank {
            left: Some(caption),
            ..create_blank(beside)
        })
    } else if below.height() >= MIN_WRITING_HEIGHT.max(above.height()) {
        Some(CaptionedBlank {
            above: Some(caption),
            ..create_blank(below)
        })
    } else if above.height() >= MIN_WRITING_HEIGHT {
        Some(CaptionedBlank {
            below: Some(caption),
            ..create_blank(above)
        })
    } else {
        has_room_beside.then(|| CaptionedBlank {
            left: Some(caption),
            ..create_blank(beside)
        })
    }
}
