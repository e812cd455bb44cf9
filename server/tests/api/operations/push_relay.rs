use axum::http::StatusCode;
use axum::routing::post;
use axum::{Json, Router};
use curbsign::push::{Device, DevicePlatform, PushGateway, PushMessage, PushRelay};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::sync::mpsc::unbounded_channel;

/// Sends one push to a loopback relay that gives the response. Returns the result and the request.
async fn send_push(status: StatusCode, response: Value) -> (anyhow::Result<()>, Value) {
    let (sender, mut requests) = unbounded_channel();
    let handler = async move |Json(request): Json<Value>| {
        sender.send(request).unwrap();
        (status, Json(response))
    };
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let push_url = format!("http://{}/api/push", listener.local_addr().unwrap());
    let router = Router::new().route("/api/push", post(handler));
    tokio::spawn(axum::serve(listener, router).into_future());

    let relay = PushRelay::new(push_url.parse().unwrap(), "com.example.curbsign".into()).unwrap();
    let message = PushMessage {
        agent_id: "agent".into(),
        devices: vec![
            Device {
                token: "apns-token".into(),
                platform: DevicePlatform::Ios,
            },
            Device {
                token: "fcm-token".into(),
                platform: DevicePlatform::Android,
            },
        ],
        title: "Maria signed".into(),
        body: "Offer".into(),
        document_id: "document".into(),
    };
    (relay.send(message).await, requests.try_recv().unwrap())
}

#[tokio::test]
async fn request_has_the_gorush_format_of_each_platform() {
    let response = json!({ "success": "ok", "counts": 2, "logs": [] });

    let (result, request) = send_push(StatusCode::OK, response).await;

    result.unwrap();
    let expected = json!({ "notifications": [
        {
            "tokens": ["apns-token"], "platform": 1, "topic": "com.example.curbsign",
            "title": "Maria signed", "message": "Offer", "priority": "high", "sound": "default",
            "data": { "documentId": "document" },
        },
        {
            "tokens": ["fcm-token"], "platform": 2, "topic": null,
            "title": "Maria signed", "message": "Offer", "priority": "high", "sound": "default",
            "data": { "documentId": "document" },
        },
    ] });
    assert_eq!(request, expected);
}

#[tokio::test]
async fn failure_reported_with_status_200_is_an_error() {
    let logs = json!([{ "type": "failed-push", "platform": "ios", "error": "BadDeviceToken" }]);

    let (result, _) = send_push(StatusCode::OK, json!({ "success": "ok", "logs": logs })).await;

    assert!(result.unwrap_err().to_string().contains("BadDeviceToken"));
}

#[tokio::test]
async fn rejected_request_is_an_error() {
    let (result, _) = send_push(StatusCode::BAD_REQUEST, json!({ "code": 400 })).await;

    assert!(result.is_err());
}
