mod code_sign_in;
mod passwords;
mod profile;
mod sessions;

const AGENT_EMAIL: &str = "dana@example.com";
