//! Serves HTTP and runs the job worker until shutdown.

use std::io;
use std::net::SocketAddr;
use std::pin::pin;
use std::time::Duration;

use axum::Router;
use axum::extract::{ConnectInfo, Request};
use axum::serve::Listener;
use hyper::body::Incoming;
use hyper::server::conn::http1;
use hyper::service::service_fn;
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpStream};
use tokio::signal::unix::{SignalKind, signal};
use tokio::time::timeout;
use tokio_io_timeout::TimeoutWriter;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use tower::ServiceExt;

use crate::config::Config;
use crate::context::{AppContext, Services};
use crate::documents::remove_orphaned_files;
use crate::worker::run_worker;

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Creates the context and removes the files that an interrupted process left behind.
pub async fn prepare_context(config: Config, services: Services) -> anyhow::Result<AppContext> {
    let context = AppContext::initialize(config, services).await?;
    remove_orphaned_files(&context).await?;
    Ok(context)
}

/// Runs until `shutdown`, then gives running requests and jobs [`SHUTDOWN_TIMEOUT`] to end.
pub async fn run_server(
    context: AppContext,
    router: Router,
    listener: TcpListener,
    shutdown: CancellationToken,
) {
    let client_timeout = context.config.get_client_timeout();
    let tasks = TaskTracker::new();
    tasks.spawn(serve_http(
        listener,
        router,
        client_timeout,
        shutdown.clone(),
    ));
    tasks.spawn(run_worker(context.clone(), shutdown.clone()));
    tasks.close();

    shutdown.cancelled().await;
    tracing::info!("shutting down");
    match timeout(SHUTDOWN_TIMEOUT, tasks.wait()).await {
        Ok(()) => context.database.close().await,
        Err(_) => tracing::warn!("shutdown timed out; unfinished jobs resume at the next start"),
    }
}

/// Returns a token that SIGINT or SIGTERM cancels.
pub fn listen_for_shutdown_signal() -> io::Result<CancellationToken> {
    let shutdown = CancellationToken::new();
    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let (mut signals, shutdown) = (signal(kind)?, shutdown.clone());
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
        });
    }
    Ok(shutdown)
}

/// Accepts connections until `shutdown`, then waits for the requests in progress.
///
/// `axum::serve` is not used because it cannot time out a stalled client.
pub async fn serve_http(
    mut listener: TcpListener,
    router: Router,
    client_timeout: Duration,
    shutdown: CancellationToken,
) {
    let connections = TaskTracker::new();
    while let Some((stream, peer)) = shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        let connection = serve_connection(
            stream,
            peer,
            router.clone(),
            client_timeout,
            shutdown.clone(),
        );
        connections.spawn(async move {
            if let Err(error) = connection.await {
                tracing::debug!(%error, "connection closed with an error");
            }
        });
    }
    drop(listener);
    connections.close();
    connections.wait().await;
}

async fn serve_connection(
    stream: TcpStream,
    peer: SocketAddr,
    router: Router,
    client_timeout: Duration,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    stream.set_nodelay(true)?;
    let mut stream = TimeoutWriter::new(stream);
    stream.set_timeout(Some(client_timeout));

    let service = service_fn(move |mut request: Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(peer));
        router.clone().oneshot(request)
    });
    let mut connection = pin!(
        http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(client_timeout)
            .serve_connection(TokioIo::new(Box::pin(stream)), service)
    );
    if let Some(result) = shutdown.run_until_cancelled(connection.as_mut()).await {
        return Ok(result?);
    }
    connection.as_mut().graceful_shutdown();
    Ok(connection.await?)
}
