//! Straightens the text lines that perspective correction leaves sloped or bent: on a curled page,
//! or when the paper's edges are not visible.

use itertools::Itertools;

use super::Point;

/// The slope of the lines is a polynomial that is cubic in x and quadratic in y.
const X_TERM_COUNT: usize = 4;
const Y_TERM_COUNT: usize = 3;
const TERM_COUNT: usize = X_TERM_COUNT * Y_TERM_COUNT;
/// Ridge regularization, which keeps a page with few samples flat.
const RIDGE_WEIGHT: f32 = 0.15;
/// Each round of reweighting halves the weight of a sample whose slope is this far from the fit.
const RESIDUAL_SCALES: [f32; 5] = [0.05, 0.02, 0.01, 0.006, 0.006];
const SWEEPS_PER_ROUND: usize = 20;

type Terms = [f32; TERM_COUNT];

pub struct SlopeSample {
    /// From -1 to 1 across the page, on both axes.
    pub position: Point,
    pub slope: f32,
    pub weight: f32,
}

pub struct Curl {
    coefficients: Terms,
}

impl Curl {
    /// Fits by iteratively reweighted least squares, so that logos and handwriting are ignored.
    pub fn fit(samples: &[SlopeSample]) -> Self {
        let mut coefficients = [0.0; TERM_COUNT];
        let mut rows = samples.iter().map(FitRow::new).collect_vec();
        for scale in RESIDUAL_SCALES {
            for (row, sample) in rows.iter_mut().zip(samples) {
                row.weight = sample.weight / (1.0 + (row.residual / scale).powi(4));
            }
            for index in (0..TERM_COUNT).cycle().take(TERM_COUNT * SWEEPS_PER_ROUND) {
                coefficients[index] += descend_coordinate(&mut rows, index, coefficients[index]);
            }
        }
        Self { coefficients }
    }

    /// Returns how far a text line at `x`, `y` (each from -1 to 1) is below its straightened
    /// position, in half page widths: the integral of the slope over `x`.
    pub fn get_displacement(&self, (x, y): Point) -> f32 {
        let integrals = [
            x,
            x.powi(2) / 2.0,
            (x.powi(3) - x) / 2.0,
            (5.0 * x.powi(4) - 6.0 * x.powi(2)) / 8.0,
        ];
        let terms = multiply_bases(integrals, y);
        terms
            .iter()
            .zip(self.coefficients)
            .map(|(term, coefficient)| term * coefficient)
            .sum()
    }
}

struct FitRow {
    terms: Terms,
    residual: f32,
    weight: f32,
}

impl FitRow {
    fn new(sample: &SlopeSample) -> Self {
        let (x, y) = sample.position;
        Self {
            terms: multiply_bases(evaluate_legendre(x), y),
            residual: sample.slope,
            weight: sample.weight,
        }
    }
}

/// Returns the best change of the coefficient at `index`, and applies it to the residuals.
fn descend_coordinate(rows: &mut [FitRow], index: usize, coefficient: f32) -> f32 {
    let gradient: f32 = rows
        .iter()
        .map(|row| row.weight * row.terms[index] * row.residual)
        .sum();
    let curvature: f32 = rows
        .iter()
        .map(|row| row.weight * row.terms[index].powi(2))
        .sum();
    let change = (gradient - RIDGE_WEIGHT * coefficient) / (curvature + RIDGE_WEIGHT);
    for row in rows {
        row.residual -= change * row.terms[index];
    }
    change
}

fn evaluate_legendre(t: f32) -> [f32; X_TERM_COUNT] {
    [
        1.0,
        t,
        (3.0 * t.powi(2) - 1.0) / 2.0,
        (5.0 * t.powi(3) - 3.0 * t) / 2.0,
    ]
}

fn multiply_bases(x_basis: [f32; X_TERM_COUNT], y: f32) -> Terms {
    let y_basis = evaluate_legendre(y);
    std::array::from_fn(|index| x_basis[index % X_TERM_COUNT] * y_basis[index / X_TERM_COUNT])
}
