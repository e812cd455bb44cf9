//! The card that lists the uploaded files and the sender's markups.

use itertools::Itertools;

use super::cards::{Card, add_column, create_row};
use super::theme::{BODY, COLUMN_GAP, ROW_WIDTH, SECONDARY, STRONG};
use super::{Certificate, CertificateFile};
use crate::drawing::Drawing;
use crate::text::Alignment;

const PAGES_COLUMN_WIDTH: f64 = 70.0;
const EMBEDDED_NOTE: &str = "This file was already digitally signed. It is attached to this PDF \
    unchanged, so that its own signatures can still be verified.";

pub(super) fn create_documents_card(certificate: &Certificate) -> Card {
    let mut rows = certificate.files.iter().map(create_file_row).collect_vec();
    if !certificate.markup_pages.is_empty() {
        let note = format!(
            "Before sending, the sender added markups (strike-throughs, text or check marks) on {}.",
            format_pages(certificate.markup_pages.iter().copied())
        );
        let mut row = create_row();
        add_column(
            &mut row,
            0.0,
            ROW_WIDTH,
            &[("Markups", STRONG), (&note, SECONDARY)],
        );
        rows.push(row);
    }
    Card {
        section_label: Some("Files as uploaded"),
        rows,
    }
}

fn create_file_row(file: &CertificateFile) -> Drawing {
    let hash = format!("SHA-256 {}", file.sha256);
    let mut paragraphs = vec![(file.name.as_str(), STRONG), (&hash, SECONDARY)];
    if file.is_embedded {
        paragraphs.push((EMBEDDED_NOTE, SECONDARY));
    }
    let pages = format_pages(file.first_page..file.first_page + file.page_count);
    let pages_left = ROW_WIDTH - PAGES_COLUMN_WIDTH;
    let mut row = create_row();
    add_column(&mut row, 0.0, pages_left - COLUMN_GAP, &paragraphs);
    add_column(
        &mut row,
        pages_left,
        PAGES_COLUMN_WIDTH,
        &[(&pages, BODY.with_alignment(Alignment::Right))],
    );
    row
}

/// Returns text such as "page 2" or "pages 1–3, 7".
fn format_pages(pages: impl Iterator<Item = u32>) -> String {
    let pages = pages.sorted().dedup().collect_vec();
    let ranges = pages
        .chunk_by(|previous, next| previous + 1 == *next)
        .map(|range| match range {
            [first, .., last] => format!("{first}–{last}"),
            single => single.iter().join(""),
        })
        .join(", ");
    let noun = if pages.len() == 1 { "page" } else { "pages" };
    format!("{noun} {ranges}")
}
