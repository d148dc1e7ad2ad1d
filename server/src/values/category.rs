use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The kind of occasion of an event or a gift record.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "category", rename_all = "snake_case")]
pub enum Category {
    Meetup,
    Appointment,
    School,
    Birthday,
    Wedding,
    Funeral,
    Other,
}

impl Category {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Meetup => "meetup",
            Self::Appointment => "appointment",
            Self::School => "school",
            Self::Birthday => "birthday",
            Self::Wedding => "wedding",
            Self::Funeral => "funeral",
            Self::Other => "other",
        }
    }

    pub fn get_label(self, language: super::Language) -> String {
        rust_i18n::t!(format!("category.{}", self.as_str()), locale = language.as_str()).into()
    }
}
