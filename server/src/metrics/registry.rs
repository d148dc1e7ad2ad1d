use std::time::Duration;

use prometheus_client::encoding::EncodeLabelSet;
use prometheus_client::metrics::counter::Counter;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::histogram::Histogram;
use prometheus_client::registry::Registry;

const DURATION_BUCKETS_SECONDS: [f64; 10] =
    [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1.0, 2.5, 10.0];
/// A client can send any method name, and each label value is a time series in memory.
const LABELLED_METHODS: [&str; 5] = ["GET", "POST", "PUT", "PATCH", "DELETE"];

#[derive(Clone, Debug, PartialEq, Eq, Hash, EncodeLabelSet)]
struct RequestLabels {
    method: &'static str,
    route: String,
    status: u16,
}

#[derive(Clone, Debug, PartialEq, Eq, Hash, EncodeLabelSet)]
struct JobLabels {
    /// Prometheus reserves the label `job` for the scrape target.
    job_name: &'static str,
}

/// The counters of this instance since its start.
pub struct Metrics {
    request_durations: Family<RequestLabels, Histogram>,
    job_steps: Family<JobLabels, Counter>,
    job_failures: Family<JobLabels, Counter>,
}

impl Default for Metrics {
    fn default() -> Self {
        let create_histogram: fn() -> Histogram = || Histogram::new(DURATION_BUCKETS_SECONDS);
        Self {
            request_durations: Family::new_with_constructor(create_histogram),
            job_steps: Family::default(),
            job_failures: Family::default(),
        }
    }
}

impl Metrics {
    /// `route` is the matched pattern, never the path.
    pub fn record_request(
        &self,
        method: &str,
        route: Option<String>,
        status: u16,
        duration: Duration,
    ) {
        let labels = RequestLabels {
            method: LABELLED_METHODS.into_iter().find(|name| *name == method).unwrap_or("other"),
            route: route.unwrap_or_else(|| "unmatched".to_owned()),
            status,
        };
        self.request_durations.get_or_create(&labels).observe(duration.as_secs_f64());
    }

    pub fn record_job_step(&self, job_name: &'static str, has_failed: bool) {
        let labels = JobLabels { job_name };
        self.job_steps.get_or_create(&labels).inc();
        // Adding 0 creates the series, so that `increase` detects the first failure.
        self.job_failures.get_or_create(&labels).inc_by(u64::from(has_failed));
    }

    pub(super) fn build_registry(&self) -> Registry {
        let mut registry = Registry::with_prefix("gibyeol");
        registry.register(
            "http_request_duration_seconds",
            "Time from a request's headers to its response",
            self.request_durations.clone(),
        );
        registry.register("job_steps", "Job steps that ran", self.job_steps.clone());
        registry.register("job_failures", "Job steps that failed", self.job_failures.clone());
        registry
    }
}
