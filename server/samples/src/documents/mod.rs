//! The forms of one invented deal. Every name, address and term is fictitious.

mod amendment;
mod clauses;
mod disclosure;
mod layout;
mod moving_guide;
mod purchase_offer;
mod representation_agreement;
mod signing_blocks;
mod style;

pub use amendment::create_amendment;
pub use disclosure::create_disclosure;
pub use moving_guide::create_document_without_fields;
pub use purchase_offer::create_purchase_offer;
pub use representation_agreement::create_representation_agreement;

const PROPERTY_ADDRESS: &str = "48 Alder Lane, Fairhaven";
const BUYER_NAMES: &str = "Maria Santos and Sam Santos";
const SELLER_NAMES: &str = "Priya Nair and Daniel Okafor";
