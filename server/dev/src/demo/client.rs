use anyhow::{Context, ensure};
use reqwest::multipart::Form;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;

const USER_AGENT: &str = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) \
    AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1";

/// Calls the API as one person.
#[derive(Clone)]
pub struct ApiClient {
    client: Client,
    base_url: String,
    ip: String,
    session_token: Option<String>,
}

impl ApiClient {
    pub fn new(base_url: String, ip: &str) -> reqwest::Result<Self> {
        Ok(Self {
            client: Client::builder()
                .user_agent(USER_AGENT)
                .no_proxy()
                .build()?,
            base_url,
            ip: ip.to_owned(),
            session_token: None,
        })
    }

    pub fn with_session(self, session_token: &str) -> Self {
        Self {
            session_token: Some(session_token.to_owned()),
            ..self
        }
    }

    pub fn create_anonymous_client(&self, ip: &str) -> Self {
        Self {
            ip: ip.to_owned(),
            session_token: None,
            ..self.clone()
        }
    }

    pub async fn get(&self, path: &str) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> anyhow::Result<Value> {
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }

    fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .client
            .request(method, format!("{}{path}", self.base_url))
            .header("x-forwarded-for", &self.ip);
        match &self.session_token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }
}

/// Returns the JSON body, or `null` if the response has none.
async fn send_request(request: RequestBuilder) -> anyhow::Result<Value> {
    let response = request.send().await?;
    let (status, url) = (response.status(), response.url().clone());
    let body = response.text().await?;
    ensure!(
        status.is_success(),
        "{} returned {status}: {body}",
        url.path()
    );
    Ok(serde_json::from_str(&body).unwrap_or_default())
}

pub fn get_string<'value>(object: &'value Value, key: &str) -> anyhow::Result<&'value str> {
    object[key]
        .as_str()
        .with_context(|| format!("the response has no string `{key}`"))
}

pub fn get_array<'value>(object: &'value Value, key: &str) -> anyhow::Result<&'value Vec<Value>> {
    object[key]
        .as_array()
        .with_context(|| format!("the response has no array `{key}`"))
}
