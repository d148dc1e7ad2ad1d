-- One index serves both the expiry and the deletion of an event's entries. Each further index costs
-- a contact sync one page write per entry.
DROP INDEX feed_entries_event_id_idx, feed_entries_end_at_idx;
CREATE INDEX ON feed_entries (end_at, event_id);

-- The rows of feed_entries, ended events included. Blocks and suspensions are left to the read,
-- because checking them here costs a fan-out two index lookups per viewer.
CREATE VIEW expected_feed_entries (user_id, start_at, event_id, end_at, host_id) AS
SELECT viewer_id, start_at, event_id, end_at, host_id
FROM visibility_matches
WHERE access_reason IN ('public', 'contacts', 'selected');
