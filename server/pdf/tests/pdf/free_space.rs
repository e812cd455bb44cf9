use curbsign_pdf::{FreeSpaceQuery, ParsedPdf};
use curbsign_samples::fixtures::create_grainy_scan;
use itertools::Itertools;
use proptest::prelude::*;

use crate::support::{
    Area, assert_inside, convert_to_area, convert_to_rect, create_page, create_seeded_config,
};

const PAGE: Area = Area::new(0.0, 0.0, 612.0, 792.0);
const ANCHOR: Area = Area::new(380.0, 300.0, 440.0, 312.0);

fn find_boxes(pdf: Vec<u8>, anchor: Area, count: u32, occupied: &[Area]) -> Vec<Area> {
    let query = FreeSpaceQuery {
        page: 1,
        anchor: convert_to_rect(anchor),
        w: 0.05,
        h: 0.025,
        count,
        occupied: occupied.iter().copied().map(convert_to_rect).collect(),
    };
    let boxes = ParsedPdf::open(pdf)
        .unwrap()
        .find_free_space(&query)
        .unwrap();
    assert_eq!(boxes.len(), count as usize);
    boxes
        .into_iter()
        .map(|rect| convert_to_area(rect, PAGE.size().into()))
        .collect()
}

#[track_caller]
fn assert_disjoint(areas: &[Area]) {
    for (first, second) in areas.iter().tuple_combinations() {
        assert!(!first.overlaps(*second), "{first:?} overlaps {second:?}");
    }
}

#[test]
fn boxes_line_up_right_of_the_anchor_where_the_line_is_empty() {
    for area in find_boxes(create_page("", ""), ANCHOR, 2, &[]) {
        assert_inside(area, Area::new(440.0, 294.0, 515.0, 318.0));
    }
}

#[test]
fn boxes_move_to_the_margin_of_a_full_scanned_page() {
    for area in find_boxes(create_grainy_scan(), ANCHOR, 4, &[]) {
        assert_inside(area, Area::new(540.0, 240.0, 606.0, 372.0));
    }
}

#[test]
fn page_without_room_still_gets_separate_boxes_near_the_anchor() {
    let boxes = find_boxes(create_page("", "0 0 612 792 re f"), ANCHOR, 3, &[]);

    assert_disjoint(&boxes);
    for area in boxes {
        assert_inside(area, ANCHOR.inset(110.0));
    }
}

proptest! {
    #![proptest_config(create_seeded_config(12))]

    #[test]
    fn boxes_stay_on_the_page_and_clear_of_fields(
        origin in (0.0..552.0, 0.0..780.0),
        count in 1..6_u32,
    ) {
        let anchor = ANCHOR.with_origin(origin);
        let field = anchor.inflate(50.0, 15.0);

        let mut boxes = find_boxes(create_page("", ""), anchor, count, &[field]);

        boxes.iter().for_each(|&area| assert_inside(area, PAGE));
        boxes.push(field);
        assert_disjoint(&boxes);
    }
}
