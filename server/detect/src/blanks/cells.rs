//! Separation of a page's rules into the cells that they enclose and the rules that stand alone.

use curbsign_pdf::content::Bounds;
use itertools::Itertools;

use super::{MIN_BLANK_HEIGHT, MIN_BLANK_WIDTH};
use crate::language::CaptionKind;
use crate::layout::{JOINT_TOLERANCE, PageLayout};
use crate::spatial::{Neighborhood, SpatialIndex, find_minimum};

/// A taller rectangle is a frame around other content.
const MAX_CELL_HEIGHT: f64 = 95.0;
/// Shading that spans this fraction of a cell's width is that cell's background.
const MIN_BACKGROUND_WIDTH_RATIO: f64 = 0.8;
/// A shape must be wider than a checkbox to make the cell around it a frame.
const MIN_INNER_BLANK_WIDTH: f64 = 20.0;

const MAX_COMB_GAP: f64 = 7.0;
const MIN_DOUBLE_LINE_GAP: f64 = 0.5;
const MAX_DOUBLE_LINE_GAP: f64 = 6.0;

pub struct Grid {
    pub cells: Vec<Bounds>,
    pub free_rules: Vec<Bounds>,
}

/// One end of a span of a horizontal rule.
#[derive(Clone, Copy)]
struct Corner {
    x: f64,
    /// The top of the vertical rule that rises from here. A table can have no outer border.
    side_top: Option<f64>,
}

pub fn find_cells(layout: &PageLayout) -> Grid {
    let mut cells = SpatialIndex::new([], layout.size);
    let mut free_rules = SpatialIndex::new([], layout.size);
    for &rule in layout.shapes.horizontal_rules.iter() {
        let corners = list_corners(rule, layout);
        let is_table_edge =
            corners.len() > 2 || corners.iter().all(|corner| corner.side_top.is_some());
        for (start, end) in corners.into_iter().tuple_windows() {
            let span = Bounds {
                left: start.x,
                right: end.x,
                ..rule
            };
            match is_table_edge
                .then(|| find_cell_above(span, [start, end], layout))
                .flatten()
            {
                Some(cell) if has_cell_size(cell) => cells.push(cell),
                Some(_) => {}
                None => free_rules.push(span),
            }
        }
    }
    add_panels(&mut cells, layout);
    list_comb_boxes(layout).for_each(|bounds| cells.push(bounds));

    let (frames, cells): (Vec<Bounds>, Vec<Bounds>) = cells
        .iter()
        .partition(|&&cell| is_frame(cell, &cells, &free_rules, layout));
    let frame_edges = frames
        .into_iter()
        .filter(|frame| !layout.shapes.panels.contains(frame))
        .map(|frame| frame.get_area_below(0.0));
    let free_rules = free_rules
        .iter()
        .copied()
        .chain(frame_edges)
        .filter(|&rule| !is_second_stroke(rule, layout))
        .collect();
    Grid { cells, free_rules }
}

fn list_corners(rule: Bounds, layout: &PageLayout) -> Vec<Corner> {
    let mut corners: Vec<Corner> = layout
        .shapes
        .find_joined_rules(rule)
        .filter(|side| side.top < rule.top - JOINT_TOLERANCE)
        .map(|side| Corner {
            x: side.left,
            side_top: Some(side.top),
        })
        .collect();
    for x in [rule.left, rule.right] {
        if corners
            .iter()
            .all(|corner| (corner.x - x).abs() > 2.0 * JOINT_TOLERANCE)
        {
            corners.push(Corner { x, side_top: None });
        }
    }
    corners.sort_by(|first, second| first.x.total_cmp(&second.x));
    corners
}

fn find_cell_above(span: Bounds, corners: [Corner; 2], layout: &PageLayout) -> Option<Bounds> {
    let side_top = corners
        .iter()
        .filter_map(|corner| corner.side_top)
        .reduce(f64::max)?;
    let search_area = Bounds {
        top: (side_top - JOINT_TOLERANCE).max(span.top - MAX_CELL_HEIGHT),
        bottom: span.top - 1.0,
        ..span
    };
    let top_edges = layout
        .shapes
        .horizontal_rules
        .find_items(search_area)
        .filter(|edge| edge.measure_overlap_x(span) >= span.width() - 2.0 * JOINT_TOLERANCE);
    let top = find_minimum(top_edges, |edge| -edge.top).map_or(side_top, |edge| edge.top);
    (span.top - top <= MAX_CELL_HEIGHT).then_some(Bounds { top, ..span })
}

fn has_cell_size(cell: Bounds) -> bool {
    cell.width() >= MIN_BLANK_WIDTH && (MIN_BLANK_HEIGHT..=MAX_CELL_HEIGHT).contains(&cell.height())
}

/// Returns the small boxes that stand in a row, one for each digit or signer, unlike a checkbox.
fn list_comb_boxes(layout: &PageLayout) -> impl Iterator<Item = Bounds> {
    let boxes = &layout.shapes.checkboxes;
    boxes
        .iter()
        .copied()
        .filter(|&bounds| {
            let mut neighbors =
                boxes.find_items(bounds.inflate(MAX_COMB_GAP, -bounds.height() / 2.0));
            has_cell_size(bounds) && neighbors.any(|other| !bounds.contains_center(*other))
        })
        .dedup_by(|bounds, copy| bounds.contains_center(*copy))
}

/// Adds the ovals and shaded boxes that are not the background of a cell, largest first.
fn add_panels(cells: &mut SpatialIndex<Bounds>, layout: &PageLayout) {
    let panels = layout
        .shapes
        .panels
        .iter()
        .copied()
        .filter(|&panel| has_cell_size(panel));
    for panel in panels.sorted_by(|first, second| second.area().total_cmp(&first.area())) {
        let is_background = cells.find_items(panel).any(|cell| {
            cell.contains_center(panel)
                && panel.width() >= MIN_BACKGROUND_WIDTH_RATIO * cell.width()
        });
        if !is_background {
            cells.push(panel);
        }
    }
}

/// Returns whether `cell` surrounds sentences or other blanks instead of being a blank itself.
fn is_frame(
    cell: Bounds,
    cells: &SpatialIndex<Bounds>,
    free_rules: &SpatialIndex<Bounds>,
    layout: &PageLayout,
) -> bool {
    let interior = Bounds {
        top: cell.top + MIN_BLANK_HEIGHT / 2.0,
        bottom: cell.bottom + 1.0,
        ..cell
    };
    let is_inner_blank = |inner: &Bounds| -> bool {
        inner.width() >= MIN_INNER_BLANK_WIDTH
            && inner.area() < cell.area()
            && interior.contains_center(*inner)
    };
    cells
        .find_items(interior)
        .chain(free_rules.find_items(interior))
        .any(is_inner_blank)
        || layout
            .find_phrases_within(cell)
            .any(|phrase| phrase.meaning.kind == CaptionKind::Prose)
}

/// Returns whether `rule` is the lower stroke of a double line.
fn is_second_stroke(rule: Bounds, layout: &PageLayout) -> bool {
    let mut rules_above = layout
        .shapes
        .horizontal_rules
        .find_items(rule.get_area_above(MAX_DOUBLE_LINE_GAP));
    rules_above.any(|other| {
        other.top < rule.top - MIN_DOUBLE_LINE_GAP
            && other.measure_overlap_x(rule) > rule.width() / 2.0
    })
}
