use curbsign_pdf::{PageSize, Rotation};
use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::record::DocumentRecord;
use super::rotation::decode_rotation;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImageSize {
    Standard,
    Zoom,
}

impl ImageSize {
    pub fn get_width_pixels(self) -> u32 {
        match self {
            Self::Standard => 800,
            Self::Zoom => 1800,
        }
    }
}

pub struct PageRecord {
    pub page: u32,
    /// As displayed, after `rotation`.
    pub size: PageSize,
    pub rotation: Rotation,
    /// The number of marks on the page. Marks are only ever added, so it identifies them.
    pub revision: u32,
}

/// A page's size in points as displayed, and the addresses of its images.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PageImage {
    pub page: u32,
    pub width: f64,
    pub height: f64,
    /// The clockwise degrees by which the images are rotated from the page as uploaded.
    pub rotation: u32,
    /// Changes when a mark is added to the images.
    pub revision: u32,
    /// 800 pixels wide.
    pub image_url: String,
    /// 1,800 pixels wide.
    pub zoom_image_url: String,
}

impl PageImage {
    /// `build_url` turns a relative path and query, such as `pages/1/zoom?revision=0`, into a URL.
    pub fn new(record: &PageRecord, build_url: impl Fn(&str) -> String) -> Self {
        let &PageRecord {
            page,
            size,
            rotation,
            revision,
        } = record;
        let rotation = rotation.to_degrees();
        let query = format!("revision={revision}&rotation={rotation}");
        Self {
            page,
            width: size.width,
            height: size.height,
            rotation,
            revision,
            image_url: build_url(&format!("pages/{page}/standard?{query}")),
            zoom_image_url: build_url(&format!("pages/{page}/zoom?{query}")),
        }
    }
}

pub async fn list_pages(
    executor: impl SqliteExecutor<'_>,
    document: &DocumentRecord,
) -> sqlx::Result<Vec<PageRecord>> {
    list_page_range(executor, document, 1, document.page_count).await
}

/// Returns the 1-based `page` from the result of [`list_pages`].
pub fn select_page(pages: &[PageRecord], page: u32) -> ApiResult<&PageRecord> {
    pages.get(page as usize - 1).ok_or_else(ApiError::not_found)
}

pub async fn get_page(
    executor: impl SqliteExecutor<'_>,
    document: &DocumentRecord,
    page: u32,
) -> ApiResult<PageRecord> {
    list_page_range(executor, document, page, page)
        .await?
        .pop()
        .ok_or_else(ApiError::not_found)
}

async fn list_page_range(
    executor: impl SqliteExecutor<'_>,
    document: &DocumentRecord,
    first_page: u32,
    last_page: u32,
) -> sqlx::Result<Vec<PageRecord>> {
    let is_draft = document.status.is_draft();
    let rows = sqlx::query!(
        r#"SELECT page AS "page: u32", width, height, rotation AS "rotation: u32",
                  CASE WHEN ?2 THEN 0 ELSE
                      (SELECT count(*) FROM markups WHERE document_id = ?1 AND page = pages.page)
                      + (SELECT count(*) FROM fields
                         WHERE document_id = ?1 AND page = pages.page AND value IS NOT NULL)
                  END AS "revision!: u32"
           FROM pages WHERE document_id = ?1 AND page BETWEEN ?3 AND ?4 ORDER BY page"#,
        document.id,
        is_draft,
        first_page,
        last_page,
    )
    .fetch_all(executor)
    .await?;
    rows.into_iter()
        .map(|row| {
            let rotation = decode_rotation(row.rotation)?;
            let size = PageSize {
                width: row.width,
                height: row.height,
            };
            Ok(PageRecord {
                page: row.page,
                size: rotation.rotate_size(size),
                rotation,
                revision: row.revision,
            })
        })
        .collect()
}
