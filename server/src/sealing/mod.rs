//! Sealing a completed document, delivering the sealed PDF and verifying it.

mod completion_email;
mod routes;
mod seal;
mod verify_copy;

pub use completion_email::send_completion_email;
pub use routes::create_router;
pub use seal::seal_document;
