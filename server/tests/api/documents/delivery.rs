use chrono::TimeDelta;
use curbsign::jobs::JobQueue;
use serde_json::json;

use super::deal::{AGENT, Deal, MARIA, SAM, get_column};
use super::verification::alter_sealed_pdf;
use crate::support::TestApp;

const OFFICE: &str = "office@example.com";

async fn create_draft_with_copies(addresses: &[&str]) -> Deal {
    let deal = Deal::create_draft().await;
    let body =
        json!({ "parties": deal.get_detail().await["parties"], "copyRecipients": addresses });
    deal.put("/parties", body).await.expect_json();
    deal
}

fn count_sealed_copies(deal: &Deal, address: &str) -> usize {
    deal.list_emails(address)
        .iter()
        .filter(|email| email.attachment.is_some())
        .count()
}

/// Completes a deal whose sealed PDF exceeds the mail server's limit, and returns Maria's link.
async fn complete_with_size_limit() -> (Deal, String) {
    let deal = Deal::create_draft().await;
    deal.app.mail_catcher.limit_message_size(20_000);
    deal.complete().await;
    let text = deal.get_last_email(MARIA).text;
    let url = text
        .split_whitespace()
        .find(|word| word.contains("/download/"))
        .unwrap();
    (deal, url.to_owned())
}

#[tokio::test]
async fn each_address_gets_the_sealed_pdf_once() {
    let deal = create_draft_with_copies(&[OFFICE, AGENT, MARIA]).await;
    deal.complete().await;
    assert_eq!(
        [MARIA, SAM, AGENT, OFFICE].map(|address| count_sealed_copies(&deal, address)),
        [1; 4]
    );
}

#[tokio::test]
async fn refused_invitation_shows_on_its_party_alone() {
    let deal = Deal::create_draft().await;
    deal.app.mail_catcher.refuse_address(MARIA);
    deal.send().await;
    let list = deal.agent.get("/documents").await.expect_json();
    assert_eq!(
        get_column(&list["documents"][0]["parties"], "mailState"),
        ["failed", "sent"]
    );
}

#[tokio::test]
async fn refused_copy_recipient_is_shown_and_delays_nobody() {
    let deal = create_draft_with_copies(&[OFFICE]).await;
    deal.app.mail_catcher.refuse_address(OFFICE);
    deal.complete().await;
    assert_eq!(
        [MARIA, SAM, AGENT].map(|address| count_sealed_copies(&deal, address)),
        [1; 3]
    );
    assert_eq!(
        deal.get_detail().await["copyRecipients"][0]["mailState"],
        "failed"
    );
}

#[tokio::test]
async fn pdf_over_the_size_limit_is_sent_as_a_link() {
    let (deal, url) = complete_with_size_limit().await;
    let client = deal.app.create_client();
    let redirect = client.get(&url).await.expect_status(303);
    assert!(
        client.get(redirect.get_header("location")).await.bytes == deal.download("url").await.bytes
    );
}

#[tokio::test]
async fn emailed_download_link_lasts_fourteen_days() {
    let (deal, url) = complete_with_size_limit().await;
    deal.advance_clock(TimeDelta::days(14)).await;
    deal.app.create_client().get(&url).await.expect_status(410);
}

#[tokio::test]
async fn emailed_download_link_shows_a_notice_for_an_altered_pdf() {
    let (deal, url) = complete_with_size_limit().await;
    alter_sealed_pdf(&deal);
    let response = deal.app.create_client().get(&url).await;
    assert!(response.expect_status(409).text().contains("was altered"));
}

#[tokio::test]
async fn completion_emails_do_not_use_the_queue_of_invitations() {
    let deal = Deal::create_draft_in(TestApp::start().await).await;
    deal.send().await;
    deal.sign(MARIA).await;
    deal.get_link(SAM).sign().await.expect_json();

    deal.app
        .run_due_jobs_in(&[JobQueue::Pdf, JobQueue::Delivery])
        .await;
    assert_eq!(count_sealed_copies(&deal, MARIA), 0);

    deal.app.run_due_jobs_in(&[JobQueue::Completion]).await;
    assert_eq!(count_sealed_copies(&deal, MARIA), 1);
}

#[tokio::test]
async fn resend_drops_the_pending_invitation() {
    let deal = Deal::create_draft().await;
    deal.app.mail_catcher.set_down(true);
    deal.send().await;
    deal.run_action("/resend", deal.build_party_request(SAM).await)
        .await;
    assert_eq!(deal.get_party(SAM).await["mailState"], "queued");

    deal.app.mail_catcher.set_down(false);
    deal.advance_clock(TimeDelta::hours(1)).await;

    assert_eq!(deal.list_emails(SAM).len(), 1);
    deal.get_link(SAM).view().await.expect_json();
}

#[tokio::test]
async fn repeated_invitation_job_leaves_the_delivered_link_valid() {
    let deal = Deal::create_sent().await;
    let delivered_link = deal.get_link(SAM);
    let party = deal.get_party(SAM).await;

    curbsign::sending::send_link_email(
        &deal.app.context,
        &deal.id,
        party["id"].as_str().unwrap(),
        1,
        false,
    )
    .await
    .unwrap();

    assert_eq!(deal.list_emails(SAM).len(), 2);
    delivered_link.view().await.expect_json();
}
