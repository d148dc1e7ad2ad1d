use std::borrow::Cow;
use std::sync::LazyLock;

use regex::Regex;

static INDOOR_SUFFIX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)[\s,]+((지하\s?|B)?\d+\s?(층|호실)|\d+(st|nd|rd|th) floor).*$")
        .expect("the pattern is valid")
});

/// Returns `place` up to its floor or room, because a map lists the building.
pub fn build_map_query(place: &str) -> Cow<'_, str> {
    INDOOR_SUFFIX.replace(place, "")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn floor_and_room_are_removed() {
        assert_eq!(build_map_query("한빛병원 장례식장 지하 1층 특2호실"), "한빛병원 장례식장");
    }

    #[test]
    fn street_and_exit_numbers_are_kept() {
        let place = "테헤란로 123, 2호선 역삼역 4번 출구";

        assert_eq!(build_map_query(place), place);
    }
}
