//! Measures the direction of text lines and rules, patch by patch, from projection profiles.

use std::collections::BTreeMap;
use std::f32::consts::{FRAC_PI_2, FRAC_PI_4, PI};

use itertools::Itertools;

use super::Point;
use super::print_map::PrintMap;

const PATCH_SIDE_PX: f32 = 144.0;
const MIN_PATCH_POINT_COUNT: usize = 40;
/// The coarse search covers half a turn in steps of 3 degrees.
const COARSE_ANGLE_COUNT: usize = 60;
const COARSE_STEP: f32 = PI / COARSE_ANGLE_COUNT as f32;
const COARSE_BIN_PX: f32 = 4.0;
const COARSE_POINT_COUNT: usize = 250;
/// The page's direction is voted on by at most this many patches.
const MAX_VOTER_COUNT: usize = 32;
/// Each refinement tries this many steps, of this many degrees, on each side of the best angle.
const REFINEMENTS: [(i32, f32); 2] = [(4, 0.6), (1, 0.2)];
const FINE_BIN_PX: f32 = 2.0;
const FINE_POINT_COUNT: usize = 900;
/// Perspective and curl turn a patch by at most this many coarse steps from the page's direction.
const MAX_DEVIATION_STEPS: i32 = 3;
/// Covers a patch's diagonal on both sides of its centroid at `FINE_BIN_PX`.
const PROFILE_BIN_COUNT: usize = 210;
/// Ink that spans less than about half of the patch gives an unreliable angle.
const MIN_SAMPLE_WEIGHT: f32 = 0.25;

pub struct DirectionSample {
    pub position: Point,
    /// In radians, clockwise from the x axis.
    pub angle: f32,
    /// About 1 if the ink spans the patch.
    pub weight: f32,
}

pub struct TextDirection {
    /// In radians, from about -45 to 135 degrees.
    angle: f32,
    pub samples: Vec<DirectionSample>,
}

impl TextDirection {
    pub fn is_sideways(&self) -> bool {
        self.angle > FRAC_PI_4
    }

    /// Returns the angle from the nearest image axis, in radians.
    pub fn get_skew(&self) -> f32 {
        if self.is_sideways() {
            self.angle - FRAC_PI_2
        } else {
            self.angle
        }
    }
}

/// Returns `None` if there is no text.
pub fn measure_text_direction(print_map: &PrintMap) -> Option<TextDirection> {
    let patches = split_into_patches(&print_map.ink_points);
    if patches.is_empty() || print_map.text_positions.is_empty() {
        return None;
    }
    let coarse_angle = vote_on_angle(&patches);
    let samples = patches
        .iter()
        .filter_map(|patch| patch.measure_direction(coarse_angle))
        .sorted_by(|a, b| a.angle.total_cmp(&b.angle))
        .collect_vec();
    let median_sample = samples.get(samples.len() / 2);
    let angle = median_sample.map_or(coarse_angle, |sample| sample.angle);
    Some(TextDirection { angle, samples })
}

fn split_into_patches(points: &[Point]) -> Vec<Patch> {
    let mut groups: BTreeMap<(u32, u32), Vec<Point>> = BTreeMap::new();
    for &(x, y) in points {
        let key = ((x / PATCH_SIDE_PX) as u32, (y / PATCH_SIDE_PX) as u32);
        groups.entry(key).or_default().push((x, y));
    }
    groups
        .values()
        .filter(|group| group.len() >= MIN_PATCH_POINT_COUNT)
        .map(|group| Patch::new(group))
        .collect()
}

/// A patch's vote grows with its ink, so that text outweighs the vertical rules of a frame.
fn vote_on_angle(patches: &[Patch]) -> f32 {
    let angles: [f32; COARSE_ANGLE_COUNT] =
        std::array::from_fn(|index| index as f32 * COARSE_STEP - FRAC_PI_4);
    let mut votes = [0.0; COARSE_ANGLE_COUNT];
    for patch in patches
        .iter()
        .step_by(patches.len().div_ceil(MAX_VOTER_COUNT))
    {
        let scores = angles.map(|angle| patch.measure_coarse_alignment(angle));
        let weight = patch.offsets.len() as f32 / scores.into_iter().fold(0.0, f32::max);
        for (vote, score) in votes.iter_mut().zip(scores) {
            *vote += weight * score;
        }
    }
    select_best_angle(angles.into_iter().zip(votes))
}

/// Returns the angle with the highest score within `step_count` steps of `center`.
fn search_angles(center: f32, step_count: i32, step: f32, score_angle: impl Fn(f32) -> f32) -> f32 {
    let angles = (-step_count..=step_count).map(|index| center + index as f32 * step);
    select_best_angle(angles.map(|angle| (angle, score_angle(angle))))
}

fn select_best_angle(scored_angles: impl Iterator<Item = (f32, f32)>) -> f32 {
    let best = scored_angles.max_by(|a, b| a.1.total_cmp(&b.1));
    best.map_or(0.0, |(angle, _)| angle)
}

struct Patch {
    centroid: Point,
    offsets: Vec<Point>,
}

impl Patch {
    fn new(points: &[Point]) -> Self {
        let count = points.len() as f32;
        let mean_x = points.iter().map(|point| point.0).sum::<f32>() / count;
        let mean_y = points.iter().map(|point| point.1).sum::<f32>() / count;
        Self {
            centroid: (mean_x, mean_y),
            offsets: points
                .iter()
                .map(|(x, y)| (x - mean_x, y - mean_y))
                .collect(),
        }
    }

    fn measure_direction(&self, page_angle: f32) -> Option<DirectionSample> {
        let mut angle = search_angles(page_angle, MAX_DEVIATION_STEPS, COARSE_STEP, |angle| {
            self.measure_coarse_alignment(angle)
        });
        for (step_count, degrees) in REFINEMENTS {
            angle = search_angles(angle, step_count, degrees.to_radians(), |angle| {
                self.measure_alignment(angle, FINE_BIN_PX, FINE_POINT_COUNT)
            });
        }
        let weight = self.measure_spread(angle).min(1.0);
        (weight >= MIN_SAMPLE_WEIGHT).then_some(DirectionSample {
            position: self.centroid,
            angle,
            weight,
        })
    }

    /// Returns the variance of the ink along `angle`, relative to that of a full-width line.
    fn measure_spread(&self, angle: f32) -> f32 {
        let (sin, cos) = angle.sin_cos();
        let squares = self
            .offsets
            .iter()
            .map(|(x, y)| (x * cos + y * sin).powi(2));
        let uniform_variance = PATCH_SIDE_PX.powi(2) / 12.0;
        squares.sum::<f32>() / self.offsets.len() as f32 / uniform_variance
    }

    fn measure_coarse_alignment(&self, angle: f32) -> f32 {
        self.measure_alignment(angle, COARSE_BIN_PX, COARSE_POINT_COUNT)
    }

    /// Projects the ink along `angle`. The profile has its sharpest steps when lines run that way.
    fn measure_alignment(&self, angle: f32, bin_px: f32, max_point_count: usize) -> f32 {
        let (sin, cos) = (angle.sin() / bin_px, angle.cos() / bin_px);
        let mut profile = [0.0_f32; PROFILE_BIN_COUNT];
        for (x, y) in self
            .offsets
            .iter()
            .step_by(self.offsets.len().div_ceil(max_point_count))
        {
            let position = y * cos - x * sin + (PROFILE_BIN_COUNT / 2) as f32;
            let bin = position as u16;
            let fraction = position - f32::from(bin);
            profile[usize::from(bin)] += 1.0 - fraction;
            profile[usize::from(bin) + 1] += fraction;
        }
        profile
            .windows(2)
            .map(|pair| (pair[1] - pair[0]).powi(2))
            .sum()
    }
}
