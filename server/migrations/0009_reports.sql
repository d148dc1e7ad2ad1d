CREATE TYPE report_reason AS ENUM ('fraud', 'spam', 'abuse', 'other');

CREATE TABLE reports (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- SHA-256 of the reporter, target, reason and details, so that a repeated request adds no row.
    request_hash bytea NOT NULL UNIQUE,
    -- Null for a report from the web invitation.
    reporter_id uuid REFERENCES users ON DELETE CASCADE,
    -- The host, or the entry's author. Null for an entry by someone without an account.
    reported_user_id uuid REFERENCES users ON DELETE CASCADE,
    event_id uuid REFERENCES events ON DELETE SET NULL,
    guestbook_entry_id uuid REFERENCES guestbook_entries ON DELETE SET NULL,
    -- A copy of the reported text, which its author can edit or delete afterward.
    content text NOT NULL,
    reason report_reason NOT NULL,
    details text,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
CREATE INDEX ON reports (event_id);
CREATE INDEX ON reports (guestbook_entry_id);
