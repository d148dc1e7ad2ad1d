use std::collections::{HashMap, HashSet};
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::{Notify, broadcast};

use super::models::{LiveMessage, LiveUpdate};
use crate::values::UserId;

/// A socket that falls further behind gets one `resync` in place of the messages that it missed.
const SOCKET_QUEUE_CAPACITY: usize = 16;

/// This instance's unpublished updates and open sockets.
#[derive(Default)]
pub struct LiveHub {
    pending_updates: Mutex<HashSet<LiveUpdate>>,
    publisher_signal: Notify,
    senders: Mutex<HashMap<UserId, broadcast::Sender<LiveMessage>>>,
}

/// The messages for one socket. Dropping it unsubscribes.
pub(super) struct Subscription<'a> {
    pub receiver: broadcast::Receiver<LiveMessage>,
    hub: &'a LiveHub,
    user_id: UserId,
}

impl LiveHub {
    /// Queues `update` without blocking. Call it after the commit. Equal updates coalesce.
    pub fn publish(&self, update: LiveUpdate) {
        self.publish_all([update]);
    }

    pub fn publish_feeds(&self, user_ids: impl IntoIterator<Item = UserId>) {
        self.publish_all(user_ids.into_iter().map(LiveUpdate::Feed));
    }

    pub fn publish_all(&self, updates: impl IntoIterator<Item = LiveUpdate>) {
        let mut pending_updates = lock_mutex(&self.pending_updates);
        pending_updates.extend(updates);
        if !pending_updates.is_empty() {
            self.publisher_signal.notify_one();
        }
    }

    pub fn count_sockets(&self) -> usize {
        lock_mutex(&self.senders).values().map(broadcast::Sender::receiver_count).sum()
    }

    pub(super) fn has_sockets(&self) -> bool {
        !lock_mutex(&self.senders).is_empty()
    }

    pub(super) async fn wait_for_updates(&self) {
        self.publisher_signal.notified().await;
    }

    pub(super) fn take_updates(&self) -> Vec<LiveUpdate> {
        let updates = std::mem::take(&mut *lock_mutex(&self.pending_updates));
        updates.into_iter().collect()
    }

    pub(super) fn subscribe(&self, user_id: UserId) -> Subscription<'_> {
        let receiver = lock_mutex(&self.senders)
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(SOCKET_QUEUE_CAPACITY))
            .subscribe();
        Subscription { receiver, hub: self, user_id }
    }

    pub(super) fn send_to_user(&self, user_id: UserId, message: LiveMessage) {
        if let Some(sender) = lock_mutex(&self.senders).get(&user_id) {
            // The only error is that the last socket has just closed.
            sender.send(message).ok();
        }
    }

    pub(super) fn send_to_all(&self, message: LiveMessage) {
        for sender in lock_mutex(&self.senders).values() {
            sender.send(message).ok();
        }
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut senders = lock_mutex(&self.hub.senders);
        // `self.receiver` is dropped after this function, so it still counts.
        if senders.get(&self.user_id).is_some_and(|sender| sender.receiver_count() == 1) {
            senders.remove(&self.user_id);
        }
    }
}

/// Both collections stay consistent when a holder of the lock panics.
fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}
