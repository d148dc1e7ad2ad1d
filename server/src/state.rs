use std::sync::Arc;

use actix_web::web::Data;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::{PasswordHasher, TokenCodec};
use crate::blocking_pool::BlockingPool;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::connect_database;
use crate::images::ImageStore;
use crate::limits::IpRateLimiter;
use crate::live::{LiveHub, start_live_updates};
use crate::metrics::Metrics;
use crate::sms::SmsSender;

/// The dependencies that every handler and job shares.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub sms_sender: Arc<dyn SmsSender>,
    pub image_store: ImageStore,
    pub password_hasher: PasswordHasher,
    pub token_codec: TokenCodec,
    /// Parses one ledger file at a time.
    pub import_pool: BlockingPool,
    pub ip_rate_limiter: IpRateLimiter,
    pub live: LiveHub,
    pub metrics: Metrics,
    /// Cancelled when the server starts to shut down.
    pub shutdown: CancellationToken,
    /// The requests and background tasks that a shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    pub async fn connect(
        config: Config,
        sms_sender: Arc<dyn SmsSender>,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Data<Self>> {
        let state = Data::new(Self {
            pool: connect_database(&config).await?,
            clock,
            sms_sender,
            image_store: ImageStore::new(&config.media_storage_url)?,
            password_hasher: PasswordHasher::default(),
            token_codec: TokenCodec::new(&config.jwt_secret)?,
            import_pool: BlockingPool::new(1),
            ip_rate_limiter: IpRateLimiter::new(config.ip_rate_limit_per_minute),
            live: LiveHub::default(),
            metrics: Metrics::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
        });
        start_live_updates(&state).await?;
        Ok(state)
    }
}
