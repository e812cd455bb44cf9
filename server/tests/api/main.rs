//! API tests: the real router on a loopback listener, with SQLite in a temporary directory.

mod accounts;
mod documents;
mod operations;
mod pdf_worker;
mod support;
