//! The demo documents. The people are those named in the sample forms.

use chrono::TimeDelta;
use curbsign_samples::{
    create_amendment, create_disclosure, create_purchase_offer, create_representation_agreement,
};
use serde::Serialize;

#[derive(Clone, Copy, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Person {
    pub name: &'static str,
    pub email: &'static str,
    pub role: &'static str,
    pub role_index: u32,
    #[serde(skip)]
    pub ip: &'static str,
}

pub const AGENT: Person = Person {
    name: "Dana Reyes",
    email: "dana@harbour.example",
    role: "other",
    role_index: 1,
    ip: "198.51.100.3",
};
const MARIA: Person = Person {
    name: "Maria Santos",
    email: "maria@mail.example",
    role: "buyer",
    role_index: 1,
    ip: "203.0.113.7",
};
const SAM: Person = Person {
    name: "Sam Santos",
    email: "sam@mail.example",
    role: "buyer",
    role_index: 2,
    ip: "203.0.113.24",
};
const PRIYA: Person = Person {
    name: "Priya Nair",
    email: "priya@mail.example",
    role: "seller",
    role_index: 1,
    ip: "192.0.2.41",
};
const DANIEL: Person = Person {
    name: "Daniel Okafor",
    email: "daniel@mail.example",
    role: "seller",
    role_index: 2,
    ip: "192.0.2.88",
};
const UNREACHABLE_PRIYA: Person = Person {
    email: "priya@refused.test",
    ..PRIYA
};

pub enum Step {
    Send,
    View(Person),
    Sign(Person),
    Decline(Person, &'static str),
    Void(&'static str),
}

pub struct Scenario {
    pub title: &'static str,
    /// Time since the upload.
    pub age: TimeDelta,
    pub create_pdf: fn() -> Vec<u8>,
    pub parties: &'static [Person],
    pub steps: &'static [Step],
}

/// Oldest first, because the clock must only move forward.
pub const SCENARIOS: &[Scenario] = &[
    Scenario {
        title: "Showing agreement, Santos",
        age: TimeDelta::days(20),
        create_pdf: create_representation_agreement,
        parties: &[MARIA, SAM],
        steps: &[Step::Send, Step::View(MARIA)],
    },
    Scenario {
        title: "Early offer, 48 Alder Lane",
        age: TimeDelta::days(6),
        create_pdf: || create_purchase_offer(3),
        parties: &[MARIA, SAM],
        steps: &[
            Step::Send,
            Step::Void("The deposit was wrong. A corrected offer follows."),
        ],
    },
    Scenario {
        title: "First offer, 48 Alder Lane",
        age: TimeDelta::days(4),
        create_pdf: || create_purchase_offer(3),
        parties: &[MARIA, SAM],
        steps: &[Step::Send, Step::Sign(MARIA), Step::Sign(SAM)],
    },
    Scenario {
        title: "Repair request",
        age: TimeDelta::days(3),
        create_pdf: create_amendment,
        parties: &[PRIYA, DANIEL],
        steps: &[
            Step::Send,
            Step::Decline(
                DANIEL,
                "I'd like a second quote for the water heater first.",
            ),
        ],
    },
    Scenario {
        title: "Disclosure for the buyers",
        age: TimeDelta::days(2),
        create_pdf: create_disclosure,
        parties: &[],
        steps: &[],
    },
    Scenario {
        title: "Buyer representation, Santos",
        age: TimeDelta::hours(25),
        create_pdf: create_representation_agreement,
        parties: &[MARIA, SAM, AGENT],
        steps: &[Step::Send, Step::Sign(MARIA), Step::Sign(SAM)],
    },
    Scenario {
        title: "Backup offer, 48 Alder Lane",
        age: TimeDelta::hours(3),
        create_pdf: || create_purchase_offer(3),
        parties: &[],
        steps: &[],
    },
    Scenario {
        title: "Amendment after inspection",
        age: TimeDelta::minutes(80),
        create_pdf: create_amendment,
        parties: &[MARIA, SAM, PRIYA, DANIEL],
        steps: &[
            Step::Send,
            Step::Sign(MARIA),
            Step::Sign(SAM),
            Step::View(PRIYA),
        ],
    },
    Scenario {
        title: "Disclosure, 48 Alder Lane",
        age: TimeDelta::minutes(20),
        create_pdf: create_disclosure,
        parties: &[UNREACHABLE_PRIYA],
        steps: &[Step::Send],
    },
    Scenario {
        title: "Offer, 48 Alder Lane",
        age: TimeDelta::minutes(8),
        create_pdf: || create_purchase_offer(12),
        parties: &[MARIA, SAM],
        steps: &[Step::Send, Step::Sign(MARIA)],
    },
];
