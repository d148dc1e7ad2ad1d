use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

/// Returns the page as a browser without Accept-Language receives it.
async fn get_korean_page(overrides: Value) -> TestResponse {
    let fixture = Fixture::with_event(overrides).await;
    fixture.server.anonymous.get(&fixture.invitation_path).await
}

fn build_wedding_with_account() -> Value {
    let account = json!({ "holderName": "이서연", "bankName": "국민", "accountNumber": "12-34", "side": "bride" });
    json!({ "category": "wedding", "giftAccounts": [account] })
}

#[tokio::test]
async fn wedding_joins_parents_and_child_in_one_line() {
    let family_members = json!([
        { "name": "서연", "relation": "장녀", "side": "bride" },
        { "name": "이정호", "relation": "아버지", "side": "bride" },
        { "name": "김미경", "relation": "어머니", "side": "bride" },
        { "name": "최은주", "relation": "신랑 어머니", "side": "groom" },
        { "name": "도윤", "relation": "신랑", "side": "groom" },
    ]);

    let page =
        get_korean_page(json!({ "category": "wedding", "familyMembers": family_members })).await;

    page.assert_page(200, ">이정호 · 김미경의 장녀</span> <strong>서연<");
    page.assert_page(200, ">최은주의 아들</span> <strong>도윤<");
}

#[tokio::test]
async fn wedding_does_not_take_a_grandfather_for_a_parent() {
    let family_members = json!([
        { "name": "박만수", "relation": "할아버지", "side": "groom" },
        { "name": "도윤", "relation": "신랑", "side": "groom" },
    ]);

    let page =
        get_korean_page(json!({ "category": "wedding", "familyMembers": family_members })).await;

    page.assert_page(200, ">신랑측 할아버지</span> <strong>박만수<");
    page.assert_page(200, ">신랑</span> <strong>도윤<");
}

#[tokio::test]
async fn wedding_does_not_take_an_uncle_for_a_parent() {
    let family_members = json!([
        { "name": "박영수", "relation": "작은 아버지", "side": "groom" },
        { "name": "도윤", "relation": "신랑", "side": "groom" },
    ]);

    let page =
        get_korean_page(json!({ "category": "wedding", "familyMembers": family_members })).await;

    page.assert_page(200, ">신랑측 작은 아버지</span> <strong>박영수<");
}

#[tokio::test]
async fn only_a_family_member_with_a_number_gets_a_call_button() {
    let family_members = json!([
        { "name": "도윤", "relation": "신랑", "phoneE164": "+821055500111" },
        { "name": "서연", "relation": "신부" },
    ]);

    let page =
        get_korean_page(json!({ "category": "wedding", "familyMembers": family_members })).await;

    assert_eq!(page.list_captures(r#"href="tel:([^"]+)""#), ["+821055500111"]);
}

#[tokio::test]
async fn accounts_are_collapsed_under_their_side() {
    let page = get_korean_page(build_wedding_with_account()).await;

    let pattern = r#"(?s)<details class="card disclosure">\s*<summary[^>]*>([^<]+)<.*?>12-34<"#;
    assert_eq!(page.list_captures(pattern), ["신부측"]);
}

#[tokio::test]
async fn cancelled_event_shows_no_accounts() {
    let fixture = Fixture::with_event(build_wedding_with_account()).await;
    fixture.cancel_event().await;

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, "cancelled");
    page.assert_text_absent("12-34");
}

#[tokio::test]
async fn month_grid_marks_the_day_in_the_events_zone() {
    let page =
        get_korean_page(json!({ "category": "wedding", "startAt": "2090-05-19T23:00:00Z" })).await;

    assert_eq!(page.list_captures(r"<mark>(\d+)</mark>"), ["20"]);
}

#[tokio::test]
async fn only_a_wedding_asks_for_side_and_meal() {
    let pattern = r#"<fieldset class="field field-(\w+)""#;

    let wedding_page = get_korean_page(json!({ "category": "wedding" })).await;
    let birthday_page = get_korean_page(json!({ "category": "birthday" })).await;

    assert_eq!(wedding_page.list_captures(pattern), ["status", "side", "hasMeal"]);
    assert_eq!(birthday_page.list_captures(pattern), ["status"]);
}

#[tokio::test]
async fn funeral_lists_its_facts_and_marks_the_undecided_ones() {
    let funeral = json!({ "deceasedName": "김영수", "room": "한빛병원 2호실", "departureAt": "2090-05-20T22:00:00Z" });
    let overrides =
        json!({ "category": "funeral", "startAt": "2090-05-19T00:00:00Z", "funeral": funeral });

    let page = get_korean_page(overrides).await;

    let expected_facts = ["故 김영수", "한빛병원 2호실", "5월 21일(일) 오전 7시", "미정"];
    assert_eq!(page.list_captures(r"<dd>([^<]+)</dd>"), expected_facts);
}

#[tokio::test]
async fn funeral_uses_formal_wording_without_a_countdown() {
    let page = get_korean_page(json!({ "category": "funeral" })).await;

    page.assert_page(200, "조문 여부");
    for text in ["초대", "방명록", "남았", "요.", "요?", "요<"] {
        page.assert_text_absent(text);
    }
}
