//! Generates JSON values at and just past the boundaries of a schema.

use rand::prelude::*;
use serde_json::{Map, Value, json};
use uuid::Uuid;

use crate::support::OPENAPI_DOCUMENT;

const TEXTS: &[&str] = &[
    "김민지",
    "a",
    " ",
    "a\0b",
    "a\r\nb",
    "\u{1100}\u{1161}",
    "İß",
    "👨‍👩‍👧",
    "\u{202e}\u{200b}",
    "%_\\",
    "'\"<b>;,=%{name}",
    "https://example.com/a?b=c",
];
const TIMESTAMPS: &[&str] = &[
    "1900-01-01T00:00:00Z",
    "2016-12-31T23:59:60Z",
    "2060-02-29T12:00:00.123456789+09:00",
    "2100-12-31T23:59:59Z",
    "2100-12-31T23:59:59-23:59",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59Z",
];
const DATES: &[&str] =
    &["1900-01-01", "2060-02-29", "2100-12-31", "2030-02-30", "0000-01-01", "+200000-01-01"];
const TIME_ZONES: &[&str] =
    &["Asia/Seoul", "America/Havana", "Pacific/Kiritimati", "Etc/GMT+12", "Asia/Unknown"];
const PHONE_NUMBERS: &[&str] = &[
    "+821023456789",
    "+8221234567",
    "+12025550123",
    "010-2345-6789",
    "+",
    "+99999999999999999999",
];

pub struct ValueGenerator {
    pub rng: StdRng,
    record_ids: Vec<Uuid>,
}

pub fn resolve_schema(schema: &Value) -> &Value {
    match schema["$ref"].as_str() {
        Some(reference) => OPENAPI_DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap(),
        None => schema,
    }
}

impl ValueGenerator {
    pub fn new(seed: u64, record_ids: Vec<Uuid>) -> Self {
        Self { rng: StdRng::seed_from_u64(seed), record_ids }
    }

    pub fn generate_value(&mut self, schema: &Value) -> Value {
        if self.rng.random_bool(0.03) {
            return self.choose_item(&[
                json!(null),
                json!(true),
                json!(1e300),
                json!(""),
                json!([[]]),
            ]);
        }
        let schema_name =
            schema["$ref"].as_str().and_then(|reference| reference.rsplit('/').next());
        let schema = resolve_schema(schema);
        if let Some(variants) = schema["enum"].as_array() {
            return self.choose_item(variants);
        }
        if let Some(variants) = schema["oneOf"].as_array() {
            let variant = self.choose_item(variants);
            return self.generate_value(&variant);
        }
        match schema["type"].as_str().or(schema["type"][0].as_str()) {
            Some("object") => self.generate_object(schema),
            Some("array") => self.generate_array(schema),
            Some("integer") => self.generate_integer(schema).into(),
            Some("string") => self.generate_string(schema_name, schema).into(),
            Some("boolean") => self.rng.random_bool(0.5).into(),
            Some("null") => Value::Null,
            _ => panic!("no generator supports the schema {schema}"),
        }
    }

    fn generate_object(&mut self, schema: &Value) -> Value {
        let required_names = schema["required"].as_array().cloned().unwrap_or_default();
        let mut object = Map::new();
        for (name, property_schema) in schema["properties"].as_object().unwrap() {
            if required_names.contains(&json!(name)) || self.rng.random_bool(0.3) {
                object.insert(name.clone(), self.generate_value(property_schema));
            }
        }
        object.into()
    }

    fn generate_array(&mut self, schema: &Value) -> Value {
        let item_count = self.rng.random_range(0..3_usize);
        let items: Vec<_> =
            (0..item_count).map(|_| self.generate_value(&schema["items"])).collect();
        let max_length = schema["maxItems"].as_u64().unwrap_or(10) as usize;
        // A length above `item_count` produces duplicates.
        let length = self.choose_item(&[item_count, item_count + 1, max_length, max_length + 1]);
        items.into_iter().cycle().take(length).collect()
    }

    fn generate_integer(&mut self, schema: &Value) -> i64 {
        let minimum = schema["minimum"].as_i64().unwrap_or(i32::MIN.into());
        let maximum = schema["maximum"].as_i64().unwrap_or(i32::MAX.into());
        let small_value = minimum.max(0) + self.rng.random_range(0..12_i64);
        let invalid_value = self.choose_item(&[minimum - 1, maximum + 1, i64::MIN, i64::MAX]);
        self.choose_item(&[minimum, maximum, small_value, invalid_value])
    }

    fn generate_string(&mut self, schema_name: Option<&str>, schema: &Value) -> String {
        match schema["format"].as_str().or(schema_name) {
            Some("uuid") if self.rng.random_bool(0.5) => {
                Uuid::from_u128(self.rng.random()).to_string()
            }
            Some("uuid") => self.record_ids.choose(&mut self.rng).unwrap().to_string(),
            Some("date-time") => self.choose_item(TIMESTAMPS).to_owned(),
            Some("date") => self.choose_item(DATES).to_owned(),
            Some("TimeZone") => self.choose_item(TIME_ZONES).to_owned(),
            Some("PhoneNumber") => self.choose_item(PHONE_NUMBERS).to_owned(),
            Some("PhoneHash") => hex::encode(self.rng.random::<[u8; 32]>()),
            _ => self.generate_text(schema),
        }
    }

    fn generate_text(&mut self, schema: &Value) -> String {
        let min_length = schema["minLength"].as_u64().unwrap_or(0) as usize;
        let max_length = schema["maxLength"].as_u64().unwrap_or(100) as usize;
        let random_length = self.rng.random_range(min_length..=max_length);
        let length = self.choose_item(&[min_length, random_length, max_length, max_length + 1]);
        self.choose_item(TEXTS).chars().cycle().take(length).collect()
    }

    fn choose_item<T: Clone>(&mut self, items: &[T]) -> T {
        items.choose(&mut self.rng).unwrap().clone()
    }
}
