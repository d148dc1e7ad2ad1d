use serde_json::json;

use super::workbook::{HIDDEN_SHEET_NAME, build_sheet_data, build_workbook};
use super::{preview_file, select_fields};

#[tokio::test]
async fn preview_reads_a_sheet_per_direction_with_a_unit_in_the_header() {
    let header = "일자|행사|성명|관계|금액(만원)";
    let received = [
        "경조사 장부",
        "",
        header,
        "@45291|돌잔치|문지아|친구|10",
        "@45291|돌잔치|배도현|친척|30",
        "총계||||40",
    ];
    let given = [header, "@45360|결혼식|문지아|친구|15"];
    let sheets = [("받은 돈", build_sheet_data(&received)), ("보낸 돈", build_sheet_data(&given))];

    let preview = preview_file(build_workbook(&sheets)).await.expect_success();

    let field_names =
        ["counterpartName", "amountKRW", "date", "direction", "category", "eventTitle"];
    let expected = json!([
        ["문지아", 100_000, "2023-12-31", "received", "birthday", "돌잔치"],
        ["배도현", 300_000, "2023-12-31", "received", "birthday", "돌잔치"],
        ["문지아", 150_000, "2024-03-09", "given", "wedding", null],
    ]);
    assert_eq!(select_fields(&preview["items"], &field_names), expected);
    assert_eq!(preview["rowErrors"], json!([]));
}

#[tokio::test]
async fn preview_names_a_sheet_without_a_header() {
    let sheets =
        [("메모", build_sheet_data(&["답례품 주문"])), ("명단", build_sheet_data(&["이름|금액"]))];

    let preview = preview_file(build_workbook(&sheets)).await.expect_success();

    assert_eq!(preview["skippedSheetNames"], json!(["메모"]));
}

#[tokio::test]
async fn preview_copies_a_merged_date_to_the_rows_that_it_covers() {
    let data = build_sheet_data(&[
        "날짜|이름|금액",
        "@45291|문지아|50000",
        "|배도현|50000",
        "|서하준|50000",
    ]);
    let sheet = data + r#"<mergeCells><mergeCell ref="A2:A3"/></mergeCells>"#;

    let preview = preview_file(build_workbook(&[("명단", sheet)])).await.expect_success();

    let expected = json!([["2023-12-31"], ["2023-12-31"], [null]]);
    assert_eq!(select_fields(&preview["items"], &["date"]), expected);
}

#[tokio::test]
async fn preview_counts_a_merged_amount_once() {
    let data = build_sheet_data(&["이름|금액", "문지아|200000", "배도현"]);
    let sheet = data + r#"<mergeCells><mergeCell ref="B2:B3"/></mergeCells>"#;

    let preview = preview_file(build_workbook(&[("명단", sheet)])).await.expect_success();

    let errors = select_fields(&preview["rowErrors"], &["sheetName", "rowNumber", "reason"]);
    assert_eq!(errors, json!([["명단", 3, "missing_amount"]]));
}

#[tokio::test]
async fn preview_reads_a_sheet_with_a_cell_in_the_last_row_and_column() {
    let last_row = r#"<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>"#;
    let sheet = build_sheet_data(&["이름|금액", "문지아|50000"]).replace("</sheetData>", last_row);

    let preview = preview_file(build_workbook(&[("명단", sheet)])).await.expect_success();

    assert_eq!(select_fields(&preview["items"], &["counterpartName"]), json!([["문지아"]]));
}

#[tokio::test]
async fn preview_skips_and_names_a_hidden_sheet() {
    let data = build_sheet_data(&["이름|금액", "문지아|50000"]);
    let workbook = build_workbook(&[("명단", data.clone()), (HIDDEN_SHEET_NAME, data)]);

    let preview = preview_file(workbook).await.expect_success();

    assert_eq!(select_fields(&preview["items"], &["sheetName"]), json!([["명단"]]));
    assert_eq!(preview["skippedSheetNames"], json!([HIDDEN_SHEET_NAME]));
}
