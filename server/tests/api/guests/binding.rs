//! An invitee who used the web invitation and verifies their number afterward.

use super::Fixture;
use crate::support::{
    TestUser, create_user, get_event, invite_by_sms, send_request, sync_contacts,
    verify_phone_number,
};
use reqwest::Method;

/// Returns an unverified user whose number has viewed, answered yes and signed on the web.
async fn create_web_invitee(fixture: &Fixture) -> TestUser {
    let Fixture { server, host, .. } = fixture;
    let invitee = create_user(server, "invitee").await;
    let link_path = invite_by_sms(server, host, fixture.get_event_id(), &invitee.phone_e164).await;
    let fields = [
        ("status", "yes"),
        ("name", "김순자"),
        ("phoneNumber", &invitee.phone_e164),
        ("message", "축하해요"),
    ];
    for action in ["view", "rsvp", "guestbook"] {
        let request =
            server.anonymous.build_request(Method::POST, &format!("{link_path}/{action}"));
        send_request(request.form(&fields)).await.expect_success();
    }
    invitee
}

#[tokio::test]
async fn verification_moves_the_web_rsvp_to_the_account() {
    let fixture = Fixture::create().await;
    let invitee = create_web_invitee(&fixture).await;

    verify_phone_number(&fixture.server, &invitee).await;

    assert_eq!(get_event(&invitee, &fixture.event).await.json["rsvpStatus"], "yes");
}

#[tokio::test]
async fn verification_moves_the_web_guestbook_entry_to_the_account() {
    let fixture = Fixture::create().await;
    let invitee = create_web_invitee(&fixture).await;

    verify_phone_number(&fixture.server, &invitee).await;

    let page = invitee.client.get(&fixture.build_path("/guestbook")).await.expect_success();
    assert_eq!(page["items"][0]["isOwn"], true);
}

#[tokio::test]
async fn verification_merges_the_web_view_with_the_app_view() {
    let fixture = Fixture::create().await;
    let invitee = create_web_invitee(&fixture).await;
    sync_contacts(&invitee, &[&fixture.host]).await;
    fixture.report_view(&invitee).await;

    verify_phone_number(&fixture.server, &invitee).await;

    assert_eq!(fixture.get_insights().await["viewCount"], 1);
}
