//! Random identifiers and bearer secrets.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use sha2::{Digest, Sha256};
use uuid::Uuid;

const TOKEN_BYTE_COUNT: usize = 32;

pub fn generate_id() -> String {
    Uuid::new_v4().to_string()
}

/// Returns 32 random bytes as unpadded base64url.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; TOKEN_BYTE_COUNT]>())
}

/// Returns the hexadecimal SHA-256 of `token`, which is the only form that is stored.
pub fn hash_token(token: &str) -> String {
    hex::encode(Sha256::digest(token))
}
