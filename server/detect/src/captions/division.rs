//! Division of a rule that carries several captions, such as "Signature", "Date" and "Time".

use curbsign_pdf::content::Bounds;

use super::{Caption, CaptionedBlank};
use crate::blanks::Blank;
use crate::language::CaptionKind;

/// The most that a part of a rule starts before its caption.
const MAX_CAPTION_INDENT: f64 = 20.0;
/// The width of a checkbox or an arrow between two pieces of one caption.
const MAX_CAPTION_GAP: f64 = 26.0;
const MIN_DATE_WIDTH: f64 = 58.0;

/// Returns one part of `whole` for each of `captions`, with that caption in `get_slot`.
pub fn divide_blank(
    whole: &CaptionedBlank,
    captions: &[Caption],
    get_slot: fn(&mut CaptionedBlank) -> &mut Option<Caption>,
) -> Vec<CaptionedBlank> {
    let mut captions = join_pieces(captions);
    if whole.blank.bounds.width() < MIN_DATE_WIDTH {
        captions.truncate(1);
    }
    let mut parts = vec![whole.clone()];
    for (index, &caption) in captions.iter().enumerate() {
        if index > 0 {
            let previous = &mut parts[index - 1].blank.bounds;
            let end = captions
                .get(index + 1)
                .map_or(previous.right, |next| next.bounds.left);
            previous.right = compute_boundary(
                Bounds {
                    right: end,
                    ..*previous
                },
                captions[index - 1],
                caption,
            );
            let bounds = Bounds {
                left: previous.right,
                ..whole.blank.bounds
            };
            parts.push(CaptionedBlank::new(Blank {
                bounds,
                has_signature_widget: false,
                ..whole.blank
            }));
        }
        *get_slot(&mut parts[index]) = Some(caption);
    }
    parts
}

/// Joins "Signature of ☐ Buyer" and "Signature ► Print name", which leave no room for two blanks.
fn join_pieces(pieces: &[Caption]) -> Vec<Caption> {
    let mut captions: Vec<Caption> = Vec::new();
    for &piece in pieces {
        match captions.last_mut() {
            Some(caption) if is_piece_of(piece, *caption) => {
                caption.bounds.right = piece.bounds.right
            }
            _ => captions.push(piece),
        }
    }
    captions
}

fn is_piece_of(piece: Caption, caption: Caption) -> bool {
    caption.meaning.kind == CaptionKind::Signature
        && matches!(piece.meaning.kind, CaptionKind::Party | CaptionKind::Name)
        && piece.bounds.left - caption.bounds.right <= MAX_CAPTION_GAP
}

/// Returns where the part for `caption` starts within `span`, which it shares with `previous`.
fn compute_boundary(span: Bounds, previous: Caption, caption: Caption) -> f64 {
    let half_gap = (caption.bounds.left - previous.bounds.right) / 2.0;
    let indent = (previous.bounds.left - span.left)
        .min(half_gap)
        .clamp(0.0, MAX_CAPTION_INDENT);
    let boundary = (caption.bounds.left - indent)
        .max(span.left)
        .min(span.right);
    if caption.meaning.kind == CaptionKind::Date {
        boundary.min((span.right - MIN_DATE_WIDTH).max(span.center_x()))
    } else {
        boundary
    }
}
