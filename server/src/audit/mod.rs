//! The append-only, hash-chained audit trail of a document. docs/audit-trail.md has the format.

mod chain;
mod event;
mod store;

pub use chain::{GENESIS_HASH, is_chain_intact};
pub use event::{AuditEvent, AuditEventType, NewEvent, metadata_key};
pub use store::{append_event, list_events};
