//! Two processes on one database and one media location.

use std::collections::HashSet;

use futures_util::future::join_all;
use serde_json::json;

use crate::stand_ins::DisposableDatabase;
use crate::support::*;

async fn spawn_instances(server: &TestServer, overrides: &[(&str, &str)]) -> [ServerProcess; 2] {
    let spawn_instance = || ServerProcess::spawn(server, overrides);
    tokio::join!(spawn_instance(), spawn_instance()).into()
}

#[tokio::test]
async fn instances_share_the_limit_of_10_wrong_passwords() {
    let server = spawn_test_server().await;
    let instances = spawn_instances(&server, &[]).await;
    let body = json!({ "username": "minji", "password": "wrong password" });

    let clients = instances.iter().map(|instance| &instance.anonymous).cycle().take(16);
    let responses =
        join_all(clients.map(|client| client.post("/auth/sign-in", body.clone()))).await;

    assert_eq!((count_status(&responses, 401), count_status(&responses, 429)), (10, 6));
}

#[tokio::test]
async fn instances_send_each_text_once() {
    let server = spawn_test_server().await;
    let smtp = TestSmtpServer::start().await;
    let _instances = spawn_instances(&server, &[("SMTP_URL", &smtp.url)]).await;
    let host = create_verified_user(&server, "minji").await;
    let event = create_event(&host, json!({})).await;
    let phone_numbers: Vec<_> = (0..300).map(|_| generate_phone_number()).collect();

    send_invitations(&server, &host, event["id"].as_str().unwrap(), &phone_numbers).await;
    wait_until(async || server.count_rows("sms_messages").await == 0).await;

    let mails = smtp.list_messages();
    let recipients: HashSet<_> = mails.iter().map(|mail| &mail.recipient).collect();
    assert_eq!((mails.len(), recipients.len()), (300, 300));
}

#[tokio::test]
async fn image_uploaded_to_one_instance_is_served_by_the_other() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let [first_instance, second_instance] = spawn_instances(&server, &[]).await;

    let image_url = upload_image(&first_instance.connect_user(&user)).await;

    let image_path = image_url.as_str().unwrap().replace(&server.anonymous.base_url, "");
    assert_eq!(second_instance.anonymous.get(&image_path).await.status, 200);
}

#[tokio::test]
async fn sign_out_on_one_instance_closes_the_socket_on_the_other() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let [first_instance, second_instance] = spawn_instances(&server, &[]).await;
    let mut socket = TestSocket::open(&server, &second_instance.connect_user(&user)).await;

    let client = first_instance.connect_user(&user).client;
    client.post("/auth/sign-out", json!({})).await.expect_success();

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn instances_start_concurrently_on_an_empty_database() {
    let server = spawn_test_server().await;
    let database = DisposableDatabase::create().await.unwrap();

    let instances = spawn_instances(&server, &[("DATABASE_URL", &database.url)]).await;

    for instance in &instances {
        assert_eq!(instance.anonymous.get("/health").await.status, 200);
    }
}
