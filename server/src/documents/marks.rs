//! What is drawn over a document's pages: the sender's markups and the signers' values.

use std::collections::HashMap;

use anyhow::Context;
use curbsign_pdf::{InkImage, Mark, MarkContent};
use sqlx::SqliteExecutor;

use super::field::{Field, FieldType, list_fields};
use super::markup::{Markup, MarkupType, list_markups};
use super::page::PageRecord;
use super::party::{PartyRecord, list_parties};
use super::record::DocumentRecord;
use crate::context::AppContext;
use crate::error::ApiResult;

/// Adopted signatures and initials, by party id and field type.
pub type InkImages = HashMap<(String, FieldType), InkImage>;

/// Returns the marks so far. A draft has none, because the app draws its editable markups.
pub async fn load_marks(context: &AppContext, document: &DocumentRecord) -> ApiResult<Vec<Mark>> {
    if document.status.is_draft() {
        return Ok(Vec::new());
    }
    let mut snapshot = context.database.reader().begin().await?;
    let markups = list_markups(&mut *snapshot, &document.id).await?;
    let fields = list_fields(&mut *snapshot, &document.id).await?;
    let parties = list_parties(&mut *snapshot, &document.id).await?;
    let ink_images = load_ink_images(&mut *snapshot, &document.id).await?;

    let mut marks: Vec<Mark> = markups.into_iter().map(convert_markup).collect();
    for party in &parties {
        for field in fields.iter().filter(|field| field.belongs_to(&party.id)) {
            marks.extend(convert_field(field, party, &ink_images)?);
        }
    }
    Ok(marks)
}

pub async fn load_page_marks(
    context: &AppContext,
    document: &DocumentRecord,
    page: &PageRecord,
) -> ApiResult<Vec<Mark>> {
    if page.revision == 0 {
        return Ok(Vec::new());
    }
    let mut marks = load_marks(context, document).await?;
    marks.retain(|mark| mark.page == page.page);
    Ok(marks)
}

pub async fn load_ink_images(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<InkImages> {
    let rows = sqlx::query!(
        r#"SELECT party_id, field_type AS "field_type: FieldType", png
           FROM ink_images JOIN parties ON parties.id = party_id WHERE document_id = ?"#,
        document_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            (
                (row.party_id, row.field_type),
                InkImage::from_stored(row.png),
            )
        })
        .collect())
}

fn convert_markup(markup: Markup) -> Mark {
    let rect = markup.get_rect();
    let content = match markup.markup_type {
        MarkupType::Strike => MarkContent::Strike,
        MarkupType::Check => MarkContent::Check,
        MarkupType::Text => MarkContent::MarkupText(markup.text.unwrap_or_default()),
    };
    Mark {
        page: markup.page,
        rect,
        content,
    }
}

fn convert_field(
    field: &Field,
    party: &PartyRecord,
    ink_images: &InkImages,
) -> anyhow::Result<Option<Mark>> {
    let Some(value) = &field.value else {
        return Ok(None);
    };
    let get_image = || {
        let image = ink_images.get(&(party.id.clone(), field.field_type));
        image
            .cloned()
            .with_context(|| format!("filled field {} has no ink image", field.id))
    };
    let content = match field.field_type {
        FieldType::Signature => MarkContent::Ink {
            image: get_image()?,
            caption: format_caption(party),
        },
        FieldType::Initials => MarkContent::Ink {
            image: get_image()?,
            caption: None,
        },
        FieldType::Date | FieldType::Text => MarkContent::FieldText(value.clone()),
        FieldType::Checkbox => MarkContent::Check,
    };
    Ok(Some(Mark {
        page: field.page,
        rect: field.get_rect(),
        content,
    }))
}

fn format_caption(party: &PartyRecord) -> Option<String> {
    Some(format!("E-signed {}", party.format_signed_at()?))
}
