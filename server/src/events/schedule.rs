use chrono::{DateTime, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Utc};

use crate::error::{ApiError, ApiResult};
use crate::values::{TimeZone, Timestamp};

/// When an event takes place.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Schedule {
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
    pub time_zone: TimeZone,
    pub all_day: bool,
}

impl Schedule {
    /// Extends an all-day schedule from 00:00:00 of its first day to 23:59:59 of its last.
    pub fn normalize(self) -> Self {
        if !self.all_day {
            return self;
        }
        let get_midnight = |date: NaiveDate| self.to_instant(date.and_time(NaiveTime::MIN));
        let start_at = get_midnight(self.get_start_date());
        let end_at = get_midnight(self.get_end_date() + TimeDelta::days(1)) - TimeDelta::seconds(1);
        Self { start_at, end_at, ..self }
    }

    pub fn validate(self) -> ApiResult<Self> {
        for (field, time) in [("startAt", self.start_at), ("endAt", self.end_at)] {
            Timestamp::try_from(time).map_err(|problem| ApiError::invalid_field(field, problem))?;
        }
        if self.end_at < self.start_at {
            return Err(ApiError::invalid_field("endAt", "is before startAt"));
        }
        Ok(self)
    }

    /// Returns the first day in the event's zone.
    pub fn get_start_date(&self) -> NaiveDate {
        self.to_wall_time(self.start_at).date()
    }

    /// Returns the last day in the event's zone.
    pub fn get_end_date(&self) -> NaiveDate {
        self.to_wall_time(self.end_at).date()
    }

    /// Returns 09:00 on the first day of an all-day event, from which its reminder offsets count.
    pub fn get_reminder_base_time(&self) -> Option<DateTime<Utc>> {
        let wall_time = self.get_start_date().and_hms_opt(9, 0, 0)?;
        self.all_day.then(|| self.to_instant(wall_time))
    }

    /// Returns the schedule with the same wall times that starts on `start_date`.
    pub fn move_to_date(self, start_date: NaiveDate) -> Self {
        let offset = start_date - self.get_start_date();
        let move_time = |time| self.to_instant(self.to_wall_time(time) + offset);
        let start_at = move_time(self.start_at);
        Self { start_at, end_at: move_time(self.end_at).max(start_at), ..self }.normalize()
    }

    fn to_wall_time(self, time: DateTime<Utc>) -> NaiveDateTime {
        time.with_timezone(&self.time_zone.0).naive_local()
    }

    /// A wall time that a clock change skips resolves to the next hour that exists.
    fn to_instant(self, wall_time: NaiveDateTime) -> DateTime<Utc> {
        match wall_time.and_local_timezone(self.time_zone.0).earliest() {
            Some(time) => time.to_utc(),
            None => self.to_instant(wall_time + TimeDelta::hours(1)),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_schedule(start_at: &str, end_at: &str, zone: &str, all_day: bool) -> Schedule {
        Schedule {
            start_at: start_at.parse().unwrap(),
            end_at: end_at.parse().unwrap(),
            time_zone: TimeZone(zone.parse().unwrap()),
            all_day,
        }
    }

    #[test]
    fn normalize_starts_at_one_when_a_clock_change_skips_midnight() {
        let noon = "2027-03-14T12:00:00-04:00";

        let schedule = create_schedule(noon, noon, "America/Havana", true).normalize();

        assert_eq!(schedule.start_at.to_rfc3339(), "2027-03-14T05:00:00+00:00");
    }

    #[test]
    fn move_to_date_keeps_the_wall_time_across_a_clock_change() {
        let evening = "2027-03-13T18:00:00-05:00";
        let schedule = create_schedule(evening, evening, "America/New_York", false);

        let moved = schedule.move_to_date("2028-03-13".parse().unwrap());

        assert_eq!(moved.start_at.to_rfc3339(), "2028-03-13T22:00:00+00:00");
    }
}
