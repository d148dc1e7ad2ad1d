//! Loads the invitation and derives the values that its templates show.

use actix_web::HttpResponse;
use actix_web::http::StatusCode;
use askama::Template;
use chrono::{DateTime, Utc};
use url::Url;

use super::default_cover::select_default_cover;
use super::family::{self, AccountGroup, FamilyLine};
use super::form::FormState;
use super::map_query::build_map_query;
use super::month_grid::MonthGrid;
use super::page::PageContext;
use super::queries::{ListedEntry, get_link_details, get_linked_event};
use super::rsvp::build_rsvp_form;
use super::visitor::Visitor;
use crate::config::Config;
use crate::error::ApiResult;
use crate::events::{EventContent, EventStatus, format_full_date};
use crate::guestbook::list_entries;
use crate::http::PageQuery;
use crate::images::Image;
use crate::rsvps::find_rsvp;
use crate::state::AppState;
use crate::values::{Category, RsvpStatus};

const SHOWN_ENTRY_COUNT: u16 = 4;

/// A submission to show again with its errors.
pub enum RejectedForm {
    Rsvp(FormState),
    Guestbook(FormState),
}

#[derive(Template)]
#[template(path = "invitation/page.html")]
struct InvitationPage<'a> {
    page: PageContext,
    config: &'a Config,
    visitor: &'a Visitor,
    now: DateTime<Utc>,
    event: EventContent,
    is_invitation: bool,
    card_message: Option<String>,
    cover: Option<Image>,
    entries: Vec<ListedEntry>,
    has_more_entries: bool,
    saved_status: Option<RsvpStatus>,
    rsvp_form: FormState,
    guestbook_form: FormState,
}

pub async fn render_invitation(
    state: &AppState,
    visitor: &Visitor,
    rejected_form: Option<RejectedForm>,
) -> ApiResult<HttpResponse> {
    let mut template = InvitationPage::load(state, visitor).await?;
    let status =
        if rejected_form.is_some() { StatusCode::UNPROCESSABLE_ENTITY } else { StatusCode::OK };
    match rejected_form {
        Some(RejectedForm::Rsvp(form)) => template.rsvp_form = form,
        Some(RejectedForm::Guestbook(form)) => template.guestbook_form = form,
        None => {}
    }
    let mut response = template.page.render_html(status, &template)?;
    visitor.add_browser_cookie(&mut response)?;
    Ok(response)
}

impl<'a> InvitationPage<'a> {
    async fn load(state: &'a AppState, visitor: &'a Visitor) -> ApiResult<Self> {
        let event = get_linked_event(&state.pool, &visitor.token).await?;
        let details =
            get_link_details(&state.pool, event.id, &visitor.token, SHOWN_ENTRY_COUNT + 1).await?;
        let cover_image_id = details.card_image_id.or(event.cover_image_id);
        let mut entries = details.newest_entries.0;
        let has_more_entries = entries.len() > usize::from(SHOWN_ENTRY_COUNT);
        entries.truncate(SHOWN_ENTRY_COUNT.into());

        let mut template = Self {
            page: visitor.page.with_category(event.category),
            config: &state.config,
            visitor,
            now: state.clock.now(),
            event,
            is_invitation: details.is_invitation,
            card_message: details.card_message,
            cover: cover_image_id.map(|image_id| Image::new(&state.config, image_id)),
            entries,
            has_more_entries,
            saved_status: None,
            rsvp_form: FormState::default(),
            guestbook_form: FormState::default(),
        };
        if visitor.role.is_some() {
            template.load_personal_data(state).await?;
        }
        Ok(template)
    }

    async fn load_personal_data(&mut self, state: &AppState) -> ApiResult<()> {
        let link = self.visitor.require_link().await?;
        let Some(identity) = self.visitor.get_identity(&link) else { return Ok(()) };

        let query = PageQuery { cursor: None, limit: Some(SHOWN_ENTRY_COUNT) };
        let entries = list_entries(&state.pool, link.event_id, Some(&identity), &query).await?;
        self.has_more_entries = entries.next_cursor.is_some();
        self.entries = entries.map(ListedEntry::from).items;

        if let Some(rsvp) = find_rsvp(&state.pool, link.event_id, &identity).await? {
            self.saved_status = Some(rsvp.answer.status);
            self.rsvp_form = build_rsvp_form(&rsvp);
            self.guestbook_form.set_value("name", self.rsvp_form.get_value("name"));
        }
        Ok(())
    }

    fn is_wedding(&self) -> bool {
        self.event.category == Category::Wedding
    }

    fn is_cancelled(&self) -> bool {
        self.event.status == EventStatus::Cancelled
    }

    fn get_default_cover_name(&self) -> &'static str {
        select_default_cover(self.event.category, self.event.id)
    }

    fn get_cover_url(&self) -> String {
        match &self.cover {
            Some(cover) => cover.url.clone(),
            None => {
                self.page.get_asset_path(&format!("covers/{}.svg", self.get_default_cover_name()))
            }
        }
    }

    /// Link previews need an absolute URL and do not render SVG.
    fn get_preview_image_url(&self) -> String {
        match &self.cover {
            Some(cover) => cover.url.clone(),
            None => {
                let path = format!("previews/{}.jpg", self.get_default_cover_name());
                self.config.build_public_url(&self.page.get_asset_path(&path))
            }
        }
    }

    fn format_start_date(&self) -> String {
        format_full_date(self.event.start_at, self.event.time_zone, self.page.language)
    }

    /// Returns `None` for a cancelled event and for one that began before today and still runs.
    fn format_countdown(&self) -> Option<String> {
        if self.is_cancelled() {
            return None;
        }
        let schedule = self.event.get_schedule();
        let today = self.now.with_timezone(&schedule.time_zone.0).date_naive();
        let day_count = (schedule.get_start_date() - today).num_days();
        let text_key = match day_count {
            2.. => "web.countdown.days",
            1 => "web.countdown.tomorrow",
            0 => "web.countdown.today",
            _ if schedule.end_at < self.now => "web.countdown.ended",
            _ => return None,
        };
        Some(self.page.format_text(text_key, day_count))
    }

    fn get_calendar_text_key(&self) -> &'static str {
        if self.is_cancelled() { "web.schedule.update" } else { "web.schedule.add" }
    }

    fn get_destination(&self) -> Option<&str> {
        self.event.place.as_deref().or(self.event.occasion.get_funeral_room())
    }

    fn get_meeting_url(&self) -> Option<Url> {
        self.event.meeting_url.as_ref().filter(|_| !self.is_cancelled())?.parse().ok()
    }

    fn list_photos(&self) -> Vec<Image> {
        self.event.photo_image_ids.iter().map(|id| Image::new(self.config, *id)).collect()
    }

    fn build_month_grid(&self) -> MonthGrid {
        MonthGrid::new(self.event.get_schedule().get_start_date())
    }

    fn list_family_lines(&self) -> Vec<FamilyLine<'_>> {
        family::list_family_lines(&self.event.occasion.family_members, &self.page)
    }

    fn has_family_contacts(&self) -> bool {
        self.event.occasion.family_members.iter().any(|member| member.phone_e164.is_some())
    }

    /// A cancelled event asks for no gifts.
    fn list_account_groups(&self) -> Vec<AccountGroup<'_>> {
        if self.is_cancelled() {
            return Vec::new();
        }
        family::group_accounts(&self.event.occasion.gift_accounts)
    }
}
