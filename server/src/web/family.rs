//! Arranges family members and gift accounts as a Korean invitation lists them.

use super::page::PageContext;
use crate::occasions::{FamilyMember, GiftAccount};
use crate::values::{Language, WeddingSide};

const SIDE_WORDS: [&str; 4] = ["신랑", "신부", "groom", "bride"];
const SIDES: [Option<WeddingSide>; 3] = [Some(WeddingSide::Groom), Some(WeddingSide::Bride), None];

// A relation is free text, such as "아버지", "신랑 아버지" or "Groom's father".
// It must be one of these words, optionally after the side.
const PARENT_WORDS: [&str; 6] = ["아버지", "어머니", "부친", "모친", "father", "mother"];
const CHILD_WORDS: [&str; 8] = ["신랑", "신부", "아들", "딸", "groom", "bride", "son", "daughter"];
const BIRTH_ORDER_WORDS: [&str; 6] = ["장남", "차남", "삼남", "장녀", "차녀", "삼녀"];

pub struct FamilyLine<'a> {
    pub introduction: String,
    pub name: &'a str,
}

pub struct AccountGroup<'a> {
    pub title_key: &'static str,
    pub accounts: Vec<&'a GiftAccount>,
}

/// Returns a line per member, except that a side's parents and their child share one.
pub fn list_family_lines<'a>(
    members: &'a [FamilyMember],
    page: &PageContext,
) -> Vec<FamilyLine<'a>> {
    let mut lines = Vec::new();
    for side in SIDES {
        let mut side_members: Vec<_> =
            members.iter().filter(|member| member.side == side).collect();
        lines.extend(side.and_then(|side| extract_lineage(&mut side_members, side, page)));
        lines.extend(side_members.into_iter().map(|member| FamilyLine {
            introduction: format_relation(member, page),
            name: &member.name,
        }));
    }
    lines
}

/// Returns the relation, preceded by the wedding side unless the relation already names it.
pub fn format_relation(member: &FamilyMember, page: &PageContext) -> String {
    match member.side.filter(|_| !contains_side(&member.relation)) {
        Some(side) => format!("{} {}", page.get_text(get_side_key(side)), member.relation.as_str()),
        None => member.relation.to_string(),
    }
}

pub fn group_accounts(accounts: &[GiftAccount]) -> Vec<AccountGroup<'_>> {
    let build_group = |side: Option<WeddingSide>| AccountGroup {
        title_key: side.map_or("web.accounts.show", get_side_key),
        accounts: accounts.iter().filter(|account| account.side == side).collect(),
    };
    SIDES.into_iter().map(build_group).filter(|group| !group.accounts.is_empty()).collect()
}

/// Moves the parents and their child out of `members` into a line: "박성수 · 최은주의 차남 도윤".
fn extract_lineage<'a>(
    members: &mut Vec<&'a FamilyMember>,
    side: WeddingSide,
    page: &PageContext,
) -> Option<FamilyLine<'a>> {
    if !members.iter().any(|member| has_relation(member, &PARENT_WORDS)) {
        return None;
    }
    // A "장남" beside a "신랑" is the groom's brother.
    let find_index = |words| members.iter().position(|member| has_relation(member, words));
    let child_index = find_index(&CHILD_WORDS[..]).or_else(|| find_index(&BIRTH_ORDER_WORDS))?;
    let child = members.remove(child_index);
    let parents = members.extract_if(.., |member| has_relation(member, &PARENT_WORDS));
    let parent_names: Vec<_> = parents.map(|parent| parent.name.as_str()).collect();

    let relation = match side {
        _ if page.language == Language::Ko && has_relation(child, &BIRTH_ORDER_WORDS) => {
            child.relation.as_str().into()
        }
        WeddingSide::Groom => page.get_text("web.family.son"),
        WeddingSide::Bride => page.get_text("web.family.daughter"),
    };
    let separator = page.get_text("web.family.separator");
    let possessive = page.format_text("web.family.possessive", parent_names.join(&separator));
    Some(FamilyLine { introduction: format!("{possessive} {relation}"), name: &child.name })
}

fn has_relation(member: &FamilyMember, words: &[&str]) -> bool {
    let (prefix, last_word) = member.relation.rsplit_once(' ').unwrap_or(("", &member.relation));
    prefix.split_whitespace().all(|word| contains_side(word) || word == "측")
        && words.iter().any(|word| word.eq_ignore_ascii_case(last_word))
}

fn contains_side(text: &str) -> bool {
    let text = text.to_lowercase();
    SIDE_WORDS.iter().any(|word| text.contains(word))
}

fn get_side_key(side: WeddingSide) -> &'static str {
    match side {
        WeddingSide::Groom => "web.field.side.groom",
        WeddingSide::Bride => "web.field.side.bride",
    }
}
