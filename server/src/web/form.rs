//! A form's fields as they were typed, with their errors, so that a page can show both again.

use std::collections::HashMap;

use actix_web::http::StatusCode;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::values::{PhoneNumber, Text, TextError};

/// A `parse_` method that returns `None` has added an error for its field.
#[derive(Default, Deserialize)]
#[serde(transparent)]
pub struct FormState {
    values: HashMap<String, String>,
    #[serde(skip)]
    errors: Vec<FieldError>,
}

pub struct FieldError {
    /// A field's name, or `form` for an error of the whole submission.
    field: &'static str,
    pub text_key: String,
    /// The limit that the text names.
    pub limit: usize,
}

impl FormState {
    pub fn get_value(&self, field: &str) -> &str {
        self.values.get(field).map_or("", String::as_str)
    }

    pub fn has_value(&self, field: &str, value: &str) -> bool {
        self.get_value(field) == value
    }

    pub fn set_value(&mut self, field: &str, value: impl Serialize) {
        let text = match json!(value) {
            Value::Null => String::new(),
            Value::String(text) => text,
            scalar => scalar.to_string(),
        };
        self.values.insert(field.to_owned(), text);
    }

    pub fn find_error(&self, field: &str) -> Option<&FieldError> {
        self.errors.iter().find(|error| error.field == field)
    }

    /// The page scrolls to the first error, so handlers parse fields in the order of the page.
    pub fn has_first_error(&self, field: &str) -> bool {
        self.errors.first().is_some_and(|error| error.field == field)
    }

    pub fn is_valid(&self) -> bool {
        self.errors.is_empty()
    }

    pub fn get_status(&self) -> StatusCode {
        if self.is_valid() { StatusCode::OK } else { StatusCode::UNPROCESSABLE_ENTITY }
    }

    /// Adds the error whose text is `web.invalid.{problem}`.
    pub fn add_error(&mut self, field: &'static str, problem: &str) {
        self.add_limit_error(field, problem, 0);
    }

    fn add_limit_error(&mut self, field: &'static str, problem: &str, limit: usize) {
        self.errors.push(FieldError { field, text_key: format!("web.invalid.{problem}"), limit });
    }

    /// Shows a refusal that the guest can understand in the form, and returns any other error.
    pub fn add_save_error(&mut self, error: ApiError) -> ApiResult<()> {
        match error.code() {
            ErrorCode::GuestLimitReached => self.add_error("form", "guest_limit"),
            ErrorCode::EventCancelled => self.add_error("form", "event_cancelled"),
            _ => return Err(error),
        }
        Ok(())
    }

    pub fn parse_text<const MIN: usize, const MAX: usize>(
        &mut self,
        field: &'static str,
    ) -> Option<Text<MIN, MAX>> {
        match self.get_value(field).parse() {
            Ok(text) => return Some(text),
            Err(TextError::TooShort { .. }) => self.add_error(field, field),
            Err(TextError::TooLong { .. }) => self.add_limit_error(field, "too_long", MAX),
            Err(TextError::ContainsNul) => self.add_error(field, "character"),
        }
        None
    }

    /// Parses a radio group whose values are the serialized variants of `T`.
    pub fn parse_choice<T: DeserializeOwned>(&mut self, field: &'static str) -> Option<T> {
        let choice = self.find_choice(field);
        if choice.is_none() {
            self.add_error(field, "choice");
        }
        choice
    }

    /// Reads a radio group that may be left unanswered.
    pub fn find_choice<T: DeserializeOwned>(&self, field: &str) -> Option<T> {
        serde_json::from_value(self.get_value(field).into()).ok()
    }

    /// An empty field counts as zero.
    pub fn parse_count(&mut self, field: &'static str, max_count: i32) -> Option<i32> {
        let count = match self.get_value(field).trim() {
            "" => Some(0),
            digits => digits.parse().ok().filter(|count| (0..=max_count).contains(count)),
        };
        if count.is_none() {
            self.add_limit_error(field, "count", max_count as usize);
        }
        count
    }

    pub fn parse_phone_number(&mut self) -> Option<PhoneNumber> {
        let phone_number = PhoneNumber::parse(self.get_value("phoneNumber"));
        if phone_number.is_none() {
            self.add_error("phoneNumber", "phone_number");
        }
        phone_number
    }

    /// Whether `phone_number` is submitted for the second time. The first time, asks to check it.
    pub fn confirm_phone_number(&mut self, phone_number: &PhoneNumber) -> bool {
        let is_confirmed = self.get_value("confirmedPhoneNumber") == phone_number.as_str();
        if !is_confirmed {
            self.set_value("confirmedPhoneNumber", phone_number.as_str());
            self.add_error("phoneNumber", "phone_number_unconfirmed");
        }
        is_confirmed
    }
}
