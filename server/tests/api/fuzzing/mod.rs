//! Sends requests generated from `openapi.json`. `FUZZ_SEED` selects the requests, and
//! `FUZZ_CASE_COUNT` sets how many each operation gets.

mod requests;
mod responses;
mod values;

use std::collections::BTreeSet;

use gibyeol_server::config::Variables;

use self::requests::generate_request;
use self::responses::ResponseValidator;
use self::values::ValueGenerator;
use crate::support::*;

const APP_LINK_VARIABLES: [(&str, &str); 3] = [
    ("IOS_APP_ID", "TEAM.com.example.app"),
    ("ANDROID_PACKAGE_NAME", "com.example.app"),
    ("ANDROID_CERTIFICATE_FINGERPRINTS", "AA:BB"),
];

/// Calls `operations` in rounds on one fixture, so that the reads return what the writes stored.
/// Returns a description of each failure.
async fn fuzz_operations(
    server: &TestServer,
    name_suffix: &str,
    operations: &[Operation],
) -> Vec<String> {
    let variables = Variables::from_iter(std::env::vars());
    let fixture = OperationFixture::create(server, name_suffix).await;
    let seed = variables.parse_or("FUZZ_SEED", 1).unwrap();
    let mut generator = ValueGenerator::new(seed, fixture.list_record_ids());
    let mut validator = ResponseValidator::create();
    let mut unreached_ids: BTreeSet<_> = operations.iter().map(|operation| &operation.id).collect();
    let mut failures = Vec::new();

    for _ in 0..variables.parse_or("FUZZ_CASE_COUNT", 25_u32).unwrap() {
        for operation in operations {
            let (request, input) = generate_request(&mut generator, &fixture, operation).await;
            let response = send_request(request).await;
            if ![401, 404].contains(&response.status) {
                unreached_ids.remove(&operation.id);
            }
            if let Err(error) = validator.validate_response(operation, &response) {
                failures.push(format!("{}: {error}; the input was {input:.2000}", operation.id));
            }
        }
    }
    failures.extend(unreached_ids.iter().map(|id| format!("{id}: every status was 401 or 404")));
    failures
}

/// Generated passwords replace or lock the fixture's.
fn needs_own_fixture(operation: &Operation) -> bool {
    invalidates_fixture(operation)
        || ["sign_in", "change_password", "create_recovery_code"].contains(&operation.id.as_str())
}

#[tokio::test]
async fn generated_requests_get_only_documented_responses_and_no_5xx() {
    let server = spawn_test_server_with(&APP_LINK_VARIABLES).await;
    let (isolated_operations, other_operations): (Vec<_>, Vec<_>) =
        list_operations().into_iter().partition(needs_own_fixture);

    let mut failures = fuzz_operations(&server, "shared", &other_operations).await;
    for (index, operation) in isolated_operations.into_iter().enumerate() {
        failures.extend(fuzz_operations(&server, &index.to_string(), &[operation]).await);
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}
