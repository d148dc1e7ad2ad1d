//! CSV downloads that open correctly in Korean Excel.

use std::borrow::Cow;

use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;
use chrono::{DateTime, Utc};

use crate::values::TimeZone;

/// Excel reads a CSV file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 11] = ['=', '+', '-', '@', '＝', '＋', '－', '＠', '\t', '\r', '\n'];
const ESCAPE_CHARACTER: char = '\'';

pub struct CsvExport(csv::Writer<Vec<u8>>);

impl Default for CsvExport {
    fn default() -> Self {
        let mut builder = csv::WriterBuilder::new();
        builder.flexible(true).terminator(csv::Terminator::CRLF);
        // Quoting every cell keeps a semicolon or tab from starting a new, unescaped cell.
        builder.quote_style(csv::QuoteStyle::NonNumeric);
        Self(builder.from_writer(BYTE_ORDER_MARK.into()))
    }
}

impl CsvExport {
    pub fn write_row(
        &mut self,
        cells: impl IntoIterator<Item = impl AsRef<str>>,
    ) -> anyhow::Result<()> {
        for cell in cells {
            self.0.write_field(escape_formula(cell.as_ref()).as_bytes())?;
        }
        Ok(self.0.write_record(None::<&[u8]>)?)
    }

    /// `file_name` is ASCII and contains no user input.
    pub fn into_response(self, file_name: &str) -> anyhow::Result<HttpResponse> {
        Ok(HttpResponse::Ok()
            .content_type("text/csv; charset=utf-8")
            .insert_header(ContentDisposition::attachment(file_name))
            .body(self.0.into_inner()?))
    }
}

/// Formats `time` as the wall time that Excel parses in every locale.
pub fn format_cell_time(time: DateTime<Utc>, time_zone: TimeZone) -> String {
    time.with_timezone(&time_zone.0).format("%Y-%m-%d %H:%M").to_string()
}

fn escape_formula(cell: &str) -> Cow<'_, str> {
    if needs_escape(cell) { format!("{ESCAPE_CHARACTER}{cell}").into() } else { cell.into() }
}

/// Reverses the formula escaping of an exported cell.
pub fn unescape_formula(cell: &str) -> &str {
    cell.strip_prefix(ESCAPE_CHARACTER).filter(|rest| needs_escape(rest)).unwrap_or(cell)
}

/// Text that already looks escaped is escaped again, which keeps the escaping reversible.
fn needs_escape(cell: &str) -> bool {
    cell.trim_start_matches(ESCAPE_CHARACTER).starts_with(FORMULA_PREFIXES)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escape_formula_prefixes_a_cell_that_a_spreadsheet_would_evaluate() {
        for cell in ["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", "＝1+1"] {
            assert_eq!(escape_formula(cell), format!("'{cell}"));
        }
    }

    #[test]
    fn unescape_formula_reverses_escape_formula() {
        for cell in ["=1+1", "'=1+1", "'quoted'", "김민수", ""] {
            assert_eq!(unescape_formula(&escape_formula(cell)), cell);
        }
    }
}
