//! Applies the later migrations to rows that an earlier schema stored.

use sqlx::{Connection, PgConnection};

use crate::stand_ins::DisposableDatabase;

const PUBLIC_EVENT_WITH_ONE_VIEWER: &str = "
    INSERT INTO users
        (id, username, password_hash, display_name, phone_e164, phone_hash, verified_at, created_at)
    SELECT gen_random_uuid(), name, '', name, name, sha256(name::bytea), now(), now()
    FROM unnest(ARRAY['host', 'viewer', 'stranger']) name;

    INSERT INTO contact_links (owner_id, contact_hash, synced_at)
    SELECT id, sha256('host'), now() FROM users WHERE username = 'viewer';

    INSERT INTO events (
        id, host_id, title, category, start_at, end_at, time_zone, all_day, description, visibility,
        reminder_offsets_min, created_at, updated_at
    )
    SELECT gen_random_uuid(), id, 'Dinner', 'meetup', now(), now(), 'Asia/Seoul', false, '',
        'public', '{}', now(), now()
    FROM users WHERE username = 'host'";

#[tokio::test]
async fn event_stored_without_host_phone_hash_keeps_its_viewers() {
    let database = DisposableDatabase::create().await.unwrap();
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    let migrator = sqlx::migrate!();
    migrator.run_to(9, &mut connection).await.unwrap();
    sqlx::raw_sql(PUBLIC_EVENT_WITH_ONE_VIEWER).execute(&mut connection).await.unwrap();

    migrator.run(&mut connection).await.unwrap();

    let query = sqlx::query_scalar::<_, String>(
        "SELECT username FROM shared_event_access JOIN users ON id = viewer_id",
    );
    assert_eq!(query.fetch_all(&mut connection).await.unwrap(), ["viewer"]);
}
