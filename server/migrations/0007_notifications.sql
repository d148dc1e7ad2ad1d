CREATE TYPE notification_kind AS ENUM (
    'reminder', 'invitation', 'time_changed', 'place_changed', 'time_and_place_changed',
    'cancelled', 'deleted', 'announcement', 'thank_you', 'rsvps', 'guestbook_entries',
    'phone_number_moved'
);
CREATE TYPE announcement_audience AS ENUM ('everyone', 'going', 'no_reply');

-- The people who were invited by a message or have answered: members (user_id) and invitees without
-- an account (recipient_hash). A member who was invited under two numbers has two rows.
CREATE VIEW participants (
    event_id, user_id, recipient_hash, invitation_id, invited_at, rsvp_status
) AS
SELECT g.event_id, g.user_id, NULL::bytea, NULL::uuid, NULL::timestamptz, r.status
FROM guests g
JOIN rsvps r ON r.guest_id = g.id
WHERE g.user_id IS NOT NULL

UNION ALL
SELECT i.event_id, entry.user_id, NULL::bytea, i.id, i.send_at, (
    SELECT r.status FROM guests g JOIN rsvps r ON r.guest_id = g.id
    WHERE g.event_id = i.event_id AND g.user_id = entry.user_id
)
FROM invitations i
JOIN audience_entries entry
    ON (entry.event_id, entry.list, entry.phone_hash) = (i.event_id, 'invite', i.recipient_hash)
WHERE entry.user_id IS NOT NULL

UNION ALL
SELECT i.event_id, NULL::uuid, i.recipient_hash, i.id, i.send_at, (
    SELECT r.status FROM guests g JOIN rsvps r ON r.guest_id = g.id
    WHERE g.event_id = i.event_id AND g.recipient_hash = i.recipient_hash
)
FROM invitations i
JOIN audience_entries entry
    ON (entry.event_id, entry.list, entry.phone_hash) = (i.event_id, 'invite', i.recipient_hash)
WHERE entry.bound_at IS NULL;

-- The only definition of who is reminded and when, past times included. A row can repeat.
CREATE VIEW expected_reminders (event_id, user_id, recipient_hash, offset_min, fire_at) AS
SELECT person.event_id, person.user_id, person.recipient_hash, offset_min, fire_at
FROM (
    SELECT id AS event_id, host_id AS user_id, NULL::bytea AS recipient_hash,
        NULL::timestamptz AS invited_at
    FROM events
    UNION
    SELECT event_id, user_id, recipient_hash, invited_at FROM participants
    WHERE rsvp_status IS DISTINCT FROM 'no'
) person
-- OFFSET 0 keeps this an index lookup. The planner overestimates person and would scan all events.
CROSS JOIN LATERAL (
    SELECT id, host_id, status, start_at, reminder_base_at, reminder_offsets_min,
        sms_reminder_enabled
    FROM events WHERE id = person.event_id
    OFFSET 0
) e
CROSS JOIN unnest(e.reminder_offsets_min) offset_min
CROSS JOIN LATERAL (
    SELECT coalesce(e.reminder_base_at, e.start_at) - make_interval(mins => offset_min)
) AS computed (fire_at)
WHERE e.status = 'active'
    AND (person.invited_at IS NULL OR person.invited_at <= fire_at)
    AND CASE
        WHEN person.user_id IS NULL THEN e.sms_reminder_enabled
        ELSE EXISTS (
            SELECT FROM event_access a
            WHERE a.event_id = e.id AND a.host_id = e.host_id AND a.viewer_id = person.user_id
            OFFSET 0
        )
    END;

CREATE TABLE reminders (
    -- Also the ID of the notification that the reminder becomes.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    recipient_hash bytea,
    offset_min integer NOT NULL,
    fire_at timestamptz NOT NULL,
    delivered boolean NOT NULL DEFAULT false,
    UNIQUE NULLS NOT DISTINCT (event_id, user_id, recipient_hash, offset_min, fire_at),
    FOREIGN KEY (event_id, recipient_hash)
        REFERENCES invitations (event_id, recipient_hash) ON DELETE CASCADE,
    CHECK (num_nonnulls(user_id, recipient_hash) = 1)
);

CREATE INDEX ON reminders (user_id, fire_at) WHERE user_id IS NOT NULL;
CREATE INDEX ON reminders (recipient_hash, event_id) WHERE recipient_hash IS NOT NULL;
CREATE INDEX ON reminders (delivered, fire_at);

-- The reminders that match their event. A contact sync that races an edit or a cancellation can
-- store one for the event's previous version.
CREATE VIEW current_reminders AS
SELECT r.*
FROM reminders r
JOIN events e ON e.id = r.event_id
WHERE e.status = 'active'
    AND r.fire_at + make_interval(mins => r.offset_min) = coalesce(e.reminder_base_at, e.start_at);

-- A row copies the event's summary, so it outlives the event and reveals no later edit to a user
-- who has lost access.
CREATE TABLE notifications (
    -- For a reminder or an invitation, the ID of that row.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind notification_kind NOT NULL,
    -- Null in a notice that outlives the host's account.
    host_id uuid REFERENCES users ON DELETE CASCADE,
    event_id uuid,
    title text,
    category category,
    start_at timestamptz,
    time_zone text,
    all_day boolean,
    -- The text of an announcement, or the new place.
    message text,
    -- The number of RSVPs or guestbook entries that the row groups.
    activity_count integer,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    -- The tokens of the devices that have acknowledged the row.
    acknowledged_by uuid[] NOT NULL DEFAULT '{}',
    -- Null when no push attempt remains.
    next_attempt_at timestamptz
);

CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (host_id);
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE UNIQUE INDEX ON notifications (event_id, kind)
    WHERE activity_count IS NOT NULL AND read_at IS NULL;

-- A fallback text must not outlive its recipient's account.
ALTER TABLE sms_messages
    ADD FOREIGN KEY (notification_id) REFERENCES notifications ON DELETE CASCADE;

-- What a user's inbox shows: nothing from a blocked or suspended host.
CREATE VIEW inbox AS
SELECT n.* FROM notifications n
WHERE NOT EXISTS (
        SELECT FROM blocked_pairs b WHERE b.user_id = n.user_id AND b.other_user_id = n.host_id
    )
    AND NOT EXISTS (SELECT FROM users u WHERE u.id = n.host_id AND u.suspended_at IS NOT NULL);

-- RSVPs and guestbook entries that a job has yet to group into the host's notification. A request
-- only appends here, so concurrent answers to one event share no row.
CREATE TABLE host_activities (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
    kind notification_kind NOT NULL
);

CREATE INDEX ON host_activities (guest_id);

CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    -- Identifies the installation across its sessions.
    token uuid NOT NULL,
    registered_at timestamptz NOT NULL
);

CREATE TABLE announcements (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    id uuid NOT NULL,
    audience announcement_audience NOT NULL,
    message text NOT NULL,
    recipient_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, id)
);

CREATE INDEX ON announcements (event_id, created_at, id);
