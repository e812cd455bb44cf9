//! Argon2id hashing, on blocking threads.

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;
use unicode_normalization::UnicodeNormalization;

/// One of OWASP's recommended settings. Unlike the crate's 19 MiB default, a block of this size is
/// always returned to the operating system by glibc, so it does not add to idle memory.
const MEMORY_COST_KIB: u32 = 46 * 1024;
const ITERATION_COUNT: u32 = 1;
const PARALLELISM: u32 = 1;

/// Bounds the memory of concurrent hashes.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

/// Returns a salted hash in PHC string format.
pub async fn hash_password(password: &str) -> anyhow::Result<String> {
    run_hasher(password, |hasher, password| {
        Ok(hasher.hash_password(password)?.to_string())
    })
    .await
}

/// Takes as long without a `password_hash`, so timing does not reveal which accounts exist.
pub async fn verify_password(password: &str, password_hash: Option<&str>) -> anyhow::Result<bool> {
    let Some(password_hash) = password_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let password_hash = PasswordHash::new(password_hash)?;
    run_hasher(password, move |hasher, password| {
        Ok(hasher.verify_password(password, &password_hash).is_ok())
    })
    .await
}

async fn run_hasher<T: Send + 'static>(
    password: &str,
    operation: impl FnOnce(&Argon2, &[u8]) -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    // Keyboards differ in how they encode accented letters.
    let password: String = password.nfc().collect();
    let parameters = Params::new(MEMORY_COST_KIB, ITERATION_COUNT, PARALLELISM, None)?;
    let permit = HASH_PERMITS.acquire().await?;
    spawn_blocking(move || {
        let _permit = permit;
        operation(&Argon2::from(parameters), password.as_bytes())
    })
    .await?
}
