//! Forms written as text. Each sketch is drawn in many styles, and marks the fields to expect.
//!
//! | Notation | Meaning |
//! | --- | --- |
//! | `____`, `{____}`, `<____>` | A line, a box, an oval |
//! | `+---+` and `\|` | Table borders |
//! | `^^^^` | Space with nothing drawn |
//! | `__S:b1__` | An expected field: `S`ignature, `I`nitials or `D`ate, of `b`uyer, `s`eller or `o`ther 1, or of nobody (`?`) |
//! | `*`, `~`, `!`, `@` after it | Shared, optional, in a section, in a choice |
//! | `__INK__` | A blank that is already signed |
//! | `TEXT` | Three lines of a clause |
//! | `BACK`, `TOP`, `FOOTER`, `PAGE` | Moves up one line, to the top, to the footer, to a new page |

mod drawing;
mod style;

use curbsign_detect::{Detection, FieldType, Role, detect_fields};
use curbsign_pdf::ParsedPdf;
use curbsign_pdf::content::Bounds;
use curbsign_samples::form::{PAGE_HEIGHT, PAGE_WIDTH};
use itertools::Itertools;

use drawing::{ExpectedField, draw_sketch};
use style::SketchStyle;

const STYLE_COUNT: u64 = 24;
const MIN_HORIZONTAL_IOU: f64 = 0.5;

pub fn detect_in_pdf(bytes: Vec<u8>) -> Vec<Detection> {
    detect_fields(&ParsedPdf::open(bytes).unwrap(), &[], 1)
        .unwrap()
        .detections
}

pub fn create_pdf(sketch: &str) -> Vec<u8> {
    draw_sketch(sketch, &SketchStyle::generate(0)).pdf
}

/// Asserts, for every style, that exactly the marked fields are detected and cover nothing.
#[track_caller]
pub fn assert_fields(sketch: &str) {
    for seed in 0..STYLE_COUNT {
        let style = SketchStyle::generate(seed);
        let drawing = draw_sketch(sketch, &style);
        let detections = detect_in_pdf(drawing.pdf);
        let missed = drawing
            .fields
            .iter()
            .filter(|field| {
                !detections
                    .iter()
                    .any(|detection| is_match(field, detection))
            })
            .collect_vec();
        let unexpected = detections
            .iter()
            .filter(|detection| {
                !drawing
                    .fields
                    .iter()
                    .any(|field| is_match(field, detection))
            })
            .map(|detection| {
                (
                    detection.page,
                    format_code(detection),
                    convert_to_points(detection),
                )
            })
            .collect_vec();
        assert!(
            missed.is_empty() && unexpected.is_empty(),
            "{style:.1?}\nmissed: {missed:.0?}\nunexpected: {unexpected:.0?}"
        );
        assert_nothing_is_covered(&detections, &drawing.texts);
    }
}

fn assert_nothing_is_covered(detections: &[Detection], texts: &[(u32, Bounds)]) {
    let boxes = detections
        .iter()
        .map(|detection| (detection.page, convert_to_points(detection)))
        .collect_vec();
    for (index, (page, bounds)) in boxes.iter().enumerate() {
        let covered = texts
            .iter()
            .chain(&boxes[..index])
            .find(|(other_page, other)| {
                other_page == page && bounds.intersect(*other).area() > 0.0
            });
        assert_eq!(covered, None, "covered by {bounds:?}");
    }
}

fn is_match(field: &ExpectedField, detection: &Detection) -> bool {
    let bounds = convert_to_points(detection);
    let common = field.bounds.intersect(bounds);
    field.page == detection.page
        && field.code == format_code(detection)
        && common.height() > 0.0
        && common.width() >= MIN_HORIZONTAL_IOU * field.bounds.union(bounds).width()
}

fn convert_to_points(detection: &Detection) -> Bounds {
    let rect = detection.rect;
    Bounds::new(
        rect.x * PAGE_WIDTH,
        rect.y * PAGE_HEIGHT,
        (rect.x + rect.w) * PAGE_WIDTH,
        (rect.y + rect.h) * PAGE_HEIGHT,
    )
}

/// Returns `detection` in the notation of a sketch.
pub fn format_code(detection: &Detection) -> String {
    let field_type = match detection.field_type {
        FieldType::Signature => 'S',
        FieldType::Initials => 'I',
        FieldType::Date => 'D',
    };
    let signer = match detection.role_guess.zip(detection.role_index) {
        Some((Role::Buyer, index)) => format!("b{index}"),
        Some((Role::Seller, index)) => format!("s{index}"),
        Some((Role::Other, index)) => format!("o{index}"),
        None => "?".to_owned(),
    };
    let flags = [
        (detection.is_shared, '*'),
        (!detection.required, '~'),
        (detection.section.is_some(), '!'),
        (detection.choice_group.is_some(), '@'),
    ];
    let flags: String = flags
        .into_iter()
        .filter_map(|(is_set, flag)| is_set.then_some(flag))
        .collect();
    format!("{field_type}:{signer}{flags}")
}
