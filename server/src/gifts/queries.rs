use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use super::{GiftDirection, GiftRecord};
use crate::values::{CalendarDate, EventId, GiftRecordId, UserId};

pub struct GiftPageFilter {
    pub year: Option<i32>,
    pub direction: Option<GiftDirection>,
    pub cursor: Option<(CalendarDate, GiftRecordId)>,
    pub row_limit: i64,
}

/// Lists one page, newest date first.
pub async fn list_gift_page(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    filter: GiftPageFilter,
) -> sqlx::Result<Vec<GiftRecord>> {
    // Unlike `$2 IS NULL OR ...`, coalesce keeps the bounds index conditions in a generic plan.
    sqlx::query_as!(
        GiftRecord,
        "SELECT * FROM gift_records
         WHERE owner_id = $1
             AND date >= coalesce(make_date($2, 1, 1), '-infinity')
             AND date <= coalesce(make_date($2, 12, 31), 'infinity')
             AND ($3::gift_direction IS NULL OR direction = $3)
             AND (date, id) < (coalesce($4::date, 'infinity'), $5)
         ORDER BY date DESC, id DESC
         LIMIT $6",
        owner_id.0,
        filter.year,
        filter.direction as Option<GiftDirection>,
        filter.cursor.map(|(date, _)| date.0),
        filter.cursor.map(|(_, id)| id.0).unwrap_or_default(),
        filter.row_limit,
    )
    .fetch_all(db)
    .await
}

pub async fn list_year_records(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    year: i32,
    business_only: bool,
) -> sqlx::Result<Vec<GiftRecord>> {
    sqlx::query_as!(
        GiftRecord,
        r#"SELECT * FROM gift_records
           WHERE owner_id = $1
               AND date BETWEEN make_date($2, 1, 1) AND make_date($2, 12, 31)
               AND (is_business_expense OR NOT $3)
           ORDER BY date, envelope_number, counterpart_name COLLATE "C", id"#,
        owner_id.0,
        year,
        business_only,
    )
    .fetch_all(db)
    .await
}

pub async fn list_records_by_id(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    ids: &[GiftRecordId],
) -> sqlx::Result<Vec<GiftRecord>> {
    sqlx::query_as!(
        GiftRecord,
        "SELECT * FROM gift_records WHERE owner_id = $1 AND id = ANY($2)",
        owner_id.0,
        ids as &[GiftRecordId],
    )
    .fetch_all(db)
    .await
}

/// Returns those of `ids` that have a tombstone.
pub async fn filter_deleted_ids(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    ids: &[GiftRecordId],
) -> sqlx::Result<Vec<GiftRecordId>> {
    sqlx::query_scalar!(
        "SELECT id FROM deleted_gift_records WHERE owner_id = $1 AND id = ANY($2)",
        owner_id.0,
        ids as &[GiftRecordId],
    )
    .fetch_all(db)
    .await
}

/// Returns those of `event_ids` that the owner sees or has linked before, locked against deletion.
pub async fn lock_linkable_events(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    event_ids: &[EventId],
) -> sqlx::Result<Vec<EventId>> {
    if event_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        "SELECT e.id FROM events e
         WHERE e.id = ANY($2) AND (
             EXISTS (SELECT FROM gift_records g WHERE g.event_id = e.id AND g.owner_id = $1)
             OR EXISTS (
                 SELECT FROM event_access a
                 WHERE a.event_id = e.id AND a.host_id = e.host_id AND a.viewer_id = $1 OFFSET 0
             )
         )
         FOR KEY SHARE OF e",
        owner_id.0,
        event_ids as &[EventId],
    )
    .fetch_all(db)
    .await
}

/// Locks the ledger until the transaction ends, and returns the revision for its writes.
pub async fn begin_revision(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<i64> {
    // With the time as a lower bound, a restored database reuses no revision that a device has seen.
    sqlx::query_scalar!(
        "INSERT INTO gift_ledgers (owner_id, revision) VALUES ($1, $2)
         ON CONFLICT (owner_id) DO UPDATE SET revision = greatest(gift_ledgers.revision + 1, $2)
         RETURNING revision",
        owner_id.0,
        now.timestamp_millis(),
    )
    .fetch_one(db)
    .await
}

pub async fn upsert_records(
    db: impl PgExecutor<'_>,
    records: &[&GiftRecord],
    revision: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"INSERT INTO gift_records (
               id, owner_id, event_id, event_title, direction, counterpart_name, affiliation,
               amount_krw, method, date, category, note, is_business_expense, envelope_number,
               meal_ticket_count, version, revision
           )
           SELECT *, $2::bigint FROM jsonb_to_recordset($1) AS record (
               id uuid, "ownerId" uuid, "eventId" uuid, "eventTitle" text,
               direction gift_direction, "counterpartName" text, affiliation text,
               "amountKRW" integer, method gift_method, date date, category category, note text,
               "isBusinessExpense" boolean, "envelopeNumber" integer, "mealTicketCount" integer,
               version integer
           )
           ON CONFLICT (owner_id, id) DO UPDATE SET
               event_id = excluded.event_id, event_title = excluded.event_title,
               direction = excluded.direction, counterpart_name = excluded.counterpart_name,
               affiliation = excluded.affiliation, amount_krw = excluded.amount_krw,
               method = excluded.method, date = excluded.date, category = excluded.category,
               note = excluded.note, is_business_expense = excluded.is_business_expense,
               envelope_number = excluded.envelope_number,
               meal_ticket_count = excluded.meal_ticket_count,
               version = excluded.version, revision = excluded.revision"#,
        sqlx::types::Json(records) as _,
        revision,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Deletes the records and returns the number of new tombstones. An unknown ID gets one too, because
/// the request that creates it can still be in transit.
pub async fn delete_records(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    ids: &[GiftRecordId],
    revision: i64,
) -> sqlx::Result<u64> {
    if ids.is_empty() {
        return Ok(0);
    }
    let result = sqlx::query!(
        "WITH deleted AS (DELETE FROM gift_records WHERE owner_id = $1 AND id = ANY($2))
         INSERT INTO deleted_gift_records (id, owner_id, revision)
         SELECT unnest($2), $1, $3
         ON CONFLICT DO NOTHING",
        owner_id.0,
        ids as &[GiftRecordId],
        revision,
    )
    .execute(db)
    .await?;
    Ok(result.rows_affected())
}
