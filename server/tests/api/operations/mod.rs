mod backup;
mod detect_command;
mod serve_command;
mod connections;
mod http;
mod job_queue;
mod push_relay;
mod smtp;

const AGENT_EMAIL: &str = "dana@example.com";
