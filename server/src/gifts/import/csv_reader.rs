use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};

use super::header::is_header;
use super::sheet::{ContentBudget, Row, Sheet, check_limit, to_unreadable_error};
use crate::csv_export::unescape_formula;
use crate::error::ApiResult;

const DELIMITERS: [u8; 4] = *b",;\t|";
const HEADER_SEARCH_ROW_COUNT: usize = 100;
/// The width of an Excel sheet. Empty cells count toward no other limit.
const MAX_COLUMN_COUNT: usize = 16_384;

pub fn read_sheet(file: &[u8]) -> ApiResult<Sheet> {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(file, true);
    // Without the "kr" hint, a short CP949 file can be taken for GBK or Big5.
    let (text, ..) = detector.guess(Some(b"kr"), Utf8Detection::Allow).decode(file);
    let text = text.replace("\r\n", "\n").replace('\r', "\n");

    let rows = parse_rows(&text, find_delimiter(&text)).collect::<ApiResult<_>>()?;
    Ok(Sheet { name: None, is_hidden: false, rows })
}

/// Returns the delimiter that yields a header row. Counting would not do: amounts contain commas.
fn find_delimiter(text: &str) -> u8 {
    let yields_header = |delimiter: &u8| {
        let rows = parse_rows(text, *delimiter).take(HEADER_SEARCH_ROW_COUNT);
        rows.flatten().any(|row| is_header(&row))
    };
    DELIMITERS.into_iter().find(yields_header).unwrap_or(b',')
}

fn parse_rows(text: &str, delimiter: u8) -> impl Iterator<Item = ApiResult<Row>> {
    let mut builder = csv::ReaderBuilder::new();
    builder.delimiter(delimiter).has_headers(false).flexible(true);
    let mut parser = RowReader {
        source: text.as_bytes(),
        reader: builder.from_reader(text.as_bytes()),
        record: csv::StringRecord::new(),
        row_number: 0,
        budget: ContentBudget::default(),
    };
    std::iter::from_fn(move || parser.read_row().transpose())
}

struct RowReader<'a> {
    source: &'a [u8],
    reader: csv::Reader<&'a [u8]>,
    record: csv::StringRecord,
    row_number: u32,
    budget: ContentBudget,
}

impl RowReader<'_> {
    /// Returns the next row that has content.
    fn read_row(&mut self) -> ApiResult<Option<Row>> {
        loop {
            let start_offset = self.reader.position().byte() as usize;
            if !self.reader.read_record(&mut self.record).map_err(to_unreadable_error)? {
                return Ok(None);
            }
            check_limit(self.record.len(), MAX_COLUMN_COUNT, "columns")?;
            let source = &self.source[start_offset..self.reader.position().byte() as usize];
            // The parser skips empty lines, which a spreadsheet program numbers.
            self.row_number += 1 + source.iter().take_while(|byte| **byte == b'\n').count() as u32;

            let mut row = Row::new(self.row_number);
            for (column_index, text) in (0..).zip(&self.record) {
                self.budget.add_cell(&mut row, column_index, unescape_formula(text))?;
            }
            let quote_count = source.iter().filter(|byte| **byte == b'"').count();
            row.has_unclosed_quote = quote_count % 2 == 1 && source.trim_ascii().contains(&b'\n');
            if !row.cells.is_empty() {
                return Ok(Some(row));
            }
        }
    }
}
