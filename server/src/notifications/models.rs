use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    Reminder,
    Invitation,
    TimeChanged,
    PlaceChanged,
    TimeAndPlaceChanged,
    Cancelled,
    Deleted,
    Announcement,
    ThankYou,
    Rsvps,
    GuestbookEntries,
    PhoneNumberMoved,
}
