//! The pages appended to a finished document: who signed what and when, and how to verify it.

mod cards;
mod documents;
mod frame;
mod parties;
mod summary;
mod theme;
mod trail;

use chrono::{DateTime, Utc};
use hayro::kurbo::{Affine, Size};
use rayon::prelude::*;

use crate::drawing::Drawing;
use crate::text::{TextStyle, shrink_text};
use crate::{InkImage, PdfError};
use cards::{Card, paginate_cards};

/// The share of the page's diagonal and of its shorter side that a watermark may fill.
const WATERMARK_LENGTH_RATIO: f64 = 0.62;
const WATERMARK_HEIGHT_RATIO: f64 = 0.35;
const WATERMARK_OPACITY: f64 = 0.25;

#[derive(Clone, Debug)]
pub struct Certificate {
    pub document_id: String,
    pub title: String,
    /// Without the certificate's own pages.
    pub page_count: u32,
    pub outcome: Outcome,
    pub ended_at: DateTime<Utc>,
    pub sender: CertificateSender,
    pub files: Vec<CertificateFile>,
    pub markup_pages: Vec<u32>,
    pub parties: Vec<CertificateParty>,
    pub events: Vec<CertificateEvent>,
    /// The audit chain's hash of the last of `events`.
    pub last_hash: String,
    pub verify_url: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Outcome {
    Completed,
    Voided,
    Expired,
}

impl Outcome {
    pub(crate) fn get_heading(self) -> &'static str {
        match self {
            Self::Completed => "Certificate of completion",
            Self::Voided | Self::Expired => "Audit record",
        }
    }

    fn get_label(self) -> &'static str {
        match self {
            Self::Completed => "Completed",
            Self::Voided => "Voided",
            Self::Expired => "Expired",
        }
    }
}

#[derive(Clone, Debug)]
pub struct CertificateSender {
    pub name: String,
    pub email: String,
    pub brokerage: Option<String>,
    pub phone: Option<String>,
}

#[derive(Clone, Debug)]
pub struct CertificateFile {
    pub name: String,
    pub first_page: u32,
    pub page_count: u32,
    pub sha256: String,
    /// Whether the upload is among the sealed PDF's attachments.
    pub is_embedded: bool,
}

#[derive(Clone, Debug)]
pub struct CertificateParty {
    pub name: String,
    pub role: String,
    pub email: String,
    pub signature: Option<InkImage>,
    /// Labels and values, shown in this order.
    pub facts: Vec<(String, String)>,
}

#[derive(Clone, Debug)]
pub struct CertificateEvent {
    pub at: DateTime<Utc>,
    pub description: String,
    /// Empty for what the server does by itself.
    pub ip: String,
}

type CreateCards = fn(&Certificate) -> Result<Vec<Card>, PdfError>;

/// Returns the certificate's pages: always at least one.
pub(crate) fn draw_certificate(certificate: &Certificate) -> Result<Vec<Drawing>, PdfError> {
    // Shaping this text is the largest part of sealing, so the sections are laid out in parallel.
    let sections: [CreateCards; 5] = [
        |certificate| Ok(vec![summary::create_summary_card(certificate)]),
        |certificate| parties::create_party_cards(&certificate.parties),
        |certificate| Ok(vec![documents::create_documents_card(certificate)]),
        |certificate| Ok(vec![trail::create_trail_card(certificate)]),
        |certificate| Ok(vec![summary::create_verification_card(certificate)]),
    ];
    let cards_by_section: Vec<Vec<Card>> = sections
        .par_iter()
        .map(|create_cards| create_cards(certificate))
        .collect::<Result<_, _>>()?;
    let bodies = paginate_cards(cards_by_section.into_iter().flatten());
    let page_count = bodies.len();
    Ok((1..)
        .zip(bodies)
        .map(|(page_number, body)| frame::frame_page(body, certificate, page_number, page_count))
        .collect())
}

/// Writes the outcome across a page of a document that was not completed.
pub(crate) fn draw_watermark(overlay: &mut Drawing, outcome: Outcome) {
    if outcome == Outcome::Completed {
        return;
    }
    let diagonal = overlay.size.to_vec2();
    let bounds = Size::new(
        diagonal.length() * WATERMARK_LENGTH_RATIO,
        overlay.size.min_side() * WATERMARK_HEIGHT_RATIO,
    );
    let (color, _) = theme::get_outcome_colors(outcome);
    let style = TextStyle::new(bounds.height, color.with_opacity(WATERMARK_OPACITY));
    let block = shrink_text(
        &outcome.get_label().to_uppercase(),
        style.with_semibold(),
        bounds,
    );
    let mut watermark = Drawing::new(block.size);
    let origin = (block.size.to_vec2() / -2.0).to_point();
    watermark.draw_text(block, origin);
    let transform = Affine::rotate(-diagonal.atan2()).then_translate(diagonal / 2.0);
    overlay.append_drawing(watermark, transform);
}

fn format_time(time: DateTime<Utc>) -> String {
    time.format("%b %-d, %Y, %H:%M:%S UTC").to_string()
}
