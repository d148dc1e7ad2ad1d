//! Dates and times as pages and text messages show them, always in the event's zone.

use chrono::{DateTime, Datelike, Timelike, Utc};
use chrono_tz::Tz;

use super::EventContent;
use crate::values::{Language, TimeZone};

const KOREAN_WEEKDAYS: [char; 7] = ['월', '화', '수', '목', '금', '토', '일'];

/// Returns `1월 23일(토)` or `Sat, Jan 23`.
pub fn format_date(time: DateTime<Utc>, zone: TimeZone, language: Language) -> String {
    let time = time.with_timezone(&zone.0);
    match language {
        Language::Ko => format!("{}({})", time.format("%-m월 %-d일"), get_korean_weekday(time)),
        Language::En => time.format("%a, %b %-d").to_string(),
    }
}

/// Returns `2027년 1월 23일 토요일` or `Saturday, January 23, 2027`.
pub fn format_full_date(time: DateTime<Utc>, zone: TimeZone, language: Language) -> String {
    let time = time.with_timezone(&zone.0);
    match language {
        Language::Ko => {
            format!("{} {}요일", time.format("%Y년 %-m월 %-d일"), get_korean_weekday(time))
        }
        Language::En => time.format("%A, %B %-d, %Y").to_string(),
    }
}

/// Returns `오후 12시 30분` or `12:30 PM`.
pub fn format_time(time: DateTime<Utc>, zone: TimeZone, language: Language) -> String {
    let time = time.with_timezone(&zone.0);
    let (is_afternoon, hour) = time.hour12();
    let day_period = if is_afternoon { "오후" } else { "오전" };
    match (language, time.minute()) {
        (Language::Ko, 0) => format!("{day_period} {hour}시"),
        (Language::Ko, minute) => format!("{day_period} {hour}시 {minute}분"),
        (Language::En, _) => time.format("%-I:%M %p").to_string(),
    }
}

/// Returns `1월 23일(토) 오후 12시 30분` or `Sat, Jan 23, 12:30 PM`.
pub fn format_date_time(time: DateTime<Utc>, zone: TimeZone, language: Language) -> String {
    append_time(format_date(time, zone, language), time, zone, language)
}

impl EventContent {
    /// Returns the start in the short form for a text message.
    pub fn format_start(&self, language: Language) -> String {
        if self.all_day {
            return format_date(self.start_at, self.time_zone, language);
        }
        self.append_zone(format_date_time(self.start_at, self.time_zone, language))
    }

    /// Returns the line under the full start date: the times and the parts of the end that differ.
    /// A single all-day date has none.
    pub fn format_time_range(&self, language: Language) -> Option<String> {
        let Self { start_at, end_at, time_zone: zone, .. } = *self;
        let schedule = self.get_schedule();
        let is_single_day = schedule.get_start_date() == schedule.get_end_date();
        if self.all_day {
            return (!is_single_day).then(|| format!("– {}", format_date(end_at, zone, language)));
        }
        let start = format_time(start_at, zone, language);
        if start_at == end_at {
            return Some(self.append_zone(start));
        }
        let format_end = if is_single_day { format_time } else { format_date_time };
        Some(self.append_zone(format!("{start} – {}", format_end(end_at, zone, language))))
    }

    /// Readers assume Korean time, so only another zone is named.
    fn append_zone(&self, text: String) -> String {
        match self.time_zone.0 {
            Tz::Asia__Seoul => text,
            zone => format!("{text} ({})", zone.name().replace('_', " ")),
        }
    }
}

fn append_time(date: String, time: DateTime<Utc>, zone: TimeZone, language: Language) -> String {
    let separator = match language {
        Language::Ko => " ",
        Language::En => ", ",
    };
    date + separator + &format_time(time, zone, language)
}

fn get_korean_weekday(time: DateTime<Tz>) -> char {
    KOREAN_WEEKDAYS[time.weekday().num_days_from_monday() as usize]
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_in_seoul(time: &str, language: Language) -> String {
        format_date_time(time.parse().unwrap(), TimeZone(Tz::Asia__Seoul), language)
    }

    #[test]
    fn korean_time_omits_zero_minutes() {
        assert_eq!(format_in_seoul("2027-01-09T22:00:00Z", Language::Ko), "1월 10일(일) 오전 7시");
    }

    #[test]
    fn korean_time_puts_noon_in_the_afternoon() {
        let text = format_in_seoul("2027-01-23T03:30:00Z", Language::Ko);

        assert_eq!(text, "1월 23일(토) 오후 12시 30분");
    }

    #[test]
    fn english_time_uses_the_twelve_hour_clock() {
        assert_eq!(format_in_seoul("2027-01-23T09:05:00Z", Language::En), "Sat, Jan 23, 6:05 PM");
    }
}
