//! Finds the shapes of a rectified page and erases them, which leaves the text.

mod banners;
mod graphics;
mod leaders;
mod outlines;
mod shading;
mod strokes;

use curbsign_pdf::content::{Shape, ShapeKind};
use image::GrayImage;

use crate::lighting::Ink;
use crate::raster::PixelBox;
pub use banners::invert_banners;

#[derive(Clone, Copy)]
pub struct PixelShape {
    pub kind: ShapeKind,
    pub bounds: PixelBox,
}

impl PixelShape {
    fn new(kind: ShapeKind, bounds: PixelBox) -> Self {
        Self { kind, bounds }
    }

    /// Like extracted rules, converted rules have no thickness.
    pub fn to_shape(self) -> Shape {
        let mut bounds = self.bounds.to_bounds();
        let (center_x, center_y) = (bounds.center_x(), bounds.center_y());
        match self.kind {
            ShapeKind::HorizontalRule => (bounds.top, bounds.bottom) = (center_y, center_y),
            ShapeKind::VerticalRule => (bounds.left, bounds.right) = (center_x, center_x),
            _ => {}
        }
        Shape {
            kind: self.kind,
            bounds,
        }
    }
}

/// Returns the shapes, and the bounds of the glyphs that remain in `ink`.
pub fn extract_shapes(ink: &mut Ink, background: &GrayImage) -> (Vec<PixelShape>, Vec<PixelBox>) {
    let mut shaded_boxes = shading::find_shaded_boxes(background);
    for shaded_box in &shaded_boxes {
        shading::erase_halftone(ink, shaded_box.bounds);
    }
    // Ovals precede strokes, because their flat arcs would pass for rules.
    let (mut shapes, rectangles) = outlines::extract_outlines(ink);
    let original_darkness = ink.darkness.clone();
    let strokes = strokes::extract_strokes(ink);
    let (boxes, strokes) = outlines::extract_boxes(ink, &rectangles, strokes);
    let components = ink.find_components();
    let (rules, components) =
        leaders::extract_rules(ink, &original_darkness, strokes.horizontal, components);
    let (graphics, glyphs) = graphics::extract_graphics(ink, components);
    for (kind, boxes) in [
        (ShapeKind::Box, boxes),
        (ShapeKind::HorizontalRule, rules),
        (ShapeKind::VerticalRule, strokes.vertical),
        (ShapeKind::Graphic, graphics),
    ] {
        shapes.extend(
            boxes
                .into_iter()
                .map(|bounds| PixelShape::new(kind, bounds)),
        );
    }
    shaded_boxes.retain(|shaded_box| {
        !rectangles
            .iter()
            .any(|&outlined| shading::are_coincident(shaded_box.bounds, outlined))
    });
    for shaded_box in shaded_boxes {
        shapes.retain(|shape| !shading::is_outline_fragment(shape.bounds, shaded_box.bounds));
        shapes.push(shaded_box);
    }
    (shapes, glyphs)
}
