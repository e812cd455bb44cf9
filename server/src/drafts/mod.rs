//! Preparing a document: uploads, detection, fields, markups and parties.

mod add_files;
mod continue_document;
mod copy;
mod create;
mod delete;
mod detection;
mod detection_result;
mod free_space;
mod geometry;
mod normalize;
mod rename;
mod routes;
mod save_fields;
mod save_parties;
mod uncommitted_files;
mod upload;

pub use detection::run_detection;
pub use routes::create_router;
