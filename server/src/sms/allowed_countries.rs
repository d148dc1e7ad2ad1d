use std::str::FromStr;

use phonenumber::country;

use crate::values::PhoneNumber;

/// The countries that the server sends SMS to: comma-separated ISO 3166 codes, or `*` for all.
pub enum AllowedCountries {
    All,
    Only(Vec<country::Id>),
}

impl AllowedCountries {
    /// Whether `phone_number` is a mobile number in an allowed country.
    pub fn allows_number(&self, phone_number: &PhoneNumber) -> bool {
        phone_number.get_mobile_country().is_some_and(|country| match self {
            Self::All => true,
            Self::Only(countries) => countries.contains(&country),
        })
    }
}

impl Default for AllowedCountries {
    fn default() -> Self {
        Self::Only(vec![country::KR])
    }
}

impl FromStr for AllowedCountries {
    type Err = String;

    fn from_str(input: &str) -> Result<Self, String> {
        if input.trim() == "*" {
            return Ok(Self::All);
        }
        let parse_country = |code: &str| {
            let code = code.trim().to_uppercase();
            code.parse().map_err(|_| format!("{code:?} is not an ISO 3166 country code"))
        };
        input.split(',').map(parse_country).collect::<Result<_, _>>().map(Self::Only)
    }
}
