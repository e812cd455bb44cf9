use super::Bounds;

/// Pieces whose centre lines are this close are collinear.
const MAX_OFFSET: f64 = 1.3;
const MAX_JOINT_GAP: f64 = 1.3;
const MAX_DASH_LENGTH: f64 = 8.0;
const MAX_DASH_GAP: f64 = 4.5;

/// Joins horizontal `pieces` that touch, overlap or form a dashed line. The results have no height.
pub fn merge_rules(mut pieces: Vec<Bounds>) -> Vec<Bounds> {
    pieces.sort_by(|first, second| first.center_y().total_cmp(&second.center_y()));
    let mut rules = Vec::new();
    for row in pieces.chunk_by_mut(|upper, lower| lower.center_y() - upper.center_y() <= MAX_OFFSET)
    {
        row.sort_by(|first, second| first.left.total_cmp(&second.left));
        rules.extend(merge_row(row));
    }
    rules
}

fn merge_row(pieces: &[Bounds]) -> Vec<Bounds> {
    let mut rules: Vec<Bounds> = Vec::new();
    let mut follows_dash = false;
    for piece in pieces {
        let is_dash = piece.width() <= MAX_DASH_LENGTH;
        let max_gap = if is_dash && follows_dash {
            MAX_DASH_GAP
        } else {
            MAX_JOINT_GAP
        };
        let y = piece.center_y();
        match rules.last_mut() {
            Some(rule)
                if piece.left - rule.right <= max_gap
                    && (rule.top - y).abs() <= 2.0 * MAX_OFFSET =>
            {
                rule.right = rule.right.max(piece.right);
            }
            _ => rules.push(Bounds::new(piece.left, y, piece.right, y)),
        }
        follows_dash = is_dash;
    }
    rules
}
