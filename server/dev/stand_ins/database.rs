use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;
use uuid::Uuid;

/// An empty database on the server of `DATABASE_URL`, removed when this value is dropped.
pub struct DisposableDatabase {
    pub url: String,
}

impl DisposableDatabase {
    pub async fn create() -> anyhow::Result<Self> {
        let mut url = Url::parse(&super::get_database_url())?;
        url.set_path(&format!("gibyeol_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str()).await?;
        Ok(Self { url: url.into() })
    }
}

impl Drop for DisposableDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and a runtime cannot start on a thread that already runs one.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let drop_database = Postgres::force_drop_database(&self.url);
                if let Err(error) = actix_web::rt::System::new().block_on(drop_database) {
                    eprintln!("cannot drop the disposable database: {error}");
                }
            });
        });
    }
}
