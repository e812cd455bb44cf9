use chrono::TimeDelta;
use curbsign::jobs::JobQueue;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::AGENT_EMAIL;
use crate::support::{BUYER_EMAIL, Offer, TestApp, TestClient, wait_with_timeout};

async fn start_signed_in() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    (app, agent)
}

async fn run_jobs_after(app: &TestApp, delay: TimeDelta) {
    app.run_due_jobs().await;
    app.advance_clock(delay);
    app.run_due_jobs().await;
}

/// Asserts that no row and no file is left. Rate limit rows hold only hashes, and must survive.
async fn assert_purged(app: &TestApp) {
    let reader = app.context.database.reader();
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT name FROM pragma_table_list WHERE type != 'shadow' AND name NOT LIKE 'sqlite_%'
         AND name NOT IN ('_sqlx_migrations', 'rate_limit_events')",
    )
    .fetch_all(reader)
    .await
    .unwrap();
    for table in tables {
        let query = AssertSqlSafe(format!("SELECT COUNT(*) FROM {table}"));
        let row_count: i64 = sqlx::query_scalar(query).fetch_one(reader).await.unwrap();
        assert_eq!(row_count, 0, "{table}");
    }
    let documents_root = app.context.storage.get_documents_root();
    assert_eq!(documents_root.read_dir().unwrap().count(), 0);
}

#[tokio::test]
async fn acceptance_12_sign_in_after_deletion_starts_a_fresh_empty_account() {
    let (app, agent) = start_signed_in().await;
    let old_account = agent
        .patch("/account", json!({ "name": "Dana" }))
        .await
        .expect_json();
    Offer::create_draft(&agent, "Amendment").await;
    let (offer, _) = Offer::create_sent(&app, &agent, "Offer").await;

    agent.delete("/account").await.expect_status(200);

    let new_agent = app.sign_in(AGENT_EMAIL).await;
    let new_account = new_agent.get("/account").await.expect_json();
    assert_ne!(new_account["id"], old_account["id"]);
    assert_eq!(new_account["name"], Value::Null);
    assert_eq!(
        new_agent.get("/documents").await.expect_json()["documents"],
        json!([])
    );
    new_agent.get(&offer.path).await.expect_status(404);
}

#[tokio::test]
async fn deletion_ends_every_session_at_once() {
    let (app, phone) = start_signed_in().await;
    let tablet = app.sign_in(AGENT_EMAIL).await;

    phone.delete("/account").await.expect_status(200);

    for session in [phone, tablet] {
        session
            .get("/account")
            .await
            .expect_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn deletion_ends_the_links_of_sent_and_completed_documents_at_once() {
    let (app, agent) = start_signed_in().await;
    let (_, sent_path) = Offer::create_sent(&app, &agent, "Offer").await;
    let (_, completed_path) = Offer::create_sent(&app, &agent, "Amendment").await;
    Offer::sign(&app.create_client(), &completed_path).await;

    agent.delete("/account").await.expect_status(200);

    app.create_client().get(&sent_path).await.expect_status(410);
    app.create_client()
        .get(&completed_path)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn purge_leaves_no_row_file_or_readable_trace() {
    let (app, agent) = start_signed_in().await;
    agent
        .put(
            "/account/device-token",
            json!({ "token": "phone", "platform": "ios" }),
        )
        .await;
    Offer::create_draft(&agent, "Amendment, 9 Quillfeather Road").await;
    Offer::create_sent(&app, &agent, "Waiver, 9 Quillfeather Road").await;
    Offer::create_sealed(&app, &agent, "Offer, 9 Quillfeather Road").await;

    agent.delete("/account").await.expect_status(200);
    run_jobs_after(&app, TimeDelta::minutes(1)).await;

    assert_purged(&app).await;
    for text in ["uillfeather", AGENT_EMAIL, BUYER_EMAIL] {
        assert!(!app.is_stored(text), "{text}");
    }
}

#[tokio::test]
async fn purge_waits_for_the_pending_sealed_copy_and_void_notice() {
    let (mut app, agent) = start_signed_in().await;
    Offer::create_sent(&app, &agent, "Waiver").await;
    let (_, signing_path) = Offer::create_sent(&app, &agent, "Offer").await;
    Offer::sign(&app.create_client(), &signing_path).await;
    let invitation_count = app.mail_catcher.list_emails_to(BUYER_EMAIL).len();
    app.mail_catcher.set_down(true);

    agent.delete("/account").await.expect_status(200);
    app.run_due_jobs_in(&[JobQueue::Maintenance]).await;
    run_jobs_after(&app, TimeDelta::hours(1)).await;
    app.restart().await;
    app.mail_catcher.set_down(false);
    run_jobs_after(&app, TimeDelta::hours(1)).await;

    let delivered_emails = app
        .mail_catcher
        .list_emails_to(BUYER_EMAIL)
        .split_off(invitation_count);
    assert_eq!(delivered_emails.len(), 2);
    assert!(
        delivered_emails
            .iter()
            .any(|email| email.subject.contains("Waiver"))
    );
    assert!(
        delivered_emails
            .iter()
            .any(|email| email.attachment.is_some())
    );
    assert_purged(&app).await;
}

#[tokio::test]
async fn download_link_issued_after_deletion_works_until_the_purge() {
    let (app, agent) = start_signed_in().await;
    let (_, signing_path) = Offer::create_sent(&app, &agent, "Offer").await;
    Offer::sign(&app.create_client(), &signing_path).await;
    app.mail_catcher.limit_message_size(20_000);

    agent.delete("/account").await.expect_status(200);
    run_jobs_after(&app, TimeDelta::hours(23)).await;

    let email = app.mail_catcher.list_emails_to(BUYER_EMAIL).pop().unwrap();
    let url = email
        .text
        .split_whitespace()
        .find(|word| word.contains("/download/"));
    app.create_client()
        .get(url.unwrap())
        .await
        .expect_status(303);
    run_jobs_after(&app, TimeDelta::hours(1)).await;
    assert_purged(&app).await;
}

#[tokio::test]
async fn purge_waits_at_most_24_hours() {
    let (app, agent) = start_signed_in().await;
    Offer::create_sent(&app, &agent, "Offer").await;
    app.mail_catcher.set_down(true);

    agent.delete("/account").await.expect_status(200);
    run_jobs_after(&app, TimeDelta::hours(24)).await;

    assert_purged(&app).await;
}

#[tokio::test]
async fn purge_interrupted_between_rows_and_files_completes_after_a_restart() {
    let (mut app, agent) = start_signed_in().await;
    Offer::create_sealed(&app, &agent, "Offer").await;
    agent.delete("/account").await.expect_status(200);
    let mut transaction = app.context.database.begin_write().await.unwrap();
    sqlx::query("DELETE FROM documents")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    app.restart().await;
    app.run_due_jobs().await;

    assert_purged(&app).await;
}

#[tokio::test]
async fn purge_keeps_the_new_account_of_the_same_address() {
    let (app, old_agent) = start_signed_in().await;
    Offer::create_draft(&old_agent, "Old offer").await;
    old_agent.delete("/account").await.expect_status(200);
    let new_agent = app.sign_in(AGENT_EMAIL).await;

    let offer = Offer::create_sealed(&app, &new_agent, "New offer").await;

    assert!(!app.is_stored("Old offer"));
    assert!(offer.download_pdf(&new_agent).await.starts_with(b"%PDF-"));
}

#[tokio::test]
async fn deletion_returns_the_agent() {
    let (_app, agent) = start_signed_in().await;
    let expected = agent.get("/account").await.expect_json();
    assert_eq!(agent.delete("/account").await.expect_json(), expected);
}

#[tokio::test]
async fn send_that_was_authenticated_before_the_deletion_is_refused() {
    let (app, agent) = start_signed_in().await;
    let offer = Offer::create_draft(&agent, "Offer").await;
    let head = format!(
        "POST {}/send HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\nAuthorization: {}\r\n\
         Content-Type: application/json\r\nContent-Length: 2\r\nExpect: 100-continue\r\n\r\n",
        offer.path,
        agent.headers["authorization"].to_str().unwrap(),
    );
    let address = app.context.config.public_url.authority();
    let mut connection = TcpStream::connect(address).await.unwrap();
    connection.write_all(head.as_bytes()).await.unwrap();
    // The server writes "100 Continue" when it reads the body, which is after authentication.
    wait_with_timeout(connection.peek(&mut [0])).await.unwrap();

    agent.delete("/account").await.expect_status(200);
    connection.write_all(b"{}").await.unwrap();

    let mut response = String::new();
    wait_with_timeout(connection.read_to_string(&mut response))
        .await
        .unwrap();
    assert!(
        response.starts_with("HTTP/1.1 100 Continue\r\n\r\nHTTP/1.1 401"),
        "{response}"
    );
}
