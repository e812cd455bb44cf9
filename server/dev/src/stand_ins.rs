use std::path::Path;
use std::sync::Arc;
use std::{env, io};

use curbsign::context::Services;
use curbsign::database::Database;
use curbsign::pdf_worker::PdfWorker;
use curbsign_dev::{AdjustableClock, Journal, MailCatcher, PushRecorder};

#[derive(Clone, Default)]
pub struct StandIns {
    pub clock: Arc<AdjustableClock>,
    pub mail_catcher: Arc<MailCatcher>,
    pub push_recorder: Arc<PushRecorder>,
}

impl StandIns {
    /// Keeps the emails and pushes in `data_directory`, so signing links survive a restart.
    pub fn open(data_directory: &Path) -> io::Result<Self> {
        let emails = Journal::open(&data_directory.join("emails.jsonl"))?;
        let pushes = Journal::open(&data_directory.join("pushes.jsonl"))?;
        Ok(Self {
            clock: Arc::default(),
            mail_catcher: Arc::new(MailCatcher::new(emails)),
            push_recorder: Arc::new(PushRecorder::new(pushes)),
        })
    }

    pub fn create_services(&self, database: Database) -> io::Result<Services> {
        Ok(Services {
            database,
            clock: self.clock.clone(),
            mailer: self.mail_catcher.clone(),
            push_gateway: Some(self.push_recorder.clone()),
            pdf_worker: PdfWorker::new(env::current_exe()?),
        })
    }
}
