use curbsign::database::{DATABASE_FILE_NAME, Database};
use curbsign::documents::page::get_page;
use curbsign::documents::record::get_document;
use curbsign_pdf::Rotation;
use sqlx::SqlitePool;
use sqlx::sqlite::SqliteConnectOptions;

const ONE_PAGE_DRAFT: &str = "
    INSERT INTO agents (id, email, created_at) VALUES ('a', 'a@example.com', '2027-01-10T19:00:00Z');
    INSERT INTO documents (id, agent_id, title, status, source_key, created_at, last_event_at, last_audit_hash)
    VALUES ('d', 'a', 'Offer', 'ready', 'n.pdf', '2027-01-10T19:00:00Z', '2027-01-10T19:00:00Z', '');
    INSERT INTO pages (document_id, page, width, height) VALUES ('d', 1, 612, 792);";

#[tokio::test]
async fn page_stored_without_a_rotation_stays_as_uploaded() {
    let directory = tempfile::tempdir().unwrap();
    let options = SqliteConnectOptions::new()
        .filename(directory.path().join(DATABASE_FILE_NAME))
        .create_if_missing(true);
    let pool = SqlitePool::connect_with(options).await.unwrap();
    sqlx::migrate!().run_to(2, &pool).await.unwrap();
    sqlx::raw_sql(ONE_PAGE_DRAFT).execute(&pool).await.unwrap();
    pool.close().await;

    let database = Database::open(directory.path()).await.unwrap();

    let document = get_document(database.reader(), "d").await.unwrap();
    let page = get_page(database.reader(), &document, 1).await.unwrap();
    assert_eq!((page.rotation, page.size.width), (Rotation::NONE, 612.0));
}
