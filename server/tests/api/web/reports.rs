use gibyeol_server::reports::list_reports;

use super::fixture::*;

#[tokio::test]
async fn report_reaches_the_operator() {
    let fixture = Fixture::new().await;
    let fields = [("reason", "fraud"), ("details", "I do not know this person")];

    let page = fixture.open_share_link().await.post("/report", &fields).await;

    page.assert_page(200, "Report received");
    let reports = list_reports(&fixture.server.state.pool, 10).await.unwrap();
    assert_eq!(reports[0].details.as_deref(), Some("I do not know this person"));
}

#[tokio::test]
async fn report_without_a_reason_is_refused_and_keeps_its_details() {
    let fixture = Fixture::new().await;

    let page =
        fixture.open_invitation().await.post("/report", &[("details", "Unknown sender")]).await;

    page.assert_page(422, "Choose one.");
    page.assert_page(422, "Unknown sender</textarea>");
}
