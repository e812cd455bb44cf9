CREATE TABLE documents (
    -- The rowid of the document in document_search.
    sequence INTEGER PRIMARY KEY NOT NULL,
    id TEXT NOT NULL UNIQUE,
    agent_id TEXT NOT NULL REFERENCES agents (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    status TEXT NOT NULL
        CHECK (status IN ('draft', 'detecting', 'ready', 'sent', 'completed', 'voided', 'expired')),
    -- File names of the normalized and the sealed PDF in the document's directory.
    source_key TEXT NOT NULL,
    sealed_key TEXT,
    seal_hash TEXT,
    verification_status TEXT CHECK (verification_status IN ('intact', 'altered')),
    verified_at TEXT,
    page_count INTEGER NOT NULL DEFAULT 0,
    -- Detection has finished, failed or been skipped for this many leading pages.
    detected_page_count INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    sent_at TEXT,
    completed_at TEXT,
    expires_at TEXT,
    sign_by TEXT,
    -- IANA time zone of the agent at Send.
    time_zone TEXT,
    last_reminder_number INTEGER NOT NULL DEFAULT 0,
    void_reason TEXT,
    last_event_at TEXT NOT NULL,
    -- Reveals the removal of events from the end of the audit chain.
    last_audit_hash TEXT NOT NULL,
    tab TEXT GENERATED ALWAYS AS (
        CASE
            WHEN status = 'sent' THEN 'in_progress'
            WHEN status IN ('completed', 'voided', 'expired') THEN 'completed'
            ELSE 'drafts'
        END
    ) STORED
) STRICT;

CREATE INDEX documents_by_agent ON documents (agent_id, last_event_at);
CREATE INDEX documents_by_tab ON documents (agent_id, tab, last_event_at);
CREATE INDEX documents_by_seal_hash ON documents (seal_hash) WHERE seal_hash IS NOT NULL;

-- The prefix indexes let a search stop after one page of results instead of merging every match.
CREATE VIRTUAL TABLE document_search USING fts5 (
    agent_key,
    words,
    tokenize = 'unicode61 remove_diacritics 2',
    prefix = '1 2 3 4 5 6 7 8 9 10'
);

CREATE TRIGGER documents_delete_search_entry AFTER DELETE ON documents
BEGIN
    DELETE FROM document_search WHERE rowid = OLD.sequence;
END;

CREATE TABLE document_files (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    first_page INTEGER NOT NULL,
    page_count INTEGER NOT NULL,
    name TEXT NOT NULL,
    -- File name of the unchanged upload in the document's directory.
    storage_key TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    has_digital_signature INTEGER NOT NULL,
    -- JSON array of the form widgets that normalization flattened.
    widgets TEXT NOT NULL,
    PRIMARY KEY (document_id, first_page)
) STRICT;

-- Idempotency keys of upload requests.
CREATE TABLE uploads (
    agent_id TEXT NOT NULL,
    upload_id TEXT NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    PRIMARY KEY (agent_id, upload_id)
) STRICT;

CREATE INDEX uploads_by_document ON uploads (document_id);

CREATE TABLE pages (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page INTEGER NOT NULL,
    width REAL NOT NULL,
    height REAL NOT NULL,
    PRIMARY KEY (document_id, page)
) STRICT;

CREATE TABLE detections (
    document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    -- JSON array of DetectionResult.
    results TEXT NOT NULL
) STRICT;

CREATE TABLE parties (
    id TEXT PRIMARY KEY NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    email TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('buyer', 'seller', 'other')),
    role_index INTEGER NOT NULL,
    role_label TEXT,
    signing_order INTEGER NOT NULL,
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'viewed', 'signed', 'declined')),
    mail_state TEXT CHECK (mail_state IN ('queued', 'sent', 'failed')),
    -- Only link tokens of this generation are valid.
    link_generation INTEGER NOT NULL DEFAULT 0,
    -- NULL until the party is invited.
    link_expires_at TEXT,
    is_link_expiry_reported INTEGER NOT NULL DEFAULT 0,
    viewed_at TEXT,
    signed_at TEXT,
    signing_channel TEXT CHECK (signing_channel IN ('email', 'agent', 'in_person')),
    time_zone TEXT,
    declined_at TEXT,
    decline_reason TEXT,
    -- Set when Resend to another address hands the role to a new party.
    replaced_at TEXT
) STRICT;

CREATE INDEX parties_by_document ON parties (document_id);
CREATE UNIQUE INDEX parties_by_role ON parties (document_id, role, role_index) WHERE replaced_at IS NULL;

CREATE TABLE ink_images (
    party_id TEXT NOT NULL REFERENCES parties (id) ON DELETE CASCADE,
    field_type TEXT NOT NULL CHECK (field_type IN ('signature', 'initials')),
    png BLOB NOT NULL,
    PRIMARY KEY (party_id, field_type)
) STRICT;

CREATE TABLE link_tokens (
    token_hash TEXT PRIMARY KEY NOT NULL,
    party_id TEXT NOT NULL REFERENCES parties (id) ON DELETE CASCADE,
    generation INTEGER NOT NULL,
    channel TEXT NOT NULL CHECK (channel IN ('email', 'agent', 'in_person')),
    expires_at TEXT NOT NULL
) STRICT;

CREATE INDEX link_tokens_by_party ON link_tokens (party_id);

CREATE TABLE download_tokens (
    token_hash TEXT PRIMARY KEY NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    expires_at TEXT NOT NULL
) STRICT;

CREATE INDEX download_tokens_by_document ON download_tokens (document_id);

CREATE TABLE copy_recipients (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    email TEXT NOT NULL,
    mail_state TEXT CHECK (mail_state IN ('queued', 'sent', 'failed')),
    PRIMARY KEY (document_id, position)
) STRICT;

-- A field belongs to the party that has its role and role_index.
CREATE TABLE fields (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('signature', 'initials', 'date', 'text', 'checkbox')),
    page INTEGER NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    required INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('detected', 'manual')),
    role TEXT CHECK (role IN ('buyer', 'seller', 'other')),
    role_index INTEGER,
    role_label TEXT,
    confidence REAL,
    section TEXT,
    shared_group TEXT,
    choice_group TEXT,
    value TEXT,
    PRIMARY KEY (document_id, id)
) STRICT;

CREATE INDEX filled_fields_by_page ON fields (document_id, page) WHERE value IS NOT NULL;

CREATE TABLE markups (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('strike', 'text', 'check')),
    page INTEGER NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    text TEXT,
    PRIMARY KEY (document_id, id)
) STRICT;

CREATE INDEX markups_by_page ON markups (document_id, page);

CREATE TABLE contacts (
    agent_id TEXT NOT NULL REFERENCES agents (id) ON DELETE CASCADE,
    email TEXT NOT NULL,
    name TEXT NOT NULL,
    -- Name and address in lower case; SQLite folds the case of ASCII letters only.
    search_text TEXT NOT NULL,
    last_used_at TEXT NOT NULL,
    PRIMARY KEY (agent_id, email)
) STRICT;

CREATE INDEX contacts_by_last_use ON contacts (agent_id, last_used_at);

CREATE TABLE audit_events (
    sequence INTEGER PRIMARY KEY NOT NULL,
    id TEXT NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    party_id TEXT,
    type TEXT NOT NULL CHECK (type IN (
        'created', 'sent', 'viewed', 'signed', 'completed', 'voided', 'link_resent', 'downloaded',
        'declined', 'expired', 'reminder_sent'
    )),
    at TEXT NOT NULL,
    ip TEXT NOT NULL,
    user_agent TEXT NOT NULL,
    -- JSON object of strings.
    metadata TEXT NOT NULL,
    prev_hash TEXT NOT NULL,
    hash TEXT NOT NULL
) STRICT;

CREATE INDEX audit_events_by_document ON audit_events (document_id);

-- SQLite has no grants, so these triggers make the table append-only.
CREATE TRIGGER audit_events_refuse_update BEFORE UPDATE ON audit_events
BEGIN
    SELECT RAISE(ABORT, 'audit_events is append-only');
END;

-- The cascade from a deleted document passes, because the document is already gone.
CREATE TRIGGER audit_events_refuse_delete BEFORE DELETE ON audit_events
WHEN EXISTS (SELECT 1 FROM documents WHERE id = OLD.document_id)
BEGIN
    SELECT RAISE(ABORT, 'audit_events is append-only');
END;

CREATE TRIGGER audit_events_refuse_replace BEFORE INSERT ON audit_events
WHEN EXISTS (SELECT 1 FROM audit_events WHERE sequence = NEW.sequence)
BEGIN
    SELECT RAISE(ABORT, 'audit_events is append-only');
END;

-- REPLACE INTO documents would delete the row, cascade to its audit events and insert it again.
CREATE TRIGGER documents_refuse_replace BEFORE INSERT ON documents
WHEN EXISTS (SELECT 1 FROM documents WHERE id = NEW.id)
BEGIN
    SELECT RAISE(ABORT, 'a row of documents cannot be replaced');
END;

-- Removes a deleted document's words from the index instead of marking them as deleted.
INSERT INTO document_search (document_search, rank) VALUES ('secure-delete', 1);
