//! Captions inside a cell, or in the cell beside, above or below an empty one.

use curbsign_pdf::content::Bounds;

use super::{Caption, CaptionedBlank, ClaimedPhrases, get_kind};
use crate::blanks::{Blank, BlankStyle, MIN_BLANK_WIDTH};
use crate::language::{CaptionKind, Token, interpret_tokens};
use crate::layout::PageLayout;
use crate::spatial::{Neighborhood, SpatialIndex};

/// Cells this close are neighbours.
const MAX_CELL_GAP: f64 = 5.0;
/// An empty cell narrower than this fraction of the caption's cell is a spacer.
const MIN_TARGET_WIDTH_RATIO: f64 = 0.3;
const MIN_WRITING_HEIGHT: f64 = 11.0;
/// After a colon, writing goes beside the caption unless this much height is free below it.
const AMPLE_WRITING_HEIGHT: f64 = 16.0;
const MIN_WRITING_WIDTH: f64 = 28.0;
/// The gap between two lines of one caption.
const MAX_LINE_GAP: f64 = 4.0;
const MAX_FONT_SIZE_RATIO: f64 = 1.3;

/// Replaces each cell that holds text by the space beside its captions, if that is the blank.
pub fn assign_cell_captions(
    blanks: Vec<Blank>,
    layout: &PageLayout,
    claimed: &mut ClaimedPhrases,
) -> Vec<CaptionedBlank> {
    let (text_cells, empty_blanks): (Vec<_>, Vec<_>) = blanks
        .into_iter()
        .map(|blank| (blank, find_cell_phrases(&blank, layout)))
        .partition(|(_, phrase_indices)| !phrase_indices.is_empty());
    let empty_blanks = SpatialIndex::new(
        empty_blanks.into_iter().map(|(blank, _)| blank),
        layout.size,
    );
    let mut table = Table {
        captioned: empty_blanks
            .iter()
            .copied()
            .map(CaptionedBlank::new)
            .collect(),
        empty_blanks,
    };
    for (cell, phrase_indices) in text_cells {
        let caption = join_phrases(&phrase_indices, layout);
        if table.caption_neighbors(cell.bounds, caption)
            || table.add_inner_blanks(cell, &phrase_indices, layout)
        {
            phrase_indices
                .into_iter()
                .for_each(|index| claimed[index] = true);
        }
    }
    table.captioned
}

struct Table {
    empty_blanks: SpatialIndex<Blank>,
    /// Starts with one entry for each of `empty_blanks`.
    captioned: Vec<CaptionedBlank>,
}

impl Table {
    /// Gives `caption` to the empty cells that its `cell` labels, and returns whether there are any.
    fn caption_neighbors(&mut self, cell: Bounds, caption: Caption) -> bool {
        let has_room = cell.bottom - caption.bounds.bottom >= MIN_WRITING_HEIGHT;
        self.caption_row_on_right(cell, caption)
            || !has_room
                && (self.caption_cells_above(cell, caption)
                    || self.caption_column_below(cell, caption))
    }

    /// The caption is for the next cell, and for the further ones in a table with a column per role.
    fn caption_row_on_right(&mut self, cell: Bounds, caption: Caption) -> bool {
        let first = self.find_empty_cell_after(cell).filter(|&index| {
            self.empty_blanks[index].bounds.width() >= MIN_TARGET_WIDTH_RATIO * cell.width()
        });
        let mut next = first;
        while let Some(index) = next {
            self.captioned[index].left = Some(caption);
            next = self
                .find_empty_cell_after(self.empty_blanks[index].bounds)
                .filter(|&index| get_kind(self.captioned[index].above) == Some(CaptionKind::Party));
        }
        first.is_some()
    }

    fn caption_cells_above(&mut self, cell: Bounds, caption: Caption) -> bool {
        let mut indices = self.find_empty_cells(cell.get_area_above(MAX_CELL_GAP));
        indices.retain(|&index| {
            self.captioned[index]
                .above
                .is_none_or(|header| header.meaning.kind == CaptionKind::Party)
        });
        indices
            .iter()
            .for_each(|&index| self.captioned[index].below = Some(caption));
        !indices.is_empty()
    }

    fn caption_column_below(&mut self, header: Bounds, caption: Caption) -> bool {
        let mut indices = self.find_empty_cells(header.get_area_below(MAX_CELL_GAP));
        let has_column = !indices.is_empty();
        while let Some(&last_index) = indices.last() {
            indices
                .iter()
                .for_each(|&index| self.captioned[index].above = Some(caption));
            let bottom = self.empty_blanks[last_index].bounds.bottom + 1.0;
            indices =
                self.find_empty_cells(Bounds { bottom, ..header }.get_area_below(MAX_CELL_GAP));
        }
        has_column
    }

    fn find_empty_cell_after(&self, cell: Bounds) -> Option<usize> {
        let (x, y) = (cell.right + MAX_CELL_GAP, cell.center_y());
        let mut indices = self.empty_blanks.find_indices(Bounds::new(x, y, x, y));
        indices.find(|&index| self.empty_blanks[index].style == BlankStyle::Enclosed)
    }

    /// Returns the empty cells that touch `area` and are no wider than it.
    fn find_empty_cells(&self, area: Bounds) -> Vec<usize> {
        let is_in_column = |blank: &Blank| -> bool {
            blank.style == BlankStyle::Enclosed
                && blank.bounds.measure_overlap_x(area) >= blank.bounds.width() - MAX_CELL_GAP
        };
        self.empty_blanks
            .find_indices(area)
            .filter(|&index| is_in_column(&self.empty_blanks[index]))
            .collect()
    }

    /// Adds the free space of each caption in `cell`, and returns whether there is any.
    fn add_inner_blanks(
        &mut self,
        cell: Blank,
        phrase_indices: &[usize],
        layout: &PageLayout,
    ) -> bool {
        let columns = group_into_columns(phrase_indices, layout);
        let get_left = |column: &Vec<usize>| -> f64 { layout.phrases[column[0]].bounds.left };
        let blank_count = self.captioned.len();
        for (index, column) in columns.iter().enumerate() {
            let bounds = Bounds {
                left: if index == 0 {
                    cell.bounds.left
                } else {
                    get_left(column)
                },
                right: columns.get(index + 1).map_or(cell.bounds.right, get_left),
                ..cell.bounds
            };
            let line_count = count_caption_lines(column, layout);
            let part = Blank {
                bounds,
                has_value: cell.has_value
                    || column[line_count..].iter().any(|&index| {
                        layout.phrases[index].meaning.kind != CaptionKind::SignatureMark
                    }),
                ..cell
            };
            self.captioned.extend(create_inner_blank(
                part,
                join_phrases(&column[..line_count], layout),
            ));
        }
        self.captioned.len() > blank_count
    }
}

fn find_cell_phrases(blank: &Blank, layout: &PageLayout) -> Vec<usize> {
    if blank.style != BlankStyle::Enclosed {
        return Vec::new();
    }
    let is_content = |&index: &usize| -> bool {
        let phrase = &layout.phrases[index];
        blank.bounds.contains_center(phrase.bounds) && phrase.meaning.kind != CaptionKind::Connector
    };
    layout
        .phrases
        .find_indices(blank.bounds)
        .filter(is_content)
        .collect()
}

fn join_phrases(phrase_indices: &[usize], layout: &PageLayout) -> Caption {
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
        left: caption.bounds.right + 2.0,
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
