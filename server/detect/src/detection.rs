use curbsign_pdf::{PageRotations, Rect};
use serde::{Deserialize, Serialize};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum FieldType {
    Signature,
    Initials,
    /// The date of signing, never a date that is a term of the contract.
    Date,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Role {
    Buyer,
    Seller,
    Other,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct DetectionReport {
    /// In reading order, and in the coordinates of the pages as uploaded.
    pub detections: Vec<Detection>,
    /// What turns each sideways or upside-down page upright.
    pub rotations: PageRotations,
}

/// A blank that someone signs, initials or dates.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Detection {
    pub page: u32,
    #[serde(rename = "type")]
    pub field_type: FieldType,
    #[serde(flatten)]
    pub rect: Rect,
    pub role_guess: Option<Role>,
    /// 1-based, and set whenever `role_guess` is. For `Role::Other` it is unique across labels.
    pub role_index: Option<u32>,
    /// Set only for `Role::Other`, such as "Witness" or "Buyer's broker".
    pub role_label: Option<String>,
    /// The estimated probability that the blank is a field of this type.
    pub confidence: f64,
    /// Whether every signer of the role uses this one blank.
    pub is_shared: bool,
    pub required: bool,
    /// The label of a block that applies only later, such as "Rejection".
    pub section: Option<String>,
    /// A signer fills exactly one of their fields that have the same `choice_group`.
    pub choice_group: Option<String>,
}
