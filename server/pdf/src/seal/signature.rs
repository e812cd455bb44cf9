//! The PDF side of the signature: a placeholder of fixed size, filled in after the file is written.

use aws_lc_rs::digest;
use chrono::{DateTime, Utc};
use lopdf::{Dictionary, Document, Object, ObjectId, StringFormat, dictionary, text_string};
use memchr::{memchr, memmem};

use super::SealKey;
use super::metadata::create_date_string;
use super::signed_data::create_signed_data;
use crate::PdfError;
use crate::structure::CATALOG_ID;

/// As wide as any offset that replaces it.
const OFFSET_PLACEHOLDER: i64 = 9_999_999_999;

/// Annotation flags Print and Locked.
const WIDGET_FLAGS: u8 = 4 | 128;

/// Form flags SignaturesExist and AppendOnly.
const SIGNATURE_FLAGS: u8 = 1 | 2;

/// The DocMDP level under which any later change invalidates the signature.
const NO_CHANGES_PERMITTED: u8 = 1;

/// Adds an invisible certification signature on the page `page_id`. This must be the last addition
/// to `changes`, because `fill_signature` looks for the placeholder from the end of the file.
pub(super) fn add_signature_placeholder(
    changes: &mut Document,
    page_id: ObjectId,
    sealed_at: DateTime<Utc>,
    key: &SealKey,
) -> Result<(), PdfError> {
    let signature_id = changes.add_object(create_signature_dictionary(sealed_at, key));
    let field_id = changes.add_object(dictionary! {
        "Type" => "Annot",
        "Subtype" => "Widget",
        "FT" => "Sig",
        "T" => text_string("Curbsign seal"),
        "V" => signature_id,
        "P" => page_id,
        "F" => WIDGET_FLAGS,
        "Rect" => vec![Object::Integer(0); 4],
    });
    changes
        .get_dictionary_mut(page_id)?
        .set("Annots", vec![field_id.into()]);
    let catalog = changes.get_dictionary_mut(CATALOG_ID)?;
    catalog.set(
        "AcroForm",
        dictionary! { "Fields" => vec![field_id.into()], "SigFlags" => SIGNATURE_FLAGS },
    );
    catalog.set("Perms", dictionary! { "DocMDP" => signature_id });
    // Declares the ETSI extension of PDF 1.7 that defines the CAdES subfilter.
    let extension = dictionary! { "BaseVersion" => "1.7", "ExtensionLevel" => 2 };
    catalog.set("Extensions", dictionary! { "ESIC" => extension });
    Ok(())
}

/// Signs all of `pdf` except the signature's own `/Contents`. `digest` already covers the first
/// `hashed_length` bytes.
pub(super) fn fill_signature(
    pdf: &mut [u8],
    mut digest: digest::Context,
    hashed_length: usize,
    key: &SealKey,
) -> Result<(), PdfError> {
    let (range_start, range_end) = find_last_value(pdf, b"/ByteRange[", b']');
    let (contents_start, contents_end) = find_last_value(pdf, b"/Contents<", b'>');
    let offsets = format!(
        "0 {contents_start} {contents_end} {}",
        pdf.len() - contents_end
    );
    let byte_range = format!("[{offsets:width$}]", width = range_end - range_start - 2);
    pdf[range_start..range_end].copy_from_slice(byte_range.as_bytes());

    digest.update(&pdf[hashed_length..contents_start]);
    digest.update(&pdf[contents_end..]);
    let signed_data = hex::encode_upper(create_signed_data(digest.finish().as_ref(), key)?);
    let digits = &mut pdf[contents_start + 1..contents_end - 1];
    digits[..signed_data.len()].copy_from_slice(signed_data.as_bytes());
    Ok(())
}

fn create_signature_dictionary(sealed_at: DateTime<Utc>, key: &SealKey) -> Dictionary {
    let certification = dictionary! {
        "Type" => "SigRef",
        "TransformMethod" => "DocMDP",
        "TransformParams" => dictionary! {
            "Type" => "TransformParams",
            "P" => NO_CHANGES_PERMITTED,
            "V" => "1.2",
        },
    };
    let contents = vec![0; key.max_signed_data_length];
    dictionary! {
        "Type" => "Sig",
        "Filter" => "Adobe.PPKLite",
        "SubFilter" => "ETSI.CAdES.detached",
        "M" => create_date_string(sealed_at),
        "Reason" => text_string("Sealed by Curbsign after the last party signed"),
        "Reference" => vec![certification.into()],
        "ByteRange" => vec![Object::Integer(OFFSET_PLACEHOLDER); 4],
        "Contents" => Object::String(contents, StringFormat::Hexadecimal),
    }
}

/// Returns the offsets of the value, with its delimiters, whose opening delimiter ends `prefix`.
fn find_last_value(pdf: &[u8], prefix: &[u8], closing_delimiter: u8) -> (usize, usize) {
    const INVARIANT: &str = "add_signature_placeholder wrote this entry";
    let start = memmem::rfind(pdf, prefix).expect(INVARIANT) + prefix.len() - 1;
    let length = memchr(closing_delimiter, &pdf[start..]).expect(INVARIANT) + 1;
    (start, start + length)
}
