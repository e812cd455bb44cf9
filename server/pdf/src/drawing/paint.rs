//! Writes the shapes and text of drawings with krilla, which subsets and embeds the fonts.

use hayro::kurbo::{self, Affine, BezPath, Cap, PathEl};
use krilla::color::rgb;
use krilla::geom::{PathBuilder, Point, Transform};
use krilla::num::NormalizedF32;
use krilla::page::PageSettings;
use krilla::paint::{Fill, LineCap, LineJoin, Stroke, StrokeDash};
use krilla::surface::Surface;
use krilla::{Document, SerializeSettings};

use super::{Color, Drawing, Item};
use crate::PdfError;
use crate::text::{TextBlock, get_embeddable_font};

/// Returns a PDF with one page for each drawing, without its ink and with uncompressed content.
pub(super) fn paint_pages(drawings: &[Drawing]) -> Result<Vec<u8>, PdfError> {
    let mut document = Document::new_with(SerializeSettings {
        compress_content_streams: false,
        xmp_metadata: false,
        enable_tagging: false,
        ..SerializeSettings::default()
    });
    for drawing in drawings {
        let size = drawing.size;
        let settings = PageSettings::from_wh(size.width as f32, size.height as f32)
            .ok_or_else(|| PdfError::Draw(format!("size {size} is not positive")))?;
        let mut page = document.start_page_with(settings);
        let mut surface = page.surface();
        for (transform, item) in &drawing.items {
            surface.push_transform(&convert_transform(*transform));
            let result = paint_item(&mut surface, item);
            surface.pop();
            result?;
        }
    }
    document
        .finish()
        .map_err(|error| PdfError::Draw(format!("{error:?}")))
}

fn paint_item(surface: &mut Surface<'_>, item: &Item) -> Result<(), PdfError> {
    surface.set_fill(None);
    surface.set_stroke(None);
    match item {
        Item::Fill(path, color) => {
            surface.set_fill(Some(create_fill(*color)));
            paint_path(surface, path);
        }
        Item::Stroke(path, stroke, color) => {
            surface.set_stroke(Some(convert_stroke(stroke, *color)));
            paint_path(surface, path);
        }
        Item::Text(block) => paint_text(surface, block)?,
    }
    Ok(())
}

fn paint_text(surface: &mut Surface<'_>, block: &TextBlock) -> Result<(), PdfError> {
    surface.set_fill(Some(create_fill(block.style.color)));
    for run in &block.runs {
        let font = get_embeddable_font(&run.font)
            .ok_or_else(|| PdfError::Draw("a font cannot be embedded".to_owned()))?;
        let origin = Point::from_xy(run.origin.x as f32, run.origin.y as f32);
        let font_size = block.style.font_size as f32;
        surface.draw_glyphs(origin, &run.glyphs, font, &block.text, font_size, false);
    }
    Ok(())
}

fn paint_path(surface: &mut Surface<'_>, path: &BezPath) {
    let mut builder = PathBuilder::new();
    for element in path.iter() {
        match element {
            PathEl::MoveTo(end) => builder.move_to(end.x as f32, end.y as f32),
            PathEl::LineTo(end) => builder.line_to(end.x as f32, end.y as f32),
            PathEl::QuadTo(control, end) => {
                builder.quad_to(
                    control.x as f32,
                    control.y as f32,
                    end.x as f32,
                    end.y as f32,
                );
            }
            PathEl::CurveTo(first, second, end) => builder.cubic_to(
                first.x as f32,
                first.y as f32,
                second.x as f32,
                second.y as f32,
                end.x as f32,
                end.y as f32,
            ),
            PathEl::ClosePath => builder.close(),
        }
    }
    if let Some(path) = builder.finish() {
        surface.draw_path(&path);
    }
}

fn convert_transform(transform: Affine) -> Transform {
    let [a, b, c, d, e, f] = transform.as_coeffs().map(|value| value as f32);
    Transform::from_row(a, b, c, d, e, f)
}

fn create_fill(color: Color) -> Fill {
    let [red, green, blue] = color.rgb;
    Fill {
        paint: rgb::Color::new(red, green, blue).into(),
        opacity: NormalizedF32::new(color.opacity as f32).unwrap_or(NormalizedF32::ONE),
        ..Fill::default()
    }
}

fn convert_stroke(stroke: &kurbo::Stroke, color: Color) -> Stroke {
    let Fill { paint, opacity, .. } = create_fill(color);
    let dashes: Vec<f32> = stroke
        .dash_pattern
        .iter()
        .map(|&dash| dash as f32)
        .collect();
    Stroke {
        paint,
        opacity,
        width: stroke.width as f32,
        line_cap: match stroke.start_cap {
            Cap::Butt => LineCap::Butt,
            Cap::Square => LineCap::Square,
            Cap::Round => LineCap::Round,
        },
        line_join: LineJoin::Round,
        dash: (!dashes.is_empty()).then_some(StrokeDash {
            array: dashes,
            offset: 0.0,
        }),
        ..Stroke::default()
    }
}
