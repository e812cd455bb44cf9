use std::fs;
use std::path::PathBuf;

use anyhow::{Context, Result};
use clap::Parser;
use curbsign_samples::photos::{Camera, photograph_form};
use curbsign_samples::{
    create_amendment, create_disclosure, create_document_without_fields, create_purchase_offer,
    create_representation_agreement,
};

/// Writes the sample forms as PDF files.
#[derive(Parser)]
struct Arguments {
    output_directory: PathBuf,
    /// Write a simulated photo of each page instead
    #[arg(long)]
    photos: bool,
}

fn main() -> Result<()> {
    let Arguments {
        output_directory,
        photos,
    } = Arguments::parse();
    fs::create_dir_all(&output_directory)
        .with_context(|| format!("cannot create {}", output_directory.display()))?;
    let files = [
        ("purchase-offer.pdf", create_purchase_offer(3)),
        ("purchase-offer-12.pdf", create_purchase_offer(12)),
        ("purchase-offer-30.pdf", create_purchase_offer(30)),
        ("amendment.pdf", create_amendment()),
        ("disclosure.pdf", create_disclosure()),
        (
            "representation-agreement.pdf",
            create_representation_agreement(),
        ),
        ("no-fields.pdf", create_document_without_fields()),
    ];
    for (file_name, bytes) in files {
        let bytes = if photos {
            photograph_form(&bytes, &Camera::HANDHELD)
        } else {
            bytes
        };
        let path = output_directory.join(file_name);
        fs::write(&path, bytes).with_context(|| format!("cannot write {}", path.display()))?;
    }
    Ok(())
}
