use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::gifts::{GiftDirection, GiftMethod};
use crate::values::Category;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftImportPreview {
    pub items: Vec<GiftImportItem>,
    pub row_errors: Vec<GiftImportRowError>,
    /// Sheets with content that are hidden or have no header row.
    pub skipped_sheet_names: Vec<String>,
}

/// A readable row. A field that the file lacks is null.
#[derive(Clone, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftImportItem {
    /// Null for a CSV file.
    pub sheet_name: Option<String>,
    pub row_number: u32,
    pub counterpart_name: String,
    pub affiliation: Option<String>,
    #[serde(rename = "amountKRW")]
    pub amount_krw: i32,
    /// The amount is below 1,000 and has no unit, so it may count units of 10,000 KRW.
    pub is_amount_unit_ambiguous: bool,
    pub direction: Option<GiftDirection>,
    pub date: Option<NaiveDate>,
    pub category: Option<Category>,
    /// The category that the title above the table mentions, for the user to confirm.
    pub suggested_category: Option<Category>,
    pub event_title: Option<String>,
    pub method: Option<GiftMethod>,
    pub is_business_expense: Option<bool>,
    pub envelope_number: Option<i32>,
    pub meal_ticket_count: Option<i32>,
    pub note: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftImportRowError {
    pub sheet_name: Option<String>,
    /// The 1-based number that a spreadsheet program shows.
    pub row_number: u32,
    pub reason: RowErrorReason,
    /// The start of the invalid cell text.
    pub value: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RowErrorReason {
    MissingName,
    MissingAmount,
    InvalidAmount,
    AmbiguousAmount,
    AmountOutOfRange,
    InvalidDate,
    AmbiguousDate,
    UnknownDirection,
    TextTooLong,
    UnclosedQuote,
}
