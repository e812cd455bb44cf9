use serde_json::json;
use sha2::{Digest, Sha256};

use super::deal::{Deal, get_column};

/// Runs `sql` on a sealed document's trail, as someone with access to the database file could.
async fn assert_tampering_is_shown(sql: &'static str) {
    let deal = Deal::create_sealed().await;
    assert_eq!(deal.get_detail().await["isAuditChainIntact"], true);
    deal.execute_sql(
        "DROP TRIGGER audit_events_refuse_update; DROP TRIGGER audit_events_refuse_delete",
    )
    .await
    .unwrap();
    deal.execute_sql(sql).await.unwrap();
    assert_eq!(deal.get_detail().await["isAuditChainIntact"], false);
}

#[tokio::test]
async fn every_step_is_logged_with_ip_address_and_user_agent() {
    let deal = Deal::create_sealed().await;
    let events = deal.download("auditTrailUrl").await.json()["auditEvents"].take();
    let expected = [
        "created",
        "sent",
        "viewed",
        "signed",
        "viewed",
        "signed",
        "completed",
        "downloaded",
    ];
    assert_eq!(get_column(&events, "type"), expected);
    assert_eq!(get_column(&events, "ip"), ["127.0.0.1"; 8]);
    assert_eq!(get_column(&events, "userAgent"), ["CurbsignTests/1.0"; 8]);
}

#[tokio::test]
async fn chain_can_be_recomputed_from_the_export() {
    let deal = Deal::create_sealed().await;
    let trail = deal.download("auditTrailUrl").await.json();
    let mut hash = "0".repeat(64);
    for event in trail["auditEvents"].as_array().unwrap() {
        let data = json!([
            event["id"],
            trail["id"],
            event["partyId"],
            event["type"],
            event["at"],
            event["ip"],
            event["userAgent"],
            event["metadata"]
        ]);
        hash = hex::encode(Sha256::digest(format!("{hash}{data}")));
        assert_eq!(event["hash"], hash);
    }
}

#[tokio::test]
async fn database_refuses_every_change_to_an_event() {
    let deal = Deal::create_sent().await;
    for sql in [
        "UPDATE audit_events SET ip = ''",
        "DELETE FROM audit_events",
        "REPLACE INTO audit_events SELECT * FROM audit_events",
    ] {
        assert!(
            deal.execute_sql(sql)
                .await
                .unwrap_err()
                .to_string()
                .contains("append-only"),
            "{sql}"
        );
    }
}

#[tokio::test]
async fn replacing_a_document_row_cannot_erase_its_events() {
    let deal = Deal::create_sent().await;
    let sql = "REPLACE INTO documents (id, agent_id, title, status, source_key, created_at, last_event_at, last_audit_hash)
               SELECT id, agent_id, title, status, source_key, created_at, last_event_at, '' FROM documents";
    assert!(
        deal.execute_sql(sql)
            .await
            .unwrap_err()
            .to_string()
            .contains("cannot be replaced")
    );
}

/// SQLite ignores `foreign_keys = OFF` in a transaction, so a table rebuild would cascade.
#[test]
fn no_migration_drops_a_table_that_audit_events_depend_on() {
    for migration in sqlx::migrate!().iter() {
        let sql = migration
            .sql
            .as_str()
            .to_lowercase()
            .replace("if exists ", "");
        for table in ["agents", "documents", "audit_events"] {
            assert!(
                !sql.contains(&format!("drop table {table}")),
                "{}",
                migration.description
            );
        }
    }
}

#[tokio::test]
async fn edited_event_shows_the_warning() {
    assert_tampering_is_shown("UPDATE audit_events SET ip = '203.0.113.9' WHERE type = 'signed'")
        .await;
}

#[tokio::test]
async fn removed_event_shows_the_warning() {
    assert_tampering_is_shown("DELETE FROM audit_events WHERE type = 'sent'").await;
}

#[tokio::test]
async fn truncated_chain_shows_the_warning() {
    assert_tampering_is_shown("DELETE FROM audit_events WHERE type = 'completed'").await;
}
