use curbsign_samples::fixtures::PdfBuilder;

use crate::readers::{read_output, render_with_poppler};
use crate::support::{
    ANNOTATION_AREA, Area, SealedDocument, assert_inside, assert_same_area, create_page, find_area,
    get_pixel, is_black, is_drawn, is_red,
};

fn format_annotation(entries: &str) -> String {
    format!("/Annots [<< /Type /Annot /Rect [100 600 300 620] {entries} >>]")
}

fn seal_annotation(entries: &str) -> SealedDocument {
    SealedDocument::new(create_page(&format_annotation(entries), ""))
}

#[track_caller]
fn assert_drawn_as_in_upload(upload: Vec<u8>) {
    let expected = find_area(&render_with_poppler(&upload, 1), is_drawn).unwrap();
    assert_same_area(
        SealedDocument::new(upload).find_drawn_area(1).unwrap(),
        expected,
    );
}

#[test]
fn stored_appearances_of_strike_out_free_text_and_ink_stay_visible() {
    for subtype in ["StrikeOut", "FreeText", "Ink"] {
        let mut builder = PdfBuilder::default();
        let appearance = builder.add_appearance("4 w 0 10 m 50 10 150 10 200 10 c S");
        builder.add_page(
            &format_annotation(&format!("/Subtype /{subtype} /AP << /N {appearance} >>")),
            "",
        );

        let drawn = SealedDocument::new(builder.build()).find_drawn_area(1);

        assert_same_area(drawn.unwrap(), Area::new(100.0, 180.0, 300.0, 184.0));
    }
}

#[test]
fn strike_out_without_appearance_crosses_the_marked_text() {
    for points in [
        "100 620 200 620 100 600 200 600",
        "100 600 200 600 200 620 100 620",
    ] {
        let document = seal_annotation(&format!("/Subtype /StrikeOut /QuadPoints [{points}]"));

        assert_same_area(
            document.find_drawn_area(1).unwrap(),
            Area::new(100.0, 181.2, 200.0, 182.8),
        );
    }
}

#[test]
fn free_text_without_appearance_shows_its_contents() {
    let document = seal_annotation("/Subtype /FreeText /Contents ($505,000) /DA (/Helv 11 Tf)");

    assert_eq!(document.extract_first_page_text(), "$505,000");
    assert_inside(document.find_drawn_area(1).unwrap(), ANNOTATION_AREA);
}

#[test]
fn callout_background_covers_only_its_text_box() {
    let document = seal_annotation(
        "/Subtype /FreeText /Contents (Fix) /C [1 0 0] /RD [120 0 0 0] /CL [101 610 220 610]",
    );

    assert_same_area(document.find_drawn_area(1).unwrap(), ANNOTATION_AREA);
    for render in document.render_both(1) {
        assert_inside(
            find_area(&render, is_red).unwrap(),
            Area {
                x0: 220.0,
                ..ANNOTATION_AREA
            },
        );
    }
}

#[test]
fn ink_without_appearance_follows_its_points_on_a_shifted_page() {
    let ink = format_annotation("/Subtype /Ink /C [0 0 0] /InkList [[110 605 150 615 190 605]]");

    assert_drawn_as_in_upload(create_page(
        &format!("/MediaBox [50 300 500 700] {ink}"),
        "",
    ));
}

#[test]
fn other_markups_without_appearance_are_drawn_in_their_colour() {
    for entries in [
        "/Highlight",
        "/Underline",
        "/Squiggly",
        "/Square",
        "/Circle",
        "/Redact",
        "/Caret",
        "/Line /L [110 610 290 610] /LE [/None /OpenArrow]",
        "/Polygon /Vertices [110 602 200 618 290 602]",
        "/PolyLine /Vertices [110 602 200 618 290 602]",
        "/Text /Contents (See the addendum)",
        "/Stamp /Name /Approved",
    ] {
        for render in seal_annotation(&format!("/C [1 0 0] /Subtype {entries}")).render_both(1) {
            assert_inside(find_area(&render, is_red).expect(entries), ANNOTATION_AREA);
        }
    }
}

#[test]
fn highlight_leaves_the_text_below_it_readable() {
    let highlight = format_annotation("/Subtype /Highlight /C [1 1 0]");

    let document = SealedDocument::new(create_page(&highlight, "150 605 20 10 re f"));

    for render in document.render_both(1) {
        assert!(is_black(get_pixel(&render, 160.0, 182.0)));
        assert_eq!(get_pixel(&render, 250.0, 182.0), [255, 255, 0]);
    }
}

#[test]
fn appearance_with_a_matrix_and_an_offset_box_fills_its_rect() {
    let mut builder = PdfBuilder::default();
    let appearance = builder.add_stream(
        "/BBox [10 20 50 60] /Matrix [0 2 -2 0 7 9]",
        "10 20 20 10 re f",
    );
    builder.add_page(
        &format_annotation(&format!("/Subtype /Stamp /AP << /N {appearance} >>")),
        "",
    );

    assert_drawn_as_in_upload(builder.build());
}

#[test]
fn no_rotate_annotation_stays_where_viewers_show_it() {
    for rotation in [90, 180, 270] {
        let mut builder = PdfBuilder::default();
        let appearance = builder.add_appearance("0 0 60 10 re f");
        let stamp = format_annotation(&format!("/Subtype /Stamp /F 16 /AP << /N {appearance} >>"));
        builder.add_page(&format!("/Rotate {rotation} {stamp}"), "");

        assert_drawn_as_in_upload(builder.build());
    }
}

#[test]
fn popups_and_plain_links_draw_nothing() {
    for entries in [
        "/Subtype /Popup /Contents (Note)",
        "/Subtype /Link /Contents (Website)",
    ] {
        assert_eq!(seal_annotation(entries).find_drawn_area(1), None);
    }
}

#[test]
fn scripts_and_actions_are_removed() {
    let mut builder = PdfBuilder::default();
    let script = builder.add_object("<< /S /JavaScript /JS (app.alert(1)) >>");
    builder.catalog_entries =
        format!("/OpenAction {script} /Names << /JavaScript << /Names [(a) {script}] >> >>");
    let link = format_annotation(&format!("/Subtype /Link /A {script}"));
    builder.add_page(&format!("/AA << /O {script} >> {link}"), "");

    let objects = read_output(
        "qpdf --json FILE",
        &SealedDocument::new(builder.build()).bytes,
    );

    assert!(objects.contains("/Catalog") && !objects.contains("JavaScript"));
}
