use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Buyer,
    Seller,
    Other,
}

/// Returns the name that users see for a signer's role: "Buyer 2", "Witness".
pub fn format_role(role: Role, role_index: u32, role_label: Option<&str>) -> String {
    match (role_label, role) {
        (Some(label), _) => label.to_owned(),
        (None, Role::Buyer) => format!("Buyer {role_index}"),
        (None, Role::Seller) => format!("Seller {role_index}"),
        (None, Role::Other) => format!("Other {role_index}"),
    }
}
