use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::AGENT_EMAIL;
use crate::support::{TestApp, TestClient, TestResponse, read_logs};

const PASSWORD: &str = "first test password";
const NEW_PASSWORD: &str = "second test password";

async fn set_password(agent: &TestClient, password: &str, current: Option<&str>) -> TestResponse {
    let body = json!({ "password": password, "currentPassword": current });
    agent.put("/account/password", body).await
}

async fn sign_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    let body = json!({ "email": email, "password": password });
    app.create_client().post("/auth/password", body).await
}

async fn start_with_password() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    set_password(&agent, PASSWORD, None)
        .await
        .expect_status(200);
    (app, agent)
}

async fn create_password_session(app: &TestApp) -> TestClient {
    let session = sign_in(app, AGENT_EMAIL, PASSWORD).await.expect_json();
    app.create_client()
        .with_session(session["token"].as_str().unwrap())
}

#[tokio::test]
async fn password_signs_in() {
    let (app, _) = start_with_password().await;

    let agent = create_password_session(&app).await;

    let account = agent.get("/account").await.expect_json();
    assert_eq!(account["signInMethod"], "password");
    assert_eq!(account["hasPassword"], true);
}

#[tokio::test]
async fn password_is_stored_only_as_an_argon2_hash() {
    let (app, _) = start_with_password().await;

    assert!(app.is_stored("$argon2id$"));
    assert!(!app.is_stored(PASSWORD));
    assert!(!read_logs().contains(PASSWORD));
}

#[tokio::test]
async fn unknown_address_missing_password_and_wrong_password_are_answered_alike() {
    let (app, _) = start_with_password().await;
    app.sign_in("lee@example.com").await;

    let expected = sign_in(&app, AGENT_EMAIL, NEW_PASSWORD)
        .await
        .expect_error(401, "wrong_password");

    for email in ["lee@example.com", "unknown@example.com"] {
        let response = sign_in(&app, email, PASSWORD).await.expect_status(401);
        assert_eq!(response.json(), expected);
    }
}

#[tokio::test]
async fn parallel_guesses_are_limited_to_ten_in_fifteen_minutes() {
    let (app, _) = start_with_password().await;

    let responses = join_all((0..20).map(|_| sign_in(&app, AGENT_EMAIL, NEW_PASSWORD))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 401)
            .count(),
        10
    );
    sign_in(&app, AGENT_EMAIL, PASSWORD)
        .await
        .expect_error(429, "rate_limited");
    app.advance_clock(TimeDelta::minutes(15));
    sign_in(&app, AGENT_EMAIL, PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn attempts_are_limited_per_ip_address() {
    let app =
        TestApp::start_with_config(|config| config.rate_limits.password_attempts_per_ip = 1).await;
    sign_in(&app, "a@example.com", PASSWORD)
        .await
        .expect_status(401);

    sign_in(&app, "b@example.com", PASSWORD)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn password_has_10_to_128_characters() {
    let (_app, agent) = start_with_password().await;

    for (length, expected_status) in [(9, 422), (10, 200), (128, 200), (129, 422)] {
        let response = set_password(&agent, &"é".repeat(length), None).await;
        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[tokio::test]
async fn composed_and_decomposed_accents_are_the_same_password() {
    let (app, agent) = start_with_password().await;

    set_password(&agent, "caf\u{E9} on the corner", None).await;

    sign_in(&app, AGENT_EMAIL, "cafe\u{301} on the corner")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn change_replaces_the_password_and_ends_the_other_sessions() {
    let (app, other_session) = start_with_password().await;
    let agent = create_password_session(&app).await;

    set_password(&agent, NEW_PASSWORD, Some(PASSWORD))
        .await
        .expect_status(200);

    agent.get("/account").await.expect_status(200);
    other_session
        .get("/account")
        .await
        .expect_error(401, "unauthenticated");
    sign_in(&app, AGENT_EMAIL, PASSWORD)
        .await
        .expect_status(401);
    sign_in(&app, AGENT_EMAIL, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn change_needs_the_current_password() {
    let (app, _) = start_with_password().await;
    let agent = create_password_session(&app).await;

    set_password(&agent, NEW_PASSWORD, None)
        .await
        .expect_error(403, "current_password_required");
    set_password(&agent, NEW_PASSWORD, Some("wrong"))
        .await
        .expect_error(403, "wrong_password");
}

#[tokio::test]
async fn code_sign_in_allows_a_reset_for_fifteen_minutes() {
    let (app, agent) = start_with_password().await;
    set_password(&agent, NEW_PASSWORD, None)
        .await
        .expect_status(200);

    app.advance_clock(TimeDelta::minutes(15));

    set_password(&agent, PASSWORD, None)
        .await
        .expect_error(403, "current_password_required");
}
