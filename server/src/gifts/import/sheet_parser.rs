//! Tells the titles, headers, totals and records of a sheet apart.

use std::collections::HashMap;

use super::date::{DateOrder, parse_date};
use super::header::{ColumnKind, Hints, Table, is_header, parse_header};
use super::models::{GiftImportPreview, GiftImportRowError, RowErrorReason};
use super::row_parser::{RowContext, parse_row};
use super::sheet::{Cell, MAX_RECORD_ROW_COUNT, Row, Sheet, check_limit};
use super::vocabulary::{
    DIRECTIONS, HEADCOUNTS, SAVINGS_CLUBS, TOTAL_LABELS, UNITS, is_ditto_mark, is_placeholder,
};
use crate::error::ApiResult;

const MAX_REPORTED_VALUE_LENGTH: usize = 40;

pub fn parse_sheet(
    sheet: &Sheet,
    date_order: Option<DateOrder>,
    preview: &mut GiftImportPreview,
) -> ApiResult<()> {
    let sheet_name = sheet.name.as_deref();
    let sheet_hints = Hints::from_text(sheet_name.unwrap_or_default());

    let mut previous_tables: Vec<Table> = Vec::new();
    for section in split_sections(&sheet.rows) {
        let mut tables = parse_header(section.header);
        for (table_index, table) in tables.iter_mut().enumerate() {
            let previous_hints = previous_tables.get(table_index).map(|table| table.hints);
            table.hints =
                read_title_hints(table, section.titles, previous_hints.unwrap_or_default());
            let mut texts_above = HashMap::new();
            for (index, row) in section.body.iter().enumerate() {
                if let Some(hints) = read_subheading_hints(table, row, index == 0) {
                    table.hints = hints.or(table.hints);
                } else if is_record_row(table, row) {
                    let context = RowContext {
                        sheet_name,
                        sheet_hints,
                        table,
                        texts_above: &texts_above,
                        date_order,
                    };
                    let error_reason = add_record_row(preview, row, &context)?;
                    update_texts_above(&mut texts_above, table, row, error_reason);
                }
            }
        }
        previous_tables = tables;
    }
    Ok(())
}

/// Returns the reason when the row became a row error.
fn add_record_row(
    preview: &mut GiftImportPreview,
    row: &Row,
    context: &RowContext,
) -> ApiResult<Option<RowErrorReason>> {
    let result = parse_row(row, context);
    let error_reason = result.as_ref().err().map(|(reason, _)| *reason);
    match result {
        Ok(items) => preview.items.extend(items),
        Err((reason, value)) => preview.row_errors.push(GiftImportRowError {
            sheet_name: context.sheet_name.map(str::to_owned),
            row_number: row.number,
            reason,
            value: value.chars().take(MAX_REPORTED_VALUE_LENGTH).collect(),
        }),
    }
    check_limit(preview.items.len() + preview.row_errors.len(), MAX_RECORD_ROW_COUNT, "rows")?;
    Ok(error_reason)
}

/// A ditto mark repeats only the amount directly above it, and not a part of `100,000`.
fn update_texts_above<'a>(
    texts_above: &mut HashMap<u32, &'a str>,
    table: &Table,
    row: &'a Row,
    error_reason: Option<RowErrorReason>,
) {
    let cells = table.list_cells(row).filter(|cell| !is_ditto_mark(&cell.text));
    texts_above.extend(cells.map(|cell| (cell.column_index, cell.text.as_str())));
    let is_ambiguous = matches!(error_reason, Some(RowErrorReason::AmbiguousAmount));
    for column in table.list_columns(ColumnKind::Amount) {
        if is_ambiguous || row.get_text(column.index).is_none() {
            texts_above.remove(&column.index);
        }
    }
}

/// A header row with the rows above and below it.
struct Section<'a> {
    titles: &'a [Row],
    header: &'a Row,
    body: &'a [Row],
}

fn split_sections(rows: &[Row]) -> Vec<Section<'_>> {
    let header_indexes: Vec<usize> =
        (0..rows.len()).filter(|index| is_header(&rows[*index])).collect();
    let mut sections = Vec::new();
    let mut title_start = 0;
    for (section_index, &header_index) in header_indexes.iter().enumerate() {
        let body_end = match header_indexes.get(section_index + 1) {
            // A single cell directly above the next header is that table's title.
            Some(next_index) if rows[next_index - 1].cells.len() == 1 => next_index - 1,
            Some(next_index) => *next_index,
            None => rows.len(),
        };
        sections.push(Section {
            titles: &rows[title_start..header_index],
            header: &rows[header_index],
            body: &rows[header_index + 1..body_end],
        });
        title_start = body_end;
    }
    sections
}

fn read_title_hints(table: &Table, titles: &[Row], previous_hints: Hints) -> Hints {
    // A header that is repeated for a new page continues the previous table.
    if titles.is_empty() {
        return previous_hints;
    }
    let cells = titles.iter().flat_map(|row| table.list_cells(row));
    let title = cells.map(|cell| cell.text.as_str()).collect::<Vec<_>>().join(" ");
    // A unit applies to the whole sheet, and usually stands at its right edge.
    let mut all_cells = titles.iter().flat_map(|row| &row.cells);
    let unit_krw = all_cells.find_map(|cell| Hints::from_text(&cell.text).unit_krw);
    Hints { unit_krw: unit_krw.or(previous_hints.unit_krw), ..Hints::from_text(&title) }
}

/// Recognizes a row of units below the header, and a lone cell such as "보낸 돈" between records.
fn read_subheading_hints(table: &Table, row: &Row, is_below_header: bool) -> Option<Hints> {
    if let Some(amount) = table.get_text(row, ColumnKind::Amount) {
        let can_be_unit_row = is_below_header && get_value(table, row, ColumnKind::Name).is_none();
        let unit_krw = can_be_unit_row.then(|| UNITS.find_value(amount)).flatten()?;
        return Some(Hints { unit_krw: Some(unit_krw), ..Hints::default() });
    }
    let [cell] = &row.cells[..] else { return None };
    let hints = Hints::from_text(&cell.text);
    // A remark such as "답례품 보냄" must not redirect a table that has no headings by direction.
    let can_be_heading =
        is_below_header || table.hints.direction.is_some() || DIRECTIONS.contains(&cell.text);
    let is_in_table = table.column_range.contains(&cell.column_index);
    (can_be_heading && is_in_table && hints.direction.is_some()).then_some(hints)
}

/// False for a total, a footnote and a prenumbered row that nobody filled in.
fn is_record_row(table: &Table, row: &Row) -> bool {
    let has_total_label = || table.list_cells(row).any(|cell| TOTAL_LABELS.contains(&cell.text));
    match get_value(table, row, ColumnKind::Name) {
        _ if row.has_unclosed_quote => true,
        Some(name) if TOTAL_LABELS.contains(name) || starts_with_total_label(table, row) => {
            has_date_and_method(table, row)
        }
        Some(name) => !(HEADCOUNTS.contains(name) && has_total_label()),
        None => get_value(table, row, ColumnKind::Amount).is_some() && !has_total_label(),
    }
}

/// Recognizes "합계 | 신랑측". Outside the number column, 계 is an affiliation (a savings club).
fn starts_with_total_label(table: &Table, row: &Row) -> bool {
    let Some(Cell { text, .. }) = table.list_cells(row).next() else { return false };
    let is_in_column = |kind| table.get_text(row, kind) == Some(text);
    let is_savings_club = (text == "계" && !is_in_column(ColumnKind::EnvelopeNumber))
        || (SAVINGS_CLUBS.contains(text) && is_in_column(ColumnKind::Affiliation));
    TOTAL_LABELS.contains(text) && !is_savings_club
}

fn get_value<'a>(table: &Table, row: &'a Row, kind: ColumnKind) -> Option<&'a str> {
    let mut texts = table.list_columns(kind).filter_map(|column| row.get_text(column.index));
    texts.find(|text| !is_placeholder(text))
}

/// A total has neither, so such a row is a counterpart with a name like 계 (a savings club).
fn has_date_and_method(table: &Table, row: &Row) -> bool {
    table.get_text(row, ColumnKind::Method).is_some()
        && table.get_text(row, ColumnKind::Date).is_some_and(|text| parse_date(text, None).is_ok())
}
