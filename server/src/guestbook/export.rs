use rust_i18n::t;
use sqlx::PgExecutor;

use crate::csv_export::{CsvExport, format_cell_time};
use crate::error::ApiResult;
use crate::events::VisibleEvent;

/// Writes every entry, oldest first.
pub async fn build_guestbook_csv(
    db: impl PgExecutor<'_>,
    event: &VisibleEvent,
) -> ApiResult<CsvExport> {
    let entries = sqlx::query!(
        r#"SELECT name AS "name!", message AS "message!", created_at AS "created_at!",
                  typed_phone_e164
           FROM published_guestbook_entries
           WHERE event_id = $1
           ORDER BY created_at, id"#,
        event.id.0,
    )
    .fetch_all(db)
    .await?;

    let locale = event.viewer.language.as_str();
    let mut csv = CsvExport::default();
    csv.write_row([
        t!("guest_export.name", locale = locale),
        t!("guest_export.message", locale = locale),
        t!("guest_export.written_at", locale = locale),
        t!("guest_export.unverified_phone_number", locale = locale),
    ])?;
    for entry in entries {
        csv.write_row([
            entry.name,
            entry.message,
            format_cell_time(entry.created_at, event.time_zone),
            entry.typed_phone_e164.map(|number| number.format_for_export()).unwrap_or_default(),
        ])?;
    }
    Ok(csv)
}
