use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier as _};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;

use crate::blocking_pool::BlockingPool;

/// Each argon2id hash holds 19 MiB and one core.
const MAX_CONCURRENT_HASHES: usize = 2;

/// A password in NFC, so that keyboards that compose Hangul differently produce the same bytes.
#[derive(Deserialize)]
#[serde(from = "String")]
pub struct Password(SecretString);

impl From<String> for Password {
    fn from(input: String) -> Self {
        Self(input.nfc().collect::<String>().into())
    }
}

impl garde::rules::length::HasChars for Password {
    fn num_chars(&self) -> usize {
        self.0.expose_secret().chars().count()
    }
}

pub struct PasswordHasher(BlockingPool);

impl Default for PasswordHasher {
    fn default() -> Self {
        Self(BlockingPool::new(MAX_CONCURRENT_HASHES))
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: Password) -> anyhow::Result<String> {
        let hash = move || Argon2::default().hash_password(password.0.expose_secret().as_bytes());
        Ok(self.0.run_task(hash).await??.to_string())
    }

    pub async fn verify_password(&self, password: Password, hash: &str) -> anyhow::Result<bool> {
        let hash = PasswordHash::new(hash)?;
        let verify =
            move || Argon2::default().verify_password(password.0.expose_secret().as_bytes(), &hash);
        Ok(self.0.run_task(verify).await?.is_ok())
    }
}
