use serde_json::{Value, json};

use super::{build_gift, create_gift, select_fields, upload_ledger};
use crate::support::{create_user, spawn_test_server};

const CSV_FIELD_NAMES: [&str; 11] = [
    "date",
    "direction",
    "counterpartName",
    "affiliation",
    "amountKRW",
    "category",
    "eventTitle",
    "method",
    "envelopeNumber",
    "mealTicketCount",
    "note",
];

#[tokio::test]
async fn get_gift_summary_sums_one_year_by_direction_and_category() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    for date in ["2025-12-31", "2026-01-01", "2026-12-31", "2027-01-01"] {
        create_gift(&owner, json!({ "date": date })).await;
    }
    create_gift(
        &owner,
        json!({ "direction": "given", "category": "funeral", "amountKRW": 50_000 }),
    )
    .await;

    let summary = owner.client.get("/gifts/summary?year=2026").await.json;

    assert_eq!(summary["totals"], json!({ "received": 200_000, "given": 50_000 }));
    assert_eq!(
        select_fields(&summary["categoryTotals"], &["direction", "category", "amountKRW"]),
        json!([["received", "wedding", 200_000], ["given", "funeral", 50_000]]),
    );
}

#[tokio::test]
async fn get_gift_summary_sums_past_2_to_the_31() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let records: Value = (0..50).map(|_| build_gift(json!({ "amountKRW": 100_000_000 }))).collect();
    owner.client.post("/gifts/batch", json!({ "records": records })).await.expect_success();

    let summary = owner.client.get("/gifts/summary?year=2026").await.json;

    assert_eq!(summary["totals"]["received"], 5_000_000_000_i64);
}

#[tokio::test]
async fn export_gift_summary_with_business_only_contains_no_family_record() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    create_gift(&owner, json!({ "counterpartName": "이모" })).await;
    create_gift(&owner, json!({ "counterpartName": "사촌", "direction": "given" })).await;
    let expense =
        json!({ "counterpartName": "거래처", "direction": "given", "isBusinessExpense": true });
    create_gift(&owner, expense).await;

    let csv = owner.client.get("/gifts/summary.csv?year=2026&businessOnly=true").await.text;

    let expected_rows = [
        "2026-05-18,보냄,거래처,,100000,결혼,,현금,예,,,",
        "",
        "소계,보냄,,,100000,결혼",
        "합계,보냄,,,100000,",
    ];
    assert_eq!(csv.replace('"', "").lines().skip(2).collect::<Vec<_>>(), expected_rows);
}

#[tokio::test]
async fn export_gift_summary_escapes_a_formula() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    create_gift(&owner, json!({ "counterpartName": "=1+1" })).await;

    let csv = owner.client.get("/gifts/summary.csv?year=2026").await.text;

    assert!(csv.contains(r#","'=1+1","#), "{csv}");
}

#[tokio::test]
async fn export_gift_summary_imports_back_unchanged_in_both_languages() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    for overrides in [
        json!({ "counterpartName": "=SUM(A1)", "note": "첫 줄, \"인용\"\n둘째 줄; 끝", "amountKRW": 5 }),
        json!({ "counterpartName": "합계", "category": "school", "method": "other", "note": "-" }),
        json!({ "affiliation": "계", "category": "other", "eventTitle": "결혼 10주년" }),
        json!({ "category": "meetup", "envelopeNumber": 128, "mealTicketCount": 0 }),
        json!({ "category": "funeral", "direction": "given", "method": "transfer" }),
        json!({ "category": "appointment", "amountKRW": 100_000_000 }),
        json!({ "category": "birthday", "date": "2026-01-01", "direction": "given", "isBusinessExpense": true }),
    ] {
        create_gift(&owner, overrides).await;
    }
    let summary = owner.client.get("/gifts/summary?year=2026").await.json;

    for language in ["ko", "en"] {
        owner.client.patch("/me", json!({ "language": language })).await.expect_success();
        let csv = owner.client.get("/gifts/summary.csv?year=2026").await.text;

        let preview = upload_ledger(&owner, "", csv).await.expect_success();

        let expected = select_fields(&summary["records"], &CSV_FIELD_NAMES);
        assert_eq!(select_fields(&preview["items"], &CSV_FIELD_NAMES), expected);
        assert_eq!(preview["items"][0]["isBusinessExpense"], true);
        assert_eq!(preview["rowErrors"], json!([]));
    }
}
