//! Downloads of a document's PDF and audit trail, by signed URL.

mod emailed_link;
mod prepare;
mod response;
mod routes;

pub use routes::create_router;
