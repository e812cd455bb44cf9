use curbsign_pdf::{PageRotations, PdfError, Rotation, rotate_pages};
use curbsign_samples::fixtures::{PdfBuilder, create_text_pages};

use crate::readers::{extract_page_text, read_output};
use crate::support::{
    ANNOTATION_AREA, SealedDocument, assert_same_area, convert_to_area, convert_to_rect,
    create_page, normalize_upload,
};

const RIGHT_TURN: Rotation = Rotation::from_quarter_turns(1);
/// Fills `ANNOTATION_AREA`.
const RECTANGLE: &str = "100 600 200 20 re f";

fn seal_rotated(upload: Vec<u8>, page: u32, rotation: Rotation) -> SealedDocument {
    SealedDocument::with_rotations(upload, &[(page, rotation)].into(), Vec::new())
}

#[test]
fn content_moves_as_rotate_rect_predicts() {
    for (quarter_turns, size) in [
        (1, (792.0, 612.0)),
        (2, (612.0, 792.0)),
        (3, (792.0, 612.0)),
    ] {
        let rotation = Rotation::from_quarter_turns(quarter_turns);

        let document = seal_rotated(create_page("", RECTANGLE), 1, rotation);

        let expected = rotation.rotate_rect(convert_to_rect(ANNOTATION_AREA));
        assert_same_area(
            document.find_drawn_area(1).unwrap(),
            convert_to_area(expected, size),
        );
    }
}

#[test]
fn other_pages_are_not_rotated() {
    let mut builder = PdfBuilder::default();
    builder.add_page("", RECTANGLE);
    builder.add_page("", RECTANGLE);

    let document = seal_rotated(builder.build(), 2, RIGHT_TURN);

    assert_same_area(document.find_drawn_area(1).unwrap(), ANNOTATION_AREA);
}

#[test]
fn text_of_a_rotated_page_stays_selectable() {
    let document = seal_rotated(create_text_pages(1), 1, RIGHT_TURN);

    assert!(extract_page_text(&document.bytes, 1).contains("Clause on page 1"));
}

#[test]
fn rotated_page_keeps_its_group_and_user_unit() {
    let upload = create_page("/UserUnit 1.5 /Group << /S /Transparency /I true >>", "");

    let document = seal_rotated(upload, 1, RIGHT_TURN);

    let json = read_output("qpdf --json FILE", &document.bytes);
    assert!(json.contains(r#""/UserUnit": 1.5"#) && json.contains(r#""/I": true"#));
}

#[test]
fn pdf_without_rotations_is_unchanged() {
    let pdf = normalize_upload(create_text_pages(1)).bytes;

    assert_eq!(
        rotate_pages(pdf.clone(), &PageRotations::new()).unwrap(),
        pdf
    );
}

#[test]
fn page_out_of_range_is_an_error() {
    let pdf = normalize_upload(create_text_pages(1)).bytes;

    let result = rotate_pages(pdf, &[(2, RIGHT_TURN)].into());

    assert!(matches!(result, Err(PdfError::PageOutOfRange { .. })));
}
