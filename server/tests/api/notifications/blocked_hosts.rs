//! A guest has blocked the host, who must neither reach them nor learn of it.

use chrono::TimeDelta;

use super::fixture::*;
use crate::support::*;

async fn create_fixture_with_block() -> Fixture {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.block_host().await;
    fixture
}

#[tokio::test]
async fn notice_preview_still_counts_the_guest() {
    let fixture = create_fixture_with_block().await;

    assert_eq!(fixture.get_as_host("/notice-preview").await["memberCount"], 1);
}

#[tokio::test]
async fn insights_keep_the_answer_of_the_guest() {
    let fixture = create_fixture_with_block().await;

    assert_eq!(fixture.get_as_host("/insights").await["rsvpCounts"]["yes"], 1);
}

#[tokio::test]
async fn notice_reaches_the_guest_on_no_channel() {
    let fixture = create_fixture_with_block().await;

    fixture.cancel_event().await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
    assert_eq!(fixture.list_texts(&fixture.member.phone_e164, CANCELLATION_LABEL).await, NO_ITEMS);
}

#[tokio::test]
async fn deletion_of_the_hosts_account_sends_the_guest_no_notice() {
    let fixture = create_fixture_with_block().await;

    delete_account(&fixture.host, PASSWORD).await.expect_success();

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
}
