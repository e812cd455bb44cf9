//! Sign-in with an emailed code or a password, and the sessions that both start.

mod code;
mod password;
mod password_hash;
mod routes;
mod session;

use std::net::Ipv6Addr;

use ipnet::Ipv6Net;

pub use code::send_sign_in_code;
pub use password::count_password_attempt;
pub use password_hash::{hash_password, verify_password};
pub use routes::create_router;
pub use session::{CurrentAgent, SignInMethod};

const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// Returns the rate limit key of `ip`. One IPv6 subscriber can use every address of a /64.
fn get_network_key(ip: &str) -> String {
    match ip.parse::<Ipv6Addr>() {
        Ok(address) => Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)
            .trunc()
            .to_string(),
        Err(_) => ip.to_owned(),
    }
}
