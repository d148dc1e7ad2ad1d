use futures_util::future::join_all;
use serde_json::json;

use super::create_fixture;

#[actix_web::test]
async fn record_view_counts_simultaneous_views_of_one_viewer_once() {
    let fixture = create_fixture(json!({})).await;

    join_all((0..20).map(|_| fixture.report_view(&fixture.viewer))).await;

    assert_eq!(fixture.get_insights().await["viewCount"], 1);
}

#[actix_web::test]
async fn record_view_ignores_the_host() {
    let fixture = create_fixture(json!({})).await;

    fixture.report_view(&fixture.host).await;

    assert_eq!(fixture.get_insights().await["viewCount"], 0);
}
