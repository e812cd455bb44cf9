//! PDF normalization, rendering, extraction, stamping and sealing.

pub mod content;
mod geometry;
mod widget;

pub use geometry::{PageSize, Rect};
pub use widget::{Widget, WidgetKind};
