//! PDF normalization, rendering, extraction, stamping and sealing.

pub mod content;
mod error;
mod geometry;
mod parsed;
mod widget;

pub use error::PdfError;
pub use geometry::{PageSize, Rect};
pub use parsed::ParsedPdf;
pub use widget::{Widget, WidgetKind};
