use std::borrow::Cow;
use std::ops::Deref;
use std::str::FromStr;

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

/// User-written text: trimmed, in NFC, with `\n` line breaks, and `MIN` to `MAX` code points long.
/// Mark the field `#[schema(inline)]`, so that the app reads the bounds from the OpenAPI document.
/// Such a field takes no doc comment, which utoipa would turn into an unsatisfiable `allOf`.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, Serialize)]
#[serde(try_from = "String")]
pub struct Text<const MIN: usize, const MAX: usize>(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum TextError {
    #[error("has {length} characters; the minimum is {min_length}")]
    TooShort { length: usize, min_length: usize },
    #[error("has {length} characters; the maximum is {max_length}")]
    TooLong { length: usize, max_length: usize },
    /// PostgreSQL cannot store U+0000.
    #[error("contains a NUL character")]
    ContainsNul,
}

impl<const MIN: usize, const MAX: usize> Text<MIN, MAX> {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// Returns `None` for both an omitted and a blank optional field.
pub fn to_optional_str<const MAX: usize>(text: &Option<Text<0, MAX>>) -> Option<&str> {
    text.as_deref().filter(|text| !text.is_empty())
}

impl<const MIN: usize, const MAX: usize> FromStr for Text<MIN, MAX> {
    type Err = TextError;

    fn from_str(input: &str) -> Result<Self, TextError> {
        if input.contains('\0') {
            return Err(TextError::ContainsNul);
        }
        let text: String = input.trim().replace("\r\n", "\n").nfc().collect();
        match text.chars().count() {
            length if length < MIN => Err(TextError::TooShort { length, min_length: MIN }),
            length if length > MAX => Err(TextError::TooLong { length, max_length: MAX }),
            _ => Ok(Self(text)),
        }
    }
}

impl<const MIN: usize, const MAX: usize> TryFrom<String> for Text<MIN, MAX> {
    type Error = TextError;

    fn try_from(input: String) -> Result<Self, TextError> {
        input.parse()
    }
}

impl<const MIN: usize, const MAX: usize> Deref for Text<MIN, MAX> {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl<const MIN: usize, const MAX: usize> PartialSchema for Text<MIN, MAX> {
    fn schema() -> RefOr<Schema> {
        let schema = ObjectBuilder::new().schema_type(Type::String);
        schema.min_length(Some(MIN)).max_length(Some(MAX)).into()
    }
}

impl<const MIN: usize, const MAX: usize> ToSchema for Text<MIN, MAX> {
    fn name() -> Cow<'static, str> {
        format!("Text{MIN}To{MAX}").into()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn length_counts_decomposed_hangul_after_composition() {
        let text: Text<1, 1> = "\u{1112}\u{1161}\u{11ab}".parse().unwrap();

        assert_eq!(text.as_str(), "한");
    }

    #[test]
    fn length_counts_an_emoji_as_one_code_point() {
        assert!("🎉🎉".parse::<Text<1, 2>>().is_ok());
    }

    #[test]
    fn whitespace_does_not_satisfy_the_minimum() {
        let error = " \u{3000}\n".parse::<Text<1, 5>>().unwrap_err();

        assert_eq!(error, TextError::TooShort { length: 0, min_length: 1 });
    }
}
