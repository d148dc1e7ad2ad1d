use std::sync::LazyLock;

use reqwest::Method;
use serde_json::Value;

pub static OPENAPI_DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_slice(&std::fs::read("openapi.json").unwrap()).unwrap());

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path_template: String,
    pub definition: &'static Value,
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path_template, path_item) in OPENAPI_DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            operations.push(Operation {
                id: definition["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path_template: path_template.clone(),
                definition,
            });
        }
    }
    operations
}
