//! The document model and the operations that several features share.

pub mod certificate;
pub mod contact;
pub mod copy_recipient;
pub mod detail;
mod device;
pub mod email;
pub mod expiry;
pub mod export;
pub mod field;
pub mod file;
pub mod invitation;
pub mod limits;
pub mod link;
pub mod marks;
pub mod markup;
mod orphans;
pub mod owned;
pub mod page;
pub mod page_cache;
pub mod page_image;
pub mod party;
pub mod record;
pub mod role;
pub mod rotation;
pub mod schedule;
pub mod search_index;
pub mod status;
pub mod time_zone;
pub mod verification;
mod void;
pub mod wait;
mod worker_error;

pub use export::{ExportContent, ExportEntry, list_export_entries};
pub use orphans::remove_orphaned_files;
pub use void::{void_document, void_sent_documents};
