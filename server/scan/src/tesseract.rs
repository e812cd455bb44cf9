//! A long-running Tesseract process that recognizes one image after another.

use std::fs::{self, File};
use std::io::{BufRead, BufReader, Read, Write};
use std::process::{Child, ChildStdin, ChildStdout, Command, Stdio};

use image::{GrayImage, Luma};
use tempfile::TempDir;

use crate::ScanError;
use crate::raster::{PixelBox, WHITE};

const PROGRAM: &str = "tesseract";
const LANGUAGE: &str = "eng";
/// One uniform block of text.
const PAGE_SEGMENTATION_MODE: &str = "6";
const SETTINGS: [&str; 6] = [
    // Reads the names of images from stdin as they arrive.
    "stream_filelist=1",
    "tessedit_create_tsv=1",
    "user_defined_dpi=300",
    // A montage has no white text, and its pitch and paragraphs are irrelevant.
    "tessedit_do_invert=0",
    "textord_disable_pitch_test=1",
    "paragraph_text_based=0",
];
/// Tesseract reads a PNG faster than a PGM, which it reads byte by byte.
const IMAGE_FILE_NAME: &str = "image.png";
const SENTINEL_FILE_NAME: &str = "sentinel.png";
const SENTINEL_SIDE_PX: u32 = 16;
const STDERR_FILE_NAME: &str = "stderr.log";
const TSV_PAGE_PREFIX: &str = "1\t";
const TSV_WORD_LEVEL: &str = "5";

/// Checks that Tesseract and its English data are installed. The error names the package.
pub fn check_tesseract() -> Result<(), ScanError> {
    check_program(PROGRAM)
}

fn check_program(program: &str) -> Result<(), ScanError> {
    let output = Command::new(program)
        .arg("--list-langs")
        .output()
        .map_err(ScanError::TesseractMissing)?;
    let languages = String::from_utf8_lossy(&output.stdout);
    if languages.lines().any(|line| line.trim() == LANGUAGE) {
        Ok(())
    } else {
        Err(ScanError::LanguageDataMissing)
    }
}

pub struct RecognizedWord {
    pub text: String,
    /// In pixels of the recognized image.
    pub bounds: PixelBox,
    /// From 0 to 100.
    pub confidence: f32,
}

/// Loads the language model once, which costs about as much as reading a page's captions.
pub struct Tesseract {
    process: Child,
    stdin: ChildStdin,
    stdout: BufReader<ChildStdout>,
    directory: TempDir,
}

impl Tesseract {
    pub fn spawn() -> Result<Self, ScanError> {
        let directory = TempDir::with_prefix("curbsign-ocr-")?;
        let sentinel = GrayImage::from_pixel(SENTINEL_SIDE_PX, SENTINEL_SIDE_PX, Luma([WHITE]));
        sentinel.save(directory.path().join(SENTINEL_FILE_NAME))?;
        let mut process = Command::new(PROGRAM)
            .args(["stdin", "stdout", "-l", LANGUAGE])
            .args(["--psm", PAGE_SEGMENTATION_MODE])
            .args(SETTINGS.iter().flat_map(|setting| ["-c", setting]))
            .env("OMP_THREAD_LIMIT", "1")
            .current_dir(&directory)
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(File::create(directory.path().join(STDERR_FILE_NAME))?)
            .spawn()
            .map_err(ScanError::TesseractMissing)?;
        Ok(Self {
            stdin: process.stdin.take().expect("stdin is piped"),
            stdout: BufReader::new(process.stdout.take().expect("stdout is piped")),
            process,
            directory,
        })
    }

    /// The TSV output has no end-of-image marker, so a blank sentinel image follows `image`, and
    /// the sentinel's page row ends the result.
    pub fn recognize_words(&mut self, image: &GrayImage) -> Result<Vec<RecognizedWord>, ScanError> {
        image.save(self.directory.path().join(IMAGE_FILE_NAME))?;
        writeln!(self.stdin, "{IMAGE_FILE_NAME}\n{SENTINEL_FILE_NAME}")?;
        let mut words = Vec::new();
        let mut has_seen_page_row = false;
        for row in self.stdout.by_ref().lines() {
            let row = row?;
            if row.starts_with(TSV_PAGE_PREFIX) {
                if has_seen_page_row {
                    return Ok(words);
                }
                has_seen_page_row = true;
            }
            words.extend(parse_word_row(&row));
        }
        let stderr = fs::read_to_string(self.directory.path().join(STDERR_FILE_NAME))?;
        Err(ScanError::TesseractEnded { stderr })
    }
}

impl Drop for Tesseract {
    fn drop(&mut self) {
        // Both calls fail only if the process has already been reaped.
        let _ = self.process.kill();
        let _ = self.process.wait();
    }
}

fn parse_word_row(row: &str) -> Option<RecognizedWord> {
    let columns: Vec<&str> = row.split('\t').collect();
    let [
        TSV_WORD_LEVEL,
        ..,
        left,
        top,
        width,
        height,
        confidence,
        text,
    ] = columns[..]
    else {
        return None;
    };
    let [left, top, width, height] =
        [left, top, width, height].map(|value| value.parse::<i32>().ok());
    Some(RecognizedWord {
        text: text.trim().to_owned(),
        bounds: PixelBox::new(left?..left? + width?, top?..top? + height?),
        confidence: confidence.parse().ok()?,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn missing_program_error_names_the_package() {
        let error = check_program("curbsign-missing-program").unwrap_err();
        assert!(
            error
                .to_string()
                .contains("install the package `tesseract-ocr`")
        );
    }

    #[test]
    fn missing_language_error_names_the_package() {
        let error = check_program("true").unwrap_err();
        assert!(
            error
                .to_string()
                .contains("install the package `tesseract-ocr-eng`")
        );
    }
}
