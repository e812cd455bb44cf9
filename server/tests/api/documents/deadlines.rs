use chrono::TimeDelta;
use serde_json::json;

use super::deal::{AGENT, Deal, MARIA, SAM};

async fn send_with_six_hour_deadline() -> Deal {
    let deal = Deal::create_draft().await;
    let sign_by = deal.app.context.now() + TimeDelta::hours(6);
    deal.run_action(
        "/send",
        json!({ "signBy": sign_by, "timeZone": "America/Phoenix" }),
    )
    .await;
    deal
}

async fn advance_half_hours(deal: &Deal, step_count: u32) {
    for _ in 0..step_count {
        deal.advance_clock(TimeDelta::minutes(30)).await;
    }
}

#[tokio::test]
async fn email_and_signer_page_show_the_deadline_with_its_zone() {
    let deal = send_with_six_hour_deadline().await;
    let session = deal.get_link(SAM).view().await.expect_json();
    let deadline = session["signByText"].as_str().unwrap();
    assert!(deadline.ends_with("MST"));
    assert!(deal.get_last_email(SAM).text.contains(deadline));
}

#[tokio::test]
async fn only_unsigned_parties_get_two_automatic_reminders() {
    let deal = send_with_six_hour_deadline().await;
    deal.sign(MARIA).await;
    advance_half_hours(&deal, 16).await;
    assert_eq!(
        (deal.list_emails(MARIA).len(), deal.list_emails(SAM).len()),
        (1, 3)
    );
}

#[tokio::test]
async fn reminders_missed_during_downtime_are_not_sent_after_the_deadline() {
    let deal = send_with_six_hour_deadline().await;
    deal.advance_clock(TimeDelta::hours(7)).await;
    assert_eq!(deal.list_emails(SAM).len(), 1);
}

#[tokio::test]
async fn agent_gets_one_notice_when_the_deadline_passes() {
    let deal = send_with_six_hour_deadline().await;
    advance_half_hours(&deal, 11).await;
    assert_eq!(deal.list_emails(AGENT).len(), 0);
    advance_half_hours(&deal, 4).await;
    assert_eq!(deal.list_emails(AGENT).len(), 1);
}

#[tokio::test]
async fn link_still_works_after_the_deadline() {
    let deal = send_with_six_hour_deadline().await;
    deal.advance_clock(TimeDelta::days(2)).await;
    deal.get_link(SAM).sign().await.expect_json();
}

#[tokio::test]
async fn deadline_in_the_past_or_after_link_expiry_is_refused() {
    let deal = Deal::create_draft().await;
    for offset in [TimeDelta::minutes(-1), TimeDelta::days(15)] {
        let request = json!({ "signBy": deal.app.context.now() + offset });
        deal.post("/send", request)
            .await
            .expect_error(422, "invalid_deadline");
    }
}
