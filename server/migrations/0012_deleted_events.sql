-- Tombstones. The app chooses an event's ID, so without them a delayed request could recreate a
-- deleted event, and another host could take the ID that its guests' old notifications open.
CREATE TABLE deleted_events (id uuid PRIMARY KEY);

CREATE FUNCTION record_deleted_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_events (id) VALUES (OLD.id);
    RETURN NULL;
END
$$;

-- A trigger also covers the events that an account's deletion removes by cascade.
CREATE TRIGGER record_deleted_event AFTER DELETE ON events
    FOR EACH ROW EXECUTE FUNCTION record_deleted_event();
