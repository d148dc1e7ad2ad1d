//! Turns a request into the values to store, applying the rules that span several fields.

use chrono::{DateTime, Months, Utc};
use url::Url;

use super::input::EventInput;
use super::{EventContent, Schedule, Visibility};
use crate::error::{ApiError, ApiResult};
use crate::images::parse_image_url;
use crate::occasions::Occasion;
use crate::recurrence::Recurrence;
use crate::values::{Category, ImageId, to_optional_str};

const DEFAULT_REMINDER_OFFSETS_MIN: [i32; 2] = [24 * 60, 60];

/// The validated fields that a host writes. Equal drafts store the same event.
#[derive(PartialEq)]
pub struct EventDraft {
    pub title: String,
    pub category: Category,
    pub schedule: Schedule,
    pub recurrence: Option<Recurrence>,
    pub place: Option<String>,
    pub meeting_url: Option<String>,
    pub description: String,
    pub cover_image_id: Option<ImageId>,
    pub photo_image_ids: Vec<ImageId>,
    pub visibility: Visibility,
    pub reminder_offsets_min: Vec<i32>,
    pub sms_reminder_enabled: bool,
    pub occasion: Occasion,
}

impl EventDraft {
    /// `stored` is the event before an edit. It supplies the lists that `input` omits.
    pub fn from_input(
        input: &EventInput,
        stored: Option<&Self>,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let (schedule, recurrence) = resolve_schedule(input, stored, now)?;
        let occasion = resolve_occasion(input, stored);
        let cover_url = input.cover_url.as_deref();
        Ok(Self {
            title: input.title.to_string(),
            category: input.category,
            schedule,
            recurrence,
            place: to_optional_str(&input.place).or(occasion.get_funeral_room()).map(String::from),
            meeting_url: to_optional_str(&input.meeting_url).map(parse_meeting_url).transpose()?,
            description: input.description.as_deref().unwrap_or_default().to_owned(),
            cover_image_id: cover_url.map(|url| parse_image_url(url, "coverUrl")).transpose()?,
            photo_image_ids: resolve_photo_ids(input, stored)?,
            visibility: input.visibility,
            reminder_offsets_min: resolve_reminder_offsets(input, stored),
            sms_reminder_enabled: input
                .sms_reminder_enabled
                .unwrap_or(stored.is_none_or(|stored| stored.sms_reminder_enabled)),
            occasion,
        })
    }
}

impl From<EventContent> for EventDraft {
    fn from(content: EventContent) -> Self {
        Self {
            schedule: content.get_schedule(),
            title: content.title,
            category: content.category,
            recurrence: content.recurrence.map(|recurrence| recurrence.0),
            place: content.place,
            meeting_url: content.meeting_url,
            description: content.description,
            cover_image_id: content.cover_image_id,
            photo_image_ids: content.photo_image_ids,
            visibility: content.visibility,
            reminder_offsets_min: content.reminder_offsets_min,
            sms_reminder_enabled: content.sms_reminder_enabled,
            occasion: content.occasion.0,
        }
    }
}

fn resolve_schedule(
    input: &EventInput,
    stored: Option<&EventDraft>,
    now: DateTime<Utc>,
) -> ApiResult<(Schedule, Option<Recurrence>)> {
    let EventInput { start_at, end_at, time_zone, all_day, .. } = *input;
    let requested = Schedule { start_at: start_at.0, end_at: end_at.0, time_zone, all_day };
    let mut schedule = requested.normalize().validate()?;
    let stored_on_same_date =
        stored.filter(|stored| stored.schedule.get_start_date() == schedule.get_start_date());

    let stored_recurrence = stored_on_same_date.and_then(|stored| stored.recurrence);
    let recurrence = input
        .recurrence
        .map(|recurrence| recurrence.resolve(&schedule, stored_recurrence))
        .transpose()?;
    // A yearly event entered with its original date, such as a date of birth, is the next one.
    if let Some(recurrence) = recurrence
        && stored_on_same_date.is_none()
        && schedule.end_at < now
    {
        schedule = recurrence.get_next_schedule(schedule, now);
    }

    let is_start_edited =
        stored.is_some_and(|stored| stored.schedule.start_at != schedule.start_at);
    if is_start_edited && schedule.start_at < now - Months::new(12) {
        return Err(ApiError::invalid_field("startAt", "is more than 1 year in the past"));
    }
    Ok((schedule, recurrence))
}

fn resolve_occasion(input: &EventInput, stored: Option<&EventDraft>) -> Occasion {
    let stored = stored.map(|stored| stored.occasion.clone()).unwrap_or_default();
    let occasion = Occasion {
        family_members: input.family_members.clone().unwrap_or(stored.family_members),
        gift_accounts: input.gift_accounts.clone().unwrap_or(stored.gift_accounts),
        funeral: input.funeral.clone(),
    };
    occasion.normalize(input.category)
}

fn resolve_photo_ids(input: &EventInput, stored: Option<&EventDraft>) -> ApiResult<Vec<ImageId>> {
    match &input.photo_urls {
        Some(urls) => urls.iter().map(|url| parse_image_url(url, "photoUrls")).collect(),
        None => Ok(stored.map(|stored| stored.photo_image_ids.clone()).unwrap_or_default()),
    }
}

fn resolve_reminder_offsets(input: &EventInput, stored: Option<&EventDraft>) -> Vec<i32> {
    let mut offsets = match (&input.reminder_offsets_min, stored) {
        (Some(offsets), _) => offsets.clone(),
        (None, Some(stored)) => stored.reminder_offsets_min.clone(),
        (None, None) => DEFAULT_REMINDER_OFFSETS_MIN.to_vec(),
    };
    offsets.sort_by_key(|offset| std::cmp::Reverse(*offset));
    offsets.dedup();
    offsets
}

fn parse_meeting_url(text: &str) -> ApiResult<String> {
    match Url::parse(text) {
        Ok(url) if url.scheme() == "https" => Ok(url.into()),
        _ => Err(ApiError::invalid_field("meetingUrl", "is not an https URL")),
    }
}
