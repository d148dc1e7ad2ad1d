use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

macro_rules! define_id {
    ($name:ident, $generate_uuid:path) => {
        #[derive(
            Clone,
            Copy,
            Debug,
            PartialEq,
            Eq,
            PartialOrd,
            Ord,
            Hash,
            Deserialize,
            Serialize,
            ToSchema,
            sqlx::Type,
        )]
        #[sqlx(transparent)]
        pub struct $name(pub Uuid);

        impl $name {
            pub fn generate() -> Self {
                Self($generate_uuid())
            }
        }

        impl fmt::Display for $name {
            fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
                self.0.fmt(formatter)
            }
        }
    };
}

// Version 7 keeps index inserts sequential. Version 4 is for IDs that must be unguessable.
define_id!(AnnouncementId, Uuid::now_v7);
define_id!(EventId, Uuid::now_v7);
define_id!(GiftRecordId, Uuid::now_v7);
define_id!(GuestbookEntryId, Uuid::now_v7);
define_id!(GuestId, Uuid::now_v7);
define_id!(ImageId, Uuid::new_v4);
define_id!(InvitationId, Uuid::now_v7);
define_id!(NotificationId, Uuid::now_v7);
define_id!(SessionId, Uuid::new_v4);
define_id!(UserId, Uuid::now_v7);
