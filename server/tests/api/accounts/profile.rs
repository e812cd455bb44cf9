use serde_json::{Value, json};

use super::AGENT_EMAIL;
use crate::support::TestApp;

#[tokio::test]
async fn update_changes_only_the_given_properties() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let profile = json!({ "name": "Dana", "brokerage": "Harbour Realty", "phone": "555-0142" });
    agent.patch("/account", profile).await.expect_status(200);

    let account = agent
        .patch("/account", json!({ "phone": " ", "pushEnabled": true }))
        .await
        .expect_json();

    assert_eq!(account["name"], "Dana");
    assert_eq!(account["brokerage"], "Harbour Realty");
    assert_eq!(account["phone"], Value::Null);
    assert_eq!(account["pushEnabled"], true);
}

#[tokio::test]
async fn name_is_saved_as_one_line() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;

    let account = agent
        .patch("/account", json!({ "name": " Dana\r\n  Whitfield " }))
        .await
        .expect_json();

    assert_eq!(account["name"], "Dana Whitfield");
}

#[tokio::test]
async fn invalid_update_saves_nothing() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let expected = agent.get("/account").await.expect_json();

    for (update, expected_code) in [
        (json!({ "name": " ", "phone": "1" }), "invalid_name"),
        (json!({ "name": "a".repeat(121) }), "invalid_name"),
        (json!({ "brokerage": "a".repeat(121) }), "invalid_brokerage"),
        (
            json!({ "name": "Dana", "phone": "1".repeat(41) }),
            "invalid_phone",
        ),
    ] {
        agent
            .patch("/account", update)
            .await
            .expect_error(422, expected_code);
    }

    assert_eq!(agent.get("/account").await.expect_json(), expected);
}
