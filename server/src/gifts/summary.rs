//! The year-end summary: totals by direction and category, and every record of the year.

use std::collections::BTreeMap;

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get};
use garde::Validate;
use rust_i18n::t;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};

use super::queries::list_year_records;
use super::{GiftDirection, GiftMethod, GiftRecord};
use crate::auth::CurrentUser;
use crate::csv_export::CsvExport;
use crate::error::ApiResult;
use crate::http::ValidQuery;
use crate::state::AppState;
use crate::values::{Category, Language, UserId};

const COLUMN_KEYS: [&str; 12] = [
    "date",
    "direction",
    "name",
    "affiliation",
    "amount",
    "category",
    "event_title",
    "method",
    "business_expense",
    "envelope_number",
    "meal_tickets",
    "note",
];

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct GiftSummaryQuery {
    #[garde(range(min = 1900, max = 2100))]
    #[param(minimum = 1900, maximum = 2100)]
    year: i32,
    /// Limits the summary to business expenses.
    #[serde(default)]
    #[garde(skip)]
    business_only: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftSummary {
    year: i32,
    business_only: bool,
    totals: GiftTotals,
    category_totals: Vec<GiftCategoryTotal>,
    records: Vec<GiftRecord>,
}

/// Sums in KRW.
#[derive(Default, Serialize, ToSchema)]
pub struct GiftTotals {
    received: i64,
    given: i64,
}

#[derive(Serialize, ToSchema)]
pub struct GiftCategoryTotal {
    direction: GiftDirection,
    category: Category,
    #[serde(rename = "amountKRW")]
    amount_krw: i64,
}

/// Returns the totals and records of one calendar year.
#[utoipa::path(
    tag = "gifts",
    params(GiftSummaryQuery),
    responses((status = OK, body = GiftSummary))
)]
#[get("/gifts/summary")]
pub async fn get_gift_summary(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<GiftSummaryQuery>,
) -> ApiResult<Json<GiftSummary>> {
    Ok(Json(load_summary(&state.pool, user.id, query).await?))
}

/// Returns the summary as a CSV file in the caller's language. The import reads it back.
#[utoipa::path(
    tag = "gifts",
    params(GiftSummaryQuery),
    responses((status = OK, content_type = "text/csv", body = String))
)]
#[get("/gifts/summary.csv")]
pub async fn export_gift_summary(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<GiftSummaryQuery>,
) -> ApiResult<HttpResponse> {
    let summary = load_summary(&state.pool, user.id, query).await?;
    let file_name = format!("gift-summary-{}.csv", summary.year);
    Ok(write_summary(&summary, user.language)?.into_response(&file_name)?)
}

async fn load_summary(
    pool: &PgPool,
    owner_id: UserId,
    GiftSummaryQuery { year, business_only }: GiftSummaryQuery,
) -> sqlx::Result<GiftSummary> {
    let records = list_year_records(pool, owner_id, year, business_only).await?;
    let mut totals = GiftTotals::default();
    let mut category_sums = BTreeMap::new();
    for record in &records {
        let amount_krw = i64::from(record.amount_krw);
        *category_sums.entry((record.direction, record.category)).or_default() += amount_krw;
        match record.direction {
            GiftDirection::Received => totals.received += amount_krw,
            GiftDirection::Given => totals.given += amount_krw,
        }
    }
    let category_totals = category_sums
        .into_iter()
        .map(|((direction, category), amount_krw)| GiftCategoryTotal {
            direction,
            category,
            amount_krw,
        })
        .collect();
    Ok(GiftSummary { year, business_only, totals, category_totals, records })
}

fn write_summary(summary: &GiftSummary, language: Language) -> anyhow::Result<CsvExport> {
    let mut export = CsvExport::default();
    let title_key = if summary.business_only { "gifts.business_title" } else { "gifts.title" };
    export.write_row([t!(title_key, locale = language.as_str(), year = summary.year)])?;
    export.write_row(
        COLUMN_KEYS.map(|key| translate_key(&format!("gifts.column.{key}"), language)),
    )?;
    for record in &summary.records {
        export.write_row(format_record(record, language))?;
    }

    export.write_row([""])?;
    let mut write_total = |label_key, direction, amount_krw: i64, category_label: &str| {
        let label = translate_key(label_key, language);
        let direction = get_direction_label(direction, language);
        export.write_row([&label, &direction, "", "", &amount_krw.to_string(), category_label])
    };
    for total in &summary.category_totals {
        let category_label = total.category.get_label(language);
        write_total("gifts.subtotal", total.direction, total.amount_krw, &category_label)?;
    }
    if !summary.business_only {
        write_total("gifts.total", GiftDirection::Received, summary.totals.received, "")?;
    }
    write_total("gifts.total", GiftDirection::Given, summary.totals.given, "")?;
    Ok(export)
}

fn format_record(record: &GiftRecord, language: Language) -> [String; COLUMN_KEYS.len()] {
    let format_count =
        |count: Option<i32>| count.map(|count| count.to_string()).unwrap_or_default();
    let business_mark =
        record.is_business_expense.then(|| translate_key("gifts.business_mark", language));
    [
        record.date.to_string(),
        get_direction_label(record.direction, language),
        record.counterpart_name.clone(),
        record.affiliation.clone().unwrap_or_default(),
        record.amount_krw.to_string(),
        record.category.get_label(language),
        record.event_title.clone().unwrap_or_default(),
        get_method_label(record.method, language),
        business_mark.unwrap_or_default(),
        format_count(record.envelope_number),
        format_count(record.meal_ticket_count),
        record.note.clone().unwrap_or_default(),
    ]
}

fn get_direction_label(direction: GiftDirection, language: Language) -> String {
    let key = match direction {
        GiftDirection::Received => "gifts.direction.received",
        GiftDirection::Given => "gifts.direction.given",
    };
    translate_key(key, language)
}

fn get_method_label(method: GiftMethod, language: Language) -> String {
    let key = match method {
        GiftMethod::Cash => "gifts.method.cash",
        GiftMethod::Transfer => "gifts.method.transfer",
        GiftMethod::Other => "gifts.method.other",
    };
    translate_key(key, language)
}

fn translate_key(key: &str, language: Language) -> String {
    t!(key, locale = language.as_str()).into()
}
