-- Times are RFC 3339 text in UTC, which sorts chronologically.

CREATE TABLE agents (
    id            TEXT PRIMARY KEY NOT NULL,
    email         TEXT NOT NULL,
    name          TEXT,
    brokerage     TEXT,
    phone         TEXT,
    password_hash TEXT,
    push_enabled  BOOLEAN NOT NULL DEFAULT FALSE,
    created_at    TEXT NOT NULL,
    deleted_at    TEXT
);

-- A deleted agent keeps its email until the purge, while the address can register again at once.
CREATE UNIQUE INDEX agents_by_email ON agents (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id             TEXT PRIMARY KEY NOT NULL,
    agent_id       TEXT NOT NULL REFERENCES agents (id) ON DELETE CASCADE,
    token_hash     TEXT NOT NULL UNIQUE,
    sign_in_method TEXT NOT NULL CHECK (sign_in_method IN ('code', 'password')),
    created_at     TEXT NOT NULL,
    expires_at     TEXT NOT NULL
);

CREATE INDEX sessions_by_agent ON sessions (agent_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    id            TEXT PRIMARY KEY NOT NULL,
    email         TEXT NOT NULL UNIQUE,
    -- NULL until the mail job generates the code.
    code_hash     TEXT,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    expires_at    TEXT NOT NULL
);

CREATE INDEX sign_in_codes_by_expiry ON sign_in_codes (expires_at);

CREATE TABLE device_tokens (
    id         TEXT PRIMARY KEY NOT NULL,
    agent_id   TEXT NOT NULL REFERENCES agents (id) ON DELETE CASCADE,
    session_id TEXT NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
    token      TEXT NOT NULL UNIQUE,
    platform   TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at TEXT NOT NULL
);

CREATE INDEX device_tokens_by_agent ON device_tokens (agent_id);

-- One row per counted action, until it leaves the limit's sliding window.
CREATE TABLE rate_limit_events (
    key_hash   TEXT NOT NULL,
    expires_at TEXT NOT NULL
);

CREATE INDEX rate_limit_events_by_key ON rate_limit_events (key_hash, expires_at);
CREATE INDEX rate_limit_events_by_expiry ON rate_limit_events (expires_at);

CREATE TABLE jobs (
    -- AUTOINCREMENT: a running job whose row was deleted must not share its id with a new job.
    id                   INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    agent_id             TEXT REFERENCES agents (id) ON DELETE CASCADE,
    queue                 TEXT NOT NULL,
    payload              TEXT NOT NULL,
    run_at               TEXT NOT NULL,
    failed_attempt_count INTEGER NOT NULL DEFAULT 0
);

CREATE INDEX jobs_by_queue ON jobs (queue, run_at);
CREATE INDEX jobs_by_agent ON jobs (agent_id);
