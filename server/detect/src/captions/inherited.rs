//! One caption over a whole stack or grid of equal lines.

use super::{Caption, CaptionedBlank};
use crate::blanks::BlankStyle;
use crate::language::CaptionKind;
use crate::layout::PageLayout;
use crate::spatial::{Neighborhood, SpatialIndex};

const MAX_LINE_DISTANCE: f64 = 48.0;
/// Lines whose widths differ by less than this fraction are equal.
const WIDTH_TOLERANCE: f64 = 0.1;
/// A narrower line after a captioned one is a part of the same value, not a second signer's.
const MIN_REPEATED_WIDTH: f64 = 100.0;

/// `blanks` are in reading order, so a caption passes from each line to the next.
pub fn inherit_captions(blanks: &mut [CaptionedBlank], layout: &PageLayout) {
    let lower_edges = SpatialIndex::new(
        blanks
            .iter()
            .map(|captioned| captioned.blank.bounds.get_area_below(0.0)),
        layout.size,
    );
    for index in 0..blanks.len() {
        let captioned = &blanks[index];
        if captioned.get_kind().is_some() || captioned.blank.style == BlankStyle::TopEdge {
            continue;
        }
        let edge = lower_edges[index];
        let is_equal = |other: &&CaptionedBlank| -> bool {
            other.blank.style == captioned.blank.style
                && (other.blank.bounds.width() - edge.width()).abs()
                    <= WIDTH_TOLERANCE * edge.width()
        };
        let area_above = edge
            .inflate(-edge.width() / 2.0, 1.0)
            .get_area_above(MAX_LINE_DISTANCE);
        let upper = lower_edges
            .find_indices(area_above)
            .map(|index| &blanks[index])
            .rfind(is_equal)
            .filter(|upper| {
                let gap = edge.get_area_above(edge.top - upper.blank.bounds.bottom);
                layout.find_phrases_within(gap).next().is_none()
            });
        let previous = blanks[..index]
            .last()
            .filter(|_| captioned.continues_run)
            .filter(is_equal);
        let row_caption = previous.and_then(|previous| previous.left).filter(|left| {
            matches!(
                left.meaning.kind,
                CaptionKind::Signature | CaptionKind::Date
            ) && edge.width() >= MIN_REPEATED_WIDTH
        });
        let caption = row_caption
            .or_else(|| upper?.above.or(upper?.left))
            .or_else(|| previous?.above.filter(|heading| heading.has_colon));
        blanks[index].above = caption.filter(|caption: &Caption| caption.meaning.kind.is_field());
    }
}
