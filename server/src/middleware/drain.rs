//! Discards the unread part of a request body in the background.
//!
//! A handler can refuse an upload before reading it. If the connection then closed, a client that
//! is still sending would see a broken pipe instead of the refusal.

use std::pin::Pin;
use std::task::{Context, Poll, ready};
use std::time::Duration;

use axum::body::{Body, BodyDataStream, Bytes, HttpBody};
use axum::extract::Request;
use futures_util::{Stream, StreamExt};
use tokio::time::timeout;

const MAX_DRAINED_BYTES: usize = 256 * 1024 * 1024;
const DRAIN_TIMEOUT: Duration = Duration::from_secs(120);

pub async fn drain_body_on_drop(request: Request) -> Request {
    if request.body().is_end_stream() {
        return request;
    }
    request.map(|body| {
        Body::from_stream(DrainingStream {
            unread_chunks: Some(body.into_data_stream()),
        })
    })
}

struct DrainingStream {
    /// `None` once the body has ended or failed.
    unread_chunks: Option<BodyDataStream>,
}

impl Stream for DrainingStream {
    type Item = Result<Bytes, axum::Error>;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Self::Item>> {
        let Some(chunks) = &mut self.unread_chunks else {
            return Poll::Ready(None);
        };
        let chunk = ready!(chunks.poll_next_unpin(context));
        if !matches!(chunk, Some(Ok(_))) {
            self.unread_chunks = None;
        }
        Poll::Ready(chunk)
    }
}

impl Drop for DrainingStream {
    fn drop(&mut self) {
        if let Some(chunks) = self.unread_chunks.take() {
            tokio::spawn(timeout(DRAIN_TIMEOUT, discard_chunks(chunks)));
        }
    }
}

async fn discard_chunks(mut chunks: BodyDataStream) {
    let mut byte_count = 0;
    while byte_count < MAX_DRAINED_BYTES
        && let Some(Ok(chunk)) = chunks.next().await
    {
        byte_count += chunk.len();
    }
}
