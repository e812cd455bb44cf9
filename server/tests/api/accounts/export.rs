use std::collections::BTreeMap;
use std::io::{Cursor, Read};

use chrono::TimeDelta;
use itertools::Itertools;
use serde_json::Value;
use zip::ZipArchive;

use super::AGENT_EMAIL;
use crate::support::{Offer, TestApp, TestClient};

async fn request_export_url(agent: &TestClient) -> String {
    let export = agent.get("/account/export").await.expect_json();
    export["url"].as_str().unwrap().to_owned()
}

/// Returns the contents of the archive by entry name.
async fn download_export(app: &TestApp, agent: &TestClient) -> BTreeMap<String, Vec<u8>> {
    let url = request_export_url(agent).await;
    let response = app.create_client().get(&url).await.expect_status(200);
    let mut archive = ZipArchive::new(Cursor::new(response.bytes)).unwrap();
    (0..archive.len())
        .map(|index| {
            let (mut entry, mut bytes) = (archive.by_index(index).unwrap(), Vec::new());
            entry.read_to_end(&mut bytes).unwrap();
            (String::from_utf8(entry.name_raw().to_vec()).unwrap(), bytes)
        })
        .collect()
}

#[tokio::test]
async fn export_holds_the_sealed_pdf_and_its_audit_trail() {
    let app = TestApp::start().await;
    app.clock.set_time("2031-03-04T12:00:00Z".parse().unwrap());
    let agent = app.sign_in(AGENT_EMAIL).await;
    let offer = Offer::create_sealed(&app, &agent, "Offer 王").await;

    let entries = download_export(&app, &agent).await;

    assert!(
        entries["2031-03-04 Offer 王/Offer 王 (signed).pdf"] == offer.download_pdf(&agent).await
    );
    let trail_bytes = &entries["2031-03-04 Offer 王/Offer 王 (audit trail).json"];
    let trail: Value = serde_json::from_slice(trail_bytes).unwrap();
    let events = trail["auditEvents"].as_array().unwrap();
    let event_types = events.iter().map(|event| &event["type"]).collect_vec();
    assert_eq!(
        event_types,
        ["created", "sent", "viewed", "signed", "completed"]
    );
}

#[tokio::test]
async fn equal_titles_with_path_characters_get_distinct_top_level_directories() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    for title in ["../..\\Offer: 1/2", "../..\\OFFER: 1/2"] {
        Offer::create_draft(&agent, title).await;
    }

    let entries = download_export(&app, &agent).await;

    for name in entries.keys() {
        assert_eq!(name.matches('/').count(), 1, "{name}");
        assert!(
            !name.contains("..") && !name.contains(['\\', ':']),
            "{name}"
        );
    }
    let directories = entries
        .keys()
        .map(|name| name.split('/').next().unwrap().to_lowercase());
    assert_eq!(directories.unique().count(), 2);
}

#[tokio::test]
async fn export_holds_nothing_of_another_agent() {
    let app = TestApp::start().await;
    Offer::create_draft(&app.sign_in("lee@example.com").await, "Offer").await;

    let entries = download_export(&app, &app.sign_in(AGENT_EMAIL).await).await;

    assert!(entries.is_empty());
}

#[tokio::test]
async fn missing_file_becomes_an_error_entry_and_the_rest_is_exported() {
    let app = TestApp::start().await;
    app.clock.set_time("2031-03-04T12:00:00Z".parse().unwrap());
    let agent = app.sign_in(AGENT_EMAIL).await;
    let offer = Offer::create_sealed(&app, &agent, "A").await;
    Offer::create_draft(&agent, "B").await;
    let directory = app.context.storage.get_document_directory(&offer.id);
    std::fs::remove_file(directory.join("sealed.pdf")).unwrap();

    let entries = download_export(&app, &agent).await;

    assert_eq!(
        entries.keys().collect_vec(),
        [
            "2031-03-04 A/A (audit trail).json",
            "2031-03-04 A/ERROR - A (signed).pdf is missing.txt",
            "2031-03-04 A/offer (upload 1).pdf",
            "2031-03-04 B/B (audit trail).json",
            "2031-03-04 B/B.pdf",
            "2031-03-04 B/offer (upload 1).pdf",
        ]
    );
}

#[tokio::test]
async fn export_url_lasts_five_minutes() {
    let app = TestApp::start().await;
    let url = request_export_url(&app.sign_in(AGENT_EMAIL).await).await;
    app.advance_clock(TimeDelta::minutes(4));
    app.create_client().get(&url).await.expect_status(200);

    app.advance_clock(TimeDelta::minutes(1));

    app.create_client()
        .get(&url)
        .await
        .expect_error(403, "url_expired");
}

#[tokio::test]
async fn changed_export_url_is_refused() {
    let app = TestApp::start().await;
    let url = request_export_url(&app.sign_in(AGENT_EMAIL).await).await;
    let other_url = request_export_url(&app.sign_in("lee@example.com").await).await;
    let (other_path, _) = other_url.split_once('?').unwrap();
    let (_, query) = url.split_once('?').unwrap();

    for changed_url in [
        format!("{other_path}?{query}"),
        url.replace("expires=", "expires=9"),
    ] {
        app.create_client()
            .get(&changed_url)
            .await
            .expect_status(403);
    }
}

#[tokio::test]
async fn export_url_ends_with_the_account() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let url = request_export_url(&agent).await;

    agent.delete("/account").await.expect_status(200);

    app.create_client().get(&url).await.expect_status(404);
}
