CREATE TYPE category AS ENUM
    ('meetup', 'appointment', 'school', 'birthday', 'wedding', 'funeral', 'other');
CREATE TYPE visibility AS ENUM ('public', 'contacts', 'selected', 'private');
CREATE TYPE event_status AS ENUM ('active', 'cancelled');
CREATE TYPE audience_list AS ENUM ('share', 'invite');

CREATE TABLE images (
    id uuid PRIMARY KEY,
    -- Null from the deletion of the account until the stored files are removed.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON images (owner_id, created_at);

CREATE TABLE events (
    id uuid PRIMARY KEY,
    host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    category category NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    all_day boolean NOT NULL,
    place text,
    meeting_url text,
    description text NOT NULL,
    cover_image_id uuid REFERENCES images,
    visibility visibility NOT NULL,
    reminder_offsets_min integer[] NOT NULL,
    -- The time that an all-day event's offsets count from. The server computes it, because
    -- PostgreSQL's time zone data can lack a name that phones report, such as Asia/Calcutta.
    reminder_base_at timestamptz,
    sms_reminder_enabled boolean NOT NULL DEFAULT true,
    -- Family members, gift accounts and funeral facts. They are only read and written as a whole.
    occasion jsonb NOT NULL DEFAULT '{}',
    -- The calendar, month and day of a yearly event.
    recurrence jsonb,
    has_next_occurrence boolean NOT NULL DEFAULT false,
    status event_status NOT NULL DEFAULT 'active',
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (end_at >= start_at)
);

-- Covers visibility_matches, so listing the events of a viewer's contacts reads no table row.
CREATE INDEX ON events (host_id, start_at, id) INCLUDE (end_at, visibility);
CREATE INDEX ON events (cover_image_id) WHERE cover_image_id IS NOT NULL;
CREATE INDEX ON events (end_at)
    WHERE recurrence IS NOT NULL AND NOT has_next_occurrence AND status = 'active';

CREATE TABLE event_photos (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    position integer NOT NULL,
    image_id uuid NOT NULL REFERENCES images,
    PRIMARY KEY (event_id, position)
);

CREATE INDEX ON event_photos (image_id);

-- The share list and the invite list. An entry binds to the first account that is verified with its
-- number. bound_at outlives that account, so the entry never passes to the number's next owner.
CREATE TABLE audience_entries (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    list audience_list NOT NULL,
    phone_hash bytea NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    bound_at timestamptz,
    PRIMARY KEY (event_id, list, phone_hash)
);

CREATE INDEX ON audience_entries (user_id, event_id) INCLUDE (list) WHERE user_id IS NOT NULL;
CREATE INDEX ON audience_entries (phone_hash) WHERE bound_at IS NULL;

-- The visibility rules before blocks and suspensions. A viewer has one row per rule that applies.
-- UNION ALL lets the planner push a viewer or event condition into each branch; OR does not.
CREATE VIEW visibility_matches (event_id, viewer_id, host_id, access_reason, start_at, end_at) AS
SELECT e.id, e.host_id, e.host_id, 'host', e.start_at, e.end_at
FROM events e

UNION ALL
SELECT e.id, viewer_link.owner_id, e.host_id, 'public', e.start_at, e.end_at
FROM events e
JOIN users host ON host.id = e.host_id
JOIN contact_links viewer_link ON viewer_link.contact_hash = host.phone_hash
WHERE e.visibility = 'public' AND viewer_link.owner_id <> e.host_id

UNION ALL
SELECT e.id, viewer.id, e.host_id, 'contacts', e.start_at, e.end_at
FROM events e
JOIN users host ON host.id = e.host_id
JOIN contact_links viewer_link ON viewer_link.contact_hash = host.phone_hash
JOIN users viewer ON viewer.id = viewer_link.owner_id
JOIN contact_links host_link
    ON host_link.owner_id = e.host_id AND host_link.contact_hash = viewer.phone_hash
WHERE e.visibility = 'contacts' AND viewer.id <> e.host_id

UNION ALL
SELECT e.id, entry.user_id, e.host_id, 'selected', e.start_at, e.end_at
FROM events e
JOIN audience_entries entry ON entry.event_id = e.id AND entry.list = 'share'
WHERE e.visibility = 'selected' AND entry.user_id <> e.host_id

UNION ALL
SELECT e.id, entry.user_id, e.host_id, 'invited', e.start_at, e.end_at
FROM events e
JOIN audience_entries entry ON entry.event_id = e.id AND entry.list = 'invite'
WHERE entry.user_id <> e.host_id;

-- The only definition of who sees an event.
CREATE VIEW event_access (event_id, viewer_id, host_id, access_reason, start_at, end_at) AS
SELECT event_id, viewer_id, host_id, access_reason, start_at, end_at
FROM visibility_matches m
WHERE NOT EXISTS (
        SELECT FROM blocked_pairs b WHERE b.user_id = m.viewer_id AND b.other_user_id = m.host_id
    )
    AND NOT EXISTS (SELECT FROM users u WHERE u.id = m.host_id AND u.suspended_at IS NOT NULL);

-- The access that puts an event under "From contacts".
CREATE VIEW shared_event_access AS
SELECT event_id, viewer_id, host_id, start_at, end_at
FROM event_access
WHERE access_reason IN ('public', 'contacts', 'selected');

-- The fan-out behind the upcoming "From contacts" tab. A row orders the feed and grants nothing:
-- every read checks it against event_access, and it expires at end_at. Foreign keys would make
-- each fan-out lock the user row of every viewer.
CREATE TABLE feed_entries (
    user_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    event_id uuid NOT NULL,
    end_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, start_at, event_id) INCLUDE (end_at)
);

CREATE INDEX ON feed_entries (event_id);
CREATE INDEX ON feed_entries (end_at);
