//! Parses and decrypts an upload, and refuses one that has lost any part of its pages.

use std::collections::HashSet;

use lopdf::xref::{XrefEntry, XrefRecovery};
use lopdf::{Document, LoadOptions, Object, ObjectId};
use memchr::memmem;

use super::Refusal;
use super::node::Node;
use crate::objects::is_document_structure;

/// Readers accept this much other data before the header.
const MAX_HEADER_OFFSET: usize = 1024;

/// Returns the document and the ids of its pages in order.
pub(super) fn load_document(
    bytes: &[u8],
    max_page_count: usize,
) -> Result<(Document, Vec<ObjectId>), Refusal> {
    check_framing(bytes)?;
    let document = parse_document(bytes, false)?;
    match list_intact_pages(&document, max_page_count) {
        // lopdf skips the objects whose cross-reference offsets are wrong, and scanning finds them.
        // With several revisions, it could find an older value in place of a destroyed one.
        Err(Refusal::Damaged) if document.revision_count() <= 1 => {
            drop(document);
            let rebuilt = parse_document(bytes, true)?;
            let page_ids = list_intact_pages(&rebuilt, max_page_count)?;
            Ok((rebuilt, page_ids))
        }
        page_ids => Ok((document, page_ids?)),
    }
}

fn check_framing(bytes: &[u8]) -> Result<(), Refusal> {
    if bytes.is_empty() {
        return Err(Refusal::Empty);
    }
    if memmem::find(bytes, b"%PDF-").is_none_or(|offset| offset > MAX_HEADER_OFFSET) {
        return Err(Refusal::NotPdf);
    }
    // A cut-off file can still hold a complete earlier revision, without the values filled since.
    let end_offset = memmem::rfind(bytes, b"%%EOF").max(memmem::rfind(bytes, b"startxref"));
    let tail = &bytes[end_offset.ok_or(Refusal::Damaged)?..];
    match memmem::find(tail, b"0 obj") {
        Some(_) => Err(Refusal::Damaged),
        None => Ok(()),
    }
}

fn parse_document(bytes: &[u8], force_reconstruct: bool) -> Result<Document, Refusal> {
    let options = LoadOptions {
        force_reconstruct,
        ..LoadOptions::default()
    };
    let document =
        Document::load_mem_with_options(bytes, options).map_err(|error| match error {
            lopdf::Error::Decryption(_)
            | lopdf::Error::InvalidPassword
            | lopdf::Error::UnsupportedSecurityHandler(_) => Refusal::PasswordProtected,
            _ => Refusal::Damaged,
        })?;
    // lopdf has tried the empty password, and leaves the document encrypted if that failed.
    if document.trailer.has(b"Encrypt") {
        return Err(Refusal::PasswordProtected);
    }
    Ok(document)
}

fn list_intact_pages(document: &Document, max_page_count: usize) -> Result<Vec<ObjectId>, Refusal> {
    let catalog = Node::from_catalog(document).ok_or(Refusal::Damaged)?;
    if catalog.is_true("NeedsRendering") {
        return Err(Refusal::DynamicXfa);
    }
    let mut roots: Vec<&Object> = ["AcroForm", "OCProperties"]
        .iter()
        .filter_map(|key| catalog.get_raw(key))
        .collect();
    let mut page_ids = Vec::new();
    let mut visited_branches = HashSet::new();
    let mut pending = vec![catalog.get_raw("Pages").ok_or(Refusal::Damaged)?];
    while let Some(reference) = pending.pop() {
        let id = reference.as_reference().map_err(|_| Refusal::Damaged)?;
        let node = catalog.resolve_node(reference).ok_or(Refusal::Damaged)?;
        roots.extend(
            ["Resources", "Annots"]
                .iter()
                .filter_map(|key| node.get_raw(key)),
        );
        if node.get_raw("Kids").is_none() && node.get_name("Type") != Some(b"Pages") {
            page_ids.push(id);
        } else if node.get("Kids").is_some() && visited_branches.insert(id) {
            pending.extend(node.get_items("Kids").iter().rev());
        } else {
            return Err(Refusal::Damaged);
        }
        if page_ids.len() > max_page_count {
            return Err(Refusal::TooManyPages);
        }
    }
    if page_ids.is_empty() {
        return Err(Refusal::Empty);
    }
    if reaches_lost_object(document, roots) {
        return Err(Refusal::Damaged);
    }
    Ok(page_ids)
}

fn reaches_lost_object<'a>(document: &'a Document, mut pending: Vec<&'a Object>) -> bool {
    let mut visited = HashSet::new();
    while let Some(object) = pending.pop() {
        match object {
            Object::Reference(id) if visited.insert(*id) => match document.objects.get(id) {
                Some(target) if !is_document_structure(target) => pending.push(target),
                None if was_in_file(document, *id) => return true,
                _ => {}
            },
            Object::Array(items) => pending.extend(items),
            Object::Dictionary(dictionary) => pending.extend(dictionary.as_hashmap().values()),
            Object::Stream(stream) => pending.extend(stream.dict.as_hashmap().values()),
            _ => {}
        }
    }
    false
}

/// Returns whether the file defined object `id`; a reference to an undefined object is a valid null.
/// A reconstructed cross-reference table omits lost objects, so every `id` then counts as defined.
fn was_in_file(document: &Document, id: ObjectId) -> bool {
    match document.reference_table.get(id.0) {
        // Some writers list their unused ids as in use at offset 0.
        Some(XrefEntry::Normal { offset, .. }) => *offset > 0,
        Some(XrefEntry::Compressed { .. }) => true,
        _ => document.xref_recovery == Some(XrefRecovery::Reconstructed),
    }
}
