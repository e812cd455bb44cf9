use chrono::{DateTime, TimeDelta, Utc};

use super::deal::{AGENT, Deal, MARIA, SAM};
use crate::support::TestApp;

async fn get_expiry(deal: &Deal) -> DateTime<Utc> {
    deal.get_detail().await["expiresAt"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap()
}

/// Returns a deal whose links have expired without any job having run since.
async fn create_lapsed_deal() -> Deal {
    let deal = Deal::create_draft_in(TestApp::start().await).await;
    deal.send().await;
    deal.app.advance_clock(TimeDelta::days(14));
    deal
}

#[tokio::test]
async fn acceptance_09_expired_link_shows_a_notice_and_no_fields() {
    let deal = create_lapsed_deal().await;
    let html = deal.get_link(MARIA).get("").await.expect_status(410).text();
    assert!(html.contains("expired") && html.contains(AGENT));
    assert!(!html.contains("/pages/") && !html.contains("\"fields\""));
}

#[tokio::test]
async fn expired_link_serves_neither_pages_nor_the_pdf() {
    let deal = create_lapsed_deal().await;
    for suffix in ["/pages/1/standard", "/pages/1/text", "/download"] {
        deal.get_link(MARIA)
            .get(suffix)
            .await
            .expect_error(410, "link_expired");
    }
}

#[tokio::test]
async fn opening_an_expired_link_expires_the_document() {
    let deal = create_lapsed_deal().await;
    deal.get_link(MARIA)
        .view()
        .await
        .expect_error(410, "link_expired");
    assert_eq!(deal.get_detail().await["status"], "expired");
}

#[tokio::test]
async fn link_works_until_its_fourteenth_day_ends() {
    let deal = Deal::create_sent().await;
    deal.advance_clock(TimeDelta::days(14) - TimeDelta::hours(1))
        .await;
    deal.get_link(MARIA).sign().await.expect_json();
}

#[tokio::test]
async fn job_expires_the_document_and_tells_the_agent_once() {
    let deal = Deal::create_sent().await;
    deal.advance_clock(TimeDelta::days(14)).await;
    assert_eq!(deal.get_detail().await["status"], "expired");
    assert_eq!(
        (
            deal.list_events("expired").await.len(),
            deal.list_emails(AGENT).len()
        ),
        (1, 1)
    );
}

#[tokio::test]
async fn completed_document_does_not_expire() {
    let deal = Deal::create_sealed().await;
    deal.advance_clock(TimeDelta::days(15)).await;
    assert_eq!(deal.get_detail().await["status"], "completed");
}

#[tokio::test]
async fn resend_adds_fourteen_days_to_the_document() {
    let deal = Deal::create_sent().await;
    let earlier_expiry = get_expiry(&deal).await;
    deal.run_action("/resend", deal.build_party_request(SAM).await)
        .await;
    assert_eq!(
        get_expiry(&deal).await - earlier_expiry,
        TimeDelta::days(14)
    );
}

#[tokio::test]
async fn one_partys_link_expires_while_the_document_stays_open() {
    let deal = Deal::create_sent().await;
    deal.advance_clock(TimeDelta::days(10)).await;
    deal.run_action("/resend", deal.build_party_request(SAM).await)
        .await;

    deal.advance_clock(TimeDelta::days(5)).await;

    deal.get_link(MARIA)
        .view()
        .await
        .expect_error(410, "link_expired");
    deal.get_link(SAM).view().await.expect_json();
    assert_eq!(deal.get_party(MARIA).await["isLinkExpired"], true);
    assert!(deal.get_last_email(AGENT).text.contains("Maria Santos"));
}

#[tokio::test]
async fn link_of_a_later_order_gets_its_full_fourteen_days() {
    let deal = Deal::create_sent_in_order().await;
    deal.advance_clock(TimeDelta::days(13)).await;
    deal.sign(MARIA).await;
    deal.advance_clock(TimeDelta::days(13)).await;
    deal.get_link(SAM).sign().await.expect_json();
}
