use sqlx::PgConnection;

use super::list_host_viewer_ids;
use crate::error::ApiResult;
use crate::feed::delete_user_feed_entries;
use crate::limits::delete_usage;
use crate::live::LiveUpdate;
use crate::notices::send_account_deletion_notices;
use crate::state::AppState;
use crate::values::{PhoneHash, UserId};
use crate::verification::reset_failures;

/// Deletes the account. Foreign keys remove most of its rows, and a job removes its image files.
pub async fn delete_account(state: &AppState, user_id: UserId) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    // The lock stops concurrent requests from adding rows that reference the user.
    let user =
        sqlx::query!("SELECT username, phone_hash FROM users WHERE id = $1 FOR UPDATE", user_id.0)
            .fetch_optional(&mut *transaction)
            .await?;
    let Some(user) = user else { return Ok(()) };

    let viewer_ids = list_host_viewer_ids(&mut *transaction, user_id, state.clock.now()).await?;
    // The notices come first, because they also go to the recipients of leased invitation texts.
    send_account_deletion_notices(&mut transaction, state, user_id).await?;
    delete_messages(&mut transaction, user_id).await?;
    delete_user_feed_entries(&mut *transaction, user_id).await?;
    delete_usage(&mut *transaction, user_id.0.as_bytes()).await?;
    delete_usage(&mut *transaction, user.username.as_bytes()).await?;
    if let Some(phone_hash) = user.phone_hash {
        delete_number_records(&mut transaction, phone_hash).await?;
    }
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id.0).execute(&mut *transaction).await?;
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Account(user_id));
    state.live.publish_feeds(viewer_ids);
    Ok(())
}

/// Deletes the invitations that the user received and, apart from notices, their unsent texts.
async fn delete_messages(transaction: &mut PgConnection, user_id: UserId) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH unsent_sms AS (DELETE FROM sms_messages WHERE host_id = $1 AND kind <> 'notice')
         DELETE FROM invitations
         WHERE (event_id, list, recipient_hash) IN (
             SELECT event_id, list, phone_hash FROM audience_entries WHERE user_id = $1
         )",
        user_id.0,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn delete_number_records(
    transaction: &mut PgConnection,
    phone_hash: PhoneHash,
) -> sqlx::Result<()> {
    delete_usage(&mut *transaction, phone_hash.as_bytes()).await?;
    reset_failures(&mut *transaction, phone_hash).await?;
    sqlx::query!("DELETE FROM sms_opt_outs WHERE phone_hash = $1", phone_hash.as_bytes())
        .execute(transaction)
        .await?;
    Ok(())
}
