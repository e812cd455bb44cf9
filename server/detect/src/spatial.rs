//! Look-up of nearby items, which keeps every stage linear in the number of words and shapes.

use std::ops::{Deref, RangeInclusive};

use curbsign_pdf::PageSize;
use curbsign_pdf::content::{Bounds, Word};
use itertools::Itertools;

const COLUMN_COUNT: usize = 8;
const ROW_COUNT: usize = 48;

pub trait Bounded {
    fn get_bounds(&self) -> Bounds;
}

impl Bounded for Bounds {
    fn get_bounds(&self) -> Bounds {
        *self
    }
}

impl Bounded for Word {
    fn get_bounds(&self) -> Bounds {
        self.bounds
    }
}

/// A list of items, and a uniform grid over the page that holds their indices.
pub struct SpatialIndex<T> {
    items: Vec<T>,
    buckets: Vec<Vec<usize>>,
    page_size: PageSize,
}

impl<T: Bounded> SpatialIndex<T> {
    pub fn new(items: impl IntoIterator<Item = T>, page_size: PageSize) -> Self {
        let mut index = Self {
            items: Vec::new(),
            buckets: vec![Vec::new(); COLUMN_COUNT * ROW_COUNT],
            page_size,
        };
        for item in items {
            index.push(item);
        }
        index
    }

    pub fn push(&mut self, item: T) {
        for bucket_index in list_buckets(item.get_bounds(), self.page_size) {
            self.buckets[bucket_index].push(self.items.len());
        }
        self.items.push(item);
    }

    /// Returns the indices of the items that touch `area`, in ascending order.
    pub fn find_indices(&self, area: Bounds) -> impl DoubleEndedIterator<Item = usize> + use<T> {
        let mut indices: Vec<usize> = list_buckets(area, self.page_size)
            .flat_map(|bucket_index| self.buckets[bucket_index].iter().copied())
            .filter(|&index| self.items[index].get_bounds().intersects(area))
            .collect();
        indices.sort_unstable();
        indices.dedup();
        indices.into_iter()
    }

    /// Returns the items that touch `area`, in insertion order.
    pub fn find_items(&self, area: Bounds) -> impl DoubleEndedIterator<Item = &T> {
        self.find_indices(area).map(|index| &self.items[index])
    }

    pub fn into_items(self) -> Vec<T> {
        self.items
    }
}

impl<T> Deref for SpatialIndex<T> {
    type Target = [T];

    fn deref(&self) -> &[T] {
        &self.items
    }
}

fn list_buckets(area: Bounds, page_size: PageSize) -> impl Iterator<Item = usize> {
    let rows = compute_bucket_range(area.top, area.bottom, page_size.height, ROW_COUNT);
    let columns = compute_bucket_range(area.left, area.right, page_size.width, COLUMN_COUNT);
    rows.cartesian_product(columns)
        .map(|(row, column)| row * COLUMN_COUNT + column)
}

fn compute_bucket_range(
    start: f64,
    end: f64,
    page_length: f64,
    count: usize,
) -> RangeInclusive<usize> {
    let compute_index = |position: f64| -> usize {
        ((position / page_length * count as f64) as usize).min(count - 1)
    };
    compute_index(start)..=compute_index(end)
}

/// Search areas and distances relative to a rectangle.
pub trait Neighborhood: Sized {
    fn get_area_above(self, height: f64) -> Self;
    fn get_area_below(self, height: f64) -> Self;
    fn get_area_left(self, width: f64) -> Self;
    fn get_area_right(self, width: f64) -> Self;
    /// Returns the same vertical range across the whole page.
    fn get_full_row(self) -> Self;
    /// Returns the horizontal overlap, or the negated gap.
    fn measure_overlap_x(self, other: Self) -> f64;
    fn contains_center(self, other: Self) -> bool;
}

impl Neighborhood for Bounds {
    fn get_area_above(self, height: f64) -> Self {
        Self::new(self.left, self.top - height, self.right, self.top)
    }

    fn get_area_below(self, height: f64) -> Self {
        Self::new(self.left, self.bottom, self.right, self.bottom + height)
    }

    fn get_area_left(self, width: f64) -> Self {
        Self::new(self.left - width, self.top, self.left, self.bottom)
    }

    fn get_area_right(self, width: f64) -> Self {
        Self::new(self.right, self.top, self.right + width, self.bottom)
    }

    fn get_full_row(self) -> Self {
        Self::new(0.0, self.top, f64::MAX, self.bottom)
    }

    fn measure_overlap_x(self, other: Self) -> f64 {
        self.intersect(other).width()
    }

    fn contains_center(self, other: Self) -> bool {
        (self.left..=self.right).contains(&other.center_x())
            && (self.top..=self.bottom).contains(&other.center_y())
    }
}

/// Returns the item of `items` with the lowest `compute_cost`.
pub fn find_minimum<T>(
    items: impl IntoIterator<Item = T>,
    compute_cost: impl Fn(&T) -> f64,
) -> Option<T> {
    items
        .into_iter()
        .min_by(|first, second| compute_cost(first).total_cmp(&compute_cost(second)))
}
