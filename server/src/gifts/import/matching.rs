//! Matches cell text against patterns, whatever its case, width and punctuation.

use regex::RegexSet;
use unicode_normalization::UnicodeNormalization;

/// Maps a text to the value of the first pattern that matches all of it.
pub struct Vocabulary<T> {
    patterns: RegexSet,
    values: Vec<T>,
    normalize_text: fn(&str) -> String,
}

impl<T: Copy> Vocabulary<T> {
    /// The patterns apply to the output of `normalize_word`.
    pub fn for_words(entries: &[(T, &str)]) -> Self {
        let patterns = entries.iter().map(|(_, pattern)| format!("(?x)^(?:{pattern})$"));
        Self {
            patterns: RegexSet::new(patterns).expect("the vocabulary patterns are valid"),
            values: entries.iter().map(|(value, _)| *value).collect(),
            normalize_text: normalize_word,
        }
    }

    /// The patterns apply to the output of `normalize_phrase`, so 지출 does not match "민지 출산".
    pub fn for_phrases(entries: &[(T, &str)]) -> Self {
        Self { normalize_text: normalize_phrase, ..Self::for_words(entries) }
    }

    pub fn find_value(&self, text: &str) -> Option<T> {
        let matches = self.patterns.matches(&(self.normalize_text)(text));
        matches.iter().next().map(|index| self.values[index])
    }

    pub fn contains(&self, text: &str) -> bool {
        self.find_value(text).is_some()
    }
}

/// Keeps only letters and digits, in lowercase and half width.
fn normalize_word(text: &str) -> String {
    text.nfkc()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

/// Like `normalize_word`, with one space between words.
fn normalize_phrase(text: &str) -> String {
    let text: String = text.nfkc().flat_map(char::to_lowercase).collect();
    let is_punctuation =
        |character: char| !character.is_alphanumeric() && !character.is_whitespace();
    text.split(is_punctuation).flat_map(split_words).collect::<Vec<_>>().join(" ")
}

/// Spaced-out letters ("지 출") form one word.
fn split_words(text: &str) -> Vec<String> {
    let tokens: Vec<_> = text.split_whitespace().collect();
    let is_letter = |token: &str| token.chars().count() == 1;
    tokens.chunk_by(|left, right| is_letter(left) && is_letter(right)).map(<[_]>::concat).collect()
}
