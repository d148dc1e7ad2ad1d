//! The wording of every text about an event: a headline with the host, the facts, then one link.

use rust_i18n::t;

use super::sanitize::{sanitize_line, sanitize_paragraph};
use crate::events::{EventContent, format_date_time};
use crate::occasions::Funeral;
use crate::values::{Category, to_optional_str};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum SmsTopic<'a> {
    Invitation,
    Change,
    /// The event was cancelled or deleted.
    Cancellation,
    Reminder,
    Announcement(&'a str),
    ThankYou(&'a str),
}

impl SmsTopic<'_> {
    fn as_str(self) -> &'static str {
        match self {
            Self::Invitation => "invitation",
            Self::Change => "change",
            Self::Cancellation => "cancellation",
            Self::Reminder => "reminder",
            Self::Announcement(_) => "announcement",
            Self::ThankYou(_) => "thank_you",
        }
    }
}

/// A text in the host's language that lacks only the recipient's link.
pub struct SmsTemplate(String);

impl SmsTemplate {
    pub fn new(event: &EventContent, topic: SmsTopic, sender_relation: Option<&str>) -> Self {
        let title = sanitize_line(&event.title);
        let facts = match &event.occasion.funeral {
            Some(funeral) => format_funeral_facts(event, funeral),
            None => format_event_facts(event),
        };
        let details = match topic {
            SmsTopic::Announcement(message) | SmsTopic::ThankYou(message) => {
                format!("{title}\n{}", sanitize_paragraph(message))
            }
            // The headline names the deceased, which is all that the title says.
            SmsTopic::Invitation if get_deceased_name(event).is_some() => facts,
            _ => format!("{title}\n{facts}"),
        };
        Self(format!("{}\n\n{}", format_headline(event, topic, sender_relation), details.trim()))
    }

    pub fn render_body(&self, link_url: Option<&str>) -> String {
        match link_url {
            Some(link_url) => format!("{}\n\n{link_url}", self.0),
            None => self.0.clone(),
        }
    }
}

fn get_deceased_name(event: &EventContent) -> Option<&str> {
    to_optional_str(&event.occasion.funeral.as_ref()?.deceased_name)
}

fn format_headline(event: &EventContent, topic: SmsTopic, sender_relation: Option<&str>) -> String {
    let deceased_name = get_deceased_name(event);
    let suffix = if sender_relation.is_some() { "_with_relation" } else { "" };
    let key = match (event.category, topic) {
        (Category::Wedding, SmsTopic::Invitation) => format!("wedding_headline.invitation{suffix}"),
        (Category::Funeral, SmsTopic::Invitation) if deceased_name.is_some() => {
            format!("funeral_headline.obituary{suffix}")
        }
        (Category::Funeral, SmsTopic::Invitation) => format!("funeral_headline.invitation{suffix}"),
        (Category::Funeral, _) => format!("funeral_headline.{}", topic.as_str()),
        _ => format!("headline.{}", topic.as_str()),
    };
    t!(
        format!("sms.{key}"),
        locale = event.host_language.as_str(),
        host = format_host(event),
        relation = sanitize_line(sender_relation.unwrap_or_default()),
        deceased = sanitize_line(deceased_name.unwrap_or_default()),
    )
    .into()
}

fn format_host(event: &EventContent) -> String {
    let name = sanitize_line(&event.host_display_name);
    let Some(phone_number) = &event.host_phone_e164 else { return name };
    let digits = phone_number.get_last_four_digits();
    t!("sms.host", locale = event.host_language.as_str(), name = name, digits = digits).into()
}

fn format_event_facts(event: &EventContent) -> String {
    let locale = event.host_language.as_str();
    let start = event.format_start(event.host_language);
    let online = event.meeting_url.as_ref().map(|_| t!("sms.online", locale = locale));
    let place = event.place.as_deref().or(online.as_deref());
    format_facts(locale, &[("time", Some(&start)), ("place", place)])
}

fn format_funeral_facts(event: &EventContent, funeral: &Funeral) -> String {
    let locale = event.host_language.as_str();
    let undecided = t!("sms.undecided", locale = locale);
    let departure = funeral
        .departure_at
        .map(|departure_at| format_date_time(departure_at.0, event.time_zone, event.host_language));
    let room = to_optional_str(&funeral.room);
    let place = event.place.as_deref().filter(|place| !room.unwrap_or_default().contains(place));
    let facts = [
        ("room", room.or(Some(&undecided))),
        ("departure", departure.as_deref().or(Some(&undecided))),
        ("burial_site", to_optional_str(&funeral.burial_site)),
        ("directions", place),
    ];
    format_facts(locale, &facts)
}

/// Returns one labelled line for each `(key, value)` pair that has a value.
fn format_facts(locale: &str, facts: &[(&str, Option<&str>)]) -> String {
    let format_fact = |(key, value): &(&str, Option<&str>)| {
        let value = value.map(sanitize_line).filter(|value| !value.is_empty())?;
        Some(t!(format!("sms.fact.{key}"), locale = locale, value = value).into_owned())
    };
    facts.iter().filter_map(format_fact).collect::<Vec<_>>().join("\n")
}
