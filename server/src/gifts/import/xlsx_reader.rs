use std::borrow::Cow;
use std::io::{self, Cursor, Read};

use calamine::{DataRef, Dimensions, Reader, SheetType, SheetVisible, Xlsx};
use quick_xml::events::Event;
use zip::ZipArchive;

use super::sheet::{ContentBudget, Row, Sheet, check_limit, to_unreadable_error};
use crate::error::ApiResult;

const MAX_UNCOMPRESSED_BYTES: usize = 32 * 1024 * 1024;
const MAX_STYLE_BYTES: usize = 64 * 1024 * 1024;
const MAX_SHEET_COUNT: usize = 100;
const MAX_SHEET_NAME_LENGTH: usize = 100;
const MAX_MERGED_CELL_COUNT: usize = 500_000;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

pub fn read_sheets(file: &[u8]) -> ApiResult<Vec<Sheet>> {
    check_uncompressed_size(file)?;
    let mut workbook = Workbook::new(Cursor::new(file)).map_err(to_unreadable_error)?;
    let metadata = workbook.sheets_metadata().to_vec();
    check_limit(metadata.len(), MAX_SHEET_COUNT, "sheets")?;
    let worksheets = metadata.into_iter().filter(|sheet| sheet.typ == SheetType::WorkSheet);

    let mut budget = ContentBudget::default();
    let read_sheet = |calamine::Sheet { name, visible, .. }| {
        check_limit(name.chars().count(), MAX_SHEET_NAME_LENGTH, "characters in a sheet name")?;
        let mut rows = read_rows(&mut workbook, &name, &mut budget)?;
        let ranges = workbook.merge_cells_by_sheet_name(&name).map_err(to_unreadable_error)?;
        fill_merged_cells(&mut rows, &ranges, &mut budget)?;
        Ok(Sheet { name: Some(name), is_hidden: visible != SheetVisible::Visible, rows })
    };
    worksheets.map(read_sheet).collect()
}

/// Decompresses every part, because the sizes that a ZIP archive declares can be false.
fn check_uncompressed_size(file: &[u8]) -> ApiResult<()> {
    let mut archive = ZipArchive::new(Cursor::new(file)).map_err(to_unreadable_error)?;
    let mut total_bytes = 0;
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(to_unreadable_error)?;
        let is_style_part = part.name_raw().to_ascii_lowercase().ends_with(b"styles.xml");
        let mut content = part.take((MAX_UNCOMPRESSED_BYTES - total_bytes + 1) as u64);
        let mut style_xml = Vec::new();
        let byte_count = if is_style_part {
            io::copy(&mut content, &mut style_xml)
        } else {
            io::copy(&mut content, &mut io::sink())
        };
        total_bytes += byte_count.map_err(to_unreadable_error)? as usize;
        check_limit(total_bytes, MAX_UNCOMPRESSED_BYTES, "uncompressed bytes")?;
        check_limit(estimate_style_bytes(&style_xml)?, MAX_STYLE_BYTES, "bytes of cell styles")?;
    }
    Ok(())
}

/// calamine copies a font and a number format into every style, so its memory grows with the
/// number of elements times the longest element.
fn estimate_style_bytes(style_xml: &[u8]) -> ApiResult<usize> {
    let mut reader = quick_xml::Reader::from_reader(style_xml);
    let (mut element_count, mut max_element_bytes) = (0, size_of::<calamine::Style>());
    loop {
        match reader.read_event().map_err(to_unreadable_error)? {
            Event::Start(element) | Event::Empty(element) => {
                element_count += 1;
                max_element_bytes = max_element_bytes.max(element.len());
            }
            Event::Eof => return Ok(max_element_bytes.saturating_mul(element_count)),
            _ => {}
        }
    }
}

/// Streams the cells. `worksheet_range` would allocate the whole rectangle up to the farthest one.
fn read_rows(
    workbook: &mut Workbook,
    name: &str,
    budget: &mut ContentBudget,
) -> ApiResult<Vec<Row>> {
    let mut reader = workbook.worksheet_cells_reader(name).map_err(to_unreadable_error)?;
    let mut rows: Vec<Row> = Vec::new();
    while let Some(cell) = reader.next_cell().map_err(to_unreadable_error)? {
        let (row_index, column_index) = cell.get_position();
        let number = row_index.saturating_add(1);
        let mut row = rows.pop_if(|row| row.number == number).unwrap_or(Row::new(number));
        budget.add_cell(&mut row, column_index, &format_value(cell.get_value()))?;
        if !row.cells.is_empty() {
            rows.push(row);
        }
    }
    rows.sort_by_key(|row| row.number);
    Ok(rows)
}

fn format_value<'a>(value: &'a DataRef) -> Cow<'a, str> {
    match value {
        DataRef::Empty => "".into(),
        DataRef::SharedString(text) => (*text).into(),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            text.into()
        }
        DataRef::Int(number) => number.to_string().into(),
        DataRef::Float(number) => number.to_string().into(),
        DataRef::Bool(flag) => flag.to_string().into(),
        DataRef::Error(error) => error.to_string().into(),
        DataRef::DateTime(serial) => match serial.as_datetime() {
            Some(time) if serial.as_f64() < 1.0 => time.format("%H:%M").to_string().into(),
            Some(time) => time.date().to_string().into(),
            None => serial.as_f64().to_string().into(),
        },
    }
}

/// Copies a vertically merged cell, such as the date of ten guests, to each row that it covers.
fn fill_merged_cells(
    rows: &mut [Row],
    ranges: &[Dimensions],
    budget: &mut ContentBudget,
) -> ApiResult<()> {
    let mut merged_cell_count = 0;
    for range in ranges {
        let (first_row_index, column_index) = range.start;
        let start = rows.partition_point(|row| row.number - 1 < first_row_index);
        let end = rows.partition_point(|row| row.number - 1 <= range.end.0);
        let Some([first_row, covered_rows @ ..]) = rows.get_mut(start..end) else { continue };
        let Some(text) = first_row.get_text(column_index) else { continue };
        merged_cell_count += covered_rows.len();
        check_limit(merged_cell_count, MAX_MERGED_CELL_COUNT, "merged cells")?;
        for row in covered_rows {
            if row.get_text(column_index).is_none() {
                budget.add_cell(row, column_index, text)?;
                row.cells.sort_by_key(|cell| cell.column_index);
            }
            row.merged_column_indexes.push(column_index);
        }
    }
    Ok(())
}
