use serde::{Deserialize, Serialize};

use crate::Rect;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum WidgetKind {
    Text,
    Signature,
    Button,
    Choice,
}

/// A form widget of the upload, recorded for detection before flattening removes it.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Widget {
    pub page: u32,
    pub rect: Rect,
    pub kind: WidgetKind,
    pub is_filled: bool,
}
