//! What a signer does with a link: view, sign, decline and download.

mod access;
mod date;
mod decline;
mod download;
mod page_text;
mod routes;
mod session;
mod submission;
mod submit;
mod view;

pub use routes::create_router;
