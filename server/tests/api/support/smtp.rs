//! An SMTP server on a loopback port, in the role of the SMS gateway.

use std::io;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use quoted_printable::ParseMode;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::tcp::OwnedReadHalf;
use tokio::net::{TcpListener, TcpSocket, TcpStream};
use tokio::sync::Notify;
use tokio::task::{JoinHandle, JoinSet};
use tokio::time::timeout;

use super::WAIT_TIMEOUT;

const OK_REPLY: &str = "250 ok\r\n";

#[derive(Clone, Copy, Default)]
pub enum SmtpBehavior {
    #[default]
    Accept,
    RefuseTemporarily,
    RefusePermanently,
    /// Reads the message and never answers on that connection again.
    Stall,
    /// Accepts every message, but stops answering once it holds this many.
    StallAfter(usize),
}

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub headers: Vec<String>,
    /// Decoded, with `\n` line breaks.
    pub body: String,
}

#[derive(Default)]
struct SmtpState {
    behavior: SmtpBehavior,
    messages: Vec<ReceivedMail>,
    stall_signal: Arc<Notify>,
}

pub struct TestSmtpServer {
    /// The value for `SMTP_URL`.
    pub url: String,
    /// Bound and never listening, so that no other test gets the port while the server is stopped.
    port_reservation: TcpSocket,
    state: Arc<Mutex<SmtpState>>,
    accept_task: Option<JoinHandle<()>>,
}

impl TestSmtpServer {
    pub async fn start() -> Self {
        let port_reservation = bind_socket(([127, 0, 0, 1], 0).into());
        let url = format!("smtp://{}", port_reservation.local_addr().unwrap());
        let mut server = Self { url, port_reservation, state: Arc::default(), accept_task: None };
        server.restart().await;
        server
    }

    /// Closes every connection and refuses new ones.
    pub async fn stop(&mut self) {
        if let Some(accept_task) = self.accept_task.take() {
            accept_task.abort();
            accept_task.await.unwrap_err();
        }
    }

    pub async fn restart(&mut self) {
        self.stop().await;
        let listener = bind_socket(self.port_reservation.local_addr().unwrap()).listen(128);
        let accept_task = accept_connections(listener.unwrap(), self.state.clone());
        self.accept_task = Some(tokio::spawn(accept_task));
    }

    pub fn set_behavior(&self, behavior: SmtpBehavior) {
        self.state.lock().unwrap().behavior = behavior;
    }

    pub async fn wait_for_stall(&self) {
        let stall_signal = self.state.lock().unwrap().stall_signal.clone();
        timeout(WAIT_TIMEOUT, stall_signal.notified()).await.expect("a message stalls");
    }

    /// Returns the accepted messages, oldest first.
    pub fn list_messages(&self) -> Vec<ReceivedMail> {
        self.state.lock().unwrap().messages.clone()
    }
}

fn bind_socket(address: SocketAddr) -> TcpSocket {
    let socket = TcpSocket::new_v4().unwrap();
    socket.set_reuseaddr(true).unwrap();
    #[cfg(unix)]
    socket.set_reuseport(true).unwrap();
    socket.bind(address).unwrap();
    socket
}

async fn accept_connections(listener: TcpListener, state: Arc<Mutex<SmtpState>>) {
    let mut connections = JoinSet::new();
    loop {
        let (stream, _) = listener.accept().await.unwrap();
        connections.spawn(serve_connection(stream, state.clone()));
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SmtpState>>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = OK_REPLY;
        if let Some(address) = command.strip_prefix("RCPT TO:") {
            recipient = address.trim_matches(['<', '>']).to_owned();
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mail = parse_mail(&recipient, &read_data(&mut lines).await?);
            let data_reply = receive_mail(&mut state.lock().unwrap(), mail);
            let Some(data_reply) = data_reply else { return std::future::pending().await };
            reply = data_reply;
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

/// Returns the reply, or `None` to stall.
fn receive_mail(state: &mut SmtpState, mail: ReceivedMail) -> Option<&'static str> {
    if let SmtpBehavior::Accept | SmtpBehavior::StallAfter(_) = state.behavior {
        state.messages.push(mail);
    }
    match state.behavior {
        SmtpBehavior::Accept => Some(OK_REPLY),
        SmtpBehavior::StallAfter(count) if state.messages.len() <= count => Some(OK_REPLY),
        SmtpBehavior::RefuseTemporarily => Some("451 try again later\r\n"),
        SmtpBehavior::RefusePermanently => Some("550 rejected\r\n"),
        SmtpBehavior::Stall | SmtpBehavior::StallAfter(_) => {
            state.stall_signal.notify_one();
            None
        }
    }
}

/// Reads the lines after DATA. A connection that closes before the final dot delivers nothing.
async fn read_data(lines: &mut Lines<BufReader<OwnedReadHalf>>) -> io::Result<String> {
    let mut data_lines = Vec::new();
    loop {
        match lines.next_line().await?.ok_or(io::ErrorKind::UnexpectedEof)?.as_str() {
            "." => return Ok(data_lines.join("\r\n")),
            line => data_lines.push(line.strip_prefix('.').unwrap_or(line).to_owned()),
        }
    }
}

fn parse_mail(recipient: &str, data: &str) -> ReceivedMail {
    let (headers, encoded_body) = data.split_once("\r\n\r\n").unwrap();
    let body = if headers.contains("Content-Transfer-Encoding: base64") {
        BASE64_STANDARD.decode(encoded_body.replace("\r\n", "")).unwrap()
    } else if headers.contains("Content-Transfer-Encoding: quoted-printable") {
        quoted_printable::decode(encoded_body, ParseMode::Strict).unwrap()
    } else {
        encoded_body.into()
    };
    ReceivedMail {
        recipient: recipient.to_owned(),
        headers: headers.lines().map(str::to_owned).collect(),
        body: String::from_utf8(body).unwrap().replace("\r\n", "\n"),
    }
}
