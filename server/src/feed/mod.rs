//! The lists of events on Home, and the fan-out that keeps "From contacts" fast.

mod fan_out;
mod queries;
mod routes;

pub use fan_out::{
    delete_ended_feed_entries, delete_event_feed_entries, delete_user_feed_entries, fan_out_event,
    refresh_event_feed_entries, refresh_user_feed,
};
pub use queries::{EventFilter, list_event_page};
pub use routes::configure_routes;
