//! The client's IP address and user agent, as recorded in the audit trail.

use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use ipnet::IpNet;
use itertools::Itertools;

use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::text::normalize_line;

const FORWARDED_FOR_HEADER: &str = "x-forwarded-for";
const MAX_USER_AGENT_LENGTH: usize = 400;

/// The default value, with empty strings, describes an action of the server itself.
#[derive(Clone, Debug, Default)]
pub struct RequestMetadata {
    pub ip: String,
    pub user_agent: String,
}

impl FromRequestParts<AppContext> for RequestMetadata {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, context: &AppContext) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the request has no peer address")?;
        let ip = find_client_ip(peer.ip(), &parts.headers, &context.config.trusted_proxies);
        Ok(Self {
            ip: ip.to_string(),
            user_agent: read_user_agent(&parts.headers),
        })
    }
}

/// Follows `X-Forwarded-For` from the right, for as long as the entry comes from a trusted proxy.
fn find_client_ip(peer_ip: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let forwarded_for = headers
        .get_all(FORWARDED_FOR_HEADER)
        .iter()
        .map(|value| String::from_utf8_lossy(value.as_bytes()))
        .join(",");
    let mut client_ip = peer_ip.to_canonical();
    for forwarded_ip in forwarded_for.rsplit(',').map_while(parse_forwarded_ip) {
        if !trusted_proxies
            .iter()
            .any(|proxy| proxy.contains(&client_ip))
        {
            break;
        }
        client_ip = forwarded_ip.to_canonical();
    }
    client_ip
}

/// Some proxies append the client's port.
fn parse_forwarded_ip(entry: &str) -> Option<IpAddr> {
    let entry = entry.trim();
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

fn read_user_agent(headers: &HeaderMap) -> String {
    let Some(value) = headers.get(header::USER_AGENT) else {
        return String::new();
    };
    normalize_line(&String::from_utf8_lossy(value.as_bytes()))
        .chars()
        .take(MAX_USER_AGENT_LENGTH)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_ip(peer_ip: &str, header_values: &[&str]) -> String {
        let mut headers = HeaderMap::new();
        for value in header_values {
            headers.append(FORWARDED_FOR_HEADER, value.parse().unwrap());
        }
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        find_client_ip(peer_ip.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn entries_supplied_by_the_client_are_ignored() {
        let ip = resolve_ip("10.0.0.1", &["192.0.2.1, 203.0.113.9", "10.0.0.2"]);
        assert_eq!(ip, "203.0.113.9");
    }

    #[test]
    fn malformed_entry_resolves_to_the_proxy() {
        assert_eq!(resolve_ip("10.0.0.1", &["192.0.2.1, unknown"]), "10.0.0.1");
    }

    #[test]
    fn mapped_addresses_and_ports_are_normalized() {
        let ip = resolve_ip("::ffff:10.0.0.1", &["203.0.113.9:51000"]);
        assert_eq!(ip, "203.0.113.9");
    }
}
