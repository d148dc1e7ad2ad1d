//! Amounts as people write them: `100,000원`, `₩100,000`, `10만`, `5만5천`, `금 오만원정`.

use std::sync::LazyLock;

use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use super::models::RowErrorReason::{self, AmbiguousAmount, AmountOutOfRange, InvalidAmount};
use crate::gifts::models::MAX_AMOUNT_KRW;

/// Nobody gives less than this, so a smaller bare number probably counts units of 10,000 KRW.
const MIN_PLAUSIBLE_AMOUNT_KRW: f64 = 1_000.0;
const KOREAN_DIGITS: &str = "영일이삼사오육칠팔구";

static AMOUNT_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    // CP949 encodes the won sign as the byte of a backslash.
    let pattern = r"(?ix) ^ (?<sign> [-+−] )? \s* (?<prefix> [₩\\] | krw | 일?금 )? \s*
        (?<number> .+? ) \s* (?<suffix> 원\s*정? | ₩ | krw | won )? $";
    Regex::new(pattern).expect("AMOUNT_PATTERN is valid")
});

static TOKEN_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:[0-9]{1,3}(?:[,' ][0-9]{3})+|[0-9]+)(?:\.[0-9]+)?(?:[eE]\+[0-9]+)?|\S")
        .expect("TOKEN_PATTERN is valid")
});

/// `100.000` is 100 or 100,000, and `1만5` is 10,005 or 15,000.
static AMBIGUOUS_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^[1-9][0-9]{0,2}(\.[0-9]{3})+$|만\s*[1-9일이삼사오육칠팔구]$")
        .expect("AMBIGUOUS_PATTERN is valid")
});

#[derive(Debug, PartialEq)]
pub struct Amount {
    pub krw: i32,
    pub is_unit_ambiguous: bool,
}

/// `column_unit_krw` multiplies only a bare number: `10만` is 100,000 KRW in any column.
pub fn parse_amount(text: &str, column_unit_krw: Option<u32>) -> Result<Amount, RowErrorReason> {
    let text: String = text.nfkc().collect();
    let parts = AMOUNT_PATTERN.captures(&text).ok_or(InvalidAmount)?;
    let number = &parts["number"];
    if AMBIGUOUS_PATTERN.is_match(number) {
        return Err(AmbiguousAmount);
    }
    let has_currency = parts.name("prefix").or(parts.name("suffix")).is_some();
    let has_unit = has_currency || number.contains(['천', '만', '억']);
    let unit_krw = if has_unit { Some(1) } else { column_unit_krw };
    let krw = parse_number(number).ok_or(InvalidAmount)? * f64::from(unit_krw.unwrap_or(1));

    let is_negative = parts.name("sign").is_some_and(|sign| sign.as_str() != "+");
    if is_negative || !(1.0..=f64::from(MAX_AMOUNT_KRW)).contains(&krw) {
        return Err(AmountOutOfRange);
    }
    // The tolerance absorbs binary rounding, as in 1.1 × 10,000.
    if (krw - krw.round()).abs() > 1e-6 {
        return Err(InvalidAmount);
    }
    let is_unit_ambiguous = unit_krw.is_none() && krw < MIN_PLAUSIBLE_AMOUNT_KRW;
    Ok(Amount { krw: krw.round() as i32, is_unit_ambiguous })
}

/// Parses Arabic digits, Sino-Korean numerals, or a mix of both.
fn parse_number(text: &str) -> Option<f64> {
    const MULTIPLIERS: [(&str, f64); 5] =
        [("억", 1e8), ("만", 1e4), ("천", 1e3), ("백", 1e2), ("십", 1e1)];
    let tokens: Vec<&str> = TOKEN_PATTERN.find_iter(text).map(|token| token.as_str()).collect();
    evaluate_tokens(&tokens, &MULTIPLIERS)
}

/// Splits at the largest multiplier: the value is `factor × multiplier + remainder`.
fn evaluate_tokens(tokens: &[&str], multipliers: &[(&str, f64)]) -> Option<f64> {
    let Some(((symbol, multiplier), smaller_multipliers)) = multipliers.split_first() else {
        return parse_digits(tokens);
    };
    let Some(index) = tokens.iter().position(|token| token == symbol) else {
        return evaluate_tokens(tokens, smaller_multipliers);
    };
    let factor = match &tokens[..index] {
        [] => 1.0,
        factor_tokens => evaluate_tokens(factor_tokens, smaller_multipliers)?,
    };
    let remainder = evaluate_tokens(&tokens[index + 1..], smaller_multipliers)?;
    (remainder < *multiplier).then_some(factor * multiplier + remainder)
}

fn parse_digits(tokens: &[&str]) -> Option<f64> {
    match tokens {
        [] => Some(0.0),
        [token] if token.starts_with(|character: char| character.is_ascii_digit()) => {
            token.replace([',', '\'', ' '], "").parse().ok()
        }
        [token] => KOREAN_DIGITS
            .chars()
            .position(|digit| token.starts_with(digit))
            .map(|value| value as f64),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_krw(text: &str, column_unit_krw: Option<u32>) -> Result<i32, RowErrorReason> {
        parse_amount(text, column_unit_krw).map(|amount| amount.krw)
    }

    #[test]
    fn parse_amount_reads_digits_with_separators_and_currency_marks() {
        let texts = [
            "100000",
            "100,000원",
            "₩100,000",
            "\\100,000",
            "￦１００，０００",
            "KRW 100 000",
            "100000.00",
            "1.00E+05",
            "+100,000",
        ];
        for text in texts {
            assert_eq!(parse_krw(text, None), Ok(100_000), "{text}");
        }
    }

    #[test]
    fn parse_amount_reads_korean_numerals() {
        for (text, expected) in [
            ("10만", 100_000),
            ("30만 원", 300_000),
            ("5만5천", 55_000),
            ("5만 5,000원", 55_000),
            ("1.1만", 11_000),
            ("만원", 10_000),
            ("오만원", 50_000),
            ("십오만 원", 150_000),
            ("일금 일백이십만원정", 1_200_000),
            ("1억", 100_000_000),
        ] {
            assert_eq!(parse_krw(text, None), Ok(expected), "{text}");
        }
    }

    #[test]
    fn column_unit_multiplies_only_a_bare_number() {
        for text in ["10", "10만", "100,000원"] {
            assert_eq!(parse_krw(text, Some(10_000)), Ok(100_000), "{text}");
        }
    }

    #[test]
    fn only_a_small_number_without_any_unit_has_an_ambiguous_unit() {
        let is_ambiguous = |text, unit| parse_amount(text, unit).unwrap().is_unit_ambiguous;

        assert!(is_ambiguous("10", None));
        assert!(!is_ambiguous("10원", None));
        assert!(!is_ambiguous("10", Some(1)));
        assert!(!is_ambiguous("1000", None));
    }

    #[test]
    fn parse_amount_rejects_text_that_is_not_one_whole_number() {
        for text in [
            "미정",
            "화환",
            "10만+화환",
            "5만 10만",
            "10 5",
            "1,5",
            "10,0000",
            "1000.5",
            "$100",
            "NaN",
            "원",
        ] {
            assert_eq!(parse_krw(text, None), Err(InvalidAmount), "{text}");
        }
    }

    #[test]
    fn parse_amount_rejects_text_with_two_interpretations() {
        for text in ["100.000", "1만5"] {
            assert_eq!(parse_krw(text, None), Err(AmbiguousAmount), "{text}");
        }
    }

    #[test]
    fn parse_amount_rejects_values_outside_the_range() {
        for text in ["0", "-50,000", "100,000,001"] {
            assert_eq!(parse_krw(text, None), Err(AmountOutOfRange), "{text}");
        }
    }
}
