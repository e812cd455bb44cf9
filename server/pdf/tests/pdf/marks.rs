use curbsign_pdf::{Mark, MarkContent, PdfError, stamp_pdf};
use curbsign_samples::fixtures::create_text_pages;
use proptest::prelude::*;

use crate::deal::create_signature;
use crate::readers::{assert_well_formed, count_pages, extract_page_text};
use crate::support::{
    Area, SealedDocument, assert_inside, assert_same_area, create_mark, create_page,
    create_seeded_config, normalize_upload,
};

const FIELD: Area = Area::new(100.0, 400.0, 300.0, 424.0);
const CAPTION: &str = "E-signed Jan 10, 2026, 9:14 PM EST";

fn seal_mark(area: Area, content: MarkContent) -> SealedDocument {
    SealedDocument::with_marks(create_page("", ""), vec![create_mark(area, content)])
}

#[test]
fn strike_crosses_its_box_at_half_height() {
    let drawn = seal_mark(FIELD, MarkContent::Strike).find_drawn_area(1);

    assert_same_area(drawn.unwrap(), Area::new(100.0, 411.4, 300.0, 412.6));
}

#[test]
fn check_fills_the_centred_square() {
    let document = seal_mark(Area::new(100.0, 400.0, 300.0, 500.0), MarkContent::Check);

    assert_same_area(
        document.find_drawn_area(1).unwrap(),
        Area::new(159.0, 414.0, 241.0, 486.0),
    );
}

#[test]
fn markup_text_grows_to_its_box_and_breaks_only_at_line_feeds() {
    let document = seal_mark(
        Area::new(100.0, 400.0, 500.0, 496.0),
        MarkContent::MarkupText("HH HH\nH".into()),
    );

    // Two lines of 1.2 em in 96 pt make the font 40 pt, whose capitals are 29 pt high.
    let drawn = document.find_drawn_area(1).unwrap();
    assert_same_area(drawn, Area::new(103.5, 409.5, 226.5, 486.6));
}

#[test]
fn date_in_a_narrow_box_shrinks_on_one_line() {
    let field = Area::new(100.0, 400.0, 155.0, 430.0);

    let document = seal_mark(field, MarkContent::FieldText("Sep 28, 2026".into()));

    assert_inside(
        document.find_drawn_area(1).unwrap(),
        Area { y0: 419.0, ..field },
    );
}

#[test]
fn long_text_wraps_over_the_height_of_its_box() {
    let text = "Seller leaves the washer, the dryer and the garden shed. ".repeat(3);

    let document = seal_mark(
        Area::new(100.0, 400.0, 300.0, 450.0),
        MarkContent::FieldText(text),
    );

    assert!(document.find_drawn_area(1).unwrap().height() > 40.0);
}

#[test]
fn names_in_any_script_are_drawn_and_extractable_on_the_page() {
    for name in [
        "王秀英",
        "Nguyễn Thị Hương",
        "محمد",
        "Zoë O'Neil",
        "김민준",
        "ਹਰਪ੍ਰੀਤ",
        "שרה",
        "Ольга",
    ] {
        let document = seal_mark(FIELD, MarkContent::FieldText(name.into()));

        assert!(document.extract_first_page_text().contains(name), "{name}");
        assert_inside(document.find_drawn_area(1).unwrap(), FIELD);
    }
}

#[test]
fn direction_marks_in_a_date_are_not_written_as_code_points() {
    let document = seal_mark(
        FIELD,
        MarkContent::FieldText("١٠\u{200F}/٠١\u{200F}/٢٠٢٦".into()),
    );

    assert!(!document.extract_first_page_text().contains("U+"));
    assert_inside(document.find_drawn_area(1).unwrap(), FIELD);
}

#[test]
fn character_without_a_glyph_is_written_as_its_code_point() {
    let document = seal_mark(FIELD, MarkContent::FieldText("Lot \u{10FFFD}".into()));

    assert_eq!(document.extract_first_page_text(), "Lot [U+10FFFD]");
}

#[test]
fn empty_values_and_boxes_without_area_still_seal() {
    let point = Area::new(50.0, 50.0, 50.0, 50.0);
    let signature = MarkContent::Ink {
        image: create_signature(2),
        caption: Some(CAPTION.into()),
    };
    let mut marks = vec![
        create_mark(point, signature),
        create_mark(point, MarkContent::Check),
    ];
    for (area, text) in [
        (FIELD, ""),
        (FIELD, " \n"),
        (FIELD, "\u{200D}\u{0}"),
        (point, "Text"),
        (point, ""),
    ] {
        marks.push(create_mark(area, MarkContent::FieldText(text.into())));
        marks.push(create_mark(area, MarkContent::MarkupText(text.into())));
    }

    let document = SealedDocument::with_marks(create_text_pages(1), marks);

    assert!(
        document
            .extract_first_page_text()
            .contains("Clause on page 1")
    );
}

#[test]
fn stamped_copy_keeps_the_page_text_selectable() {
    let normalized = normalize_upload(create_text_pages(2));
    let mark = Mark {
        page: 2,
        ..create_mark(FIELD, MarkContent::FieldText("Unit 4".into()))
    };

    let stamped = stamp_pdf(&normalized.bytes, &[mark]).unwrap();

    assert_well_formed(&stamped);
    assert_eq!(extract_page_text(&stamped, 1), "Clause on page 1");
    assert_eq!(extract_page_text(&stamped, 2), "Clause on page 2 Unit 4");
}

#[test]
fn stamping_no_marks_adds_no_page() {
    let stamped = stamp_pdf(&normalize_upload(create_text_pages(2)).bytes, &[]).unwrap();

    assert_well_formed(&stamped);
    assert_eq!(count_pages(&stamped), 2);
}

#[test]
fn mark_on_a_missing_page_is_an_error() {
    let mark = Mark {
        page: 3,
        ..create_mark(FIELD, MarkContent::Check)
    };

    let result = stamp_pdf(&normalize_upload(create_text_pages(2)).bytes, &[mark]);

    assert!(matches!(
        result,
        Err(PdfError::PageOutOfRange {
            page: 3,
            page_count: 2
        })
    ));
}

#[test]
fn stamping_an_upload_that_was_not_normalized_is_an_error() {
    assert!(matches!(
        stamp_pdf(&create_text_pages(1), &[]),
        Err(PdfError::NotNormalized)
    ));
}

proptest! {
    #![proptest_config(create_seeded_config(16))]

    #[test]
    fn signature_and_caption_stay_inside_any_box(
        size in (50.0..320.0, 10.0..60.0),
        loop_count in 1..12_u32,
    ) {
        let field = Area::from_origin_size((100.0, 400.0), size);
        let image = create_signature(loop_count);

        let document = seal_mark(field, MarkContent::Ink { image, caption: Some(CAPTION.into()) });

        assert_inside(document.find_drawn_area(1).unwrap(), field);
        assert_eq!(document.extract_first_page_text(), CAPTION);
    }

    #[test]
    fn field_text_is_complete_and_inside_any_box(
        size in (60.0..400.0, 12.0..90.0),
        text in "([A-Za-z0-9$]{2,24} ){1,20}",
    ) {
        let field = Area::from_origin_size((100.0, 400.0), size);

        let document = seal_mark(field, MarkContent::FieldText(text.clone()));

        assert_inside(document.find_drawn_area(1).unwrap(), field);
        assert_eq!(document.extract_first_page_text().replace(' ', ""), text.replace(' ', ""));
    }
}
