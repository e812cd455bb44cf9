use curbsign_pdf::ParsedPdf;
use curbsign_samples::create_amendment;
use curbsign_samples::photos::{Camera, photograph_form};
use reqwest::multipart::Form;
use serde_json::{Value, json};

use super::deal::{Deal, MARIA, build_upload};
use crate::support::{TestApp, TestResponse, create_file_part};

fn photograph_sideways() -> Vec<u8> {
    let camera = Camera {
        quarter_turns: 1,
        ..Camera::HANDHELD
    };
    photograph_form(&create_amendment(), &camera)
}

async fn detect_sideways_photo() -> (Deal, Value) {
    let form = build_upload("photo.pdf", photograph_sideways());
    let deal = Deal::upload(TestApp::start_with_worker().await, form).await;
    let results = deal.run_action("/detect", json!({})).await;
    (deal, results)
}

async fn save_rotations(deal: &Deal, rotations: Value) -> TestResponse {
    let body = json!({ "fields": deal.get_fields().await, "rotations": rotations });
    deal.put("/fields", body).await
}

/// Returns a draft whose page 1, which has the fields, is turned right.
async fn create_rotated_draft() -> Deal {
    let deal = Deal::create_draft().await;
    save_rotations(&deal, json!([{ "page": 1, "degrees": 90 }]))
        .await
        .expect_json();
    deal
}

async fn get_rotations(deal: &Deal) -> Value {
    deal.get("/fields").await.expect_json()["rotations"].take()
}

async fn get_first_page(deal: &Deal) -> Value {
    deal.get("/pages").await.expect_json()["pages"][0].take()
}

async fn fetch_image_size(deal: &Deal, page: &Value) -> (u32, u32) {
    let response = deal.agent.get(page["imageUrl"].as_str().unwrap()).await;
    let image = webp::Decoder::new(&response.expect_status(200).bytes)
        .decode()
        .unwrap();
    (image.width(), image.height())
}

#[tokio::test]
async fn detection_turns_a_sideways_photo_upright() {
    let (deal, _) = detect_sideways_photo().await;

    assert_eq!(
        get_rotations(&deal).await,
        json!([{ "page": 1, "degrees": 270 }])
    );
}

#[tokio::test]
async fn fields_and_results_of_a_sideways_photo_are_on_the_upright_page() {
    let (deal, results) = detect_sideways_photo().await;

    for signature in [&deal.get_fields().await[0], &results[0]] {
        let [y, w, h] = ["y", "w", "h"].map(|key| signature[key].as_f64().unwrap());
        assert!(y > 0.5 && w > 2.0 * h, "{signature}");
    }
}

#[tokio::test]
async fn detection_of_added_pages_keeps_earlier_rotations() {
    let deal = create_rotated_draft().await;
    let form = Form::new().part("file", create_file_part("photo.pdf", photograph_sideways()));

    deal.agent
        .post_multipart(&deal.build_path("/files"), form)
        .await
        .expect_json();
    deal.app.run_due_jobs().await;

    assert_eq!(
        get_rotations(&deal).await,
        json!([{ "page": 1, "degrees": 90 }, { "page": 4, "degrees": 270 }])
    );
}

#[tokio::test]
async fn rotated_page_has_a_rotated_size_and_image() {
    let deal = create_rotated_draft().await;

    let page = get_first_page(&deal).await;

    assert_eq!([&page["width"], &page["height"]], [792.0, 612.0]);
    assert_eq!(fetch_image_size(&deal, &page).await, (800, 618));
}

#[tokio::test]
async fn image_url_of_a_draft_keeps_its_rotation() {
    let deal = create_rotated_draft().await;
    let earlier_page = get_first_page(&deal).await;

    save_rotations(&deal, json!([])).await.expect_json();

    assert_eq!(fetch_image_size(&deal, &earlier_page).await, (800, 618));
}

#[tokio::test]
async fn saving_without_rotations_keeps_them() {
    let deal = create_rotated_draft().await;

    deal.save_extra_fields(&[]).await;

    assert_eq!(get_rotations(&deal).await[0]["degrees"], 90);
}

#[tokio::test]
async fn rotation_that_is_not_a_quarter_turn_is_refused() {
    let deal = Deal::create_draft().await;

    let response = save_rotations(&deal, json!([{ "page": 1, "degrees": 45 }])).await;

    assert!(response.expect_status(422).text().contains("not 45"));
}

#[tokio::test]
async fn rotation_of_a_missing_page_is_refused() {
    let deal = Deal::create_draft().await;

    save_rotations(&deal, json!([{ "page": 4, "degrees": 90 }]))
        .await
        .expect_error(422, "invalid_position");
}

#[tokio::test]
async fn free_space_uses_a_rotation_that_is_not_saved_yet() {
    let deal = create_rotated_draft().await;
    let anchor = json!({ "x": 0.4, "y": 0.3, "w": 0.1, "h": 0.02 });
    let mut request =
        json!({ "page": 1, "anchor": anchor, "w": 0.1, "h": 0.05, "count": 1, "occupied": [] });
    let expected = deal
        .post("/free-space", request.clone())
        .await
        .expect_json();
    save_rotations(&deal, json!([])).await.expect_json();

    request["rotation"] = json!(90);

    assert_eq!(
        deal.post("/free-space", request).await.expect_json(),
        expected
    );
}

#[tokio::test]
async fn signer_sees_the_rotated_page() {
    let deal = create_rotated_draft().await;
    deal.send().await;

    let session = deal.get_link(MARIA).view().await.expect_json();

    assert_eq!(
        fetch_image_size(&deal, &session["pages"][0]).await,
        (800, 618)
    );
}

#[tokio::test]
async fn sealed_pdf_has_the_rotated_page() {
    let deal = create_rotated_draft().await;
    deal.complete().await;

    let pdf = ParsedPdf::open(deal.download("url").await.bytes).unwrap();

    assert_eq!(
        [1, 2].map(|page| pdf.get_page_size(page).unwrap().width),
        [792.0, 612.0]
    );
}

#[tokio::test]
async fn record_of_a_voided_document_has_the_rotated_page() {
    let deal = create_rotated_draft().await;
    deal.send().await;
    deal.run_action("/void", json!({})).await;

    let pdf = ParsedPdf::open(deal.download("url").await.bytes).unwrap();

    assert_eq!(pdf.get_page_size(1).unwrap().width, 792.0);
}

#[tokio::test]
async fn copy_keeps_the_rotations() {
    let mut deal = create_rotated_draft().await;
    deal.send().await;

    deal.switch_to(deal.post("/copy", json!({})).await);

    assert_eq!(get_rotations(&deal).await[0]["degrees"], 90);
}
