use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;
use chrono::TimeDelta;
use icalendar::{Calendar, Component, EventLike};

use crate::events::{EventContent, EventStatus};

/// Returns the event as an iCalendar download. It holds no phone number and no gift account.
pub fn build_ics_response(content: &EventContent) -> HttpResponse {
    let mut calendar = Calendar::empty();
    calendar
        .append_property(("VERSION", "2.0"))
        .append_property(("PRODID", "-//Gibyeol//Gibyeol//EN"))
        .push(build_ics_event(content));
    HttpResponse::Ok()
        .content_type("text/calendar; charset=utf-8")
        .insert_header(ContentDisposition::attachment("event.ics"))
        .body(calendar.to_string())
}

fn build_ics_event(content: &EventContent) -> icalendar::Event {
    let mut event = icalendar::Event::new();
    // A calendar app replaces an imported event when the UID matches and SEQUENCE is higher.
    event
        .uid(&content.id.to_string())
        .sequence(content.version.unsigned_abs() - 1)
        .timestamp(content.updated_at)
        .summary(&remove_control_characters(&content.title))
        .status(match content.status {
            EventStatus::Active => icalendar::EventStatus::Confirmed,
            EventStatus::Cancelled => icalendar::EventStatus::Cancelled,
        });
    if content.all_day {
        // DTEND is exclusive.
        let schedule = content.get_schedule();
        event.starts(schedule.get_start_date()).ends(schedule.get_end_date() + TimeDelta::days(1));
    } else {
        event.starts(content.start_at).ends(content.end_at);
    }
    if !content.description.is_empty() {
        event.description(&remove_control_characters(&content.description));
    }
    if let Some(place) = &content.place {
        event.location(&remove_control_characters(place));
    }
    if let Some(meeting_url) = &content.meeting_url {
        event.url(meeting_url);
    }
    event
}

/// RFC 5545 has no escape for them, and some parsers start a new property at a carriage return.
fn remove_control_characters(text: &str) -> String {
    text.replace(|character: char| character.is_control() && character != '\n', " ")
}
