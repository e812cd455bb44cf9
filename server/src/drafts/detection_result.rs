use curbsign_detect::Detection;
use curbsign_pdf::{PageRotations, Rect};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::documents::field::{Field, FieldSource, FieldType};
use crate::documents::role::Role;
use crate::token::generate_id;

const USUAL_SIGNERS_PER_ROLE: u32 = 2;

/// A field that detection found. `x`, `y`, `w` and `h` are fractions of the displayed page.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DetectionResult {
    page: u32,
    #[serde(rename = "type")]
    field_type: FieldType,
    x: f64,
    y: f64,
    w: f64,
    h: f64,
    #[schema(required)]
    role_guess: Option<Role>,
    #[schema(required)]
    role_index: Option<u32>,
    #[schema(required)]
    role_label: Option<String>,
    confidence: f64,
    /// Every signer of the role uses this one blank.
    is_shared: bool,
    required: bool,
    #[schema(required)]
    section: Option<String>,
    #[schema(required)]
    choice_group: Option<String>,
}

impl DetectionResult {
    /// Maps a result from the page as uploaded to the displayed page.
    pub fn apply_rotation(&self, rotations: &PageRotations) -> Self {
        let &Self { x, y, w, h, .. } = self;
        let rotation = rotations.get(&self.page).copied().unwrap_or_default();
        let Rect { x, y, w, h } = rotation.rotate_rect(Rect { x, y, w, h });
        Self {
            x,
            y,
            w,
            h,
            ..self.clone()
        }
    }
}

/// Converts through JSON, so the API and `curbsign detect` cannot differ in format.
pub fn convert_detections(detections: &[Detection]) -> serde_json::Result<Vec<DetectionResult>> {
    serde_json::from_value(serde_json::to_value(detections)?)
}

/// Builds the fields for `results`, whose groups and `other` indexes avoid those of `existing`.
pub fn create_fields(
    results: &[DetectionResult],
    rotations: &PageRotations,
    existing: &[Field],
) -> Vec<Field> {
    let group_prefix = generate_id();
    results
        .iter()
        .map(|result| result.apply_rotation(rotations))
        .map(|result| Field {
            id: generate_id(),
            party_id: None,
            field_type: result.field_type,
            page: result.page,
            x: result.x,
            y: result.y,
            w: result.w,
            h: result.h,
            required: result.required,
            source: FieldSource::Detected,
            value: None,
            role: result.role_guess,
            role_index: resolve_role_index(&result, existing),
            role_label: result.role_label.clone(),
            enabled: is_enabled_by_default(&result),
            confidence: Some(result.confidence),
            section: result.section.clone(),
            shared_group: result.is_shared.then(generate_id),
            choice_group: result
                .choice_group
                .as_ref()
                .map(|group| format!("{group_prefix}-{group}")),
        })
        .map(|field| inherit_enabled(field, existing))
        .collect()
}

/// Witnesses and agents, later blocks and a form's spare lines wait for the agent to enable them.
fn is_enabled_by_default(result: &DetectionResult) -> bool {
    let is_spare_line = result
        .role_index
        .is_some_and(|index| index > USUAL_SIGNERS_PER_ROLE);
    result.role_guess != Some(Role::Other) && result.section.is_none() && !is_spare_line
}

/// An `other` signer keeps the index that its label already has, and otherwise gets an unused one.
fn resolve_role_index(result: &DetectionResult, existing: &[Field]) -> Option<u32> {
    if result.role_guess != Some(Role::Other) {
        return result.role_index;
    }
    let others = || {
        existing
            .iter()
            .filter(|field| field.role == Some(Role::Other))
    };
    if let Some(field) = others().find(|field| field.role_label == result.role_label) {
        return field.role_index;
    }
    let highest_index = others()
        .filter_map(|field| field.role_index)
        .max()
        .unwrap_or(0);
    result
        .role_index
        .map(|index| index.saturating_add(highest_index))
}

/// Fields on added pages follow the agent's earlier "Who signs?" choice for their signer.
fn inherit_enabled(field: Field, existing: &[Field]) -> Field {
    let earlier_choice = existing
        .iter()
        .filter(|other| other.role.is_some() && other.section == field.section)
        .filter(|other| (other.role, other.role_index) == (field.role, field.role_index))
        .map(|other| other.enabled)
        .max();
    Field {
        enabled: earlier_choice.unwrap_or(field.enabled),
        ..field
    }
}
