//! Poppler's tools and qpdf.

use std::process::{Command, Output};

use image::RgbImage;
use itertools::Itertools;

/// Renders have one pixel for each half point.
pub const PIXELS_PER_POINT: f64 = 2.0;

/// Runs `command`, in which `FILE` stands for a file that holds `pdf`.
pub fn run_reader(command: &str, pdf: &[u8]) -> Output {
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(directory.path().join("FILE"), pdf).unwrap();
    let mut words = command.split(' ');
    Command::new(words.next().unwrap())
        .args(words)
        .current_dir(&directory)
        .output()
        .unwrap_or_else(|error| {
            panic!("cannot run `{command}`; install poppler-utils and qpdf: {error}")
        })
}

pub fn read_output(command: &str, pdf: &[u8]) -> String {
    String::from_utf8_lossy(&run_reader(command, pdf).stdout).into_owned()
}

/// Returns the text of `page` with single spaces between its words.
pub fn extract_page_text(pdf: &[u8], page: u32) -> String {
    read_output(&format!("pdftotext -f {page} -l {page} FILE -"), pdf)
        .split_whitespace()
        .join(" ")
}

pub fn extract_text(pdf: &[u8]) -> String {
    read_output("pdftotext FILE -", pdf)
        .split_whitespace()
        .join(" ")
}

pub fn count_pages(pdf: &[u8]) -> u32 {
    read_output("qpdf --show-npages FILE", pdf)
        .trim()
        .parse()
        .unwrap()
}

pub fn render_with_poppler(pdf: &[u8], page: u32) -> RgbImage {
    let resolution = 72.0 * PIXELS_PER_POINT;
    let output = run_reader(
        &format!("pdftoppm -cropbox -r {resolution} -f {page} -l {page} FILE"),
        pdf,
    );
    assert_eq!(String::from_utf8_lossy(&output.stderr), "");
    let (_, size, _, pixels) = output
        .stdout
        .splitn(4, |&byte| byte == b'\n')
        .collect_tuple()
        .unwrap();
    let (width, height) = str::from_utf8(size).unwrap().split_once(' ').unwrap();
    RgbImage::from_raw(
        width.parse().unwrap(),
        height.parse().unwrap(),
        pixels.to_vec(),
    )
    .unwrap()
}

pub fn extract_attachment(pdf: &[u8], number: u32) -> Vec<u8> {
    run_reader(
        &format!("pdfdetach -save {number} -o /dev/stdout FILE"),
        pdf,
    )
    .stdout
}

pub fn is_seal_valid(pdf: &[u8]) -> bool {
    let report = read_output("pdfsig -nocert FILE", pdf);
    report.contains("Signature is Valid") && report.contains("Total document signed")
}

#[track_caller]
pub fn assert_well_formed(pdf: &[u8]) {
    let check = run_reader("qpdf --check FILE", pdf);
    assert!(check.status.success(), "{check:?}");
}

#[track_caller]
pub fn assert_valid_seal(pdf: &[u8]) {
    assert!(
        is_seal_valid(pdf),
        "{:?}",
        run_reader("pdfsig -nocert FILE", pdf)
    );
    assert_well_formed(pdf);
}
