//! Applies seeded random operations to the server and to a plain model of the visibility rule, and
//! compares every user's feeds and event details after each one.

use std::collections::{BTreeMap, BTreeSet};

use chrono::TimeDelta;
use rand::prelude::*;
use serde_json::{Value, json};

use crate::support::*;

const USER_COUNT: usize = 4;
const NUMBER_COUNT: usize = 5;
const MAX_EVENT_COUNT: usize = 5;
const OPERATION_COUNT: usize = 50;
const VISIBILITIES: [&str; 4] = ["public", "contacts", "selected", "private"];

type UserIndex = usize;
type NumberIndex = usize;
/// Each listed number with the first account that was verified with it.
type AudienceList = BTreeMap<NumberIndex, Option<UserIndex>>;

struct ModelUser {
    account: TestUser,
    number: Option<NumberIndex>,
    contacts: BTreeSet<NumberIndex>,
}

#[derive(Default)]
struct ModelEvent {
    response: Value,
    host: UserIndex,
    visibility: &'static str,
    share_list: AudienceList,
    invite_list: AudienceList,
}

struct Model {
    server: TestServer,
    rng: StdRng,
    numbers: Vec<String>,
    users: Vec<ModelUser>,
    events: Vec<ModelEvent>,
}

impl Model {
    fn has_number_of(&self, owner: UserIndex, contact: UserIndex) -> bool {
        self.users[contact]
            .number
            .is_some_and(|number| self.users[owner].contacts.contains(&number))
    }

    fn is_in_tab(&self, event: &ModelEvent, viewer: UserIndex, tab: &str) -> bool {
        let is_listed = |list: &AudienceList| list.values().any(|user| *user == Some(viewer));
        if viewer == event.host {
            return tab == "mine";
        }
        match (tab, event.visibility) {
            ("invited", _) => is_listed(&event.invite_list),
            ("contacts", "public") => self.has_number_of(viewer, event.host),
            ("contacts", "contacts") => {
                self.has_number_of(viewer, event.host) && self.has_number_of(event.host, viewer)
            }
            ("contacts", "selected") => is_listed(&event.share_list),
            _ => false,
        }
    }

    fn generate_numbers(&mut self) -> BTreeSet<NumberIndex> {
        (0..NUMBER_COUNT).filter(|_| self.rng.random_bool(0.6)).collect()
    }

    fn hash_numbers<'a>(&self, numbers: impl Iterator<Item = &'a NumberIndex>) -> Vec<String> {
        numbers.map(|number| hash_phone_number(&self.server, &self.numbers[*number])).collect()
    }

    fn generate_list(&mut self, previous: &AudienceList) -> AudienceList {
        let numbers = self.generate_numbers();
        let find_owner = |number| self.users.iter().position(|user| user.number == Some(number));
        let get_user = |number| previous.get(&number).copied().unwrap_or(find_owner(number));
        numbers.into_iter().map(|number| (number, get_user(number))).collect()
    }

    async fn sync_contacts(&mut self, user: UserIndex) {
        self.users[user].contacts = self.generate_numbers();
        let body = json!({ "contactHashes": self.hash_numbers(self.users[user].contacts.iter()) });
        self.users[user].account.client.post("/contacts/sync", body).await.expect_success();
    }

    async fn verify_number(&mut self, user: UserIndex) {
        let number = self.rng.random_range(0..NUMBER_COUNT);
        // Keeps the run within the daily limit of verification codes.
        self.server.clock.advance_by(TimeDelta::hours(3));
        self.users[user].account.phone_e164 = self.numbers[number].clone();
        verify_phone_number(&self.server, &self.users[user].account).await;

        for other_user in &mut self.users {
            other_user.number.take_if(|other_number| *other_number == number);
        }
        self.users[user].number = Some(number);
        for event in &mut self.events {
            for list in [&mut event.share_list, &mut event.invite_list] {
                list.entry(number).and_modify(|bound_user| *bound_user = bound_user.or(Some(user)));
            }
        }
    }

    /// Creates or edits `event` with a random visibility, audience and start.
    async fn save_event(&mut self, mut event: ModelEvent) {
        event.visibility = VISIBILITIES.choose(&mut self.rng).unwrap();
        event.share_list = self.generate_list(&event.share_list);
        event.invite_list = self.generate_list(&event.invite_list);
        if self.users[event.host].number.is_none() {
            event.visibility = "private";
            event.invite_list.clear();
        }
        let fields = json!({
            "startAt": format!("2090-01-0{}T00:00:00Z", self.rng.random_range(1..=2)),
            "endAt": "2090-02-01T00:00:00Z",
            "visibility": event.visibility,
            "shareList": self.hash_numbers(event.share_list.keys()),
            "inviteList": self.hash_numbers(event.invite_list.keys()),
        });
        let host = &self.users[event.host].account;
        event.response = match &event.response {
            Value::Null => create_event(host, fields).await,
            stored => update_event(host, stored, fields).await.expect_success(),
        };
        self.events.push(event);
    }

    async fn delete_event(&self, event: ModelEvent) {
        let path = build_event_path(&event.response, "");
        self.users[event.host].account.client.delete(&path).await.expect_success();
        for user in &self.users {
            assert_eq!(user.account.client.get(&path).await.status, 404);
        }
    }

    async fn apply_random_operation(&mut self) {
        let user = self.rng.random_range(0..USER_COUNT);
        let event_index = self.rng.random_range(0..MAX_EVENT_COUNT);
        match self.rng.random_range(0..10) {
            0..3 => self.sync_contacts(user).await,
            3..5 => self.verify_number(user).await,
            _ if event_index >= self.events.len() => {
                self.save_event(ModelEvent { host: user, ..Default::default() }).await;
            }
            5 => {
                let event = self.events.remove(event_index);
                self.delete_event(event).await;
            }
            _ => {
                let event = self.events.remove(event_index);
                self.save_event(event).await;
            }
        }
    }

    async fn assert_server_matches(&self, viewer: UserIndex, context: &str) {
        const TABS: [&str; 3] = ["contacts", "invited", "mine"];
        let account = &self.users[viewer].account;
        let get_sort_key = |event: &Value| format!("{} {}", event["startAt"], event["id"]);
        for tab in TABS {
            let events = self.events.iter().filter(|event| self.is_in_tab(event, viewer, tab));
            let mut expected: Vec<_> = events.map(|event| get_sort_key(&event.response)).collect();
            expected.sort();

            let feed = list_events(account, &format!("/events?tab={tab}")).await;

            let actual: Vec<_> = feed.iter().map(get_sort_key).collect();
            assert_eq!(actual, expected, "{context}, tab {tab}");
        }
        for event in &self.events {
            let is_visible = TABS.iter().any(|tab| self.is_in_tab(event, viewer, tab));

            let status = get_event(account, &event.response).await.status;

            assert_eq!(status, if is_visible { 200 } else { 404 }, "{context}");
        }
    }
}

#[tokio::test]
async fn feeds_and_details_match_the_visibility_model() {
    for seed in 1..=3 {
        let server = spawn_test_server().await;
        let mut users = Vec::new();
        for index in 0..USER_COUNT {
            let account = create_user(&server, &format!("user{index}")).await;
            users.push(ModelUser { account, number: None, contacts: BTreeSet::new() });
        }
        let numbers = (0..NUMBER_COUNT).map(|_| generate_phone_number()).collect();
        let rng = StdRng::seed_from_u64(seed);
        let mut model = Model { server, rng, numbers, users, events: Vec::new() };

        for operation_index in 0..OPERATION_COUNT {
            model.apply_random_operation().await;

            for viewer in 0..USER_COUNT {
                let context = format!("seed {seed}, operation {operation_index}, user {viewer}");
                model.assert_server_matches(viewer, &context).await;
            }
        }
    }
}
