//! The month calendar, Korean lunar dates and iCalendar files.

mod ics;
mod lunar;
mod routes;

pub use ics::build_ics_response;
pub use lunar::LunarDate;
pub use routes::configure_routes;
