//! The test login and its documents, created through the real API.

mod client;
mod runner;
mod scenarios;

use std::net::Ipv4Addr;

use anyhow::Context;
use chrono::Utc;
use curbsign::context::AppContext;
use curbsign::jobs::JobQueue;
use curbsign::{router, server, worker};
use curbsign_dev::wait_for_due_jobs;
use serde_json::json;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use self::client::{ApiClient, get_string};
use self::runner::ScenarioRunner;
use self::scenarios::{AGENT, SCENARIOS};
use crate::stand_ins::StandIns;

const AGENT_PASSWORD: &str = "curbsign-demo";

/// Runs a private server while it works, so no other client sees the clock being moved.
pub async fn create_demo_data(context: &AppContext, stand_ins: &StandIns) -> anyhow::Result<()> {
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await?;
    let client = ApiClient::new(format!("http://{}", listener.local_addr()?), AGENT.ip)?;
    let shutdown = CancellationToken::new();
    let router = router::create_router(context);
    let client_timeout = context.config.get_client_timeout();

    let (result, (), ()) = tokio::join!(
        async {
            let _guard = shutdown.drop_guard_ref();
            run_scenarios(context, stand_ins, client).await
        },
        server::serve_http(listener, router, client_timeout, shutdown.clone()),
        worker::run_worker(context.clone(), shutdown.clone()),
    );
    result
}

async fn run_scenarios(
    context: &AppContext,
    stand_ins: &StandIns,
    client: ApiClient,
) -> anyhow::Result<()> {
    stand_ins.clock.advance_by(-SCENARIOS[0].age);
    let agent = sign_in_agent(context, stand_ins, client).await?;
    agent
        .put("/account/password", json!({ "password": AGENT_PASSWORD }))
        .await?;
    let profile = json!({
        "name": AGENT.name,
        "brokerage": "Harborline Realty",
        "phone": "(555) 010-0142",
        "pushEnabled": true,
    });
    agent.patch("/account", profile).await?;
    let device = json!({ "token": "demo-device", "platform": "ios" });
    agent.put("/account/device-token", device).await?;

    let runner = ScenarioRunner {
        context,
        stand_ins,
        agent,
    };
    for scenario in SCENARIOS {
        runner
            .run_scenario(scenario)
            .await
            .context(scenario.title)?;
    }
    runner.agent.post("/auth/sign-out", json!({})).await?;
    stand_ins.clock.set_time(Utc::now());
    Ok(())
}

async fn sign_in_agent(
    context: &AppContext,
    stand_ins: &StandIns,
    client: ApiClient,
) -> anyhow::Result<ApiClient> {
    client
        .post("/auth/code/request", json!({ "email": AGENT.email }))
        .await?;
    wait_for_due_jobs(context, &[JobQueue::SignIn]).await?;
    let emails = stand_ins.mail_catcher.list_emails_to(AGENT.email);
    let code = emails.last().and_then(|email| email.find_sign_in_code());
    let body = json!({ "email": AGENT.email, "code": code });
    let session = client.post("/auth/code/verify", body).await?;
    Ok(client.with_session(get_string(&session, "token")?))
}
