use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, SubsecRound, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::Postgres;
use sqlx::error::BoxDynError;
use sqlx::postgres::{PgTypeInfo, PgValueRef};
use utoipa::ToSchema;

const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2100;

/// An RFC 3339 instant in the years 1900 to 2100.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "DateTime<Utc>")]
pub struct Timestamp(pub DateTime<Utc>);

impl TryFrom<DateTime<Utc>> for Timestamp {
    type Error = String;

    fn try_from(time: DateTime<Utc>) -> Result<Self, String> {
        check_year(time.year())?;
        // PostgreSQL stores microseconds, and a repeated request must equal the stored row.
        Ok(Self(time.trunc_subsecs(6)))
    }
}

/// A date without a time zone in the years 1900 to 2100.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct CalendarDate(pub NaiveDate);

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        check_year(date.year())?;
        Ok(Self(date))
    }
}

fn check_year(year: i32) -> Result<(), String> {
    if SUPPORTED_YEARS.contains(&year) {
        return Ok(());
    }
    let (first_year, last_year) = SUPPORTED_YEARS.into_inner();
    Err(format!("has the year {year}; the supported years are {first_year} to {last_year}"))
}

/// An IANA time zone name, such as `Asia/Seoul`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct TimeZone(pub Tz);

impl TryFrom<String> for TimeZone {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        name.parse().map(Self).map_err(|_| format!("{name:?} is not an IANA time zone"))
    }
}

impl sqlx::Type<Postgres> for TimeZone {
    fn type_info() -> PgTypeInfo {
        <&str as sqlx::Type<Postgres>>::type_info()
    }
}

impl sqlx::Decode<'_, Postgres> for TimeZone {
    fn decode(value: PgValueRef) -> Result<Self, BoxDynError> {
        Ok(Self(value.as_str()?.parse()?))
    }
}
