//! Sends the queued updates with NOTIFY. A transaction that notifies takes a database-wide lock to
//! commit, so one task notifies in batches and no request does.

use std::time::Duration;

use actix_web::web::Data;
use tokio::time::{sleep, timeout};

use crate::state::AppState;

pub(super) const CHANNEL_NAME: &str = "live_updates";
/// An idle publisher sends an empty batch this often, so a listener can detect a dead connection.
pub(super) const KEEPALIVE_INTERVAL: Duration = Duration::from_secs(20);
const BATCH_INTERVAL: Duration = Duration::from_millis(25);
const RETRY_DELAY: Duration = Duration::from_millis(500);
/// A payload holds 8,000 bytes, and the largest update takes 116.
const MAX_UPDATES_PER_PAYLOAD: usize = 64;

pub(super) async fn run_publisher(state: Data<AppState>) {
    while !state.shutdown.is_cancelled() {
        let next_update = timeout(KEEPALIVE_INTERVAL, state.live.wait_for_updates());
        state.shutdown.run_until_cancelled(next_update).await;
        match flush_updates(&state).await {
            Ok(()) => sleep(BATCH_INTERVAL).await,
            Err(error) => {
                tracing::warn!(%error, "cannot publish live updates");
                sleep(RETRY_DELAY).await;
            }
        }
    }
}

/// Sends the queued updates now. After a failure they are queued again.
pub async fn flush_updates(state: &AppState) -> sqlx::Result<()> {
    let updates = state.live.take_updates();
    let mut payloads: Vec<String> = updates
        .chunks(MAX_UPDATES_PER_PAYLOAD)
        .map(|chunk| serde_json::json!(chunk).to_string())
        .collect();
    if payloads.is_empty() {
        payloads.push("[]".to_owned());
    }
    sqlx::query!(
        "SELECT FROM unnest($2::text[]) payload, pg_notify($1, payload)",
        CHANNEL_NAME,
        &payloads
    )
    .execute(&state.pool)
    .await
    .inspect_err(|_| state.live.publish_all(updates))?;
    Ok(())
}
