//! Reads everything visible on one page of an upload.

use hayro::kurbo::{Affine, Rect};
use lopdf::{Dictionary, Document, ObjectId, Stream};

use super::Refusal;
use super::annotation::{
    AppearanceSource, FlattenedAnnotation, flatten_annotation, list_visible_annotations,
};
use super::content_stream::read_content_stream;
use super::field::Field;
use super::layers::Layers;
use super::node::Node;
use crate::drawing::flip_vertically;
use crate::objects::{convert_to_form, create_rect_array};
use crate::{PageSize, Widget};

/// What readers assume for a page without a usable `/MediaBox`.
const LETTER_MEDIA_BOX: Rect = Rect::new(0.0, 0.0, 612.0, 792.0);
const MIN_PAGE_SIDE: f64 = 1.0;

/// The attributes, besides the boxes and the rotation, that affect how a page looks.
const KEPT_PAGE_KEYS: [&str; 2] = ["Group", "UserUnit"];

/// A page whose objects still refer into the upload.
pub(super) struct SourcePage {
    pub frame: PageFrame,
    pub attributes: Dictionary,
    /// The page's content as a Form XObject, so that its graphics state ends with it.
    pub content: Stream,
    pub annotations: Vec<FlattenedAnnotation>,
    pub widgets: Vec<Widget>,
}

impl SourcePage {
    pub(super) fn count_stream_bytes(&self) -> usize {
        let lengths = self
            .annotations
            .iter()
            .map(|annotation| match &annotation.source {
                AppearanceSource::Stored(form) => form.content.len(),
                AppearanceSource::Generated(_) => 0,
            });
        self.content.content.len() + lengths.sum::<usize>()
    }
}

/// How a page's user space is cropped and rotated for display.
#[derive(Clone, Copy)]
pub(super) struct PageFrame {
    pub media_box: Rect,
    pub crop_box: Rect,
    /// Clockwise degrees: 0, 90, 180 or 270.
    pub rotation: i64,
}

impl PageFrame {
    fn read(page: Node<'_>) -> Self {
        let is_usable = |rect: &Rect| -> bool { rect.size().min_side() >= MIN_PAGE_SIDE };
        let media_box = page.get_inherited("MediaBox", Node::get_rect);
        let media_box = media_box.filter(is_usable).unwrap_or(LETTER_MEDIA_BOX);
        let crop_box = page.get_inherited("CropBox", Node::get_rect);
        let crop_box = crop_box
            .map(|rect| rect.intersect(media_box))
            .filter(is_usable);
        let rotation = page.get_inherited("Rotate", Node::get_integer);
        Self {
            media_box,
            crop_box: crop_box.unwrap_or(media_box),
            rotation: rotation
                .filter(|degrees| degrees % 90 == 0)
                .unwrap_or(0)
                .rem_euclid(360),
        }
    }

    pub(super) fn get_displayed_size(self) -> PageSize {
        let displayed = rotate_counterclockwise(-self.rotation).transform_rect_bbox(self.crop_box);
        PageSize {
            width: displayed.width(),
            height: displayed.height(),
        }
    }

    /// Maps user space to the displayed page, measured from its bottom left corner.
    pub(super) fn get_display_transform(self) -> Affine {
        let rotation = rotate_counterclockwise(-self.rotation);
        rotation.then_translate(
            -rotation
                .transform_rect_bbox(self.crop_box)
                .origin()
                .to_vec2(),
        )
    }

    /// Returns the visible part of the user-space rectangle `rect` in fractions of the page.
    pub(super) fn convert_to_fractions(self, rect: Rect) -> crate::Rect {
        let size = self.get_displayed_size();
        let transform = flip_vertically(size.height) * self.get_display_transform();
        crate::Rect::from_points(
            transform.transform_rect_bbox(rect.intersect(self.crop_box)),
            size,
        )
    }
}

/// Returns an exact rotation in y-up coordinates. Only multiples of 90 `degrees` rotate.
pub(super) fn rotate_counterclockwise(degrees: i64) -> Affine {
    let (sine, cosine) = match degrees.rem_euclid(360) {
        90 => (1.0, 0.0),
        180 => (0.0, -1.0),
        270 => (-1.0, 0.0),
        _ => (0.0, 1.0),
    };
    Affine::new([cosine, sine, -sine, cosine, 0.0, 0.0])
}

pub(super) fn read_page(
    source: &Document,
    page_id: ObjectId,
    page_number: u32,
    layers: &Layers,
) -> Result<SourcePage, Refusal> {
    let object = source.objects.get(&page_id);
    let page = object
        .and_then(|object| Node::new(source, object))
        .ok_or(Refusal::Damaged)?;
    let frame = PageFrame::read(page);
    let resources_owner = page
        .list_ancestors()
        .find(|node| node.get_node("Resources").is_some());
    let resources = resources_owner.and_then(|node| node.get_raw("Resources").cloned());
    let resources = resources.unwrap_or_else(|| Dictionary::new().into());
    let content = read_content_stream(page)?;
    let mut annotations = Vec::new();
    let mut widgets = Vec::new();
    for annotation in list_visible_annotations(page, layers) {
        annotations.extend(flatten_annotation(annotation, frame)?);
        widgets
            .extend(Field::new(annotation).and_then(|field| field.to_widget(page_number, frame)));
    }
    Ok(SourcePage {
        frame,
        attributes: copy_attributes(page, frame),
        content: convert_to_form(content, frame.media_box, resources),
        annotations,
        widgets,
    })
}

fn copy_attributes(page: Node<'_>, frame: PageFrame) -> Dictionary {
    let mut attributes = page.copy_entries(&KEPT_PAGE_KEYS);
    attributes.set("MediaBox", create_rect_array(frame.media_box));
    attributes.set("CropBox", create_rect_array(frame.crop_box));
    attributes.set("Rotate", frame.rotation);
    attributes
}
