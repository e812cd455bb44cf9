use curbsign_pdf::Rect;

use crate::error::{ApiError, ApiResult};

/// Absorbs the rounding of clients that compute `x + w` or `y + h` in floating point.
const EDGE_TOLERANCE: f64 = 1e-4;

/// Refuses a box that has no area or is not entirely on an existing page.
pub fn check_position(subject: &str, page: u32, rect: Rect, page_count: u32) -> ApiResult<()> {
    let fits = |start: f64, length: f64| {
        start >= -EDGE_TOLERANCE
            && length >= EDGE_TOLERANCE
            && start + length <= 1.0 + EDGE_TOLERANCE
    };
    let message = if !(1..=page_count).contains(&page) {
        format!("{subject} is on page {page}, which this document doesn't have.")
    } else if !fits(rect.x, rect.w) || !fits(rect.y, rect.h) {
        format!("{subject} on page {page} doesn't fit on the page. Move or resize it.")
    } else {
        return Ok(());
    };
    Err(ApiError::invalid("invalid_position", message))
}
