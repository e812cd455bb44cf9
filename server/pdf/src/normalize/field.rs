//! The value of a form field, and whether its stored appearance shows that value.

use itertools::Itertools;
use lopdf::Object;

use super::appearance::Appearance;
use super::node::{Node, has_area};
use super::page::PageFrame;
use super::style::read_rich_text;
use crate::{Widget, WidgetKind};

pub(super) const MULTILINE_FLAG: i64 = 1 << 12;
const PASSWORD_FLAG: i64 = 1 << 13;
pub(super) const RADIO_FLAG: i64 = 1 << 15;
pub(super) const PUSH_BUTTON_FLAG: i64 = 1 << 16;
pub(super) const COMBO_FLAG: i64 = 1 << 17;
pub(super) const COMB_FLAG: i64 = 1 << 24;

const OFF_STATE: &[u8] = b"Off";

/// A widget annotation, with the attributes that it inherits from its field.
#[derive(Clone, Copy)]
pub(super) struct Field<'a> {
    pub widget: Node<'a>,
    pub kind: WidgetKind,
}

impl<'a> Field<'a> {
    /// Returns `None` if `annotation` is not a widget.
    pub(super) fn new(annotation: Node<'a>) -> Option<Self> {
        let kind = match annotation.get_inherited("FT", Node::get_name) {
            Some(b"Sig") => WidgetKind::Signature,
            Some(b"Btn") => WidgetKind::Button,
            Some(b"Ch") => WidgetKind::Choice,
            None if annotation.get_name("Subtype") != Some(b"Widget") => return None,
            _ => WidgetKind::Text,
        };
        Some(Self {
            widget: annotation,
            kind,
        })
    }

    pub(super) fn to_widget(self, page: u32, frame: PageFrame) -> Option<Widget> {
        let rect = self.widget.get_rect("Rect")?;
        has_area(&rect.intersect(frame.crop_box)).then(|| Widget {
            page,
            rect: frame.convert_to_fractions(rect),
            kind: self.kind,
            is_filled: match self.kind {
                WidgetKind::Signature => self.get_value().is_some(),
                WidgetKind::Button => self.is_checked(),
                WidgetKind::Text | WidgetKind::Choice => !self.read_text().trim().is_empty(),
            },
        })
    }

    pub(super) fn has_flag(self, mask: i64) -> bool {
        self.widget
            .get_inherited("Ff", Node::get_integer)
            .unwrap_or(0)
            & mask
            != 0
    }

    /// Returns the stored appearance, unless it could hide or misstate the stored value.
    pub(super) fn find_current_appearance(self) -> Option<Appearance<'a>> {
        if self.kind == WidgetKind::Button {
            return Appearance::find(self.widget, Some(self.get_button_state()));
        }
        let appearance = Appearance::find(self.widget, self.widget.get_name("AS"))?;
        if self.kind == WidgetKind::Signature {
            return Some(appearance);
        }
        let may_be_stale = self.needs_appearances() && self.get_value().is_some();
        (!may_be_stale && appearance.can_show_value(&self.read_text())).then_some(appearance)
    }

    pub(super) fn is_checked(self) -> bool {
        let state = self.get_button_state();
        is_on_state(state) && self.is_known_state(state)
    }

    /// Returns the text that a text or choice field displays.
    pub(super) fn read_text(self) -> String {
        let values = match self.get_value() {
            Some(Object::Array(values)) => values.as_slice(),
            Some(value) => std::slice::from_ref(value),
            None => {
                return self
                    .widget
                    .get_inherited("RV", read_rich_text)
                    .unwrap_or_default();
            }
        };
        let text = values
            .iter()
            .filter_map(|value| self.widget.resolve_text(value))
            .map(|value| self.find_option_label(&value).unwrap_or(value))
            .join("\n");
        if self.kind == WidgetKind::Text && self.has_flag(PASSWORD_FLAG) {
            return "*".repeat(text.chars().count());
        }
        self.find_formatted_number(&text).unwrap_or(text)
    }

    fn get_value(self) -> Option<&'a Object> {
        self.widget.get_inherited("V", Node::get)
    }

    fn needs_appearances(self) -> bool {
        self.widget
            .get_acro_form()
            .is_some_and(|form| form.is_true("NeedAppearances"))
    }

    /// A choice field stores an export value, which `/Opt` pairs with the label that people see.
    fn find_option_label(self, value: &str) -> Option<String> {
        let options = self
            .widget
            .get_inherited("Opt", Node::get)?
            .as_array()
            .ok()?;
        options.iter().find_map(|option| {
            let [export, label] = self
                .widget
                .resolve_object(option)?
                .as_array()
                .ok()?
                .first_chunk()?;
            (self.widget.resolve_text(export)? == value).then(|| self.widget.resolve_text(label))?
        })
    }

    /// A script can display the value 512000 as "$512,000.00". Scripts do not run here, so the
    /// stored appearance supplies the format as long as it shows the same number.
    fn find_formatted_number(self, value: &str) -> Option<String> {
        self.widget.get_inherited("AA", Node::get_node)?.get("F")?;
        let shown = Appearance::find(self.widget, None)?.read_shown_text();
        let digits = shown.replace(['$', ',', ' '], "");
        (digits.parse::<f64>().ok()? == value.parse::<f64>().ok()?).then_some(shown)
    }

    /// Viewers follow `/AS`. The value overrides it where `/AS` may be stale, provided that the
    /// value identifies this widget and not merely some widget of its group.
    fn get_button_state(self) -> &'a [u8] {
        let shown_state = self.widget.get_name("AS");
        let has_on_state = !self.list_on_states().is_empty();
        let is_in_group = self.widget.get("T").is_none()
            && self
                .widget
                .get_node("Parent")
                .is_some_and(|field| field.get_items("Kids").len() > 1);
        let may_be_stale = self.needs_appearances() || shown_state.is_none() || !has_on_state;
        self.widget
            .get_inherited("V", Node::get_name)
            .filter(|_| may_be_stale && (has_on_state || !is_in_group))
            .filter(|value| is_in_group || self.is_known_state(value))
            .or(shown_state)
            .unwrap_or(OFF_STATE)
    }

    fn is_known_state(self, state: &[u8]) -> bool {
        let on_states = self.list_on_states();
        !is_on_state(state) || on_states.is_empty() || on_states.contains(&state)
    }

    fn list_on_states(self) -> Vec<&'a [u8]> {
        match self
            .widget
            .get_node("AP")
            .and_then(|appearances| appearances.get("N"))
        {
            Some(Object::Dictionary(states)) => states
                .iter()
                .map(|(state, _)| state.as_slice())
                .filter(|state| is_on_state(state))
                .collect(),
            _ => Vec::new(),
        }
    }
}

fn is_on_state(state: &[u8]) -> bool {
    !state.is_empty() && !state.eq_ignore_ascii_case(OFF_STATE)
}
