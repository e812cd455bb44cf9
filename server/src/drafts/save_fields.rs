use curbsign_pdf::PageRotations;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::detection::end_detection;
use super::geometry::{check_field_size, check_page, check_position, parse_rotation};
use crate::context::AppContext;
use crate::documents::field::{Field, FieldSource, FieldType, insert_fields, list_fields};
use crate::documents::limits::{
    MAX_FIELD_COUNT, MAX_NAME_CHARACTERS, MAX_TEXT_CHARACTERS, check_count, check_length,
    parse_line, parse_ordinal,
};
use crate::documents::markup::{Markup, MarkupType, insert_markups, list_markups};
use crate::documents::page::{list_pages, select_page};
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::role::Role;
use crate::documents::rotation::{PageRotation, list_rotations, replace_rotations};
use crate::error::{ApiError, ApiResult};
use crate::text::normalize_line;
use crate::token::generate_id;

const MAX_ID_LENGTH: usize = 64;

#[derive(Deserialize, ToSchema)]
pub struct SaveFieldsRequest {
    fields: Vec<FieldInput>,
    /// The saved markups are kept when this is absent.
    markups: Option<Vec<MarkupInput>>,
    /// The saved rotations are kept when this is absent. Positions are on the rotated pages.
    rotations: Option<Vec<PageRotation>>,
}

/// See `Field`. The client may choose `id`, so that it is stable across saves.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FieldInput {
    id: Option<String>,
    #[serde(rename = "type")]
    field_type: FieldType,
    page: u32,
    x: f64,
    y: f64,
    w: f64,
    h: f64,
    required: Option<bool>,
    enabled: Option<bool>,
    source: Option<FieldSource>,
    role: Option<Role>,
    role_index: Option<u32>,
    role_label: Option<String>,
    confidence: Option<f64>,
    section: Option<String>,
    shared_group: Option<String>,
    choice_group: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct MarkupInput {
    id: Option<String>,
    #[serde(rename = "type")]
    markup_type: MarkupType,
    page: u32,
    x: f64,
    y: f64,
    w: f64,
    h: f64,
    text: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct FieldList {
    fields: Vec<Field>,
    markups: Vec<Markup>,
    /// Of the pages that are not displayed as uploaded.
    rotations: Vec<PageRotation>,
}

pub async fn load_field_list(context: &AppContext, document_id: &str) -> ApiResult<FieldList> {
    // One snapshot: positions are meaningless with the rotations of another save.
    let mut snapshot = context.database.reader().begin().await?;
    let rotations = list_rotations(&mut *snapshot, document_id).await?;
    Ok(FieldList {
        fields: list_fields(&mut *snapshot, document_id).await?,
        markups: list_markups(&mut *snapshot, document_id).await?,
        rotations: rotations
            .into_iter()
            .map(|(page, rotation)| PageRotation {
                page,
                degrees: rotation.to_degrees(),
            })
            .collect(),
    })
}

/// Replaces a draft's fields, markups and rotations, and cancels a detection in progress.
pub async fn save_fields(
    context: &AppContext,
    document: &DocumentRecord,
    request: SaveFieldsRequest,
) -> ApiResult<()> {
    let markups = match request.markups {
        Some(inputs) => inputs
            .into_iter()
            .map(|input| parse_markup(input, document.page_count))
            .try_collect()?,
        None => list_markups(context.database.reader(), &document.id).await?,
    };
    check_count(
        "fields and markups",
        request.fields.len() + markups.len(),
        MAX_FIELD_COUNT,
    )?;
    let fields: Vec<Field> = request
        .fields
        .into_iter()
        .map(|input| parse_field(input, document.page_count))
        .try_collect()?;
    let rotations = request
        .rotations
        .map(|inputs| parse_rotations(inputs, document.page_count))
        .transpose()?;
    check_ids(fields.iter().map(|field| field.id.as_str()))?;
    check_ids(markups.iter().map(|markup| markup.id.as_str()))?;

    let mut transaction = context.database.begin_write().await?;
    get_document(&mut *transaction, &document.id)
        .await?
        .require_draft()?;
    end_detection(&mut transaction, &document.id).await?;
    if let Some(rotations) = &rotations {
        replace_rotations(&mut transaction, &document.id, 1, rotations).await?;
    }
    let pages = list_pages(&mut *transaction, document).await?;
    for field in &fields {
        check_field_size(field, select_page(&pages, field.page)?)?;
    }
    sqlx::query!("DELETE FROM fields WHERE document_id = ?", document.id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM markups WHERE document_id = ?", document.id)
        .execute(&mut *transaction)
        .await?;
    insert_fields(&mut transaction, &document.id, &fields).await?;
    insert_markups(&mut transaction, &document.id, &markups).await?;
    Ok(transaction.commit().await?)
}

fn parse_rotations(inputs: Vec<PageRotation>, page_count: u32) -> ApiResult<PageRotations> {
    inputs
        .into_iter()
        .map(|PageRotation { page, degrees }| {
            check_page("A rotation", page, page_count)?;
            Ok((page, parse_rotation(degrees)?))
        })
        .collect()
}

fn parse_field(input: FieldInput, page_count: u32) -> ApiResult<Field> {
    let parse_label =
        |label: Option<String>| parse_line("A label", label.as_deref(), MAX_NAME_CHARACTERS);
    let role_index = parse_ordinal("A signer's number", input.role_index)?;
    let field = Field {
        id: input.id.unwrap_or_else(generate_id),
        party_id: None,
        field_type: input.field_type,
        page: input.page,
        x: input.x,
        y: input.y,
        w: input.w,
        h: input.h,
        required: input.required.unwrap_or(true),
        enabled: input.enabled.unwrap_or(true),
        source: input.source.unwrap_or(FieldSource::Manual),
        value: None,
        role: input.role,
        role_index: input.role.map(|_| role_index),
        role_label: parse_label(input.role_label)?,
        confidence: input.confidence,
        section: parse_label(input.section)?,
        shared_group: parse_label(input.shared_group)?,
        choice_group: parse_label(input.choice_group)?,
    };
    check_position("A field", field.page, field.get_rect(), page_count)?;
    let can_be_option = matches!(field.field_type, FieldType::Checkbox | FieldType::Initials);
    if field.choice_group.is_some() && !can_be_option {
        let message = format!(
            "The {} can't be part of a choice. Only checkboxes and initials can.",
            field.format_name()
        );
        return Err(ApiError::invalid("invalid_choice", message));
    }
    Ok(field)
}

fn parse_markup(input: MarkupInput, page_count: u32) -> ApiResult<Markup> {
    let text = match input.markup_type {
        MarkupType::Text => Some(parse_markup_text(
            input.text.as_deref().unwrap_or_default(),
            input.page,
        )?),
        MarkupType::Strike | MarkupType::Check => None,
    };
    let MarkupInput {
        id,
        markup_type,
        page,
        x,
        y,
        w,
        h,
        ..
    } = input;
    let markup = Markup {
        id: id.unwrap_or_else(generate_id),
        markup_type,
        page,
        x,
        y,
        w,
        h,
        text,
    };
    check_position("A markup", page, markup.get_rect(), page_count)?;
    Ok(markup)
}

fn parse_markup_text(text: &str, page: u32) -> ApiResult<String> {
    let text = text.split('\n').map(normalize_line).join("\n");
    check_length(
        &format!("The text on page {page}"),
        &text,
        MAX_TEXT_CHARACTERS,
    )?;
    if text.trim().is_empty() {
        let message = format!("The text on page {page} is empty. Type something or delete it.");
        return Err(ApiError::invalid("empty_markup", message));
    }
    Ok(text)
}

fn check_ids<'a>(mut ids: impl Iterator<Item = &'a str> + Clone) -> ApiResult<()> {
    let is_valid = |id: &str| {
        (1..=MAX_ID_LENGTH).contains(&id.len())
            && id
                .bytes()
                .all(|byte| byte.is_ascii_alphanumeric() || b"_-".contains(&byte))
    };
    if ids.clone().all_unique() && ids.all(is_valid) {
        return Ok(());
    }
    let message =
        format!("Each field needs its own id of up to {MAX_ID_LENGTH} letters, digits and dashes.");
    Err(ApiError::invalid("invalid_id", message))
}
