//! Calls every operation of `openapi.json` in every role.

mod expected_statuses;

use std::collections::BTreeSet;

use self::expected_statuses::EXPECTED_STATUSES;
use crate::support::*;

/// Describes how the statuses of `operation` differ from `EXPECTED_STATUSES`.
async fn find_mismatch(fixture: &OperationFixture, operation: &Operation) -> Option<String> {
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
    let mut fixture = OperationFixture::create(&server, "initial").await;
    let mut mismatches = Vec::new();

    for (index, operation) in list_operations().iter().enumerate() {
        mismatches.extend(find_mismatch(&fixture, operation).await);
        if invalidates_fixture(operation) {
            fixture = OperationFixture::create(&server, &index.to_string()).await;
        }
    }

    assert!(mismatches.is_empty(), "{mismatches:#?}");
}
