//! Original sample forms and PDF fixtures for tests, demo data and benchmarks.

mod documents;
pub mod fixtures;
pub mod form;
pub mod photos;

pub use documents::{
    create_amendment, create_disclosure, create_document_without_fields, create_purchase_offer,
    create_representation_agreement,
};
