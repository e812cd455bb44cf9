//! The server's keys. Those that are missing are generated into the data directory.

use std::path::{Path, PathBuf};

use anyhow::Context;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use curbsign_pdf::{SealKey, generate_seal_key_pem};
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use subtle::ConstantTimeEq;
use tokio::fs;

use crate::config::Config;
use crate::storage::write_file_durably;

pub const KEYS_DIRECTORY_NAME: &str = "keys";
const MASTER_KEY_FILE_NAME: &str = "master.key";
const SEAL_KEY_FILE_NAME: &str = "seal-key.pem";
const SEAL_CERTIFICATE_FILE_NAME: &str = "seal-certificate.pem";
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

/// Loads the configured seal key, or else the self-signed one in the data directory.
pub async fn load_seal_key(config: &Config, now: DateTime<Utc>) -> anyhow::Result<SealKey> {
    let configured_paths = config
        .seal_key_file
        .clone()
        .zip(config.seal_certificate_file.clone());
    let (key_path, certificate_path) = match configured_paths {
        Some(paths) => paths,
        None => ensure_self_signed_key(&config.data_directory, now).await?,
    };
    let key_pem = read_key_file(&key_path).await?;
    let certificate_pem = read_key_file(&certificate_path).await?;
    Ok(SealKey::from_pem(&key_pem, &certificate_pem, now)?)
}

/// Returns the paths of the key and its certificate, generating both if the key is missing.
async fn ensure_self_signed_key(
    data_directory: &Path,
    now: DateTime<Utc>,
) -> anyhow::Result<(PathBuf, PathBuf)> {
    let keys_directory = data_directory.join(KEYS_DIRECTORY_NAME);
    let key_path = keys_directory.join(SEAL_KEY_FILE_NAME);
    let certificate_path = keys_directory.join(SEAL_CERTIFICATE_FILE_NAME);
    if !fs::try_exists(&key_path).await? {
        let pem = generate_seal_key_pem(now)?;
        // The key is written last, so an interrupted start generates both again.
        write_file_durably(&certificate_path, pem.certificate).await?;
        write_file_durably(&key_path, pem.key).await?;
    }
    Ok((key_path, certificate_path))
}

async fn read_key_file(path: &Path) -> anyhow::Result<String> {
    fs::read_to_string(path)
        .await
        .with_context(|| format!("cannot read {}", path.display()))
}
