//! The words and shapes of a page: the input of field detection.

mod bounds;
mod collector;
mod extractor;
mod paths;
mod rules;
mod words;

pub use bounds::Bounds;
pub use extractor::ContentExtractor;
pub use rules::merge_rules;
pub use words::group_into_lines;

use crate::PageSize;

#[derive(Clone, Debug)]
pub struct Word {
    pub text: String,
    /// From 0.75 em above the baseline to 0.2 em below it.
    pub bounds: Bounds,
    pub baseline: f64,
    pub font_size: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ShapeKind {
    /// A drawn line, a thin filled rectangle, a run of underscores or a dot leader.
    HorizontalRule,
    VerticalRule,
    Box,
    Oval,
    ShadedBox,
    /// An image or a freehand path, such as a logo or an existing signature.
    Graphic,
}

#[derive(Clone, Copy, Debug)]
pub struct Shape {
    pub kind: ShapeKind,
    pub bounds: Bounds,
}

#[derive(Clone, Debug)]
pub struct PageContent {
    pub size: PageSize,
    pub words: Vec<Word>,
    pub shapes: Vec<Shape>,
}
