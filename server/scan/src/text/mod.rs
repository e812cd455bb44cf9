//! Finds the printed text of a rectified page and recognizes the part that detection needs.

mod blanks;
mod condensing;
mod excerpts;
mod montage;
mod orientation;
mod phrases;
mod recognition;
mod selection;

pub use condensing::TextWidth;
pub use orientation::measure_uprightness;
pub use phrases::{Phrase, find_phrases};
pub use recognition::{Recognition, recognize_phrases};
pub use selection::{Selection, select_text_near_blanks};
