//! Finds room for new boxes near a markup. It looks at a render, so it also works on scans.

use hayro::kurbo::{self, Size};
use image::GrayImage;
use itertools::Itertools;
use serde::{Deserialize, Serialize};

use crate::{PageSize, ParsedPdf, PdfError, Rect};

/// The search runs on a grid this many cells wide: about 2 pt a cell on a Letter page.
const GRID_WIDTH: u32 = 300;
const CELL_SIDE_PX: usize = 3;

/// A cell holds ink if its luma varies by more than this, which shadows and shading do not.
const MIN_INK_CONTRAST: u8 = 40;

/// A cell darker than this is a solid bar or the table around a photographed page.
const MAX_SOLID_LUMA: u8 = 90;

/// Costs, in units of one cell of horizontal distance from the anchor. Moving along the anchor's
/// own line is cheap, because initials in the margin still read as belonging to that line.
const VERTICAL_DISTANCE_COST: f64 = 6.0;
const SIBLING_DISTANCE_COST: f64 = 1.5;
const PAGE_EDGE_COST: f64 = 300.0;
const ANY_INK_COST: f64 = 400.0;
const FULL_INK_COST: f64 = 4_000.0;
const ANY_OVERLAP_COST: f64 = 10_000.0;

/// Printers cut off this many cells at the edge of the page.
const PAGE_EDGE_CELLS: f64 = 4.0;

/// The cells kept clear around each box.
const CLEARANCE_CELLS: f64 = 1.0;

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct FreeSpaceQuery {
    pub page: u32,
    pub anchor: Rect,
    /// The size of each box, in fractions of the page.
    pub w: f64,
    pub h: f64,
    pub count: u32,
    /// Fields and markups, which the render does not show.
    pub occupied: Vec<Rect>,
}

impl ParsedPdf {
    /// Returns `query.count` boxes near the anchor, off printed content where there is room.
    pub fn find_free_space(&self, query: &FreeSpaceQuery) -> Result<Vec<Rect>, PdfError> {
        let render = self.render_gray(query.page, GRID_WIDTH * CELL_SIDE_PX as u32)?;
        let grid = InkGrid::new(&render);
        let box_size = Size::new(
            query.w.clamp(0.0, 1.0) * grid.size.width,
            query.h.clamp(0.0, 1.0) * grid.size.height,
        );
        let mut candidates = Candidates::new(&grid, box_size, query.anchor.to_points(grid.size));
        for rect in query.occupied.iter().chain([&query.anchor]) {
            candidates.penalize_overlap(rect.to_points(grid.size));
        }
        let mut boxes: Vec<kurbo::Rect> = Vec::new();
        for _ in 0..query.count {
            let bounds = candidates.find_cheapest(boxes.last().copied());
            candidates.penalize_overlap(bounds);
            boxes.push(bounds);
        }
        Ok(boxes
            .into_iter()
            .map(|bounds| Rect::from_points(bounds, grid.size))
            .collect())
    }
}

/// A summed-area table of the cells that hold ink. Its coordinates are cells.
struct InkGrid {
    size: PageSize,
    /// `sums[row][column]` counts the ink cells above and left of that grid corner.
    sums: Vec<Vec<u32>>,
}

impl InkGrid {
    fn new(render: &GrayImage) -> Self {
        let (width, height) = (render.width() as usize, render.height() as usize);
        let (column_count, row_count) =
            (width.div_ceil(CELL_SIDE_PX), height.div_ceil(CELL_SIDE_PX));
        let mut sums = vec![vec![0; column_count + 1]; row_count + 1];
        for row in 0..row_count {
            let mut row_sum = 0;
            for column in 0..column_count {
                row_sum += u32::from(has_ink(render, column, row));
                sums[row + 1][column + 1] = sums[row][column + 1] + row_sum;
            }
        }
        let size = PageSize {
            width: width as f64 / CELL_SIDE_PX as f64,
            height: height as f64 / CELL_SIDE_PX as f64,
        };
        Self { size, sums }
    }

    fn compute_ink_cost(&self, bounds: kurbo::Rect) -> f64 {
        let page = Size::from(self.size).to_rect();
        let cells = bounds.inset(CLEARANCE_CELLS / 2.0).intersect(page).round();
        let (top, bottom) = (&self.sums[cells.y0 as usize], &self.sums[cells.y1 as usize]);
        let (left, right) = (cells.x0 as usize, cells.x1 as usize);
        match bottom[right] + top[left] - bottom[left] - top[right] {
            0 => 0.0,
            ink_count => ANY_INK_COST + FULL_INK_COST * f64::from(ink_count) / cells.area(),
        }
    }
}

/// Looks one pixel into the next cells, so that an edge between two cells is not missed.
fn has_ink(render: &GrayImage, column: usize, row: usize) -> bool {
    let width = render.width() as usize;
    let left = column * CELL_SIDE_PX;
    let right = (left + CELL_SIDE_PX + 1).min(width);
    let (mut darkest, mut lightest) = (u8::MAX, u8::MIN);
    for line in render
        .chunks(width)
        .skip(row * CELL_SIDE_PX)
        .take(CELL_SIDE_PX + 1)
    {
        for &luma in &line[left..right] {
            darkest = darkest.min(luma);
            lightest = lightest.max(luma);
        }
    }
    lightest - darkest > MIN_INK_CONTRAST || lightest < MAX_SOLID_LUMA
}

/// The cost of a box at each grid corner from which it stays on the page, row by row.
struct Candidates {
    box_size: Size,
    column_count: usize,
    costs: Vec<f64>,
}

impl Candidates {
    fn new(grid: &InkGrid, box_size: Size, anchor: kurbo::Rect) -> Self {
        let printable = Size::from(grid.size).to_rect().inset(-PAGE_EDGE_CELLS);
        let slack = Size::from(grid.size) - box_size;
        let (column_count, row_count) = (slack.width as usize + 1, slack.height as usize + 1);
        let mut candidates = Self {
            box_size,
            column_count,
            costs: Vec::new(),
        };
        for index in 0..column_count * row_count {
            let bounds = candidates.get_bounds(index);
            let offset = bounds.center() - anchor.center();
            let edge_cost = if printable.contains_rect(bounds) {
                0.0
            } else {
                PAGE_EDGE_COST
            };
            // Measuring from the anchor's right edge prefers the side on which reading continues.
            let distance_cost =
                (bounds.x0 - anchor.x1).abs() + offset.y.abs() * VERTICAL_DISTANCE_COST;
            candidates
                .costs
                .push(distance_cost + edge_cost + grid.compute_ink_cost(bounds));
        }
        candidates
    }

    fn get_bounds(&self, index: usize) -> kurbo::Rect {
        let origin = (
            (index % self.column_count) as f64,
            (index / self.column_count) as f64,
        );
        kurbo::Rect::from_origin_size(origin, self.box_size)
    }

    fn penalize_overlap(&mut self, obstacle: kurbo::Rect) {
        let obstacle = obstacle.inset(CLEARANCE_CELLS);
        let first_column = (obstacle.x0 - self.box_size.width).ceil() as usize;
        let first_row = (obstacle.y0 - self.box_size.height).ceil() as usize;
        let rows = self.costs.chunks_mut(self.column_count);
        for row in rows.take(obstacle.y1.ceil() as usize).skip(first_row) {
            for cost in row
                .iter_mut()
                .take(obstacle.x1.ceil() as usize)
                .skip(first_column)
            {
                *cost += ANY_OVERLAP_COST;
            }
        }
    }

    /// `sibling` is the box placed before, which the next one stays close to.
    fn find_cheapest(&self, sibling: Option<kurbo::Rect>) -> kurbo::Rect {
        let total_costs = self.costs.iter().enumerate().map(|(index, cost)| {
            let origin = self.get_bounds(index).origin();
            let distance = sibling.map_or(0.0, |sibling| sibling.origin().distance(origin));
            cost + distance * SIBLING_DISTANCE_COST
        });
        self.get_bounds(
            total_costs
                .position_min_by(f64::total_cmp)
                .unwrap_or_default(),
        )
    }
}
