//! Joins a page's content streams into one that is complete and balanced.

use std::io::{self, ErrorKind};

use flate2::read::DeflateDecoder;
use hayro::hayro_syntax::content::UntypedIter;
use lopdf::{DecompressError, Dictionary, Object, Stream};

use super::Refusal;
use super::node::Node;
use crate::objects::create_stream;

const MAX_PAGE_CONTENT_BYTES: usize = 64 * 1024 * 1024;
const ZLIB_HEADER_LENGTH: usize = 2;

pub(super) fn read_content_stream(page: Node<'_>) -> Result<Stream, Refusal> {
    let mut streams = copy_streams(page).ok_or(Refusal::Damaged)?;
    let mut content = Vec::new();
    for stream in &streams {
        let max_length = MAX_PAGE_CONTENT_BYTES.saturating_sub(content.len());
        content.extend(decode_stream(stream, max_length)?);
        content.push(b'\n');
    }
    let (saves, restores) = find_missing_state_operators(&content);
    if streams.len() == 1 && saves.is_empty() && restores.is_empty() {
        return Ok(streams.remove(0));
    }
    let balanced = [saves.as_bytes(), &content, restores.as_bytes()].concat();
    create_stream(Dictionary::new(), &balanced).map_err(|_| Refusal::Undrawable)
}

/// Keeps only the encoding entries: others, such as `/Matrix`, would take effect in a form.
fn copy_streams(page: Node<'_>) -> Option<Vec<Stream>> {
    let parts: Vec<&Object> = match page.get("Contents") {
        Some(Object::Array(parts)) => parts.iter().collect(),
        _ => Vec::from_iter(page.get_raw("Contents")),
    };
    parts
        .into_iter()
        .filter(|part| !part.is_null())
        .map(|part| {
            let data = page.resolve_object(part)?.as_stream().ok()?.content.clone();
            let encoding = page
                .resolve_node(part)?
                .copy_entries(&["Filter", "DecodeParms"]);
            Some(Stream::new(encoding, data))
        })
        .collect()
}

fn decode_stream(stream: &Stream, max_length: usize) -> Result<Vec<u8>, Refusal> {
    match stream.get_plain_content_with_limit(max_length) {
        Ok(content) if !has_corrupt_deflate_data(stream) => Ok(content),
        Err(lopdf::Error::Decompress(DecompressError::MemoryLimitExceeded { .. })) => {
            Err(Refusal::Undrawable)
        }
        _ => Err(Refusal::Damaged),
    }
}

/// PDF libraries return the bytes before a corrupt block as if they were the whole stream. A wrong
/// checksum or a missing end marker is common in intact files, so neither counts.
fn has_corrupt_deflate_data(stream: &Stream) -> bool {
    let is_deflated = stream
        .filters()
        .is_ok_and(|filters| filters.starts_with(&[b"FlateDecode"]));
    let blocks = stream.content.get(ZLIB_HEADER_LENGTH..).unwrap_or_default();
    is_deflated
        && io::copy(&mut DeflateDecoder::new(blocks), &mut io::sink())
            .is_err_and(|error| error.kind() != ErrorKind::UnexpectedEof)
}

/// Returns the `q` operators to put before `content` and the `Q` operators to put after it. At an
/// unmatched `Q`, some viewers stop drawing the page and others displace what follows the form.
fn find_missing_state_operators(content: &[u8]) -> (String, String) {
    let (mut unmatched_restore_count, mut open_save_count) = (0, 0);
    let mut instructions = UntypedIter::new(content);
    while let Some(instruction) = instructions.next() {
        match &**instruction.operator {
            b"q" => open_save_count += 1,
            b"Q" if open_save_count > 0 => open_save_count -= 1,
            b"Q" => unmatched_restore_count += 1,
            _ => {}
        }
    }
    (
        "q\n".repeat(unmatched_restore_count),
        "Q\n".repeat(open_save_count),
    )
}
