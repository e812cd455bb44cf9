use curbsign_pdf::Widget;
use curbsign_pdf::content::Bounds;

use crate::blanks::find_blanks;
use crate::captions::{CaptionedBlank, assign_captions};
use crate::layout::PageLayout;
use crate::source::PageSource;
use crate::spatial::{Neighborhood, SpatialIndex};

/// The footer starts at this fraction of the page's height.
const FOOTER_START: f64 = 0.84;

/// What stages 2 to 4 find on one page, independently of the other pages.
pub struct Page {
    /// The position among the pages that are being searched.
    pub index: usize,
    pub layout: PageLayout,
    pub blanks: SpatialIndex<CaptionedBlank>,
}

impl Page {
    pub fn analyze_source(index: usize, source: &PageSource, widgets: &[&Widget]) -> Self {
        let layout = PageLayout::new(
            source.get_content(),
            matches!(source, PageSource::Scanned(_)),
        );
        let widgets: Vec<Widget> = widgets
            .iter()
            .map(|widget| source.map_widget(widget))
            .collect();
        let blanks = assign_captions(find_blanks(&layout, &widgets), &layout);
        Self {
            index,
            layout,
            blanks,
        }
    }

    /// Returns the groups of blanks that only punctuation separates.
    pub fn list_runs(&self) -> impl Iterator<Item = &[CaptionedBlank]> {
        self.blanks.chunk_by(|_, next| next.continues_run)
    }

    /// Returns the other blanks in the row of `captioned`.
    pub fn find_row_neighbors<'a>(
        &'a self,
        captioned: &'a CaptionedBlank,
    ) -> impl Iterator<Item = &'a CaptionedBlank> {
        self.blanks
            .find_items(captioned.blank.get_text_band().get_full_row())
            .filter(move |other| {
                !std::ptr::eq(*other, captioned) && other.blank.is_in_row_with(&captioned.blank)
            })
    }

    pub fn is_in_blank(&self, text: Bounds) -> bool {
        self.blanks
            .find_items(text)
            .any(|captioned| captioned.blank.bounds.contains_center(text))
    }

    pub fn is_in_footer(&self, bounds: Bounds) -> bool {
        bounds.bottom >= self.get_footer_top()
    }

    pub fn get_footer_top(&self) -> f64 {
        FOOTER_START * self.layout.size.height
    }
}
