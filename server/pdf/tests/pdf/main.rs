//! Checks what the crate writes with independent readers: Poppler's tools and qpdf.

mod annotations;
mod certificate;
mod deal;
mod form_values;
mod free_space;
mod geometry;
mod ink;
mod layers;
mod marks;
mod packets;
mod page_images;
mod readers;
mod refusals;
mod rotation;
mod seal;
mod seal_key;
mod support;
