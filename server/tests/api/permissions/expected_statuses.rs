/// The status of each operation for: anonymous, unverified, stranger, viewer, host.
///
/// The unverified user and the viewer see the host's public event, and the stranger does not. Every
/// ID in a path belongs to the host.
#[rustfmt::skip]
pub const EXPECTED_STATUSES: &[(&str, [u16; 5])] = &[
    // No account is needed.
    ("get_health",                      [200, 200, 200, 200, 200]),
    ("get_config",                      [200, 200, 200, 200, 200]),
    ("get_image",                       [200, 200, 200, 200, 200]),
    ("sign_up",                         [201, 201, 201, 201, 201]),
    ("sign_in",                         [200, 200, 200, 200, 200]),
    ("start_password_reset",            [204, 204, 204, 204, 204]),

    // No role replaces a valid code, the app's identifiers or the WebSocket handshake.
    ("confirm_password_reset",          [422, 422, 422, 422, 422]),
    ("recover_account",                 [422, 422, 422, 422, 422]),
    ("confirm_verification",            [401, 422, 422, 422, 422]),
    ("get_apple_app_site_association",  [404, 404, 404, 404, 404]),
    ("get_android_asset_links",         [404, 404, 404, 404, 404]),
    ("open_live_socket",                [400, 400, 400, 400, 400]),

    // The caller's own data.
    ("sign_out",                        [401, 204, 204, 204, 204]),
    ("get_current_user",                [401, 200, 200, 200, 200]),
    ("update_current_user",             [401, 200, 200, 200, 200]),
    ("delete_current_user",             [401, 204, 204, 204, 204]),
    ("export_user_data",                [401, 200, 200, 200, 200]),
    ("change_password",                 [401, 204, 204, 204, 204]),
    ("create_recovery_code",            [401, 200, 200, 200, 200]),
    ("start_verification",              [401, 204, 204, 204, 204]),
    ("sync_contacts",                   [401, 200, 200, 200, 200]),
    ("list_blocks",                     [401, 200, 200, 200, 200]),
    ("list_events",                     [401, 200, 200, 200, 200]),
    ("get_event_counts",                [401, 200, 200, 200, 200]),
    ("search_events",                   [401, 200, 200, 200, 200]),
    ("get_calendar_month",              [401, 200, 200, 200, 200]),
    ("get_anniversary",                 [401, 200, 200, 200, 200]),
    ("get_link_target",                 [401, 200, 200, 200, 200]),
    ("upload_image",                    [401, 201, 201, 201, 201]),
    ("list_reminders",                  [401, 200, 200, 200, 200]),
    ("list_notifications",              [401, 200, 200, 200, 200]),
    ("get_unread_count",                [401, 200, 200, 200, 200]),
    ("mark_notifications_read",         [401, 204, 204, 204, 204]),
    ("register_device",                 [401, 204, 204, 204, 204]),
    ("list_device_notifications",       [401, 200, 200, 200, 200]),
    ("acknowledge_notifications",       [401, 204, 204, 204, 204]),
    ("list_gifts",                      [401, 200, 200, 200, 200]),
    ("list_gift_changes",               [401, 200, 200, 200, 200]),
    ("create_gift",                     [401, 201, 201, 201, 201]),
    ("apply_gift_batch",                [401, 200, 200, 200, 200]),
    ("preview_gift_import",             [401, 200, 200, 200, 200]),
    ("get_gift_summary",                [401, 200, 200, 200, 200]),
    ("export_gift_summary",             [401, 200, 200, 200, 200]),

    // Records of the host.
    ("get_gift",                        [401, 404, 404, 404, 200]),
    ("update_gift",                     [401, 404, 404, 404, 200]),
    ("delete_gift",                     [401, 404, 404, 404, 204]),
    ("delete_block",                    [401, 404, 404, 404, 204]),

    // Whoever sees the event. The host cannot block their own account.
    ("get_event",                       [401, 200, 404, 200, 200]),
    ("export_event_ics",                [401, 200, 404, 200, 200]),
    ("record_event_view",               [401, 204, 404, 204, 204]),
    ("get_own_rsvp",                    [401, 200, 404, 200, 200]),
    ("list_guestbook_entries",          [401, 200, 404, 200, 200]),
    ("submit_report",                   [401, 204, 404, 204, 204]),
    ("create_block",                    [401, 204, 404, 204, 403]),

    // Verified users.
    ("create_event",                    [401, 403, 201, 201, 201]),
    ("update_own_rsvp",                 [401, 403, 404, 200, 403]),
    ("create_guestbook_entry",          [401, 403, 404, 201, 201]),

    // The host.
    ("update_event",                    [401, 403, 404, 403, 200]),
    ("cancel_event",                    [401, 403, 404, 403, 200]),
    ("delete_event",                    [401, 403, 404, 403, 204]),
    ("get_notice_preview",              [401, 403, 404, 403, 200]),
    ("list_announcements",              [401, 403, 404, 403, 200]),
    ("create_announcement",             [401, 403, 404, 403, 201]),
    ("delete_guestbook_entry",          [401, 403, 404, 403, 204]),
    ("export_guestbook",                [401, 403, 404, 403, 200]),
    ("get_insights",                    [401, 403, 404, 403, 200]),
    ("export_insights",                 [401, 403, 404, 403, 200]),
    ("record_rsvp",                     [401, 403, 404, 403, 204]),
    ("remove_rsvp",                     [401, 403, 404, 403, 204]),
    ("get_invitation_draft",            [401, 403, 404, 403, 200]),
    ("update_invitation_card",          [401, 403, 404, 403, 200]),
    ("list_invitations",                [401, 403, 404, 403, 200]),
    ("send_invitations",                [401, 403, 404, 403, 200]),
    ("retry_invitations",               [401, 403, 404, 403, 204]),
    ("send_invitations_as_text",        [401, 403, 404, 403, 204]),
    ("send_scheduled_invitations",      [401, 403, 404, 403, 204]),
    ("get_share_link",                  [401, 403, 404, 403, 200]),
    ("create_share_link",               [401, 403, 404, 403, 200]),
    ("revoke_share_link",               [401, 403, 404, 403, 204]),
];
