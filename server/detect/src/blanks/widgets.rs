//! Form widgets, which are weak evidence: their names are arbitrary, so only their kind counts.

use curbsign_pdf::content::Bounds;
use curbsign_pdf::{Rect, Widget, WidgetKind};

use super::{Blank, BlankStyle, MIN_BLANK_HEIGHT, MIN_BLANK_WIDTH, PageBlanks};
use crate::layout::PageLayout;
use crate::spatial::{SpatialIndex, find_minimum};

/// A widget belongs to a blank if they share this fraction of the smaller one.
const MIN_OVERLAP_RATIO: f64 = 0.3;

/// Marks the blanks that have a signature widget, and adds the widgets that have no printed blank.
pub fn apply_widgets(
    printed_blanks: SpatialIndex<Blank>,
    widgets: &[Widget],
    layout: &PageLayout,
) -> PageBlanks {
    let mut blanks = PageBlanks {
        printed: printed_blanks.to_vec(),
        invisible: Vec::new(),
    };
    for widget in widgets
        .iter()
        .filter(|widget| matches!(widget.kind, WidgetKind::Text | WidgetKind::Signature))
    {
        let bounds = convert_to_points(widget.rect, layout);
        let has_signature_widget = widget.kind == WidgetKind::Signature;
        if let Some(index) = find_blank_under(bounds, &printed_blanks) {
            blanks.printed[index].has_signature_widget |= has_signature_widget;
        } else if bounds.width() >= MIN_BLANK_WIDTH && bounds.height() >= MIN_BLANK_HEIGHT {
            blanks.invisible.push(Blank {
                bounds,
                style: BlankStyle::Enclosed,
                has_value: widget.is_filled,
                has_signature_widget,
            });
        }
    }
    blanks
}

fn convert_to_points(Rect { x, y, w, h }: Rect, layout: &PageLayout) -> Bounds {
    let size = layout.size;
    Bounds::new(
        x * size.width,
        y * size.height,
        (x + w) * size.width,
        (y + h) * size.height,
    )
}

fn find_blank_under(widget: Bounds, blanks: &SpatialIndex<Blank>) -> Option<usize> {
    let measure_overlap = |index: usize| -> f64 { blanks[index].bounds.intersect(widget).area() };
    find_minimum(blanks.find_indices(widget), |&index| {
        -measure_overlap(index)
    })
    .filter(|&index| {
        measure_overlap(index) >= MIN_OVERLAP_RATIO * widget.area().min(blanks[index].bounds.area())
    })
}
