use rust_i18n::t;

use super::models::{Attendee, Insights};
use crate::csv_export::{CsvExport, format_cell_time};
use crate::events::VisibleEvent;
use crate::rsvps::RsvpSource;
use crate::values::{Category, PhoneNumber, RsvpStatus, WeddingSide};

const COLUMN_KEYS: [&str; 7] =
    ["name", "phone_number", "status", "additional_guests", "headcount", "source", "replied_at"];
const WEDDING_COLUMN_KEYS: [&str; 2] = ["side", "meal"];

/// Writes a row per attendee, then the totals. A wedding adds the side and the meal to both.
pub fn build_insights_csv(event: &VisibleEvent, insights: &Insights) -> anyhow::Result<CsvExport> {
    let is_wedding = event.category == Category::Wedding;
    let mut column_keys = COLUMN_KEYS.to_vec();
    if is_wedding {
        column_keys.extend(WEDDING_COLUMN_KEYS);
    }

    let mut csv = CsvExport::default();
    csv.write_row(column_keys.into_iter().map(|key| translate_label(event, key)))?;
    for attendee in &insights.attendees {
        let mut cells = build_cells(event, attendee).to_vec();
        if is_wedding {
            cells.extend(build_wedding_cells(event, attendee));
        }
        csv.write_row(cells)?;
    }
    csv.write_row([""])?;
    for (key, total) in list_totals(insights, is_wedding) {
        csv.write_row([translate_label(event, key), total])?;
    }
    Ok(csv)
}

fn build_cells(event: &VisibleEvent, attendee: &Attendee) -> [String; COLUMN_KEYS.len()] {
    let status_key = match attendee.status {
        Some(RsvpStatus::Yes) => "status_yes",
        Some(RsvpStatus::Maybe) => "status_maybe",
        Some(RsvpStatus::No) => "status_no",
        None => "no_reply",
    };
    let source_key = attendee.source.map(|source| match source {
        RsvpSource::App => "source_app",
        RsvpSource::Web if attendee.is_web_guest => "source_web_guest",
        RsvpSource::Web => "source_web",
        RsvpSource::Host => "source_host",
    });
    [
        attendee.name.clone().unwrap_or_default(),
        attendee.phone_e164.as_ref().map(PhoneNumber::format_for_export).unwrap_or_default(),
        translate_label(event, status_key),
        attendee.additional_guest_count.to_string(),
        attendee.get_headcount().to_string(),
        source_key.map(|key| translate_label(event, key)).unwrap_or_default(),
        attendee.updated_at.map(|time| format_cell_time(time, event.time_zone)).unwrap_or_default(),
    ]
}

fn build_wedding_cells(
    event: &VisibleEvent,
    attendee: &Attendee,
) -> [String; WEDDING_COLUMN_KEYS.len()] {
    let side_key = attendee.side.map(|side| match side {
        WeddingSide::Groom => "groom_side",
        WeddingSide::Bride => "bride_side",
    });
    let meal_key = attendee.has_meal.map(|has_meal| if has_meal { "meal_yes" } else { "meal_no" });
    [side_key, meal_key].map(|key| key.map(|key| translate_label(event, key)).unwrap_or_default())
}

fn list_totals(insights: &Insights, is_wedding: bool) -> Vec<(&'static str, String)> {
    let mut totals = vec![
        ("views", insights.view_count.to_string()),
        ("status_yes", insights.rsvp_counts.yes.to_string()),
        ("status_maybe", insights.rsvp_counts.maybe.to_string()),
        ("status_no", insights.rsvp_counts.no.to_string()),
        ("no_reply", insights.no_reply_count.to_string()),
        ("headcount", insights.headcounts.total.to_string()),
    ];
    if is_wedding {
        totals.extend([
            ("groom_side", insights.headcounts.groom_side.to_string()),
            ("bride_side", insights.headcounts.bride_side.to_string()),
            ("meal", insights.headcounts.meal.to_string()),
        ]);
    }
    totals
}

fn translate_label(event: &VisibleEvent, key: &str) -> String {
    t!(format!("guest_export.{key}"), locale = event.viewer.language.as_str()).into()
}
