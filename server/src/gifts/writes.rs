//! The one write path of the ledger, shared by the single-record routes and the batch route.

use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::GiftRecord;
use super::queries::{
    begin_revision, delete_records, filter_deleted_ids, list_records_by_id, lock_linkable_events,
    upsert_records,
};
use crate::error::ApiResult;
use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::{GiftRecordId, UserId};

#[derive(Serialize, ToSchema)]
#[serde(tag = "outcome", rename_all = "snake_case")]
pub enum GiftSaveResult {
    Saved {
        record: GiftRecord,
    },
    /// The stored record already has the requested content.
    Unchanged {
        record: GiftRecord,
    },
    /// The version is stale and the content differs. `record` is the stored record.
    Conflict {
        record: GiftRecord,
    },
    /// The record is deleted, or an edit names a record that does not exist.
    NotFound,
}

/// Saves `records`, then deletes `deleted_ids`, in one transaction. Returns one result per record.
pub async fn write_ledger(
    state: &AppState,
    owner_id: UserId,
    records: Vec<GiftRecord>,
    deleted_ids: &[GiftRecordId],
) -> ApiResult<Vec<GiftSaveResult>> {
    let mut transaction = state.pool.begin().await?;
    let revision = begin_revision(&mut *transaction, owner_id, state.clock.now()).await?;

    let results = resolve_saves(&mut transaction, owner_id, records).await?;
    let changed_records: Vec<&GiftRecord> = results
        .iter()
        .filter_map(|result| match result {
            GiftSaveResult::Saved { record } => Some(record),
            _ => None,
        })
        .collect();
    upsert_records(&mut *transaction, &changed_records, revision).await?;
    let deleted_count = delete_records(&mut *transaction, owner_id, deleted_ids, revision).await?;
    transaction.commit().await?;

    if !changed_records.is_empty() || deleted_count > 0 {
        state.live.publish(LiveUpdate::Gifts(owner_id));
    }
    Ok(results)
}

async fn resolve_saves(
    db: &mut PgConnection,
    owner_id: UserId,
    records: Vec<GiftRecord>,
) -> ApiResult<Vec<GiftSaveResult>> {
    let ids: Vec<_> = records.iter().map(|record| record.id).collect();
    let event_ids: Vec<_> = records.iter().filter_map(|record| record.event_id).collect();
    let linkable_event_ids = lock_linkable_events(&mut *db, owner_id, &event_ids).await?;
    let deleted_ids = filter_deleted_ids(&mut *db, owner_id, &ids).await?;
    let stored_records = list_records_by_id(db, owner_id, &ids).await?;
    let mut stored_by_id: HashMap<_, _> =
        stored_records.into_iter().map(|record| (record.id, record)).collect();

    let results = records.into_iter().map(|mut record| {
        if deleted_ids.contains(&record.id) {
            return GiftSaveResult::NotFound;
        }
        record.event_id = record.event_id.filter(|id| linkable_event_ids.contains(id));
        resolve_save(stored_by_id.remove(&record.id), record)
    });
    Ok(results.collect())
}

fn resolve_save(stored: Option<GiftRecord>, requested: GiftRecord) -> GiftSaveResult {
    match stored {
        Some(record) if record.has_same_content(&requested) => GiftSaveResult::Unchanged { record },
        Some(record) if record.version != requested.version => GiftSaveResult::Conflict { record },
        None if requested.version != 0 => GiftSaveResult::NotFound,
        _ => GiftSaveResult::Saved {
            record: GiftRecord { version: requested.version + 1, ..requested },
        },
    }
}
