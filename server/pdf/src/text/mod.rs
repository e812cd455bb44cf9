//! Text in any script, shaped, wrapped and scaled to fit a box.

mod fonts;

use std::ops::Range;

use hayro::kurbo::{Point, Size};
use krilla::text::{GlyphId, KrillaGlyph};
use parley::{BreakReason, Cluster, FontData, FontWeight, Layout, Run};

use fonts::{SHAPING_FONT_SIZE, shape_text};
pub(crate) use fonts::{find_font, get_embeddable_font};

use crate::drawing::Color;

/// Half of Inter's ascent minus its descent: the baseline's distance below the middle of a line.
const BASELINE_BELOW_MIDDLE_EM: f64 = 0.364;

/// Below this size, wrapping a value is easier to read than shrinking it further.
const MIN_UNWRAPPED_FONT_SIZE: f64 = 7.0;

/// A word, such as a price or an address, shrinks to this share of its size before it is split.
const WORD_SPLITTING_SIZE_RATIO: f64 = 0.6;

const MIN_FONT_SIZE: f64 = 0.01;
const FONT_SIZE_SEARCH_STEPS: u32 = 10;

#[derive(Clone, Copy, Debug)]
pub(crate) enum Alignment {
    Left,
    Center,
    Right,
}

impl Alignment {
    /// Returns the part of the unused width `slack` that lies left of the text.
    pub(crate) fn compute_offset(self, slack: f64) -> f64 {
        match self {
            Self::Left => 0.0,
            Self::Center => slack / 2.0,
            Self::Right => slack,
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub(crate) struct TextStyle {
    /// The preferred size in points. Fitting only ever reduces it.
    pub font_size: f64,
    pub weight: FontWeight,
    pub line_height_em: f64,
    pub alignment: Alignment,
    pub color: Color,
}

impl TextStyle {
    pub(crate) const fn new(font_size: f64, color: Color) -> Self {
        Self {
            font_size,
            weight: FontWeight::NORMAL,
            line_height_em: 1.2,
            alignment: Alignment::Left,
            color,
        }
    }

    pub(crate) const fn with_semibold(self) -> Self {
        Self {
            weight: FontWeight::SEMI_BOLD,
            ..self
        }
    }

    pub(crate) const fn with_line_height(self, line_height_em: f64) -> Self {
        Self {
            line_height_em,
            ..self
        }
    }

    pub(crate) const fn with_alignment(self, alignment: Alignment) -> Self {
        Self { alignment, ..self }
    }
}

pub(crate) struct GlyphRun {
    pub font: FontData,
    pub glyphs: Vec<KrillaGlyph>,
    /// The start of the baseline, from the block's top left corner.
    pub origin: Point,
}

/// Positioned text. `style.font_size` is the size at which it fits.
pub(crate) struct TextBlock {
    pub text: String,
    pub style: TextStyle,
    pub size: Size,
    pub runs: Vec<GlyphRun>,
}

/// Breaks lines only at `\n`, and shrinks the text until it fits `bounds`.
pub(crate) fn shrink_text(text: &str, style: TextStyle, bounds: impl Into<Size>) -> TextBlock {
    let mut shaped = ShapedText::new(text, style);
    let font_size = shaped.fit_unwrapped(bounds.into());
    shaped.into_block(font_size)
}

/// Wraps the text, and shrinks it only if it would still overflow `bounds`.
pub(crate) fn wrap_text(text: &str, style: TextStyle, bounds: impl Into<Size>) -> TextBlock {
    let mut shaped = ShapedText::new(text, style);
    let font_size = shaped.fit_wrapped(bounds.into());
    shaped.into_block(font_size)
}

/// Shrinks the text while it stays easy to read, and wraps it beyond that.
pub(crate) fn shrink_or_wrap_text(text: &str, style: TextStyle, bounds: Size) -> TextBlock {
    let mut shaped = ShapedText::new(text, style);
    let mut font_size = shaped.fit_unwrapped(bounds);
    if font_size < MIN_UNWRAPPED_FONT_SIZE {
        font_size = shaped.fit_wrapped(bounds);
    }
    shaped.into_block(font_size)
}

struct ShapedText {
    text: String,
    style: TextStyle,
    layout: Layout<()>,
}

impl ShapedText {
    fn new(text: &str, style: TextStyle) -> Self {
        let (text, layout) = shape_text(text, style.weight);
        Self {
            text,
            style,
            layout,
        }
    }

    /// Breaks lines at `\n` and returns the largest font size at which they fit `bounds`.
    fn fit_unwrapped(&mut self, bounds: Size) -> f64 {
        self.layout.break_all_lines(None);
        let size_em = self.measure_lines(1.0);
        (bounds.width / size_em.width)
            .min(bounds.height / size_em.height)
            .min(self.style.font_size)
            .max(MIN_FONT_SIZE)
    }

    /// Wraps lines for the largest font size at which they fit `bounds`, and returns that size.
    fn fit_wrapped(&mut self, bounds: Size) -> f64 {
        let mut overflowing_size = self.style.font_size;
        if self.try_wrap(overflowing_size, bounds) {
            return overflowing_size;
        }
        let unwrapped_size = self.fit_unwrapped(bounds);
        let mut fitting_size = unwrapped_size;
        for _ in 0..FONT_SIZE_SEARCH_STEPS {
            let candidate = fitting_size.midpoint(overflowing_size);
            if self.try_wrap(candidate, bounds) {
                fitting_size = candidate;
            } else {
                overflowing_size = candidate;
            }
        }
        if fitting_size > unwrapped_size && self.try_wrap(fitting_size, bounds) {
            fitting_size
        } else {
            self.fit_unwrapped(bounds)
        }
    }

    /// Wraps lines for `font_size` and returns whether they fit `bounds`.
    fn try_wrap(&mut self, font_size: f64, bounds: Size) -> bool {
        let max_advance = (bounds.width / font_size) as f32 * SHAPING_FONT_SIZE;
        self.layout.break_all_lines(Some(max_advance.max(0.0)));
        let size = self.measure_lines(font_size);
        let splits_readable_word = font_size > self.style.font_size * WORD_SPLITTING_SIZE_RATIO
            && self
                .layout
                .lines()
                .any(|line| line.break_reason() == BreakReason::Emergency);
        size.width <= bounds.width && size.height <= bounds.height && !splits_readable_word
    }

    fn measure_lines(&self, font_size: f64) -> Size {
        let height_em = self.layout.len() as f64 * self.style.line_height_em;
        Size::new(convert_to_em(self.layout.width()), height_em) * font_size
    }

    fn into_block(self, font_size: f64) -> TextBlock {
        let mut runs = Vec::new();
        for (index, line) in self.layout.lines().enumerate() {
            let metrics = line.metrics();
            let slack = self.layout.width() - (metrics.advance - metrics.hanging_advance);
            let mut x_em = self.style.alignment.compute_offset(convert_to_em(slack));
            if self.layout.is_rtl() {
                x_em -= convert_to_em(metrics.hanging_advance);
            }
            let y_em = (index as f64 + 0.5) * self.style.line_height_em + BASELINE_BELOW_MIDDLE_EM;
            for run in line.runs() {
                runs.push(GlyphRun {
                    font: run.font().clone(),
                    glyphs: collect_glyphs(&run),
                    origin: Point::new(x_em * font_size, y_em * font_size),
                });
                x_em += convert_to_em(run.advance());
            }
        }
        runs.retain(|run| !run.glyphs.is_empty());
        TextBlock {
            size: self.measure_lines(font_size),
            style: TextStyle {
                font_size,
                ..self.style
            },
            text: self.text,
            runs,
        }
    }
}

fn convert_to_em(length: f32) -> f64 {
    f64::from(length / SHAPING_FONT_SIZE)
}

/// Returns the glyphs of `run` from left to right, each with the whole text that it stands for,
/// which is what makes a ligature extractable.
fn collect_glyphs(run: &Run<'_, ()>) -> Vec<KrillaGlyph> {
    let mut ligatures: Vec<(Cluster<'_, ()>, Range<usize>)> = Vec::new();
    for cluster in run
        .clusters()
        .filter(|cluster| !cluster.is_hard_line_break())
    {
        match ligatures.last_mut() {
            Some((_, range)) if cluster.is_ligature_continuation() => {
                range.end = cluster.text_range().end;
            }
            _ => ligatures.push((cluster, cluster.text_range())),
        }
    }
    if run.is_rtl() {
        ligatures.reverse();
    }
    let mut glyphs = Vec::with_capacity(ligatures.len());
    for (cluster, text_range) in ligatures {
        glyphs.extend(cluster.glyphs().map(|glyph| KrillaGlyph {
            glyph_id: GlyphId::new(glyph.id),
            text_range: text_range.clone(),
            x_advance: glyph.advance / SHAPING_FONT_SIZE,
            x_offset: glyph.x / SHAPING_FONT_SIZE,
            y_offset: -glyph.y / SHAPING_FONT_SIZE,
            y_advance: 0.0,
            location: None,
        }));
    }
    glyphs
}
