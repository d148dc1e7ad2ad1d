//! Calls every operation of `openapi.json` in every role.

mod expected_statuses;
mod fixture;

use std::collections::BTreeSet;

use reqwest::Method;
use serde_json::Value;

use self::expected_statuses::EXPECTED_STATUSES;
use self::fixture::Fixture;
use crate::support::spawn_test_server;

struct Operation {
    id: String,
    method: Method,
    path_template: String,
}

fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_slice(&std::fs::read("openapi.json").unwrap()).unwrap();
    let mut operations = Vec::new();
    for (path_template, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path_template: path_template.clone(),
            });
        }
    }
    operations
}

fn invalidates_fixture(operation: &Operation) -> bool {
    let operation_ids = ["sign_out", "sync_contacts", "create_block", "cancel_event"];
    operation.method == Method::DELETE || operation_ids.contains(&operation.id.as_str())
}

/// Describes how the statuses of `operation` differ from `EXPECTED_STATUSES`.
async fn find_mismatch(fixture: &Fixture, operation: &Operation) -> Option<String> {
    let (id, expected_statuses) = EXPECTED_STATUSES.iter().find(|(id, _)| *id == operation.id)?;
    let statuses = fixture.call_in_every_role(operation).await;
    (statuses != expected_statuses)
        .then(|| format!("{id}: {statuses:?}, expected {expected_statuses:?}"))
}

#[test]
fn expected_statuses_list_exactly_the_documented_operations() {
    let documented_ids: BTreeSet<_> =
        list_operations().into_iter().map(|operation| operation.id).collect();
    let expected_ids = EXPECTED_STATUSES.iter().map(|(id, _)| id.to_string()).collect();

    let differing_ids: Vec<_> = documented_ids.symmetric_difference(&expected_ids).collect();

    assert!(
        differing_ids.is_empty(),
        "EXPECTED_STATUSES and openapi.json differ in {differing_ids:?}"
    );
}

#[actix_web::test]
async fn every_operation_returns_the_expected_status_to_each_role() {
    let server = spawn_test_server().await;
    let mut fixture = Fixture::create(&server, "initial").await;
    let mut mismatches = Vec::new();

    for (index, operation) in list_operations().iter().enumerate() {
        mismatches.extend(find_mismatch(&fixture, operation).await);
        if invalidates_fixture(operation) {
            fixture = Fixture::create(&server, &index.to_string()).await;
        }
    }

    assert!(mismatches.is_empty(), "{mismatches:#?}");
}
