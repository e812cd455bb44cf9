//! Font selection and shaping. Fonts are chosen once for the process, and threads shape in parallel.

use std::cell::RefCell;
use std::collections::HashMap;
use std::sync::{Arc, LazyLock, Mutex, MutexGuard, PoisonError};

use itertools::Itertools;
use parley::fontique::{Blob, FamilyId, GenericFamily};
use parley::{
    FontContext, FontData, FontFeatures, FontWeight, Layout, LayoutContext, OverflowWrap,
    StyleProperty,
};
use unicode_normalization::UnicodeNormalization;

/// Text is shaped once at this size and then scaled.
pub(super) const SHAPING_FONT_SIZE: f32 = 100.0;

/// In order of preference.
static BUNDLED_FONTS: [&[u8]; 10] = [
    include_bytes!("../../assets/fonts/Inter-Regular.ttf"),
    include_bytes!("../../assets/fonts/Inter-SemiBold.ttf"),
    include_bytes!("../../assets/fonts/NotoSansArabic-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansBengali-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansDevanagari-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansGujarati-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansGurmukhi-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansHebrew-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansTamil-Regular.ttf"),
    include_bytes!("../../assets/fonts/NotoSansThai-Regular.ttf"),
];

const SYSTEM_FONT_DIRECTORIES: [&str; 3] = [
    "/usr/share/fonts",
    "/usr/local/share/fonts",
    "/Library/Fonts",
];

/// In order of preference. Only Noto is used, because its licence allows embedding.
const SYSTEM_FAMILY_PREFIXES: [&str; 4] =
    ["Noto Color Emoji", "Noto Sans CJK SC", "Noto Sans", "Noto"];

/// Inter's contextual alternates would draw "3x4" with a multiplication sign and "->" as an arrow.
const FONT_FEATURES: &str = "'calt' 0";

static REGISTRY: LazyLock<Mutex<Registry>> = LazyLock::new(|| Mutex::new(Registry::new()));

thread_local! {
    static SHAPER: RefCell<Shaper> = RefCell::default();
}

/// One thread's copy of the registry's fonts, with its shaping caches.
#[derive(Default)]
struct Shaper {
    fonts: FontContext,
    layouts: LayoutContext<()>,
    active_family_count: usize,
}

/// Returns the text as it will be drawn, and its layout at `SHAPING_FONT_SIZE`.
pub(super) fn shape_text(text: &str, weight: FontWeight) -> (String, Layout<()>) {
    SHAPER.with_borrow_mut(|shaper| {
        let mut registry = lock_registry();
        let text = registry.prepare_text(text);
        if shaper.active_family_count != registry.active_families.len() {
            shaper.active_family_count = registry.active_families.len();
            shaper.fonts = registry.fonts.clone();
        }
        drop(registry);
        let layout = build_layout(shaper, &text, weight);
        (text, layout)
    })
}

fn build_layout(shaper: &mut Shaper, text: &str, weight: FontWeight) -> Layout<()> {
    let mut builder = shaper
        .layouts
        .ranged_builder(&mut shaper.fonts, text, 1.0, false);
    builder.push_default(GenericFamily::SansSerif);
    builder.push_default(StyleProperty::FontSize(SHAPING_FONT_SIZE));
    builder.push_default(StyleProperty::FontWeight(weight));
    builder.push_default(StyleProperty::OverflowWrap(OverflowWrap::BreakWord));
    builder.push_default(StyleProperty::FontFeatures(FontFeatures::from(
        FONT_FEATURES,
    )));
    builder.build(text)
}

pub(crate) fn get_embeddable_font(font: &FontData) -> Option<krilla::text::Font> {
    let mut registry = lock_registry();
    let entry = registry
        .embeddable_fonts
        .entry((font.data.id(), font.index));
    let embeddable = entry.or_insert_with(|| {
        let (data, _) = font.data.clone().into_raw_parts();
        krilla::text::Font::new(data.into(), font.index)
    });
    embeddable.clone()
}

/// Returns a bundled or installed font that has `character`.
pub(crate) fn find_font(character: char) -> Option<FontData> {
    let mut registry = lock_registry();
    let family_id = registry.select_family(character)?;
    let family = registry.fonts.collection.family(family_id)?;
    let font = family.default_font()?;
    Some(FontData::new(
        font.load(Some(&mut registry.fonts.source_cache))?,
        font.index(),
    ))
}

fn lock_registry() -> MutexGuard<'static, Registry> {
    REGISTRY.lock().unwrap_or_else(PoisonError::into_inner)
}

struct Registry {
    fonts: FontContext,
    /// The bundled families, then each system family that some text has needed.
    active_families: Vec<FamilyId>,
    /// `None` until a character is missing, because scanning the directories is slow.
    system_families: Option<Vec<FamilyId>>,
    families_by_character: HashMap<char, Option<FamilyId>>,
    /// Keyed by blob id and face index.
    embeddable_fonts: HashMap<(u64, u32), Option<krilla::text::Font>>,
}

impl Registry {
    fn new() -> Self {
        let mut registry = Self {
            fonts: FontContext::new(),
            active_families: Vec::new(),
            system_families: None,
            families_by_character: HashMap::new(),
            embeddable_fonts: HashMap::new(),
        };
        for data in BUNDLED_FONTS {
            let blob = Blob::new(Arc::new(data));
            for (family, _) in registry.fonts.collection.register_fonts(blob, None) {
                registry.activate_family(family);
            }
        }
        registry
    }

    /// Normalizes `text`, and writes a character that no font has as its code point.
    fn prepare_text(&mut self, text: &str) -> String {
        let mut prepared = String::with_capacity(text.len());
        for character in text.replace("\r\n", "\n").nfc() {
            match character {
                '\n' | '\r' | '\u{2028}' | '\u{2029}' => prepared.push('\n'),
                '\t' => prepared.push(' '),
                _ if character.is_control() => {}
                _ if self.can_draw(character) => prepared.push(character),
                _ => prepared += &format!("[U+{:04X}]", u32::from(character)),
            }
        }
        prepared
    }

    fn can_draw(&mut self, character: char) -> bool {
        character.is_ascii() || is_invisible(character) || self.select_family(character).is_some()
    }

    /// Returns the preferred family that has `character`, and makes it available for shaping.
    fn select_family(&mut self, character: char) -> Option<FamilyId> {
        if let Some(&family) = self.families_by_character.get(&character) {
            return family;
        }
        let family = self
            .find_family(self.active_families.clone(), character)
            .or_else(|| {
                let system_families = self.list_system_families();
                self.find_family(system_families, character)
            });
        if let Some(family) = family {
            self.activate_family(family);
        }
        self.families_by_character.insert(character, family);
        family
    }

    fn find_family(&mut self, families: Vec<FamilyId>, character: char) -> Option<FamilyId> {
        families
            .into_iter()
            .find(|&family| self.find_glyph(family, character).is_some())
    }

    fn find_glyph(&mut self, family: FamilyId, character: char) -> Option<u32> {
        let family = self.fonts.collection.family(family)?;
        let font = family.default_font()?;
        let data = font.load(Some(&mut self.fonts.source_cache))?;
        let glyph_id = font
            .charmap_index()
            .charmap(data.as_ref())?
            .map(character)?;
        (glyph_id != 0).then_some(glyph_id)
    }

    fn activate_family(&mut self, family: FamilyId) {
        if !self.active_families.contains(&family) {
            self.active_families.push(family);
            let families = self.active_families.iter().copied();
            self.fonts
                .collection
                .set_generic_families(GenericFamily::SansSerif, families);
        }
    }

    fn list_system_families(&mut self) -> Vec<FamilyId> {
        let collection = &mut self.fonts.collection;
        let families = self.system_families.get_or_insert_with(|| {
            collection.load_fonts_from_paths(SYSTEM_FONT_DIRECTORIES);
            let names = collection
                .family_names()
                .map(str::to_owned)
                .sorted()
                .collect_vec();
            SYSTEM_FAMILY_PREFIXES
                .iter()
                .flat_map(|prefix| names.iter().filter(move |name| name.starts_with(prefix)))
                .filter_map(|name| collection.family_id(name))
                .unique()
                .collect()
        });
        families.clone()
    }
}

/// Joiners, direction marks, variation selectors and tags guide shaping and need no glyph.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{AD}'
            | '\u{61C}'
            | '\u{200B}'..='\u{200F}'
            | '\u{202A}'..='\u{202E}'
            | '\u{2060}'..='\u{206F}'
            | '\u{FE00}'..='\u{FE0F}'
            | '\u{FEFF}'
            | '\u{E0000}'..='\u{E0FFF}'
    )
}
