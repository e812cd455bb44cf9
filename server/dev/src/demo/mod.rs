//! The test login and its documents, created through the real API.

mod client;

use std::net::Ipv4Addr;

use anyhow::Context;
use curbsign::context::AppContext;
use curbsign::{router, server, worker};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use self::client::{ApiClient, get_string};
use crate::stand_ins::StandIns;

const TEST_LOGIN_JSON: &str = include_str!("../../../../dev/testLogin.json");
const AGENT_NAME: &str = "Dana Reyes";
const AGENT_IP: &str = "198.51.100.3";

/// Runs a private server while it works, so no other client sees the clock being moved.
pub async fn create_demo_data(context: &AppContext, stand_ins: &StandIns) -> anyhow::Result<()> {
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await?;
    let client = ApiClient::new(format!("http://{}", listener.local_addr()?), AGENT_IP)?;
    let shutdown = CancellationToken::new();
    let router = router::create_router(context);
    let client_timeout = context.config.get_client_timeout();

    let (result, (), ()) = tokio::join!(
        async {
            let _guard = shutdown.drop_guard_ref();
            create_test_login(client, stand_ins).await.map(drop)
        },
        server::serve_http(listener, router, client_timeout, shutdown.clone()),
        worker::run_worker(context.clone(), shutdown.clone()),
    );
    result
}

/// Returns a client that is signed in as the new agent.
async fn create_test_login(client: ApiClient, stand_ins: &StandIns) -> anyhow::Result<ApiClient> {
    let login: Value = serde_json::from_str(TEST_LOGIN_JSON)?;
    let address = get_string(&login, "email")?;
    client
        .post("/auth/code/request", json!({ "email": address }))
        .await?;
    let email = stand_ins
        .mail_catcher
        .wait_for_email(|email| email.to == address)
        .await?;
    let code = email.find_sign_in_code().context("the email has no code")?;
    let session = client
        .post(
            "/auth/code/verify",
            json!({ "email": address, "code": code }),
        )
        .await?;

    let client = client.with_session(get_string(&session, "token")?);
    client
        .put(
            "/account/password",
            json!({ "password": login["password"] }),
        )
        .await?;
    let profile = json!({
        "name": AGENT_NAME,
        "brokerage": "Harbour Realty",
        "phone": "(416) 555-0142",
    });
    client.patch("/account", profile).await?;
    Ok(client)
}
