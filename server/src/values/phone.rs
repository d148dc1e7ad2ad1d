use std::fmt;

use phonenumber::{Mode, country};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

/// A phone number in E.164 form, such as `+821012345678`.
#[derive(Clone, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct PhoneNumber(String);

impl PhoneNumber {
    /// Parses a number as a person types it. A number without a country code is Korean.
    pub fn parse(input: &str) -> Option<Self> {
        let is_dialed = |character: &char| character.is_ascii_digit() || *character == '+';
        let digits: String = input.nfkc().filter(is_dialed).collect();
        let default_country = (!digits.starts_with('+')).then_some(country::KR);
        let number = phonenumber::parse(default_country, digits).ok()?;
        number.is_valid().then(|| Self(number.format().mode(Mode::E164).to_string()))
    }

    /// Wraps a number that `parse` produced earlier.
    pub fn from_stored(phone_e164: String) -> Self {
        Self(phone_e164)
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn to_hash(&self, salt: &str) -> PhoneHash {
        PhoneHash(Sha256::new().chain_update(&self.0).chain_update(salt).finalize().into())
    }

    pub fn get_last_four_digits(&self) -> &str {
        self.0.split_at(self.0.len().saturating_sub(4)).1
    }

    /// Returns the form that is dialed within the number's country, such as `010-1234-5678`.
    pub fn format_national(&self) -> String {
        self.format_in_mode(Mode::National)
    }

    /// Returns a Korean number in its national form, and any other with its country code.
    pub fn format_for_export(&self) -> String {
        self.format_in_mode(if self.0.starts_with("+82") {
            Mode::National
        } else {
            Mode::International
        })
    }

    fn format_in_mode(&self, mode: Mode) -> String {
        match phonenumber::parse(None, &self.0) {
            Ok(number) => number.format().mode(mode).to_string(),
            Err(_) => self.0.clone(),
        }
    }
}

impl TryFrom<String> for PhoneNumber {
    type Error = &'static str;

    fn try_from(input: String) -> Result<Self, Self::Error> {
        Self::parse(&input).ok_or("is not a valid phone number")
    }
}

/// Lowercase hex SHA-256 of the E.164 number followed by the salt.
#[derive(
    Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[schema(value_type = String, pattern = "^[0-9a-f]{64}$")]
#[sqlx(transparent)]
pub struct PhoneHash(#[serde(with = "hex")] [u8; 32]);

impl PhoneHash {
    pub fn as_bytes(&self) -> &[u8] {
        &self.0
    }
}

// Debug output can reach a log, and a hash is easy to reverse, so both types hide their value.
impl fmt::Debug for PhoneNumber {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.debug_tuple("PhoneNumber").finish_non_exhaustive()
    }
}

impl fmt::Debug for PhoneHash {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.debug_tuple("PhoneHash").finish_non_exhaustive()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_normalizes_the_forms_that_people_type() {
        for input in [
            "010-2345-6789",
            "010 2345 6789",
            "(010)2345.6789",
            "+82 010-2345-6789",
            "+82 (0)10 2345 6789",
            "821023456789",
            "1023456789",
            "０１０－２３４５－６７８９",
            "\u{202a}+82 10\u{2011}2345\u{2011}6789\u{202c}",
        ] {
            let number = PhoneNumber::parse(input);

            assert_eq!(number.as_ref().map(PhoneNumber::as_str), Some("+821023456789"), "{input}");
        }
    }

    #[test]
    fn parse_rejects_an_incomplete_number() {
        assert_eq!(PhoneNumber::parse("010-234"), None);
    }

    #[test]
    fn format_for_export_keeps_a_foreign_country_code() {
        let number = PhoneNumber::parse("+817012345678").unwrap();

        assert_eq!(number.format_for_export(), "+81 70-1234-5678");
    }
}
