use serde_json::json;

use super::AGENT_EMAIL;
use crate::support::{BUYER_EMAIL, Offer, TestApp, TestClient, read_logs};

async fn enable_push(agent: &TestClient, device_token: &str) {
    let device = json!({ "token": device_token, "platform": "ios" });
    agent
        .put("/account/device-token", device)
        .await
        .expect_status(204);
    agent
        .patch("/account", json!({ "pushEnabled": true }))
        .await
        .expect_status(200);
}

async fn start_with_push() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    enable_push(&agent, "phone").await;
    (app, agent)
}

/// Completes a document and returns the device tokens that were told about it.
async fn list_notified_tokens(app: &TestApp, agent: &TestClient) -> Vec<String> {
    let offer = Offer::create_sealed(app, agent, "Offer").await;
    let mut pushes = app.push_recorder.list_pushes().into_iter();
    let push = pushes.find(|push| push.message.document_id == offer.id);
    let devices = push.map(|push| push.message.devices).unwrap_or_default();
    devices.into_iter().map(|device| device.token).collect()
}

#[tokio::test]
async fn acceptance_08_completion_emails_the_sealed_pdf_and_pushes_to_the_agent() {
    let (app, agent) = start_with_push().await;

    assert_eq!(list_notified_tokens(&app, &agent).await, ["phone"]);

    for address in [BUYER_EMAIL, AGENT_EMAIL] {
        let email = app.mail_catcher.list_emails_to(address).pop().unwrap();
        assert!(email.attachment.unwrap().bytes.starts_with(b"%PDF-"));
    }
}

#[tokio::test]
async fn nothing_is_pushed_while_notifications_are_off() {
    let (app, agent) = start_with_push().await;

    agent
        .patch("/account", json!({ "pushEnabled": false }))
        .await;

    assert!(list_notified_tokens(&app, &agent).await.is_empty());
}

#[tokio::test]
async fn token_moves_to_the_next_agent_on_the_device() {
    let (app, previous_agent) = start_with_push().await;
    let next_agent = app.sign_in("lee@example.com").await;

    enable_push(&next_agent, "phone").await;

    assert!(list_notified_tokens(&app, &previous_agent).await.is_empty());
    assert_eq!(list_notified_tokens(&app, &next_agent).await, ["phone"]);
}

#[tokio::test]
async fn rotated_token_replaces_the_earlier_one() {
    let (app, agent) = start_with_push().await;

    enable_push(&agent, "rotated").await;

    assert_eq!(list_notified_tokens(&app, &agent).await, ["rotated"]);
}

#[tokio::test]
async fn sign_out_removes_only_that_devices_token() {
    let (app, phone) = start_with_push().await;
    let tablet = app.sign_in(AGENT_EMAIL).await;
    enable_push(&tablet, "tablet").await;

    phone.post("/auth/sign-out", json!({})).await;

    assert_eq!(list_notified_tokens(&app, &tablet).await, ["tablet"]);
}

#[tokio::test]
async fn failed_push_is_logged_and_does_not_block_completion() {
    let (app, agent) = start_with_push().await;
    app.push_recorder.set_down(true);

    let offer = Offer::create_sealed(&app, &agent, "Offer").await;

    assert!(agent.get(&offer.path).await.expect_json()["sealHash"].is_string());
    let agent_id = agent.get("/account").await.expect_json()["id"].to_string();
    assert!(
        read_logs()
            .lines()
            .any(|line| line.contains("push failed") && line.contains(&agent_id))
    );
}

#[tokio::test]
async fn empty_device_token_is_refused() {
    let (_app, agent) = start_with_push().await;

    let device = json!({ "token": "", "platform": "android" });

    agent
        .put("/account/device-token", device)
        .await
        .expect_error(422, "invalid_device_token");
}
