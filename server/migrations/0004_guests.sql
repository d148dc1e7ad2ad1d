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
    UNIQUE (user_id, event_id),
    CHECK (num_nonnulls(user_id, recipient_hash, browser_secret_hash) <= 1)
);

CREATE INDEX ON guests (event_id);
CREATE UNIQUE INDEX ON guests (recipient_hash, event_id) WHERE recipient_hash IS NOT NULL;
CREATE UNIQUE INDEX ON guests (browser_secret_hash, event_id) WHERE browser_secret_hash IS NOT NULL;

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

-- An entry that the host cannot see because of a block is shown to nobody, since the host could not
-- delete it.
CREATE VIEW published_guestbook_entries AS
SELECT entry.id, entry.event_id, entry.name, entry.message, entry.created_at,
       g.user_id, g.recipient_hash, g.browser_secret_hash, g.typed_phone_e164
FROM guestbook_entries entry
JOIN guests g ON g.id = entry.guest_id
JOIN events e ON e.id = entry.event_id
WHERE NOT EXISTS (
        SELECT FROM blocked_pairs b WHERE b.user_id = e.host_id AND b.other_user_id = g.user_id
    )
    AND NOT EXISTS (SELECT FROM users u WHERE u.id = g.user_id AND u.suspended_at IS NOT NULL);
