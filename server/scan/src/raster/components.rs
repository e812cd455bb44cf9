//! Connected components on run-length encoded rows.

use image::GrayImage;
use itertools::Itertools;
use memchr::memchr;

use super::PixelBox;

/// Consecutive pixels of row `y`. `right` is exclusive.
#[derive(Clone, Copy, Debug)]
pub struct Run {
    pub y: i32,
    pub left: i32,
    pub right: i32,
}

impl Run {
    pub fn length(self) -> i32 {
        self.right - self.left
    }

    pub fn to_box(self) -> PixelBox {
        PixelBox::new(self.left..self.right, self.y..self.y + 1)
    }
}

#[derive(Clone, Copy, PartialEq)]
pub enum Connectivity {
    Four,
    Eight,
}

pub struct Component {
    pub bounds: PixelBox,
    /// In raster order.
    pub runs: Vec<Run>,
}

impl Component {
    pub fn area(&self) -> i32 {
        self.runs.iter().map(|run| run.length()).sum()
    }

    /// Returns the fraction of `bounds` that the component covers.
    pub fn measure_fill(&self) -> f32 {
        self.area() as f32 / self.bounds.area() as f32
    }

    /// Returns one run per row, from the row's first pixel to its last, which closes holes.
    pub fn get_row_spans(&self) -> impl Iterator<Item = Run> {
        self.runs.chunk_by(|a, b| a.y == b.y).map(|row| Run {
            right: row[row.len() - 1].right,
            ..row[0]
        })
    }
}

/// Returns the runs of the pixels that equal `value`, in raster order. `mask` holds only 0 and 1.
pub fn find_runs(mask: &GrayImage, value: u8) -> Vec<Run> {
    let mut runs = Vec::new();
    for (y, row) in (0..).zip(mask.chunks_exact(mask.width() as usize)) {
        let find_next = |value: u8, start: usize| Some(start + memchr(value, &row[start..])?);
        let mut right = 0;
        while let Some(left) = find_next(value, right) {
            right = find_next(1 - value, left).unwrap_or(row.len());
            runs.push(Run {
                y,
                left: left as i32,
                right: right as i32,
            });
        }
    }
    runs
}

/// Groups `runs`, which must be in raster order, into connected components.
pub fn group_runs(runs: &[Run], connectivity: Connectivity) -> Vec<Component> {
    let mut parents = link_runs(runs, connectivity);
    let mut component_indices = vec![0; runs.len()];
    let mut components: Vec<Component> = Vec::new();
    for (index, &run) in runs.iter().enumerate() {
        let root = find_root(&mut parents, index);
        if root == index {
            component_indices[root] = components.len();
            components.push(Component {
                bounds: run.to_box(),
                runs: Vec::new(),
            });
        }
        let component = &mut components[component_indices[root]];
        component.bounds = component.bounds.union(run.to_box());
        component.runs.push(run);
    }
    components
}

/// Returns a union-find forest in which each root is the first run of its component.
fn link_runs(runs: &[Run], connectivity: Connectivity) -> Vec<usize> {
    let reach = i32::from(connectivity == Connectivity::Eight);
    let mut parents = (0..runs.len()).collect_vec();
    let mut first_above = 0;
    for (index, run) in runs.iter().enumerate() {
        while (runs[first_above].y, runs[first_above].right + reach) <= (run.y - 1, run.left) {
            first_above += 1;
        }
        let touching = (first_above..index)
            .take_while(|&above| runs[above].y < run.y && runs[above].left < run.right + reach);
        for above in touching {
            let (first, second) = (
                find_root(&mut parents, above),
                find_root(&mut parents, index),
            );
            parents[first.max(second)] = first.min(second);
        }
    }
    parents
}

fn find_root(parents: &mut [usize], mut index: usize) -> usize {
    while parents[index] != index {
        parents[index] = parents[parents[index]];
        index = parents[index];
    }
    index
}
