use curbsign_dev::build_submission;
use reqwest::multipart::Form;
use serde_json::json;

use super::{TestApp, TestClient, create_file_part};

pub const BUYER_EMAIL: &str = "maria@example.com";
const BUYER_NAME: &str = "Maria Santos";

/// A one-page document with one signature for one buyer.
pub struct Offer {
    pub id: String,
    /// `/documents/{id}`.
    pub path: String,
}

impl Offer {
    pub async fn create_draft(agent: &TestClient, title: &str) -> Self {
        let file = create_file_part("offer.pdf", curbsign_samples::create_amendment());
        let form = Form::new()
            .text("title", title.to_owned())
            .part("file", file);
        let document = agent.post_multipart("/documents", form).await.expect_json();
        let id = document["id"].as_str().unwrap().to_owned();
        let path = format!("/documents/{id}");

        let fields = json!({ "fields": [{
            "type": "signature", "page": 1, "x": 0.1, "y": 0.7, "w": 0.3, "h": 0.04,
            "role": "buyer", "roleIndex": 1,
        }] });
        agent
            .put(&format!("{path}/fields"), fields)
            .await
            .expect_status(200);
        let parties = json!({ "parties": [{
            "name": BUYER_NAME, "email": BUYER_EMAIL, "role": "buyer", "roleIndex": 1,
        }] });
        agent
            .put(&format!("{path}/parties"), parties)
            .await
            .expect_status(200);
        Self { id, path }
    }

    /// Returns the offer and the buyer's signing path.
    pub async fn create_sent(app: &TestApp, agent: &TestClient, title: &str) -> (Self, String) {
        let offer = Self::create_draft(agent, title).await;
        offer.send(agent).await;
        app.run_due_jobs().await;
        let invitation = app.mail_catcher.list_emails_to(BUYER_EMAIL).pop().unwrap();
        (offer, invitation.find_signing_path().unwrap().to_owned())
    }

    pub async fn create_sealed(app: &TestApp, agent: &TestClient, title: &str) -> Self {
        let (offer, signing_path) = Self::create_sent(app, agent, title).await;
        Self::sign(&app.create_client(), &signing_path).await;
        app.run_due_jobs().await;
        offer
    }

    pub async fn send(&self, agent: &TestClient) {
        agent
            .post(&format!("{}/send", self.path), json!({}))
            .await
            .expect_status(200);
    }

    pub async fn sign(signer: &TestClient, signing_path: &str) {
        let view = json!({ "timeZone": "America/Toronto", "locale": "en-US" });
        let session = signer
            .post(&format!("{signing_path}/view"), view)
            .await
            .expect_json();
        let submission = build_submission(BUYER_NAME, session["fields"].as_array().unwrap());
        signer
            .post(&format!("{signing_path}/submit"), submission.unwrap())
            .await
            .expect_status(200);
    }

    pub async fn download_pdf(&self, agent: &TestClient) -> Vec<u8> {
        let download = agent
            .get(&format!("{}/download", self.path))
            .await
            .expect_json();
        agent
            .get(download["url"].as_str().unwrap())
            .await
            .expect_status(200)
            .bytes
    }
}
