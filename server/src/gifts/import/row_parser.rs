//! Converts one table row to import items.

use std::collections::HashMap;
use std::ops::{Deref, RangeInclusive};
use std::str::FromStr;

use unicode_normalization::UnicodeNormalization;

use super::amount::{Amount, parse_amount};
use super::date::{DateOrder, parse_date};
use super::header::{Column, ColumnKind, Hints, Table};
use super::models::{GiftImportItem, RowErrorReason};
use super::sheet::Row;
use super::vocabulary::{
    BOOLEANS, CATEGORIES, CATEGORY_NAMES, DIRECTIONS, METHODS, is_ditto_mark, is_placeholder,
};
use crate::gifts::GiftMethod;
use crate::gifts::models::{
    Affiliation, CounterpartName, EventTitle, MAX_ENVELOPE_NUMBER, MAX_MEAL_TICKET_COUNT, Note,
};
use crate::values::Category;

/// The error is the reason and the invalid cell text.
type RowResult<T> = Result<T, (RowErrorReason, String)>;

pub struct RowContext<'a> {
    pub sheet_name: Option<&'a str>,
    pub sheet_hints: Hints,
    pub table: &'a Table<'a>,
    /// By column index, the text that a ditto mark stands for.
    pub texts_above: &'a HashMap<u32, &'a str>,
    pub date_order: Option<DateOrder>,
}

impl<'a> RowContext<'a> {
    fn resolve_ditto_mark(&self, column_index: u32, text: &'a str) -> &'a str {
        self.texts_above.get(&column_index).filter(|_| is_ditto_mark(text)).unwrap_or(&text)
    }
}

/// Returns one item per filled amount column.
pub fn parse_row(row: &Row, context: &RowContext) -> RowResult<Vec<GiftImportItem>> {
    let RowContext { table, sheet_hints, .. } = context;
    let name = table.get_text(row, ColumnKind::Name).unwrap_or_default();
    if row.has_unclosed_quote {
        return Err((RowErrorReason::UnclosedQuote, name.into()));
    }
    if name.is_empty() {
        let amount = table.get_text(row, ColumnKind::Amount).unwrap_or_default();
        return Err((RowErrorReason::MissingName, amount.into()));
    }
    let amounts = parse_amounts(row, context)?;
    if amounts.is_empty() {
        return Err((RowErrorReason::MissingAmount, name.into()));
    }

    let item = parse_details(row, context)?;
    let title_category =
        item.event_title.as_deref().and_then(|title| CATEGORIES.find_value(title)?);
    let items = amounts.into_iter().map(|(amount, column_hints)| GiftImportItem {
        sheet_name: context.sheet_name.map(str::to_owned),
        row_number: row.number,
        amount_krw: amount.krw,
        is_amount_unit_ambiguous: amount.is_unit_ambiguous,
        direction: item.direction.or(column_hints.or(table.hints).or(*sheet_hints).direction),
        category: item.category.or(title_category).or(column_hints.or(*sheet_hints).category),
        suggested_category: table.hints.category,
        ..item.clone()
    });
    Ok(items.collect())
}

fn parse_amounts(row: &Row, context: &RowContext) -> RowResult<Vec<(Amount, Hints)>> {
    let RowContext { table, sheet_hints, .. } = context;
    let has_several_columns = table.list_columns(ColumnKind::Amount).count() > 1;
    let mut amounts = Vec::new();
    for column in table.list_columns(ColumnKind::Amount) {
        let Some(text) = row.get_text(column.index) else { continue };
        let text = context.resolve_ditto_mark(column.index, text);
        // An amount that is merged across several names was given once.
        let is_merged = row.merged_column_indexes.contains(&column.index);
        if is_merged || is_placeholder(text) || (has_several_columns && text == "0") {
            continue;
        }
        if let Some(digit_group) = find_split_digit_group(row, table, column) {
            return Err((RowErrorReason::AmbiguousAmount, format!("{text},{digit_group}")));
        }
        let unit_krw = column.hints.or(table.hints).or(*sheet_hints).unit_krw;
        let amount = parse_amount(text, unit_krw).map_err(|reason| (reason, text.into()))?;
        amounts.push((amount, column.hints));
    }
    Ok(amounts)
}

/// Detects an unquoted `100,000` in a comma-separated file, which arrives as `100` and `000`.
fn find_split_digit_group<'a>(row: &'a Row, table: &Table, column: &Column) -> Option<&'a str> {
    let next_index = column.index.checked_add(1)?;
    let next_text = row.get_text(next_index)?;
    let digits = next_text.trim_end_matches('원');
    let is_digit_group = digits.len() == 3 && digits.bytes().all(|byte| byte.is_ascii_digit());
    let has_label = table.columns.iter().any(|column| column.index == next_index);
    let is_amount_short =
        row.get_text(column.index)?.bytes().filter(u8::is_ascii_digit).count() <= 3;
    (is_amount_short && is_digit_group && (digits == "000" || !has_label)).then_some(next_text)
}

/// Reads every column but the amounts. A cell that fits no field goes into the note.
fn parse_details(row: &Row, context: &RowContext) -> RowResult<GiftImportItem> {
    let mut item = GiftImportItem::default();
    let mut note_parts = Vec::new();
    for cell in context.table.list_cells(row) {
        let text = context.resolve_ditto_mark(cell.column_index, &cell.text);
        match context.table.columns.iter().find(|column| column.index == cell.column_index) {
            None | Some(Column { kind: ColumnKind::Note, .. }) => note_parts.push(text.to_owned()),
            Some(column) => {
                if !assign_field(&mut item, column.kind, text, context.date_order)? {
                    note_parts.push(format!("{}: {text}", column.label));
                }
            }
        }
    }
    if !note_parts.is_empty() {
        item.note = Some(parse_text::<Note>(&note_parts.join(" · "))?);
    }
    Ok(item)
}

/// Returns whether the fields of `item` now hold all that `text` says.
fn assign_field(
    item: &mut GiftImportItem,
    kind: ColumnKind,
    text: &str,
    date_order: Option<DateOrder>,
) -> RowResult<bool> {
    let to_row_error = |reason| (reason, text.to_owned());
    Ok(match kind {
        ColumnKind::Name => {
            item.counterpart_name = parse_line::<CounterpartName>(text)?;
            true
        }
        ColumnKind::Amount => true,
        _ if is_placeholder(text) => true,
        ColumnKind::Affiliation => {
            fill_field(&mut item.affiliation, Some(parse_line::<Affiliation>(text)?))
        }
        ColumnKind::EventTitle => {
            fill_field(&mut item.event_title, Some(parse_line::<EventTitle>(text)?))
        }
        ColumnKind::Date => {
            fill_field(&mut item.date, Some(parse_date(text, date_order).map_err(to_row_error)?))
        }
        ColumnKind::Direction => {
            let direction = DIRECTIONS.find_value(text).ok_or(RowErrorReason::UnknownDirection);
            fill_field(&mut item.direction, Some(direction.map_err(to_row_error)?))
        }
        ColumnKind::Category => assign_category(
            item,
            CATEGORIES.find_value(text).flatten().unwrap_or(Category::Other),
            text,
        ),
        ColumnKind::Classification => {
            fill_field(&mut item.direction, DIRECTIONS.find_value(text))
                || CATEGORIES
                    .find_value(text)
                    .filter(|_| item.category.is_none())
                    .flatten()
                    .is_some_and(|category| assign_category(item, category, text))
                || fill_field(&mut item.method, METHODS.find_value(text))
        }
        ColumnKind::Method => {
            let method = METHODS.find_value(text);
            item.method = method.or(Some(GiftMethod::Other));
            method.is_some()
        }
        ColumnKind::BusinessExpense => {
            fill_field(&mut item.is_business_expense, BOOLEANS.find_value(text))
        }
        ColumnKind::EnvelopeNumber => {
            fill_field(&mut item.envelope_number, parse_count(text, 1..=MAX_ENVELOPE_NUMBER))
        }
        ColumnKind::MealTicketCount => {
            fill_field(&mut item.meal_ticket_count, parse_count(text, 0..=MAX_MEAL_TICKET_COUNT))
        }
        ColumnKind::Note | ColumnKind::Unrecognized => false,
    })
}

/// Text that says more than its category, such as 돌잔치, is kept as the event title.
fn assign_category(item: &mut GiftImportItem, category: Category, text: &str) -> bool {
    item.category = Some(category);
    CATEGORY_NAMES.contains(text)
        || fill_field(&mut item.event_title, parse_line::<EventTitle>(text).ok())
}

/// Stores `value` in an empty `field` and returns whether it did.
fn fill_field<T>(field: &mut Option<T>, value: Option<T>) -> bool {
    let is_stored = field.is_none() && value.is_some();
    if is_stored {
        *field = value;
    }
    is_stored
}

fn parse_count(text: &str, range: RangeInclusive<i32>) -> Option<i32> {
    let text: String = text.nfkc().collect();
    let count: f64 = text.trim_end_matches(['장', '매', '개', '번', ' ']).parse().ok()?;
    (count.fract() == 0.0).then_some(count as i32).filter(|count| range.contains(count))
}

fn parse_line<T: FromStr + Deref<Target = str>>(text: &str) -> RowResult<String> {
    let is_separator = |character: char| character.is_control() || character.is_whitespace();
    parse_text::<T>(&text.replace(is_separator, " "))
}

fn parse_text<T: FromStr + Deref<Target = str>>(text: &str) -> RowResult<String> {
    match text.parse::<T>() {
        Ok(valid_text) => Ok(valid_text.to_owned()),
        Err(_) => Err((RowErrorReason::TextTooLong, text.into())),
    }
}
