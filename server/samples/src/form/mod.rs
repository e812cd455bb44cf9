//! A small builder of vector forms: text, rules, boxes and ovals.

mod font;
mod page;

use lopdf::{Dictionary, Document, Object, Stream, dictionary};

pub use font::Font;
pub use page::{Area, Color, FormPage, PAGE_HEIGHT, PAGE_WIDTH, TextStyle};

/// Serialises `pages` as a US Letter PDF. The same pages always give the same bytes.
pub fn build_form(pages: Vec<FormPage>) -> Vec<u8> {
    let mut document = Document::with_version("1.7");
    let page_tree_id = document.new_object_id();
    let fonts = add_fonts(&mut document);
    let resources_id = document.add_object(dictionary! { "Font" => fonts });
    let page_ids: Vec<Object> = pages
        .into_iter()
        .map(|page| {
            let content_id =
                document.add_object(Stream::new(Dictionary::new(), page.into_content()));
            let page = dictionary! {
                "Type" => "Page",
                "Parent" => page_tree_id,
                "MediaBox" => vec![0.into(), 0.into(), PAGE_WIDTH.into(), PAGE_HEIGHT.into()],
                "Resources" => resources_id,
                "Contents" => content_id,
            };
            document.add_object(page).into()
        })
        .collect();
    let page_tree = dictionary! {
        "Type" => "Pages",
        "Count" => page_ids.len() as i64,
        "Kids" => page_ids,
    };
    document.set_object(page_tree_id, page_tree);
    let catalog_id =
        document.add_object(dictionary! { "Type" => "Catalog", "Pages" => page_tree_id });
    document.trailer.set("Root", catalog_id);
    document.compress();

    let mut bytes = Vec::new();
    document
        .save_to(&mut bytes)
        .expect("writing to a Vec cannot fail");
    bytes
}

fn add_fonts(document: &mut Document) -> Dictionary {
    let mut fonts = Dictionary::new();
    for font in Font::ALL {
        let name = font.get_postscript_name();
        let font_id = document.add_object(dictionary! {
            "Type" => "Font",
            "Subtype" => "Type1",
            "BaseFont" => name,
            "Encoding" => "WinAnsiEncoding",
        });
        fonts.set(name, font_id);
    }
    fonts
}
