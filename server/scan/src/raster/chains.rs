//! Left-to-right grouping of boxes, for dots into leaders and glyphs into phrases.

use itertools::Itertools;

use super::PixelBox;

pub struct Chain {
    /// Never empty, and sorted by `left`.
    pub boxes: Vec<PixelBox>,
    pub bounds: PixelBox,
}

impl Chain {
    pub fn last_box(&self) -> PixelBox {
        self.boxes[self.boxes.len() - 1]
    }
}

/// Appends each box to the chain with the lowest link cost among those that end within `max_gap`
/// of it. A box that `get_link_cost` rejects for every chain starts a new one.
pub fn chain_boxes(
    boxes: impl Iterator<Item = PixelBox>,
    max_gap: i32,
    get_link_cost: impl Fn(&Chain, PixelBox) -> Option<i32>,
) -> Vec<Chain> {
    let mut closed_chains = Vec::new();
    let mut open_chains: Vec<Chain> = Vec::new();
    for bounds in boxes.sorted_by_key(|bounds| bounds.left) {
        closed_chains
            .extend(open_chains.extract_if(.., |chain| bounds.left - chain.bounds.right > max_gap));
        let best_link = open_chains
            .iter_mut()
            .filter_map(|chain| Some((get_link_cost(chain, bounds)?, chain)))
            .min_by_key(|(cost, _)| *cost);
        match best_link {
            Some((_, chain)) => {
                chain.boxes.push(bounds);
                chain.bounds = chain.bounds.union(bounds);
            }
            None => open_chains.push(Chain {
                boxes: vec![bounds],
                bounds,
            }),
        }
    }
    closed_chains.extend(open_chains);
    closed_chains
}
