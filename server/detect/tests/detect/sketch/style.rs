use curbsign_samples::form::{Color, Font, TextStyle};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};

#[derive(Clone, Copy, Debug)]
pub enum RuleStyle {
    Stroke,
    ThinRectangle,
    Underscores,
    DotLeader,
    Dashes,
}

#[derive(Debug)]
pub struct SketchStyle {
    pub text: TextStyle,
    pub is_upper_case: bool,
    pub line_height: f64,
    pub rule: RuleStyle,
    pub has_shaded_boxes: bool,
}

impl SketchStyle {
    pub fn generate(seed: u64) -> Self {
        use RuleStyle::*;
        let mut rng = StdRng::seed_from_u64(seed);
        let is_upper_case = rng.random_bool(0.3);
        // The largest size at which text still fits the columns of a sketch.
        let max_size = if is_upper_case { 7.5 } else { 10.0 };
        let size: f64 = rng.random_range(6.5..max_size);
        Self {
            text: TextStyle::new(*Font::ALL.choose(&mut rng).unwrap(), size, Color::BLACK),
            is_upper_case,
            line_height: (size + rng.random_range(2.0..6.5)).max(10.5),
            rule: *[Stroke, ThinRectangle, Underscores, DotLeader, Dashes]
                .choose(&mut rng)
                .unwrap(),
            has_shaded_boxes: rng.random_bool(0.5),
        }
    }
}
