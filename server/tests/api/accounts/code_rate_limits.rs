use chrono::TimeDelta;

use super::AGENT_EMAIL;
use super::code_sign_in::request_code;
use crate::support::TestApp;

#[tokio::test]
async fn sixth_request_in_fifteen_minutes_is_limited_even_after_a_restart() {
    let mut app = TestApp::start().await;
    let client = app.create_client();
    for _ in 0..5 {
        request_code(&client, AGENT_EMAIL).await.expect_status(204);
    }
    app.restart().await;

    let response = request_code(&client, AGENT_EMAIL).await;

    let retry_after = response.get_header("retry-after").to_owned();
    let error = response.expect_error(429, "rate_limited");
    assert_eq!(error["retryAfterSeconds"].to_string(), retry_after);
    request_code(&client, "lee@example.com")
        .await
        .expect_status(204);
    app.advance_clock(TimeDelta::seconds(retry_after.parse().unwrap()));
    request_code(&client, AGENT_EMAIL).await.expect_status(204);
}

#[tokio::test]
async fn twenty_first_request_in_a_day_is_limited() {
    let app = TestApp::start().await;
    let client = app.create_client();
    for _ in 0..20 {
        request_code(&client, AGENT_EMAIL).await.expect_status(204);
        app.advance_clock(TimeDelta::hours(1));
    }

    let error = request_code(&client, AGENT_EMAIL)
        .await
        .expect_error(429, "rate_limited");

    assert_eq!(
        error["message"],
        "Too many codes have been requested. Try again in 4 hours."
    );
}

#[tokio::test]
async fn requests_are_limited_per_ip_network() {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.codes_per_ip = 1;
        config.trusted_proxies = vec!["127.0.0.1/32".parse().unwrap()];
    })
    .await;

    for (ip, email, expected_status) in [
        ("203.0.113.1", "a@example.com", 204),
        ("203.0.113.1", "b@example.com", 429),
        ("2001:db8:0:1::1", "c@example.com", 204),
        ("2001:db8:0:1::2", "d@example.com", 429),
        ("2001:db8:0:2::1", "e@example.com", 204),
    ] {
        let client = app.create_client().with_header("x-forwarded-for", ip);
        assert_eq!(
            request_code(&client, email).await.status,
            expected_status,
            "{email}"
        );
    }
}
