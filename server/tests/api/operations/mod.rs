mod backup;
mod connections;
mod detect_command;
mod http;
mod job_queue;
mod migrations;
mod push_relay;
mod serve_command;
mod smtp;

const AGENT_EMAIL: &str = "dana@example.com";
