use chrono::TimeDelta;
use serde_json::json;

use super::AGENT_EMAIL;
use crate::support::TestApp;

#[tokio::test]
async fn sign_out_ends_only_its_own_session() {
    let app = TestApp::start().await;
    let phone = app.sign_in(AGENT_EMAIL).await;
    let tablet = app.sign_in(AGENT_EMAIL).await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    phone
        .get("/account")
        .await
        .expect_error(401, "unauthenticated");
    tablet.get("/account").await.expect_status(200);
}

#[tokio::test]
async fn session_expires_only_when_unused_for_ninety_days() {
    let app = TestApp::start().await;
    let used_session = app.sign_in(AGENT_EMAIL).await;
    let unused_session = app.sign_in(AGENT_EMAIL).await;
    app.advance_clock(TimeDelta::days(89));
    used_session.get("/account").await.expect_status(200);

    app.advance_clock(TimeDelta::days(1));

    used_session.get("/account").await.expect_status(200);
    unused_session
        .get("/account")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn checking_a_recently_used_session_writes_nothing() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    app.advance_clock(TimeDelta::hours(12));
    let commits = app.context.database.subscribe_to_commits();

    agent.get("/account").await.expect_status(200);

    assert!(!commits.has_changed().unwrap());
}

#[tokio::test]
async fn malformed_authorization_is_unauthenticated() {
    let app = TestApp::start().await;

    for value in ["", "Bearer", "Bearer unknown", "Basic ZGFuYQ=="] {
        let client = app.create_client().with_header("authorization", value);
        client
            .get("/account")
            .await
            .expect_error(401, "unauthenticated");
    }
}
