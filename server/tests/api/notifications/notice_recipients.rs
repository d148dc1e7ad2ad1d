//! Every kind of guest against every kind of notice. No device acknowledges, so each guest who is
//! told gets exactly one text.

use chrono::TimeDelta;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

/// Returns the description and the number of each guest.
async fn add_guests(fixture: &Fixture) -> Vec<(&'static str, String)> {
    let mut guests = add_members(fixture).await;
    for (description, status) in [
        ("non-member without an answer", None),
        ("non-member who answered yes", Some("yes")),
        ("non-member who answered no", Some("no")),
    ] {
        let (phone_e164, link_path) = fixture.invite_non_member().await;
        if let Some(status) = status {
            fixture.save_web_rsvp(&link_path, &phone_e164, status).await;
        }
        guests.push((description, phone_e164));
    }
    guests.push(("former member who was invited again", add_former_member(fixture).await));
    guests.push(("non-member whose text was in flight", add_leased_invitation(fixture).await));
    guests
}

async fn add_members(fixture: &Fixture) -> Vec<(&'static str, String)> {
    fixture.save_rsvp(&fixture.member, "maybe").await;

    let pushed = fixture.add_viewer("pushed").await;
    fixture.invite_member(&pushed).await;
    acknowledge_all(&pushed.client).await;

    let texted = fixture.add_viewer("texted").await;
    fixture.invite_member(&texted).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;
    fixture.save_rsvp(&texted, "yes").await;

    let (phone_e164, link_path) = fixture.invite_non_member().await;
    fixture.save_web_rsvp(&link_path, &phone_e164, "yes").await;
    let joined = create_user_with_number(&fixture.server, "joined", &phone_e164).await;
    verify_phone_number(&fixture.server, &joined).await;

    vec![
        ("uninvited member who answered maybe", fixture.member.phone_e164.clone()),
        ("member who was invited by push", pushed.phone_e164),
        ("member who was invited by text and answered", texted.phone_e164),
        ("invitee who answered on the web and then joined", joined.phone_e164),
    ]
}

async fn add_former_member(fixture: &Fixture) -> String {
    let user = fixture.add_viewer("former").await;
    fixture.invite_member(&user).await;
    delete_account(&user, PASSWORD).await.expect_success();
    invite_by_sms(&fixture.server, &fixture.host, fixture.get_event_id(), &user.phone_e164).await;
    user.phone_e164
}

async fn add_leased_invitation(fixture: &Fixture) -> String {
    let phone_e164 = generate_phone_number();
    send_invitations(&fixture.server, &fixture.host, fixture.get_event_id(), &[&phone_e164]).await;
    let sql = "UPDATE sms_messages SET lease_expires_at = send_at + interval '1 day'";
    fixture.server.execute_sql(sql).await;
    phone_e164
}

async fn assert_each_guest_is_texted(label: &str, trigger_notice: impl AsyncFnOnce(&Fixture)) {
    let fixture = Fixture::create().await;
    let guests = add_guests(&fixture).await;

    trigger_notice(&fixture).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    for (description, phone_e164) in guests {
        assert_eq!(fixture.list_texts(&phone_e164, label).await.len(), 1, "{description}");
    }
}

#[tokio::test]
async fn changed_time_reaches_each_guest() {
    assert_each_guest_is_texted(CHANGE_LABEL, async |fixture| {
        fixture.move_start(fixture.get_start_time() + TimeDelta::hours(1)).await;
    })
    .await;
}

#[tokio::test]
async fn changed_place_reaches_each_guest() {
    assert_each_guest_is_texted(CHANGE_LABEL, async |fixture| {
        fixture.edit_event(json!({ "place": "Raon Hall" })).await;
    })
    .await;
}

#[tokio::test]
async fn cancellation_reaches_each_guest() {
    assert_each_guest_is_texted(CANCELLATION_LABEL, Fixture::cancel_event).await;
}

#[tokio::test]
async fn deletion_reaches_each_guest() {
    assert_each_guest_is_texted(CANCELLATION_LABEL, Fixture::delete_event).await;
}

#[tokio::test]
async fn deletion_of_the_hosts_account_reaches_each_guest() {
    assert_each_guest_is_texted(CANCELLATION_LABEL, async |fixture| {
        delete_account(&fixture.host, PASSWORD).await.expect_success();
    })
    .await;
}

#[tokio::test]
async fn cancellation_keeps_the_link_of_a_text_in_flight() {
    let fixture = Fixture::create().await;
    add_leased_invitation(&fixture).await;

    fixture.cancel_event().await;

    assert_eq!(fixture.server.count_rows("event_links").await, 1);
}
