//! A hayro device that records glyphs and shapes instead of painting them.

use hayro::hayro_interpret::font::{Glyph, GlyphRun};
use hayro::hayro_interpret::hayro_cmap::BfString;
use hayro::hayro_interpret::{
    BlendMode, ClipPath, Device, DrawMode, DrawProps, Image, ImageDrawProps, Paint, SoftMask,
};
use hayro::kurbo::{self, BezPath, Shape as _};

use super::paths::classify_path;
use super::words::PageGlyph;
use super::{Bounds, Shape, ShapeKind};

const UNITS_PER_EM: f64 = 1000.0;
const DEFAULT_ADVANCE: f32 = 500.0;
/// Smaller text is a hidden marker for other software.
const MIN_FONT_SIZE: f64 = 2.5;
/// Larger text, as a fraction of the page's height, is a watermark.
const MAX_FONT_SIZE_RATIO: f64 = 0.06;
const MAX_BASELINE_SLOPE: f64 = 0.05;
const MIN_WHITE_LUMINANCE: f32 = 0.985;
/// A white rectangle is a box if this much of a darker fill shows around it.
const MIN_BORDER_WIDTH: f64 = 0.2;
/// Nobody writes on a darker fill, and a lighter graphic is a watermark.
const MIN_SHADING_LUMINANCE: f32 = 0.6;
/// Bounds the search for the fill behind a white glyph or box, which keeps it linear.
const BACKGROUND_SEARCH_DEPTH: usize = 64;
/// Each erasure scans the page, so their number is bounded too.
const MAX_ERASURE_COUNT: usize = 64;
/// A rule on the edge of its clip is still half visible.
const CLIP_TOLERANCE: f64 = 1.0;

pub struct ContentCollector {
    pub glyphs: Vec<PageGlyph>,
    pub shapes: Vec<Shape>,
    pub readable_glyph_count: usize,
    /// Glyphs that are rotated or have no Unicode value.
    pub unreadable_glyph_count: usize,
    pub outline_count: usize,
    pub image_area: f64,
    page_bounds: Bounds,
    clips: Vec<Bounds>,
    backgrounds: Vec<Bounds>,
    erasure_count: usize,
}

impl ContentCollector {
    pub fn new(page_bounds: Bounds) -> Self {
        Self {
            glyphs: Vec::new(),
            shapes: Vec::new(),
            readable_glyph_count: 0,
            unreadable_glyph_count: 0,
            outline_count: 0,
            image_area: 0.0,
            page_bounds,
            clips: Vec::new(),
            backgrounds: Vec::new(),
            erasure_count: 0,
        }
    }

    fn get_clip(&self) -> Bounds {
        self.clips.last().copied().unwrap_or(self.page_bounds)
    }

    fn clip_bounds(&self, bounds: Bounds) -> Option<Bounds> {
        let clip = self.get_clip().inflate(CLIP_TOLERANCE, CLIP_TOLERANCE);
        clip.intersects(bounds).then(|| clip.intersect(bounds))
    }

    fn has_background(&self, bounds: Bounds) -> bool {
        let mut recent_backgrounds = self.backgrounds.iter().rev().take(BACKGROUND_SEARCH_DEPTH);
        recent_backgrounds.any(|background| background.contains(bounds))
    }

    fn add_shape(&mut self, shape: Shape, luminance: f32) {
        let Some(bounds) = self.clip_bounds(shape.bounds) else {
            return;
        };
        let is_white = luminance >= MIN_WHITE_LUMINANCE;
        let is_light = luminance >= MIN_SHADING_LUMINANCE;
        let kind = match shape.kind {
            ShapeKind::ShadedBox if is_white => self
                .has_background(bounds.inflate(MIN_BORDER_WIDTH, MIN_BORDER_WIDTH))
                .then_some(ShapeKind::Box),
            _ if is_white => None,
            ShapeKind::ShadedBox if !is_light => None,
            ShapeKind::Graphic if is_light => None,
            kind => Some(kind),
        };
        if !is_white && matches!(shape.kind, ShapeKind::ShadedBox | ShapeKind::Graphic) {
            self.backgrounds.push(bounds);
        }
        self.outline_count += usize::from(kind == Some(ShapeKind::Graphic));
        self.shapes.extend(kind.map(|kind| Shape { kind, bounds }));
    }

    /// Removes what a white rectangle hides. Editors use one to delete a footer from a page.
    fn erase_area(&mut self, area: Bounds) {
        if self.erasure_count == MAX_ERASURE_COUNT || self.glyphs.is_empty() {
            return;
        }
        self.erasure_count += 1;
        self.glyphs
            .retain(|glyph| !area.contains(glyph.get_core_bounds()));
        self.shapes.retain(|shape| {
            !area
                .inflate(CLIP_TOLERANCE, -CLIP_TOLERANCE)
                .contains(shape.bounds)
        });
    }

    /// Adds one `PageGlyph` for each character of `text`, which has several for a ligature.
    fn add_glyph(&mut self, text: Option<BfString>, glyph: PageGlyph) {
        match text {
            Some(BfString::Char(character)) => self.add_character(PageGlyph { character, ..glyph }),
            Some(BfString::String(text)) => {
                let width = (glyph.right - glyph.left) / text.chars().count() as f64;
                for (index, character) in text.chars().enumerate() {
                    let left = glyph.left + index as f64 * width;
                    self.add_character(PageGlyph {
                        character,
                        left,
                        right: left + width,
                        ..glyph
                    });
                }
            }
            None => self.add_character(glyph),
        }
    }

    fn add_character(&mut self, mut glyph: PageGlyph) {
        match glyph.character {
            character if character.is_whitespace() => {}
            '\0'..='\u{1f}' | '\u{e000}'..='\u{f8ff}' | char::REPLACEMENT_CHARACTER => {
                glyph.character = char::REPLACEMENT_CHARACTER;
                self.unreadable_glyph_count += 1;
            }
            '_' | '.' => {}
            _ => self.readable_glyph_count += 1,
        }
        self.glyphs.push(glyph);
    }
}

impl<'a> Device<'a> for ContentCollector {
    fn draw_path(&mut self, path: &BezPath, props: DrawProps<'a>, draw_mode: &DrawMode) {
        let is_filled = match draw_mode {
            DrawMode::Fill(_) => true,
            DrawMode::Stroke(_) | DrawMode::FillAndStroke(..) => false,
            DrawMode::Invisible => return,
        };
        let luminance = compute_luminance(&props.paint);
        let is_eraser = props.blend_mode == BlendMode::Normal && is_opaque_white(&props.paint);
        for shape in classify_path(&(props.transform * path), is_filled) {
            if is_eraser && shape.kind == ShapeKind::ShadedBox {
                self.erase_area(shape.bounds.intersect(self.get_clip()));
            }
            self.add_shape(shape, luminance);
        }
    }

    fn draw_glyph_run(
        &mut self,
        run: &GlyphRun<'_, 'a>,
        props: DrawProps<'a>,
        draw_mode: &DrawMode,
    ) {
        if matches!(draw_mode, DrawMode::Invisible) {
            return;
        }
        let is_white = compute_luminance(&props.paint) >= MIN_WHITE_LUMINANCE;
        let font_sizes = MIN_FONT_SIZE..MAX_FONT_SIZE_RATIO * self.page_bounds.height();
        let advance_scale = estimate_advance_scale(run, &props);
        for glyph in run.glyphs() {
            let [scale_x, slope, _, scale_y, left, baseline] =
                (props.transform * glyph.transform()).as_coeffs();
            if slope.abs() >= MAX_BASELINE_SLOPE * scale_x {
                self.unreadable_glyph_count += 1;
                continue;
            }
            let font_size = scale_y.abs() * UNITS_PER_EM;
            let right = left + get_advance(glyph) * advance_scale;
            let (x, y) = (left.midpoint(right), baseline - font_size / 4.0);
            let center = Bounds::new(x, y, x, y);
            let is_visible = font_sizes.contains(&font_size)
                && self.clip_bounds(center).is_some()
                && (!is_white || self.has_background(center));
            if is_visible {
                let character = char::REPLACEMENT_CHARACTER;
                self.add_glyph(
                    glyph.as_unicode(),
                    PageGlyph {
                        character,
                        left,
                        right,
                        baseline,
                        font_size,
                    },
                );
            }
        }
    }

    fn draw_image(&mut self, image: Image<'a, '_>, props: ImageDrawProps<'a>) {
        let pixel_rect = kurbo::Rect::new(0.0, 0.0, image.width().into(), image.height().into());
        let outline = props.transform.transform_rect_bbox(pixel_rect).to_path(0.1);
        // Some producers draw rules as images that are one pixel high.
        for mut shape in classify_path(&outline, true) {
            if shape.kind == ShapeKind::ShadedBox {
                shape.kind = ShapeKind::Graphic;
                self.image_area += self.clip_bounds(shape.bounds).map_or(0.0, Bounds::area);
            }
            self.add_shape(shape, 0.0);
        }
    }

    fn push_clip_path(&mut self, clip_path: &ClipPath) {
        self.push_clip_rect(&clip_path.path.control_box());
    }

    fn push_clip_rect(&mut self, rect: &kurbo::Rect) {
        self.clips.push(self.get_clip().intersect((*rect).into()));
    }

    fn pop_clip(&mut self) {
        self.clips.pop();
    }

    fn push_transparency_group(
        &mut self,
        _: f32,
        _: Option<SoftMask<'a>>,
        _: BlendMode,
        _: bool,
        _: bool,
    ) {
    }

    fn pop_transparency_group(&mut self) {}
}

/// Returns the luminance of `paint` over white paper, from 0 to 1.
fn compute_luminance(paint: &Paint<'_>) -> f32 {
    let Paint::Color(color) = paint else {
        return MIN_SHADING_LUMINANCE;
    };
    let [red, green, blue, alpha] = color.to_rgba().components();
    1.0 - alpha * (1.0 - (0.299 * red + 0.587 * green + 0.114 * blue))
}

fn is_opaque_white(paint: &Paint<'_>) -> bool {
    matches!(paint, Paint::Color(color) if color.to_rgba().to_rgba8() == [u8::MAX; 4])
}

fn get_advance(glyph: &Glyph<'_>) -> f64 {
    let advance = match glyph {
        Glyph::Outline(glyph) => glyph.advance_width(),
        Glyph::Type3(glyph) => glyph.advance_width(),
    };
    advance.unwrap_or(DEFAULT_ADVANCE).into()
}

/// Returns points per unit of advance. hayro stretches each glyph of a substituted font to an
/// advance that is already correct, so the least stretched glyph has the run's true scale.
fn estimate_advance_scale(run: &GlyphRun<'_, '_>, props: &DrawProps<'_>) -> f64 {
    run.glyphs()
        .iter()
        .map(|glyph| {
            let [scale_x, _, _, scale_y, ..] = (props.transform * glyph.transform()).as_coeffs();
            (scale_x, (scale_x - scale_y.abs()).abs())
        })
        .min_by(|(_, first), (_, second)| first.total_cmp(second))
        .map_or(0.0, |(scale_x, _)| scale_x)
}
