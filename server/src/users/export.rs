//! The copy of their own data that a user can download.

use chrono::{DateTime, Utc};
use heck::ToLowerCamelCase;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::{User, get_user};
use crate::gifts::GiftRecord;
use crate::images::build_image_url;
use crate::state::AppState;
use crate::values::UserId;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserExport {
    exported_at: DateTime<Utc>,
    user: User,
    image_urls: Vec<String>,
    /// One list per kind of record, such as `events` and `giftRecords`.
    #[schema(value_type = Object)]
    records: ExportedRecords,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct ExportedRecords {
    /// Typed rows, because a large ledger is several times slower as a `Value`.
    gift_records: Vec<GiftRecord>,
    #[serde(flatten)]
    other_records: Value,
}

pub async fn build_user_export(state: &AppState, user_id: UserId) -> sqlx::Result<UserExport> {
    let records =
        sqlx::query_file_scalar!("src/users/export.sql", user_id.0).fetch_one(&state.pool).await?;
    let gift_records = sqlx::query_as!(
        GiftRecord,
        "SELECT * FROM gift_records WHERE owner_id = $1 ORDER BY date",
        user_id.0,
    )
    .fetch_all(&state.pool)
    .await?;
    let image_ids = sqlx::query_scalar!("SELECT id FROM images WHERE owner_id = $1", user_id.0)
        .fetch_all(&state.pool)
        .await?;
    Ok(UserExport {
        exported_at: state.clock.now(),
        user: get_user(&state.pool, user_id).await?,
        image_urls: image_ids.into_iter().map(|id| build_image_url(&state.config, id)).collect(),
        records: ExportedRecords {
            gift_records,
            other_records: convert_keys_to_camel_case(records),
        },
    })
}

fn convert_keys_to_camel_case(value: Value) -> Value {
    match value {
        Value::Array(items) => items.into_iter().map(convert_keys_to_camel_case).collect(),
        Value::Object(fields) => fields
            .into_iter()
            .map(|(key, value)| (key.to_lower_camel_case(), convert_keys_to_camel_case(value)))
            .collect(),
        scalar => scalar,
    }
}
