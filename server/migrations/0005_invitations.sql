CREATE TYPE invitation_channel AS ENUM ('push', 'sms');
CREATE TYPE invitation_state AS ENUM ('queued', 'sent', 'failed', 'opened');

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL,
    list audience_list NOT NULL DEFAULT 'invite' CHECK (list = 'invite'),
    recipient_hash bytea NOT NULL,
    recipient_phone_e164 text,
    channel invitation_channel NOT NULL,
    state invitation_state NOT NULL DEFAULT 'queued',
    token text NOT NULL UNIQUE,
    send_at timestamptz NOT NULL,
    sent_at timestamptz,
    UNIQUE (event_id, recipient_hash),
    -- Removing an invitee deletes the invitation and thereby revokes its token.
    FOREIGN KEY (event_id, list, recipient_hash) REFERENCES audience_entries ON DELETE CASCADE
);

CREATE TABLE invitation_cards (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    message text,
    image_id uuid REFERENCES images,
    sender_relation text
);

CREATE INDEX ON invitation_cards (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE share_links (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    token text NOT NULL UNIQUE
);
