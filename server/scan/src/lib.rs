//! Words and shapes of photographed and scanned pages. `docs/scans.md` describes the stages.

mod error;
mod layout;
mod lighting;
mod page;
mod raster;
mod rectify;
mod shapes;
mod tesseract;
mod text;

use std::sync::atomic::{AtomicUsize, Ordering};

use curbsign_pdf::ParsedPdf;
use curbsign_pdf::content::group_into_lines;
use itertools::Itertools;
use rayon::prelude::*;

pub use error::ScanError;
pub use page::ScannedPage;
use page::{TextScope, read_page};
use tesseract::Tesseract;
pub use tesseract::check_tesseract;

/// Each worker holds one page's images and one Tesseract process, which bounds the memory.
const MAX_WORKER_COUNT: usize = 4;
/// Starting Tesseract costs about as much as a page, so fewer pages do not justify a worker.
const MIN_PAGES_PER_WORKER: usize = 2;

/// Returns one `ScannedPage` for each of the 1-based `pages`, in the same order. Only the text near
/// blanks is read.
pub fn read_scanned_pages(pdf: &ParsedPdf, pages: &[u32]) -> Result<Vec<ScannedPage>, ScanError> {
    let max_worker_count = MAX_WORKER_COUNT.min(rayon::current_num_threads());
    let worker_count = pages
        .len()
        .div_ceil(MIN_PAGES_PER_WORKER)
        .min(max_worker_count);
    let next_index = AtomicUsize::new(0);
    let batches: Vec<Vec<(usize, ScannedPage)>> = (0..worker_count)
        .into_par_iter()
        .map(|_| run_worker(pdf, pages, &next_index))
        .collect::<Result<_, _>>()?;
    let results = batches
        .into_iter()
        .flatten()
        .sorted_by_key(|(index, _)| *index);
    Ok(results.map(|(_, page)| page).collect())
}

/// Returns all of the text of the 1-based `page`, one printed line per line.
pub fn read_page_text(pdf: &ParsedPdf, page: u32) -> Result<String, ScanError> {
    let page = read_page(pdf, page, TextScope::WholePage, &mut Tesseract::spawn()?)?;
    let lines = group_into_lines(page.content.words);
    Ok(lines
        .iter()
        .map(|line| line.iter().map(|word| &word.text).join(" "))
        .join("\n"))
}

/// Reads the page at `next_index` until none is left. Returns each result with its index.
fn run_worker(
    pdf: &ParsedPdf,
    pages: &[u32],
    next_index: &AtomicUsize,
) -> Result<Vec<(usize, ScannedPage)>, ScanError> {
    let mut tesseract = Tesseract::spawn()?;
    let mut results = Vec::new();
    loop {
        let index = next_index.fetch_add(1, Ordering::Relaxed);
        let Some(&page) = pages.get(index) else {
            return Ok(results);
        };
        results.push((
            index,
            read_page(pdf, page, TextScope::NearBlanks, &mut tesseract)?,
        ));
    }
}
