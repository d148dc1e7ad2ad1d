//! Replaces a few parts of a valid request, so that most requests pass the first validation.

use std::collections::BTreeMap;

use rand::prelude::*;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

use super::values::{ValueGenerator, resolve_schema};
use crate::support::*;

/// Returns the request and a description of its input.
pub async fn generate_request(
    generator: &mut ValueGenerator,
    fixture: &OperationFixture,
    operation: &Operation,
) -> (RequestBuilder, String) {
    let [.., viewer, host] = &fixture.clients;
    let client = if generator.rng.random_bool(0.7) { host } else { viewer };
    let path =
        format!("{}?{}", fixture.build_path(operation), generate_query(generator, operation));
    let request = client.build_request(operation.method.clone(), &path);

    if let Some(mut bytes) = build_upload_file(operation) {
        for _ in 0..generator.rng.random_range(0..4) {
            *bytes.choose_mut(&mut generator.rng).unwrap() = generator.rng.random();
        }
        let input = format!("{path} {}", hex::encode(&bytes));
        return (request.multipart(build_upload_form(bytes)), input);
    }
    let schema = &operation.definition["requestBody"]["content"]["application/json"]["schema"];
    let Some(properties) = resolve_schema(schema)["properties"].as_object() else {
        return (request, path);
    };
    let mut body = fixture.build_body(&operation.id);
    if operation.method == Method::PUT && body["version"].is_number() {
        body["version"] = host.get(&path).await.json["version"].take();
    }
    for (name, property_schema) in properties {
        if generator.rng.random_ratio(2, properties.len() as u32 + 2) {
            body[name] = generator.generate_value(property_schema);
        }
    }
    (request.json(&body), format!("{path} {body}"))
}

fn generate_query(generator: &mut ValueGenerator, operation: &Operation) -> String {
    let mut query: BTreeMap<String, String> = serde_urlencoded::from_str(VALID_QUERY).unwrap();
    for parameter in operation.definition["parameters"].as_array().into_iter().flatten() {
        if parameter["in"] == "query" && generator.rng.random_bool(0.4) {
            let value = match generator.generate_value(&parameter["schema"]) {
                Value::String(text) => text,
                value => value.to_string(),
            };
            query.insert(parameter["name"].as_str().unwrap().to_owned(), value);
        }
    }
    serde_urlencoded::to_string(query).unwrap()
}
