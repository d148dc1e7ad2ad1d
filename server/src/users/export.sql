-- Everything that user $1 created or received apart from gift records, as one JSON object of lists.
SELECT json_build_object(
    'contactHashes', ARRAY(SELECT encode(contact_hash, 'hex') FROM contact_links WHERE owner_id = $1),
    'events', ARRAY(
        SELECT to_jsonb(e) - 'host_phone_hash' FROM events e WHERE host_id = $1 ORDER BY start_at
    ),
    'audienceEntries', ARRAY(
        SELECT json_build_object('eventId', e.id, 'list', list, 'phoneHash', encode(phone_hash, 'hex'))
        FROM events e JOIN audience_entries ON event_id = e.id
        WHERE host_id = $1
    ),
    'invitationCards', ARRAY(
        SELECT card FROM events e JOIN invitation_cards card ON event_id = e.id WHERE host_id = $1
    ),
    'sentInvitations', ARRAY(
        SELECT json_build_object(
            'eventId', e.id, 'recipientHash', encode(recipient_hash, 'hex'),
            'recipientPhoneE164', recipient_phone_e164, 'channel', channel, 'sentAt', sent_at
        )
        FROM events e JOIN invitations ON event_id = e.id
        WHERE host_id = $1
    ),
    'announcements', ARRAY(
        SELECT a FROM events e JOIN announcements a ON event_id = e.id WHERE host_id = $1
    ),
    'rsvps', ARRAY(
        SELECT (to_jsonb(r) - 'guest_id') || jsonb_build_object('eventId', g.event_id)
        FROM guests g JOIN rsvps r ON guest_id = g.id
        WHERE user_id = $1
    ),
    'views', ARRAY(
        SELECT json_build_object('eventId', g.event_id, 'firstViewedAt', first_viewed_at)
        FROM guests g JOIN views ON guest_id = g.id
        WHERE user_id = $1
    ),
    'guestbookEntries', ARRAY(
        SELECT to_jsonb(entry) - 'guest_id'
        FROM guests g JOIN guestbook_entries entry ON guest_id = g.id
        WHERE user_id = $1
    ),
    'reminders', ARRAY(
        SELECT json_build_object('eventId', event_id, 'fireAt', fire_at, 'delivered', delivered)
        FROM reminders
        WHERE user_id = $1
    ),
    'notifications', ARRAY(
        SELECT json_build_object(
            'kind', kind, 'eventId', event_id, 'title', title, 'message', message,
            'createdAt', created_at, 'readAt', read_at
        )
        FROM inbox
        WHERE user_id = $1
    ),
    'blocks', ARRAY(
        SELECT json_build_object('name', coalesce(entry_name, display_name), 'createdAt', b.created_at)
        FROM blocks b JOIN users u ON u.id = blocked_id
        WHERE blocker_id = $1
    ),
    'reports', ARRAY(
        SELECT json_build_object(
            'eventId', event_id, 'reason', reason, 'details', details, 'createdAt', created_at
        )
        FROM reports
        WHERE reporter_id = $1
    ),
    'sessions', ARRAY(
        SELECT json_build_object('lastUsedAt', last_used_at) FROM sessions WHERE user_id = $1
    )
) AS "records!"
