use reqwest::Method;
use serde_json::{Value, json};

use super::AGENT_EMAIL;
use crate::support::{Offer, TestApp, TestResponse, read_logs};

/// Returns the IP address that the audit trail records for a request with `X-Forwarded-For`.
async fn get_audited_ip(trusted_proxy: &str) -> Value {
    let app = TestApp::start_with_config(|config| {
        config.trusted_proxies = vec![trusted_proxy.parse().unwrap()];
    })
    .await;
    let agent = app
        .sign_in(AGENT_EMAIL)
        .await
        .with_header("x-forwarded-for", "192.0.2.1, 203.0.113.9");
    let offer = Offer::create_draft(&agent, "Offer").await;
    agent.get(&offer.path).await.expect_json()["auditEvents"][0]["ip"].take()
}

#[tokio::test]
async fn audit_trail_records_the_address_forwarded_by_a_trusted_proxy() {
    assert_eq!(get_audited_ip("127.0.0.0/8").await, "203.0.113.9");
}

#[tokio::test]
async fn audit_trail_ignores_an_address_forwarded_by_anyone_else() {
    assert_eq!(get_audited_ip("10.0.0.0/8").await, "127.0.0.1");
}

#[tokio::test]
async fn health_check_fails_without_the_database() {
    let app = TestApp::start().await;
    app.create_client().get("/health").await.expect_status(200);

    app.context.database.close().await;

    app.create_client()
        .get("/health")
        .await
        .expect_error(500, "internal_error");
}

#[tokio::test]
async fn unknown_route_and_method_get_error_bodies() {
    let app = TestApp::start().await;
    let client = app.create_client();

    client.get("/unknown").await.expect_error(404, "not_found");
    client
        .delete("/health")
        .await
        .expect_error(405, "method_not_allowed");
}

#[tokio::test]
async fn unreadable_request_bodies_get_error_bodies() {
    let app = TestApp::start().await;
    let oversized_body = json!({ "email": "a".repeat(100_000) }).to_string();

    for (content_type, body, expected_status, expected_code) in [
        ("application/json", "{", 400, "malformed_request"),
        (
            "application/json",
            r#"{"email":7}"#,
            422,
            "malformed_request",
        ),
        ("text/plain", "dana@example.com", 415, "malformed_request"),
        (
            "application/json",
            &oversized_body,
            413,
            "request_too_large",
        ),
    ] {
        let client = app
            .create_client()
            .with_header("content-type", content_type);
        let request = client
            .build_request(Method::POST, "/auth/code/request")
            .body(body.to_owned());
        TestResponse::fetch(request)
            .await
            .expect_error(expected_status, expected_code);
    }
}

#[tokio::test]
async fn responses_have_security_headers() {
    let app = TestApp::start_with_config(|config| {
        config.public_url = "https://localhost".parse().unwrap();
    })
    .await;

    for path in ["/health", "/account", "/unknown"] {
        let response = app.create_client().get(path).await;
        assert_eq!(response.get_header("cache-control"), "no-store");
        assert_eq!(response.get_header("referrer-policy"), "no-referrer");
        assert_eq!(response.get_header("x-content-type-options"), "nosniff");
        assert_eq!(response.get_header("x-frame-options"), "DENY");
        assert_eq!(
            response.get_header("strict-transport-security"),
            "max-age=31536000"
        );
    }
}

#[tokio::test]
async fn preflight_allows_a_bearer_token_but_not_cookies() {
    let app = TestApp::start().await;
    let browser = app
        .create_client()
        .with_header("origin", "http://localhost:8081")
        .with_header("access-control-request-method", "PATCH")
        .with_header("access-control-request-headers", "authorization");

    let response = browser
        .send_without_body(Method::OPTIONS, "/account")
        .await
        .expect_status(200);

    assert_eq!(response.get_header("access-control-allow-methods"), "PATCH");
    assert_eq!(
        response.get_header("access-control-allow-headers"),
        "authorization"
    );
    assert!(
        !response
            .headers
            .contains_key("access-control-allow-credentials")
    );
}

#[tokio::test]
async fn request_is_logged_with_its_id_and_route_but_not_its_uri() {
    let app = TestApp::start().await;

    let response = app
        .create_client()
        .get("/sign/private-token?search=private-query")
        .await;

    let logs = read_logs();
    let line = logs
        .lines()
        .find(|line| line.contains(response.get_header("x-request-id")));
    let entry: Value = serde_json::from_str(line.unwrap()).unwrap();
    assert_eq!(entry["span"]["route"], "/sign/{token}");
    assert_eq!(entry["status"], 404);
    assert!(!logs.contains("private-token") && !logs.contains("private-query"));
}
