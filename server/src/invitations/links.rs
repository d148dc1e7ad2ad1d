//! The tokens in invitation links and share links.

use rand::distr::{Alphanumeric, SampleString};
use sqlx::PgExecutor;

use crate::config::Config;
use crate::values::{EventId, InvitationId, PhoneHash, UserId};

/// 131 random bits. A token has no `-` or `_`, which messaging apps cut from the end of a link.
const TOKEN_LENGTH: usize = 22;

pub struct EventLink {
    pub event_id: EventId,
    pub host_id: UserId,
    /// `None` for a share link.
    pub invitation: Option<LinkedInvitation>,
}

#[derive(Clone, Copy)]
pub struct LinkedInvitation {
    pub id: InvitationId,
    /// The hash of the number that the host invited.
    pub recipient_hash: PhoneHash,
    pub recipient_user_id: Option<UserId>,
    /// The hash of the number that `recipient_user_id` is verified with.
    pub member_phone_hash: Option<PhoneHash>,
}

impl LinkedInvitation {
    pub fn is_recipient(&self, phone_hash: PhoneHash) -> bool {
        phone_hash == self.recipient_hash || phone_hash == self.get_current_hash()
    }

    /// Returns the hash of the number that texts to the recipient go to.
    pub fn get_current_hash(&self) -> PhoneHash {
        self.member_phone_hash.unwrap_or(self.recipient_hash)
    }
}

pub fn generate_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), TOKEN_LENGTH)
}

pub fn is_well_formed_token(token: &str) -> bool {
    token.len() == TOKEN_LENGTH && token.bytes().all(|byte| byte.is_ascii_alphanumeric())
}

pub fn build_link_url(config: &Config, token: &str) -> String {
    config.build_public_url(&format!("/i/{token}"))
}

/// Returns `None` for an unknown or revoked token, a suspended host and a blocked recipient alike.
pub async fn resolve_link(db: impl PgExecutor<'_>, token: &str) -> sqlx::Result<Option<EventLink>> {
    if !is_well_formed_token(token) {
        return Ok(None);
    }
    let row = sqlx::query!(
        r#"SELECT link.event_id AS "event_id!", link.host_id AS "host_id!", link.invitation_id,
               link.recipient_hash, link.recipient_user_id, member.phone_hash
           FROM event_links link
           LEFT JOIN users member ON member.id = link.recipient_user_id
           WHERE link.token = $1"#,
        token,
    )
    .fetch_optional(db)
    .await?;
    Ok(row.map(|row| EventLink {
        event_id: row.event_id,
        host_id: row.host_id,
        invitation: row.invitation_id.zip(row.recipient_hash).map(|(id, recipient_hash)| {
            LinkedInvitation {
                id,
                recipient_hash,
                recipient_user_id: row.recipient_user_id,
                member_phone_hash: row.phone_hash,
            }
        }),
    }))
}
