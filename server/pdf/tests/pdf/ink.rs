use std::io::Cursor;

use curbsign_pdf::{InkError, InkImage};
use curbsign_samples::fixtures::{create_ink_png, create_signature_png};
use image::{GrayImage, ImageFormat, Luma, RgbaImage};

fn is_stroke(x: u32, y: u32) -> bool {
    (30..130).contains(&x) && (10..50).contains(&y)
}

fn create_opaque_png(is_ink: fn(u32, u32) -> bool) -> Vec<u8> {
    let image = GrayImage::from_fn(200, 100, |x, y| Luma([if is_ink(x, y) { 0 } else { 255 }]));
    let mut png = Cursor::new(Vec::new());
    image.write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

fn decode_stored(upload: &[u8]) -> RgbaImage {
    let ink = InkImage::from_upload(upload).unwrap();
    image::load_from_memory(ink.as_png()).unwrap().into_rgba8()
}

#[test]
fn upload_is_cropped_to_its_strokes() {
    let stored = decode_stored(&create_ink_png(200, 100, is_stroke));

    assert_eq!(stored.dimensions(), (100, 40));
    assert_eq!(stored.get_pixel(0, 0).0, [0x16, 0x24, 0x5c, 0xff]);
}

#[test]
fn black_on_white_gives_the_same_ink_as_a_transparent_background() {
    let transparent = InkImage::from_upload(&create_ink_png(200, 100, is_stroke)).unwrap();

    assert_eq!(
        InkImage::from_upload(&create_opaque_png(is_stroke)),
        Ok(transparent)
    );
}

#[test]
fn large_strokes_are_scaled_down_in_proportion() {
    let stored = decode_stored(&create_ink_png(2400, 60, |_, _| true));

    assert_eq!(stored.dimensions(), (1200, 30));
}

#[test]
fn transparent_or_white_image_is_blank() {
    for png in [
        create_ink_png(200, 100, |_, _| false),
        create_opaque_png(|_, _| false),
    ] {
        assert_eq!(InkImage::from_upload(&png), Err(InkError::Blank));
    }
}

#[test]
fn truncated_png_or_other_data_is_invalid() {
    let png = create_signature_png(3);

    for bytes in [&png[..png.len() / 2], b"GIF89a", b""] {
        assert_eq!(InkImage::from_upload(bytes), Err(InkError::Invalid));
    }
}

#[test]
fn too_many_pixels_or_bytes_are_too_large() {
    for bytes in [
        create_ink_png(2401, 1, |_, _| true),
        vec![0; 1024 * 1024 + 1],
    ] {
        assert_eq!(InkImage::from_upload(&bytes), Err(InkError::TooLarge));
    }
}
