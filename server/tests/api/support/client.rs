use std::sync::LazyLock;

use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder, redirect};
use serde_json::Value;
use url::Url;

use super::WAIT_TIMEOUT;

// Connections are not reused, because each test has its own runtime.
static HTTP_CLIENT: LazyLock<Client> = LazyLock::new(|| {
    Client::builder()
        .no_proxy()
        .pool_max_idle_per_host(0)
        .redirect(redirect::Policy::none())
        .timeout(WAIT_TIMEOUT)
        .user_agent("CurbsignTests/1.0")
        .build()
        .unwrap()
});

/// One caller. Its methods take a path or an absolute URL, and do not follow redirects.
#[derive(Clone)]
pub struct TestClient {
    base_url: Url,
    pub headers: HeaderMap,
}

impl TestClient {
    pub fn new(base_url: Url) -> Self {
        Self {
            base_url,
            headers: HeaderMap::new(),
        }
    }

    /// Adds a header to every request.
    pub fn with_header(mut self, name: &'static str, value: &str) -> Self {
        self.headers.insert(name, value.parse().unwrap());
        self
    }

    pub fn with_session(self, token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send_without_body(Method::GET, path).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send_without_body(Method::DELETE, path).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).multipart(form)).await
    }

    pub async fn send_without_body(&self, method: Method, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(method, path)).await
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        HTTP_CLIENT
            .request(method, self.base_url.join(path).unwrap())
            .headers(self.headers.clone())
    }
}

pub fn create_file_part(file_name: &str, bytes: impl Into<Vec<u8>>) -> Part {
    Part::bytes(bytes.into())
        .file_name(file_name.to_owned())
        .mime_str("application/pdf")
        .unwrap()
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
}

impl TestResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            bytes: response.bytes().await.unwrap().into(),
        }
    }

    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.bytes).unwrap()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Self {
        assert_eq!(self.status, expected, "body: {:.500}", self.text());
        self
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_json(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "status {}, body: {}",
            self.status,
            self.text()
        );
        self.json()
    }

    /// Asserts an error with a message, and returns its body.
    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) -> Value {
        let body = self.expect_status(expected_status).json();
        assert_eq!(body["code"], expected_code, "body: {body}");
        assert!(body["message"].is_string(), "body: {body}");
        body
    }
}
