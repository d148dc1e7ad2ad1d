use std::sync::Arc;

use tokio::sync::Semaphore;

/// Runs CPU-bound work off the request threads, with bounded concurrency and thus bounded memory.
pub struct BlockingPool(Arc<Semaphore>);

impl BlockingPool {
    pub fn new(max_concurrency: usize) -> Self {
        Self(Arc::new(Semaphore::new(max_concurrency)))
    }

    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        // The task owns the permit, because it keeps running when its request is dropped.
        let permit = self.0.clone().acquire_owned().await?;
        let output = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        Ok(output.await?)
    }
}
