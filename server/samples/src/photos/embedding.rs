//! Builds a PDF with one JPEG per page.

use image::GrayImage;
use image::codecs::jpeg::JpegEncoder;
use lopdf::{Dictionary, Document, Object, Stream, dictionary};

use crate::form::{Area, FormPage, build_form};

const JPEG_QUALITY: u8 = 70;

/// `frame` must be centred vertically, so that it is the same in PDF coordinates.
pub fn embed_photos(photos: impl ExactSizeIterator<Item = GrayImage>, frame: Area) -> Vec<u8> {
    let empty_form = build_form(vec![FormPage::default(); photos.len()]);
    let mut document = Document::load_mem(&empty_form).expect("`build_form` writes a valid PDF");
    let Area {
        left,
        top,
        width,
        height,
    } = frame;
    let content = format!("{width:.3} 0 0 {height:.3} {left:.3} {top:.3} cm /Photo Do");
    let content_id = document.add_object(Stream::new(Dictionary::new(), content.into_bytes()));
    for (page_id, photo) in document.get_pages().into_values().zip(photos) {
        let photo_id = document.add_object(encode_photo(&photo));
        let page = document
            .get_dictionary_mut(page_id)
            .expect("the page exists");
        page.set("Contents", content_id);
        page.set(
            "Resources",
            dictionary! { "XObject" => dictionary! { "Photo" => photo_id } },
        );
    }
    let mut bytes = Vec::new();
    document
        .save_to(&mut bytes)
        .expect("writing to a Vec cannot fail");
    bytes
}

fn encode_photo(photo: &GrayImage) -> Object {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
        .encode_image(photo)
        .expect("the photo is within JPEG's size limit");
    let dictionary = dictionary! {
        "Type" => "XObject",
        "Subtype" => "Image",
        "Width" => photo.width(),
        "Height" => photo.height(),
        "ColorSpace" => "DeviceGray",
        "BitsPerComponent" => 8,
        "Filter" => "DCTDecode",
    };
    Stream::new(dictionary, jpeg).into()
}
