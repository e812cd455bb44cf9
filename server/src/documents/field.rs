use curbsign_pdf::Rect;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::role::Role;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum FieldType {
    Signature,
    Initials,
    Date,
    Text,
    Checkbox,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum FieldSource {
    Detected,
    Manual,
}

/// A box that one party fills. `x`, `y`, `w` and `h` are fractions of the displayed page.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Field {
    pub id: String,
    /// The party that has this field's `role` and `roleIndex`.
    #[schema(required)]
    pub party_id: Option<String>,
    #[serde(rename = "type")]
    pub field_type: FieldType,
    pub page: u32,
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
    pub required: bool,
    pub source: FieldSource,
    /// The text or date; `drawn` or `typed` for ink; `checked` for a checkbox.
    #[schema(required)]
    pub value: Option<String>,
    #[schema(required)]
    pub role: Option<Role>,
    #[schema(required)]
    pub role_index: Option<u32>,
    #[schema(required)]
    pub role_label: Option<String>,
    /// A disabled field is ignored by the send rules and dropped at Send.
    pub enabled: bool,
    #[schema(required)]
    pub confidence: Option<f64>,
    /// The label of a block that applies only later, such as an acknowledgement.
    #[schema(required)]
    pub section: Option<String>,
    /// Fields with the same value are the parts of one blank that several people share.
    #[schema(required)]
    pub shared_group: Option<String>,
    /// Of a party's fields with the same value, the party fills exactly one.
    #[schema(required)]
    pub choice_group: Option<String>,
}

impl Field {
    pub fn get_rect(&self) -> Rect {
        Rect {
            x: self.x,
            y: self.y,
            w: self.w,
            h: self.h,
        }
    }

    pub fn belongs_to(&self, party_id: &str) -> bool {
        self.party_id.as_deref() == Some(party_id)
    }

    /// Returns the name that users see for this field: "initials on page 3".
    pub fn format_name(&self) -> String {
        let noun = match self.field_type {
            FieldType::Signature => "signature",
            FieldType::Initials => "initials",
            FieldType::Date => "date",
            FieldType::Text => "text field",
            FieldType::Checkbox => "checkbox",
        };
        format!("{noun} on page {}", self.page)
    }
}

/// Returns the document's fields in the order in which they were saved.
pub async fn list_fields(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<Field>> {
    sqlx::query_as!(
        Field,
        r#"SELECT fields.id, parties.id AS "party_id?", type AS "field_type: _", page AS "page: _",
                  x, y, w, h, required AS "required: _", source AS "source: _", value,
                  fields.role AS "role: _", fields.role_index AS "role_index: _", fields.role_label,
                  enabled AS "enabled: _", confidence, section, shared_group, choice_group
           FROM fields
           LEFT JOIN parties ON parties.document_id = fields.document_id
               AND parties.role = fields.role AND parties.role_index = fields.role_index
               AND parties.replaced_at IS NULL
           WHERE fields.document_id = ?
           ORDER BY fields.rowid"#,
        document_id,
    )
    .fetch_all(executor)
    .await
}

/// Inserts `fields`, without their values, in one statement.
pub async fn insert_fields(
    connection: &mut SqliteConnection,
    document_id: &str,
    fields: &[Field],
) -> sqlx::Result<()> {
    let fields = Json(fields);
    sqlx::query!(
        "INSERT INTO fields (document_id, id, type, page, x, y, w, h, required, enabled, source,
                             role, role_index, role_label, confidence, section, shared_group,
                             choice_group)
         SELECT ?, value ->> 'id', value ->> 'type', value ->> 'page', value ->> 'x', value ->> 'y',
                value ->> 'w', value ->> 'h', value ->> 'required', value ->> 'enabled',
                value ->> 'source', value ->> 'role', value ->> 'roleIndex', value ->> 'roleLabel',
                value ->> 'confidence', value ->> 'section', value ->> 'sharedGroup',
                value ->> 'choiceGroup'
         FROM json_each(?) ORDER BY key",
        document_id,
        fields,
    )
    .execute(connection)
    .await?;
    Ok(())
}
