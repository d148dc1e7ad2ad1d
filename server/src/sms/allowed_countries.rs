use std::str::FromStr;

use phonenumber::country;
use phonenumber::metadata::{DATABASE, Descriptor, Metadata};

use crate::values::PhoneNumber;

/// The countries that the server sends SMS to: comma-separated ISO 3166 codes, or `*` for all.
pub struct AllowedCountries(Vec<MobileRange>);

/// The mobile numbers of one country. Matching them directly avoids parsing each stored number.
struct MobileRange {
    /// The calling code, such as `+82`.
    prefix: String,
    national_numbers: &'static Descriptor,
}

impl AllowedCountries {
    fn from_predicate(is_allowed: impl Fn(country::Id) -> bool) -> Self {
        let countries = DATABASE.iter().filter(|region| region.id().parse().is_ok_and(&is_allowed));
        Self(countries.filter_map(MobileRange::from_metadata).collect())
    }

    /// Whether `phone_number` is a mobile number in an allowed country.
    pub fn allows_number(&self, phone_number: &PhoneNumber) -> bool {
        self.0.iter().any(|range| range.contains(phone_number))
    }
}

impl MobileRange {
    fn from_metadata(country: &'static Metadata) -> Option<Self> {
        let prefix = format!("+{}", country.country_code());
        Some(Self { prefix, national_numbers: country.descriptors().mobile()? })
    }

    fn contains(&self, phone_number: &PhoneNumber) -> bool {
        let national_number = phone_number.as_str().strip_prefix(&self.prefix);
        national_number.is_some_and(|number| self.national_numbers.is_match(number))
    }
}

impl Default for AllowedCountries {
    fn default() -> Self {
        Self::from_predicate(|country| country == country::KR)
    }
}

impl FromStr for AllowedCountries {
    type Err = String;

    fn from_str(input: &str) -> Result<Self, String> {
        if input.trim() == "*" {
            return Ok(Self::from_predicate(|_| true));
        }
        let parse_country = |code: &str| {
            let code = code.trim().to_uppercase();
            code.parse().map_err(|_| format!("{code:?} is not an ISO 3166 country code"))
        };
        let countries: Vec<_> = input.split(',').map(parse_country).collect::<Result<_, _>>()?;
        Ok(Self::from_predicate(|country| countries.contains(&country)))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_allowed(countries: &str, input: &str) -> bool {
        let countries: AllowedCountries = countries.parse().unwrap();
        countries.allows_number(&PhoneNumber::parse(input).unwrap())
    }

    #[test]
    fn every_korean_010_range_is_allowed() {
        for input in ["010-1234-5678", "010-5550-0142", "010-5912-3456", "010-9999-0000"] {
            assert!(is_allowed("KR", input), "{input}");
        }
    }

    #[test]
    fn number_that_is_not_mobile_is_refused() {
        for input in ["02-345-6789", "070-1234-5678", "1588-1234", "+1 900 234 5678"] {
            assert!(!is_allowed("*", input), "{input}");
        }
    }

    #[test]
    fn countries_with_the_same_calling_code_are_distinguished() {
        let toronto_number = "+1 416 234 5678";

        assert!(is_allowed("CA", toronto_number));
        assert!(!is_allowed("US", toronto_number));
    }
}
