use std::sync::LazyLock;

use axum::extract::Path;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use rust_embed::Embed;
use serde::Deserialize;

const MANIFEST_FILE_NAME: &str = "manifest.json";

#[derive(Embed)]
#[folder = "../signer/dist"]
#[allow_missing = true]
struct Bundle;

/// The index of the bundle, written by `signer/build.ts`.
#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Manifest {
    /// Inlined in every page, so that no request blocks the first paint.
    pub stylesheet: String,
    pub icon_url: String,
    pub sign_script_url: String,
    pub verify_script_url: String,
}

/// Empty in a binary built without the bundle, so that the server's tests need no Node.js.
static MANIFEST: LazyLock<Manifest> = LazyLock::new(|| read_manifest().unwrap_or_default());

#[derive(Debug, thiserror::Error)]
#[error(
    "this binary was built without signer/dist: run `npm run build:signer`, then build the server again"
)]
pub struct MissingAssetsError;

/// Fails if the binary cannot serve a working signer page.
pub fn check_assets() -> Result<(), MissingAssetsError> {
    read_manifest().map(drop).ok_or(MissingAssetsError)
}

pub fn get_manifest() -> &'static Manifest {
    &MANIFEST
}

fn read_manifest() -> Option<Manifest> {
    serde_json::from_slice(&Bundle::get(MANIFEST_FILE_NAME)?.data).ok()
}

pub async fn serve_asset(Path(file_name): Path<String>) -> Response {
    let Some(file) = Bundle::get(&format!("assets/{file_name}")) else {
        return StatusCode::NOT_FOUND.into_response();
    };
    let headers = [
        (header::CONTENT_TYPE, file.metadata.mimetype()),
        // Each file name contains a hash of the content.
        (header::CACHE_CONTROL, "public, max-age=31536000, immutable"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    (headers, file.data).into_response()
}
