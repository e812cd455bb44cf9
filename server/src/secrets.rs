//! The server's keys. Those that are missing are generated into the data directory.

use std::path::Path;

use anyhow::Context;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use subtle::ConstantTimeEq;
use tokio::fs;

use crate::storage::write_file_durably;

pub const KEYS_DIRECTORY_NAME: &str = "keys";
const MASTER_KEY_FILE_NAME: &str = "master.key";
const KEY_BYTE_COUNT: usize = 32;

/// An HMAC-SHA-256 key.
pub struct SecretKey([u8; KEY_BYTE_COUNT]);

impl SecretKey {
    /// Derives an independent key, so that a signature made for one `purpose` is valid for no other.
    pub fn derive_key(&self, purpose: &str) -> Self {
        Self(self.compute_mac(purpose))
    }

    /// Returns the MAC of `message` as unpadded base64url.
    pub fn sign_message(&self, message: &str) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(self.compute_mac(message))
    }

    /// Compares in constant time.
    pub fn is_valid_signature(&self, message: &str, signature: &str) -> bool {
        let expected = self.sign_message(message);
        expected.as_bytes().ct_eq(signature.as_bytes()).into()
    }

    fn compute_mac(&self, message: &str) -> [u8; KEY_BYTE_COUNT] {
        let mut mac = Hmac::<Sha256>::new_from_slice(&self.0).expect("HMAC accepts any key length");
        mac.update(message.as_bytes());
        mac.finalize().into_bytes().into()
    }
}

pub async fn load_master_key(data_directory: &Path) -> anyhow::Result<SecretKey> {
    let path = data_directory
        .join(KEYS_DIRECTORY_NAME)
        .join(MASTER_KEY_FILE_NAME);
    if !fs::try_exists(&path).await? {
        write_file_durably(&path, hex::encode(rand::random::<[u8; KEY_BYTE_COUNT]>())).await?;
    }
    let mut key = [0; KEY_BYTE_COUNT];
    hex::decode_to_slice(read_key_file(&path).await?.trim(), &mut key)
        .with_context(|| format!("{} must hold 64 hexadecimal digits", path.display()))?;
    Ok(SecretKey(key))
}

async fn read_key_file(path: &Path) -> anyhow::Result<String> {
    fs::read_to_string(path)
        .await
        .with_context(|| format!("cannot read {}", path.display()))
}
