//! The `curbsign` command.

use std::env;
use std::io::{self, Write};
use std::path::{Path, PathBuf};
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use curbsign::clock::SystemClock;
use curbsign::config::ServeConfig;
use curbsign::context::{AppContext, Services};
use curbsign::database::Database;
use curbsign::documents::limits::MAX_PAGE_COUNT;
use curbsign::mail::SmtpMailer;
use curbsign::pdf_worker::{self, PdfWorker};
use curbsign::push::{PushGateway, PushRelay};
use curbsign::{backup, logging, router, server, storage, web};
use serde::Serialize;
use tokio::net::TcpListener;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::util::SubscriberInitExt;

/// E-signatures for real-estate agents
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Serve the API and the signer pages
    Serve(Box<ServeConfig>),
    /// Print the fields detected in a PDF, as JSON
    Detect { file: PathBuf },
    /// Copy the database, documents and keys; the server may be running
    Backup {
        /// Data directory to copy
        #[arg(long, env = "CURBSIGN_DATA_DIRECTORY")]
        data_directory: PathBuf,
        /// New or empty directory for the copy
        output_directory: PathBuf,
    },
    /// Print the OpenAPI document
    Openapi,
    #[command(hide = true)]
    PdfWorker,
}

fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Serve(serve_config) => serve(*serve_config),
        Command::Detect { file } => print_detections(file),
        Command::Backup {
            data_directory,
            output_directory,
        } => write_backup(&data_directory, &output_directory),
        Command::Openapi => print_json(&router::create_openapi_document()),
        Command::PdfWorker => return pdf_worker::run_child(),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

#[tokio::main]
async fn serve(serve_config: ServeConfig) -> anyhow::Result<()> {
    logging::create_subscriber(io::stderr, LevelFilter::INFO).init();
    web::check_assets()?;
    let shutdown = server::listen_for_shutdown_signal()?;
    let _lock = storage::lock_data_directory(&serve_config.config.data_directory)?;

    let services = create_services(&serve_config).await?;
    let context = server::prepare_context(serve_config.config, services).await?;
    let listener = TcpListener::bind(&serve_config.bind_address)
        .await
        .with_context(|| format!("cannot listen on {}", serve_config.bind_address))?;
    report_missing_capabilities(&context);
    tracing::info!(address = %listener.local_addr()?, "listening");

    let router = router::create_router(&context);
    server::run_server(context, router, listener, shutdown).await;
    Ok(())
}

async fn create_services(serve_config: &ServeConfig) -> anyhow::Result<Services> {
    let mailer = SmtpMailer::new(&serve_config.smtp_url, serve_config.mail_from.clone())?;
    let push_gateway: Option<Arc<dyn PushGateway>> =
        match (&serve_config.push_relay_url, &serve_config.ios_bundle_id) {
            (Some(url), Some(bundle_id)) => {
                Some(Arc::new(PushRelay::new(url.clone(), bundle_id.clone())?))
            }
            _ => None,
        };
    Ok(Services {
        database: Database::open(&serve_config.config.data_directory).await?,
        clock: Arc::new(SystemClock),
        mailer: Arc::new(mailer),
        push_gateway,
        pdf_worker: PdfWorker::new(env::current_exe()?),
    })
}

fn report_missing_capabilities(context: &AppContext) {
    if let Err(error) = curbsign_scan::check_tesseract() {
        tracing::warn!(%error, "fields will not be detected on photos and scans");
    }
    if context.config.seal_key_file.is_none() {
        tracing::warn!(
            "CURBSIGN_SEAL_KEY_FILE is not set: documents are sealed with a self-signed key"
        );
    }
    if context.push_gateway.is_none() {
        tracing::warn!("CURBSIGN_PUSH_RELAY_URL is not set: push notifications are off");
    }
    // The server does not terminate TLS, so https implies a proxy.
    if context.config.is_https() && context.config.trusted_proxies.is_empty() {
        tracing::warn!(
            "CURBSIGN_TRUSTED_PROXIES is not set: audit trails record the proxy's address"
        );
    }
}

/// Normalizes and detects as an upload does.
#[tokio::main(flavor = "current_thread")]
async fn print_detections(file: PathBuf) -> anyhow::Result<()> {
    let worker = PdfWorker::new(env::current_exe()?);
    let detections = worker
        .detect_upload(file.clone(), MAX_PAGE_COUNT)
        .await
        .with_context(|| format!("cannot read {}", file.display()))?;
    print_json(&detections)
}

#[tokio::main(flavor = "current_thread")]
async fn write_backup(data_directory: &Path, output_directory: &Path) -> anyhow::Result<()> {
    backup::create_backup(data_directory, output_directory).await
}

fn print_json(value: &impl Serialize) -> anyhow::Result<()> {
    Ok(writeln!(
        io::stdout(),
        "{}",
        serde_json::to_string_pretty(value)?
    )?)
}
