use curbsign_pdf::{ParsedPdf, PdfError};
use curbsign_samples::create_purchase_offer;
use curbsign_samples::fixtures::{create_grainy_scan, create_text_pages};

use crate::support::{create_page, decode_webp, find_area, is_drawn, normalize_upload};

/// What 1.6 Mbit/s carries in 0.6 s.
const MAX_FIRST_PAGE_BYTES: usize = 120_000;

fn render_first_page(upload: Vec<u8>) -> Vec<u8> {
    let pdf = ParsedPdf::open(normalize_upload(upload).bytes).unwrap();
    pdf.render_webp(1, 800, &[]).unwrap()
}

#[test]
fn text_pages_and_scans_are_small_enough_for_a_slow_connection() {
    for upload in [create_purchase_offer(3), create_grainy_scan()] {
        let webp = render_first_page(upload);

        assert_eq!(decode_webp(&webp).dimensions(), (800, 1035));
        assert!(webp.len() < MAX_FIRST_PAGE_BYTES, "{} bytes", webp.len());
    }
}

#[test]
fn chinese_text_in_a_font_that_is_not_embedded_is_shown() {
    let collection = "/CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 4 >>";
    let descriptor = "/FontDescriptor << /FontName /STSong-Light /Flags 4 >>";
    let descendant =
        format!("/Subtype /CIDFontType0 /BaseFont /STSong-Light {collection} {descriptor}");
    let font =
        format!("/Subtype /Type0 /Encoding /UniGB-UCS2-H /DescendantFonts [<< {descendant} >>]");
    let resources = format!("/Resources << /Font << /Song << {font} >> >> >>");

    // U+4E00 is one horizontal stroke, which no placeholder box resembles.
    let webp = render_first_page(create_page(
        &resources,
        "BT /Song 100 Tf 72 600 Td <4E00> Tj ET",
    ));

    let stroke = find_area(&decode_webp(&webp), is_drawn).unwrap();
    assert!(stroke.width() > 5.0 * stroke.height(), "{stroke:?}");
}

#[test]
fn extreme_page_shapes_render_within_bounds() {
    for (size, expected) in [("10 14400", (4, 6000)), ("14400 3", (800, 1))] {
        let webp = render_first_page(create_page(&format!("/MediaBox [0 0 {size}]"), ""));

        assert_eq!(decode_webp(&webp).dimensions(), expected);
    }
}

#[test]
fn page_outside_the_document_is_an_error() {
    let pdf = ParsedPdf::open(create_text_pages(1)).unwrap();

    for page in [0, 2] {
        assert!(matches!(
            pdf.render_webp(page, 800, &[]),
            Err(PdfError::PageOutOfRange { .. })
        ));
    }
}
