use std::fs::File;
use std::io::Write;
use std::path::Path;
use std::sync::Arc;

use async_trait::async_trait;
use gibyeol_server::sms::{SmsSendError, SmsSender};
use gibyeol_server::values::PhoneNumber;

/// Appends every message that `sender` accepts to a file.
pub struct FileLoggingSmsSender {
    sender: Arc<dyn SmsSender>,
    file: File,
}

impl FileLoggingSmsSender {
    pub fn new(sender: Arc<dyn SmsSender>, path: &Path) -> std::io::Result<Self> {
        Ok(Self { sender, file: File::options().create(true).append(true).open(path)? })
    }
}

#[async_trait]
impl SmsSender for FileLoggingSmsSender {
    async fn send_sms(&self, recipient: &PhoneNumber, body: &str) -> Result<(), SmsSendError> {
        self.sender.send_sms(recipient, body).await?;
        let entry = format!("To {}\n{body}\n\n", recipient.as_str());
        if let Err(error) = (&self.file).write_all(entry.as_bytes()) {
            tracing::error!(%error, "cannot write the SMS log");
        }
        Ok(())
    }
}
