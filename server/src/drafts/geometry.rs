use curbsign_pdf::{Rect, Rotation};

use crate::documents::field::Field;
use crate::documents::limits::MAX_PARTY_COUNT;
use crate::documents::page::PageRecord;
use crate::error::{ApiError, ApiResult};

/// Absorbs the rounding of clients that compute `x + w` or `y + h` in floating point.
const EDGE_TOLERANCE: f64 = 1e-4;

/// The shortest side of a field: this many points, or this fraction of a smaller page.
const MIN_FIELD_SIDE_POINTS: f64 = 2.0;
const MIN_FIELD_SIDE_FRACTION: f64 = 0.004;

/// Refuses a box that has no area or is not entirely on an existing page.
pub fn check_position(subject: &str, page: u32, rect: Rect, page_count: u32) -> ApiResult<()> {
    let fits = |start: f64, length: f64| {
        start >= -EDGE_TOLERANCE
            && length >= EDGE_TOLERANCE
            && start + length <= 1.0 + EDGE_TOLERANCE
    };
    check_page(subject, page, page_count)?;
    if !fits(rect.x, rect.w) || !fits(rect.y, rect.h) {
        let message =
            format!("{subject} on page {page} doesn't fit on the page. Move or resize it.");
        return Err(ApiError::invalid("invalid_position", message));
    }
    Ok(())
}

pub fn check_page(subject: &str, page: u32, page_count: u32) -> ApiResult<()> {
    if !(1..=page_count).contains(&page) {
        let message = format!("{subject} is on page {page}, which this document doesn't have.");
        return Err(ApiError::invalid("invalid_position", message));
    }
    Ok(())
}

pub fn parse_rotation(degrees: u32) -> ApiResult<Rotation> {
    Rotation::try_from(degrees).map_err(|_| {
        let message = format!("A page can be turned by 90, 180 or 270 degrees, not {degrees}.");
        ApiError::invalid("invalid_rotation", message)
    })
}

/// Refuses a field on `page` that is too small to show a value.
pub fn check_field_size(field: &Field, page: &PageRecord) -> ApiResult<()> {
    let compute_min_fraction =
        |page_side: f64| (MIN_FIELD_SIDE_POINTS / page_side).min(MIN_FIELD_SIDE_FRACTION);
    // The app divides the width of a shared blank among the parties.
    let min_width = compute_min_fraction(page.size.width) / MAX_PARTY_COUNT as f64;
    if field.w < min_width || field.h < compute_min_fraction(page.size.height) {
        let message = format!(
            "A field on page {} is too small to fill in. Make it larger.",
            field.page
        );
        return Err(ApiError::invalid("field_too_small", message));
    }
    Ok(())
}
