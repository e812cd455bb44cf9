//! What the signer page submits, for signing without a browser.

use std::collections::HashSet;
use std::io::Cursor;

use ab_glyph::{Font, FontRef, ScaleFont, point};
use base64::prelude::{BASE64_STANDARD, Engine};
use image::{ImageFormat, Rgba, RgbaImage};
use serde_json::{Value, json};

const FONT_BYTES: &[u8] = include_bytes!("../../../signer/fonts/DancingScript-Medium.ttf");
const FONT_SIZE_PX: f32 = 80.0;
const MARGIN_PX: f32 = 12.0;
const TRANSPARENT_INK: Rgba<u8> = Rgba([0x16, 0x24, 0x5c, 0]);

/// Returns a body for `POST /sign/{token}/submit` that fills `fields` with `name` typed, taking
/// the first option of each choice.
pub fn build_submission(name: &str, fields: &[Value]) -> anyhow::Result<Value> {
    let initials: String = name
        .split(' ')
        .filter_map(|word| word.chars().next())
        .collect();
    let mut chosen_groups = HashSet::new();
    let filled_fields: Vec<Value> = fields
        .iter()
        .filter(|field| {
            field["choiceGroup"]
                .as_str()
                .is_none_or(|group| chosen_groups.insert(group))
        })
        .map(
            |field| json!({ "id": field["id"], "text": (field["type"] == "text").then_some(name) }),
        )
        .collect();
    Ok(json!({
        "consent": true,
        "timeZone": "America/Toronto",
        "locale": "en-US",
        "signature": render_typed_ink(name)?,
        "initials": render_typed_ink(&initials)?,
        "fields": filled_fields,
    }))
}

fn render_typed_ink(text: &str) -> anyhow::Result<Value> {
    let mut png = Cursor::new(Vec::new());
    render_text(text)?.write_to(&mut png, ImageFormat::Png)?;
    Ok(json!({ "method": "typed", "pngBase64": BASE64_STANDARD.encode(png.get_ref()) }))
}

fn render_text(text: &str) -> anyhow::Result<RgbaImage> {
    let font = FontRef::try_from_slice(FONT_BYTES)?.into_scaled(FONT_SIZE_PX);
    let mut position = point(MARGIN_PX, MARGIN_PX + font.ascent());
    let mut outlines = Vec::new();
    for character in text.chars() {
        let glyph_id = font.glyph_id(character);
        outlines
            .extend(font.outline_glyph(glyph_id.with_scale_and_position(FONT_SIZE_PX, position)));
        position.x += font.h_advance(glyph_id);
    }

    let (width, height) = (position.x + MARGIN_PX, FONT_SIZE_PX + 2.0 * MARGIN_PX);
    let mut image = RgbaImage::from_pixel(width as u32, height as u32, TRANSPARENT_INK);
    for outline in outlines {
        let origin = outline.px_bounds().min;
        outline.draw(|x, y, coverage| {
            let pixel = image.get_pixel_mut_checked(origin.x as u32 + x, origin.y as u32 + y);
            if let Some(Rgba([.., alpha])) = pixel {
                *alpha = alpha.saturating_add((coverage * 255.0) as u8);
            }
        });
    }
    Ok(image)
}
