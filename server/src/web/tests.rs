use axum::body::to_bytes;
use axum::response::Response;
use base64::prelude::{BASE64_STANDARD, Engine};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};

use super::*;
use crate::emails::Sender;

const HOSTILE_TEXT: &str = "</script><!--<img src=x onerror=\"alert(1)\">";

async fn read_body(response: Response) -> String {
    let bytes = to_bytes(response.into_body(), usize::MAX).await.unwrap();
    String::from_utf8(bytes.to_vec()).unwrap()
}

fn extract_between<'a>(html: &'a str, start: &str, end: &str) -> &'a str {
    html.split_once(start).unwrap().1.split_once(end).unwrap().0
}

fn render_with_title(title: &str) -> Response {
    render_signer_page(&SignerPage {
        title,
        first_page: Some(FirstPage {
            image_url: "/sign/token/pages/1",
            width: 612.0,
            height: 792.0,
        }),
        session: &json!({ "title": title }),
    })
}

#[tokio::test]
async fn signer_page_holds_the_first_image_in_its_html() {
    let html = read_body(render_with_title("Offer")).await;

    assert!(extract_between(&html, "<img", ">").contains(r#"src="/sign/token/pages/1""#));
}

#[tokio::test]
async fn hostile_title_stays_text_in_the_signer_page() {
    let html = read_body(render_with_title(HOSTILE_TEXT)).await;

    let session: Value =
        serde_json::from_str(extract_between(&html, r#"id="session">"#, "</script>")).unwrap();
    assert_eq!(session["title"], HOSTILE_TEXT);
    assert!(!html.contains("<img src=x"));
}

#[tokio::test]
async fn content_security_policy_allows_exactly_the_inline_stylesheet() {
    let response = render_with_title("Offer");
    let policy = response.headers()["content-security-policy"]
        .to_str()
        .unwrap()
        .to_owned();
    let html = read_body(response).await;

    let hash = BASE64_STANDARD.encode(Sha256::digest(extract_between(
        &html, "<style>", "</style>",
    )));
    assert!(policy.contains(&format!("style-src 'sha256-{hash}';")));
    assert!(!policy.contains("unsafe"));
}

#[test]
fn pages_forbid_referrers_indexing_framing_and_caching() {
    for response in [
        render_with_title("Offer"),
        render_notice_page(Notice::Unknown, None),
    ] {
        let headers = response.headers();
        assert_eq!(headers["referrer-policy"], "no-referrer");
        assert_eq!(headers["x-robots-tag"], "noindex, nofollow");
        assert_eq!(headers["x-frame-options"], "DENY");
        assert_eq!(headers["cache-control"], "private, no-store");
    }
}

#[tokio::test]
async fn notice_gives_the_contact_as_text() {
    let sender = Sender {
        name: HOSTILE_TEXT.to_owned(),
        email: "dana@harbour.example".to_owned(),
        brokerage: Some(HOSTILE_TEXT.to_owned()),
        phone: None,
    };
    let details = NoticeDetails {
        title: HOSTILE_TEXT,
        sender: &sender,
    };

    let html = read_body(render_notice_page(Notice::Expired, Some(details))).await;

    assert!(html.contains("mailto:dana@harbour.example"));
    assert!(!html.contains("<img"));
}

#[test]
fn disclosure_wording_changes_only_with_its_version() {
    let words: String = include_str!("../../templates/pages/disclosure.html")
        .split_whitespace()
        .collect();

    let hash = hex::encode(Sha256::digest(words));

    assert_eq!(
        (DISCLOSURE_VERSION, &hash[..16]),
        ("2027-01", "e7aed7aad5dd1106")
    );
}
