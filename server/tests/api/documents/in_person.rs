use chrono::TimeDelta;

use super::deal::{AGENT, Deal, MARIA, SAM, build_party};
use super::sealing::extract_text;
use super::signing_link::Link;

async fn start_session(deal: &Deal, address: &str) -> Link {
    let session = deal
        .run_action("/signing-session", deal.build_party_request(address).await)
        .await;
    deal.create_link(session["url"].as_str().unwrap())
}

async fn sign_in_person_as_maria() -> Deal {
    let deal = Deal::create_sent().await;
    start_session(&deal, MARIA).await.sign().await.expect_json();
    deal.app.run_due_jobs().await;
    deal
}

#[tokio::test]
async fn party_is_emailed_at_once_after_signing_in_person() {
    let deal = sign_in_person_as_maria().await;
    assert!(deal.get_last_email(MARIA).text.contains("in person"));
}

#[tokio::test]
async fn trail_and_certificate_say_that_it_was_signed_in_person() {
    let deal = sign_in_person_as_maria().await;
    deal.sign(SAM).await;
    assert_eq!(
        deal.list_events("signed").await[0]["metadata"]["channel"],
        "in_person"
    );
    let text = extract_text(&deal.download("url").await.bytes);
    assert!(text.contains("Signed by Maria Santos in person on the sender's device"));
}

#[tokio::test]
async fn session_lasts_thirty_minutes_and_spares_the_emailed_link() {
    let deal = Deal::create_sent().await;
    let link = start_session(&deal, MARIA).await;
    deal.advance_clock(TimeDelta::minutes(30)).await;
    link.view().await.expect_error(410, "link_expired");
    deal.get_link(MARIA).view().await.expect_json();
}

#[tokio::test]
async fn taking_the_phone_back_ends_the_session() {
    let deal = Deal::create_sent().await;
    let link = start_session(&deal, MARIA).await;
    deal.agent
        .delete(&deal.build_path("/signing-session"))
        .await
        .expect_status(204);
    link.view().await.expect_error(404, "link_unknown");
}

#[tokio::test]
async fn session_is_refused_before_the_partys_turn() {
    let deal = Deal::create_sent_in_order().await;
    deal.post("/signing-session", deal.build_party_request(SAM).await)
        .await
        .expect_error(409, "wrong_party_status");
}

#[tokio::test]
async fn agent_who_signs_now_is_not_recorded_as_in_person() {
    let deal = Deal::create_draft().await;
    deal.save_second_party(build_party("Dana Reyes", AGENT, 2))
        .await;
    deal.send().await;
    start_session(&deal, AGENT).await.sign().await.expect_json();
    assert_eq!(
        deal.list_events("signed").await[0]["metadata"]["channel"],
        "agent"
    );
}
