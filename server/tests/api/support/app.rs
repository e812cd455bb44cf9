use std::fs;
use std::net::{Ipv4Addr, TcpListener};
use std::path::{Path, PathBuf};
use std::sync::Arc;

use chrono::TimeDelta;
use curbsign::config::Config;
use curbsign::context::{AppContext, Services};
use curbsign::database::Database;
use curbsign::jobs::JobQueue;
use curbsign::pdf_worker::PdfWorker;
use curbsign::{router, server, worker};
use curbsign_dev::{AdjustableClock, MailCatcher, PushRecorder, find_due_job, wait_for_due_jobs};
use serde_json::json;
use tempfile::TempDir;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use super::logs::capture_logs;
use super::{TestClient, wait_with_timeout};

/// A server with its own data directory, clock and mailbox.
pub struct TestApp {
    pub context: AppContext,
    pub clock: Arc<AdjustableClock>,
    pub mail_catcher: Arc<MailCatcher>,
    pub push_recorder: Arc<PushRecorder>,
    has_worker: bool,
    /// Outlives a restart, so that links keep their port.
    listener: TcpListener,
    tasks: JoinSet<()>,
    _data_directory: TempDir,
}

impl TestApp {
    /// Starts a server whose jobs run only in [`Self::run_due_jobs`].
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    /// Starts a server whose jobs run in the background, as in production.
    pub async fn start_with_worker() -> Self {
        let mut app = Self::start().await;
        app.start_worker();
        app
    }

    pub async fn start_with_config(configure: impl FnOnce(&mut Config)) -> Self {
        capture_logs();
        let data_directory = TempDir::new().unwrap();
        let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).unwrap();
        listener.set_nonblocking(true).unwrap();
        let public_url = format!("http://{}", listener.local_addr().unwrap());
        let mut config = Config::new(data_directory.path().into(), public_url.parse().unwrap());
        configure(&mut config);

        let (clock, mail_catcher, push_recorder) = Default::default();
        let mut app = Self {
            context: create_context(config, &clock, &mail_catcher, &push_recorder).await,
            clock,
            mail_catcher,
            push_recorder,
            has_worker: false,
            listener,
            tasks: JoinSet::new(),
            _data_directory: data_directory,
        };
        app.start_listening();
        app
    }

    fn start_listening(&mut self) {
        self.tasks.spawn(server::serve_http(
            self.listener.try_clone().unwrap().try_into().unwrap(),
            router::create_router(&self.context),
            self.context.config.get_client_timeout(),
            CancellationToken::new(),
        ));
    }

    pub fn start_worker(&mut self) {
        self.has_worker = true;
        self.tasks.spawn(worker::run_worker(
            self.context.clone(),
            CancellationToken::new(),
        ));
    }

    /// Aborts the running jobs, as a crash would, and starts again on the same data directory.
    pub async fn restart(&mut self) {
        self.tasks.shutdown().await;
        self.context.database.close().await;
        let config = Config::clone(&self.context.config);
        self.context =
            create_context(config, &self.clock, &self.mail_catcher, &self.push_recorder).await;
        self.start_listening();
        if self.has_worker {
            self.start_worker();
        }
    }

    /// Returns a caller without a session, such as a signer.
    pub fn create_client(&self) -> TestClient {
        let base_url = format!("http://{}", self.listener.local_addr().unwrap());
        TestClient::new(base_url.parse().unwrap())
    }

    /// Signs in with an emailed code, which creates the account if needed. Runs no other jobs.
    pub async fn sign_in(&self, email: &str) -> TestClient {
        let body = json!({ "email": email, "code": self.request_code(email).await });
        let client = self.create_client();
        let session = client.post("/auth/code/verify", body).await.expect_json();
        client.with_session(session["token"].as_str().unwrap())
    }

    /// Requests a sign-in code and reads it from the email.
    pub async fn request_code(&self, email: &str) -> String {
        self.create_client()
            .post("/auth/code/request", json!({ "email": email }))
            .await
            .expect_status(204);
        self.run_due_jobs_in(&[JobQueue::SignIn]).await;
        let message = self.mail_catcher.list_emails_to(email).pop().unwrap();
        message.find_sign_in_code().unwrap().to_owned()
    }

    pub fn advance_clock(&self, duration: TimeDelta) {
        self.clock.advance_by(duration);
    }

    /// Returns once no job is due. With the background worker, waits for it instead of running them.
    pub async fn run_due_jobs(&self) {
        self.run_due_jobs_in(&JobQueue::ALL).await;
    }

    pub async fn run_due_jobs_in(&self, queues: &[JobQueue]) {
        if self.has_worker {
            return wait_with_timeout(wait_for_due_jobs(&self.context, queues))
                .await
                .unwrap();
        }
        while let Some(job) = find_due_job(&self.context, queues).await.unwrap() {
            worker::execute_job(&self.context, &job).await;
        }
    }

    /// Returns the path of every file in the data directory.
    pub fn list_data_files(&self) -> Vec<PathBuf> {
        list_files(&self.context.config.data_directory)
    }

    /// Returns whether any file in the data directory, the database included, contains `text`.
    pub fn is_stored(&self, text: &str) -> bool {
        self.list_data_files()
            .iter()
            .any(|path| String::from_utf8_lossy(&fs::read(path).unwrap()).contains(text))
    }
}

async fn create_context(
    config: Config,
    clock: &Arc<AdjustableClock>,
    mail_catcher: &Arc<MailCatcher>,
    push_recorder: &Arc<PushRecorder>,
) -> AppContext {
    let services = Services {
        database: Database::open(&config.data_directory).await.unwrap(),
        clock: clock.clone(),
        mailer: mail_catcher.clone(),
        push_gateway: Some(push_recorder.clone()),
        pdf_worker: PdfWorker::new(env!("CARGO_BIN_EXE_curbsign").into()),
    };
    server::prepare_context(config, services).await.unwrap()
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    if !path.is_dir() {
        return vec![path.to_owned()];
    }
    fs::read_dir(path)
        .unwrap()
        .flat_map(|entry| list_files(&entry.unwrap().path()))
        .collect()
}
