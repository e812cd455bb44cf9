//! Document metadata, which carries the marker that identifies a copy of a sealed PDF.

use aws_lc_rs::digest::{SHA256, digest};
use chrono::{DateTime, Utc};
use itertools::Itertools;
use lopdf::{Document, Object, Stream, StringFormat, dictionary, text_string};
use memchr::memmem;

use crate::structure::CATALOG_ID;
use crate::{Certificate, PdfError};

const MARKER_PREFIX: &str = "curbsign-document:";
const MAX_DOCUMENT_ID_LENGTH: usize = 64;

/// Bounds the lookups that one supplied file can cause.
const MAX_MARKER_COUNT: usize = 16;

const FILE_ID_LENGTH: usize = 16;

/// Returns the ids of the documents that `bytes` claims to be a sealed copy of, last in the file
/// first. It does not parse, so it also recognizes a copy that no longer opens.
pub fn find_sealed_document_ids(bytes: &[u8]) -> Vec<String> {
    memmem::rfind_iter(bytes, MARKER_PREFIX)
        .take(MAX_MARKER_COUNT)
        .map(|offset| read_document_id(&bytes[offset + MARKER_PREFIX.len()..]))
        .filter(|id| !id.is_empty())
        .unique()
        .collect()
}

/// Writes the marker uncompressed into both the information dictionary and the XMP packet, so that
/// one survives any single changed byte, and most tools keep one when they save the file again.
pub(super) fn add_metadata(
    changes: &mut Document,
    certificate: &Certificate,
    sealed_at: DateTime<Utc>,
) -> Result<(), PdfError> {
    let marker = format!("{MARKER_PREFIX}{}", certificate.document_id);
    let information_id = changes.add_object(dictionary! {
        "Title" => text_string(&certificate.title),
        "Producer" => text_string("Curbsign"),
        "ModDate" => create_date_string(sealed_at),
        "Keywords" => text_string(&marker),
    });
    let attributes = dictionary! { "Type" => "Metadata", "Subtype" => "XML" };
    let xmp_id = changes.add_object(Stream::new(attributes, format_xmp(&marker).into()));
    changes
        .get_dictionary_mut(CATALOG_ID)?
        .set("Metadata", xmp_id);

    let file_id = digest(&SHA256, marker.as_bytes()).as_ref()[..FILE_ID_LENGTH].to_vec();
    changes.trailer.set(
        "ID",
        vec![Object::String(file_id, StringFormat::Hexadecimal); 2],
    );
    changes.trailer.set("Info", information_id);
    Ok(())
}

pub(super) fn create_date_string(time: DateTime<Utc>) -> Object {
    Object::string_literal(time.format("D:%Y%m%d%H%M%S+00'00'").to_string())
}

fn read_document_id(bytes: &[u8]) -> String {
    bytes
        .iter()
        .take(MAX_DOCUMENT_ID_LENGTH)
        .map(|&byte| char::from(byte))
        .take_while(|&character| character.is_ascii_alphanumeric() || character == '-')
        .collect()
}

fn format_xmp(marker: &str) -> String {
    format!(
        r#"<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:pdf="http://ns.adobe.com/pdf/1.3/">
<pdf:Producer>Curbsign</pdf:Producer>
<pdf:Keywords>{marker}</pdf:Keywords>
</rdf:Description>
</rdf:RDF>
</x:xmpmeta>
<?xpacket end="r"?>"#
    )
}
