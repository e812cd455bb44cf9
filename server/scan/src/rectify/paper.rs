//! Finds the four edges of the paper. Each is searched alone, so any of them can be out of the
//! frame, hidden by a thumb or invisible on a white desk.

use image::GrayImage;
use itertools::{Itertools, izip};

use super::Point;
use super::print_map::{PrintMap, TILE_SIDE_PX};
use crate::raster::{downsample, get_value};

/// Edges are searched on blocks of this side.
const BLOCK_PX: usize = 8;
/// An edge is at most this fraction of the photo away from the photo's border.
const MAX_EDGE_DEPTH: f32 = 0.35;
/// Perspective turns an edge by at most this slope from the direction of the text.
const MAX_SLOPE_DEVIATION: f32 = 0.2;
const MIN_EDGE_CONTRAST: f32 = 0.025;
/// The fraction of the photo's side along which an edge must be visible.
const MIN_EDGE_SUPPORT: f32 = 0.45;
/// A line with more text than this beyond it is a shadow or a shaded band on the page.
const MAX_OUTSIDE_TILE_COUNT: usize = 3;

#[derive(Clone, Copy)]
enum Side {
    Top,
    Right,
    Bottom,
    Left,
}

/// The photo, turned so that `side` is at the top: `along` runs clockwise on that border and
/// `depth` runs inwards.
struct SideView {
    side: Side,
    width: f32,
    height: f32,
}

/// The line `depth = middle_depth + slope * along`, with `along` from the middle of the side.
#[derive(Clone, Copy)]
struct Edge {
    middle_depth: f32,
    slope: f32,
}

impl Edge {
    fn get_depth(self, along: f32) -> f32 {
        self.middle_depth + self.slope * along
    }
}

/// Returns the corners clockwise from the photo's top left. `skew` is the text's, in radians.
pub fn find_paper_corners(background: &GrayImage, print_map: &PrintMap, skew: f32) -> [Point; 4] {
    let blocks = downsample(background, BLOCK_PX);
    let (width, height) = (background.width() as f32, background.height() as f32);
    let lines = [Side::Left, Side::Top, Side::Right, Side::Bottom].map(|side| {
        let view = SideView {
            side,
            width,
            height,
        };
        let tiles = print_map
            .text_positions
            .iter()
            .map(|&center| view.map_to_view(center))
            .collect_vec();
        let edge = list_visible_edges(&view, &blocks, skew.tan())
            .find(|&edge| encloses_text(edge, &tiles))
            .unwrap_or_else(|| create_border_edge(&tiles, skew.tan()));
        [0.0, width].map(|along| view.map_to_photo((along, edge.get_depth(along))))
    });
    std::array::from_fn(|index| intersect_lines(lines[index], lines[(index + 1) % 4]))
}

impl SideView {
    /// Returns the length of the side and the distance to the opposite side.
    fn get_extents(&self) -> (f32, f32) {
        match self.side {
            Side::Top | Side::Bottom => (self.width, self.height),
            Side::Left | Side::Right => (self.height, self.width),
        }
    }

    fn map_to_photo(&self, (along, depth): Point) -> Point {
        match self.side {
            Side::Top => (self.width / 2.0 + along, depth),
            Side::Right => (self.width - depth, self.height / 2.0 + along),
            Side::Bottom => (self.width / 2.0 - along, self.height - depth),
            Side::Left => (depth, self.height / 2.0 - along),
        }
    }

    fn map_to_view(&self, (x, y): Point) -> Point {
        match self.side {
            Side::Top => (x - self.width / 2.0, y),
            Side::Right => (y - self.height / 2.0, self.width - x),
            Side::Bottom => (self.width / 2.0 - x, self.height - y),
            Side::Left => (self.height / 2.0 - y, x),
        }
    }
}

/// Returns the lines along which the photo gets brighter inwards, strongest first.
fn list_visible_edges(
    view: &SideView,
    blocks: &GrayImage,
    text_slope: f32,
) -> impl Iterator<Item = Edge> {
    let (length, full_depth) = view.get_extents();
    let half_length = length as i32 / 2;
    let depth_count = (full_depth * MAX_EDGE_DEPTH / BLOCK_PX as f32).ceil() as usize;
    let profiles = (-half_length..half_length)
        .step_by(2 * BLOCK_PX)
        .map(|along| {
            (
                along as f32,
                measure_edge_strengths(view, blocks, along as f32),
            )
        })
        .collect_vec();
    let slope_step = BLOCK_PX as f32 / length;
    let max_step = (MAX_SLOPE_DEVIATION / slope_step) as i32;
    (-max_step..=max_step)
        .flat_map(|step| {
            score_edges(
                text_slope + step as f32 * slope_step,
                depth_count,
                &profiles,
            )
        })
        .sorted_by(|a, b| b.1.total_cmp(&a.1))
        .map(|(edge, _)| edge)
}

/// Returns the edge strength before each block of depth. The square root lets a long faint edge
/// outweigh a short strong one.
fn measure_edge_strengths(view: &SideView, blocks: &GrayImage, along: f32) -> Vec<f32> {
    let block_px = BLOCK_PX as f32;
    let get_brightness = |index: i32| -> f32 {
        let (x, y) = view.map_to_photo((along, (index.max(0) as f32 + 0.5) * block_px));
        let column = ((x / block_px) as i32).min(blocks.width() as i32 - 1);
        let row = ((y / block_px) as i32).min(blocks.height() as i32 - 1);
        f32::from(get_value(blocks, column, row).max(1))
    };
    let block_count = (view.get_extents().1 / 2.0 / block_px) as i32;
    (0..block_count)
        .map(|index| {
            let [outer, inner, paper] = [index - 1, index, index + 1].map(get_brightness);
            (inner - outer) / paper.max(inner)
        })
        .map(|contrast| {
            if contrast >= MIN_EDGE_CONTRAST {
                contrast.sqrt()
            } else {
                0.0
            }
        })
        .collect()
}

/// Returns the edges with `slope` that have enough support, and their scores.
fn score_edges(slope: f32, depth_count: usize, profiles: &[(f32, Vec<f32>)]) -> Vec<(Edge, f32)> {
    let (mut scores, mut support_counts) = (vec![0.0; depth_count], vec![0_u32; depth_count]);
    for (along, strengths) in profiles {
        let shift = (slope * along / BLOCK_PX as f32).round() as i32;
        let totals = izip!(&mut scores, &mut support_counts).skip(-shift.min(0) as usize);
        for ((score, support_count), &strength) in
            totals.zip(strengths.iter().skip(shift.max(0) as usize))
        {
            *score += strength;
            *support_count += u32::from(strength > 0.0);
        }
    }
    izip!((0..).step_by(BLOCK_PX), scores, support_counts)
        .filter(|&(_, _, count)| count as f32 >= MIN_EDGE_SUPPORT * profiles.len() as f32)
        .map(|(depth, score, _)| {
            (
                Edge {
                    middle_depth: depth as f32,
                    slope,
                },
                score,
            )
        })
        .collect()
}

fn encloses_text(edge: Edge, tiles: &[Point]) -> bool {
    let is_outside =
        |(along, depth): &&Point| depth + (TILE_SIDE_PX as f32) < edge.get_depth(*along);
    tiles.iter().filter(is_outside).count() <= MAX_OUTSIDE_TILE_COUNT
}

/// Returns the photo's border, turned like the text and moved outwards to enclose all text.
fn create_border_edge(tiles: &[Point], slope: f32) -> Edge {
    let depths = tiles
        .iter()
        .map(|(along, depth)| depth - slope * along - TILE_SIDE_PX as f32);
    Edge {
        middle_depth: depths.fold(0.0, f32::min),
        slope,
    }
}

fn intersect_lines([a, b]: [Point; 2], [c, d]: [Point; 2]) -> Point {
    let (first, second) = ((b.0 - a.0, b.1 - a.1), (d.0 - c.0, d.1 - c.1));
    let t = ((c.0 - a.0) * second.1 - (c.1 - a.1) * second.0)
        / (first.0 * second.1 - first.1 * second.0);
    (a.0 + t * first.0, a.1 + t * first.1)
}
