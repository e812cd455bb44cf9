use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{NaiveTime, TimeDelta};
use image::{ImageFormat, RgbaImage};
use serde_json::{Value, json};

use super::deal::{Deal, MARIA, SAM, build_field, get_column, merge_json};
use crate::support::TestResponse;

async fn send_with_fields(extra_fields: &[Value]) -> Deal {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(extra_fields).await;
    deal.send().await;
    deal
}

/// Submits Maria's signature and the fields with `extra_ids`.
async fn submit_ids(deal: &Deal, extra_ids: &[&str]) -> TestResponse {
    let fields: Vec<_> = ["maria"]
        .iter()
        .chain(extra_ids)
        .map(|id| json!({ "id": id }))
        .collect();
    deal.get_link(MARIA)
        .sign_with(json!({ "fields": fields }))
        .await
}

/// Submits Maria's signature and `text` in the field `note`.
async fn submit_note(deal: &Deal, text: &str) -> TestResponse {
    let fields = json!([{ "id": "maria" }, { "id": "note", "text": text }]);
    deal.get_link(MARIA)
        .sign_with(json!({ "fields": fields }))
        .await
}

fn encode_transparent_png(width: u32) -> String {
    let mut png = std::io::Cursor::new(Vec::new());
    RgbaImage::new(width, 40)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    BASE64_STANDARD.encode(png.get_ref())
}

#[tokio::test]
async fn acceptance_07_finish_needs_every_required_field() {
    let deal = send_with_fields(&[build_field("initials", "initials", 1)]).await;
    submit_ids(&deal, &[])
        .await
        .expect_error(422, "missing_field");
    assert_eq!(deal.get_party(MARIA).await["status"], "viewed");

    submit_ids(&deal, &["initials"]).await.expect_json();

    assert_eq!(deal.get_party(MARIA).await["status"], "signed");
}

#[tokio::test]
async fn optional_field_can_stay_empty() {
    let deal = send_with_fields(&[merge_json(
        build_field("a", "initials", 1),
        json!({ "required": false }),
    )])
    .await;
    submit_ids(&deal, &[]).await.expect_json();
    assert_eq!(deal.get_fields().await[2]["value"], Value::Null);
}

#[tokio::test]
async fn required_text_must_have_1_to_500_characters() {
    let deal = send_with_fields(&[build_field("note", "text", 1)]).await;
    for (text, code) in [
        ("  ".to_owned(), "missing_field"),
        ("x".repeat(501), "text_too_long"),
    ] {
        submit_note(&deal, &text).await.expect_error(422, code);
    }
}

#[tokio::test]
async fn choice_needs_exactly_one_option() {
    let build_option = |id, field_type| {
        merge_json(
            build_field(id, field_type, 1),
            json!({ "choiceGroup": "g" }),
        )
    };
    let deal = send_with_fields(&[
        build_option("yes", "checkbox"),
        build_option("no", "initials"),
    ])
    .await;
    submit_ids(&deal, &[])
        .await
        .expect_error(422, "invalid_choice");
    submit_ids(&deal, &["yes", "no"])
        .await
        .expect_error(422, "invalid_choice");
    submit_ids(&deal, &["yes"]).await.expect_json();
}

#[tokio::test]
async fn another_partys_field_is_refused() {
    let deal = Deal::create_sent().await;
    submit_ids(&deal, &["sam"])
        .await
        .expect_error(422, "unknown_field");
}

#[tokio::test]
async fn finish_needs_consent() {
    let deal = Deal::create_sent().await;
    deal.get_link(MARIA)
        .sign_with(json!({ "consent": false }))
        .await
        .expect_error(422, "consent_required");
}

#[tokio::test]
async fn blank_invalid_and_oversized_images_are_refused() {
    let deal = Deal::create_sent().await;
    let cases = [
        (encode_transparent_png(200), "blank_image"),
        (encode_transparent_png(5000), "image_too_large"),
        (BASE64_STANDARD.encode("<svg/>"), "invalid_image"),
    ];
    for (png, code) in cases {
        let signature = json!({ "signature": { "method": "drawn", "pngBase64": png } });
        deal.get_link(MARIA)
            .sign_with(signature)
            .await
            .expect_error(422, code);
    }
}

#[tokio::test]
async fn unused_initials_are_ignored() {
    let deal = Deal::create_sent().await;
    let initials = json!({ "initials": { "method": "drawn", "pngBase64": "unreadable" } });
    deal.get_link(MARIA).sign_with(initials).await.expect_json();
}

#[tokio::test]
async fn unused_initials_may_be_incomplete() {
    let deal = Deal::create_sent().await;
    for (address, initials) in [
        (MARIA, json!({})),
        (SAM, json!({ "method": "typed", "pngBase64": null })),
    ] {
        deal.get_link(address)
            .sign_with(json!({ "initials": initials }))
            .await
            .expect_json();
    }
}

#[tokio::test]
async fn date_is_the_signers_own_at_finish_whatever_the_client_says() {
    let deal = send_with_fields(&[build_field("date", "date", 1)]).await;
    let link = deal.get_link(MARIA);
    let fields = json!({ "fields": [{ "id": "maria" }, { "id": "date", "text": "Jan 1, 1999" }] });
    let submission = merge_json(link.build_submission().await, fields);
    let toronto_date = deal.app.context.now().date_naive() + TimeDelta::days(2);
    let utc_time =
        (toronto_date + TimeDelta::days(1)).and_time(NaiveTime::from_hms_opt(2, 30, 0).unwrap());
    deal.app.clock.set_time(utc_time.and_utc());

    link.post("/submit", submission).await.expect_json();

    assert_eq!(
        deal.get_fields().await[2]["value"],
        toronto_date.format("%b %-d, %Y").to_string()
    );
}

#[tokio::test]
async fn repeated_finish_succeeds_and_changes_nothing() {
    let deal = send_with_fields(&[build_field("note", "text", 1)]).await;
    deal.sign(MARIA).await;
    let earlier_state = (deal.get_fields().await, deal.get_detail().await);

    submit_note(&deal, "Changed").await.expect_json();

    assert_eq!(
        (deal.get_fields().await, deal.get_detail().await),
        earlier_state
    );
}

#[tokio::test]
async fn finish_from_a_page_loaded_earlier_keeps_the_other_signers_values() {
    let deal = Deal::create_sent().await;
    let link = deal.get_link(SAM);
    let submission = link.build_submission().await;
    deal.sign(MARIA).await;

    let session = link.post("/submit", submission).await.expect_json();

    assert_eq!(session["waitingFor"], json!([]));
    assert_eq!(
        get_column(&deal.get_fields().await, "value"),
        ["typed", "typed"]
    );
}

#[tokio::test]
async fn signed_event_records_disclosure_method_and_values_hash() {
    let deal = Deal::create_sent().await;
    deal.sign(MARIA).await;
    let metadata = &deal.list_events("signed").await[0]["metadata"];
    assert_eq!(
        metadata["disclosureVersion"],
        curbsign::web::DISCLOSURE_VERSION
    );
    assert_eq!(metadata["signatureMethod"], "typed");
    assert_eq!(metadata["valuesHash"].as_str().unwrap().len(), 64);
}

#[tokio::test]
async fn finish_needs_a_signature_even_if_none_is_required() {
    let deal = Deal::create_sent().await;
    deal.execute_sql("UPDATE fields SET required = FALSE")
        .await
        .unwrap();
    deal.get_link(MARIA)
        .sign_with(json!({ "fields": [] }))
        .await
        .expect_error(422, "missing_field");
}

#[tokio::test]
async fn text_that_fits_only_below_four_points_must_be_shortened() {
    let size = json!({ "w": 0.15, "h": 0.018 });
    let deal = send_with_fields(&[merge_json(build_field("note", "text", 1), size)]).await;
    submit_note(&deal, &"Closing date ".repeat(38))
        .await
        .expect_error(422, "text_does_not_fit");
    submit_note(&deal, "Closing date to be agreed")
        .await
        .expect_json();
}

#[tokio::test]
async fn field_too_low_for_four_point_text_accepts_one_line() {
    let size = json!({ "h": 0.005 });
    let deal = send_with_fields(&[merge_json(build_field("note", "text", 1), size)]).await;
    submit_note(&deal, "Closing date to be agreed")
        .await
        .expect_json();
}
