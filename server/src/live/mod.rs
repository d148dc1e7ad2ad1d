//! Live updates. A handler publishes what changed, PostgreSQL's NOTIFY carries it to every
//! instance, and each instance tells the sockets of the users who may know. Messages hold only
//! IDs; the app refetches through the authorized routes.

mod hub;
mod listener;
mod models;
mod publisher;
mod queries;
mod socket;

use actix_web::web::Data;

pub use hub::LiveHub;
pub use models::LiveUpdate;
pub use publisher::flush_updates;
pub use queries::list_viewer_ids;
pub use socket::configure_routes;

use crate::state::AppState;

/// Starts the publisher and the listener. Returns once the listener receives updates.
pub async fn start_live_updates(state: &Data<AppState>) -> sqlx::Result<()> {
    let connection = listener::connect_listener(state).await?;
    state.tasks.spawn(listener::run_listener(state.clone(), connection));
    state.tasks.spawn(publisher::run_publisher(state.clone()));
    Ok(())
}
