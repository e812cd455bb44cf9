//! Prints the detections of one PDF as JSON.

use std::error::Error;

use curbsign_detect::detect_fields;
use curbsign_pdf::{ParsedPdf, normalize_pdfs};

fn main() -> Result<(), Box<dyn Error>> {
    let path = std::env::args()
        .nth(1)
        .ok_or("usage: detect_file FILE.pdf")?;
    let normalized = normalize_pdfs(None, vec![std::fs::read(path)?], u32::MAX)?;
    let pdf = ParsedPdf::open(normalized.bytes)?;
    let detections = detect_fields(&pdf, &normalized.files[0].widgets, 1)?;
    println!("{}", serde_json::to_string(&detections)?);
    Ok(())
}
