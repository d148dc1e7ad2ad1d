use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{GiftDirection, GiftInput, GiftRecord};
use super::queries::{GiftPageFilter, filter_deleted_ids, list_gift_page, list_records_by_id};
use super::writes::{GiftSaveResult, write_ledger};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{Page, PageQuery, ValidJson, ValidQuery};
use crate::state::AppState;
use crate::values::GiftRecordId;

const RESOURCE_NAME: &str = "gift record";

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_gifts)
        .service(create_gift)
        .service(get_gift)
        .service(update_gift)
        .service(delete_gift);
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct GiftListQuery {
    #[garde(range(min = 1900, max = 2100))]
    #[param(minimum = 1900, maximum = 2100)]
    year: Option<i32>,
    #[garde(skip)]
    #[param(inline)]
    direction: Option<GiftDirection>,
}

/// Lists the caller's gift records, newest date first.
#[utoipa::path(
    tag = "gifts",
    params(GiftListQuery, PageQuery),
    responses((status = OK, body = Page<GiftRecord>))
)]
#[get("/gifts")]
async fn list_gifts(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<GiftListQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<GiftRecord>>> {
    let filter = GiftPageFilter {
        year: query.year,
        direction: query.direction,
        cursor: page.decode_cursor()?,
        row_limit: page.get_row_limit(),
    };
    let records = list_gift_page(&state.pool, user.id, filter).await?;
    Ok(Json(page.build_page(records, |record| (record.date, record.id))))
}

/// Creates a gift record. Repeating the request changes nothing; a deleted `id` gives a 404.
#[utoipa::path(
    tag = "gifts",
    request_body = GiftInput,
    responses((status = CREATED, body = GiftRecord))
)]
#[post("/gifts")]
async fn create_gift(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(input): ValidJson<GiftInput>,
) -> ApiResult<HttpResponse> {
    let record = GiftRecord { version: 0, ..input.into_record(user.id) };
    Ok(HttpResponse::Created().json(save_record(&state, record).await?))
}

/// Returns one of the caller's gift records.
#[utoipa::path(tag = "gifts", responses((status = OK, body = GiftRecord)))]
#[get("/gifts/{id}")]
async fn get_gift(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<GiftRecord>> {
    let mut records = list_records_by_id(&state.pool, user.id, &[GiftRecordId(*id)]).await?;
    records.pop().map(Json).ok_or_else(|| ApiError::not_found(RESOURCE_NAME))
}

/// Replaces a gift record. A stale `version` with different content gives a 409.
#[utoipa::path(
    tag = "gifts",
    request_body = GiftInput,
    responses((status = OK, body = GiftRecord))
)]
#[put("/gifts/{id}")]
async fn update_gift(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
    ValidJson(input): ValidJson<GiftInput>,
) -> ApiResult<Json<GiftRecord>> {
    let record = GiftRecord { id: GiftRecordId(*id), ..input.into_record(user.id) };
    if record.version == 0 {
        return Err(ApiError::invalid_field("version", "is required and must be at least 1"));
    }
    Ok(Json(save_record(&state, record).await?))
}

/// Deletes a gift record permanently. Repeating the request succeeds.
#[utoipa::path(tag = "gifts", responses((status = NO_CONTENT)))]
#[delete("/gifts/{id}")]
async fn delete_gift(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let ids = [GiftRecordId(*id)];
    if list_records_by_id(&state.pool, user.id, &ids).await?.is_empty()
        && filter_deleted_ids(&state.pool, user.id, &ids).await?.is_empty()
    {
        return Err(ApiError::not_found(RESOURCE_NAME));
    }
    write_ledger(&state, user.id, Vec::new(), &ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn save_record(state: &AppState, requested: GiftRecord) -> ApiResult<GiftRecord> {
    let GiftRecord { owner_id, version, .. } = requested;
    match write_ledger(state, owner_id, vec![requested], &[]).await?.pop() {
        Some(GiftSaveResult::Saved { record } | GiftSaveResult::Unchanged { record }) => Ok(record),
        Some(GiftSaveResult::Conflict { record }) => {
            let problem = format!("is {version}; the stored version is {}", record.version);
            Err(ApiError::for_field(ErrorCode::VersionConflict, "version", problem))
        }
        Some(GiftSaveResult::NotFound) | None => Err(ApiError::not_found(RESOURCE_NAME)),
    }
}
