use serde_json::{Value, json};

use crate::support::*;

fn build_wedding_input() -> Value {
    json!({
        "category": "wedding",
        "familyMembers": [
            { "name": "이정호", "relation": "아버지", "side": "bride", "phoneE164": "010 5550 0177" },
        ],
        "giftAccounts": [
            { "holderName": "이서연", "bankName": "국민", "accountNumber": "123-45-6789", "side": "bride" },
        ],
    })
}

#[tokio::test]
async fn verified_viewer_receives_numbers_and_accounts() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    let event = create_event(&host, build_wedding_input()).await;

    let seen = get_event(&viewer, &event).await.expect_success();

    assert_eq!(seen["familyMembers"][0]["phoneE164"], "+821055500177");
    assert_eq!(seen["giftAccounts"], build_wedding_input()["giftAccounts"]);
}

#[tokio::test]
async fn unverified_viewer_receives_names_but_neither_numbers_nor_accounts() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    let input = merge_objects(build_wedding_input(), json!({ "startAt": "2090-05-05T03:00:00Z" }));
    let event = create_event(&host, input).await;

    for path in [
        &build_event_path(&event, ""),
        "/events?tab=contacts",
        "/event-search?text=reunion",
        "/calendar?year=2090&month=5",
    ] {
        let body = viewer.client.get(path).await.text;

        assert!(body.contains("이정호") && body.contains(r#""hasHiddenDetails":true"#), "{path}");
        assert!(!body.contains("+821055500177") && !body.contains("123-45-6789"), "{path}");
    }
}

#[tokio::test]
async fn invalid_family_number_names_its_entry() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let member = json!({ "name": "이정호", "relation": "아버지", "phoneE164": "010-55" });

    let response = post_event(&host, json!({ "familyMembers": [member] })).await;

    response.assert_invalid_field("familyMembers[0].phoneE164");
}

#[tokio::test]
async fn blank_funeral_facts_are_undecided() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let funeral = json!({ "deceasedName": "김영수", "room": " " });

    let event = create_event(&host, json!({ "category": "funeral", "funeral": funeral })).await;

    let expected =
        json!({ "deceasedName": "김영수", "room": null, "departureAt": null, "burialSite": null });
    assert_eq!(event["funeral"], expected);
}

#[tokio::test]
async fn funeral_room_is_the_default_place() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let funeral = json!({ "room": "한빛병원 장례식장 2호실" });

    let event = create_event(&host, json!({ "category": "funeral", "funeral": funeral })).await;

    assert_eq!(event["place"], "한빛병원 장례식장 2호실");
}

#[tokio::test]
async fn another_category_drops_the_funeral_facts() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let funeral = json!({ "deceasedName": "김영수" });
    let event = create_event(&host, json!({ "category": "funeral", "funeral": funeral })).await;

    let edited = update_event(&host, &event, json!({ "category": "other" })).await;

    assert_eq!(edited.expect_success()["funeral"], Value::Null);
}
