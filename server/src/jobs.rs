//! The background jobs. Every instance runs all of them, so each step claims its rows.

use std::panic::AssertUnwindSafe;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::anyhow;
use futures_util::FutureExt;
use futures_util::future::BoxFuture;

use crate::error::ApiResult;
use crate::state::AppState;

struct Job {
    name: &'static str,
    /// The pause after a step that found no work or failed.
    poll_interval: Duration,
    /// Processes one batch of due rows and returns their count.
    run_step: fn(&AppState) -> BoxFuture<'_, ApiResult<u64>>,
}

const JOBS: &[Job] = &[
    Job {
        name: "create_next_occurrence",
        poll_interval: Duration::from_mins(1),
        run_step: |state| Box::pin(crate::recurrence::create_next_occurrence(state)),
    },
    Job {
        name: "delete_ended_feed_entries",
        poll_interval: Duration::from_mins(1),
        run_step: |state| Box::pin(crate::feed::delete_ended_feed_entries(state)),
    },
    Job {
        name: "delete_unused_images",
        poll_interval: Duration::from_mins(10),
        run_step: |state| Box::pin(crate::images::delete_unused_images(state)),
    },
    Job {
        name: "delete_expired_records",
        poll_interval: Duration::from_hours(1),
        run_step: |state| Box::pin(crate::retention::delete_expired_records(state)),
    },
    Job {
        name: "evict_idle_addresses",
        poll_interval: Duration::from_mins(1),
        run_step: |state| Box::pin(crate::limits::evict_idle_addresses(state)),
    },
    Job {
        name: "deliver_due_reminders",
        poll_interval: Duration::from_secs(1),
        run_step: |state| Box::pin(crate::reminders::deliver_due_reminders(state)),
    },
    Job {
        name: "attempt_push_invitations",
        poll_interval: Duration::from_millis(500),
        run_step: |state| Box::pin(crate::notifications::attempt_push_invitations(state)),
    },
    Job {
        name: "attempt_push_notifications",
        poll_interval: Duration::from_millis(500),
        run_step: |state| Box::pin(crate::notifications::attempt_push_notifications(state)),
    },
    Job {
        name: "expire_notifications",
        poll_interval: Duration::from_mins(1),
        run_step: |state| Box::pin(crate::notifications::expire_notifications(state)),
    },
    Job {
        name: "group_host_activities",
        poll_interval: Duration::from_secs(1),
        run_step: |state| Box::pin(crate::notifications::group_host_activities(state)),
    },
    Job {
        name: "send_due_sms_messages",
        poll_interval: Duration::from_millis(500),
        run_step: |state| Box::pin(crate::sms::send_due_sms_messages(state)),
    },
    Job {
        name: "delete_old_sms_attempts",
        poll_interval: Duration::from_hours(1),
        run_step: |state| Box::pin(crate::sms::delete_old_sms_attempts(state)),
    },
    Job {
        name: "erase_expired_phone_numbers",
        poll_interval: Duration::from_hours(1),
        run_step: |state| Box::pin(crate::invitations::erase_expired_phone_numbers(state)),
    },
];

pub fn spawn_jobs(state: &Data<AppState>) {
    for job in JOBS {
        state.tasks.spawn(poll_job(job, state.clone()));
    }
}

/// Runs the jobs until none has due work. Tests call this in place of `spawn_jobs`.
pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    loop {
        let mut row_count = 0;
        for job in JOBS {
            row_count += (job.run_step)(state).await?;
        }
        if row_count == 0 {
            return Ok(());
        }
    }
}

async fn poll_job(job: &Job, state: Data<AppState>) {
    while !state.shutdown.is_cancelled() {
        // An uncaught panic would end this job while the server still reports itself healthy.
        let step = AssertUnwindSafe((job.run_step)(&state)).catch_unwind();
        let result = step.await.unwrap_or_else(|_| Err(anyhow!("the step panicked").into()));
        state.metrics.record_job_step(job.name, result.is_err());
        let row_count = result.unwrap_or_else(|error| {
            tracing::error!(job = job.name, %error, "job step failed");
            0
        });
        if row_count == 0 {
            state.shutdown.run_until_cancelled(tokio::time::sleep(job.poll_interval)).await;
        }
    }
}
