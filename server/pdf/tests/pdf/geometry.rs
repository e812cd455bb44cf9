use curbsign_pdf::{InkImage, Mark, MarkContent, PageSize, Rect, Rotation};
use curbsign_samples::fixtures::{
    PdfBuilder, create_ink_png, create_mixed_geometry_pages, create_rotated_pages,
};
use proptest::prelude::*;

use crate::readers::render_with_poppler;
use crate::support::{
    SealedDocument, TOLERANCE, assert_inside, assert_same_area, convert_to_area, create_page,
    create_seeded_config, find_area, get_pixel, is_drawn, normalize_upload,
};

const FIELD_RECT: Rect = Rect {
    x: 0.15,
    y: 0.7,
    w: 0.3,
    h: 0.05,
};

/// A frame twice as wide as high whose top left quarter is solid, which reveals a flip or a turn.
fn create_oriented_ink() -> MarkContent {
    let png = create_ink_png(200, 100, |x, y| (x < 100 && y < 50) || x >= 192 || y >= 92);
    MarkContent::Ink {
        image: InkImage::from_upload(&png).unwrap(),
        caption: None,
    }
}

fn assert_ink_is_upright_in_box(upload: Vec<u8>, rect: Rect) {
    assert_ink_is_upright_after_rotation(upload, rect, Rotation::NONE);
}

fn assert_ink_is_upright_after_rotation(upload: Vec<u8>, rect: Rect, rotation: Rotation) {
    let sizes = normalize_upload(upload.clone()).files.remove(0).pages;
    let rotations = (1..=sizes.len() as u32)
        .map(|page| (page, rotation))
        .collect();
    let content = create_oriented_ink();
    let marks = (1..=sizes.len() as u32).map(|page| Mark {
        page,
        rect,
        content: content.clone(),
    });
    let document = SealedDocument::with_rotations(upload, &rotations, marks.collect());

    for (page, size) in (1..).zip(sizes) {
        let size = rotation.rotate_size(size);
        let field = convert_to_area(rect, (size.width, size.height));
        for render in document.render_both(page) {
            let ink = find_area(&render, is_drawn).expect("the page shows no ink");
            assert_inside(ink, field);
            assert!(
                (ink.y1 - field.y1).abs() < TOLERANCE,
                "{ink:?} does not rest on {field:?}"
            );
            assert!(
                (ink.width() / 2.0 - ink.height()).abs() < TOLERANCE,
                "{ink:?} is distorted"
            );
            let solid_quarters =
                [(0.25, 0.25), (0.75, 0.25), (0.25, 0.7), (0.75, 0.7)].map(|(x, y)| {
                    is_drawn(get_pixel(
                        &render,
                        ink.x0 + x * ink.width(),
                        ink.y0 + y * ink.height(),
                    ))
                });
            assert_eq!(solid_quarters, [true, false, false, false], "page {page}");
        }
    }
}

#[test]
fn ink_is_upright_on_rotated_pages() {
    assert_ink_is_upright_in_box(create_rotated_pages(), FIELD_RECT);
}

#[test]
fn ink_is_upright_on_cropped_shifted_and_mixed_size_pages() {
    assert_ink_is_upright_in_box(create_mixed_geometry_pages(), FIELD_RECT);
}

#[test]
fn ink_is_upright_on_pages_that_were_rotated_after_upload() {
    let rotation = Rotation::from_quarter_turns(3);
    assert_ink_is_upright_after_rotation(create_mixed_geometry_pages(), FIELD_RECT, rotation);
}

#[test]
fn unclosed_graphics_state_does_not_move_or_clip_ink() {
    let upload = create_page("", "0.5 0 0 0.5 0 0 cm q 0 0 10 10 re W n q");
    assert_ink_is_upright_in_box(upload, FIELD_RECT);
}

#[test]
fn extra_state_restore_does_not_move_ink() {
    assert_ink_is_upright_in_box(create_page("", "Q Q 0.5 0 0 0.5 90 90 cm"), FIELD_RECT);
}

#[test]
fn invalid_boxes_and_rotations_fall_back_as_in_viewers() {
    let mut builder = PdfBuilder::default();
    for entries in [
        "/MediaBox [612 792 0 0]",
        "/MediaBox [0 0 0 0]",
        "/CropBox [-50 -50 900 900]",
        "/CropBox [700 800 900 900]",
        "/Rotate 45",
        "/Rotate -180",
    ] {
        builder.add_page(entries, "");
    }
    let upload = builder.build();

    let letter = PageSize {
        width: 612.0,
        height: 792.0,
    };
    assert_eq!(normalize_upload(upload.clone()).files[0].pages, [letter; 6]);
    assert_ink_is_upright_in_box(upload, FIELD_RECT);
}

prop_compose! {
    /// Page entries whose crop box always contains the square from (150, 150) to (200, 200).
    fn generate_page_entries()(
        (left, bottom) in (-200..100, -200..100),
        (right, top) in (260..700, 260..700),
        margins in prop::array::uniform4(0..50),
        quarter_turns in -4..8,
    ) -> String {
        let [x0, y0, x1, y1] = [left + margins[0], bottom + margins[1], right - margins[2], top - margins[3]];
        let rotation = quarter_turns * 90;
        format!("/MediaBox [{left} {bottom} {right} {top}] /CropBox [{x0} {y0} {x1} {y1}] /Rotate {rotation}")
    }
}

proptest! {
    #![proptest_config(create_seeded_config(16))]

    #[test]
    fn ink_is_upright_in_any_box_on_any_page(
        entries in generate_page_entries(),
        (x, y, w, h) in (0.0..0.6, 0.0..0.8, 0.2..0.4, 0.1..0.2),
    ) {
        assert_ink_is_upright_in_box(create_page(&entries, ""), Rect { x, y, w, h });
    }

    #[test]
    fn widget_rect_is_where_viewers_show_the_widget(entries in generate_page_entries()) {
        let mut builder = PdfBuilder::default();
        let solid = builder.add_appearance("0 0 200 20 re f");
        let widget = format!("/Subtype /Widget /FT /Tx /Rect [150 160 200 180] /AP << /N {solid} >>");
        let widget = builder.add_object(format!("<< {widget} >>"));
        builder.add_page(&format!("{entries} /Annots [{widget}]"), "");
        let upload = builder.build();
        let expected = find_area(&render_with_poppler(&upload, 1), is_drawn).unwrap();

        let file = normalize_upload(upload.clone()).files.remove(0);

        let page_size = (file.pages[0].width, file.pages[0].height);
        assert_same_area(convert_to_area(file.widgets[0].rect, page_size), expected);
        assert_same_area(SealedDocument::new(upload).find_drawn_area(1).unwrap(), expected);
    }
}
