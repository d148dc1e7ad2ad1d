use chrono::{DateTime, Datelike, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::calendar::LunarDate;
use crate::error::{ApiError, ApiResult};
use crate::events::Schedule;

/// An occurrence stands for the anniversary within this distance, also when the host moved it.
const HALF_YEAR: TimeDelta = TimeDelta::days(180);
/// A year that has every solar month and day.
const LEAP_YEAR: i32 = 2000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CalendarSystem {
    Solar,
    Lunar,
}

/// The month and day on which an event repeats every year.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
pub struct Recurrence {
    pub calendar: CalendarSystem,
    pub month: u8,
    pub day: u8,
}

/// Without `month` and `day`, the event repeats on the date of `startAt`.
#[derive(Clone, Copy, Deserialize, ToSchema)]
pub struct RecurrenceInput {
    pub calendar: CalendarSystem,
    #[schema(minimum = 1, maximum = 12)]
    pub month: Option<u8>,
    #[schema(minimum = 1, maximum = 31)]
    pub day: Option<u8>,
}

impl RecurrenceInput {
    /// `stored` is the recurrence of an edited event whose start date is unchanged. That date can
    /// be a substitute, such as February 28, so it does not replace the original month and day.
    pub fn resolve(self, schedule: &Schedule, stored: Option<Recurrence>) -> ApiResult<Recurrence> {
        if schedule.end_at - schedule.start_at > HALF_YEAR {
            let max_days = HALF_YEAR.num_days();
            let problem = format!("is more than {max_days} days after startAt of a yearly event");
            return Err(ApiError::invalid_field("endAt", problem));
        }
        let is_date_omitted = self.month.is_none() && self.day.is_none();
        match stored {
            Some(stored) if is_date_omitted && stored.calendar == self.calendar => Ok(stored),
            _ => self.to_recurrence(schedule.get_start_date()),
        }
    }

    pub fn to_recurrence(self, start_date: NaiveDate) -> ApiResult<Recurrence> {
        let Self { calendar, .. } = self;
        match (self.month, self.day) {
            (None, None) => Ok(Recurrence::from_date(calendar, start_date)),
            (Some(month), Some(day)) if is_valid_date(calendar, month, day) => {
                Ok(Recurrence { calendar, month, day })
            }
            _ => Err(ApiError::invalid_field("recurrence", "month and day do not form a date")),
        }
    }
}

impl Recurrence {
    /// A date in a leap month repeats in the regular month of the same number.
    fn from_date(calendar: CalendarSystem, date: NaiveDate) -> Self {
        let (month, day) = match calendar {
            CalendarSystem::Solar => (date.month() as u8, date.day() as u8),
            CalendarSystem::Lunar => {
                let LunarDate { month, day, .. } = LunarDate::from_solar(date);
                (month, day)
            }
        };
        Self { calendar, month, day }
    }

    /// Returns the first anniversary on or after `earliest_date`.
    pub fn get_next_date(self, earliest_date: NaiveDate) -> NaiveDate {
        // The last months of a lunar year fall in the next solar year.
        (earliest_date.year() - 1..=earliest_date.year() + 1)
            .filter_map(|year| self.get_date_in_year(year))
            .find(|date| *date >= earliest_date)
            .expect("a valid month and day has an anniversary in every year")
    }

    /// Returns the first occurrence after `schedule` that has not ended at `now`.
    pub fn get_next_schedule(self, schedule: Schedule, now: DateTime<Utc>) -> Schedule {
        let mut date = schedule.get_start_date();
        loop {
            date = self.get_next_date(date + HALF_YEAR);
            let next_schedule = schedule.move_to_date(date);
            if next_schedule.end_at >= now {
                return next_schedule;
            }
        }
    }

    /// February 29 and lunar day 30 fall on the day before in a year that lacks them.
    fn get_date_in_year(self, year: i32) -> Option<NaiveDate> {
        let Self { calendar, month, day } = self;
        let find_date = |day: u8| match calendar {
            CalendarSystem::Solar => NaiveDate::from_ymd_opt(year, month.into(), day.into()),
            CalendarSystem::Lunar => {
                LunarDate { year, month, is_leap_month: false, day }.to_solar()
            }
        };
        find_date(day).or_else(|| find_date(day - 1))
    }
}

fn is_valid_date(calendar: CalendarSystem, month: u8, day: u8) -> bool {
    match calendar {
        CalendarSystem::Solar => {
            NaiveDate::from_ymd_opt(LEAP_YEAR, month.into(), day.into()).is_some()
        }
        CalendarSystem::Lunar => (1..=12).contains(&month) && (1..=30).contains(&day),
    }
}

#[cfg(test)]
mod tests {
    use super::CalendarSystem::{Lunar, Solar};
    use super::*;

    fn get_anniversary(calendar: CalendarSystem, original: &str, earliest: &str) -> String {
        let recurrence = Recurrence::from_date(calendar, original.parse().unwrap());
        recurrence.get_next_date(earliest.parse().unwrap()).to_string()
    }

    #[test]
    fn february_29_falls_on_february_28_in_a_common_year() {
        assert_eq!(get_anniversary(Solar, "1960-02-29", "2027-01-01"), "2027-02-28");
    }

    #[test]
    fn february_29_returns_in_a_leap_year() {
        assert_eq!(get_anniversary(Solar, "1960-02-29", "2027-03-01"), "2028-02-29");
    }

    #[test]
    fn lunar_day_30_falls_on_day_29_in_a_short_month() {
        // Both dates are the eve of the lunar new year.
        assert_eq!(get_anniversary(Lunar, "2024-02-09", "2025-01-01"), "2025-01-28");
    }

    #[test]
    fn leap_month_uses_the_regular_month_even_in_a_year_with_that_leap_month() {
        // 1987 and 2025 both have a leap sixth month, which starts on July 25 in 2025.
        assert_eq!(get_anniversary(Lunar, "1987-07-26", "2025-01-01"), "2025-06-25");
    }

    #[test]
    fn every_supported_year_has_a_lunar_anniversary() {
        for year in 1899..=2101 {
            for (month, day) in [(1, 1), (12, 30)] {
                let last_day = NaiveDate::from_ymd_opt(year, 12, 31).unwrap();

                let date = Recurrence { calendar: Lunar, month, day }.get_next_date(last_day);

                assert_eq!(date.year(), year + 1);
            }
        }
    }
}
