use reqwest::Method;
use serde_json::json;

use super::deal::{Deal, MARIA, SAM, build_field, get_column, merge_json};
use crate::support::read_logs;

#[tokio::test]
async fn acceptance_06_opening_a_link_twice_logs_one_view_with_an_ip_address() {
    let deal = Deal::create_sent().await;
    let link = deal.get_link(MARIA);
    tokio::join!(link.view(), link.view());
    assert_eq!(
        get_column(&json!(deal.list_events("viewed").await), "ip"),
        ["127.0.0.1"]
    );
}

#[tokio::test]
async fn mail_scanner_changes_nothing() {
    let deal = Deal::create_sent().await;
    let (link, earlier_detail) = (deal.get_link(MARIA), deal.get_detail().await);
    for method in [Method::HEAD, Method::GET] {
        link.client
            .send_without_body(method, &link.path)
            .await
            .expect_status(200);
    }
    assert_eq!(deal.get_detail().await, earlier_detail);
    link.sign().await.expect_json();
}

#[tokio::test]
async fn token_is_in_no_agent_response_file_or_log() {
    let deal = Deal::create_sealed().await;
    let token = deal.get_link(MARIA).path.replace("/sign/", "");
    assert_eq!(token.len(), 43);
    for suffix in ["", "/fields", "/pages", "/download"] {
        assert!(!deal.get(suffix).await.text().contains(&token));
    }
    assert!(!deal.app.is_stored(&token) && !read_logs().contains(&token));
}

#[tokio::test]
async fn unknown_link_names_no_document_or_agent() {
    let deal = Deal::create_sent().await;
    let html = deal
        .create_link("/sign/unknown")
        .get("")
        .await
        .expect_status(404)
        .text();
    assert!(!html.contains("Alder") && !html.contains("Dana"));
}

#[tokio::test]
async fn signer_gets_only_their_own_fields_in_reading_order() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[
        merge_json(
            build_field("next-page", "initials", 1),
            json!({ "page": 2, "y": 0.01 }),
        ),
        merge_json(
            build_field("same-row", "date", 1),
            json!({ "x": 0.5, "y": 0.095 }),
        ),
    ])
    .await;
    deal.send().await;

    let session = deal.get_link(MARIA).view().await.expect_json();

    assert_eq!(
        get_column(&session["fields"], "id"),
        ["maria", "same-row", "next-page"]
    );
}

#[tokio::test]
async fn signer_is_not_told_another_partys_address() {
    let deal = Deal::create_sent().await;
    assert!(
        !deal
            .get_link(MARIA)
            .get("")
            .await
            .expect_status(200)
            .text()
            .contains(SAM)
    );
}

#[tokio::test]
async fn link_shows_who_is_still_to_sign() {
    let deal = Deal::create_sent().await;
    let session = deal.get_link(MARIA).sign().await.expect_json();
    assert_eq!(
        json!([session["state"], session["waitingFor"]]),
        json!(["waiting", ["Sam Santos"]])
    );
}

#[tokio::test]
async fn link_offers_the_sealed_pdf_after_completion() {
    let deal = Deal::create_sealed().await;
    let link = deal.get_link(MARIA);
    let redirect = link.get("/download").await.expect_status(303);
    let pdf = link.client.get(redirect.get_header("location")).await.bytes;
    assert!(pdf == deal.get_last_email(MARIA).attachment.unwrap().bytes);
}

#[tokio::test]
async fn repeated_download_by_a_signer_is_logged_once() {
    let deal = Deal::create_sent().await;
    for _ in 0..2 {
        deal.get_link(MARIA)
            .get("/download")
            .await
            .expect_status(303);
    }
    assert_eq!(deal.list_events("downloaded").await.len(), 1);
}

#[tokio::test]
async fn page_text_includes_what_the_sender_added() {
    let deal = Deal::create_draft().await;
    deal.save_text_markup("$520,000").await;
    deal.send().await;
    let text = deal.get_link(MARIA).get("/pages/2/text").await.text();
    assert!(text.contains("Buyer") && text.contains("The sender added “$520,000”"));
}
