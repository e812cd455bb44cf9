//! Captions in the cell beside, above or below an empty one.

use curbsign_pdf::content::Bounds;

use super::inner::{MIN_WRITING_HEIGHT, find_inner_blanks, join_phrases};
use super::{Caption, CaptionedBlank, ClaimedPhrases, get_kind};
use crate::blanks::{Blank, BlankStyle};
use crate::language::CaptionKind;
use crate::layout::PageLayout;
use crate::spatial::{Neighborhood, SpatialIndex};

/// Cells this close are neighbours.
const MAX_CELL_GAP: f64 = 5.0;
/// An empty cell narrower than this fraction of the caption's cell is a spacer.
const MIN_TARGET_WIDTH_RATIO: f64 = 0.3;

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
        if !table.caption_neighbors(cell.bounds, caption) {
            let inner_blanks = find_inner_blanks(cell, &phrase_indices, layout);
            if inner_blanks.is_empty() {
                continue;
            }
            table.captioned.extend(inner_blanks);
        }
        phrase_indices
            .into_iter()
            .for_each(|index| claimed[index] = true);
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
}

fn find_cell_phrases(blank: &Blank, layout: &PageLayout) -> Vec<usize> {
    if blank.style != BlankStyle::Enclosed {
        return Vec::new();
    }
    let is_content = |&index: &usize| -> bool {
        let phrase = &layout.phrases[index];
        blank.bounds.contains_center(phrase.bounds) && !phrase.is_placeholder()
    };
    layout
        .phrases
        .find_indices(blank.bounds)
        .filter(is_content)
        .collect()
}
