use curbsign_pdf::WidgetKind;
use curbsign_samples::fixtures::{PRICE, PdfBuilder, create_filled_form};

use crate::support::{
    ANNOTATION_AREA, Area, SealedDocument, assert_inside, assert_same_area, find_area, is_red,
    normalize_upload,
};

const RECT: &str = "/Rect [100 600 300 620]";
const NEED_APPEARANCES: &str = "/NeedAppearances true";
const OLD_PRICE_CONTENT: &str = "BT /Helv 12 Tf 2 5 Td ($498,000) Tj ET";

fn seal_widget(form_entries: &str, widget_entries: &str) -> SealedDocument {
    seal_widget_with_appearance(form_entries, widget_entries, "")
}

/// `APPEARANCE` in `widget_entries` stands for a stream with `appearance_content`.
fn seal_widget_with_appearance(
    form_entries: &str,
    widget_entries: &str,
    appearance_content: &str,
) -> SealedDocument {
    let mut builder = PdfBuilder::default();
    let entries = widget_entries.replace("APPEARANCE", &builder.add_appearance(appearance_content));
    builder.add_form_page(form_entries, &[&format!("{RECT} {entries}")]);
    SealedDocument::new(builder.build())
}

fn seal_price(form_entries: &str, appearance_content: &str) -> SealedDocument {
    let entries = format!("/FT /Tx /V ({PRICE}) /AP << /N APPEARANCE >>");
    seal_widget_with_appearance(form_entries, &entries, appearance_content)
}

#[track_caller]
fn assert_shows_text(document: &SealedDocument, expected: &str) {
    assert_eq!(document.extract_first_page_text(), expected);
    assert_inside(document.find_drawn_area(1).unwrap(), ANNOTATION_AREA);
}

#[test]
fn price_and_checked_box_without_appearances_stay_visible() {
    let document = SealedDocument::new(create_filled_form());

    assert_eq!(document.extract_first_page_text(), PRICE);
    let from_price_to_check = Area::new(101.8, 176.5, 155.5, 289.2);
    assert_same_area(document.find_drawn_area(1).unwrap(), from_price_to_check);
}

#[test]
fn value_without_appearance_or_flag_stays_visible() {
    assert_shows_text(&seal_widget("", &format!("/FT /Tx /V ({PRICE})")), PRICE);
}

#[test]
fn stale_appearance_gives_way_to_the_stored_value() {
    assert_shows_text(&seal_price(NEED_APPEARANCES, OLD_PRICE_CONTENT), PRICE);
}

#[test]
fn appearance_is_kept_when_viewers_would_show_it() {
    assert_eq!(
        seal_price("", OLD_PRICE_CONTENT).extract_first_page_text(),
        "$498,000"
    );
}

#[test]
fn appearance_that_cannot_show_the_value_is_replaced() {
    for content in [
        "",
        "/Tx BMC EMC",
        "0 0 m 0 9 9 9 9 0 c S",
        "/Missing Do",
        "BT /Helv 12 Tf () Tj ET",
        "BT /Helv 0 Tf 2 5 Td ($512,000) Tj ET",
        "BT /Missing 12 Tf 2 5 Td ($512,000) Tj ET",
    ] {
        assert_shows_text(&seal_price("", content), PRICE);
    }
}

#[test]
fn appearance_whose_font_lacks_the_script_is_replaced() {
    let entries = "/FT /Tx /V <FEFF738B79C082F1> /AP << /N APPEARANCE >>";

    let document = seal_widget_with_appearance("", entries, "BT /Helv 12 Tf (???) Tj ET");

    assert_shows_text(&document, "王秀英");
}

#[test]
fn number_keeps_the_format_that_a_script_gave_it() {
    let entries =
        "/FT /Tx /V (498000) /AA << /F << /S /JavaScript /JS () >> >> /AP << /N APPEARANCE >>";

    let document = seal_widget_with_appearance(NEED_APPEARANCES, entries, OLD_PRICE_CONTENT);

    assert_shows_text(&document, "$498,000");
}

#[test]
fn values_are_read_in_every_form_that_writers_store() {
    for (entries, expected) in [
        ("/Parent << /FT /Tx /V (Inherited) >>", "Inherited"),
        ("/FT /Tx /V <FEFF738B79C082F1>", "王秀英"),
        ("/FT /Tx /V (Zo\\353)", "Zoë"),
        ("/FT /Tx /V (Zo\\303\\253)", "Zoë"),
        ("/FT /Tx /V 512000", "512000"),
        (
            "/FT /Tx /RV (<body><p>Fish &amp; <b>chips</b></p></body>)",
            "Fish & chips",
        ),
        ("/FT /Tx /Ff 4096 /V (First\\rSecond)", "First Second"),
        ("/FT /Tx /Ff 8192 /V (secret)", "******"),
        (
            "/FT /Ch /Ff 131072 /V (ON) /Opt [[(BC) (British Columbia)] [(ON) (Ontario)]]",
            "Ontario",
        ),
        (
            "/FT /Ch /V [(Washer) (Dryer)] /Opt [(Stove) (Washer) (Dryer)]",
            "Washer Dryer",
        ),
    ] {
        assert_shows_text(&seal_widget("", entries), expected);
    }
}

#[test]
fn value_takes_its_size_colour_and_alignment_from_the_field() {
    let document = seal_widget("/DA (/Helv 8 Tf 1 0 0 rg)", "/FT /Tx /Q 2 /V (HHHH)");

    for render in document.render_both(1) {
        assert_same_area(
            find_area(&render, is_red).unwrap(),
            Area::new(275.0, 179.0, 297.3, 185.0),
        );
    }
}

#[test]
fn long_value_shrinks_instead_of_being_clipped() {
    let value = "Lot 14, Plan 2207, together with the right of way over the lane to the north";

    assert_shows_text(
        &seal_widget("/DA (/Helv 14 Tf)", &format!("/FT /Tx /V ({value})")),
        value,
    );
}

#[test]
fn comb_field_spreads_its_characters_over_the_cells() {
    let document = seal_widget("", "/FT /Tx /Ff 16777216 /MaxLen 4 /V (2026)");

    assert!(document.find_drawn_area(1).unwrap().width() > 150.0);
}

#[test]
fn rotated_field_draws_its_value_along_the_rotation() {
    let mut builder = PdfBuilder::default();
    builder.add_form_page(
        "",
        &["/FT /Tx /V (48 Alder Lane) /MK << /R 90 >> /Rect [100 400 120 600]"],
    );

    let drawn = SealedDocument::new(builder.build())
        .find_drawn_area(1)
        .unwrap();

    assert_inside(drawn, Area::new(100.0, 300.0, 120.0, 392.0));
    assert!(drawn.height() > 70.0);
}

#[test]
fn checkbox_shows_the_state_that_it_holds() {
    let states = "/AP << /N << /Yes APPEARANCE >> >>";
    for (form_entries, entries, is_checked) in [
        ("", format!("/V /Yes /AS /Yes {states}"), true),
        ("", format!("/V /Yes {states}"), true),
        ("", format!("/V /Off /AS /Off {states}"), false),
        ("", format!("/V /No {states}"), false),
        (NEED_APPEARANCES, format!("/V /Yes /AS /Off {states}"), true),
        (NEED_APPEARANCES, format!("/V /1 /AS /Yes {states}"), true),
        ("", "/V /Yes".into(), true),
        ("", "/V /Off".into(), false),
    ] {
        let document = seal_widget_with_appearance(
            form_entries,
            &format!("/FT /Btn /T (box) {entries}"),
            "0 0 20 20 re f",
        );

        assert_eq!(
            document.find_drawn_area(1).is_some(),
            is_checked,
            "{form_entries} {entries}"
        );
    }
}

#[test]
fn only_the_selected_radio_button_is_drawn() {
    let mut builder = PdfBuilder::default();
    let group =
        builder.add_object("<< /FT /Btn /Ff 32768 /T (term) /V /Cash /Kids [5 0 R 6 0 R] >>");
    let selected = format!("/Parent {group} /AS /Cash {RECT}");
    let unselected = format!("/Parent {group} /AS /Off /Rect [100 500 120 520]");
    builder.add_form_page(NEED_APPEARANCES, &[&selected, &unselected]);

    let drawn = SealedDocument::new(builder.build()).find_drawn_area(1);

    assert_inside(drawn.unwrap(), ANNOTATION_AREA);
}

#[test]
fn hidden_field_stays_hidden() {
    for flags in [2, 32] {
        let document = seal_widget("", &format!("/FT /Tx /V (Internal note) /F {flags}"));

        assert_eq!(document.find_drawn_area(1), None);
    }
}

#[test]
fn widgets_are_recorded_for_detection() {
    let mut builder = PdfBuilder::default();
    let signature = format!("/FT /Sig /T (signature) {RECT}");
    let price = format!("/FT /Tx /T (price) /V ({PRICE}) {RECT}");
    builder.add_form_page("", &[&signature, &price]);

    let widgets = normalize_upload(builder.build()).files.remove(0).widgets;

    let summaries: Vec<_> = widgets
        .iter()
        .map(|widget| (widget.kind, widget.is_filled))
        .collect();
    assert_eq!(
        summaries,
        [(WidgetKind::Signature, false), (WidgetKind::Text, true)]
    );
}
