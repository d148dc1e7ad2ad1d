use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// The member's username and display name, and part of every text that they write.
pub const MEMBER_NAME: &str = "seoyeon";

/// A member who has used every feature, both as a host and as the guest of a friend.
pub struct Fixture {
    pub server: TestServer,
    pub member: TestUser,
    pub friend: TestUser,
    pub member_event: Value,
    /// Private, so that the member sees it only through their invitation.
    pub friend_event: Value,
    pub non_member_phone_e164: String,
}

pub async fn create_fixture() -> Fixture {
    let server = spawn_test_server().await;
    let member = create_user(&server, MEMBER_NAME).await;
    let friend = create_verified_user(&server, "friend").await;
    let friend_event = create_event(&friend, json!({ "visibility": "private" })).await;
    // An invitation before the verification stores the member's raw number.
    invite_by_sms(&server, &friend, friend_event["id"].as_str().unwrap(), &member.phone_e164).await;
    verify_phone_number(&server, &member).await;
    sync_contacts(&member, &[&friend]).await;
    sync_contacts(&friend, &[&member]).await;
    let overrides = json!({
        "title": format!("{MEMBER_NAME}'s wedding"),
        "coverUrl": upload_image(&member).await,
        "photoUrls": [upload_image(&member).await],
    });
    let member_event = create_event(&member, overrides).await;

    let non_member_phone_e164 = generate_phone_number();
    let fixture =
        Fixture { server, member, friend, member_event, friend_event, non_member_phone_e164 };
    fixture.send_messages().await;
    attend_event(&fixture.member, &fixture.friend_event, MEMBER_NAME).await;
    attend_event(&fixture.friend, &fixture.member_event, "friend").await;
    fixture.use_account_features().await;
    fixture.server.run_jobs().await;
    fixture
}

async fn attend_event(guest: &TestUser, event: &Value, text: &str) {
    let client = &guest.client;
    client
        .put(&build_event_path(event, "/rsvp"), json!({ "status": "yes" }))
        .await
        .expect_success();
    for (suffix, body) in [
        ("/view", json!({})),
        ("/guestbook", json!({ "name": text, "message": text })),
        ("/reports", json!({ "reason": "other", "details": text })),
    ] {
        client.post(&build_event_path(event, suffix), body).await.expect_success();
    }
    let gift = json!({
        "eventId": event["id"], "direction": "given", "counterpartName": event["host"]["displayName"],
        "amountKRW": 100_000, "method": "cash", "date": "2030-05-18", "category": "wedding",
    });
    client.post("/gifts", gift).await.expect_success();
}

impl Fixture {
    async fn send_messages(&self) {
        let Self { server, member, member_event: event, .. } = self;
        let card = json!({ "message": MEMBER_NAME, "imageUrl": upload_image(member).await });
        member
            .client
            .put(&build_event_path(event, "/invitation-card"), card)
            .await
            .expect_success();
        let event_id = event["id"].as_str().unwrap();
        let phone_numbers = [&self.friend.phone_e164, &self.non_member_phone_e164];
        send_invitations(server, member, event_id, &phone_numbers).await;
        create_share_link(member, event_id).await;
        server.run_jobs().await;
        let body = json!({ "audience": "everyone", "message": MEMBER_NAME });
        member.client.post(&build_event_path(event, "/announcements"), body).await.expect_success();
    }

    async fn use_account_features(&self) {
        let Self { server, member, .. } = self;
        let client = &member.client;
        client.put("/device", json!({ "token": Uuid::new_v4() })).await.expect_success();
        client.post("/me/recovery-code", json!({ "password": PASSWORD })).await.expect_success();
        sign_in(server, MEMBER_NAME, "wrong password").await;
        request_code(server, member).await;
        client.post("/verify/confirm", json!({ "code": WRONG_CODE })).await;

        let spammer = create_verified_user(server, "spammer").await;
        let event = create_event(&spammer, json!({ "inviteList": [member.phone_hash] })).await;
        client.post(&build_event_path(&event, "/blocks"), json!({})).await.expect_success();
    }
}
