//! The card that lists the audit events.

use hayro::kurbo::{Affine, Circle, Rect};

use super::cards::{Card, add_column, create_row};
use super::theme::{
    BODY, BORDER, COLUMN_GAP, LABEL, MUTED, ROW_GAP, ROW_WIDTH, SCREEN, SECONDARY, TILE_RADIUS,
    get_outcome_colors,
};
use super::{Certificate, CertificateEvent, format_time};
use crate::drawing::{Color, Drawing};
use crate::text::{Alignment, TextStyle};

const DOT_RADIUS: f64 = 2.25;
const CONNECTOR_WIDTH: f64 = 1.0;
const TIME_LEFT: f64 = 13.0;
const DESCRIPTION_LEFT: f64 = 142.0;
const IP_ADDRESS_WIDTH: f64 = 128.0;
const HASH_TILE_PADDING: f64 = 8.0;

pub(super) fn create_trail_card(certificate: &Certificate) -> Card {
    let (outcome_color, _) = get_outcome_colors(certificate.outcome);
    let mut rows = vec![create_table_row([
        ("Time", LABEL),
        ("Event", LABEL),
        ("IP address", LABEL),
    ])];
    for (index, event) in certificate.events.iter().enumerate() {
        let is_last = index + 1 == certificate.events.len();
        let mut row = create_event_row(event);
        draw_timeline(
            &mut row,
            if is_last { outcome_color } else { MUTED },
            !is_last,
        );
        rows.push(row);
    }
    rows.push(create_hash_row(&certificate.last_hash));
    Card {
        section_label: Some("Audit trail"),
        rows,
    }
}

fn create_event_row(event: &CertificateEvent) -> Drawing {
    let origin = match event.ip.as_str() {
        "" => "Curbsign server",
        address => address,
    };
    create_table_row([
        (&format_time(event.at), SECONDARY),
        (&event.description, BODY),
        (origin, SECONDARY),
    ])
}

fn create_table_row(
    [time, description, (origin, origin_style)]: [(&str, TextStyle); 3],
) -> Drawing {
    let origin = (origin, origin_style.with_alignment(Alignment::Right));
    let origin_left = ROW_WIDTH - IP_ADDRESS_WIDTH;
    let description_width = origin_left - COLUMN_GAP - DESCRIPTION_LEFT;
    let mut row = create_row();
    add_column(&mut row, TIME_LEFT, DESCRIPTION_LEFT - TIME_LEFT, &[time]);
    add_column(
        &mut row,
        DESCRIPTION_LEFT,
        description_width,
        &[description],
    );
    add_column(&mut row, origin_left, IP_ADDRESS_WIDTH, &[origin]);
    row
}

/// Draws a dot beside the first line of `row`, and a line from it towards the next row's dot.
fn draw_timeline(row: &mut Drawing, dot_color: Color, has_next: bool) {
    let dot = Circle::new(
        (DOT_RADIUS, BODY.font_size * BODY.line_height_em / 2.0),
        DOT_RADIUS,
    );
    if has_next {
        let origin = (dot.center.x - CONNECTOR_WIDTH / 2.0, dot.center.y);
        let size = (CONNECTOR_WIDTH, row.size.height + ROW_GAP - DOT_RADIUS);
        row.fill_shape(Rect::from_origin_size(origin, size), BORDER);
    }
    row.fill_shape(dot, dot_color);
}

fn create_hash_row(last_hash: &str) -> Drawing {
    let label =
        "SHA-256 hash of the last event above. Each event’s hash includes the one before it.";
    let mut text = create_row();
    add_column(
        &mut text,
        0.0,
        ROW_WIDTH - 2.0 * HASH_TILE_PADDING,
        &[(label, LABEL), (last_hash, BODY)],
    );
    let mut row = Drawing::new((ROW_WIDTH, text.size.height + 2.0 * HASH_TILE_PADDING));
    row.fill_shape(row.size.to_rounded_rect(TILE_RADIUS), SCREEN);
    row.append_drawing(
        text,
        Affine::translate((HASH_TILE_PADDING, HASH_TILE_PADDING)),
    );
    row
}
