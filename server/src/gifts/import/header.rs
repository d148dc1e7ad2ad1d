//! Recognizes a header row and describes the tables that it starts.

use std::ops::Range;

use super::amount::parse_amount;
use super::sheet::{Cell, Row};
use super::vocabulary::{CATEGORIES, COLUMN_KINDS, DECLARED_UNITS, IMPLIED_DIRECTIONS};
use crate::gifts::GiftDirection;
use crate::values::Category;

const FOREIGN_CURRENCY_MARKS: [&str; 8] = ["$", "€", "¥", "usd", "eur", "jpy", "달러", "엔"];

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ColumnKind {
    Name,
    Amount,
    Date,
    Direction,
    Category,
    /// A label such as 구분, whose cells can hold a direction, a category or a method.
    Classification,
    EventTitle,
    Method,
    Affiliation,
    BusinessExpense,
    EnvelopeNumber,
    MealTicketCount,
    Note,
    Unrecognized,
}

pub struct Column<'a> {
    pub index: u32,
    pub label: &'a str,
    pub kind: ColumnKind,
    pub hints: Hints,
}

/// What a sheet name, title or column label says about the rows below it.
#[derive(Clone, Copy, Default)]
pub struct Hints {
    pub direction: Option<GiftDirection>,
    pub category: Option<Category>,
    pub unit_krw: Option<u32>,
}

impl Hints {
    pub fn from_text(text: &str) -> Self {
        Self {
            direction: IMPLIED_DIRECTIONS.find_value(text).flatten(),
            category: CATEGORIES.find_value(text).flatten(),
            unit_krw: DECLARED_UNITS.find_value(text),
        }
    }

    pub fn or(self, fallback: Self) -> Self {
        Self {
            direction: self.direction.or(fallback.direction),
            category: self.category.or(fallback.category),
            unit_krw: self.unit_krw.or(fallback.unit_krw),
        }
    }
}

pub struct Table<'a> {
    pub column_range: Range<u32>,
    pub columns: Vec<Column<'a>>,
    /// From the titles above the table.
    pub hints: Hints,
}

impl<'a> Table<'a> {
    fn new(first_column_index: u32) -> Self {
        let column_range = first_column_index..u32::MAX;
        Self { column_range, columns: Vec::new(), hints: Hints::default() }
    }

    pub fn list_columns(&self, kind: ColumnKind) -> impl Iterator<Item = &Column<'a>> {
        self.columns.iter().filter(move |column| column.kind == kind)
    }

    pub fn list_cells<'r>(&self, row: &'r Row) -> impl Iterator<Item = &'r Cell> {
        row.cells.iter().filter(|cell| self.column_range.contains(&cell.column_index))
    }

    pub fn get_text<'r>(&self, row: &'r Row, kind: ColumnKind) -> Option<&'r str> {
        self.list_columns(kind).find_map(|column| row.get_text(column.index))
    }

    fn has_column(&self, kind: ColumnKind) -> bool {
        self.list_columns(kind).next().is_some()
    }

    fn has_required_columns(&self) -> bool {
        self.has_column(ColumnKind::Name) && self.has_column(ColumnKind::Amount)
    }

    /// A repeated kind goes into the note, except for amounts such as 받은 돈 beside 보낸 돈.
    fn add_column(&mut self, mut column: Column<'a>) {
        let is_repeated = match column.kind {
            ColumnKind::Classification | ColumnKind::Note => false,
            ColumnKind::Amount => self
                .list_columns(ColumnKind::Amount)
                .any(|other| !are_separate_amounts(other, &column)),
            kind => self.has_column(kind),
        };
        if is_repeated {
            column.kind = ColumnKind::Unrecognized;
        }
        self.columns.push(column);
    }
}

fn are_separate_amounts(first: &Column, second: &Column) -> bool {
    let directions = first.hints.direction.zip(second.hints.direction);
    directions.is_some_and(|(first, second)| first != second)
        || first.hints.category != second.hints.category
}

pub fn is_header(row: &Row) -> bool {
    let has_kind = |kind| row.cells.iter().any(|cell| classify_label(&cell.text) == kind);
    has_kind(ColumnKind::Name)
        && has_kind(ColumnKind::Amount)
        && !row.cells.iter().any(is_gift_amount)
}

/// Tells a record whose cells happen to be labels, such as a guest named 대상, from a header.
fn is_gift_amount(cell: &Cell) -> bool {
    parse_amount(&cell.text, None).is_ok_and(|amount| amount.krw > 10_000)
}

/// Returns several tables where the columns repeat side by side, as on a sheet made for printing.
pub fn parse_header(row: &Row) -> Vec<Table<'_>> {
    let columns: Vec<Column> = row.cells.iter().map(parse_column).collect();
    let find_last_index =
        |kind| columns.iter().rfind(|column| column.kind == kind).map(|column| column.index);
    let last_table_start =
        find_last_index(ColumnKind::Name).min(find_last_index(ColumnKind::Amount));

    let mut tables = Vec::new();
    let mut table = Table::new(0);
    for column in columns {
        let repeats_first_column = table.columns.first().is_some_and(|first| {
            first.kind == column.kind
                && (first.kind != ColumnKind::Unrecognized || first.label == column.label)
        });
        if repeats_first_column
            && table.has_required_columns()
            && Some(column.index) <= last_table_start
        {
            table.column_range.end = column.index;
            tables.push(std::mem::replace(&mut table, Table::new(column.index)));
        }
        table.add_column(column);
    }
    tables.push(table);
    tables
}

fn parse_column(cell: &Cell) -> Column<'_> {
    let label = &cell.text;
    Column {
        index: cell.column_index,
        label,
        kind: classify_label(label),
        hints: Hints::from_text(label),
    }
}

fn classify_label(label: &str) -> ColumnKind {
    let before_brackets = label.split(['(', '（', '[', '［']).find(|part| !part.is_empty());
    match COLUMN_KINDS.find_value(before_brackets.unwrap_or_default()) {
        Some(ColumnKind::Amount) if has_foreign_currency(label) => ColumnKind::Unrecognized,
        kind => kind.unwrap_or(ColumnKind::Unrecognized),
    }
}

fn has_foreign_currency(label: &str) -> bool {
    let label = label.to_lowercase();
    FOREIGN_CURRENCY_MARKS.iter().any(|mark| label.contains(mark))
}
