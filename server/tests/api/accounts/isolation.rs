//! Walks every operation of the OpenAPI document, so a new route is checked without being listed.

use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::{Value, json};

use super::AGENT_EMAIL;
use crate::support::{Offer, TestApp, TestClient, TestResponse, create_file_part};

/// The only paths that need no credential at all.
const OPEN_PATHS: [&str; 5] = [
    "/health",
    "/verify",
    "/auth/code/request",
    "/auth/code/verify",
    "/auth/password",
];

#[derive(Debug)]
struct Operation {
    method: Method,
    path: String,
    is_multipart: bool,
}

fn list_operations() -> Vec<Operation> {
    let document = json!(curbsign::router::create_openapi_document());
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, operation) in methods.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_multipart: operation["requestBody"]["content"]["multipart/form-data"]
                    .is_object(),
            });
        }
    }
    operations
}

/// Calls `operation` on `document`, with a body that every operation can parse.
async fn call_operation(
    client: &TestClient,
    operation: &Operation,
    document: &Value,
) -> TestResponse {
    let segments: Vec<&str> = operation
        .path
        .split('/')
        .map(|segment| match segment {
            "{page}" => "1",
            _ if segment.starts_with('{') => document["id"].as_str().unwrap(),
            _ => segment,
        })
        .collect();
    let request = client.build_request(operation.method.clone(), &segments.join("/"));
    let request = if operation.is_multipart {
        let file = create_file_part("offer.pdf", curbsign_samples::create_amendment());
        request.multipart(Form::new().text("title", "Offer").part("file", file))
    } else {
        request.json(&json!({
            "title": "Renamed", "fields": [], "parties": [], "partyId": document["parties"][0]["id"],
            "page": 1, "w": 0.1, "h": 0.1, "count": 1, "occupied": [],
            "anchor": { "x": 0.1, "y": 0.1, "w": 0.1, "h": 0.1 },
            "consent": true, "timeZone": "UTC", "locale": "en-US", "reason": "No",
        }))
    };
    TestResponse::fetch(request).await
}

#[tokio::test]
async fn every_route_refuses_a_caller_without_a_credential() {
    let app = TestApp::start().await;
    let owner = app.sign_in(AGENT_EMAIL).await;
    let offer = Offer::create_sealed(&app, &owner, "Offer").await;
    let document = owner.get(&offer.path).await.expect_json();

    for operation in list_operations() {
        let expected_status = match operation.path.as_str() {
            path if OPEN_PATHS.contains(&path) => continue,
            path if path.starts_with("/files/") => 403,
            path if path.contains("{token}") => 404,
            _ => 401,
        };
        let response = call_operation(&app.create_client(), &operation, &document).await;
        assert_eq!(response.status, expected_status, "{operation:?}");
    }
}

#[tokio::test]
async fn acceptance_11_every_route_answers_404_for_another_agents_document() {
    let app = TestApp::start().await;
    let owner = app.sign_in(AGENT_EMAIL).await;
    let other_agent = app.sign_in("lee@example.com").await;
    let expected_body = other_agent
        .get("/documents/unknown")
        .await
        .expect_error(404, "not_found");
    let mut operations = list_operations();
    operations.retain(|Operation { path, .. }| {
        path.contains('{') && !path.starts_with("/files/") && !path.contains("{token}")
    });
    assert!(!operations.is_empty());

    for offer in [
        Offer::create_draft(&owner, "Draft").await,
        Offer::create_sent(&app, &owner, "Sent").await.0,
        Offer::create_sealed(&app, &owner, "Completed").await,
    ] {
        let document = owner.get(&offer.path).await.expect_json();
        for operation in &operations {
            let response = call_operation(&other_agent, operation, &document).await;
            assert_eq!(response.status, 404, "{operation:?}");
            assert_eq!(response.json(), expected_body, "{operation:?}");
        }
        assert_eq!(owner.get(&offer.path).await.expect_json(), document);
    }
}

#[tokio::test]
async fn lists_and_searches_show_nothing_of_another_agent() {
    let app = TestApp::start().await;
    let owner = app.sign_in(AGENT_EMAIL).await;
    Offer::create_sent(&app, &owner, "Offer").await;
    let other_agent = app.sign_in("lee@example.com").await;

    for path in [
        "/documents",
        "/documents?search=maria",
        "/contacts?search=maria",
    ] {
        assert!(owner.get(path).await.text().contains("Maria"), "{path}");
        let response = other_agent.get(path).await.expect_status(200);
        assert!(!response.text().contains("Maria"), "{path}");
    }
}
