//! Converts drawings to Form XObjects.

use std::collections::HashMap;

use lopdf::{Dictionary, Document, Object, ObjectId, Stream, dictionary};

use super::paint::paint_pages;
use super::{Color, Drawing, flip_vertically};
use crate::objects::{Importer, convert_to_form, create_stream, format_xobject_call};
use crate::{InkImage, PdfError};

/// The side in pixels of the solid image that an ink mask cuts the strokes from.
const INK_SWATCH_SIDE_PX: u8 = 2;

/// Returns one Form XObject for each drawing, with its origin at the drawing's bottom left. Fonts
/// and images are added to `target`, once for all the drawings.
pub(crate) fn convert_to_forms(
    drawings: &[Drawing],
    target: &mut Document,
) -> Result<Vec<Stream>, PdfError> {
    let painted = Document::load_mem(&paint_pages(drawings)?)?;
    let pages: Vec<(Vec<u8>, Dictionary)> = painted
        .page_iter()
        .map(|page_id| read_page(&painted, page_id))
        .collect::<lopdf::Result<_>>()?;
    let mut importer = Importer::new(painted, HashMap::new());
    let mut embedded_inks = EmbeddedInks::default();
    let mut forms = Vec::new();
    for (drawing, (content, resources)) in drawings.iter().zip(pages) {
        let mut resources = importer.import_object(resources.into(), target);
        let ink_calls =
            embedded_inks.add_to_resources(drawing, resources.as_dict_mut()?, target)?;
        let content = [b"q\n", content.as_slice(), b"\nQ\n", ink_calls.as_bytes()].concat();
        let stream = create_stream(Dictionary::new(), &content)?;
        forms.push(convert_to_form(stream, drawing.size.to_rect(), resources));
    }
    Ok(forms)
}

fn read_page(document: &Document, page_id: ObjectId) -> lopdf::Result<(Vec<u8>, Dictionary)> {
    let resources = document.get_dict_in_dict(document.get_dictionary(page_id)?, b"Resources")?;
    Ok((document.get_page_content(page_id), resources.clone()))
}

#[derive(Default)]
struct EmbeddedInks {
    image_ids: Vec<(InkImage, ObjectId)>,
}

impl EmbeddedInks {
    /// Names the ink images of `drawing` in `resources` and returns the operators that draw them.
    fn add_to_resources(
        &mut self,
        drawing: &Drawing,
        resources: &mut Dictionary,
        target: &mut Document,
    ) -> Result<String, PdfError> {
        let existing = resources.get(b"XObject").and_then(Object::as_dict);
        let mut xobjects = existing.cloned().unwrap_or_default();
        let mut calls = String::new();
        for (placement, image) in &drawing.inks {
            let image_id = self.embed_once(image, target)?;
            let name = format!("Ink{}", image_id.0);
            let transform =
                flip_vertically(drawing.size.height) * *placement * flip_vertically(1.0);
            calls += &format_xobject_call(&name, transform);
            xobjects.set(name, image_id);
        }
        resources.set("XObject", xobjects);
        Ok(calls)
    }

    fn embed_once(
        &mut self,
        image: &InkImage,
        target: &mut Document,
    ) -> Result<ObjectId, PdfError> {
        if let Some((_, id)) = self.image_ids.iter().find(|(known, _)| known == image) {
            return Ok(*id);
        }
        let mask_id = target.add_object(create_mask(image)?);
        let id = target.add_object(create_swatch(mask_id));
        self.image_ids.push((image.clone(), id));
        Ok(id)
    }
}

fn create_mask(image: &InkImage) -> Result<Stream, PdfError> {
    /// Each row starts with its own PNG filter type.
    const PNG_PREDICTOR: u8 = 15;
    let (width, height) = image.read_dimensions()?;
    let mut mask = create_image_dictionary(width, height, "DeviceGray");
    mask.set("Filter", "FlateDecode");
    mask.set(
        "DecodeParms",
        dictionary! { "Predictor" => PNG_PREDICTOR, "Columns" => width },
    );
    Ok(Stream::new(mask, image.read_compressed_rows()))
}

fn create_swatch(mask_id: ObjectId) -> Stream {
    let side = INK_SWATCH_SIDE_PX;
    let mut swatch = create_image_dictionary(side.into(), side.into(), "DeviceRGB");
    swatch.set("SMask", mask_id);
    Stream::new(swatch, Color::INK.rgb.repeat((side * side).into()))
}

fn create_image_dictionary(width: u32, height: u32, color_space: &str) -> Dictionary {
    dictionary! {
        "Type" => "XObject",
        "Subtype" => "Image",
        "Width" => width,
        "Height" => height,
        "ColorSpace" => color_space,
        "BitsPerComponent" => 8,
    }
}
