//! Drawing operations. Coordinates are in points from the top left of the page.

use super::Font;

pub const PAGE_WIDTH: f64 = 612.0;
pub const PAGE_HEIGHT: f64 = 792.0;

const STROKE_WIDTH: f64 = 0.6;
const LINE_HEIGHT_EM: f64 = 1.38;
/// The distance of the control points of a cubic Bézier quarter circle, as a fraction of the radius.
const CIRCLE_CONTROL_RATIO: f64 = 0.5523;

/// A colour as `0xRRGGBB`.
#[derive(Clone, Copy, Debug)]
pub struct Color(pub u32);

impl Color {
    pub const BLACK: Self = Self(0x000000);

    fn format_operands(self) -> String {
        let [_, red, green, blue] = self.0.to_be_bytes().map(|byte| f64::from(byte) / 255.0);
        format!("{red:.3} {green:.3} {blue:.3}")
    }
}

#[derive(Clone, Copy, Debug)]
pub struct TextStyle {
    pub font: Font,
    pub size: f64,
    pub color: Color,
}

impl TextStyle {
    pub const fn new(font: Font, size: f64, color: Color) -> Self {
        Self { font, size, color }
    }

    /// Returns the width of `text` in points. Panics unless `text` is printable ASCII.
    pub fn measure_text(self, text: &str) -> f64 {
        self.font.measure_text(text) * self.size
    }

    pub fn get_line_height(self) -> f64 {
        self.size * LINE_HEIGHT_EM
    }

    fn wrap_text(self, text: &str, width: f64) -> Vec<String> {
        let mut lines: Vec<String> = Vec::new();
        for word in text.split_whitespace() {
            match lines.last_mut() {
                Some(line) if self.measure_text(&format!("{line} {word}")) <= width => {
                    line.push(' ');
                    line.push_str(word);
                }
                _ => lines.push(word.to_owned()),
            }
        }
        lines
    }

    /// Returns the height that `FormPage::draw_paragraph` uses for `text`.
    pub fn measure_paragraph(self, text: &str, width: f64) -> f64 {
        self.wrap_text(text, width).len() as f64 * self.get_line_height()
    }
}

#[derive(Clone, Copy, Debug)]
pub struct Area {
    pub left: f64,
    pub top: f64,
    pub width: f64,
    pub height: f64,
}

impl Area {
    pub const fn new(left: f64, top: f64, width: f64, height: f64) -> Self {
        Self {
            left,
            top,
            width,
            height,
        }
    }

    fn format_path(self) -> String {
        let Self {
            left,
            top,
            width,
            height,
        } = self;
        let bottom = PAGE_HEIGHT - top - height;
        format!("{left:.2} {bottom:.2} {width:.2} {height:.2} re")
    }
}

#[derive(Clone, Debug, Default)]
pub struct FormPage {
    operations: Vec<String>,
}

impl FormPage {
    /// Draws one line of printable ASCII and returns its right edge.
    pub fn draw_text(&mut self, text: &str, left: f64, baseline: f64, style: TextStyle) -> f64 {
        let escaped_text = text
            .replace('\\', "\\\\")
            .replace('(', "\\(")
            .replace(')', "\\)");
        self.operations.push(format!(
            "BT {} rg /{} {:.2} Tf {left:.2} {:.2} Td ({escaped_text}) Tj ET",
            style.color.format_operands(),
            style.font.get_postscript_name(),
            style.size,
            PAGE_HEIGHT - baseline,
        ));
        left + style.measure_text(text)
    }

    /// Draws `text` wrapped to `width` and returns the baseline of the line that would follow it.
    pub fn draw_paragraph(
        &mut self,
        text: &str,
        left: f64,
        first_baseline: f64,
        width: f64,
        style: TextStyle,
    ) -> f64 {
        let mut baseline = first_baseline;
        for line in style.wrap_text(text, width) {
            self.draw_text(&line, left, baseline, style);
            baseline += style.get_line_height();
        }
        baseline
    }

    /// Draws a horizontal line.
    pub fn draw_rule(&mut self, left: f64, y: f64, width: f64, color: Color) {
        self.draw_polyline(&[(left, y), (left + width, y)], color);
    }

    pub fn draw_polyline(&mut self, points: &[(f64, f64)], color: Color) {
        let segments: Vec<String> = points
            .iter()
            .enumerate()
            .map(|(index, (x, y))| {
                let operator = if index == 0 { 'm' } else { 'l' };
                format!("{x:.2} {:.2} {operator}", PAGE_HEIGHT - y)
            })
            .collect();
        self.stroke_path(&segments.join(" "), color);
    }

    pub fn draw_box(&mut self, area: Area, color: Color) {
        self.stroke_path(&area.format_path(), color);
    }

    pub fn fill_box(&mut self, area: Area, color: Color) {
        self.operations.push(format!(
            "{} rg {} f",
            color.format_operands(),
            area.format_path()
        ));
    }

    pub fn draw_oval(&mut self, area: Area, color: Color) {
        let format_point = |x: f64, y: f64| -> String {
            format!(
                "{:.2} {:.2}",
                area.left + (1.0 + x) * area.width / 2.0,
                PAGE_HEIGHT - area.top - (1.0 + y) * area.height / 2.0
            )
        };
        let ratio = CIRCLE_CONTROL_RATIO;
        let quarters = [(1.0, 0.0), (0.0, 1.0), (-1.0, 0.0), (0.0, -1.0)].map(|(x, y)| {
            format!(
                "{} {} {} c",
                format_point(x - ratio * y, y + ratio * x),
                format_point(ratio * x - y, ratio * y + x),
                format_point(-y, x)
            )
        });
        let path = format!("{} m {} h", format_point(1.0, 0.0), quarters.join(" "));
        self.stroke_path(&path, color);
    }

    fn stroke_path(&mut self, path: &str, color: Color) {
        self.operations.push(format!(
            "{} RG {STROKE_WIDTH} w {path} S",
            color.format_operands()
        ));
    }

    pub(super) fn into_content(self) -> Vec<u8> {
        self.operations.join("\n").into_bytes()
    }
}
