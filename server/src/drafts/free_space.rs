use curbsign_pdf::FreeSpaceQuery;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::geometry::{check_position, parse_rotation};
use crate::context::AppContext;
use crate::documents::file::get_file_path;
use crate::documents::limits::{MAX_FIELD_COUNT, MAX_PARTY_COUNT, check_count};
use crate::documents::page::get_page;
use crate::documents::record::DocumentRecord;
use crate::error::ApiResult;

/// A rectangle in fractions of the displayed page.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
struct Rect {
    x: f64,
    y: f64,
    w: f64,
    h: f64,
}

impl From<Rect> for curbsign_pdf::Rect {
    fn from(Rect { x, y, w, h }: Rect) -> Self {
        Self { x, y, w, h }
    }
}

/// Asks for `count` boxes of size `w` by `h` near `anchor` that avoid `occupied`.
#[derive(Deserialize, ToSchema)]
pub struct FreeSpaceRequest {
    page: u32,
    /// The page's rotation in degrees, for a client that has not saved it yet.
    rotation: Option<u32>,
    anchor: Rect,
    w: f64,
    h: f64,
    count: u32,
    occupied: Vec<Rect>,
}

#[derive(Serialize, ToSchema)]
pub struct FreeSpaceResponse {
    boxes: Vec<Rect>,
}

pub async fn find_free_space(
    context: &AppContext,
    document: &DocumentRecord,
    request: FreeSpaceRequest,
) -> ApiResult<FreeSpaceResponse> {
    let FreeSpaceRequest {
        page,
        rotation,
        anchor,
        w,
        h,
        count,
        occupied,
    } = request;
    check_count("parties", count as usize, MAX_PARTY_COUNT)?;
    check_count("fields and markups", occupied.len(), MAX_FIELD_COUNT)?;
    for rect in occupied.iter().chain([
        &anchor,
        &Rect {
            x: 0.0,
            y: 0.0,
            w,
            h,
        },
    ]) {
        check_position("A box", page, (*rect).into(), document.page_count)?;
    }

    let record = get_page(context.database.reader(), document, page).await?;
    let rotation = rotation.map_or(Ok(record.rotation), parse_rotation)?;
    let occupied = occupied.into_iter().map(Into::into).collect();
    let query = FreeSpaceQuery {
        page,
        anchor: anchor.into(),
        w,
        h,
        count,
        occupied,
    };
    let path = get_file_path(context, &document.id, &document.source_key);
    let boxes = context
        .pdf_worker
        .find_free_space(path, rotation, query)
        .await?;
    Ok(FreeSpaceResponse {
        boxes: boxes
            .into_iter()
            .map(|curbsign_pdf::Rect { x, y, w, h }| Rect { x, y, w, h })
            .collect(),
    })
}
