//! What an agent reads: the document list, one document and its pages.

mod list;
mod routes;

pub use routes::create_router;
