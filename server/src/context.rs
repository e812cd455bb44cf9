//! The state that every handler and job receives.

use std::ops::Deref;
use std::sync::Arc;

use anyhow::Context;
use chrono::{DateTime, Utc};
use curbsign_pdf::SealKey;

use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::mail::Mailer;
use crate::pdf_worker::PdfWorker;
use crate::push::PushGateway;
use crate::rate_limit::RateLimiter;
use crate::secrets::{self, SecretKey};
use crate::signed_url::UrlSigner;
use crate::storage::Storage;

/// The dependencies that differ between production, development and tests.
pub struct Services {
    pub database: Database,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_gateway: Option<Arc<dyn PushGateway>>,
    pub pdf_worker: PdfWorker,
}

#[derive(Clone)]
pub struct AppContext(Arc<AppState>);

pub struct AppState {
    pub config: Arc<Config>,
    pub database: Database,
    pub storage: Storage,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    /// `None` when no push relay is configured.
    pub push_gateway: Option<Arc<dyn PushGateway>>,
    pub pdf_worker: PdfWorker,
    pub seal_key: Arc<SealKey>,
    pub url_signer: UrlSigner,
    pub sign_in_code_key: SecretKey,
    pub rate_limiter: RateLimiter,
}

impl AppContext {
    /// Opens the storage and loads the keys, generating those that are missing.
    pub async fn initialize(config: Config, services: Services) -> anyhow::Result<Self> {
        let config = Arc::new(config);
        let storage = Storage::open(&config.data_directory)
            .await
            .with_context(|| format!("cannot use {}", config.data_directory.display()))?;
        let master_key = secrets::load_master_key(&config.data_directory).await?;
        let seal_key = secrets::load_seal_key(&config, services.clock.now())
            .await
            .context("cannot load the seal key")?;

        Ok(Self(Arc::new(AppState {
            seal_key: Arc::new(seal_key),
            url_signer: UrlSigner::new(config.clone(), master_key.derive_key("signed-url")),
            sign_in_code_key: master_key.derive_key("sign-in-code"),
            rate_limiter: RateLimiter::new(config.rate_limits),
            database: services.database,
            clock: services.clock,
            mailer: services.mailer,
            push_gateway: services.push_gateway,
            pdf_worker: services.pdf_worker,
            config,
            storage,
        })))
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }
}

impl Deref for AppContext {
    type Target = AppState;

    fn deref(&self) -> &AppState {
        &self.0
    }
}
