//! The first and last cards: what became of the document, and what this record proves.

use hayro::kurbo::{Affine, Circle};
use itertools::Itertools;

use super::cards::{Card, FACT_COLUMN_PITCH, add_column, create_fact_row, create_row};
use super::frame::stroke_svg_path;
use super::theme::{COLUMN_GAP, ROW_GAP, ROW_WIDTH, SECONDARY, STRONG, TITLE, get_outcome_colors};
use super::{Certificate, Outcome, format_time};
use crate::drawing::Drawing;
use crate::text::TextStyle;

/// The badge's side, and its icons in a square of that side.
const BADGE_SIDE: f64 = 36.0;
const CHECK_ICON_PATH: &str = "M11.5 18.5L16 23L24.5 13.5";
const CROSS_ICON_PATH: &str = "M13 13L23 23M23 13L13 23";
const CLOCK_HANDS_ICON_PATH: &str = "M17 10.5V19L23.5 22.5";
const ICON_STROKE_WIDTH: f64 = 2.4;

pub(super) fn create_summary_card(certificate: &Certificate) -> Card {
    let sender = &certificate.sender;
    let sender_name = [Some(&sender.name), sender.brokerage.as_ref()]
        .into_iter()
        .flatten()
        .join("\n");
    let sender_contact = [Some(&sender.email), sender.phone.as_ref()]
        .into_iter()
        .flatten()
        .join("\n");
    let pages = match certificate.page_count {
        1 => "1 page before this record".to_owned(),
        page_count => format!("{page_count} pages before this record"),
    };
    Card {
        section_label: None,
        rows: vec![
            create_title_row(certificate),
            create_fact_row(&[
                (
                    certificate.outcome.get_label(),
                    format_time(certificate.ended_at),
                ),
                ("Sent by", sender_name),
                ("Sender’s contact", sender_contact),
            ]),
            create_fact_row(&[
                ("Length", &pages),
                ("Document ID", &certificate.document_id),
            ]),
        ],
    }
}

pub(super) fn create_verification_card(certificate: &Certificate) -> Card {
    if certificate.outcome != Outcome::Completed {
        let explanation = "This document ended before every party had signed. Its pages show what \
            had been entered until then. This file has no digital signature, so changes to it \
            cannot be detected.";
        return Card {
            section_label: Some("About this record"),
            rows: vec![create_explanation_row("Not sealed", explanation)],
        };
    }
    let online = format!(
        "Choose this PDF at {} to see whether it is byte for byte the file that was sealed.",
        certificate.verify_url
    );
    let reader = "One digital signature covers every page, including this certificate. A reader that \
        validates signatures reports any later change. It may not know the signature’s issuer: a \
        self-signed seal proves that the file is unchanged, not who sealed it.";
    let limits = "An emailed link shows that the signer had access to that mailbox. Curbsign does \
        not check identity documents. Times come from the server’s clock.";
    Card {
        section_label: Some("How to verify"),
        rows: vec![
            create_explanation_row("Online", &online),
            create_explanation_row("In a PDF reader", reader),
            create_explanation_row("What this shows", limits),
        ],
    }
}

fn create_title_row(certificate: &Certificate) -> Drawing {
    let (color, tint) = get_outcome_colors(certificate.outcome);
    let (status, icon_path) = match certificate.outcome {
        Outcome::Completed => ("Signed and sealed", CHECK_ICON_PATH),
        Outcome::Voided => ("Voided before everyone signed", CROSS_ICON_PATH),
        Outcome::Expired => ("Expired before everyone signed", CLOCK_HANDS_ICON_PATH),
    };
    let mut row = create_row();
    let radius = BADGE_SIDE / 2.0;
    row.fill_shape(Circle::new((radius, radius), radius), tint);
    stroke_svg_path(&mut row, icon_path, ICON_STROKE_WIDTH, color);

    let mut text = create_row();
    let left = BADGE_SIDE + COLUMN_GAP;
    let paragraphs = [
        (status, TextStyle { color, ..STRONG }),
        (&certificate.title, TITLE),
    ];
    add_column(&mut text, left, ROW_WIDTH - left, &paragraphs);
    let height = text.size.height.max(BADGE_SIDE);
    let text_offset = Affine::translate((0.0, (height - text.size.height) / 2.0));
    row.append_drawing(text, text_offset);
    row.size.height = height + ROW_GAP / 2.0;
    row
}

fn create_explanation_row(heading: &str, explanation: &str) -> Drawing {
    let heading_width = FACT_COLUMN_PITCH / 2.0;
    let left = heading_width + COLUMN_GAP;
    let mut row = create_row();
    add_column(&mut row, 0.0, heading_width, &[(heading, STRONG)]);
    add_column(
        &mut row,
        left,
        ROW_WIDTH - left,
        &[(explanation, SECONDARY)],
    );
    row
}
