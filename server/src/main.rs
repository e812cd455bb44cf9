//! The `curbsign` command.

use std::env;
use std::io::{self, Write};
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use curbsign::clock::SystemClock;
use curbsign::config::ServeConfig;
use curbsign::context::{AppContext, Services};
use curbsign::database::Database;
use curbsign::mail::SmtpMailer;
use curbsign::pdf_worker::{self, PdfWorker};
use curbsign::push::{PushGateway, PushRelay};
use curbsign::{logging, router, server, storage, web};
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
    /// Print the OpenAPI document
    Openapi,
    #[command(hide = true)]
    PdfWorker,
}

fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Serve(serve_config) => serve(*serve_config),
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
    let context = AppContext::initialize(serve_config.config, services).await?;
    let listener = TcpListener::bind(serve_config.bind_address)
        .await
        .with_context(|| format!("cannot listen on {}", serve_config.bind_address))?;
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

fn print_json(value: &impl Serialize) -> anyhow::Result<()> {
    Ok(writeln!(
        io::stdout(),
        "{}",
        serde_json::to_string_pretty(value)?
    )?)
}
