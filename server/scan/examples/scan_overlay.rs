//! Shows what the scan stages find: `cargo run --example scan_overlay FILE.pdf OUTPUT_DIRECTORY`
//! writes an image of each page with its words and shapes outlined, and prints the text read.

use std::error::Error;
use std::path::Path;
use std::{env, fs};

use curbsign_pdf::ParsedPdf;
use curbsign_pdf::content::{Bounds, ShapeKind, group_into_lines};
use curbsign_scan::{ScannedPage, read_scanned_pages};
use image::{DynamicImage, Rgb, RgbImage};
use imageproc::drawing::draw_line_segment_mut;
use itertools::Itertools;

const IMAGE_WIDTH_PX: u32 = 1275;
const READ_WORD_COLOR: Rgb<u8> = Rgb([0, 160, 0]);
const SKIPPED_WORD_COLOR: Rgb<u8> = Rgb([255, 255, 255]);

fn main() -> Result<(), Box<dyn Error>> {
    let (pdf_path, output_directory) = env::args()
        .skip(1)
        .collect_tuple()
        .ok_or("usage: scan_overlay FILE.pdf OUTPUT_DIRECTORY")?;
    let pdf = ParsedPdf::open(fs::read(pdf_path)?)?;
    let page_numbers = (1..=pdf.get_page_count()).collect_vec();
    fs::create_dir_all(&output_directory)?;
    for (page, page_number) in read_scanned_pages(&pdf, &page_numbers)?.iter().zip(1..) {
        let mut image =
            DynamicImage::from(pdf.render_gray(page_number, IMAGE_WIDTH_PX)?).into_rgb8();
        draw_content(&mut image, page);
        image.save(Path::new(&output_directory).join(format!("page-{page_number}.png")))?;
        println!("--- page {page_number}");
        print_text(page);
    }
    Ok(())
}

fn draw_content(image: &mut RgbImage, page: &ScannedPage) {
    for word in &page.content.words {
        let color = if word.text.is_empty() {
            SKIPPED_WORD_COLOR
        } else {
            READ_WORD_COLOR
        };
        draw_outline(image, page, word.bounds, color);
    }
    for shape in &page.content.shapes {
        for margin in [0.3, 0.8] {
            draw_outline(
                image,
                page,
                shape.bounds.inflate(margin, margin),
                get_shape_color(shape.kind),
            );
        }
    }
}

fn get_shape_color(kind: ShapeKind) -> Rgb<u8> {
    Rgb(match kind {
        ShapeKind::HorizontalRule => [255, 0, 0],
        ShapeKind::VerticalRule => [255, 140, 0],
        ShapeKind::Box | ShapeKind::Oval => [0, 0, 255],
        ShapeKind::ShadedBox => [0, 220, 255],
        ShapeKind::Graphic => [255, 0, 255],
    })
}

fn draw_outline(image: &mut RgbImage, page: &ScannedPage, bounds: Bounds, color: Rgb<u8>) {
    let Bounds {
        left,
        top,
        right,
        bottom,
    } = bounds;
    let corners = [(left, top), (right, top), (right, bottom), (left, bottom)].map(|(x, y)| {
        let point = page.map_to_page(Bounds::new(x, y, x, y));
        (
            point.x as f32 * image.width() as f32,
            point.y as f32 * image.height() as f32,
        )
    });
    for (start, end) in corners.into_iter().circular_tuple_windows() {
        draw_line_segment_mut(image, start, end, color);
    }
}

fn print_text(page: &ScannedPage) {
    let words = page
        .content
        .words
        .iter()
        .filter(|word| !word.text.is_empty());
    for line in group_into_lines(words.cloned().collect()) {
        println!("{}", line.iter().map(|word| &word.text).join(" "));
    }
}
