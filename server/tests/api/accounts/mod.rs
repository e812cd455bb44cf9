mod code_rate_limits;
mod code_sign_in;
mod deletion;
mod export;
mod isolation;
mod passwords;
mod profile;
mod push;
mod sessions;

const AGENT_EMAIL: &str = "dana@example.com";
