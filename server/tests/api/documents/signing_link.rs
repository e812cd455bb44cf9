//! A signer's client for one link.

use curbsign_dev::build_submission;
use serde_json::{Value, json};

use super::deal::merge_json;
use crate::support::{TestClient, TestResponse};

pub struct Link {
    pub client: TestClient,
    pub path: String,
}

impl Link {
    pub async fn get(&self, suffix: &str) -> TestResponse {
        self.client.get(&format!("{}{suffix}", self.path)).await
    }

    pub async fn post(&self, suffix: &str, body: Value) -> TestResponse {
        self.client
            .post(&format!("{}{suffix}", self.path), body)
            .await
    }

    pub async fn view(&self) -> TestResponse {
        self.post(
            "/view",
            json!({ "timeZone": "America/Toronto", "locale": "en-US" }),
        )
        .await
    }

    /// Opens the link and builds a submission that fills every field.
    pub async fn build_submission(&self) -> Value {
        let session = self.view().await.expect_json();
        build_submission(
            session["signer"]["name"].as_str().unwrap(),
            session["fields"].as_array().unwrap(),
        )
        .unwrap()
    }

    pub async fn sign(&self) -> TestResponse {
        self.sign_with(json!({})).await
    }

    pub async fn sign_with(&self, overrides: Value) -> TestResponse {
        self.post(
            "/submit",
            merge_json(self.build_submission().await, overrides),
        )
        .await
    }
}
