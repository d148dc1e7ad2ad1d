//! Recovery codes: 100 random bits in Crockford's Base32, such as `7K2M-9QXD-04HT-WB8N-R5ZC`.

use sha2::{Digest, Sha256};
use unicode_normalization::UnicodeNormalization;

const ALPHABET: &[u8; 32] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_COUNT: usize = 5;
const GROUP_LENGTH: usize = 4;

pub fn generate_recovery_code() -> String {
    let generate_symbol = |_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]);
    let generate_group = |_| (0..GROUP_LENGTH).map(generate_symbol).collect::<String>();
    (0..GROUP_COUNT).map(generate_group).collect::<Vec<_>>().join("-")
}

/// Ignores case and separators, and reads the letters that resemble a digit as that digit.
pub fn hash_recovery_code(code: &str) -> [u8; 32] {
    let normalize_symbol = |symbol: char| match symbol.to_ascii_uppercase() {
        'O' => '0',
        'I' | 'L' => '1',
        symbol => symbol,
    };
    let symbols = code.nfkc().filter(char::is_ascii_alphanumeric).map(normalize_symbol);
    Sha256::digest(symbols.collect::<String>()).into()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn hash_is_equal_for_the_forms_that_people_type() {
        for input in ["7k2m 01xd", "7K2M–OIXD", "7K2M-olXD\n", "７Ｋ２Ｍ０１ＸＤ"] {
            assert_eq!(hash_recovery_code(input), hash_recovery_code("7K2M-01XD"), "{input}");
        }
    }
}
