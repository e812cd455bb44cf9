//! Renders the photo on a page. A captured photo is centred, which can leave white bars beside it.

use std::ops::Range;

use curbsign_pdf::{ParsedPdf, PdfError, Rect};
use image::GrayImage;

use crate::raster::{PixelBox, get_rows};

/// 150 dpi on a letter page, which is the resolution of a captured photo.
const SHORT_SIDE_PX: f64 = 1275.0;
/// A photo that covers only part of its page is rendered again, magnified within this range.
const MIN_MAGNIFICATION: f64 = 1.15;
const MAX_MAGNIFICATION: f64 = 2.0;
/// A smaller area is part of a scan, such as the only box on it.
const MIN_PHOTO_SIDE_PX: i32 = 500;
const MIN_BAR_BRIGHTNESS: u8 = 253;
/// Resampling blends this many pixels of the photo with the bar.
const BLENDED_PX: i32 = 2;
/// A photo's border is darker than white over this fraction of its length. A scan's margin ends
/// at a few letters instead, and is kept.
const MIN_BORDER_COVERAGE: f32 = 0.95;

pub struct Photo {
    pub image: GrayImage,
    /// The position of `image` on the page.
    pub position: Rect,
}

pub fn render_photo(pdf: &ParsedPdf, page: u32) -> Result<Photo, PdfError> {
    let size = pdf.get_page_size(page)?;
    let width_px = SHORT_SIDE_PX * (size.width / size.height).max(1.0);
    let render_at = |magnification: f64| -> Result<Photo, PdfError> {
        Ok(crop_white_bars(&pdf.render_gray(
            page,
            (width_px * magnification).round() as u32,
        )?))
    };
    let photo = render_at(1.0)?;
    let magnification = SHORT_SIDE_PX / f64::from(photo.image.width().min(photo.image.height()));
    if magnification < MIN_MAGNIFICATION {
        return Ok(photo);
    }
    render_at(magnification.min(MAX_MAGNIFICATION))
}

fn crop_white_bars(render: &GrayImage) -> Photo {
    let page = PixelBox::from_image(render);
    let columns = find_photo_range(render, page.columns(), |x| {
        PixelBox::new(x..x + 1, page.rows())
    });
    let rows = find_photo_range(render, page.rows(), |y| {
        PixelBox::new(columns.clone(), y..y + 1)
    });
    let frame = PixelBox::new(columns, rows);
    let position = Rect {
        x: f64::from(frame.left) / f64::from(page.width()),
        y: f64::from(frame.top) / f64::from(page.height()),
        w: f64::from(frame.width()) / f64::from(page.width()),
        h: f64::from(frame.height()) / f64::from(page.height()),
    };
    let pixels = get_rows(render, frame).collect::<Vec<_>>().concat();
    let image = GrayImage::from_raw(frame.width() as u32, frame.height() as u32, pixels)
        .expect("`frame` is inside `render`");
    Photo { image, position }
}

/// Returns the rows or columns between the bars, or all of `indices` if there are no bars.
fn find_photo_range(
    render: &GrayImage,
    indices: Range<i32>,
    get_line: impl Fn(i32) -> PixelBox,
) -> Range<i32> {
    let measure_line = |index: i32| -> f32 {
        let pixels = get_rows(render, get_line(index)).flatten();
        let dark_count = pixels.filter(|&&value| value < MIN_BAR_BRIGHTNESS).count();
        dark_count as f32 / get_line(index).area() as f32
    };
    let mut used_indices = indices.clone().filter(|&index| measure_line(index) > 0.0);
    let (Some(first), Some(last)) = (used_indices.next(), used_indices.next_back()) else {
        return indices;
    };
    let (first, last) = (first + BLENDED_PX, last - BLENDED_PX);
    if last - first >= MIN_PHOTO_SIDE_PX
        && measure_line(first).min(measure_line(last)) >= MIN_BORDER_COVERAGE
    {
        first..last + 1
    } else {
        indices
    }
}
