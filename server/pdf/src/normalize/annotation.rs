//! Decides how each annotation is drawn into its page, and where.

use hayro::kurbo::{Affine, Rect, Vec2};
use lopdf::Stream;

use super::Refusal;
use super::appearance::Appearance;
use super::boxed_markup::{draw_boxed_markup, read_contents};
use super::field::Field;
use super::field_drawing::draw_field;
use super::geometric_markup::draw_geometric_markup;
use super::layers::Layers;
use super::node::Node;
use super::page::{PageFrame, rotate_counterclockwise};
use crate::drawing::{Drawing, map_unit_square};

const HIDDEN_FLAG: i64 = 1 << 1;
const NO_ROTATE_FLAG: i64 = 1 << 4;
const NO_VIEW_FLAG: i64 = 1 << 5;

pub(super) enum AppearanceSource {
    /// The upload's own appearance stream.
    Stored(Stream),
    Generated(Drawing),
}

pub(super) struct FlattenedAnnotation {
    pub source: AppearanceSource,
    /// Maps the appearance, as a Form XObject, into the page's user space.
    pub transform: Affine,
    /// Whether it is blended with the page, so that the text below it stays readable.
    pub is_highlight: bool,
}

pub(super) fn list_visible_annotations<'a>(page: Node<'a>, layers: &Layers) -> Vec<Node<'a>> {
    page.get_items("Annots")
        .iter()
        .filter_map(|annotation| page.resolve_node(annotation))
        .filter(|&annotation| !has_flag(annotation, HIDDEN_FLAG | NO_VIEW_FLAG))
        .filter(|annotation| annotation.get_name("Subtype") != Some(b"Popup"))
        .filter(|&annotation| layers.is_annotation_visible(annotation))
        .collect()
}

/// Returns `None` for an annotation that shows nothing.
pub(super) fn flatten_annotation(
    annotation: Node<'_>,
    frame: PageFrame,
) -> Result<Option<FlattenedAnnotation>, Refusal> {
    let placement = match Field::new(annotation) {
        Some(field) => place_field(field),
        None => place_markup(annotation, frame)?,
    };
    Ok(placement
        .filter(
            |(source, _)| !matches!(source, AppearanceSource::Generated(drawing) if drawing.is_empty()),
        )
        .map(|(source, transform)| FlattenedAnnotation {
            source,
            transform: compute_counter_rotation(annotation, frame) * transform,
            is_highlight: annotation.get_name("Subtype") == Some(b"Highlight"),
        }))
}

fn place_field(field: Field<'_>) -> Option<(AppearanceSource, Affine)> {
    let rect = field.widget.get_rect("Rect")?;
    if let Some(appearance) = field.find_current_appearance() {
        return Some(place_appearance(&appearance, rect));
    }
    let rotation = field
        .widget
        .get_node("MK")
        .and_then(|options| options.get_integer("R"));
    let (mut drawing, transform) = create_rotated_drawing(rect, rotation);
    draw_field(&mut drawing, field);
    Some((AppearanceSource::Generated(drawing), transform))
}

fn place_markup(
    annotation: Node<'_>,
    frame: PageFrame,
) -> Result<Option<(AppearanceSource, Affine)>, Refusal> {
    let rect = annotation.get_rect("Rect");
    let is_free_text = annotation.get_name("Subtype") == Some(b"FreeText");
    let appearance = Appearance::find(annotation, annotation.get_name("AS")).filter(|appearance| {
        !is_free_text || appearance.can_show_value(&read_contents(annotation).unwrap_or_default())
    });
    if let (Some(appearance), Some(rect)) = (appearance, rect) {
        return Ok(Some(place_appearance(&appearance, rect)));
    }
    if let Some(drawing) = draw_geometric_markup(annotation, frame.media_box) {
        let transform = Affine::translate(frame.media_box.origin().to_vec2());
        return Ok(Some((AppearanceSource::Generated(drawing), transform)));
    }
    let Some(rect) = rect else { return Ok(None) };
    let (mut drawing, transform) = create_rotated_drawing(rect, annotation.get_integer("Rotate"));
    draw_boxed_markup(&mut drawing, annotation)?;
    Ok(Some((AppearanceSource::Generated(drawing), transform)))
}

fn place_appearance(appearance: &Appearance<'_>, rect: Rect) -> (AppearanceSource, Affine) {
    (
        AppearanceSource::Stored(appearance.to_form()),
        map_rect(appearance.get_transformed_bounds(), rect),
    )
}

/// Returns an empty drawing that fills `rect` once it is rotated, and the transform that does so.
fn create_rotated_drawing(rect: Rect, degrees: Option<i64>) -> (Drawing, Affine) {
    let rotation = rotate_counterclockwise(degrees.unwrap_or(0));
    let size = rotation.transform_rect_bbox(rect).size();
    let transform = map_rect(rotation.transform_rect_bbox(size.to_rect()), rect) * rotation;
    (Drawing::new(size), transform)
}

fn map_rect(from: Rect, to: Rect) -> Affine {
    map_unit_square(to) * map_unit_square(from).inverse()
}

/// A NoRotate annotation stays upright on a rotated page, pivoting on its top left corner.
fn compute_counter_rotation(annotation: Node<'_>, frame: PageFrame) -> Affine {
    match annotation.get_rect("Rect") {
        Some(rect) if has_flag(annotation, NO_ROTATE_FLAG) => {
            let pivot = Vec2::new(rect.x0, rect.y1);
            rotate_counterclockwise(frame.rotation)
                .pre_translate(-pivot)
                .then_translate(pivot)
        }
        _ => Affine::IDENTITY,
    }
}

fn has_flag(annotation: Node<'_>, mask: i64) -> bool {
    annotation.get_integer("F").unwrap_or(0) & mask != 0
}
