CREATE TYPE language AS ENUM ('ko', 'en');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Stored in lowercase.
    username text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    recovery_code_hash bytea UNIQUE,
    display_name text NOT NULL,
    phone_e164 text,
    phone_hash bytea,
    verified_at timestamptz,
    -- When another account verified this account's number. The next verification clears it.
    phone_number_moved_at timestamptz,
    language language NOT NULL DEFAULT 'ko',
    push_enabled boolean NOT NULL DEFAULT true,
    sms_fallback_enabled boolean NOT NULL DEFAULT true,
    default_reminder_offsets_min integer[] NOT NULL DEFAULT '{1440,60}',
    suspended_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (phone_hash) INCLUDE (id),
    -- An account has a number only while it is verified.
    CHECK (num_nonnulls(phone_e164, phone_hash, verified_at) IN (0, 3))
);

CREATE INDEX users_suspended_idx ON users (id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);

CREATE TABLE contact_links (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_hash bytea NOT NULL,
    synced_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, contact_hash)
);

-- owner_id is not a key column, so that the lookup of one link always uses the primary key, where a
-- viewer's links share a few pages.
CREATE INDEX ON contact_links (contact_hash) INCLUDE (owner_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Responses name a block by this ID, so blocking an entry's author reveals no account.
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    -- The signature of the guestbook entry that the block came from.
    entry_name text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX ON blocks (blocked_id, blocker_id);

-- A block applies in both directions.
CREATE VIEW blocked_pairs (user_id, other_user_id) AS
SELECT blocker_id, blocked_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;
