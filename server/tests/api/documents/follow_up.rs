use serde_json::{Value, json};

use super::deal::{AGENT, Deal, MARIA, SAM, merge_json};

const NEW_ADDRESS: &str = "samuel@example.com";

async fn resend_to_sam(deal: &Deal, corrections: Value) {
    deal.run_action(
        "/resend",
        merge_json(deal.build_party_request(SAM).await, corrections),
    )
    .await;
}

async fn create_declined_deal() -> Deal {
    let deal = Deal::create_sent().await;
    deal.get_link(SAM)
        .post("/decline", json!({ "reason": "Wrong price" }))
        .await
        .expect_json();
    deal.app.run_due_jobs().await;
    deal
}

#[tokio::test]
async fn resend_replaces_the_earlier_link() {
    let deal = Deal::create_sent().await;
    let earlier_link = deal.get_link(SAM);
    resend_to_sam(&deal, json!({})).await;
    earlier_link.view().await.expect_error(410, "link_replaced");
    deal.get_link(SAM).view().await.expect_json();
}

#[tokio::test]
async fn new_address_takes_over_the_fields_and_nothing_else() {
    let deal = Deal::create_sent().await;
    let earlier_link = deal.get_link(SAM);
    earlier_link.view().await.expect_json();

    resend_to_sam(&deal, json!({ "email": NEW_ADDRESS })).await;

    earlier_link.view().await.expect_error(410, "link_replaced");
    assert_eq!(deal.get_party(NEW_ADDRESS).await["status"], "pending");
    assert_eq!(
        deal.get_link(NEW_ADDRESS).view().await.json()["fields"][0]["id"],
        "sam"
    );
}

#[tokio::test]
async fn correction_records_both_addresses() {
    let deal = Deal::create_sent().await;
    resend_to_sam(&deal, json!({ "email": NEW_ADDRESS })).await;
    let metadata = &deal.list_events("link_resent").await[0]["metadata"];
    assert_eq!(
        [&metadata["previousEmail"], &metadata["email"]],
        [SAM, NEW_ADDRESS]
    );
}

#[tokio::test]
async fn correction_to_another_partys_address_is_refused() {
    let deal = Deal::create_sent().await;
    let request = merge_json(
        deal.build_party_request(SAM).await,
        json!({ "email": "MARIA@example.com" }),
    );
    deal.post("/resend", request)
        .await
        .expect_error(422, "duplicate_email");
}

#[tokio::test]
async fn resend_before_a_partys_turn_only_corrects() {
    let deal = Deal::create_sent_in_order().await;
    resend_to_sam(&deal, json!({ "name": "Samuel Santos" })).await;
    assert_eq!(deal.get_party(SAM).await["name"], "Samuel Santos");
    assert!(deal.list_emails(SAM).is_empty());
}

#[tokio::test]
async fn party_who_has_signed_cannot_be_resent_or_reminded() {
    let deal = Deal::create_sent().await;
    deal.sign(SAM).await;
    for action in ["/resend", "/remind"] {
        deal.post(action, deal.build_party_request(SAM).await)
            .await
            .expect_error(409, "wrong_party_status");
    }
}

#[tokio::test]
async fn reminder_leaves_the_earlier_link_valid() {
    let deal = Deal::create_sent().await;
    let earlier_link = deal.get_link(SAM);
    deal.run_action("/remind", deal.build_party_request(SAM).await)
        .await;
    assert_ne!(deal.get_link(SAM).path, earlier_link.path);
    earlier_link.view().await.expect_json();
}

#[tokio::test]
async fn resends_and_reminders_share_a_limit_of_ten_a_day() {
    let deal = Deal::create_sent().await;
    let request = deal.build_party_request(SAM).await;
    for action in ["/resend", "/remind"].repeat(5) {
        deal.post(action, request.clone()).await.expect_json();
    }
    deal.post("/remind", request)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn agent_is_told_the_reason_for_declining() {
    let deal = create_declined_deal().await;
    assert_eq!(deal.get_party(SAM).await["declineReason"], "Wrong price");
    assert!(deal.get_last_email(AGENT).text.contains("Wrong price"));
}

#[tokio::test]
async fn others_can_sign_after_a_party_declines() {
    let deal = create_declined_deal().await;
    deal.sign(MARIA).await;
    assert_eq!(deal.get_party(MARIA).await["status"], "signed");
}

#[tokio::test]
async fn party_who_declined_can_sign_only_after_a_resend() {
    let deal = create_declined_deal().await;
    deal.get_link(SAM)
        .sign()
        .await
        .expect_error(409, "wrong_party_status");
    resend_to_sam(&deal, json!({})).await;
    deal.get_link(SAM).sign().await.expect_json();
}

#[tokio::test]
async fn void_tells_only_those_already_invited() {
    let deal = Deal::create_sent_in_order().await;
    deal.run_action("/void", json!({ "reason": "New offer coming" }))
        .await;
    assert!(deal.get_last_email(MARIA).text.contains("New offer coming"));
    assert!(deal.list_emails(SAM).is_empty());
}

#[tokio::test]
async fn page_opened_before_a_void_cannot_finish() {
    let deal = Deal::create_sent().await;
    let link = deal.get_link(MARIA);
    let submission = link.build_submission().await;
    deal.run_action("/void", json!({})).await;
    link.post("/submit", submission)
        .await
        .expect_error(410, "document_voided");
}

#[tokio::test]
async fn completed_document_cannot_be_voided() {
    let deal = Deal::create_sealed().await;
    deal.post("/void", json!({}))
        .await
        .expect_error(409, "wrong_status");
}
