//! Sliding-window rate limits. They are stored in the database, so a restart does not reset them.

use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use clap::Args;
use sqlx::SqliteConnection;

use crate::error::{ApiError, ApiResult};
use crate::token::hash_token;

const QUARTER_HOUR: TimeDelta = TimeDelta::minutes(15);
const DAY: TimeDelta = TimeDelta::days(1);

/// The number of actions that each [`Limit`] allows in its window.
#[derive(Args, Clone, Copy, Debug)]
pub struct RateLimits {
    /// Sign-in codes per email address per 15 minutes
    #[arg(long, env = "CURBSIGN_CODES_PER_ADDRESS", default_value_t = Self::DEFAULT.codes_per_address)]
    pub codes_per_address: u32,

    /// Sign-in codes per email address per day
    #[arg(long, env = "CURBSIGN_DAILY_CODES_PER_ADDRESS", default_value_t = Self::DEFAULT.daily_codes_per_address)]
    pub daily_codes_per_address: u32,

    /// Sign-in codes per IP address per 15 minutes
    #[arg(long, env = "CURBSIGN_CODES_PER_IP", default_value_t = Self::DEFAULT.codes_per_ip)]
    pub codes_per_ip: u32,

    /// Password attempts per email address per 15 minutes
    #[arg(long, env = "CURBSIGN_PASSWORD_ATTEMPTS_PER_ADDRESS", default_value_t = Self::DEFAULT.password_attempts_per_address)]
    pub password_attempts_per_address: u32,

    /// Password attempts per IP address per 15 minutes
    #[arg(long, env = "CURBSIGN_PASSWORD_ATTEMPTS_PER_IP", default_value_t = Self::DEFAULT.password_attempts_per_ip)]
    pub password_attempts_per_ip: u32,

    /// Resends and reminders per party per day
    #[arg(long, env = "CURBSIGN_RESENDS_PER_PARTY", default_value_t = Self::DEFAULT.resends_per_party)]
    pub resends_per_party: u32,

    /// Invitations per account per day
    #[arg(long, env = "CURBSIGN_INVITATIONS_PER_ACCOUNT", default_value_t = Self::DEFAULT.invitations_per_account)]
    pub invitations_per_account: u32,
}

impl RateLimits {
    pub const DEFAULT: Self = Self {
        codes_per_address: 5,
        daily_codes_per_address: 20,
        codes_per_ip: 100,
        password_attempts_per_address: 10,
        password_attempts_per_ip: 100,
        resends_per_party: 10,
        invitations_per_account: 500,
    };
}

#[derive(Clone, Copy, Debug)]
pub enum Limit {
    CodesPerAddress,
    DailyCodesPerAddress,
    CodesPerIp,
    PasswordAttemptsPerAddress,
    PasswordAttemptsPerIp,
    ResendsPerParty,
    InvitationsPerAccount,
}

impl Limit {
    fn get_refusal_message(self) -> &'static str {
        match self {
            Self::CodesPerAddress | Self::DailyCodesPerAddress | Self::CodesPerIp => {
                "Too many codes have been requested."
            }
            Self::PasswordAttemptsPerAddress | Self::PasswordAttemptsPerIp => {
                "Too many password attempts."
            }
            Self::ResendsPerParty => "This person has been emailed too many times today.",
            Self::InvitationsPerAccount => "You've reached the daily limit for invitations.",
        }
    }
}

pub struct RateLimiter {
    limits: RateLimits,
}

impl RateLimiter {
    pub fn new(limits: RateLimits) -> Self {
        Self { limits }
    }

    /// Counts one action by `key` against `limit`, or returns 429 if none is left.
    ///
    /// The action counts only if the transaction of `connection` commits.
    pub async fn consume(
        &self,
        connection: &mut SqliteConnection,
        limit: Limit,
        key: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let (max_count, window) = self.get_quota(limit);
        // Keys are email and IP addresses, and these rows can outlive a deleted account.
        let key_hash = hash_token(&format!("{limit:?}:{key}"));

        sqlx::query!("DELETE FROM rate_limit_events WHERE expires_at <= ?", now)
            .execute(&mut *connection)
            .await?;
        let usage = sqlx::query!(
            r#"SELECT COUNT(*) AS "count!: u32", MIN(expires_at) AS "first_expiry?: DateTime<Utc>"
               FROM rate_limit_events WHERE key_hash = ?"#,
            key_hash
        )
        .fetch_one(&mut *connection)
        .await?;
        if usage.count >= max_count {
            let delay = usage.first_expiry.map_or(window, |expiry| expiry - now);
            return Err(create_refusal(limit, delay));
        }

        let expires_at = now + window;
        sqlx::query!(
            "INSERT INTO rate_limit_events (key_hash, expires_at) VALUES (?, ?)",
            key_hash,
            expires_at
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_quota(&self, limit: Limit) -> (u32, TimeDelta) {
        let limits = &self.limits;
        match limit {
            Limit::CodesPerAddress => (limits.codes_per_address, QUARTER_HOUR),
            Limit::DailyCodesPerAddress => (limits.daily_codes_per_address, DAY),
            Limit::CodesPerIp => (limits.codes_per_ip, QUARTER_HOUR),
            Limit::PasswordAttemptsPerAddress => {
                (limits.password_attempts_per_address, QUARTER_HOUR)
            }
            Limit::PasswordAttemptsPerIp => (limits.password_attempts_per_ip, QUARTER_HOUR),
            Limit::ResendsPerParty => (limits.resends_per_party, DAY),
            Limit::InvitationsPerAccount => (limits.invitations_per_account, DAY),
        }
    }
}

fn create_refusal(limit: Limit, delay: TimeDelta) -> ApiError {
    let seconds = delay.as_seconds_f64().ceil() as u32;
    let delay_text = match seconds.div_ceil(60) {
        0..=1 => "a minute".to_owned(),
        minutes @ 2..=90 => format!("{minutes} minutes"),
        minutes => format!("{} hours", minutes.div_ceil(60)),
    };
    let message = format!("{} Try again in {delay_text}.", limit.get_refusal_message());
    ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message).with_retry_after(seconds)
}
