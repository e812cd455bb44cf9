use serde_json::{Value, json};

use super::deal::{Deal, MARIA, SAM, build_field, get_column, merge_json};
use crate::support::TestResponse;

async fn save_one_field(deal: &Deal, overrides: Value) -> TestResponse {
    deal.put(
        "/fields",
        json!({ "fields": [merge_json(build_field("a", "signature", 1), overrides)] }),
    )
    .await
}

async fn fetch_page_image(deal: &Deal, page_index: usize) -> Vec<u8> {
    let pages = deal.get("/pages").await.expect_json();
    let url = pages["pages"][page_index]["imageUrl"].as_str().unwrap();
    deal.app
        .create_client()
        .get(url)
        .await
        .expect_status(200)
        .bytes
}

#[tokio::test]
async fn acceptance_04_added_field_is_saved_as_manual() {
    let deal = Deal::create_draft().await;
    save_one_field(&deal, json!({ "page": 2, "role": "seller" }))
        .await
        .expect_json();
    let field = &deal.get_fields().await[0];
    assert_eq!(
        json!([field["source"], field["page"], field["role"]]),
        json!(["manual", 2, "seller"])
    );
}

#[tokio::test]
async fn field_is_bound_to_the_party_with_its_role_and_index() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[build_field("third", "signature", 3)])
        .await;
    let expected = [
        deal.get_party(MARIA).await["id"].take(),
        deal.get_party(SAM).await["id"].take(),
        Value::Null,
    ];
    assert_eq!(get_column(&deal.get_fields().await, "partyId"), expected);
}

#[tokio::test]
async fn field_off_the_page_is_refused_and_the_saved_ones_stay() {
    let deal = Deal::create_draft().await;
    for overrides in [
        json!({ "page": 4 }),
        json!({ "page": 0 }),
        json!({ "x": 0.9 }),
        json!({ "h": 0 }),
    ] {
        save_one_field(&deal, overrides)
            .await
            .expect_error(422, "invalid_position");
    }
    assert_eq!(get_column(&deal.get_fields().await, "id"), ["maria", "sam"]);
}

#[tokio::test]
async fn document_holds_at_most_2000_fields() {
    let deal = Deal::create_draft().await;
    let fields: Vec<_> = (0..2001)
        .map(|index| build_field(&index.to_string(), "date", 1))
        .collect();
    deal.put("/fields", json!({ "fields": fields[..2000] }))
        .await
        .expect_json();
    deal.put("/fields", json!({ "fields": fields }))
        .await
        .expect_error(422, "limit_exceeded");
}

#[tokio::test]
async fn duplicate_field_id_is_refused() {
    let deal = Deal::create_draft().await;
    let fields = [build_field("a", "date", 1), build_field("a", "date", 2)];
    deal.put("/fields", json!({ "fields": fields }))
        .await
        .expect_error(422, "invalid_id");
}

#[tokio::test]
async fn saving_only_fields_keeps_the_markups() {
    let deal = Deal::create_draft().await;
    deal.save_text_markup("$520,000\r\nfirm").await;
    let saved = save_one_field(&deal, json!({})).await.expect_json();
    assert_eq!(get_column(&saved["markups"], "text"), ["$520,000\nfirm"]);
}

#[tokio::test]
async fn markup_enters_the_page_image_at_send() {
    let deal = Deal::create_draft().await;
    let bare_image = fetch_page_image(&deal, 1).await;
    deal.save_text_markup("$520,000").await;
    assert!(fetch_page_image(&deal, 1).await == bare_image);

    deal.send().await;

    assert!(fetch_page_image(&deal, 1).await != bare_image);
}

#[tokio::test]
async fn signature_enters_the_page_image_when_its_party_signs() {
    let deal = Deal::create_sent().await;
    let unsigned_image = fetch_page_image(&deal, 0).await;
    deal.sign(MARIA).await;
    assert!(fetch_page_image(&deal, 0).await != unsigned_image);
}

#[tokio::test]
async fn free_space_returns_the_requested_number_of_boxes() {
    let deal = Deal::create_draft().await;
    let anchor = json!({ "x": 0.4, "y": 0.3, "w": 0.1, "h": 0.02 });
    let request = json!({ "page": 1, "anchor": anchor, "w": 0.05, "h": 0.025, "count": 2, "occupied": [anchor] });
    let response = deal.post("/free-space", request).await.expect_json();
    assert_eq!(response["boxes"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn degenerate_field_is_refused() {
    let deal = Deal::create_draft().await;
    for size in [json!({ "w": 0.0001 }), json!({ "h": 0.002 })] {
        save_one_field(&deal, size)
            .await
            .expect_error(422, "field_too_small");
    }
}

#[tokio::test]
async fn smallest_part_of_a_shared_blank_is_saved() {
    let deal = Deal::create_draft().await;
    let size = json!({ "w": 0.0004, "h": 0.007 });
    save_one_field(&deal, size).await.expect_json();
}
