use gibyeol_server::sms::SmsTopic;
use serde_json::{Value, json};

use super::fixture::*;

async fn create_fixture(changes: Value) -> Fixture {
    let mut fixture = Fixture::new().await;
    let schedule = json!({
        "startAt": "2099-02-21T09:00:00Z", "endAt": "2099-02-23T09:00:00Z", "timeZone": "Asia/Seoul",
    });
    fixture.update_event(schedule).await;
    fixture.update_event(changes).await;
    fixture
}

async fn get_sms_text(fixture: &Fixture) -> String {
    fixture.get_draft().await["smsText"].as_str().unwrap().to_owned()
}

#[tokio::test]
async fn invitation_names_host_digits_title_time_and_place() {
    let fixture = create_fixture(json!({ "title": "아버지 칠순", "place": "수라가든" })).await;

    assert_eq!(
        get_sms_text(&fixture).await,
        "[초대] 김도현(끝자리 0128) 님이 초대했어요.\n\n\
         아버지 칠순\n일시: 2월 21일(토) 오후 6시\n장소: 수라가든"
    );
}

#[tokio::test]
async fn invitation_uses_the_language_of_the_host() {
    let changes = json!({ "title": "Book club", "place": null, "meetingUrl": "https://a.example" });
    let fixture = create_fixture(changes).await;

    fixture.host.client.patch("/me", json!({ "language": "en" })).await.expect_success();

    assert_eq!(
        get_sms_text(&fixture).await,
        "[Invitation] 김도현 (number ending 0128) invited you.\n\n\
         Book club\nWhen: Sat, Feb 21, 6:00 PM\nWhere: Online"
    );
}

#[tokio::test]
async fn wedding_invitation_names_the_family_relation() {
    let fixture = create_fixture(json!({ "category": "wedding" })).await;

    fixture.update_card(json!({ "senderRelation": "장남" })).await.expect_success();

    let text = get_sms_text(&fixture).await;
    assert!(
        text.starts_with("[청첩장] 김도현(끝자리 0128) 님의 장남 결혼식에 초대합니다."),
        "{text}"
    );
}

#[tokio::test]
async fn funeral_notice_leads_with_the_deceased_room_departure_and_directions() {
    let funeral = json!({
        "deceasedName": "김영수", "room": "한빛병원 장례식장 2호실",
        "departureAt": "2099-02-22T22:00:00Z", "burialSite": "하늘공원",
    });
    let changes =
        json!({ "category": "funeral", "funeral": funeral, "place": "서울 마포구 한빛로 1" });
    let fixture = create_fixture(changes).await;

    fixture.update_card(json!({ "senderRelation": "부친" })).await.expect_success();

    assert_eq!(
        get_sms_text(&fixture).await,
        "[부고] 김도현(끝자리 0128) 님의 부친 김영수 님께서 별세하셨습니다.\n\n\
         빈소: 한빛병원 장례식장 2호실\n발인: 2월 23일(월) 오전 7시\n\
         장지: 하늘공원\n오시는 길: 서울 마포구 한빛로 1"
    );
}

#[tokio::test]
async fn funeral_notice_says_what_is_undecided() {
    let changes =
        json!({ "category": "funeral", "funeral": { "deceasedName": "김영수" }, "place": null });
    let fixture = create_fixture(changes).await;

    assert_eq!(
        get_sms_text(&fixture).await,
        "[부고] 김도현(끝자리 0128) 님이 알립니다. 김영수 님께서 별세하셨습니다.\n\n빈소: 미정\n발인: 미정"
    );
}

#[tokio::test]
async fn funeral_notice_omits_directions_that_repeat_the_room() {
    let funeral = json!({ "room": "한빛병원 2호실" });
    let changes = json!({ "category": "funeral", "funeral": funeral, "place": "한빛병원" });

    let text = get_sms_text(&create_fixture(changes).await).await;

    assert_eq!(text.matches("한빛병원").count(), 1, "{text}");
}

#[tokio::test]
async fn no_text_carries_an_address_that_the_host_wrote() {
    let changes = json!({
        "category": "wedding", "title": "See https://a.example/1", "place": "b.example",
    });
    let fixture = create_fixture(changes).await;
    fixture.host.client.patch("/me", json!({ "displayName": "c.example" })).await.expect_success();
    let card = json!({ "senderRelation": "d.example/x", "message": "e.example" });
    fixture.update_card(card).await.expect_success();

    fixture.enqueue_text(SmsTopic::Announcement("Pay at\nwww.f.example"), &[GUEST_NUMBER]).await;
    fixture.invite_guest().await;

    let texts = fixture.list_guest_texts().await;
    assert_eq!(texts.len(), 2);
    assert!(!texts.concat().contains(".example"), "{texts:?}");
    assert_eq!(texts.concat().matches("://").count(), 1);
}
