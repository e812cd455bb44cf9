//! Assembles the normalized PDF from the pages of its sources.

use hayro::kurbo::{Affine, Size};
use lopdf::{Dictionary, Document, ObjectId, Stream, dictionary};

use super::annotation::AppearanceSource;
use super::page::{PageFrame, SourcePage};
use super::source::Source;
use crate::PdfError;
use crate::drawing::{Drawing, convert_to_forms};
use crate::objects::{Importer, convert_to_form, create_stream, format_xobject_call};
use crate::structure::{OVERLAY_NAME, PAGE_TREE_ID, create_document, save_document};

const CONTENT_NAME: &str = "Content";
const MULTIPLY_STATE_NAME: &str = "Multiply";

pub(super) struct Packet {
    document: Document,
    page_ids: Vec<ObjectId>,
    has_layers: bool,
}

impl Packet {
    pub(super) fn new() -> Self {
        Self {
            document: create_document(),
            page_ids: Vec::new(),
            has_layers: false,
        }
    }

    pub(super) fn open(normalized_pdf: &[u8]) -> Result<Self, PdfError> {
        let document = Document::load_mem(normalized_pdf)?;
        Ok(Self {
            page_ids: document.get_pages().into_values().collect(),
            has_layers: document.catalog()?.has(b"OCProperties"),
            document,
        })
    }

    pub(super) fn get_page_count(&self) -> usize {
        self.page_ids.len()
    }

    /// Moves the pages of `source`, and only what they use, into the packet.
    pub(super) fn append_source(&mut self, source: Source) -> Result<(), PdfError> {
        self.has_layers |= !source.layer_ids.is_empty();
        let mut writer = PageWriter {
            target: &mut self.document,
            importer: Importer::new(source.document, source.layer_ids),
            drawings: Vec::new(),
            drawing_ids: Vec::new(),
        };
        for page in source.pages {
            self.page_ids.push(writer.add_page(page)?);
        }
        writer.write_drawings()
    }

    pub(super) fn save(self) -> Result<Vec<u8>, PdfError> {
        save_document(self.document, &self.page_ids, self.has_layers)
    }
}

struct PageWriter<'a> {
    target: &'a mut Document,
    importer: Importer,
    /// Generated appearances and their reserved ids. Converting them together shares their fonts.
    drawings: Vec<Drawing>,
    drawing_ids: Vec<ObjectId>,
}

impl PageWriter<'_> {
    /// Adds a page that draws its content, then its annotations, then its overlay.
    fn add_page(&mut self, page: SourcePage) -> Result<ObjectId, PdfError> {
        let mut xobjects = dictionary! {
            CONTENT_NAME => self.add_appearance(AppearanceSource::Stored(page.content)),
            OVERLAY_NAME => self.target.add_object(create_empty_overlay(page.frame)),
        };
        let mut calls = format_xobject_call(CONTENT_NAME, Affine::IDENTITY);
        for (index, annotation) in page.annotations.into_iter().enumerate() {
            let name = format!("Annotation{index}");
            let call = format_xobject_call(&name, annotation.transform);
            if annotation.is_highlight {
                calls += &format!("q /{MULTIPLY_STATE_NAME} gs\n{call}Q\n");
            } else {
                calls += &call;
            }
            xobjects.set(name, self.add_appearance(annotation.source));
        }
        calls += &format_overlay_call(page.frame);

        let states = dictionary! { MULTIPLY_STATE_NAME => dictionary! { "BM" => "Multiply" } };
        let contents = create_stream(Dictionary::new(), calls.as_bytes())?;
        let mut object = self
            .importer
            .import_object(page.attributes.into(), self.target);
        let dictionary = object.as_dict_mut()?;
        dictionary.set("Type", "Page");
        dictionary.set("Parent", PAGE_TREE_ID);
        dictionary.set(
            "Resources",
            dictionary! { "XObject" => xobjects, "ExtGState" => states },
        );
        dictionary.set("Contents", self.target.add_object(contents));
        Ok(self.target.add_object(object))
    }

    fn add_appearance(&mut self, source: AppearanceSource) -> ObjectId {
        match source {
            AppearanceSource::Stored(form) => {
                let imported = self.importer.import_object(form.into(), self.target);
                self.target.add_object(imported)
            }
            AppearanceSource::Generated(drawing) => {
                let id = self.target.new_object_id();
                self.drawings.push(drawing);
                self.drawing_ids.push(id);
                id
            }
        }
    }

    fn write_drawings(self) -> Result<(), PdfError> {
        let forms = convert_to_forms(&self.drawings, self.target)?;
        for (id, form) in self.drawing_ids.into_iter().zip(forms) {
            self.target.set_object(id, form);
        }
        Ok(())
    }
}

/// Returns the line of operators that draws the overlay in the displayed coordinates of `frame`.
pub(super) fn format_overlay_call(frame: PageFrame) -> String {
    format_xobject_call(OVERLAY_NAME, frame.get_display_transform().inverse())
}

fn create_empty_overlay(frame: PageFrame) -> Stream {
    let stream = Stream::new(Dictionary::new(), b"q Q".to_vec());
    let bounds = Size::from(frame.get_displayed_size()).to_rect();
    convert_to_form(stream, bounds, Dictionary::new().into())
}
