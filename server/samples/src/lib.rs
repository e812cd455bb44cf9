//! Original sample forms and PDF fixtures for tests, demo data and benchmarks.

pub mod fixtures;
pub mod photos;
