//! Draws highlights, lines and shapes that have no appearance stream.

use hayro::kurbo::{Affine, BezPath, Cap, Ellipse, Line, Point, Rect, Shape, Stroke, Vec2};

use super::node::Node;
use super::style::{read_border, read_paint};
use crate::drawing::{Color, Drawing, create_polygon, create_polyline, flip_vertically};

const DEFAULT_HIGHLIGHT_COLOR: Color = Color::from_hex(0xffe633);

/// Heights and widths of text markup lines, as shares of the height of the marked text.
const STRIKE_OUT_POSITION: f64 = 0.5;
const UNDERLINE_POSITION: f64 = 0.07;
const TEXT_LINE_WIDTH_RATIO: f64 = 0.08;

/// The length of an arrowhead in line widths, and the angle of its sides in radians.
const ARROWHEAD_LENGTH_RATIO: f64 = 6.0;
const ARROWHEAD_ANGLE: f64 = std::f64::consts::FRAC_PI_6;

/// Draws a markup that is defined by points on the page, on a drawing that covers `media_box`.
/// Returns `None` for other subtypes.
pub(super) fn draw_geometric_markup(annotation: Node<'_>, media_box: Rect) -> Option<Drawing> {
    let mut painter = ShapePainter {
        annotation,
        drawing: Drawing::new(media_box.size()),
    };
    match annotation.get_name("Subtype")? {
        b"Highlight" => painter.draw_highlight(),
        b"StrikeOut" => painter.draw_text_lines(STRIKE_OUT_POSITION),
        b"Underline" | b"Squiggly" => painter.draw_text_lines(UNDERLINE_POSITION),
        b"Ink" => painter.draw_ink_strokes(),
        b"Line" => painter.draw_open_path("L"),
        b"PolyLine" => painter.draw_open_path("Vertices"),
        b"Polygon" => painter.draw_closed_shape(create_polygon(painter.read_points("Vertices"))),
        b"Square" => painter.draw_closed_shape(painter.read_inner_rect()?),
        b"Circle" => painter.draw_closed_shape(Ellipse::from_rect(painter.read_inner_rect()?)),
        b"Redact" => painter.draw_outline(painter.read_inner_rect()?),
        b"Link" if annotation.get("C").is_some() => {
            painter.draw_outline(painter.read_inner_rect()?)
        }
        _ => return None,
    }
    let mut drawing = Drawing::new(media_box.size());
    drawing.append_drawing(painter.drawing, map_user_space(media_box));
    Some(drawing)
}

/// Draws in the page's user space.
struct ShapePainter<'a> {
    annotation: Node<'a>,
    drawing: Drawing,
}

impl ShapePainter<'_> {
    fn draw_highlight(&mut self) {
        let color = read_paint(self.annotation, "C").unwrap_or(DEFAULT_HIGHLIGHT_COLOR);
        for (top, bottom) in self.read_quadrilaterals() {
            self.drawing.fill_shape(
                create_polygon([top.p0, top.p1, bottom.p1, bottom.p0]),
                color,
            );
        }
    }

    /// `position` runs from 0 at the bottom of the marked text to 1 at its top.
    fn draw_text_lines(&mut self, position: f64) {
        for (top, bottom) in self.read_quadrilaterals() {
            let line = Line::new(
                bottom.p0.lerp(top.p0, position),
                bottom.p1.lerp(top.p1, position),
            );
            let stroke = Stroke::new(top.p0.distance(bottom.p0) * TEXT_LINE_WIDTH_RATIO);
            self.drawing
                .stroke_shape(line, stroke.with_caps(Cap::Butt), self.read_line_color());
        }
    }

    fn draw_ink_strokes(&mut self) {
        let stroke = read_border(self.annotation).unwrap_or_default();
        for coordinates in self.annotation.get_items("InkList") {
            let points = convert_to_points(self.annotation.resolve_numbers(coordinates));
            // Repeating the last point makes a stroke of one point a dot.
            let path = create_polyline(points.iter().chain(points.last()).copied());
            self.drawing
                .stroke_shape(path, stroke.clone(), self.read_line_color());
        }
    }

    fn draw_open_path(&mut self, points_key: &str) {
        let points = self.read_points(points_key);
        let stroke = read_border(self.annotation).unwrap_or_default();
        let mut path = create_polyline(points.iter().copied());
        let start = points.first_chunk().map(|&[tip, tail]| (tip, tail));
        let end = points.last_chunk().map(|&[tail, tip]| (tip, tail));
        for (ending, (tip, tail)) in self
            .annotation
            .get_items("LE")
            .iter()
            .zip(start.into_iter().chain(end))
        {
            if ending.as_name().is_ok_and(|name| name.ends_with(b"Arrow")) {
                path.extend(create_arrowhead(
                    tip,
                    tail,
                    stroke.width * ARROWHEAD_LENGTH_RATIO,
                ));
            }
        }
        self.drawing
            .stroke_shape(path, stroke, self.read_line_color());
    }

    fn draw_closed_shape(&mut self, shape: impl Shape) {
        if let Some(interior) = read_paint(self.annotation, "IC") {
            self.drawing.fill_shape(&shape, interior);
        }
        self.draw_outline(shape);
    }

    fn draw_outline(&mut self, shape: impl Shape) {
        let is_transparent = self
            .annotation
            .get_numbers("C")
            .is_some_and(|color| color.is_empty());
        if let Some(stroke) = read_border(self.annotation).filter(|_| !is_transparent) {
            self.drawing
                .stroke_shape(shape, stroke, self.read_line_color());
        }
    }

    fn read_line_color(&self) -> Color {
        read_paint(self.annotation, "C").unwrap_or(Color::BLACK)
    }

    fn read_points(&self, key: &str) -> Vec<Point> {
        convert_to_points(self.annotation.get_numbers(key))
    }

    fn read_inner_rect(&self) -> Option<Rect> {
        let border_width = read_border(self.annotation).map_or(0.0, |stroke| stroke.width);
        Some(self.annotation.get_rect("Rect")?.inset(-border_width / 2.0))
    }

    /// Returns the top and bottom edge of each marked line of text, both in reading direction.
    fn read_quadrilaterals(&self) -> Vec<(Line, Line)> {
        let mut points = self.read_points("QuadPoints");
        if let Some(Rect { x0, y0, x1, y1 }) = self.annotation.get_rect("Rect")
            && points.is_empty()
        {
            points.extend([(x0, y1), (x1, y1), (x0, y0), (x1, y0)].map(Point::from));
        }
        let order_edges = |&[first, second, third, fourth]: &[Point; 4]| -> (Line, Line) {
            // Acrobat lists the top edge and then the bottom edge. The standard goes around.
            if (second - first).dot(fourth - third) >= 0.0 {
                (Line::new(first, second), Line::new(third, fourth))
            } else {
                (Line::new(fourth, third), Line::new(first, second))
            }
        };
        points.as_chunks().0.iter().map(order_edges).collect()
    }
}

/// Returns the transform from the page's user space to a drawing that covers `rect`.
pub(super) fn map_user_space(rect: Rect) -> Affine {
    flip_vertically(rect.height()).pre_translate(-rect.origin().to_vec2())
}

pub(super) fn convert_to_points(coordinates: Option<Vec<f64>>) -> Vec<Point> {
    let coordinates = coordinates.unwrap_or_default();
    coordinates
        .as_chunks()
        .0
        .iter()
        .map(|&[x, y]| Point::new(x, y))
        .collect()
}

fn create_arrowhead(tip: Point, tail: Point, length: f64) -> BezPath {
    let direction = (tail - tip).atan2();
    let [left, right] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE]
        .map(|angle| tip + Vec2::from_angle(direction + angle) * length);
    create_polyline([left, tip, right])
}
