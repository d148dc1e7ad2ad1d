use super::preview_file;
use super::workbook::{build_sheet_data, build_styled_workbook, build_workbook};

fn build_csv(row_count: usize) -> String {
    format!("name,amount\n{}", "Jia,50000\n".repeat(row_count))
}

#[tokio::test]
async fn preview_reads_20000_rows() {
    let preview = preview_file(build_csv(20_000)).await.expect_success();

    assert_eq!(preview["items"].as_array().unwrap().len(), 20_000);
}

#[tokio::test]
async fn preview_returns_413_for_20001_rows() {
    let response = preview_file(build_csv(20_001)).await;

    response.assert_error(413, "import_too_large");
    assert_eq!(response.json["message"], "file: exceeds the maximum of 20000 rows");
}

#[tokio::test]
async fn preview_returns_413_for_a_file_over_5_mib() {
    preview_file(vec![b' '; 5 * 1024 * 1024 + 1]).await.assert_error(413, "import_too_large");
}

#[tokio::test]
async fn preview_returns_413_for_a_workbook_that_expands_past_32_mib() {
    let workbook = build_workbook(&[("명단", " ".repeat(32 * 1024 * 1024))]);

    let response = preview_file(workbook).await;

    assert_eq!(
        response.json["message"],
        "file: exceeds the maximum of 33554432 uncompressed bytes"
    );
}

#[tokio::test]
async fn preview_returns_413_for_styles_that_share_a_huge_font_name() {
    let font = format!(r#"<fonts><font><name val="{}"/></font></fonts>"#, "a".repeat(100_000));
    let styles = format!("{font}<cellXfs>{}</cellXfs>", r#"<xf fontId="0"/>"#.repeat(1_000));

    let workbook = build_styled_workbook(&[("명단", build_sheet_data(&["이름|금액"]))], &styles);

    preview_file(workbook).await.assert_error(413, "import_too_large");
}

#[tokio::test]
async fn preview_returns_422_for_a_truncated_workbook() {
    let workbook = build_workbook(&[("명단", build_sheet_data(&["이름|금액"]))]);

    preview_file(&workbook[..200]).await.assert_error(422, "import_file_unreadable");
}

#[tokio::test]
async fn preview_returns_422_for_a_file_without_a_header() {
    preview_file("문지아,50000\n").await.assert_error(422, "import_header_not_found");
}
