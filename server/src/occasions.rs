//! The details of a family occasion: family members, gift accounts and the facts of a funeral.

use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use crate::values::{Category, PhoneNumber, Text, Timestamp, WeddingSide};

#[derive(Clone, Debug, Default, PartialEq, Deserialize, Serialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Occasion {
    #[serde(deserialize_with = "deserialize_stored_members")]
    pub family_members: Vec<FamilyMember>,
    pub gift_accounts: Vec<GiftAccount>,
    /// `Some` exactly when the category is funeral.
    pub funeral: Option<Funeral>,
}

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FamilyMember {
    #[schema(inline)]
    pub name: Text<1, 30>,
    #[schema(inline)]
    pub relation: Text<1, 20>,
    pub side: Option<WeddingSide>,
    pub phone_e164: Option<PhoneNumber>,
}

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftAccount {
    #[schema(inline)]
    pub holder_name: Text<1, 30>,
    #[schema(inline)]
    pub bank_name: Text<1, 30>,
    #[schema(inline)]
    pub account_number: Text<1, 40>,
    pub side: Option<WeddingSide>,
}

/// A fact that is null is undecided.
#[derive(Clone, Debug, Default, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Funeral {
    #[schema(inline)]
    pub deceased_name: Option<Text<0, 30>>,
    #[schema(inline)]
    pub room: Option<Text<0, 200>>,
    pub departure_at: Option<Timestamp>,
    #[schema(inline)]
    pub burial_site: Option<Text<0, 200>>,
}

/// A stored number was validated when it was saved. Parsing it on every read would slow each feed
/// page, and would fail once the numbering plan drops the number.
fn deserialize_stored_members<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<FamilyMember>, D::Error> {
    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct StoredMember {
        phone_e164: Option<String>,
        #[serde(flatten)]
        member: FamilyMember,
    }

    let members =
        Vec::deserialize(deserializer)?.into_iter().map(|stored: StoredMember| FamilyMember {
            phone_e164: stored.phone_e164.map(PhoneNumber::from_stored),
            ..stored.member
        });
    Ok(members.collect())
}

impl Occasion {
    /// Drops the details that `category` does not use, and treats a blank fact as undecided.
    pub fn normalize(mut self, category: Category) -> Self {
        if category != Category::Wedding {
            self.family_members.iter_mut().for_each(|member| member.side = None);
            self.gift_accounts.iter_mut().for_each(|account| account.side = None);
        }
        let funeral = self.funeral.unwrap_or_default();
        self.funeral = (category == Category::Funeral).then(|| Funeral {
            deceased_name: funeral.deceased_name.filter(|text| !text.is_empty()),
            room: funeral.room.filter(|text| !text.is_empty()),
            departure_at: funeral.departure_at,
            burial_site: funeral.burial_site.filter(|text| !text.is_empty()),
        });
        self
    }

    pub fn get_funeral_room(&self) -> Option<&str> {
        self.funeral.as_ref()?.room.as_deref()
    }

    /// Whether there are phone numbers or accounts, which an unverified member does not receive.
    pub fn has_sensitive_details(&self) -> bool {
        !self.gift_accounts.is_empty()
            || self.family_members.iter().any(|member| member.phone_e164.is_some())
    }

    pub fn remove_sensitive_details(&mut self) {
        self.gift_accounts.clear();
        self.family_members.iter_mut().for_each(|member| member.phone_e164 = None);
    }
}
