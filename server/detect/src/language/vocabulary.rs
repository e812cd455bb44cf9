//! Every word that detection knows. A new wording needs only a new entry in `VOCABULARY`.

use std::collections::HashMap;
use std::sync::LazyLock;

use super::Side::{self, Buyer, Seller};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Term {
    Signature,
    /// Asks for a signature unless the caption also asks for a name.
    Sign,
    /// Stands beside a signature line, as "X", "(Seal)" and the office of a company's signer do.
    SignatureMark,
    By,
    /// Occurs in the sentence that introduces a signature block.
    Attestation,
    Initials,
    /// The verb, or the adjective of "initial deposit".
    Initial,
    Date,
    DateFormat,
    DatePart,
    Time,
    Name,
    /// Anything else that a blank beside a signature asks for.
    Detail,
    Principal(Side),
    /// A buyer or a seller, depending on the form.
    Client,
    /// A real-estate professional, with the title to show.
    Agent(&'static str),
    /// Says whose agent follows, as in "listing broker".
    AgentSide(Side),
    Witness,
    /// Someone whom a form mentions in order to get their signature, with the title to show.
    Cosigner(&'static str),
    /// Anyone else, with the title to show.
    ThirdParty(&'static str),
    /// Says which of several signers follows, as in "co-buyer".
    Ordinal(u32),
    /// Heads a block that applies only later, with the label to show.
    LaterEvent(&'static str),
    Acceptance,
    Acknowledgement,
    Confirmation,
    /// Asks for a check mark instead of initials.
    Check,
    /// Asks for exactly one of several statements.
    Choice,
    /// Makes a statement optional.
    Condition,
    /// With `AuditSubject`, the title of an e-signature certificate.
    AuditRecord,
    AuditSubject,
    /// Occurs in the body of an e-signature certificate.
    AuditDetail,
    /// Prompts for input inside a blank.
    Placeholder,
    /// Shows that the text is a sentence, not a caption.
    Verb,
    /// Before a blank, shows that the blank continues a sentence.
    Preposition,
    /// Occurs in captions without changing their meaning.
    Filler,
    And,
    Or,
    Slash,
    Comma,
    /// A number or an enumerator such as "(a)", whose value is 0.
    Number(u32),
    Unknown,
}

impl Term {
    pub fn is_connector(self) -> bool {
        matches!(self, Self::And | Self::Or | Self::Slash | Self::Comma)
    }
}

pub const REJECTION_LABEL: &str = "Rejection";
pub const MANAGER_TITLE: &str = "Manager";

/// Words are lower case and singular; a plural in "s" is found too.
#[rustfmt::skip]
const VOCABULARY: &[(Term, &str)] = &[
    (Term::Signature, "signature sig firma"),
    (Term::Sign, "sign signed signatory signer bind"),
    (Term::SignatureMark, "x seal ls director secretary president"),
    (Term::By, "by per"),
    (Term::Attestation, "signing executed execution undersigned whereof hereunto certify certifies \
        certification declare declaration sincerely agreed approved received reviewed \
        offered sworn truly"),
    (Term::Initials, "initials initialed initialled initialing initialling init initiales iniciales"),
    (Term::Initial, "initial"),
    (Term::Date, "date dated fecha"),
    (Term::DateFormat, "mm dd yy yyyy mmm mmddyy mmddyyyy ddmmyy ddmmyyyy"),
    (Term::DatePart, "day month year mo da yr"),
    (Term::Time, "time am pm today"),
    (Term::Name, "name print printed type typed surname middle nom nombre"),
    (Term::Detail, "address street city state province zip postal postcode county phone telephone \
        tel cell mobile fax facsimile email mail contact title its capacity position relationship \
        license licence lic number id code ssn abn acn amount fee place mls nmls status occupation"),

    (Term::Principal(Buyer), "buyer purchaser tenant lessee renter resident grantee transferee \
        vendee assignee subtenant sublessee borrower homebuyer occupant offeror optionee mortgagor \
        household \
        acheteur locataire comprador inquilino"),
    (Term::Principal(Seller), "seller vendor owner landlord lessor grantor transferor assignor \
        sublessor sublandlord homeowner landowner proprietor provider builder optionor \
        vendeur locateur vendedor propietario"),
    (Term::Client, "client consumer customer applicant"),
    (Term::Agent("Agent"), "agent licensee realtor salesperson associate representative rep \
        professional registrant subagent facilitator"),
    (Term::Agent("Broker"), "broker brokerage firm courtier"),
    (Term::Agent(MANAGER_TITLE), "manager management"),
    (Term::AgentSide(Seller), "listing"),
    (Term::AgentSide(Buyer), "selling buying cooperating"),
    (Term::Witness, "witness witnesses witnessed attest témoin testigo"),
    (Term::Cosigner("Spouse"), "spouse"),
    (Term::Cosigner("Notary"), "notary commissioner justice"),
    (Term::ThirdParty("Lawyer"), "lawyer attorney solicitor conveyancer"),
    (Term::Cosigner("Guarantor"), "guarantor cosigner"),
    (Term::ThirdParty("Escrow agent"), "escrow escrowee stakeholder depositholder"),
    // The tokenizer joins "Title" and "Company" as it does the parts of a split word.
    (Term::ThirdParty("Title company"), "titlecompany"),
    (Term::ThirdParty("Inspector"), "inspector"),
    (Term::ThirdParty("Lender"), "lender mortgagee originator"),
    (Term::ThirdParty("Preparer"), "preparer"),
    (Term::ThirdParty("Interpreter"), "interpreter translator"),
    (Term::ThirdParty("Official"), "official clerk assessor recorder auctioneer"),
    (Term::Ordinal(1), "first"),
    (Term::Ordinal(2), "second co joint"),
    (Term::Ordinal(3), "third"),

    (Term::LaterEvent(REJECTION_LABEL), "rejection reject rejected"),
    (Term::LaterEvent("Counter-offer"), "counter counteroffer countered"),
    (Term::LaterEvent("Withdrawal"), "withdrawal withdraw revocation"),
    (Term::Acceptance, "acceptance accept accepted"),
    (Term::Acknowledgement, "acknowledgement acknowledgment acknowledge acknowledged"),
    (Term::Confirmation, "confirmation"),
    (Term::Check, "check checked tick mark circle yes"),
    (Term::Choice, "one either"),
    (Term::Condition, "if applicable apply applies optional appropriate waive waived"),
    (Term::AuditRecord, "certificate audit"),
    (Term::AuditSubject, "completion trail report record log history"),
    (Term::AuditDetail, "ip utc gmt viewed envelope hash sha timestamp"),

    (Term::Placeholder, "click tap"),
    (Term::Verb, "shall will must may should is are was were be been has have had does agree \
        understand that which"),
    (Term::Preposition, "of the to at on in this from with between for as"),
    (Term::Filler, "here below above please any all each other an no his her their my our authorized \
        authorised duly behalf required identification property real estate sales public \
        designated prospective proposed additional rental full legal electronic officer party \
        residential managing supervising licensed affiliate affiliated individual head leasing"),
    (Term::And, "and"),
    (Term::Or, "or"),
    (Term::Unknown, "we it us he so do up"),
];

/// A misread word of this length is still recognised with one wrong letter.
const MIN_FUZZY_LENGTH: usize = 5;
/// From this length on, two letters can be wrong.
const MIN_DOUBLE_FUZZY_LENGTH: usize = 8;

static TERMS_BY_WORD: LazyLock<HashMap<&str, Term>> = LazyLock::new(|| list_entries().collect());

static TERMS_BY_SHAPE: LazyLock<HashMap<String, Term>> = LazyLock::new(|| {
    let caption_entries = list_entries().filter(|(_, term)| {
        matches!(
            term,
            Term::Date | Term::Name | Term::Time | Term::Sign | Term::SignatureMark | Term::Initial
        )
    });
    caption_entries
        .map(|(word, term)| (reduce_to_shape(word), term))
        .collect()
});

fn list_entries() -> impl Iterator<Item = (&'static str, Term)> {
    VOCABULARY
        .iter()
        .flat_map(|&(term, words)| words.split_whitespace().map(move |word| (word, term)))
}

/// Returns the term of the lower-case `word`.
pub fn find_term(word: &str) -> Option<Term> {
    TERMS_BY_WORD
        .get(word)
        .or_else(|| TERMS_BY_WORD.get(word.strip_suffix('s')?))
        .copied()
}

/// Returns the caption term that the lower-case `word` is probably a misreading of.
pub fn find_similar_term(word: &str) -> Option<Term> {
    TERMS_BY_SHAPE
        .get(&reduce_to_shape(word))
        .copied()
        .or_else(|| find_term_by_distance(word))
        .or_else(|| is_misread_date_format(word).then_some(Term::DateFormat))
}

/// OCR joins the slash of "mm/dd" to a neighbour as a letter. No English word starts this way.
fn is_misread_date_format(word: &str) -> bool {
    ["mm", "dd", "yy"]
        .iter()
        .any(|prefix| word.starts_with(prefix))
}

/// Replaces the letters that OCR confuses with one of each group, so "dote" equals "date".
fn reduce_to_shape(word: &str) -> String {
    word.replace("rn", "m")
        .replace('o', "a")
        .replace('c', "e")
        .replace(['f', 'i', 'l'], "t")
}

fn find_term_by_distance(word: &str) -> Option<Term> {
    list_entries()
        .filter(|(entry, term)| {
            entry.len() >= MIN_FUZZY_LENGTH
                && entry.len().abs_diff(word.len()) <= 2
                && matches!(
                    term,
                    Term::Signature
                        | Term::Initials
                        | Term::Principal(_)
                        | Term::Witness
                        | Term::Agent(_)
                )
        })
        .map(|(entry, term)| (strsim::levenshtein(entry, word), entry, term))
        .filter(|&(distance, entry, term)| {
            let is_distinctive = entry.len() >= MIN_DOUBLE_FUZZY_LENGTH
                && matches!(term, Term::Signature | Term::Initials);
            distance <= 1 + usize::from(is_distinctive)
        })
        .min_by_key(|&(distance, ..)| distance)
        .map(|(.., term)| term)
}
