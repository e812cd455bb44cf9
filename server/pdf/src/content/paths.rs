//! Classification of vector paths as rules, boxes, ovals or graphics.

use hayro::kurbo::{self, BezPath, PathEl, Shape as _};

use super::{Bounds, Shape, ShapeKind};

const MAX_RULE_THICKNESS: f64 = 2.6;
/// The thickest border that is drawn as the fill between two nested outlines.
const MAX_BORDER_THICKNESS: f64 = 3.5;
/// A path whose ends are this close is closed.
const CLOSURE_TOLERANCE: f64 = 1.0;
/// The fraction of its bounds that a rectangle covers, even with rounded corners.
const MIN_BOX_COVERAGE: f64 = 0.88;
/// An ellipse covers π/4 of its bounds.
const OVAL_COVERAGE: std::ops::Range<f64> = 0.76..MIN_BOX_COVERAGE;
/// A frame with rounded corners is at least this straight; handwriting is not.
const MIN_STRAIGHT_RATIO: f64 = 0.7;
/// Some producers approximate each rounded corner with many short curves.
const MAX_OUTLINE_ELEMENT_COUNT: usize = 150;

/// Returns the shapes of `path`, which is in page coordinates.
pub fn classify_path(path: &BezPath, is_filled: bool) -> Vec<Shape> {
    let mut shapes = Vec::new();
    let subpaths = path
        .elements()
        .chunk_by(|_, next| !matches!(next, PathEl::MoveTo(_)));
    for subpath in subpaths.filter(|subpath| matches!(subpath, [PathEl::MoveTo(_), _, ..])) {
        let bounds = Bounds::from(subpath.bounding_box());
        if let Some(rule) = create_rule(bounds) {
            shapes.push(rule);
        } else if is_filled {
            add_filled_subpath(&mut shapes, subpath, bounds);
        } else {
            add_stroked_subpath(&mut shapes, subpath, bounds);
        }
    }
    shapes
}

fn create_rule(bounds: Bounds) -> Option<Shape> {
    let kind = if bounds.height() <= MAX_RULE_THICKNESS {
        ShapeKind::HorizontalRule
    } else if bounds.width() <= MAX_RULE_THICKNESS {
        ShapeKind::VerticalRule
    } else {
        return None;
    };
    Some(Shape { kind, bounds })
}

fn add_filled_subpath(shapes: &mut Vec<Shape>, subpath: &[PathEl], bounds: Bounds) {
    let outline_kind = classify_outline(subpath, bounds);
    if let (Some(kind), Some(previous)) = (outline_kind, shapes.last_mut())
        && are_border_edges(previous.bounds, bounds)
    {
        previous.kind = kind;
    } else if outline_kind == Some(ShapeKind::Box) {
        shapes.push(Shape {
            kind: ShapeKind::ShadedBox,
            bounds,
        });
    } else {
        shapes.push(Shape {
            kind: ShapeKind::Graphic,
            bounds,
        });
    }
}

fn are_border_edges(first: Bounds, second: Bounds) -> bool {
    let inner = first.intersect(second);
    inner
        .inflate(MAX_BORDER_THICKNESS, MAX_BORDER_THICKNESS)
        .contains(first.union(second))
}

fn add_stroked_subpath(shapes: &mut Vec<Shape>, subpath: &[PathEl], bounds: Bounds) {
    if is_closed(subpath)
        && let Some(kind) = classify_outline(subpath, bounds)
    {
        shapes.push(Shape { kind, bounds });
        return;
    }
    let mut rules = Vec::new();
    let (mut straight_length, mut total_length) = (0.0, 0.0);
    for segment in kurbo::segments(subpath.iter().copied()) {
        let segment_bounds = Bounds::from(segment.bounding_box());
        let length = segment_bounds.width() + segment_bounds.height();
        total_length += length;
        if let Some(rule) = create_straight_rule(segment_bounds) {
            rules.push(rule);
            straight_length += length;
        }
    }
    if straight_length >= MIN_STRAIGHT_RATIO * total_length {
        shapes.extend(rules);
    } else {
        shapes.push(Shape {
            kind: ShapeKind::Graphic,
            bounds,
        });
    }
}

/// Rejects the short diagonal segments of handwriting, which are as thin as rules.
fn create_straight_rule(bounds: Bounds) -> Option<Shape> {
    const MAX_SLOPE: f64 = 0.05;
    let (width, height) = (bounds.width(), bounds.height());
    create_rule(bounds).filter(|_| width.min(height) <= MAX_SLOPE * width.max(height))
}

fn is_closed(subpath: &[PathEl]) -> bool {
    match (
        subpath[0].end_point(),
        subpath[subpath.len() - 1].end_point(),
    ) {
        (Some(start), Some(end)) => start.distance(end) <= CLOSURE_TOLERANCE,
        _ => true,
    }
}

/// Returns `Box` or `Oval` if `subpath`, once closed, covers as much of `bounds` as one of them.
fn classify_outline(subpath: &[PathEl], bounds: Bounds) -> Option<ShapeKind> {
    if subpath.len() > MAX_OUTLINE_ELEMENT_COUNT {
        return None;
    }
    let closed_path: BezPath = subpath.iter().copied().chain([PathEl::ClosePath]).collect();
    let coverage = closed_path.area().abs() / bounds.area();
    let has_curves = subpath
        .iter()
        .any(|element| matches!(element, PathEl::CurveTo(..) | PathEl::QuadTo(..)));
    if coverage >= MIN_BOX_COVERAGE {
        Some(ShapeKind::Box)
    } else {
        (has_curves && OVAL_COVERAGE.contains(&coverage)).then_some(ShapeKind::Oval)
    }
}
