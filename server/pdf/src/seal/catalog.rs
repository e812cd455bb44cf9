//! Bookmarks and embedded files.

use std::collections::HashSet;

use lopdf::{Document, Object, ObjectId, dictionary, text_string};

use super::Attachment;
use crate::PdfError;
use crate::objects::create_stream;
use crate::structure::CATALOG_ID;

/// Keeps a name of 4-byte characters under the 255 bytes that file systems allow.
const MAX_FILE_STEM_LENGTH: usize = 60;
const RESERVED_FILE_NAME_CHARACTERS: &str = r#"/\:*?"<>|"#;
const FILE_EXTENSION: &str = ".pdf";

/// Adds a flat outline of titles and the pages that they open.
pub(super) fn add_bookmarks(
    changes: &mut Document,
    bookmarks: &[(&str, ObjectId)],
) -> Result<(), PdfError> {
    let outline_id = changes.new_object_id();
    let item_ids: Vec<ObjectId> = bookmarks.iter().map(|_| changes.new_object_id()).collect();
    let mut outline = dictionary! { "Type" => "Outlines", "Count" => bookmarks.len() as i64 };
    for (index, &(title, page_id)) in bookmarks.iter().enumerate() {
        let mut item = dictionary! {
            "Title" => text_string(title),
            "Parent" => outline_id,
            "Dest" => vec![page_id.into(), "Fit".into()],
        };
        match index.checked_sub(1) {
            Some(previous_index) => item.set("Prev", item_ids[previous_index]),
            None => outline.set("First", item_ids[index]),
        }
        match item_ids.get(index + 1) {
            Some(&next_id) => item.set("Next", next_id),
            None => outline.set("Last", item_ids[index]),
        }
        changes.set_object(item_ids[index], item);
    }
    changes.set_object(outline_id, outline);
    changes
        .get_dictionary_mut(CATALOG_ID)?
        .set("Outlines", outline_id);
    Ok(())
}

pub(super) fn add_attachments(
    changes: &mut Document,
    attachments: &[Attachment],
) -> Result<(), PdfError> {
    if attachments.is_empty() {
        return Ok(());
    }
    let mut used_names = HashSet::new();
    let mut name_tree: Vec<Object> = Vec::new();
    for (index, attachment) in attachments.iter().enumerate() {
        let name = create_unique_file_name(&attachment.name, &mut used_names);
        let attributes = dictionary! {
            "Type" => "EmbeddedFile",
            "Subtype" => "application/pdf",
            "Params" => dictionary! { "Size" => attachment.bytes.len() as i64 },
        };
        // Compression also hides the embedded PDF's keywords from tools that scan for them.
        let file_id = changes.add_object(create_stream(attributes, &attachment.bytes)?);
        let specification_id = changes.add_object(dictionary! {
            "Type" => "Filespec",
            "F" => text_string(&name.replace(|character: char| !character.is_ascii(), "_")),
            "UF" => text_string(&name),
            "Desc" => text_string("The file as it was uploaded, with its own digital signatures"),
            "EF" => dictionary! { "F" => file_id, "UF" => file_id },
        });
        // The keys of a name tree must be sorted.
        name_tree.extend([text_string(&format!("{index:04}")), specification_id.into()]);
    }
    let names = dictionary! { "EmbeddedFiles" => dictionary! { "Names" => name_tree } };
    changes.get_dictionary_mut(CATALOG_ID)?.set("Names", names);
    Ok(())
}

/// Returns a name that is safe to extract to a directory, beside the names in `used_names`.
fn create_unique_file_name(name: &str, used_names: &mut HashSet<String>) -> String {
    let has_extension = name.to_ascii_lowercase().ends_with(FILE_EXTENSION);
    let stem = if has_extension {
        &name[..name.len() - FILE_EXTENSION.len()]
    } else {
        name
    };
    let is_reserved = |character: char| -> bool {
        character.is_control() || RESERVED_FILE_NAME_CHARACTERS.contains(character)
    };
    let stem: String = stem
        .replace(is_reserved, " ")
        .chars()
        .take(MAX_FILE_STEM_LENGTH)
        .collect();
    let stem = match stem.trim_matches(['.', ' ']) {
        "" => "Original",
        trimmed => trimmed,
    };
    let mut candidate = format!("{stem}{FILE_EXTENSION}");
    let mut copy_number = 1;
    while !used_names.insert(candidate.to_lowercase()) {
        copy_number += 1;
        candidate = format!("{stem} ({copy_number}){FILE_EXTENSION}");
    }
    candidate
}
