//! A card for each party.

use hayro::kurbo::Rect;

use super::CertificateParty;
use super::cards::{
    Card, FACT_COLUMN_COUNT, FACT_COLUMN_PITCH, add_column, create_fact_row, create_row,
    wrap_paragraph,
};
use super::theme::{COLUMN_GAP, HEADING, ROW_WIDTH, SCREEN, SECONDARY, SECTION_LABEL, TILE_RADIUS};
use crate::PdfError;
use crate::drawing::{Drawing, fit_ink};
use crate::text::Alignment;

/// Lines up with the last column of facts.
const SIGNATURE_TILE: Rect = Rect::new(2.0 * FACT_COLUMN_PITCH, 0.0, ROW_WIDTH, 42.0);
const SIGNATURE_PADDING: f64 = 6.0;

pub(super) fn create_party_cards(parties: &[CertificateParty]) -> Result<Vec<Card>, PdfError> {
    let mut cards = Vec::new();
    for party in parties {
        let mut rows = vec![create_identity_row(party)?];
        rows.extend(party.facts.chunks(FACT_COLUMN_COUNT).map(create_fact_row));
        cards.push(Card {
            section_label: cards.is_empty().then_some("Parties"),
            rows,
        });
    }
    Ok(cards)
}

fn create_identity_row(party: &CertificateParty) -> Result<Drawing, PdfError> {
    let mut row = create_row();
    row.size.height = SIGNATURE_TILE.height();
    let paragraphs = [
        (party.role.as_str(), SECTION_LABEL),
        (&party.name, HEADING),
        (&party.email, SECONDARY),
    ];
    add_column(&mut row, 0.0, SIGNATURE_TILE.x0 - COLUMN_GAP, &paragraphs);
    row.fill_shape(SIGNATURE_TILE.to_rounded_rect(TILE_RADIUS), SCREEN);
    match &party.signature {
        Some(image) => {
            let size = fit_ink(image, SIGNATURE_TILE.inset(-SIGNATURE_PADDING).size())?;
            row.draw_ink(image, Rect::from_center_size(SIGNATURE_TILE.center(), size));
        }
        None => {
            let style = SECONDARY.with_alignment(Alignment::Center);
            let block = wrap_paragraph("Did not sign", style, SIGNATURE_TILE.width());
            row.draw_text_in_box(block, SIGNATURE_TILE);
        }
    }
    Ok(row)
}
