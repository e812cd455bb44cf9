//! The dev server: the production router and worker, with stand-ins for mail, push and time.

mod demo;
mod routes;
mod stand_ins;

use std::io;
use std::net::SocketAddr;
use std::path::PathBuf;
use std::process::ExitCode;

use anyhow::Context;
use clap::{Parser, Subcommand};
use curbsign::config::Config;
use curbsign::database::{DATABASE_FILE_NAME, Database};
use curbsign::{logging, pdf_worker, server, storage, web};
use curbsign_dev::MemoryDatabase;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tracing::level_filters::LevelFilter;
use url::Url;

use crate::stand_ins::StandIns;

/// Curbsign's development server. Emails and pushes appear at /dev/mailbox.
#[derive(Parser)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,

    /// IP address and port to listen on; port 0 picks a free one
    #[arg(long, default_value = "127.0.0.1:8787")]
    bind_address: SocketAddr,

    /// Origin used in links [default: the bound address]
    #[arg(long)]
    public_url: Option<Url>,

    /// Directory of the database, the documents and the mailbox
    #[arg(long, default_value = ".dev-data")]
    data_directory: PathBuf,

    /// Keep nothing after the server stops
    #[arg(long, conflicts_with = "data_directory")]
    in_memory: bool,

    /// Start without the test login and its documents
    #[arg(long)]
    no_demo_data: bool,

    /// Exported browser preview to serve at /
    #[arg(long)]
    preview_directory: Option<PathBuf>,
}

#[derive(Subcommand)]
enum Command {
    #[command(hide = true)]
    PdfWorker,
}

fn main() -> anyhow::Result<ExitCode> {
    let arguments = Arguments::parse();
    match arguments.command {
        Some(Command::PdfWorker) => Ok(pdf_worker::run_child()),
        None => run_dev_server(arguments).map(|()| ExitCode::SUCCESS),
    }
}

#[tokio::main]
async fn run_dev_server(mut arguments: Arguments) -> anyhow::Result<()> {
    web::check_assets()?;

    if arguments.in_memory {
        let files_directory = TempDir::with_prefix("curbsign-dev-")?;
        arguments.data_directory = files_directory.path().to_owned();
        let database = MemoryDatabase::create().await?;
        return serve(arguments, database.connect().await?, StandIns::default()).await;
    }

    let _lock = storage::lock_data_directory(&arguments.data_directory)?;
    arguments.no_demo_data |= arguments.data_directory.join(DATABASE_FILE_NAME).exists();
    let database = Database::open(&arguments.data_directory).await?;
    let stand_ins = StandIns::open(&arguments.data_directory)?;
    serve(arguments, database, stand_ins).await
}

async fn serve(
    arguments: Arguments,
    database: Database,
    stand_ins: StandIns,
) -> anyhow::Result<()> {
    let shutdown = server::listen_for_shutdown_signal()?;
    let listener = TcpListener::bind(arguments.bind_address)
        .await
        .with_context(|| format!("cannot listen on {}", arguments.bind_address))?;
    let local_url = Url::parse(&format!("http://{}", listener.local_addr()?))?;
    let config = create_config(
        arguments.data_directory,
        arguments.public_url.unwrap_or(local_url),
    )?;
    let context = server::prepare_context(config, stand_ins.create_services(database)?).await?;

    if !arguments.no_demo_data {
        println!("Creating the demo documents...");
        demo::create_demo_data(&context, &stand_ins)
            .await
            .context("cannot create the demo data; delete the data directory to try again")?;
    }

    // Logging starts here, because the demo data includes an email that is meant to fail.
    let subscriber = logging::create_subscriber(io::stderr, LevelFilter::WARN);
    tracing::subscriber::set_global_default(subscriber)?;
    println!("Listening on {}", context.config.build_url(""));
    let router = routes::create_router(&context, stand_ins, arguments.preview_directory);
    server::run_server(context, router, listener, shutdown).await;
    Ok(())
}

fn create_config(data_directory: PathBuf, public_url: Url) -> anyhow::Result<Config> {
    let mut config = Config::new(data_directory, public_url);
    // Lets the demo data give each signer an IP address.
    config.trusted_proxies = vec!["127.0.0.1/32".parse()?];
    // Every browser test comes from one IP address, and many use the test login.
    config.rate_limits.codes_per_ip = u32::MAX;
    config.rate_limits.password_attempts_per_ip = u32::MAX;
    config.rate_limits.password_attempts_per_address = u32::MAX;
    Ok(config)
}
