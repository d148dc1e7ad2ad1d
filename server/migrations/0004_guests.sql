CREATE TYPE rsvp_status AS ENUM ('yes', 'no', 'maybe');
CREATE TYPE rsvp_source AS ENUM ('app', 'web', 'host');
CREATE TYPE view_source AS ENUM ('app', 'web');
CREATE TYPE wedding_side AS ENUM ('groom', 'bride');

-- One row per person and event: a member (user_id), an invitee without an account (recipient_hash),
-- a web guest (browser_secret_hash), or, with none of these, a name that the host recorded.
CREATE TABLE guests (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    recipient_hash bytea,
    browser_secret_hash bytea,
    -- The number that a web guest typed. It is unverified: only shown to the host, never matched.
    typed_phone_e164 text,
    UNIQUE (event_id, user_id),
    UNIQUE (recipient_hash, event_id),
    UNIQUE (browser_secret_hash, event_id),
    CHECK (num_nonnulls(user_id, recipient_hash, browser_secret_hash) <= 1)
);

CREATE INDEX ON guests (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE rsvps (
    guest_id uuid PRIMARY KEY REFERENCES guests ON DELETE CASCADE,
    -- Null when the name comes from the guest's account or from the host's contacts.
    name text,
    status rsvp_status NOT NULL,
    additional_guest_count integer NOT NULL,
    side wedding_side,
    has_meal boolean,
    source rsvp_source NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE views (
    guest_id uuid PRIMARY KEY REFERENCES guests ON DELETE CASCADE,
    source view_source NOT NULL,
    first_viewed_at timestamptz NOT NULL
);

CREATE TABLE guestbook_entries (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
    name text NOT NULL,
    message text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON guestbook_entries (event_id, created_at, id);
CREATE INDEX ON guestbook_entries (guest_id);
