CREATE TYPE sms_kind AS ENUM ('invitation', 'notice', 'reminder', 'announcement');

-- The queue of every text but verification codes. A row holds its own number and body, so a notice
-- outlives its event and its host. It is deleted once it is sent or has failed.
CREATE TABLE sms_messages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind sms_kind NOT NULL,
    host_id uuid REFERENCES users ON DELETE SET NULL,
    event_id uuid REFERENCES events ON DELETE SET NULL,
    invitation_id uuid REFERENCES invitations ON DELETE CASCADE,
    -- Set on a member's fallback text, which an acknowledgement of this notification deletes.
    notification_id uuid,
    -- A new message replaces the waiting one with the same event, kind and key.
    replacement_key bytea,
    recipient_hash bytea NOT NULL,
    recipient_phone_e164 text NOT NULL,
    body text NOT NULL,
    is_retry boolean NOT NULL,
    send_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    lease_expires_at timestamptz,
    UNIQUE (event_id, kind, replacement_key)
);

CREATE INDEX ON sms_messages (send_at, id);
CREATE INDEX ON sms_messages (host_id);
CREATE INDEX ON sms_messages (invitation_id);
CREATE INDEX ON sms_messages (recipient_hash);
CREATE INDEX ON sms_messages (notification_id) WHERE notification_id IS NOT NULL;

-- One row per message handed to the gateway in the last 24 hours. The SMS limits count these.
CREATE TABLE sms_attempts (
    attempted_at timestamptz NOT NULL,
    message_id bigint NOT NULL,
    host_id uuid REFERENCES users ON DELETE SET NULL,
    PRIMARY KEY (attempted_at, message_id)
);

CREATE INDEX ON sms_attempts (host_id, attempted_at);

CREATE TABLE sms_opt_outs (
    phone_hash bytea NOT NULL,
    -- Null stops the texts of every host.
    host_id uuid REFERENCES users ON DELETE CASCADE,
    UNIQUE NULLS NOT DISTINCT (phone_hash, host_id)
);

CREATE INDEX ON sms_opt_outs (host_id);

-- The numbers that get no text from host_id, or from anyone where host_id is null.
CREATE VIEW sms_suppressions (recipient_hash, host_id) AS
SELECT phone_hash, host_id FROM sms_opt_outs
UNION ALL
SELECT u.phone_hash, b.other_user_id FROM users u JOIN blocked_pairs b ON b.user_id = u.id;
