use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};

use crate::values::SessionId;

/// Signs and verifies the bearer tokens. A token only names a session row, which holds the expiry.
pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

#[derive(Deserialize, Serialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: SessionId,
}

impl TokenCodec {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        let mut validation = Validation::default();
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn encode_token(&self, session_id: SessionId) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(&Header::default(), &Claims { session_id }, &self.encoding_key)?)
    }

    pub fn decode_token(&self, token: &str) -> Option<SessionId> {
        let decoded = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        decoded.ok().map(|decoded| decoded.claims.session_id)
    }
}
