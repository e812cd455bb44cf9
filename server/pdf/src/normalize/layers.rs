//! Optional content: decides once what is visible, so that every viewer and printer agrees.

use std::collections::{HashMap, HashSet};

use lopdf::{Document, Object, ObjectId};

use super::node::Node;
use crate::structure::{HIDDEN_LAYER_ID, VISIBLE_LAYER_ID};

const MAX_EXPRESSION_DEPTH: u32 = 8;

/// The state of an upload's optional content groups when it is opened on a screen.
pub(super) struct Layers {
    hidden_group_ids: HashSet<ObjectId>,
}

impl Layers {
    pub(super) fn read(source: &Document) -> Self {
        Self {
            hidden_group_ids: list_hidden_groups(source).unwrap_or_default(),
        }
    }

    /// Evaluates the `/OC` entry of `annotation`.
    pub(super) fn is_annotation_visible(&self, annotation: Node<'_>) -> bool {
        match (annotation.get_node("OC"), annotation.get_raw("OC")) {
            (Some(node), _) if is_membership(node) => self.is_membership_visible(node),
            (_, Some(group)) => self.is_group_visible(group),
            (_, None) => true,
        }
    }

    /// Maps each group and membership dictionary of `source` to the fixed layer that replaces it.
    pub(super) fn map_to_fixed_layers(&self, source: &Document) -> HashMap<ObjectId, ObjectId> {
        let map_object = |(&id, object): (&ObjectId, &Object)| -> Option<(ObjectId, ObjectId)> {
            let node = Node::new(source, object)?;
            let is_visible = match node.get_name("Type")? {
                b"OCG" => !self.hidden_group_ids.contains(&id),
                b"OCMD" => self.is_membership_visible(node),
                _ => return None,
            };
            Some((
                id,
                if is_visible {
                    VISIBLE_LAYER_ID
                } else {
                    HIDDEN_LAYER_ID
                },
            ))
        };
        source.objects.iter().filter_map(map_object).collect()
    }

    fn is_group_visible(&self, group: &Object) -> bool {
        !group
            .as_reference()
            .is_ok_and(|id| self.hidden_group_ids.contains(&id))
    }

    fn is_membership_visible(&self, membership: Node<'_>) -> bool {
        if let Some(expression) = membership.get("VE") {
            return self.evaluate_expression(membership, expression, 0);
        }
        let groups = match membership.get("OCGs") {
            Some(Object::Array(groups)) => groups.iter().collect(),
            _ => Vec::from_iter(membership.get_raw("OCGs")),
        };
        let states: Vec<bool> = groups
            .into_iter()
            .filter(|group| membership.resolve_node(group).is_some())
            .map(|group| self.is_group_visible(group))
            .collect();
        states.is_empty()
            || match membership.get_name("P") {
                Some(b"AllOn") => !states.contains(&false),
                Some(b"AnyOff") => states.contains(&false),
                Some(b"AllOff") => !states.contains(&true),
                _ => states.contains(&true),
            }
    }

    fn evaluate_expression<'a>(&self, owner: Node<'a>, expression: &'a Object, depth: u32) -> bool {
        let Some(Object::Array(items)) = owner.resolve_object(expression) else {
            return self.is_group_visible(expression);
        };
        let Some((operator, operands)) =
            items.split_first().filter(|_| depth < MAX_EXPRESSION_DEPTH)
        else {
            return true;
        };
        let mut states = operands
            .iter()
            .map(|operand| self.evaluate_expression(owner, operand, depth + 1));
        match operator.as_name() {
            Ok(b"And") => states.all(|is_visible| is_visible),
            Ok(b"Not") => !states.any(|is_visible| is_visible),
            _ => states.any(|is_visible| is_visible),
        }
    }
}

fn is_membership(node: Node<'_>) -> bool {
    node.get_name("Type") == Some(b"OCMD")
}

fn list_hidden_groups(source: &Document) -> Option<HashSet<ObjectId>> {
    let properties = Node::from_catalog(source)?.get_node("OCProperties")?;
    let configuration = properties.get_node("D")?;
    let mut hidden_ids = read_ids(configuration, "OFF");
    if configuration.get_name("BaseState") == Some(b"OFF") {
        hidden_ids.extend(&read_ids(properties, "OCGs") - &read_ids(configuration, "ON"));
    }
    // For these groups, the state in their own /Usage overrides the configuration on a screen.
    let automatic_groups = configuration
        .get_items("AS")
        .iter()
        .filter_map(|application| configuration.resolve_node(application))
        .filter(|application| application.get_name("Event") == Some(b"View"))
        .flat_map(|application| application.get_items("OCGs"));
    for group in automatic_groups {
        match (
            group.as_reference(),
            configuration.resolve_node(group).and_then(read_view_state),
        ) {
            (Ok(id), Some(b"OFF")) => hidden_ids.insert(id),
            (Ok(id), Some(b"ON")) => hidden_ids.remove(&id),
            _ => continue,
        };
    }
    Some(hidden_ids)
}

fn read_view_state(group: Node<'_>) -> Option<&[u8]> {
    group
        .get_node("Usage")?
        .get_node("View")?
        .get_name("ViewState")
}

fn read_ids(node: Node<'_>, key: &str) -> HashSet<ObjectId> {
    node.get_items(key)
        .iter()
        .filter_map(|item| item.as_reference().ok())
        .collect()
}
