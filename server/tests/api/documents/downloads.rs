use chrono::TimeDelta;
use curbsign::documents::export::{ExportContent, export_pdf};
use curbsign::documents::record::get_document;
use futures_util::future::try_join_all;
use serde_json::json;

use super::deal::Deal;
use super::sealing::extract_text;
use crate::support::wait_with_timeout;

async fn get_download_url(deal: &Deal) -> String {
    deal.get("/download").await.expect_json()["url"]
        .as_str()
        .unwrap()
        .to_owned()
}

#[tokio::test]
async fn signed_url_lasts_five_minutes() {
    let deal = Deal::create_sealed().await;
    let url = get_download_url(&deal).await;
    deal.advance_clock(TimeDelta::minutes(4)).await;
    deal.app.create_client().get(&url).await.expect_status(200);
    deal.advance_clock(TimeDelta::minutes(1)).await;
    deal.app.create_client().get(&url).await.expect_status(403);
}

#[tokio::test]
async fn signature_is_valid_for_its_own_url_only() {
    let deal = Deal::create_sealed().await;
    let url = get_download_url(&deal).await;
    for changed_url in [
        url.replace("/pdf", "/audit-trail"),
        url.replace("expires=", "expires=9"),
        format!("{url}0"),
    ] {
        deal.app
            .create_client()
            .get(&changed_url)
            .await
            .expect_status(403);
    }
}

#[tokio::test]
async fn title_stays_text_in_the_file_name() {
    let deal = Deal::create_draft().await;
    let title = json!({ "title": "../\"Zoë\"\r\n<script>" });
    deal.agent
        .patch(&deal.build_path(""), title)
        .await
        .expect_json();
    deal.complete().await;
    assert_eq!(
        deal.get("/download").await.expect_json()["fileName"],
        "Zoë script (signed).pdf"
    );
}

#[tokio::test]
async fn voided_document_downloads_with_its_trail() {
    let deal = Deal::create_sent().await;
    deal.run_action("/void", json!({ "reason": "Financing fell through" }))
        .await;
    assert!(extract_text(&deal.download("url").await.bytes).contains("Financing fell through"));
}

#[tokio::test]
async fn open_document_has_no_final_download() {
    Deal::create_sent()
        .await
        .get("/download")
        .await
        .expect_error(409, "wrong_status");
}

#[tokio::test]
async fn unread_unsealed_pdfs_are_files_that_block_no_other_download() {
    let deal = Deal::create_sent().await;
    deal.run_action("/void", json!({})).await;
    let context = &deal.app.context;
    let document = get_document(context.database.reader(), &deal.id)
        .await
        .unwrap();

    let exports = try_join_all((0..4).map(|_| export_pdf(context, &document)));
    let unread_entries = wait_with_timeout(exports).await.unwrap();

    assert!(deal.download("url").await.bytes.starts_with(b"%PDF"));
    assert!(
        unread_entries
            .iter()
            .all(|entry| matches!(entry.content, ExportContent::File(_)))
    );
}
