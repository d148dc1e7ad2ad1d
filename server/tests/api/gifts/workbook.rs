//! Builds minimal XLSX files.

use std::io::{Cursor, Write};

use zip::ZipWriter;
use zip::write::SimpleFileOptions;

pub const HIDDEN_SHEET_NAME: &str = "사본";

const RELATIONSHIPS: &str = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const DATE_STYLES: &str = r#"<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>"#;

/// Each row is its cells joined by `|`. Digits make a number cell, and `@45291` a date cell.
pub fn build_sheet_data(rows: &[&str]) -> String {
    let build_cell = |text: &str| match text.strip_prefix('@') {
        Some(serial) => format!(r#"<c s="1"><v>{serial}</v></c>"#),
        None if text.parse::<f64>().is_ok() => format!("<c><v>{text}</v></c>"),
        None => format!(r#"<c t="inlineStr"><is><t>{text}</t></is></c>"#),
    };
    let build_row =
        |row: &&str| format!("<row>{}</row>", row.split('|').map(build_cell).collect::<String>());
    format!("<sheetData>{}</sheetData>", rows.iter().map(build_row).collect::<String>())
}

/// Each sheet is its name and the content of its `worksheet` element.
pub fn build_workbook(sheets: &[(&str, String)]) -> Vec<u8> {
    build_styled_workbook(sheets, DATE_STYLES)
}

pub fn build_styled_workbook(sheets: &[(&str, String)], styles: &str) -> Vec<u8> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    let mut write_part = |path: &str, root_name: &str, content: &str| {
        archive.start_file(path, SimpleFileOptions::default().compression_level(Some(1))).unwrap();
        write!(archive, r#"<{root_name} xmlns:r="{RELATIONSHIPS}">{content}</{root_name}>"#)
            .unwrap();
    };
    let build_relationship = |id: &str, kind: &str, target: &str| {
        format!(r#"<Relationship Id="{id}" Type="{RELATIONSHIPS}/{kind}" Target="{target}"/>"#)
    };

    let (mut sheet_list, mut relationships) = (String::new(), String::new());
    for (index, (name, content)) in sheets.iter().enumerate() {
        let path = format!("worksheets/sheet{index}.xml");
        write_part(&format!("xl/{path}"), "worksheet", content);
        let state = if *name == HIDDEN_SHEET_NAME { "hidden" } else { "visible" };
        sheet_list += &format!(
            r#"<sheet name="{name}" state="{state}" sheetId="{index}" r:id="rId{index}"/>"#
        );
        relationships += &build_relationship(&format!("rId{index}"), "worksheet", &path);
    }
    let root_relationship = build_relationship("rId1", "officeDocument", "xl/workbook.xml");
    write_part("_rels/.rels", "Relationships", &root_relationship);
    write_part("xl/_rels/workbook.xml.rels", "Relationships", &relationships);
    write_part("xl/workbook.xml", "workbook", &format!("<sheets>{sheet_list}</sheets>"));
    write_part("xl/styles.xml", "styleSheet", styles);
    archive.finish().unwrap().into_inner()
}
