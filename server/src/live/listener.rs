//! Receives the updates of all instances and routes them to this instance's sockets.

use std::convert::Infallible;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use secrecy::ExposeSecret;
use sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};

use super::models::{LiveMessage, LiveTopic, LiveUpdate};
use super::publisher::{CHANNEL_NAME, KEEPALIVE_INTERVAL};
use super::queries::list_viewer_ids;
use crate::state::AppState;
use crate::values::EventId;

const RECEIVE_TIMEOUT: Duration = KEEPALIVE_INTERVAL.saturating_mul(3);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

/// Opens a connection outside the pool, which it would otherwise occupy permanently.
pub(super) async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect(state.config.database_url.expose_secret()).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

pub(super) async fn run_listener(state: Data<AppState>, mut listener: PgListener) {
    let listen_forever = async {
        loop {
            let Err(error) = route_updates(&state, listener).await;
            tracing::warn!(%error, "live updates are interrupted");
            listener = reconnect_listener(&state).await;
            // PostgreSQL does not replay what was sent in between.
            state.live.send_to_all(LiveTopic::Resync.into());
        }
    };
    state.shutdown.run_until_cancelled(listen_forever).await;
}

async fn reconnect_listener(state: &AppState) -> PgListener {
    loop {
        sleep(RECONNECT_DELAY).await;
        match connect_listener(state).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot listen for live updates"),
        }
    }
}

async fn route_updates(state: &AppState, mut listener: PgListener) -> anyhow::Result<Infallible> {
    loop {
        let notification = timeout(RECEIVE_TIMEOUT, listener.try_recv())
            .await??
            .context("the LISTEN connection was closed")?;
        for update in serde_json::from_str::<Vec<LiveUpdate>>(notification.payload())? {
            route_update(state, update).await?;
        }
    }
}

async fn route_update(state: &AppState, update: LiveUpdate) -> sqlx::Result<()> {
    let (user_id, message) = match update {
        LiveUpdate::Event(event_id) => {
            return send_to_viewers(state, LiveTopic::Event, event_id).await;
        }
        LiveUpdate::Guestbook(event_id) => {
            return send_to_viewers(state, LiveTopic::Guestbook, event_id).await;
        }
        LiveUpdate::Insights { event_id, host_id } => {
            (host_id, LiveMessage::for_event(LiveTopic::Insights, event_id))
        }
        LiveUpdate::Invitations { event_id, host_id } => {
            (host_id, LiveMessage::for_event(LiveTopic::Invitations, event_id))
        }
        LiveUpdate::Feed(user_id) => (user_id, LiveTopic::Feed.into()),
        LiveUpdate::Notifications(user_id) => (user_id, LiveTopic::Notifications.into()),
        LiveUpdate::Gifts(user_id) => (user_id, LiveTopic::Gifts.into()),
        LiveUpdate::Account(user_id) => (user_id, LiveTopic::Account.into()),
    };
    state.live.send_to_user(user_id, message);
    Ok(())
}

async fn send_to_viewers(
    state: &AppState,
    topic: LiveTopic,
    event_id: EventId,
) -> sqlx::Result<()> {
    if state.live.has_sockets() {
        for viewer_id in list_viewer_ids(&state.pool, event_id).await? {
            state.live.send_to_user(viewer_id, LiveMessage::for_event(topic, event_id));
        }
    }
    Ok(())
}
