//! Settings, read from `CURBSIGN_*` environment variables or the equivalent flags.
//!
//! A required setting repeats its variable as `value_name`, so that clap names it when it is missing.

use std::net::IpAddr;
use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Context, ensure};
use clap::Args;
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::{Host, Url};

use crate::rate_limit::RateLimits;

const DEFAULT_CLIENT_TIMEOUT_SECONDS: u64 = 60;

/// Settings of `curbsign serve`.
#[derive(Args)]
pub struct ServeConfig {
    #[command(flatten)]
    pub config: Config,

    /// Host and port to listen on, such as 127.0.0.1:8080
    #[arg(
        long,
        env = "CURBSIGN_BIND_ADDRESS",
        value_name = "CURBSIGN_BIND_ADDRESS"
    )]
    pub bind_address: String,

    /// SMTP server, such as smtps://user:password@smtp.example.com
    #[arg(
        long,
        env = "CURBSIGN_SMTP_URL",
        value_name = "CURBSIGN_SMTP_URL",
        hide_env_values = true
    )]
    pub smtp_url: String,

    /// Sender of every email, such as "Curbsign <sign@example.com>"
    #[arg(long, env = "CURBSIGN_MAIL_FROM", value_name = "CURBSIGN_MAIL_FROM")]
    pub mail_from: Mailbox,

    /// Push endpoint of a gorush relay, such as http://127.0.0.1:8088/api/push
    #[arg(
        long,
        env = "CURBSIGN_PUSH_RELAY_URL",
        hide_env_values = true,
        requires = "ios_bundle_id"
    )]
    pub push_relay_url: Option<Url>,

    /// Bundle identifier of the iOS app, which is the APNs topic
    #[arg(long, env = "CURBSIGN_IOS_BUNDLE_ID")]
    pub ios_bundle_id: Option<String>,
}

/// Settings that do not depend on how mail and pushes are delivered.
#[derive(Args, Clone, Debug)]
pub struct Config {
    /// Directory of the database, the documents and the generated keys
    #[arg(
        long,
        env = "CURBSIGN_DATA_DIRECTORY",
        value_name = "CURBSIGN_DATA_DIRECTORY"
    )]
    pub data_directory: PathBuf,

    /// Origin at which clients reach this server, such as https://sign.example.com
    #[arg(long, env = "CURBSIGN_PUBLIC_URL", value_name = "CURBSIGN_PUBLIC_URL", value_parser = parse_public_url)]
    pub public_url: Url,

    /// Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted
    #[arg(
        long,
        env = "CURBSIGN_TRUSTED_PROXIES",
        value_delimiter = ',',
        value_parser = parse_network
    )]
    pub trusted_proxies: Vec<IpNet>,

    /// PEM private key that seals documents [default: generated in the data directory]
    #[arg(
        long,
        env = "CURBSIGN_SEAL_KEY_FILE",
        requires = "seal_certificate_file"
    )]
    pub seal_key_file: Option<PathBuf>,

    /// PEM certificate chain of the seal key, leaf first
    #[arg(
        long,
        env = "CURBSIGN_SEAL_CERTIFICATE_FILE",
        requires = "seal_key_file"
    )]
    pub seal_certificate_file: Option<PathBuf>,

    /// Seconds after which a client that sends or reads nothing is disconnected
    #[arg(
        long,
        env = "CURBSIGN_CLIENT_TIMEOUT_SECONDS",
        default_value_t = DEFAULT_CLIENT_TIMEOUT_SECONDS,
        value_parser = clap::value_parser!(u64).range(1..=3600)
    )]
    pub client_timeout_seconds: u64,

    #[command(flatten)]
    pub rate_limits: RateLimits,
}

impl Config {
    /// Creates a configuration with every optional setting at its default.
    pub fn new(data_directory: PathBuf, public_url: Url) -> Self {
        Self {
            data_directory,
            public_url,
            trusted_proxies: Vec::new(),
            seal_key_file: None,
            seal_certificate_file: None,
            client_timeout_seconds: DEFAULT_CLIENT_TIMEOUT_SECONDS,
            rate_limits: RateLimits::DEFAULT,
        }
    }

    /// Returns the absolute URL of `path_and_query`, which starts with a slash.
    pub fn build_url(&self, path_and_query: &str) -> String {
        let origin = self.public_url.as_str().trim_end_matches('/');
        format!("{origin}{path_and_query}")
    }

    pub fn is_https(&self) -> bool {
        self.public_url.scheme() == "https"
    }

    pub fn get_client_timeout(&self) -> Duration {
        Duration::from_secs(self.client_timeout_seconds)
    }
}

fn parse_public_url(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value).context("expected a URL such as https://sign.example.com")?;
    ensure!(
        url.scheme() == "https" || (url.scheme() == "http" && has_loopback_host(&url)),
        "the URL must use https unless its host is loopback, because signing links are secrets"
    );
    ensure!(
        url.as_str() == format!("{}/", url.origin().ascii_serialization()),
        "the URL must have no path, query or credentials"
    );
    Ok(url)
}

fn has_loopback_host(url: &Url) -> bool {
    match url.host() {
        Some(Host::Domain(domain)) => domain == "localhost",
        Some(Host::Ipv4(address)) => address.is_loopback(),
        Some(Host::Ipv6(address)) => address.is_loopback(),
        None => false,
    }
}

fn parse_network(value: &str) -> anyhow::Result<IpNet> {
    let value = value.trim();
    value
        .parse::<IpNet>()
        .or_else(|_| value.parse::<IpAddr>().map(IpNet::from))
        .context("expected an IP address or a CIDR range such as 10.0.0.0/8")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn public_url_accepts_https_and_loopback_http() {
        for url in [
            "https://sign.example.com",
            "https://sign.example.com:8443/",
            "http://localhost:8080",
            "http://127.0.0.1:8080",
            "http://[::1]:8080",
        ] {
            assert!(parse_public_url(url).is_ok(), "{url}");
        }
    }

    #[test]
    fn public_url_rejects_remote_http_and_anything_but_an_origin() {
        for url in [
            "http://sign.example.com",
            "http://localhost.example.com",
            "sign.example.com",
            "https://example.com/sign",
            "https://example.com/?a=1",
        ] {
            assert!(parse_public_url(url).is_err(), "{url}");
        }
    }

    #[test]
    fn trusted_proxy_is_an_address_or_a_range() {
        assert_eq!(parse_network(" 10.0.0.1").unwrap().prefix_len(), 32);
        assert_eq!(parse_network("10.0.0.0/8").unwrap().prefix_len(), 8);
        assert!(parse_network("proxy").is_err());
    }
}
