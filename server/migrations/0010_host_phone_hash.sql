-- A copy of the host's phone hash, so that a contact link leads to events in one index lookup.
-- Only the two triggers below write it.
ALTER TABLE events ADD host_phone_hash bytea;

-- The lock makes a concurrent change of the number either precede the insert or update its row.
CREATE FUNCTION copy_host_phone_hash() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT phone_hash INTO NEW.host_phone_hash FROM users WHERE id = NEW.host_id FOR KEY SHARE;
    RETURN NEW;
END
$$;

CREATE TRIGGER copy_host_phone_hash BEFORE INSERT ON events
    FOR EACH ROW EXECUTE FUNCTION copy_host_phone_hash();

CREATE FUNCTION update_host_phone_hash() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE events SET host_phone_hash = NEW.phone_hash WHERE host_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_host_phone_hash AFTER UPDATE OF phone_hash ON users
    FOR EACH ROW EXECUTE FUNCTION update_host_phone_hash();

UPDATE events e SET host_phone_hash = host.phone_hash FROM users host WHERE host.id = e.host_id;

-- These cover visibility_matches, so listing the events of a viewer's contacts reads no table row.
CREATE INDEX events_public_idx ON events (host_phone_hash, end_at) INCLUDE (id, host_id, start_at)
    WHERE visibility = 'public';
CREATE INDEX events_contacts_idx ON events (host_id, end_at) INCLUDE (id, host_phone_hash, start_at)
    WHERE visibility = 'contacts';

-- The visibility rules before blocks and suspensions. A viewer has one row per rule that applies.
-- UNION ALL lets the planner push a viewer or event condition into each branch; OR does not.
CREATE OR REPLACE VIEW visibility_matches
    (event_id, viewer_id, host_id, access_reason, start_at, end_at) AS
SELECT e.id, e.host_id, e.host_id, 'host', e.start_at, e.end_at
FROM events e

UNION ALL
SELECT e.id, viewer_link.owner_id, e.host_id, 'public', e.start_at, e.end_at
FROM events e
JOIN contact_links viewer_link ON viewer_link.contact_hash = e.host_phone_hash
WHERE e.visibility = 'public' AND viewer_link.owner_id <> e.host_id

UNION ALL
SELECT e.id, viewer.id, e.host_id, 'contacts', e.start_at, e.end_at
FROM events e
JOIN contact_links viewer_link ON viewer_link.contact_hash = e.host_phone_hash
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
