use super::Fixture;
use futures_util::future::join_all;

#[tokio::test]
async fn record_view_counts_simultaneous_views_of_one_viewer_once() {
    let fixture = Fixture::create().await;

    join_all((0..20).map(|_| fixture.report_view(&fixture.member))).await;

    assert_eq!(fixture.get_insights().await["viewCount"], 1);
}

#[tokio::test]
async fn record_view_ignores_the_host() {
    let fixture = Fixture::create().await;

    fixture.report_view(&fixture.host).await;

    assert_eq!(fixture.get_insights().await["viewCount"], 0);
}
