//! A builder for one agent's document, from draft to seal.

use curbsign_dev::CaughtEmail;
use curbsign_samples::create_purchase_offer;
use reqwest::multipart::Form;
use serde_json::{Value, json};

use super::signing_link::Link;
use crate::support::{TestApp, TestClient, TestResponse, create_file_part};

pub const AGENT: &str = "dana@example.com";
pub const MARIA: &str = "maria@example.com";
pub const SAM: &str = "sam@example.com";
pub const TITLE: &str = "Offer, 48 Alder Lane";

pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        base[key] = value.clone();
    }
    base
}

/// Builds a field of the buyer with `role_index`.
pub fn build_field(id: &str, field_type: &str, role_index: u32) -> Value {
    json!({
        "id": id, "type": field_type, "page": 1, "x": 0.1, "y": 0.1 * f64::from(role_index),
        "w": 0.3, "h": 0.04, "role": "buyer", "roleIndex": role_index,
    })
}

pub fn build_party(name: &str, email: &str, role_index: u32) -> Value {
    json!({ "name": name, "email": email, "role": "buyer", "roleIndex": role_index })
}

pub fn build_upload(file_name: &str, bytes: impl Into<Vec<u8>>) -> Form {
    Form::new()
        .text("title", TITLE)
        .part("file", create_file_part(file_name, bytes))
}

/// Returns the property `key` of each object in `array`.
pub fn get_column(array: &Value, key: &str) -> Vec<Value> {
    array
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[key].clone())
        .collect()
}

pub fn count_pdfs(app: &TestApp) -> usize {
    let paths = app.list_data_files();
    paths
        .iter()
        .filter(|path| path.extension().is_some_and(|extension| extension == "pdf"))
        .count()
}

pub struct Deal {
    pub app: TestApp,
    pub agent: TestClient,
    pub id: String,
}

impl Deal {
    pub async fn upload(app: TestApp, form: Form) -> Self {
        let agent = app.sign_in(AGENT).await;
        agent
            .patch("/account", json!({ "name": "Dana Reyes" }))
            .await
            .expect_json();
        let mut deal = Self {
            app,
            agent,
            id: String::new(),
        };
        deal.switch_to(deal.agent.post_multipart("/documents", form).await);
        deal
    }

    /// Creates a three-page draft in which Maria and Sam have one signature each.
    pub async fn create_draft() -> Self {
        Self::create_draft_in(TestApp::start_with_worker().await).await
    }

    pub async fn create_draft_in(app: TestApp) -> Self {
        let deal = Self::upload(app, build_upload("offer.pdf", create_purchase_offer(3))).await;
        deal.prepare().await;
        deal
    }

    pub async fn create_sent() -> Self {
        let deal = Self::create_draft().await;
        deal.send().await;
        deal
    }

    /// Sends a document that Maria signs before Sam.
    pub async fn create_sent_in_order() -> Self {
        let deal = Self::create_draft().await;
        deal.save_second_party(merge_json(
            build_party("Sam Santos", SAM, 2),
            json!({ "order": 2 }),
        ))
        .await;
        deal.send().await;
        deal
    }

    pub async fn create_sealed() -> Self {
        let deal = Self::create_draft().await;
        deal.complete().await;
        deal
    }

    /// Makes the document in `response` the subject of later calls.
    pub fn switch_to(&mut self, response: TestResponse) {
        self.id = response.expect_json()["id"].as_str().unwrap().to_owned();
    }

    pub async fn prepare(&self) {
        self.save_extra_fields(&[]).await;
        self.save_second_party(build_party("Sam Santos", SAM, 2))
            .await;
    }

    /// Saves both buyers' signatures and `extra_fields`.
    pub async fn save_extra_fields(&self, extra_fields: &[Value]) {
        let signatures = [
            build_field("maria", "signature", 1),
            build_field("sam", "signature", 2),
        ];
        let fields = [&signatures, extra_fields].concat();
        self.put("/fields", json!({ "fields": fields }))
            .await
            .expect_json();
    }

    pub async fn save_text_markup(&self, text: &str) {
        let markup = json!({ "type": "text", "page": 2, "x": 0.5, "y": 0.02, "w": 0.2, "h": 0.02, "text": text });
        let body = json!({ "fields": self.get_fields().await, "markups": [markup] });
        self.put("/fields", body).await.expect_json();
    }

    pub async fn save_second_party(&self, party: Value) {
        let parties = [build_party("Maria Santos", MARIA, 1), party];
        self.put("/parties", json!({ "parties": parties }))
            .await
            .expect_json();
    }

    pub async fn send(&self) {
        self.run_action("/send", json!({})).await;
    }

    pub async fn complete(&self) {
        self.send().await;
        self.sign(MARIA).await;
        self.sign(SAM).await;
    }

    /// Posts an action that must succeed, and runs the jobs that it causes.
    pub async fn run_action(&self, action: &str, body: Value) -> Value {
        let response = self.post(action, body).await.expect_json();
        self.app.run_due_jobs().await;
        response
    }

    pub async fn advance_clock(&self, duration: chrono::TimeDelta) {
        self.app.advance_clock(duration);
        self.app.run_due_jobs().await;
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/documents/{}{suffix}", self.id)
    }

    pub async fn get(&self, suffix: &str) -> TestResponse {
        self.agent.get(&self.build_path(suffix)).await
    }

    pub async fn post(&self, suffix: &str, body: Value) -> TestResponse {
        self.agent.post(&self.build_path(suffix), body).await
    }

    pub async fn put(&self, suffix: &str, body: Value) -> TestResponse {
        self.agent.put(&self.build_path(suffix), body).await
    }

    pub async fn get_detail(&self) -> Value {
        self.get("").await.expect_json()
    }

    pub async fn get_fields(&self) -> Value {
        self.get("/fields").await.expect_json()["fields"].take()
    }

    pub async fn get_party(&self, email: &str) -> Value {
        let detail = self.get_detail().await;
        let parties = detail["parties"].as_array().unwrap();
        parties
            .iter()
            .find(|party| party["email"] == email)
            .unwrap()
            .clone()
    }

    pub async fn build_party_request(&self, email: &str) -> Value {
        json!({ "partyId": self.get_party(email).await["id"] })
    }

    pub async fn list_events(&self, event_type: &str) -> Vec<Value> {
        let detail = self.get_detail().await;
        let events = detail["auditEvents"].as_array().unwrap();
        events
            .iter()
            .filter(|event| event["type"] == event_type)
            .cloned()
            .collect()
    }

    /// Returns the emails to `address`, except sign-in codes.
    pub fn list_emails(&self, address: &str) -> Vec<CaughtEmail> {
        let mut emails = self.app.mail_catcher.list_emails_to(address);
        emails.retain(|email| !email.subject.contains("code"));
        emails
    }

    pub fn get_last_email(&self, address: &str) -> CaughtEmail {
        self.list_emails(address).pop().unwrap()
    }

    /// Returns the newest link that was emailed to `address`.
    pub fn get_link(&self, address: &str) -> Link {
        let emails = self.list_emails(address);
        self.create_link(
            emails
                .iter()
                .rev()
                .find_map(CaughtEmail::find_signing_path)
                .unwrap(),
        )
    }

    pub fn create_link(&self, path: &str) -> Link {
        Link {
            client: self.app.create_client(),
            path: path.to_owned(),
        }
    }

    pub async fn sign(&self, address: &str) {
        self.get_link(address).sign().await.expect_json();
        self.app.run_due_jobs().await;
    }

    /// Fetches the signed URL in the property `url_key` of the download response.
    pub async fn download(&self, url_key: &str) -> TestResponse {
        let download = self.get("/download").await.expect_json();
        self.app
            .create_client()
            .get(download[url_key].as_str().unwrap())
            .await
            .expect_status(200)
    }

    pub async fn execute_sql(&self, sql: &'static str) -> sqlx::Result<()> {
        let mut transaction = self.app.context.database.begin_write().await?;
        sqlx::raw_sql(sql).execute(&mut *transaction).await?;
        transaction.commit().await
    }
}
