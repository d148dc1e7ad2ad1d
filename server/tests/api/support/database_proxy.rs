use std::io;

use tokio::io::{AsyncReadExt, copy_bidirectional};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

use super::TestServer;

/// A TCP proxy on a loopback port in front of a test's database.
pub struct DatabaseProxy {
    /// The value for `DATABASE_URL`.
    pub url: String,
    is_available: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(server: &TestServer) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = Url::parse(&server.database.url).unwrap();
        let upstream_address = format!("{}:{}", url.host().unwrap(), url.port().unwrap_or(5432));
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();

        let (is_available, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(client, upstream_address.clone(), receiver.clone()));
            }
        });
        Self { url: url.into(), is_available }
    }

    /// Closes every connection, and each new one after its first bytes.
    pub fn start_outage(&self) {
        self.is_available.send_replace(false);
    }

    pub fn end_outage(&self) {
        self.is_available.send_replace(true);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    upstream_address: String,
    mut is_available: watch::Receiver<bool>,
) -> io::Result<()> {
    if !*is_available.borrow_and_update() {
        return client.read(&mut [0; 1024]).await.map(drop);
    }
    let mut upstream = TcpStream::connect(upstream_address).await?;
    client.set_nodelay(true)?;
    upstream.set_nodelay(true)?;
    tokio::select! {
        biased;
        _ = is_available.changed() => Ok(()),
        result = copy_bidirectional(&mut client, &mut upstream) => result.map(drop),
    }
}
