//! Selects the same default cover as the app's `config/covers.ts`.

use crate::values::{Category, EventId};

/// Returns the name of a file in `static/covers/` and `static/previews/`, without its extension.
pub fn select_default_cover(category: Category, event_id: EventId) -> &'static str {
    let names: &[&str] = match category {
        Category::Meetup => &["meetup", "meetup-lanterns", "meetup-coast", "meetup-night"],
        Category::Appointment => &["appointment", "appointment-calendar", "appointment-coffee"],
        Category::School => &["school", "school-books", "school-building"],
        Category::Birthday => &["birthday", "birthday-balloons", "birthday-presents"],
        Category::Wedding => &["wedding"],
        Category::Funeral => &["funeral"],
        Category::Other => &["other", "other-triangles", "other-diamonds"],
    };
    let [.., last_byte] = event_id.0.into_bytes();
    names[usize::from(last_byte) % names.len()]
}
