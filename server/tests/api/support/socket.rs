use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use gibyeol_server::live::LiveUpdate;
use gibyeol_server::state::AppState;
use gibyeol_server::values::{EventId, UserId};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, TestServer, TestUser};

/// Only a failing test waits this long.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Connects and sends the client's token.
    pub async fn connect(client: &ApiClient) -> Self {
        let url = format!("{}/ws", client.base_url.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream.send(Message::text(json!({ "token": client.token }).to_string())).await.unwrap();
        Self(stream)
    }

    /// Connects and discards the messages about earlier changes.
    pub async fn open(server: &TestServer, user: &TestUser) -> Self {
        let mut socket = Self::connect(&user.client).await;
        socket.wait_for_topic("resync").await;
        socket.drain_messages(&server.state, user).await;
        socket
    }

    pub async fn wait_for_topic(&mut self, topic: &str) -> Value {
        loop {
            let message = self.receive_message().await.expect("the socket stays open");
            if message["topic"] == topic {
                return message;
            }
        }
    }

    /// Returns the close code.
    pub async fn wait_for_close(&mut self) -> u16 {
        loop {
            if let Err(close_code) = self.receive_message().await {
                return close_code;
            }
        }
    }

    /// Returns the messages of everything published so far. Updates arrive in order, so a marker
    /// that is published last ends the wait.
    pub async fn drain_messages(&mut self, state: &AppState, user: &TestUser) -> Vec<Value> {
        let mut messages = Vec::new();
        // The first marker can share an unordered batch with earlier updates; the second cannot.
        for _ in 0..2 {
            let event_id = EventId::generate();
            state.live.publish(LiveUpdate::Insights { event_id, host_id: parse_user_id(user) });
            loop {
                match self.receive_message().await.expect("the socket stays open") {
                    message if message["eventId"] == json!(event_id) => break,
                    message => messages.push(message),
                }
            }
        }
        messages
    }

    /// Returns the next message other than a heartbeat, or the close code as the error.
    async fn receive_message(&mut self) -> Result<Value, u16> {
        let receive = async {
            loop {
                match self.0.next().await.unwrap().unwrap() {
                    Message::Text(text) if !text.contains("heartbeat") => {
                        return Ok(serde_json::from_str(&text).unwrap());
                    }
                    Message::Close(frame) => return Err(frame.unwrap().code.into()),
                    _ => {}
                }
            }
        };
        tokio::time::timeout(RECEIVE_TIMEOUT, receive).await.expect("a frame arrives")
    }
}

pub fn parse_user_id(user: &TestUser) -> UserId {
    UserId(user.id.parse().unwrap())
}
