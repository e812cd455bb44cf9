//! Performs a [`Scenario`] as the agent and the signers would.

use anyhow::Context;
use chrono::{TimeDelta, Utc};
use curbsign::context::AppContext;
use curbsign::jobs::JobQueue;
use curbsign_dev::{build_submission, wait_for_due_jobs};
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use super::client::{ApiClient, get_array, get_string};
use super::scenarios::{Person, Scenario, Step};
use crate::stand_ins::StandIns;

const TIME_ZONE: &str = "America/Toronto";
const ACTION_INTERVAL: TimeDelta = TimeDelta::minutes(2);

pub struct ScenarioRunner<'server> {
    pub context: &'server AppContext,
    pub stand_ins: &'server StandIns,
    pub agent: ApiClient,
}

/// A signer who has opened their link.
struct Signer {
    client: ApiClient,
    signing_path: String,
    session: Value,
}

impl ScenarioRunner<'_> {
    pub async fn run_scenario(&self, scenario: &Scenario) -> anyhow::Result<()> {
        self.stand_ins.clock.set_time(Utc::now() - scenario.age);
        let document_path = self.upload_document(scenario).await?;
        wait_for_due_jobs(self.context, &JobQueue::ALL).await?;
        for step in scenario.steps {
            self.stand_ins.clock.advance_by(ACTION_INTERVAL);
            self.run_step(step, &document_path, scenario.parties)
                .await?;
            wait_for_due_jobs(self.context, &JobQueue::ALL).await?;
        }
        Ok(())
    }

    /// Returns the path of the new document.
    async fn upload_document(&self, scenario: &Scenario) -> anyhow::Result<String> {
        let file =
            Part::bytes((scenario.create_pdf)()).file_name(format!("{}.pdf", scenario.title));
        let form = Form::new().text("title", scenario.title).part("file", file);
        let document = self.agent.post_multipart("/documents", form).await?;
        Ok(format!("/documents/{}", get_string(&document, "id")?))
    }

    /// Returns the body of the step's last response.
    async fn run_step(
        &self,
        step: &Step,
        document_path: &str,
        parties: &[Person],
    ) -> anyhow::Result<Value> {
        match step {
            Step::Send => self.send_document(document_path, parties).await,
            Step::View(person) => Ok(self.open_latest_link(person).await?.session),
            Step::Sign(person) => {
                let signer = self.open_latest_link(person).await?;
                self.stand_ins.clock.advance_by(ACTION_INTERVAL);
                let submission =
                    build_submission(person.name, get_array(&signer.session, "fields")?)?;
                signer
                    .client
                    .post(&format!("{}/submit", signer.signing_path), submission)
                    .await
            }
            Step::Decline(person, reason) => {
                let signer = self.open_latest_link(person).await?;
                let path = format!("{}/decline", signer.signing_path);
                signer.client.post(&path, json!({ "reason": reason })).await
            }
            Step::Void(reason) => {
                let path = format!("{document_path}/void");
                self.agent.post(&path, json!({ "reason": reason })).await
            }
        }
    }

    async fn send_document(
        &self,
        document_path: &str,
        parties: &[Person],
    ) -> anyhow::Result<Value> {
        let fields_path = format!("{document_path}/fields");
        let mut fields = get_array(&self.agent.get(&fields_path).await?, "fields")?.to_vec();
        for field in &mut fields {
            let has_party = parties
                .iter()
                .any(|party| field["role"] == party.role && field["roleIndex"] == party.role_index);
            field["enabled"] = json!(has_party && field["section"].is_null());
        }
        self.agent
            .put(&fields_path, json!({ "fields": fields }))
            .await?;
        self.agent
            .put(
                &format!("{document_path}/parties"),
                json!({ "parties": parties }),
            )
            .await?;
        self.agent
            .post(
                &format!("{document_path}/send"),
                json!({ "timeZone": TIME_ZONE }),
            )
            .await
    }

    async fn open_latest_link(&self, person: &Person) -> anyhow::Result<Signer> {
        let emails = self.stand_ins.mail_catcher.list_emails_to(person.email);
        let signing_path = emails
            .last()
            .and_then(|email| email.find_signing_path())
            .with_context(|| format!("{} has no invitation", person.email))?;
        let client = self.agent.create_anonymous_client(person.ip);
        let body = json!({ "timeZone": TIME_ZONE, "locale": "en-US" });
        Ok(Signer {
            session: client.post(&format!("{signing_path}/view"), body).await?,
            signing_path: signing_path.to_owned(),
            client,
        })
    }
}
