use chrono::TimeDelta;
use reqwest::Method;
use reqwest::redirect::Policy;

use super::fixture::*;
use crate::support::*;

async fn create_answered_fixture() -> Fixture {
    let fixture = Fixture::new().await;
    fixture.open_invitation().await.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;
    fixture
}

#[tokio::test]
async fn forwarded_link_does_not_show_the_recipients_answer() {
    let fixture = create_answered_fixture().await;

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, "Send reply");
    for text in ["Sunja", "You replied", " checked"] {
        page.assert_text_absent(text);
    }
}

#[tokio::test]
async fn submission_without_a_number_changes_nothing() {
    let fixture = create_answered_fixture().await;

    let page = fixture.open_invitation().await.submit_rsvp("no", "Friend", "").await;

    page.assert_page(422, "Enter your full phone number.");
    assert_eq!(fixture.list_answers().await, ["Sunja: yes"]);
}

#[tokio::test]
async fn another_number_is_first_asked_to_check_for_a_typo() {
    let fixture = create_answered_fixture().await;

    let page = fixture.open_invitation().await.submit_rsvp("no", "Friend", "010-5550-0199").await;

    page.assert_page(422, "check it for a typo");
    assert_eq!(page.list_captures(r#""confirmedPhoneNumber" value="([^"]+)""#), [OTHER_NUMBER]);
    assert_eq!(fixture.list_answers().await, ["Sunja: yes"]);
}

#[tokio::test]
async fn corrected_typo_answers_as_the_recipient() {
    let fixture = Fixture::new().await;
    let fields = [
        ("status", "yes"),
        ("name", "Sunja"),
        ("phoneNumber", RECIPIENT_NUMBER),
        ("confirmedPhoneNumber", OTHER_NUMBER),
    ];

    fixture.open_invitation().await.post("/rsvp", &fields).await;

    assert_eq!(fixture.list_answers().await, ["Sunja: yes"]);
}

#[tokio::test]
async fn confirmed_number_answers_as_a_web_guest_beside_the_recipient() {
    let fixture = create_answered_fixture().await;

    let page = fixture.open_invitation().await.confirm_rsvp("no", "Friend", OTHER_NUMBER).await;

    page.assert_page(200, "only in this browser");
    assert_eq!(fixture.list_answers().await, ["Friend: no (web guest)", "Sunja: yes"]);
}

#[tokio::test]
async fn web_guest_changes_the_answer_in_the_same_browser() {
    let fixture = create_answered_fixture().await;
    let browser = fixture.open_invitation().await;
    browser.confirm_rsvp("no", "Friend", OTHER_NUMBER).await;

    browser.submit_rsvp("maybe", "Friend", "").await;

    assert_eq!(fixture.list_answers().await, ["Friend: maybe (web guest)", "Sunja: yes"]);
}

#[tokio::test]
async fn typing_a_web_guests_number_in_another_browser_overwrites_nothing() {
    let fixture = Fixture::new().await;
    fixture.open_invitation().await.confirm_rsvp("yes", "Friend", OTHER_NUMBER).await;

    let page = fixture.open_invitation().await.confirm_rsvp("no", "Stranger", OTHER_NUMBER).await;

    page.assert_text_absent("Friend");
    assert_eq!(
        fixture.list_answers().await,
        ["Friend: yes (web guest)", "Stranger: no (web guest)"]
    );
}

#[tokio::test]
async fn typing_an_invitees_number_on_a_share_link_overwrites_nothing() {
    let fixture = create_answered_fixture().await;

    fixture.open_share_link().await.submit_rsvp("no", "Stranger", RECIPIENT_NUMBER).await;

    assert_eq!(fixture.list_answers().await, ["Stranger: no (web guest)", "Sunja: yes"]);
}

#[tokio::test]
async fn web_guest_is_never_texted() {
    let fixture = Fixture::new().await;
    fixture.open_share_link().await.submit_rsvp("yes", "Friend", OTHER_NUMBER).await;

    fixture.server.clock.advance_by(TimeDelta::days(6) + TimeDelta::minutes(1));
    fixture.server.run_jobs().await;
    fixture.cancel_event().await;
    fixture.server.run_jobs().await;

    assert_eq!(fixture.list_answers().await, ["Friend: yes (web guest)"]);
    assert!(fixture.server.list_sms_bodies(OTHER_NUMBER).await.is_empty());
}

#[tokio::test]
async fn cookies_of_one_invitation_do_not_unlock_another() {
    let fixture = create_answered_fixture().await;
    let Fixture { server, host, .. } = &fixture;
    let own_path = invite_by_sms(server, host, fixture.get_event_id(), OTHER_NUMBER).await;
    let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]).redirect(Policy::none());
    let request =
        builder.build().unwrap().post(format!("{}{own_path}/rsvp", server.anonymous.base_url));
    let fields = [("status", "no"), ("name", "Friend"), ("phoneNumber", OTHER_NUMBER)];
    let response = request.form(&fields).send().await.unwrap();
    let cookies: Vec<_> =
        response.cookies().map(|cookie| format!("{}={}", cookie.name(), cookie.value())).collect();
    let get_page = |path| {
        let request = server.anonymous.build_request(Method::GET, path);
        send_request(request.header("cookie", cookies.join("; ")))
    };

    get_page(&own_path).await.assert_page(200, "Friend");
    get_page(&fixture.invitation_path).await.assert_text_absent("Sunja");
}

#[tokio::test]
async fn sixty_mismatched_numbers_lock_the_number_check_for_an_hour() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;
    for _ in 0..60 {
        assert_eq!(browser.submit_rsvp("no", "Friend", &generate_phone_number()).await.status, 422);
    }

    let locked_page = browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;
    fixture.server.clock.advance_by(TimeDelta::hours(1));
    let unlocked_page = browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    locked_page.assert_page(429, "Try again in");
    unlocked_page.assert_page(200, "You replied Yes.");
}
