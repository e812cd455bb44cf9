use std::io;

use axum::body::Body;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use tokio_util::io::ReaderStream;

use crate::content_disposition::create_attachment_header;
use crate::documents::{ExportContent, ExportEntry};

const CHUNK_BYTES: usize = 128 * 1024;

pub async fn create_file_response(entry: ExportEntry, content_type: &str) -> io::Result<Response> {
    let (byte_count, body) = match entry.content {
        ExportContent::Bytes(bytes) => (bytes.len() as u64, Body::from(bytes)),
        ExportContent::File(file) => {
            let file = tokio::fs::File::from_std(file);
            let byte_count = file.metadata().await?.len();
            (
                byte_count,
                Body::from_stream(ReaderStream::with_capacity(file, CHUNK_BYTES)),
            )
        }
    };
    let headers = [
        (header::CONTENT_TYPE, content_type.to_owned()),
        (header::CONTENT_LENGTH, byte_count.to_string()),
        create_attachment_header(&entry.name),
    ];
    Ok((headers, body).into_response())
}
