use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::AGENT_EMAIL;
use crate::support::{TestApp, TestClient, TestResponse, read_logs};

pub async fn request_code(client: &TestClient, email: &str) -> TestResponse {
    client
        .post("/auth/code/request", json!({ "email": email }))
        .await
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code });
    app.create_client().post("/auth/code/verify", body).await
}

fn choose_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

#[tokio::test]
async fn acceptance_01_code_sign_in_creates_an_empty_account() {
    let app = TestApp::start_with_worker().await;

    let agent = app.sign_in(AGENT_EMAIL).await;

    let account = agent.get("/account").await.expect_json();
    assert_eq!(account["email"], AGENT_EMAIL);
    assert_eq!(account["signInMethod"], "code");
    assert_eq!(account["hasPassword"], false);
    let list = agent.get("/documents").await.expect_json();
    assert_eq!(list["documents"], json!([]));
}

#[tokio::test]
async fn acceptance_02_fifth_wrong_code_requires_a_new_code() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;
    let wrong_code = choose_wrong_code(&code);

    for expected_remaining in [4, 3, 2, 1] {
        let error = verify_code(&app, AGENT_EMAIL, wrong_code)
            .await
            .expect_error(401, "wrong_code");
        assert_eq!(error["remainingAttempts"], expected_remaining);
    }
    verify_code(&app, AGENT_EMAIL, wrong_code)
        .await
        .expect_error(429, "too_many_attempts");

    verify_code(&app, AGENT_EMAIL, &code)
        .await
        .expect_error(429, "too_many_attempts");
    let new_code = app.request_code(AGENT_EMAIL).await;
    verify_code(&app, AGENT_EMAIL, &new_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn correct_code_is_accepted_on_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;
    for _ in 0..4 {
        verify_code(&app, AGENT_EMAIL, choose_wrong_code(&code)).await;
    }

    verify_code(&app, AGENT_EMAIL, &code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn parallel_guesses_share_the_five_attempts() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;

    let guesses = (0..40).map(|_| verify_code(&app, AGENT_EMAIL, choose_wrong_code(&code)));
    let responses = join_all(guesses).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(401), count_status(429)), (4, 36));
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let first_code = app.request_code(AGENT_EMAIL).await;
    app.advance_clock(TimeDelta::minutes(1));
    let second_code = app.request_code("lee@example.com").await;

    app.advance_clock(TimeDelta::minutes(9));

    verify_code(&app, AGENT_EMAIL, &first_code)
        .await
        .expect_error(401, "code_expired");
    verify_code(&app, "lee@example.com", &second_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;
    verify_code(&app, AGENT_EMAIL, &code)
        .await
        .expect_status(200);

    verify_code(&app, AGENT_EMAIL, &code)
        .await
        .expect_error(401, "code_expired");
}

#[tokio::test]
async fn new_request_invalidates_the_earlier_code() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;

    request_code(&app.create_client(), AGENT_EMAIL).await;

    verify_code(&app, AGENT_EMAIL, &code)
        .await
        .expect_error(401, "wrong_code");
}

#[tokio::test]
async fn address_and_code_are_accepted_as_typed() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;

    let spaced_code = format!(" {} {}\n", &code[..3], &code[3..]);

    verify_code(&app, " Dana@Example.COM ", &spaced_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn address_has_one_account_and_a_plus_tag_has_another() {
    let app = TestApp::start().await;
    let mut account_ids = Vec::new();

    for email in [AGENT_EMAIL, AGENT_EMAIL, "dana+team@example.com"] {
        let account = app.sign_in(email).await.get("/account").await.expect_json();
        account_ids.push(account["id"].clone());
    }

    assert_eq!(account_ids[0], account_ids[1]);
    assert_ne!(account_ids[0], account_ids[2]);
}

#[tokio::test]
async fn invalid_address_is_refused() {
    let app = TestApp::start().await;

    request_code(&app.create_client(), "dana@example")
        .await
        .expect_error(422, "invalid_email");
}

#[tokio::test]
async fn wrong_code_response_does_not_reveal_an_account() {
    let app = TestApp::start().await;
    app.sign_in(AGENT_EMAIL).await;
    let mut errors = Vec::new();

    for email in [AGENT_EMAIL, "unknown@example.com"] {
        let code = app.request_code(email).await;
        errors.push(
            verify_code(&app, email, choose_wrong_code(&code))
                .await
                .expect_error(401, "wrong_code"),
        );
    }

    assert_eq!(errors[0], errors[1]);
}

#[tokio::test]
async fn code_is_delivered_after_a_mail_outage_and_a_restart() {
    let mut app = TestApp::start().await;
    app.mail_catcher.set_down(true);
    request_code(&app.create_client(), AGENT_EMAIL)
        .await
        .expect_status(204);
    app.run_due_jobs().await;

    app.restart().await;
    app.mail_catcher.set_down(false);
    app.advance_clock(TimeDelta::minutes(1));
    app.run_due_jobs().await;

    let emails = app.mail_catcher.list_emails();
    assert_eq!(emails.len(), 1);
    verify_code(&app, AGENT_EMAIL, emails[0].find_sign_in_code().unwrap())
        .await
        .expect_status(200);
}

#[tokio::test]
async fn expired_code_is_not_delivered() {
    let app = TestApp::start().await;
    request_code(&app.create_client(), AGENT_EMAIL)
        .await
        .expect_status(204);

    app.advance_clock(TimeDelta::minutes(10));
    app.run_due_jobs().await;

    assert!(app.mail_catcher.list_emails().is_empty());
}

#[tokio::test]
async fn session_token_is_neither_stored_nor_logged() {
    let app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;

    let session = verify_code(&app, AGENT_EMAIL, &code).await.expect_json();

    let token = session["token"].as_str().unwrap();
    assert!(app.is_stored(&curbsign::token::hash_token(token)));
    assert!(!app.is_stored(token));
    assert!(!read_logs().contains(token));
}

#[tokio::test]
async fn code_is_stored_only_as_a_keyed_hash() {
    let mut app = TestApp::start().await;
    let code = app.request_code(AGENT_EMAIL).await;

    std::fs::remove_file(app.context.config.data_directory.join("keys/master.key")).unwrap();
    app.restart().await;

    verify_code(&app, AGENT_EMAIL, &code)
        .await
        .expect_error(401, "wrong_code");
}
