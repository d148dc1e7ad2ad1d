//! Value types that several features share. Each validates itself when it is deserialized.

mod category;
mod ids;
mod language;
mod phone;
mod rsvp;
mod text;
mod time;

pub use category::Category;
pub use ids::*;
pub use language::Language;
pub use phone::{PhoneHash, PhoneNumber};
pub use rsvp::{RsvpStatus, WeddingSide};
pub use text::{Text, TextError, to_optional_str};
pub use time::{CalendarDate, TimeZone, Timestamp};
