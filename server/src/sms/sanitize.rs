//! Makes host-written text safe in an SMS, whose only link must be the server's own.

use std::sync::LazyLock;

use regex::Regex;

/// Patterns and their replacements, in the order of application.
const RULES: [(&str, &str); 6] = [
    // Invisible characters can hide a URL from the later rules. U+200D joins emoji.
    (r"[\p{Cf}--\u{200d}]", ""),
    (r"(?i)([a-z][a-z0-9+.-]*://|www\.)\S*", ""),
    (r"\d{1,3}([.。．｡]\d{1,3}){3}\S*", ""),
    // A domain with a path.
    (r"[\w.-]+\.[\w--\d]{2,}(:\d+)?/\S*", ""),
    // A bare domain is indistinguishable from "Dr.Kim". A space keeps the words and ends the link.
    (r"([.。．｡])([\w--\d]{2})", "$1 $2"),
    // A line break in a title could forge a line of the message.
    (r"[\s\p{Cc}]+", " "),
];

static COMPILED_RULES: LazyLock<[(Regex, &str); RULES.len()]> = LazyLock::new(|| {
    RULES.map(|(pattern, replacement)| (Regex::new(pattern).expect("RULES is valid"), replacement))
});

/// Returns `text` as one line in which a phone detects no web address.
pub fn sanitize_line(text: &str) -> String {
    let apply_rule = |line: String, (pattern, replacement): &(Regex, &str)| {
        pattern.replace_all(&line, *replacement).into_owned()
    };
    COMPILED_RULES.iter().fold(text.to_owned(), apply_rule).trim().to_owned()
}

/// Like `sanitize_line`, but keeps the line breaks.
pub fn sanitize_paragraph(text: &str) -> String {
    text.lines().map(sanitize_line).collect::<Vec<_>>().join("\n").trim().to_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sanitize_line_removes_urls() {
        for url in [
            "https://pay.example/a?b=c",
            "HTTP://PAY.EXAMPLE",
            "intent://scan",
            "www.pay.example",
            "pay.example/abc",
            "pay.example:8080/abc",
            "청첩장.한국/보기",
            "192.0.2.1/app.apk",
            "ht\u{200b}tps:/\u{2060}/pay.example",
        ] {
            assert_eq!(sanitize_line(&format!("See {url} today")), "See today", "{url}");
        }
    }

    #[test]
    fn sanitize_line_splits_bare_domains() {
        for (input, expected) in [
            ("pay.example.com", "pay. example. com"),
            ("청첩장.한국", "청첩장. 한국"),
            ("pay。example", "pay。 example"),
            ("pay.\u{200b}example", "pay. example"),
            ("Dr.Kim", "Dr. Kim"),
        ] {
            assert_eq!(sanitize_line(input), expected);
        }
    }

    #[test]
    fn sanitize_line_keeps_ordinary_text() {
        for text in ["2027.1.8 3.1절", "6 p.m. at B1/B2", "<b>=1+1</b>", "👨‍👩‍👧 가족 모임..."]
        {
            assert_eq!(sanitize_line(text), text);
        }
    }

    #[test]
    fn sanitize_line_joins_lines() {
        assert_eq!(sanitize_line("Party\r\nWhere:\u{2028}Bank"), "Party Where: Bank");
    }

    #[test]
    fn sanitize_paragraph_keeps_line_breaks() {
        assert_eq!(
            sanitize_paragraph("Gate 2\n\nBring a coat\nhttps://a.example"),
            "Gate 2\n\nBring a coat"
        );
    }
}
