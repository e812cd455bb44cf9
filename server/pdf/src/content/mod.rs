//! The words and shapes of a page: the input of field detection.

use crate::PageSize;

/// A rectangle in points, from the top left of the displayed page.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Bounds {
    pub left: f64,
    pub top: f64,
    pub right: f64,
    pub bottom: f64,
}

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
