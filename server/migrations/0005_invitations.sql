CREATE TYPE invitation_channel AS ENUM ('push', 'sms');
CREATE TYPE invitation_state AS ENUM ('queued', 'sent', 'failed', 'opened');
CREATE TYPE failure_reason AS ENUM (
    'refused', 'timed_out', 'expired', 'unsupported_number', 'opted_out', 'sender_unverified',
    'not_acknowledged'
);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL,
    list audience_list NOT NULL DEFAULT 'invite' CHECK (list = 'invite'),
    recipient_hash bytea NOT NULL,
    -- Stored only for a non-member. A text to a member goes to the account's current number.
    recipient_phone_e164 text,
    channel invitation_channel NOT NULL,
    state invitation_state NOT NULL DEFAULT 'queued',
    failure_reason failure_reason,
    -- The retries on the current channel.
    retry_count integer NOT NULL DEFAULT 0,
    token text NOT NULL UNIQUE,
    send_at timestamptz NOT NULL,
    sent_at timestamptz,
    -- The next step of push delivery. Null once that has ended, and on the SMS channel.
    next_attempt_at timestamptz,
    UNIQUE (event_id, recipient_hash),
    -- Removing an invitee deletes the invitation and thereby revokes its token.
    FOREIGN KEY (event_id, list, recipient_hash) REFERENCES audience_entries ON DELETE CASCADE
);

CREATE INDEX ON invitations (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX ON invitations (event_id) WHERE recipient_phone_e164 IS NOT NULL;

CREATE TABLE invitation_cards (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    message text,
    image_id uuid REFERENCES images,
    -- What the person who marries or has died is to the host, such as "father".
    sender_relation text
);

CREATE INDEX ON invitation_cards (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE share_links (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    token text NOT NULL UNIQUE
);

-- The only definition of which tokens work. A share link has no invitation_id.
CREATE VIEW event_links (
    token, event_id, host_id, invitation_id, recipient_hash, recipient_user_id
) AS
SELECT i.token, e.id, e.host_id, i.id, i.recipient_hash, entry.user_id
FROM invitations i
JOIN audience_entries entry
    ON (entry.event_id, entry.list, entry.phone_hash) = (i.event_id, i.list, i.recipient_hash)
JOIN events e ON e.id = i.event_id
JOIN users host ON host.id = e.host_id
WHERE host.suspended_at IS NULL
    AND NOT EXISTS (
        SELECT FROM blocked_pairs b WHERE b.user_id = entry.user_id AND b.other_user_id = e.host_id
    )

UNION ALL
SELECT link.token, e.id, e.host_id, NULL, NULL, NULL
FROM share_links link
JOIN events e ON e.id = link.event_id
JOIN users host ON host.id = e.host_id
WHERE host.suspended_at IS NULL AND host.verified_at IS NOT NULL;
