use curbsign_pdf::content::Bounds;
use curbsign_samples::form::{Area, Color, FormPage, build_form};

use super::style::{RuleStyle, SketchStyle};

const INDENTATION: &str = "        ";
const MARGIN: f64 = 50.0;
const COLUMN_WIDTH: f64 = 5.6;
const START_BASELINE: f64 = 280.0;
const FOOTER_BASELINE: f64 = 725.0;
const CLAUSE_LINE: &str =
    "Each term of this contract remains in force until it has been performed under line";

#[derive(Debug)]
pub struct ExpectedField {
    pub page: u32,
    pub code: String,
    pub bounds: Bounds,
}

#[derive(Default)]
pub struct Drawing {
    pub pdf: Vec<u8>,
    pub fields: Vec<ExpectedField>,
    /// The page and bounds of each text with letters.
    pub texts: Vec<(u32, Bounds)>,
}

pub fn draw_sketch(sketch: &str, style: &SketchStyle) -> Drawing {
    let mut drawing = Drawing::default();
    let mut pages = Vec::new();
    for (page_number, page_sketch) in (1..).zip(sketch.split("PAGE\n")) {
        let mut canvas = Canvas {
            page: FormPage::default(),
            page_number,
            baseline: START_BASELINE,
            style,
            drawing: &mut drawing,
        };
        for line in page_sketch.lines() {
            canvas.draw_line(line.strip_prefix(INDENTATION).unwrap_or(line));
        }
        pages.push(canvas.page);
    }
    Drawing {
        pdf: build_form(pages),
        ..drawing
    }
}

struct Canvas<'a> {
    page: FormPage,
    page_number: u32,
    baseline: f64,
    style: &'a SketchStyle,
    drawing: &'a mut Drawing,
}

impl Canvas<'_> {
    fn draw_line(&mut self, line: &str) {
        match line {
            "TOP" => self.baseline = MARGIN,
            "FOOTER" => self.baseline = FOOTER_BASELINE,
            "BACK" => self.baseline -= self.style.line_height,
            "TEXT" => {
                (0..3).for_each(|_| self.draw_line(&format!("{CLAUSE_LINE} {:.0}", self.baseline)))
            }
            _ => {
                self.draw_items(line);
                self.baseline += self.style.line_height;
            }
        }
    }

    /// An item follows the previous one unless three or more spaces, or a border, fix its column.
    fn draw_items(&mut self, line: &str) {
        let (mut end, mut x) = (0, MARGIN);
        while let Some(space_count) = line[end..].find(|character| character != ' ') {
            let start = end + space_count;
            end = start + measure_item(&line[start..]);
            let item = &line[start..end];
            let column_x = MARGIN + start as f64 * COLUMN_WIDTH;
            x = match space_count {
                _ if item.starts_with(['|', '+']) => column_x,
                0 | 1 => x + space_count as f64 * self.style.text.measure_text(" "),
                2 => x + 2.0 * COLUMN_WIDTH,
                _ => column_x.max(x + 2.0 * COLUMN_WIDTH),
            };
            x = self.draw_item(item, x);
        }
    }

    /// Returns the right edge of `item`.
    fn draw_item(&mut self, item: &str, left: f64) -> f64 {
        let width = item.len() as f64 * COLUMN_WIDTH;
        let (y, line_height) = (self.baseline + 1.0, self.style.line_height);
        let area = Area::new(left, y - 1.7 * line_height, width, 1.7 * line_height + 1.0);
        match item.as_bytes()[0] {
            b'+' => self
                .page
                .draw_rule(left, y - 4.0, width - COLUMN_WIDTH, Color::BLACK),
            b'|' => {
                let ends = [(left, y - 4.0 - line_height), (left, y - 4.0 + line_height)];
                self.page.draw_polyline(&ends, Color::BLACK);
            }
            b'{' if self.style.has_shaded_boxes => self.page.fill_box(area, Color(0xe4ecf4)),
            b'{' => self.page.draw_box(area, Color::BLACK),
            b'<' => self.page.draw_oval(area, Color::BLACK),
            b'_' => self.draw_rule(left, y, width),
            b'^' => {}
            _ => return self.draw_text(item, left),
        }
        self.apply_marker(item, Bounds::new(left, y - 8.0, left + width, y));
        left + width
    }

    fn apply_marker(&mut self, item: &str, bounds: Bounds) {
        match item.trim_matches(|character| "_^{}<>+-|".contains(character)) {
            "" => {}
            "INK" => {
                let points = [
                    (2.0, 0.0),
                    (8.0, 9.0),
                    (12.0, 1.0),
                    (20.0, 8.0),
                    (26.0, 2.0),
                ];
                self.page.draw_polyline(
                    &points.map(|(x, y)| (bounds.left + x, bounds.bottom - y)),
                    Color(0x16245c),
                );
            }
            code => self.drawing.fields.push(ExpectedField {
                page: self.page_number,
                code: code.to_owned(),
                bounds,
            }),
        }
    }

    fn draw_text(&mut self, text: &str, left: f64) -> f64 {
        let text = if self.style.is_upper_case {
            text.to_uppercase()
        } else {
            text.to_owned()
        };
        let right = self
            .page
            .draw_text(&text, left, self.baseline, self.style.text);
        if text.contains(char::is_alphabetic) {
            let top = self.baseline - 0.7 * self.style.text.size;
            self.drawing.texts.push((
                self.page_number,
                Bounds::new(left, top, right, self.baseline).inflate(-3.0, -0.5),
            ));
        }
        right
    }

    fn draw_rule(&mut self, left: f64, y: f64, width: f64) {
        let mut draw_glyphs = |glyph: &str| {
            let count = (width / self.style.text.measure_text(glyph)) as usize;
            self.page
                .draw_text(&glyph.repeat(count), left, self.baseline, self.style.text);
        };
        match self.style.rule {
            RuleStyle::Underscores => draw_glyphs("_"),
            RuleStyle::DotLeader => draw_glyphs("."),
            RuleStyle::Stroke => self.page.draw_rule(left, y, width, Color::BLACK),
            RuleStyle::ThinRectangle => self
                .page
                .fill_box(Area::new(left, y, width, 0.7), Color::BLACK),
            RuleStyle::Dashes => {
                for index in 0..(width / 4.0) as u32 {
                    self.page
                        .draw_rule(left + 4.0 * f64::from(index), y, 2.0, Color::BLACK);
                }
            }
        }
    }
}

/// Returns the length of the blank, border or text at the start of `text`.
fn measure_item(text: &str) -> usize {
    let find_end = |is_part: fn(char) -> bool| {
        text.find(|character| !is_part(character))
            .unwrap_or(text.len())
    };
    match text.as_bytes()[0] {
        b'|' => 1,
        b'+' => find_end(|character| "+-".contains(character)),
        b'{' | b'<' => text.find(['}', '>']).unwrap() + 1,
        b'_' | b'^' => {
            let end = find_end(|character| {
                character.is_ascii_alphanumeric() || "_^:?*~!@".contains(character)
            });
            text[..end].rfind(['_', '^']).unwrap() + 1
        }
        _ => {
            let end = find_end(|character| !"_^{<|".contains(character));
            text[..end].split("  ").next().unwrap().trim_end().len()
        }
    }
}
