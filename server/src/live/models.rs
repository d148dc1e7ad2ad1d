use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::values::{EventId, UserId};

/// A committed change, as it travels between instances.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize)]
pub enum LiveUpdate {
    /// The event was created, edited or cancelled. Reaches everyone who sees it.
    Event(EventId),
    /// Reaches everyone who sees the event.
    Guestbook(EventId),
    Insights {
        event_id: EventId,
        host_id: UserId,
    },
    Invitations {
        event_id: EventId,
        host_id: UserId,
    },
    /// The user's access to events, RSVPs or reminders changed.
    Feed(UserId),
    Notifications(UserId),
    Gifts(UserId),
    /// The user's profile changed or a session was revoked, which closes that session's sockets.
    Account(UserId),
}

/// The data that the app must refetch.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    /// Everything: the socket has just opened or has missed messages.
    Resync,
    /// Nothing: the connection is alive.
    Heartbeat,
    Event,
    Guestbook,
    Insights,
    Invitations,
    Feed,
    Notifications,
    Gifts,
    Account,
}

/// A text frame from the server.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveMessage {
    pub topic: LiveTopic,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub event_id: Option<EventId>,
}

impl LiveMessage {
    pub fn for_event(topic: LiveTopic, event_id: EventId) -> Self {
        Self { topic, event_id: Some(event_id) }
    }
}

impl From<LiveTopic> for LiveMessage {
    fn from(topic: LiveTopic) -> Self {
        Self { topic, event_id: None }
    }
}
