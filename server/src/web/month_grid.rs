use chrono::{Datelike, NaiveDate};

const DAYS_PER_WEEK: usize = 7;

/// The month around a date, in weeks that start on Sunday.
pub struct MonthGrid {
    pub marked_day: u32,
    /// `None` pads the first and the last week.
    pub weeks: Vec<Vec<Option<u32>>>,
}

impl MonthGrid {
    pub fn new(date: NaiveDate) -> Self {
        let first_date = date - chrono::Days::new(date.day0().into());
        let mut cells = vec![None; first_date.weekday().num_days_from_sunday() as usize];
        cells.extend((1..=date.num_days_in_month().into()).map(Some));
        cells.resize(cells.len().next_multiple_of(DAYS_PER_WEEK), None);
        Self { marked_day: date.day(), weeks: cells.chunks(DAYS_PER_WEEK).map(Vec::from).collect() }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn first_day_falls_under_its_weekday() {
        let grid = MonthGrid::new("2027-01-23".parse().unwrap());

        assert_eq!(grid.weeks[0], [None, None, None, None, None, Some(1), Some(2)]);
    }

    #[test]
    fn last_week_of_a_leap_february_is_padded_after_day_29() {
        let grid = MonthGrid::new("2028-02-01".parse().unwrap());

        assert_eq!(grid.weeks[4], [Some(27), Some(28), Some(29), None, None, None, None]);
    }
}
