//! The only conversion between solar and lunar dates. The Korean calendar is computed for Korean
//! time, so some of its months start a day later than those of the Chinese calendar.

use chrono::{Datelike, NaiveDate};
use icu_calendar::Date;
use icu_calendar::cal::KoreanTraditional;
use icu_calendar::types::{Month, RataDie};
use serde::Serialize;
use utoipa::ToSchema;

/// A date of the Korean lunar calendar.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LunarDate {
    /// The solar year in which the lunar year starts.
    pub year: i32,
    pub month: u8,
    pub is_leap_month: bool,
    pub day: u8,
}

impl LunarDate {
    pub fn from_solar(date: NaiveDate) -> Self {
        let day_number = RataDie::new(date.num_days_from_ce().into());
        let date = Date::from_rata_die(day_number, KoreanTraditional::new());
        let month = date.month().to_input();
        Self {
            year: date.cyclic_year().related_iso,
            month: month.number(),
            is_leap_month: month.is_leap(),
            day: date.day_of_month().0,
        }
    }

    /// Returns `None` when the year has no such leap month or the month has no such day.
    pub fn to_solar(self) -> Option<NaiveDate> {
        let month =
            if self.is_leap_month { Month::leap(self.month) } else { Month::new(self.month) };
        let date =
            Date::try_new(self.year.into(), month, self.day, KoreanTraditional::new()).ok()?;
        NaiveDate::from_num_days_from_ce_opt(date.to_rata_die().to_i64_date().try_into().ok()?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Year, month, whether it is a leap month, and day.
    type LunarFields = (i32, u8, bool, u8);

    const KNOWN_DATES: &[(LunarFields, &str)] = &[
        ((1958, 1, false, 1), "1958-02-19"),
        ((1966, 1, false, 1), "1966-01-22"),
        ((1987, 6, true, 1), "1987-07-26"),
        ((1988, 1, false, 1), "1988-02-18"),
        ((1997, 1, false, 1), "1997-02-08"),
        ((2001, 4, false, 1), "2001-04-24"),
        ((2012, 3, true, 1), "2012-04-21"),
        ((2012, 4, false, 8), "2012-05-28"),
        ((2017, 2, false, 1), "2017-02-26"),
        ((2017, 5, true, 1), "2017-06-24"),
        ((2023, 4, false, 8), "2023-05-27"),
        ((2025, 6, true, 1), "2025-07-25"),
        ((2026, 1, false, 1), "2026-02-17"),
        ((2026, 8, false, 15), "2026-09-25"),
        ((2026, 9, false, 1), "2026-10-11"),
        ((2027, 1, false, 1), "2027-02-07"),
        ((2027, 8, false, 15), "2027-09-15"),
        ((2028, 1, false, 1), "2028-01-27"),
        ((2028, 5, true, 1), "2028-06-23"),
        ((2030, 1, false, 1), "2030-02-03"),
        ((2033, 11, true, 1), "2033-12-22"),
        ((2040, 8, false, 15), "2040-09-21"),
    ];

    fn create_date((year, month, is_leap_month, day): LunarFields) -> LunarDate {
        LunarDate { year, month, is_leap_month, day }
    }

    #[test]
    fn to_solar_matches_the_known_dates() {
        for (fields, solar_date) in KNOWN_DATES {
            assert_eq!(create_date(*fields).to_solar().unwrap().to_string(), *solar_date);
        }
    }

    #[test]
    fn from_solar_matches_the_known_dates() {
        for (fields, solar_date) in KNOWN_DATES {
            assert_eq!(LunarDate::from_solar(solar_date.parse().unwrap()), create_date(*fields));
        }
    }

    #[test]
    fn to_solar_rejects_a_leap_month_that_only_the_chinese_calendar_has() {
        for fields in [(2012, 4, true, 1), (2017, 6, true, 1)] {
            assert_eq!(create_date(fields).to_solar(), None, "{fields:?}");
        }
    }
}
