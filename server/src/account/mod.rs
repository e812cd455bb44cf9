//! The signed-in agent's own account.

mod abortable_writer;
mod deletion;
mod export;
mod password;
mod profile;
mod push;
mod routes;

pub use deletion::purge_account;
pub use push::send_push;
pub use routes::create_router;
