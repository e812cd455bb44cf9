use reqwest::Method;
use serde_json::{Value, json};

use super::deal::{Deal, SAM, build_party, get_column};
use crate::support::TestResponse;

async fn fetch_list(deal: &Deal, query: &[(&str, &str)]) -> Value {
    TestResponse::fetch(
        deal.agent
            .build_request(Method::GET, "/documents")
            .query(query),
    )
    .await
    .expect_json()
}

async fn count_listed(deal: &Deal, key: &str, value: &str) -> usize {
    fetch_list(deal, &[(key, value)]).await["documents"]
        .as_array()
        .unwrap()
        .len()
}

async fn count_by_tab(deal: &Deal) -> [usize; 3] {
    [
        count_listed(deal, "tab", "drafts").await,
        count_listed(deal, "tab", "inProgress").await,
        count_listed(deal, "tab", "completed").await,
    ]
}

#[tokio::test]
async fn document_moves_through_the_tabs() {
    let deal = Deal::create_draft().await;
    assert_eq!(count_by_tab(&deal).await, [1, 0, 0]);
    deal.send().await;
    assert_eq!(count_by_tab(&deal).await, [0, 1, 0]);
    deal.run_action("/void", json!({})).await;
    assert_eq!(count_by_tab(&deal).await, [0, 0, 1]);
}

#[tokio::test]
async fn cursor_visits_each_document_once_newest_first() {
    let deal = Deal::create_sent().await;
    let mut expected_ids = Vec::new();
    for _ in 0..5 {
        expected_ids.insert(0, deal.run_action("/copy", json!({})).await["id"].take());
    }
    for search in ["", "alder"] {
        let query = [("tab", "drafts"), ("limit", "2"), ("search", search)];
        let mut page = fetch_list(&deal, &query).await;
        let mut ids = get_column(&page["documents"], "id");
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = fetch_list(&deal, &[&query[..], &[("cursor", cursor)]].concat()).await;
            ids.extend(get_column(&page["documents"], "id"));
        }
        assert_eq!(ids, expected_ids);
    }
}

#[tokio::test]
async fn search_matches_prefixes_of_title_name_and_address() {
    let deal = Deal::create_draft().await;
    deal.save_second_party(build_party("Zoë O'Neil", SAM, 2))
        .await;
    for search in [
        "48 ald",
        " ALDER, ",
        "zoe",
        "O’Neil",
        "sam@exam",
        "offer - maria",
        "offer – maria",
    ] {
        assert_eq!(count_listed(&deal, "search", search).await, 1, "{search}");
    }
}

#[tokio::test]
async fn search_operators_are_plain_text() {
    let deal = Deal::create_draft().await;
    for search in [
        "birch OR alder",
        "NOT birch",
        "birch\" OR \"alder",
        "words:birch",
        "NEAR(birch",
    ] {
        assert_eq!(count_listed(&deal, "search", search).await, 0, "{search}");
    }
}

#[tokio::test]
async fn search_without_a_letter_or_digit_matches_nothing() {
    let deal = Deal::create_draft().await;
    for search in ["#", "🏠", "– *"] {
        assert_eq!(count_listed(&deal, "search", search).await, 0, "{search}");
    }
}

#[tokio::test]
async fn search_matches_consecutive_characters_of_a_cjk_name() {
    let deal = Deal::create_draft().await;
    deal.save_second_party(build_party("王秀英", SAM, 2)).await;
    for (search, expected) in [("王秀英", 1), ("王", 1), ("秀英", 1), ("英秀", 0)] {
        assert_eq!(
            count_listed(&deal, "search", search).await,
            expected,
            "{search}"
        );
    }
}

#[tokio::test]
async fn search_forgets_a_party_who_was_removed() {
    let deal = Deal::create_draft().await;
    deal.save_second_party(build_party("Lee Tran", "lee@example.com", 2))
        .await;
    assert_eq!(count_listed(&deal, "search", "sam").await, 0);
}

#[tokio::test]
async fn earlier_parties_are_suggested_by_word_prefix() {
    let deal = Deal::create_sent().await;
    let response = deal.agent.get("/contacts?search=MAR").await.expect_json();
    assert_eq!(
        response["contacts"],
        json!([{ "name": "Maria Santos", "email": "maria@example.com" }])
    );
}
