use chrono::{DateTime, SubsecRound, Utc};

/// The source of the current time. Queries take the time as a parameter and never call `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to PostgreSQL's precision, so that a stored time equals its source.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}
