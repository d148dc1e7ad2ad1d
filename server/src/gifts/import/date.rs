//! Dates as people write them: `2024. 5. 18.`, `2024년 5월 18일 (토)`, `20240518`, `18 May 2024`.

use std::sync::LazyLock;

use calamine::{ExcelDateTime, ExcelDateTimeType};
use chrono::NaiveDate;
use regex::Regex;
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::models::RowErrorReason::{self, AmbiguousDate, InvalidDate};
use crate::values::CalendarDate;

/// A weekday and a local time say nothing about the date. A time with a zone could, so it stays.
static WEEKDAY_OR_TIME_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let pattern = r"(?ix) \( [월화수목금토일] (요일)? \) | [월화수목금토일]요일
        | \b (mon|tue|wed|thu|fri|sat|sun) [a-z]*
        | [T\s] (오[전후]\s*)? [0-9]{1,2} (:[0-9]{2}){1,2} (\.[0-9]+)? (\s*[ap]m)? $";
    Regex::new(pattern).expect("WEEKDAY_OR_TIME_PATTERN is valid")
});

static SIX_DIGIT_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("^([0-9]{2})([0-9]{2})([0-9]{2})$").expect("SIX_DIGIT_PATTERN is valid")
});

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    YearMonthDay,
    MonthDayYear,
    DayMonthYear,
}

/// `preferred_order` decides only between several valid candidates.
pub fn parse_date(
    text: &str,
    preferred_order: Option<DateOrder>,
) -> Result<NaiveDate, RowErrorReason> {
    let text: String = text.nfkc().collect();
    let text = WEEKDAY_OR_TIME_PATTERN.replace_all(&text, "");
    let text = SIX_DIGIT_PATTERN.replace(&text, "$1.$2.$3");
    let separators = [' ', '.', ',', '/', '-', '\'', '년', '월', '일'];
    let parts: Vec<&str> = text.split(separators).filter(|part| !part.is_empty()).collect();

    match parts[..] {
        [digits] => parse_undelimited_date(digits).ok_or(InvalidDate),
        [year, month, day] if text.contains('년') => {
            build_date(year, month, day).ok_or(InvalidDate)
        }
        [first, second, third] => {
            let candidates = [
                (DateOrder::YearMonthDay, build_date(first, second, third)),
                (DateOrder::MonthDayYear, build_date(third, first, second)),
                (DateOrder::DayMonthYear, build_date(third, second, first)),
            ];
            let valid_candidates: Vec<_> =
                candidates.into_iter().filter_map(|(order, date)| Some((order, date?))).collect();
            select_candidate(&valid_candidates, preferred_order)
        }
        _ => Err(InvalidDate),
    }
}

fn select_candidate(
    candidates: &[(DateOrder, NaiveDate)],
    preferred_order: Option<DateOrder>,
) -> Result<NaiveDate, RowErrorReason> {
    let (_, first_date) = candidates.first().ok_or(InvalidDate)?;
    if candidates.iter().all(|(_, date)| date == first_date) {
        return Ok(*first_date);
    }
    let preferred_candidate = candidates.iter().find(|(order, _)| Some(*order) == preferred_order);
    preferred_candidate.map(|(_, date)| *date).ok_or(AmbiguousDate)
}

/// Parses `20240518`, or the serial number of a date cell that has lost its format.
fn parse_undelimited_date(digits: &str) -> Option<NaiveDate> {
    let number: u32 = digits.parse().ok()?;
    match digits.len() {
        8 => build_date(digits.get(..4)?, digits.get(4..6)?, digits.get(6..)?),
        5 => {
            let serial = ExcelDateTime::new(number.into(), ExcelDateTimeType::DateTime, false);
            filter_supported_date(serial.as_datetime()?.date())
        }
        _ => None,
    }
}

fn build_date(year: &str, month: &str, day: &str) -> Option<NaiveDate> {
    let year_format = match year.len() {
        2 => "%y",
        4 => "%Y",
        _ => return None,
    };
    let month_format = if month.starts_with(char::is_alphabetic) { "%B" } else { "%m" };
    let format = format!("{year_format} {month_format} %d");
    filter_supported_date(
        NaiveDate::parse_from_str(&format!("{year} {month} {day}"), &format).ok()?,
    )
}

fn filter_supported_date(date: NaiveDate) -> Option<NaiveDate> {
    CalendarDate::try_from(date).ok().map(|date| date.0)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_to_string(text: &str, order: Option<DateOrder>) -> Result<String, RowErrorReason> {
        parse_date(text, order).map(|date| date.to_string())
    }

    #[test]
    fn parse_date_reads_every_form_with_one_candidate() {
        for text in [
            "2024-05-18",
            "2024. 5. 18.",
            "2024/05/18",
            "2024년 5월 18일",
            "24년5월18일 토요일",
            "2024.05.18(토)",
            "2024. 5. 18. 오후 12:30:00",
            "2024-05-18T12:30:00",
            "２０２４．５．１８",
            "20240518",
            "45430",
            "18/05/2024",
            "5/18/2024",
            "18 May 2024",
            "Saturday, May 18, 2024",
        ] {
            assert_eq!(parse_to_string(text, None), Ok("2024-05-18".into()), "{text}");
        }
    }

    #[test]
    fn parse_date_rejects_a_date_with_several_candidates() {
        for text in ["01/02/2024", "24.05.18", "240518"] {
            assert_eq!(parse_date(text, None), Err(AmbiguousDate), "{text}");
        }
    }

    #[test]
    fn preferred_order_selects_one_of_several_candidates() {
        let date = parse_to_string("01/02/2024", Some(DateOrder::DayMonthYear));

        assert_eq!(date, Ok("2024-02-01".into()));
    }

    #[test]
    fn parse_date_rejects_incomplete_and_impossible_dates() {
        for text in [
            "5월 18일",
            "2024년 5월",
            "2024",
            "2023-02-29",
            "1899-12-31",
            "2024.4.11(음)",
            "2024-05-17T15:00:00Z",
        ] {
            assert_eq!(parse_date(text, None), Err(InvalidDate), "{text}");
        }
    }
}
