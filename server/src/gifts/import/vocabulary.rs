//! The Korean and English words that ledgers use. Patterns apply to the output of `normalize_word`.

use std::sync::LazyLock;

use regex::RegexSet;
use unicode_normalization::UnicodeNormalization;

use super::header::ColumnKind;
use crate::gifts::{GiftDirection, GiftMethod};
use crate::values::Category;

/// Maps a text to the value of the first pattern that matches all of it.
pub struct Vocabulary<T> {
    patterns: RegexSet,
    values: Vec<T>,
}

impl<T: Copy> Vocabulary<T> {
    fn new(entries: &[(T, &str)]) -> Self {
        let patterns = entries.iter().map(|(_, pattern)| format!("(?x)^(?:{pattern})$"));
        Self {
            patterns: RegexSet::new(patterns).expect("the vocabulary patterns are valid"),
            values: entries.iter().map(|(value, _)| *value).collect(),
        }
    }

    pub fn find_value(&self, text: &str) -> Option<T> {
        self.patterns.matches(&normalize_word(text)).iter().next().map(|index| self.values[index])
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

pub static COLUMN_KINDS: LazyLock<Vocabulary<ColumnKind>> = LazyLock::new(|| {
    use ColumnKind::*;
    Vocabulary::new(&[
        (
            Name,
            "(하객|조문객|상대방?)?(이름|성명|성함) | (하객|조문객|대상자|입금자)명? | 상대방? | 대상
             | (보낸|보내신|받는|받은|낸|준|주신)(사람|분|이)
             | (full|guest|counterpart|person)?name | guest | person | counterpart | giver | recipient",
        ),
        (
            Amount,
            "(받은|보낸|낸|준|입금|출금|수입|지출)?
             (금액|액수|돈|(축의|조의|부의|부조|축하|경조)금(액|금액)?|경조사?비)(원|천원|만원)?
             | (입금|출금|수입|지출)액 | 수입 | 지출
             | (gift|received|given)?amount(received|given)?(krw|won)? | krw | won",
        ),
        (
            Date,
            "(행사|경조사|거래|받은|보낸|입금|지출)?(날짜|일자|일시) | (행사|거래|입금|지급|접수)일
             | [년연]월일 | (gift|event)?date",
        ),
        (Direction, "방향 | 입출금?(구분)? | 수입지출(구분)? | 받음보냄 | 보냄받음 | direction | inout"),
        (Category, "(경조사|경조|행사)(구분|종류|유형)? | 카테고리 | category | occasion | eventtype"),
        (Classification, "구분 | 분류 | 종류 | 유형 | 항목 | type | kind"),
        (EventTitle, "(행사|경조사)(명|이름|내용) | event(title|name)?"),
        (Method, "(전달|지급|결제|입금|수령|접수)?(방법|방식|수단) | (payment)?method | payment"),
        (
            Affiliation,
            "소속 | 관계 | 소속관계 | 관계소속 | 회사명? | 직장 | 그룹
             | affiliation | relation(ship)? | company | organi[sz]ation | group",
        ),
        (BusinessExpense, "업무(관련|용|경비)(여부)? | (is)?business(expense)?"),
        (EnvelopeNumber, "(봉투|접수)(번호)? | [순연]번 | 번호 | no | envelope(number|no)?"),
        (MealTicketCount, "식권(수|수량|매수|개수)? | mealtickets?(count)?"),
        (Note, "메모 | 비고 | 참고 | 특이사항 | notes? | memo | remarks? | comments?"),
    ])
});

pub static DIRECTIONS: LazyLock<Vocabulary<GiftDirection>> = LazyLock::new(|| {
    Vocabulary::new(&[
        (
            GiftDirection::Received,
            "받음 | 받았음 | 받기 | 받은(돈|것)? | 들어온돈 | 수입 | 입금 | 수령 | received? | in | income",
        ),
        (
            GiftDirection::Given,
            "보냄 | 보냈음 | 보내기 | 줌 | 냄 | (보낸|낸|준|나간)(돈|것)? | 지출 | 출금 | 지급
             | given? | gave | sent | paid | out | expense",
        ),
    ])
});

/// The direction that a sheet name, title or column label implies. `None` where the text mentions
/// both, or describes the other party ("보낸 분", "given by") or something other than gift money.
pub static IMPLIED_DIRECTIONS: LazyLock<Vocabulary<Option<GiftDirection>>> = LazyLock::new(|| {
    let received = "(받[은음고]|수입|입금|들어온|received|income)";
    let given = "([낸냄]|보내고|주고|준돈|지출|출금|나간|given|^sent|giftssent|expense)";
    Vocabulary::new(&[
        (None, &format!(".*({received}.*({given}|sent) | {given}.*{received}).*")),
        (
            None,
            ".*((받은|낸)(분|사람|이) | 주신 | 입출금 | 답례 | 화환 | 비용 | (given|sent|received)(by|tous|tome)).*",
        ),
        (Some(GiftDirection::Received), &format!(".*{received}.*")),
        (Some(GiftDirection::Given), &format!(".*{given}.*")),
    ])
});

pub static METHODS: LazyLock<Vocabulary<GiftMethod>> = LazyLock::new(|| {
    Vocabulary::new(&[
        (GiftMethod::Cash, "현금 | 현찰 | (현금)?봉투 | cash | envelope"),
        (
            GiftMethod::Transfer,
            "계좌 | (계좌|무통장|온라인)?(이체|송금|입금) | (카카오|네이버)페이 | 카톡(송금)? | 토스
             | (bank|wire)?transfer | bank | wire",
        ),
        (GiftMethod::Other, "기타 | other"),
    ])
});

/// The category that a text mentions, such as `Birthday` for "하늘이 돌잔치".
pub static CATEGORIES: LazyLock<Vocabulary<Category>> = LazyLock::new(|| {
    Vocabulary::new(&[
        (
            Category::Funeral,
            ".*(장례|부고|조의|부의금|조문|별세|상가|초상|(친|부|모|장인|배우자|본인)상|funeral).* | 부의 | 조사",
        ),
        (Category::Wedding, ".*(결혼|혼인|혼례|혼사|화혼|웨딩|wedding|marriage).*"),
        (
            Category::Birthday,
            ".*(생일|생신|돌잔치|백일|환갑|회갑|칠순|고희|팔순|구순|birthday).* | .*돌",
        ),
        (Category::School, ".*(입학|졸업|학교기관|school|graduation).* | 학교(행사)?"),
        (Category::Meetup, ".*(모임|meetup).*"),
        (Category::Appointment, "약속 | appointment"),
        (Category::Other, "기타 | other"),
    ])
});

/// Texts that name a category and add nothing to it.
pub static CATEGORY_NAMES: LazyLock<Vocabulary<()>> = LazyLock::new(|| {
    Vocabulary::new(&[(
        (),
        "결혼식? | 장례식? | 생일돌? | 학교(기관)? | 모임 | 약속 | 기타
         | wedding | funeral | birthday | school | meetup | appointment | other",
    )])
});

pub static BOOLEANS: LazyLock<Vocabulary<bool>> = LazyLock::new(|| {
    Vocabulary::new(&[
        (true, "예 | 네 | 업무 | o | v | y | yes | true | 1"),
        (false, "아니[오요] | 개인 | x | n | no | false | 0"),
    ])
});

pub static TOTAL_LABELS: LazyLock<Vocabulary<()>> = LazyLock::new(|| {
    Vocabulary::new(&[(
        (),
        "(.*(합계|총계|총합|총액|소계|누계)(금액)? | 총금액 | 계 | 합 | 총 | (grand|sub)?totals? | sum)
         ([0-9]+[명건]?)?",
    )])
});

/// A number of people, which a total row can have in its name column.
pub static HEADCOUNTS: LazyLock<Vocabulary<()>> =
    LazyLock::new(|| Vocabulary::new(&[((), "[0-9]+[명건]?")]));

/// A cell that holds only a unit, in KRW.
pub static UNITS: LazyLock<Vocabulary<u32>> = LazyLock::new(|| {
    Vocabulary::new(&[
        (10_000, "(단위|unit|in)?(1?만원?|10000(원|krw|won))(단위)?"),
        (1_000, "(단위|unit|in)?(1?천원?|1000(원|krw|won)|thousands?(krw|won)?)(단위)?"),
        (1, "(단위|unit|in)?(원|krw|won)"),
    ])
});

/// A unit that a title declares, as in "축의금 명단 (단위: 만원)", or that ends a column label.
pub static DECLARED_UNITS: LazyLock<Vocabulary<u32>> = LazyLock::new(|| {
    Vocabulary::new(&[
        (
            10_000,
            ".*(단위1?만|만원단위).* | .*([액금돈비수입출단역록부]만원?|(amount|unit|in|액)10000(원|krw|won)?)",
        ),
        (
            1_000,
            ".*(단위1?천|천원단위|thousand).* | .*([액금돈비수입출단역록부]천원?|(amount|unit|in|액)1000(원|krw|won)?)",
        ),
        (1, ".*단위원.* | .*([액금돈비수입출]원|krw|won)"),
    ])
});

/// Whether `text` means "the same as the row above".
pub fn is_ditto_mark(text: &str) -> bool {
    ["〃", "\"", "”", "상동"].contains(&text)
}

/// Whether `text` stands for an empty cell.
pub fn is_placeholder(text: &str) -> bool {
    ["-", "–", "—", "－"].contains(&text)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_direction(text: &str) -> Option<GiftDirection> {
        IMPLIED_DIRECTIONS.find_value(text).flatten()
    }

    #[test]
    fn title_with_one_direction_implies_it() {
        assert_eq!(find_direction("2024 받은 축의금"), Some(GiftDirection::Received));
        assert_eq!(find_direction("내가 낸 돈"), Some(GiftDirection::Given));
    }

    #[test]
    fn title_with_both_directions_implies_none() {
        for title in ["주고받은 돈", "받은/보낸 돈", "수입·지출", "입출금", "Sent and received"]
        {
            assert_eq!(find_direction(title), None, "{title}");
        }
    }

    #[test]
    fn title_about_the_other_party_implies_none() {
        for title in ["축의금 낸 사람", "보낸 분 명단", "Given by guests", "Presents"] {
            assert_eq!(find_direction(title), None, "{title}");
        }
    }

    #[test]
    fn amount_in_a_title_declares_no_unit() {
        assert_eq!(DECLARED_UNITS.find_value("총 금액 350만원"), None);
    }
}
