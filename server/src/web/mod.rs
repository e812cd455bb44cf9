//! The public web pages. Their scripts and styles are built from `signer/` and embedded.

mod assets;
mod notice_page;
mod response;
mod routes;
mod signer_page;

#[cfg(test)]
mod tests;

pub use assets::{MissingAssetsError, check_assets};
pub use notice_page::{Notice, NoticeDetails, render_notice_page};
pub use routes::create_router;
pub use signer_page::{DISCLOSURE_VERSION, FirstPage, SignerPage, render_signer_page};
