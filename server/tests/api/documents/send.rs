use curbsign_samples::create_amendment;
use serde_json::{Value, json};

use super::deal::{
    AGENT, Deal, MARIA, SAM, TITLE, build_field, build_party, build_upload, get_column, merge_json,
};
use crate::support::TestApp;

/// Asserts that Send is blocked by one problem with `code`, and returns that problem.
async fn expect_problem(deal: &Deal, code: &str) -> Value {
    let mut error = deal
        .post("/send", json!({}))
        .await
        .expect_error(422, "send_blocked");
    assert_eq!(get_column(&error["problems"], "code"), [code]);
    assert_eq!(deal.get_detail().await["status"], "ready");
    error["problems"][0].take()
}

fn build_disabled_field() -> Value {
    merge_json(
        build_field("witness", "signature", 1),
        json!({ "role": "other", "enabled": false }),
    )
}

#[tokio::test]
async fn acceptance_05_field_without_a_party_blocks_send_by_name() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[merge_json(
        build_field("loose", "initials", 1),
        json!({ "page": 3, "role": null }),
    )])
    .await;

    let problem = expect_problem(&deal, "unassigned_field").await;

    assert_eq!(problem["message"], "The initials on page 3 have no signer.");
    assert_eq!(problem["fieldId"], "loose");
}

#[tokio::test]
async fn draft_without_parties_is_blocked() {
    let deal = Deal::create_draft().await;
    deal.put("/fields", json!({ "fields": [] }))
        .await
        .expect_json();
    deal.put("/parties", json!({ "parties": [] }))
        .await
        .expect_json();
    expect_problem(&deal, "no_parties").await;
}

#[tokio::test]
async fn role_with_fields_needs_a_party() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[
        build_field("a", "signature", 3),
        build_field("b", "date", 3),
    ])
    .await;
    assert!(
        expect_problem(&deal, "missing_party").await["message"]
            .as_str()
            .unwrap()
            .contains("Buyer 3")
    );
}

#[tokio::test]
async fn party_with_only_initials_is_blocked() {
    let deal = Deal::create_draft().await;
    let fields = [
        build_field("a", "signature", 1),
        build_field("b", "initials", 2),
    ];
    deal.put("/fields", json!({ "fields": fields }))
        .await
        .expect_json();
    assert_eq!(
        expect_problem(&deal, "missing_signature").await["partyId"],
        deal.get_party(SAM).await["id"]
    );
}

#[tokio::test]
async fn unfinished_party_is_saved_but_blocks_send() {
    let deal = Deal::create_draft().await;
    for (name, email, code) in [(" ", SAM, "missing_name"), ("Sam", "sam@", "invalid_email")] {
        deal.save_second_party(build_party(name, email, 2)).await;
        expect_problem(&deal, code).await;
    }
}

#[tokio::test]
async fn addresses_that_differ_in_case_are_duplicates() {
    let deal = Deal::create_draft().await;
    deal.save_second_party(build_party("Sam", " Maria <Maria@Example.com> ", 2))
        .await;
    let problem = expect_problem(&deal, "duplicate_email").await;
    assert!(
        problem["message"]
            .as_str()
            .unwrap()
            .contains("maria+2@example.com")
    );
}

#[tokio::test]
async fn plus_address_is_another_address() {
    let deal = Deal::create_draft().await;
    deal.save_second_party(build_party("Sam", "maria+sam@example.com", 2))
        .await;
    deal.send().await;
    assert_eq!(deal.list_emails("maria+sam@example.com").len(), 1);
}

#[tokio::test]
async fn choice_with_one_option_is_blocked() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[merge_json(
        build_field("a", "checkbox", 1),
        json!({ "choiceGroup": "g" }),
    )])
    .await;
    expect_problem(&deal, "invalid_choice").await;
}

#[tokio::test]
async fn disabled_fields_are_dropped_at_send() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[build_disabled_field()]).await;
    deal.send().await;
    assert_eq!(get_column(&deal.get_fields().await, "id"), ["maria", "sam"]);
}

#[tokio::test]
async fn blocked_send_keeps_disabled_fields() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[build_disabled_field()]).await;
    deal.save_second_party(build_party("", SAM, 2)).await;
    expect_problem(&deal, "missing_name").await;
    assert_eq!(
        get_column(&deal.get_fields().await, "id"),
        ["maria", "sam", "witness"]
    );
}

#[tokio::test]
async fn double_tap_sends_once() {
    let deal = Deal::create_draft().await;
    tokio::join!(deal.send(), deal.send());
    assert_eq!(
        (
            deal.list_events("sent").await.len(),
            deal.list_emails(MARIA).len()
        ),
        (1, 1)
    );
}

#[tokio::test]
async fn invitation_comes_from_the_agent_and_replies_go_to_them() {
    let email = Deal::create_sent().await.get_last_email(MARIA);
    assert!(email.subject.contains(TITLE));
    assert_eq!(email.from_name.as_deref(), Some("Dana Reyes via Curbsign"));
    assert_eq!(email.reply_to.as_deref(), Some(AGENT));
}

#[tokio::test]
async fn sent_document_cannot_be_edited_or_deleted() {
    let deal = Deal::create_sent().await;
    let responses = [
        deal.put("/fields", json!({ "fields": [] })).await,
        deal.put("/parties", json!({ "parties": [] })).await,
        deal.agent
            .patch(&deal.build_path(""), json!({ "title": "Other" }))
            .await,
        deal.agent
            .post_multipart(
                &deal.build_path("/files"),
                build_upload("a.pdf", create_amendment()),
            )
            .await,
        deal.agent.delete(&deal.build_path("")).await,
    ];
    assert_eq!(responses.map(|response| response.status), [409; 5]);
}

#[tokio::test]
async fn next_order_is_invited_when_the_earlier_one_has_signed() {
    let deal = Deal::create_sent_in_order().await;
    assert_eq!(deal.list_emails(SAM).len(), 0);
    deal.sign(MARIA).await;
    assert_eq!(deal.list_emails(SAM).len(), 1);
}

#[tokio::test]
async fn send_over_the_daily_invitation_limit_sends_nothing() {
    let app =
        TestApp::start_with_config(|config| config.rate_limits.invitations_per_account = 1).await;
    let deal = Deal::create_draft_in(app).await;
    deal.post("/send", json!({}))
        .await
        .expect_error(429, "rate_limited");
    assert_eq!(deal.get_detail().await["status"], "ready");
}

#[tokio::test]
async fn first_signature_becomes_required_for_a_party_without_a_required_one() {
    let deal = Deal::create_draft().await;
    let fields = [
        ("a", 1, 3, false),
        ("b", 1, 2, false),
        ("c", 2, 1, false),
        ("d", 2, 2, true),
    ]
    .map(|(id, role_index, page, required)| {
        merge_json(
            build_field(id, "signature", role_index),
            json!({ "page": page, "required": required }),
        )
    });
    deal.put("/fields", json!({ "fields": fields }))
        .await
        .expect_json();

    deal.send().await;

    assert_eq!(
        get_column(&deal.get_fields().await, "required"),
        [false, true, false, true]
    );
}
