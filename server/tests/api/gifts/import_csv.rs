use serde_json::{Value, json};

use super::{preview_file, select_fields, upload_ledger};
use crate::support::{create_user, spawn_test_server};

const RECEPTION_LIST: &str = "결혼 축의금 접수부,,,,,\r
,,,,,\r
순번,성명,소속,금액,식권,비고\r
1,문지아,직장,\"100,000\",2,\r
2,배도현,어머니 지인,\"70,000원\",1.0,\r
,,,,,\r
3,문지아,고교,20만,1,화분\r
4,서하준,,오만원,,\r
5,-,,-,,\r
,합계,,\"420,000\",4,\r
";

async fn preview_items(csv: &str, field_names: &[&str]) -> Value {
    let preview = preview_file(csv).await.expect_success();
    assert_eq!(preview["rowErrors"], json!([]));
    select_fields(&preview["items"], field_names)
}

async fn preview_errors(csv: &str) -> Value {
    let preview = preview_file(csv).await.expect_success();
    select_fields(&preview["rowErrors"], &["rowNumber", "reason", "value"])
}

#[tokio::test]
async fn preview_reads_a_reception_list_in_every_encoding() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let marked_text = format!("\u{feff}{RECEPTION_LIST}");
    let files: [Vec<u8>; 5] = [
        encoding_rs::EUC_KR.encode(RECEPTION_LIST).0.into(),
        RECEPTION_LIST.into(),
        marked_text.encode_utf16().flat_map(u16::to_le_bytes).collect(),
        marked_text.encode_utf16().flat_map(u16::to_be_bytes).collect(),
        marked_text.into(),
    ];
    let field_names = [
        "envelopeNumber",
        "counterpartName",
        "affiliation",
        "amountKRW",
        "mealTicketCount",
        "note",
    ];
    let expected = json!([
        [1, "문지아", "직장", 100_000, 2, null],
        [2, "배도현", "어머니 지인", 70_000, 1, null],
        [3, "문지아", "고교", 200_000, 1, "화분"],
        [4, "서하준", null, 50_000, null, null],
    ]);

    for file in files {
        let preview = upload_ledger(&user, "", file).await.expect_success();

        assert_eq!(select_fields(&preview["items"], &field_names), expected);
        assert_eq!(preview["rowErrors"], json!([]));
    }
    assert_eq!(server.count_rows("gift_records").await, 0);
}

#[tokio::test]
async fn preview_leaves_absent_fields_null_and_suggests_the_category_of_the_title() {
    let field_names = ["direction", "date", "category", "method", "suggestedCategory"];

    let items = preview_items(RECEPTION_LIST, &field_names).await;

    assert_eq!(items[0], json!([null, null, null, null, "wedding"]));
}

#[tokio::test]
async fn preview_reads_mixed_languages_with_every_delimiter() {
    let csv = "Method;Category;AMOUNT;Direction;Name;Date
Cash;Wedding;₩100,000;given;문지아;2024. 5. 18.
계좌이체;장례;30만 원;받음;배도현 ;2024년 11월 2일
현금;생일;5만5천;Given;서하준;2025/01/07";
    let field_names = ["counterpartName", "amountKRW", "date", "direction", "category", "method"];
    let expected = json!([
        ["문지아", 100_000, "2024-05-18", "given", "wedding", "cash"],
        ["배도현", 300_000, "2024-11-02", "received", "funeral", "transfer"],
        ["서하준", 55_000, "2025-01-07", "given", "birthday", "cash"],
    ]);

    for delimiter in [";", "\t", "|"] {
        assert_eq!(preview_items(&csv.replace(';', delimiter), &field_names).await, expected);
    }
}

#[tokio::test]
async fn preview_reports_each_unreadable_row_with_its_reason() {
    let csv = "이름,날짜,방향,금액
문지아,,,미정
,,,50000
배도현,,,
서하준,01/02/2024,,50000
신유나,2024-02-30,,50000
안시우,,보류,50000
양채원,,,0
유건우,,,100,000";

    let expected = json!([
        [2, "invalid_amount", "미정"],
        [3, "missing_name", "50000"],
        [4, "missing_amount", "배도현"],
        [5, "ambiguous_date", "01/02/2024"],
        [6, "invalid_date", "2024-02-30"],
        [7, "unknown_direction", "보류"],
        [8, "amount_out_of_range", "0"],
        [9, "ambiguous_amount", "100,000"],
    ]);
    assert_eq!(preview_errors(csv).await, expected);
}

#[tokio::test]
async fn preview_numbers_rows_as_a_spreadsheet_does() {
    let csv = "\r\n이름,금액,메모\r\n문지아,50000,\"두\r\n줄\"\r\n\r\n배도현,미정\r\n";

    assert_eq!(preview_errors(csv).await, json!([[5, "invalid_amount", "미정"]]));
}

#[tokio::test]
async fn preview_reports_an_unclosed_quote_that_spans_later_rows() {
    let csv = "이름,금액,메모\n문지아,50000,\"화분\n배도현,70000,\n";

    assert_eq!(preview_errors(csv).await, json!([[2, "unclosed_quote", "문지아"]]));
}

#[tokio::test]
async fn preview_applies_date_order_to_an_ambiguous_date() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let csv = "이름,금액,날짜\n문지아,50000,24.05.18";
    let preview = upload_ledger(&user, "?dateOrder=year_month_day", csv).await.json;

    assert_eq!(preview["items"][0]["date"], "2024-05-18");
}

#[tokio::test]
async fn preview_moves_unrecognized_columns_into_the_note() {
    let csv = "이름,금액,답례,비고,구분\n문지아,50000,완료,화분,신부측";

    assert_eq!(preview_items(csv, &["note"]).await, json!([["답례: 완료 · 화분 · 구분: 신부측"]]));
}

#[tokio::test]
async fn preview_marks_small_amounts_without_a_unit() {
    let csv = "이름,금액\n문지아,10\n배도현,50000";

    let items = preview_items(csv, &["amountKRW", "isAmountUnitAmbiguous"]).await;

    assert_eq!(items, json!([[10, true], [50_000, false]]));
}

#[tokio::test]
async fn preview_applies_a_unit_from_above_or_below_the_header() {
    for csv in [",(단위: 천원)\n이름,금액\n문지아,50", "이름,금액\n,(만원)\n문지아,5"]
    {
        assert_eq!(preview_items(csv, &["amountKRW"]).await, json!([[50_000]]));
    }
}

#[tokio::test]
async fn preview_takes_the_direction_from_every_layout() {
    for csv in [
        "이름,받은 금액,보낸 금액\n문지아,50000,0\n배도현,-,70000",
        "받은 돈,,,보낸 돈,\n이름,금액,,이름,금액\n문지아,50000,,배도현,70000",
        "받은 돈\n이름,금액\n문지아,50000\n보낸 돈\n금액,이름\n70000,배도현",
        "이름,금액\n받은 돈\n문지아,50000\n보낸 돈\n배도현,70000",
    ] {
        let items = preview_items(csv, &["counterpartName", "amountKRW", "direction"]).await;

        assert_eq!(
            items,
            json!([["문지아", 50_000, "received"], ["배도현", 70_000, "given"]]),
            "{csv}"
        );
    }
}

#[tokio::test]
async fn preview_resolves_ditto_marks() {
    let csv = "이름,금액,소속\n문지아,50000,직장\n배도현,50000,〃\n서하준,50000,〃";

    assert_eq!(preview_items(csv, &["affiliation"]).await, json!([["직장"], ["직장"], ["직장"]]));
}

#[tokio::test]
async fn preview_takes_no_direction_from_a_remark_between_records() {
    let csv = "이름,금액,비고\n문지아,50000\n,,감사 문자 보냄\n배도현,70000";

    assert_eq!(preview_items(csv, &["direction"]).await, json!([[null], [null]]));
}

#[tokio::test]
async fn preview_replaces_a_no_break_space_in_a_name() {
    let csv = "Name,Amount\nJia\u{a0}Moon,50000";

    assert_eq!(preview_items(csv, &["counterpartName"]).await, json!([["Jia Moon"]]));
}

#[tokio::test]
async fn preview_skips_the_totals_of_each_side() {
    let csv =
        "번호,이름,금액\n1,문지아,50000\n합계,신랑측,50000\n,신부측 계,70000\n,총 축의금,120000\n";

    assert_eq!(preview_items(csv, &["counterpartName"]).await, json!([["문지아"]]));
}

#[tokio::test]
async fn preview_keeps_a_member_of_a_savings_club() {
    let csv = "소속,이름,금액\n계,문지아,50000\n계 2,배도현,50000\n신랑측 계,서하준,50000\n";

    let expected = json!([["문지아"], ["배도현"], ["서하준"]]);
    assert_eq!(preview_items(csv, &["counterpartName"]).await, expected);
}

#[tokio::test]
async fn preview_repeats_the_amount_above_a_ditto_mark() {
    let csv = "이름,금액\n문지아,50000\n배도현,〃\n";

    assert_eq!(preview_items(csv, &["amountKRW"]).await, json!([[50_000], [50_000]]));
}

#[tokio::test]
async fn preview_reports_a_ditto_mark_below_an_empty_amount() {
    let csv = "이름,받은 돈,보낸 돈\n문지아,1000000,\n배도현,,50000\n서하준,〃,\n";

    assert_eq!(preview_errors(csv).await, json!([[4, "invalid_amount", "〃"]]));
}

#[tokio::test]
async fn preview_reports_a_ditto_mark_below_an_ambiguous_amount() {
    let csv = "이름,금액\n문지아,100,000\n배도현,〃\n";

    assert_eq!(preview_errors(csv).await[1], json!([3, "invalid_amount", "〃"]));
}

#[tokio::test]
async fn preview_repeats_an_amount_past_a_row_with_an_invalid_date() {
    let csv = "이름,금액,날짜\n문지아,50000,\n배도현,〃,미정\n서하준,〃,\n";

    let preview = preview_file(csv).await.expect_success();

    assert_eq!(select_fields(&preview["items"], &["amountKRW"]), json!([[50_000], [50_000]]));
}

#[tokio::test]
async fn preview_skips_a_side_total_that_names_a_guest() {
    let csv = "구분,이름,금액\n신랑측,문지아,50000\n신랑측 계,문지아 외 49명,5000000\n";

    assert_eq!(preview_items(csv, &["counterpartName"]).await, json!([["문지아"]]));
}

#[tokio::test]
async fn preview_reads_a_full_width_envelope_number() {
    let csv = "번호,이름,금액\n１２,문지아,50000\n";

    assert_eq!(preview_items(csv, &["envelopeNumber"]).await, json!([[12]]));
}
