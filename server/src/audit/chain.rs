use serde_json::json;
use sha2::{Digest, Sha256};

use super::AuditEvent;

/// `prev_hash` of a document's first event.
pub const GENESIS_HASH: &str = "0000000000000000000000000000000000000000000000000000000000000000";

pub(super) fn compute_hash(document_id: &str, event: &AuditEvent) -> String {
    let event_data = json!([
        event.id,
        document_id,
        event.party_id,
        event.event_type,
        event.at,
        event.ip,
        event.user_agent,
        event.metadata,
    ]);
    hex::encode(Sha256::digest(format!("{}{event_data}", event.prev_hash)))
}

/// Checks every hash and link of `events`, and that the chain ends at `last_hash`.
pub fn is_chain_intact(document_id: &str, events: &[AuditEvent], last_hash: &str) -> bool {
    let mut expected_prev_hash = GENESIS_HASH;
    for event in events {
        if event.prev_hash != expected_prev_hash || event.hash != compute_hash(document_id, event) {
            return false;
        }
        expected_prev_hash = &event.hash;
    }
    !events.is_empty() && expected_prev_hash == last_hash
}

#[cfg(test)]
mod tests {
    use std::collections::BTreeMap;

    use proptest::prelude::*;
    use proptest::sample::Index;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::audit::AuditEventType;

    const DOCUMENT_ID: &str = "document";

    fn build_chain(user_agents: Vec<String>) -> (Vec<AuditEvent>, String) {
        let mut events = Vec::new();
        let mut last_hash = GENESIS_HASH.to_owned();
        for (index, user_agent) in user_agents.into_iter().enumerate() {
            let mut event = AuditEvent {
                id: index.to_string(),
                event_type: AuditEventType::Viewed,
                at: "2027-01-10T19:00:00.000Z".to_owned(),
                ip: "203.0.113.7".to_owned(),
                user_agent,
                party_id: None,
                party_name: None,
                metadata: BTreeMap::new(),
                prev_hash: last_hash,
                hash: String::new(),
            };
            event.hash = compute_hash(DOCUMENT_ID, &event);
            last_hash = event.hash.clone();
            events.push(event);
        }
        (events, last_hash)
    }

    fn generate_chain() -> impl Strategy<Value = (Vec<AuditEvent>, String)> {
        prop::collection::vec(any::<String>(), 2..12).prop_map(build_chain)
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn untouched_chain_is_intact((events, last_hash) in generate_chain()) {
            prop_assert!(is_chain_intact(DOCUMENT_ID, &events, &last_hash));
        }

        #[test]
        fn editing_any_column_breaks_chain(
            (mut events, last_hash) in generate_chain(),
            index: Index,
            column in 0..7,
        ) {
            let event = index.get_mut(&mut events);
            match column {
                0 => event.id.push('x'),
                1 => event.event_type = AuditEventType::Signed,
                2 => event.at.push('x'),
                3 => event.ip.push('1'),
                4 => event.user_agent.push('x'),
                5 => event.party_id = Some(String::new()),
                _ => event.metadata = BTreeMap::from([("reason".into(), String::new())]),
            }
            prop_assert!(!is_chain_intact(DOCUMENT_ID, &events, &last_hash));
        }

        #[test]
        fn removing_any_event_breaks_chain((mut events, last_hash) in generate_chain(), index: Index) {
            events.remove(index.index(events.len()));
            prop_assert!(!is_chain_intact(DOCUMENT_ID, &events, &last_hash));
        }

        #[test]
        fn reordering_events_breaks_chain((mut events, last_hash) in generate_chain(), index: Index) {
            let first = index.index(events.len() - 1);
            events.swap(first, first + 1);
            prop_assert!(!is_chain_intact(DOCUMENT_ID, &events, &last_hash));
        }

        #[test]
        fn chain_of_another_document_is_broken((events, last_hash) in generate_chain()) {
            prop_assert!(!is_chain_intact("another document", &events, &last_hash));
        }
    }
}
