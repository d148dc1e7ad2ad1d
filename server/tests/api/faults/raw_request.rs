use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::TcpStream;
use tokio::net::tcp::{OwnedReadHalf, OwnedWriteHalf};
use tokio::time::timeout;

use crate::support::{ApiClient, WAIT_TIMEOUT};

pub struct ResponseReader(Lines<BufReader<OwnedReadHalf>>);

/// Sends the headers of a POST. The caller writes the body.
pub async fn start_post_request(
    client: &ApiClient,
    path: &str,
    header_line: &str,
    content_length: usize,
) -> (ResponseReader, OwnedWriteHalf) {
    let address = client.base_url.trim_start_matches("http://");
    let token = client.token.as_ref().unwrap();
    let (reader, mut writer) = TcpStream::connect(address).await.unwrap().into_split();
    let head = format!(
        "POST {path} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {token}\r\n\
         Content-Length: {content_length}\r\n{header_line}\r\n\r\n"
    );
    writer.write_all(head.as_bytes()).await.unwrap();
    (ResponseReader(BufReader::new(reader).lines()), writer)
}

impl ResponseReader {
    pub async fn read_status(&mut self) -> u16 {
        loop {
            let line = timeout(WAIT_TIMEOUT, self.0.next_line()).await.expect("a response arrives");
            let line = line.unwrap().expect("the connection is open");
            if let ["HTTP/1.1", status, ..] = line.split(' ').collect::<Vec<_>>()[..] {
                return status.parse().unwrap();
            }
        }
    }
}
