//! Validation of what a signer submits.

use std::collections::hash_map::Entry;
use std::collections::{BTreeMap, HashMap};

use base64::prelude::{BASE64_STANDARD, Engine};
use curbsign_pdf::{InkError, InkImage, is_field_text_too_long};
use itertools::Itertools;
use serde::Deserialize;
use serde_json::json;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

use super::date::SignerLocale;
use crate::documents::field::{Field, FieldType};
use crate::documents::limits::{MAX_TEXT_CHARACTERS, parse_line};
use crate::documents::page::{PageRecord, select_page};
use crate::error::{ApiError, ApiResult};

const CHECKED_VALUE: &str = "checked";

#[derive(Deserialize, ToSchema)]
pub struct SubmitRequest {
    #[serde(flatten)]
    pub locale: SignerLocale,
    #[serde(flatten)]
    pub entries: SignerEntries,
}

#[derive(Deserialize, ToSchema)]
pub struct SignerEntries {
    /// Consent to electronic records. It must be true.
    #[serde(default)]
    #[schema(required)]
    consent: bool,
    /// Ignored unless `fields` has a signature field.
    signature: Option<InkInput>,
    /// Ignored unless `fields` has an initials field.
    initials: Option<InkInput>,
    /// The fields that the signer filled, including dates and ticked checkboxes.
    fields: Vec<FilledField>,
}

/// Both properties are required if a filled field uses the image.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InkInput {
    method: Option<InkMethod>,
    png_base64: Option<String>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum InkMethod {
    Drawn,
    Typed,
}

#[derive(Deserialize, ToSchema)]
struct FilledField {
    id: String,
    /// Only for a text field.
    text: Option<String>,
}

pub struct Ink {
    pub method: &'static str,
    pub image: InkImage,
}

/// A complete and valid set of one party's values.
pub struct Submission {
    /// By field id. A date field has `None`, since its value is the date of the commit.
    values: BTreeMap<String, Option<String>>,
    pub inks: HashMap<FieldType, Ink>,
}

impl Submission {
    /// Validates `entries` against the party's `own_fields`. Decodes images, so it blocks.
    pub fn parse(
        entries: &SignerEntries,
        own_fields: &[Field],
        pages: &[PageRecord],
    ) -> ApiResult<Self> {
        if !entries.consent {
            return Err(ApiError::invalid(
                "consent_required",
                "Agree to sign electronically before you finish.",
            ));
        }
        let fields_by_id: HashMap<&str, &Field> = own_fields
            .iter()
            .map(|field| (field.id.as_str(), field))
            .collect();
        let mut submission = Self {
            values: BTreeMap::new(),
            inks: HashMap::new(),
        };
        for filled in &entries.fields {
            let field = fields_by_id.get(filled.id.as_str()).ok_or_else(|| {
                ApiError::invalid(
                    "unknown_field",
                    "One of those fields isn't yours to fill. Reload the page and try again.",
                )
            })?;
            let value = match field.field_type {
                FieldType::Signature => {
                    Some(submission.adopt_ink(field, entries.signature.as_ref())?)
                }
                FieldType::Initials => {
                    Some(submission.adopt_ink(field, entries.initials.as_ref())?)
                }
                FieldType::Date => None,
                FieldType::Checkbox => Some(CHECKED_VALUE.to_owned()),
                FieldType::Text => match parse_text(field, filled.text.as_deref(), pages)? {
                    Some(text) => Some(text),
                    None => continue,
                },
            };
            submission.values.insert(field.id.clone(), value);
        }
        submission.check_complete(own_fields)?;
        Ok(submission)
    }

    pub fn get_method(&self, field_type: FieldType) -> Option<&'static str> {
        self.inks.get(&field_type).map(|ink| ink.method)
    }

    /// Returns the value of each filled field by id, with `date_text` in the date fields.
    pub fn get_values<'a>(&'a self, date_text: &'a str) -> BTreeMap<&'a str, &'a str> {
        self.values
            .iter()
            .map(|(id, value)| (id.as_str(), value.as_deref().unwrap_or(date_text)))
            .collect()
    }

    /// Hashes the values and the images, as docs/audit-trail.md describes.
    pub fn compute_hash(&self, date_text: &str) -> String {
        let hash_image = |field_type: FieldType| {
            self.inks
                .get(&field_type)
                .map(|ink| hex::encode(Sha256::digest(ink.image.as_png())))
        };
        let data = json!([
            self.get_values(date_text),
            hash_image(FieldType::Signature),
            hash_image(FieldType::Initials)
        ]);
        hex::encode(Sha256::digest(data.to_string()))
    }

    /// Decodes `input` for the first field of its type, and returns the field's value.
    fn adopt_ink(&mut self, field: &Field, input: Option<&InkInput>) -> ApiResult<String> {
        let ink = match self.inks.entry(field.field_type) {
            Entry::Occupied(entry) => entry.into_mut(),
            Entry::Vacant(entry) => {
                entry.insert(decode_ink(input).map_err(|error| describe_ink_error(field, error))?)
            }
        };
        Ok(ink.method.to_owned())
    }

    fn check_complete(&self, own_fields: &[Field]) -> ApiResult<()> {
        let is_filled = |field: &&Field| self.values.contains_key(&field.id);
        let filled_counts = own_fields
            .iter()
            .filter(is_filled)
            .counts_by(|field| &field.choice_group);
        for field in own_fields {
            if field.choice_group.is_some() {
                if filled_counts.get(&field.choice_group) != Some(&1) {
                    let message =
                        format!("Choose exactly one of the options on page {}.", field.page);
                    return Err(ApiError::invalid("invalid_choice", message));
                }
            } else if field.required && !is_filled(&field) {
                let message = format!("Fill in the {} before you finish.", field.format_name());
                return Err(ApiError::invalid("missing_field", message));
            }
        }
        if !self.inks.contains_key(&FieldType::Signature) {
            let message = "Sign in at least one place before you finish.";
            return Err(ApiError::invalid("missing_field", message));
        }
        Ok(())
    }
}

/// Returns the normalized value of a text field, or `None` if `text` is blank.
fn parse_text(
    field: &Field,
    text: Option<&str>,
    pages: &[PageRecord],
) -> ApiResult<Option<String>> {
    let subject = format!("The {}", field.format_name());
    let Some(text) = parse_line(&subject, text, MAX_TEXT_CHARACTERS)? else {
        return Ok(None);
    };
    let page_size = select_page(pages, field.page)?.size;
    if is_field_text_too_long(&text, field.get_rect(), page_size) {
        let message = format!(
            "The text on page {} that starts “{text:.20}” is too long to read in its box. \
             Shorten it, then tap Finish again.",
            field.page
        );
        return Err(ApiError::invalid("text_does_not_fit", message));
    }
    Ok(Some(text))
}

fn decode_ink(input: Option<&InkInput>) -> Result<Ink, InkError> {
    let input = input.ok_or(InkError::Blank)?;
    let png_base64 = input.png_base64.as_ref().ok_or(InkError::Blank)?;
    let png = BASE64_STANDARD
        .decode(png_base64)
        .map_err(|_| InkError::Invalid)?;
    let method = match input.method.ok_or(InkError::Invalid)? {
        InkMethod::Drawn => "drawn",
        InkMethod::Typed => "typed",
    };
    Ok(Ink {
        method,
        image: InkImage::from_upload(&png)?,
    })
}

fn describe_ink_error(field: &Field, error: InkError) -> ApiError {
    let noun = if field.field_type == FieldType::Initials {
        "initials"
    } else {
        "signature"
    };
    let (code, problem) = match error {
        InkError::Blank => ("blank_image", "is blank"),
        InkError::Invalid => ("invalid_image", "can't be read"),
        InkError::TooLarge => ("image_too_large", "is too large"),
    };
    ApiError::invalid(
        code,
        format!("The image of your {noun} {problem}. Draw or type it again."),
    )
}
