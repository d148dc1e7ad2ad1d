//! The format-independent form of a file, and the limits that bound its memory.

use std::fmt::Display;

use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_RECORD_ROW_COUNT: usize = 20_000;
/// The allowance for titles, headers and totals.
const MAX_OTHER_ROW_COUNT: usize = 1_000;
const MAX_ROW_CELL_COUNT: usize = 200;
const MAX_CELL_COUNT: usize = 500_000;
/// Longer than every field, so a truncated cell still fails as too long.
const MAX_CELL_LENGTH: usize = 1_000;
const MAX_TEXT_BYTES: usize = 16 * 1024 * 1024;

pub struct Sheet {
    pub name: Option<String>,
    /// A hidden sheet is often an old copy, which would duplicate records unnoticed.
    pub is_hidden: bool,
    pub rows: Vec<Row>,
}

/// A row with content. Empty rows and cells are not stored, so a distant cell costs nothing.
#[derive(Default)]
pub struct Row {
    pub number: u32,
    pub cells: Vec<Cell>,
    /// The columns whose cell continues a merged cell of an earlier row.
    pub merged_column_indexes: Vec<u32>,
    pub has_unclosed_quote: bool,
}

pub struct Cell {
    pub column_index: u32,
    pub text: String,
}

impl Row {
    pub fn new(number: u32) -> Self {
        Self { number, ..Self::default() }
    }

    pub fn get_text(&self, column_index: u32) -> Option<&str> {
        let cell = self.cells.iter().find(|cell| cell.column_index == column_index);
        cell.map(|cell| cell.text.as_str())
    }
}

/// Counts the content of all sheets of a file and fails at the first cell past a limit.
#[derive(Default)]
pub struct ContentBudget {
    row_count: usize,
    cell_count: usize,
    text_bytes: usize,
}

impl ContentBudget {
    pub fn add_cell(&mut self, row: &mut Row, column_index: u32, text: &str) -> ApiResult<()> {
        let text = text.trim_matches(is_invisible);
        if text.is_empty() {
            return Ok(());
        }
        self.row_count += usize::from(row.cells.is_empty());
        self.cell_count += 1;
        self.text_bytes += text.len();
        check_limit(
            self.row_count.saturating_sub(MAX_OTHER_ROW_COUNT),
            MAX_RECORD_ROW_COUNT,
            "rows",
        )?;
        check_limit(row.cells.len() + 1, MAX_ROW_CELL_COUNT, "cells in one row")?;
        check_limit(self.cell_count, MAX_CELL_COUNT, "cells")?;
        check_limit(self.text_bytes, MAX_TEXT_BYTES, "bytes of text")?;
        let text =
            text.nfc().filter(|character| *character != '\0').take(MAX_CELL_LENGTH).collect();
        row.cells.push(Cell { column_index, text });
        Ok(())
    }
}

fn is_invisible(character: char) -> bool {
    character.is_whitespace() || matches!(character, '\0' | '\u{200b}' | '\u{feff}')
}

pub fn check_limit(count: usize, max_count: usize, unit_name: &str) -> ApiResult<()> {
    if count <= max_count {
        return Ok(());
    }
    let problem = format!("exceeds the maximum of {max_count} {unit_name}");
    Err(ApiError::for_field(ErrorCode::ImportTooLarge, "file", problem))
}

pub fn to_unreadable_error(error: impl Display) -> ApiError {
    let problem = format!("is not a readable XLSX or CSV file: {error}");
    ApiError::for_field(ErrorCode::ImportFileUnreadable, "file", problem)
}
