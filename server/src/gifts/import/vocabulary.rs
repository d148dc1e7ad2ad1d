//! The Korean and English words that ledgers use.

use std::sync::LazyLock;

use super::header::ColumnKind;
use super::matching::Vocabulary;
use crate::gifts::{GiftDirection, GiftMethod};
use crate::values::Category;

pub static COLUMN_KINDS: LazyLock<Vocabulary<ColumnKind>> = LazyLock::new(|| {
    use ColumnKind::*;
    Vocabulary::for_words(&[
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
    Vocabulary::for_words(&[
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
    let given = r"([낸냄] | 보내고 | (^|\s|내가|돈)준\s?돈 | 지출 | 출금 | 나간
                   | given | ^sent | gifts\s?sent | expense)";
    Vocabulary::for_phrases(&[
        (None, &format!(r".*({received}.*({given}|sent) | ({given}|주고).*{received}).*")),
        (
            None,
            r".*((받은|낸)\s?(분|사람|이) | 주신 | 입\s?출금 | 답례 | 화환 | 비용
                 | (given|sent|received)\s?(by|to\s?us|to\s?me)).*",
        ),
        (Some(GiftDirection::Received), &format!(".*{received}.*")),
        (Some(GiftDirection::Given), &format!(".*{given}.*")),
    ])
});

pub static METHODS: LazyLock<Vocabulary<GiftMethod>> = LazyLock::new(|| {
    Vocabulary::for_words(&[
        (GiftMethod::Cash, "현금 | 현찰 | (현금)?봉투 | cash | envelope"),
        (
            GiftMethod::Transfer,
            "계좌 | (계좌|무통장|온라인)?(이체|송금|입금) | (카카오|네이버)페이 | 카톡(송금)? | 토스
             | (bank|wire)?transfer | bank | wire",
        ),
        (GiftMethod::Other, "기타 | other"),
    ])
});

/// The category that a text mentions, such as `Birthday` for "하늘이 돌잔치". `None` where it mentions
/// both a funeral and a celebration, as the mixed list "축의금·조의금" does.
pub static CATEGORIES: LazyLock<Vocabulary<Option<Category>>> = LazyLock::new(|| {
    let funeral = r"(장례 | [조부]의금 | 조문 | 별세 | 상[가갓]집 | (^|\s|친)(부고|조의) | 초상(집|\s|$)
                     | (친|부|모|장인|배우자|본인)(상|\s상(\s|$)) | funeral)";
    let wedding = "(결혼|혼인|혼례|혼사|화혼|웨딩|wedding|marriage)";
    let birthday = r"(생일|생신|돌\s?잔치|백일|환갑|회갑|칠순|고희|팔순|구순|birthday)";
    let celebration = format!("(축의|생일|돌잔치|{wedding})");
    Vocabulary::for_phrases(&[
        (None, &format!(".*({funeral}.*{celebration} | {celebration}.*{funeral}).*")),
        (Some(Category::Funeral), &format!(".*{funeral}.* | 부의 | 조사 | 상가")),
        (Some(Category::Wedding), &format!(".*{wedding}.*")),
        (Some(Category::Birthday), &format!(".*{birthday}.* | .*돌")),
        (Some(Category::School), r".*(입학|졸업|학교\s?기관|school|graduation).* | 학교(\s?행사)?"),
        (Some(Category::Meetup), r".*(모임|meet\s?up).*"),
        (Some(Category::Appointment), "약속 | appointment"),
        (Some(Category::Other), "기타 | other"),
    ])
});

/// Texts that name a category and add nothing to it.
pub static CATEGORY_NAMES: LazyLock<Vocabulary<()>> = LazyLock::new(|| {
    Vocabulary::for_words(&[(
        (),
        "결혼식? | 장례식? | 생일돌? | 학교(기관)? | 모임 | 약속 | 기타
         | wedding | funeral | birthday | school | meetup | appointment | other",
    )])
});

pub static BOOLEANS: LazyLock<Vocabulary<bool>> = LazyLock::new(|| {
    Vocabulary::for_words(&[
        (true, "예 | 네 | 업무 | o | v | y | yes | true | 1"),
        (false, "아니[오요] | 개인 | x | n | no | false | 0"),
    ])
});

pub static TOTAL_LABELS: LazyLock<Vocabulary<()>> = LazyLock::new(|| {
    Vocabulary::for_words(&[(
        (),
        "(.*(합계|총계|총합|총액|소계|누계)(금액)? | 총(축의|조의|부의|부조)?금액? | (.*측)?계 | 합 | 총
          | (grand|sub)?totals? | sum)
         ([0-9]+[명건]?)?",
    )])
});

/// The total labels that can also name a savings club (계).
pub static SAVINGS_CLUBS: LazyLock<Vocabulary<()>> =
    LazyLock::new(|| Vocabulary::for_words(&[((), "(.*측)?계[0-9]*")]));

/// A number of people, which a total row can have in its name column.
pub static HEADCOUNTS: LazyLock<Vocabulary<()>> =
    LazyLock::new(|| Vocabulary::for_words(&[((), "[0-9]+[명건]?")]));

/// A cell that holds only a unit, in KRW.
pub static UNITS: LazyLock<Vocabulary<u32>> = LazyLock::new(|| {
    Vocabulary::for_words(&[
        (10_000, "(단위|unit|in)?(1?만원?|10000(원|krw|won))(단위)?"),
        (1_000, "(단위|unit|in)?(1?천원?|1000(원|krw|won)|thousands?(krw|won)?)(단위)?"),
        (1, "(단위|unit|in)?(원|krw|won)"),
    ])
});

/// A unit that a title declares, as in "축의금 명단 (단위: 만원)", or that ends a column label.
/// 만 and 천 need 원 or a separator, because names such as 부천 end with them too.
pub static DECLARED_UNITS: LazyLock<Vocabulary<u32>> = LazyLock::new(|| {
    let build_pattern = |syllable: &str, digits: &str| {
        format!(
            r".*(단위\s?1?{syllable} | {syllable}\s?원\s?단위).*
              | .*[액금돈비수입출단역록부](\s{syllable} | \s?{syllable}원)
              | .*(amount|unit|in|액)\s?{digits}\s?(원|krw|won)?"
        )
    };
    Vocabulary::for_phrases(&[
        (10_000, &build_pattern("만", r"10\s?000")),
        (1_000, &build_pattern("천", r"1\s?000")),
        (1_000, ".*thousand.*"),
        (1, r".*단위\s?원.* | .*([액금돈비수입출]\s?원|krw|won)"),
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
    fn title_with_both_directions_in_one_letter_words_implies_none() {
        for title in ["받은 돈 / 준 돈", "받은 돈·준 돈", "받은 돈 준 돈", "준 돈, 받은 돈"]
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
    fn spaced_out_title_implies_its_direction() {
        assert_eq!(find_direction("지 출 내 역"), Some(GiftDirection::Given));
    }

    #[test]
    fn names_in_a_title_imply_no_direction() {
        for title in ["전주고 동창", "민지 출산 축하금", "철수 입학", "민준 돈"]
        {
            assert_eq!(find_direction(title), None, "{title}");
        }
    }

    #[test]
    fn names_in_a_title_do_not_make_it_a_funeral() {
        for title in
            ["영업부 고영희 결혼식", "상가 개업", "사대부고 동창", "조문희 결혼", "총무부 상훈"]
        {
            assert_ne!(CATEGORIES.find_value(title).flatten(), Some(Category::Funeral), "{title}");
        }
    }

    #[test]
    fn funeral_is_recognized_with_or_without_spaces() {
        for title in ["김부장 부친상", "부친 상", "모친부고", "부 고", "상갓집", "김고희 모친상"]
        {
            assert_eq!(CATEGORIES.find_value(title).flatten(), Some(Category::Funeral), "{title}");
        }
    }

    #[test]
    fn unit_is_declared_in_brackets_or_with_won() {
        for text in ["금액(만)", "금액만원", "명단 (만 원)", "단 위 : 만원", "Amount (10,000 KRW)"]
        {
            assert_eq!(DECLARED_UNITS.find_value(text), Some(10_000), "{text}");
        }
    }

    #[test]
    fn unit_in_brackets_is_declared_after_a_one_letter_word() {
        for text in ["금 액(천)", "받은 돈(천)"] {
            assert_eq!(DECLARED_UNITS.find_value(text), Some(1_000), "{text}");
        }
    }

    #[test]
    fn name_that_ends_like_a_unit_declares_none() {
        for text in ["부천", "금천", "현금만", "혼주 이수만"] {
            assert_eq!(DECLARED_UNITS.find_value(text), None, "{text}");
        }
    }

    #[test]
    fn amount_in_a_title_declares_no_unit() {
        assert_eq!(DECLARED_UNITS.find_value("총 금액 350만원"), None);
    }
}
