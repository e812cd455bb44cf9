use chrono::TimeDelta;
use futures_util::future::join_all;
use itertools::Itertools;
use serde_json::json;

use super::AGENT_EMAIL;
use crate::support::{BUYER_EMAIL, Offer, TestApp};

#[tokio::test(flavor = "multi_thread")]
async fn worker_runs_each_of_many_concurrent_jobs_once() {
    let app = TestApp::start_with_worker().await;
    let client = app.create_client();
    let addresses = (10..70)
        .map(|number| format!("agent{number}@example.com"))
        .collect_vec();

    join_all(
        addresses
            .iter()
            .map(|email| client.post("/auth/code/request", json!({ "email": email }))),
    )
    .await;
    app.run_due_jobs().await;

    let recipients = app
        .mail_catcher
        .list_emails()
        .into_iter()
        .map(|email| email.to);
    assert_eq!(recipients.sorted().collect_vec(), addresses);
}

#[tokio::test]
async fn unreadable_job_does_not_block_its_queue() {
    let app = TestApp::start_with_worker().await;
    let mut transaction = app.context.database.begin_write().await.unwrap();
    sqlx::query("INSERT INTO jobs (queue, payload, run_at) VALUES ('sign_in', '{}', ?)")
        .bind(app.context.now())
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    let agent = app.sign_in(AGENT_EMAIL).await;

    agent.get("/account").await.expect_status(200);
}

#[tokio::test]
async fn invitation_is_sent_once_after_an_hour_without_smtp() {
    let app = TestApp::start_with_worker().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    app.mail_catcher.set_down(true);
    Offer::create_draft(&agent, "Offer")
        .await
        .send(&agent)
        .await;
    for _ in 0..60 {
        app.advance_clock(TimeDelta::minutes(1));
        app.run_due_jobs().await;
    }

    app.mail_catcher.set_down(false);
    app.advance_clock(TimeDelta::minutes(10));
    app.run_due_jobs().await;

    assert_eq!(app.mail_catcher.list_emails_to(BUYER_EMAIL).len(), 1);
}
