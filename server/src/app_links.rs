//! Lets an installed app open invitation links: Universal Links on iOS, App Links on Android.

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::auth::CurrentUser;
use crate::config::Variables;
use crate::error::{ApiError, ApiResult};
use crate::events::find_visible_event;
use crate::invitations::resolve_link;
use crate::state::AppState;
use crate::values::EventId;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_apple_app_site_association)
        .service(get_android_asset_links)
        .service(get_link_target);
}

/// The identities of the released apps. A platform without one has no association file.
pub struct AppLinksConfig {
    ios_app_id: Option<String>,
    android_app: Option<AndroidApp>,
}

struct AndroidApp {
    package_name: String,
    certificate_fingerprints: Vec<String>,
}

impl AppLinksConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let android_app = match variables.parse_optional("ANDROID_PACKAGE_NAME")? {
            Some(package_name) => Some(AndroidApp {
                package_name,
                certificate_fingerprints: variables
                    .parse_required::<String>("ANDROID_CERTIFICATE_FINGERPRINTS")?
                    .split(',')
                    .map(|fingerprint| fingerprint.trim().to_uppercase())
                    .collect(),
            }),
            None => None,
        };
        Ok(Self { ios_app_id: variables.parse_optional("IOS_APP_ID")?, android_app })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LinkTarget {
    /// Null when the account cannot see the event, which then opens only on the web.
    #[schema(required)]
    event_id: Option<EventId>,
}

#[utoipa::path(tag = "links", security(()), responses((status = OK, body = Object)))]
#[get("/.well-known/apple-app-site-association")]
async fn get_apple_app_site_association(state: Data<AppState>) -> ApiResult<Json<Value>> {
    let app_id = state.config.app_links.ios_app_id.as_ref();
    let app_id = app_id.ok_or_else(|| ApiError::not_found("iOS app"))?;
    Ok(Json(json!({
        "applinks": { "details": [{ "appIDs": [app_id], "components": [{ "/": "/i/*" }] }] },
    })))
}

#[utoipa::path(tag = "links", security(()), responses((status = OK, body = Vec<Object>)))]
#[get("/.well-known/assetlinks.json")]
async fn get_android_asset_links(state: Data<AppState>) -> ApiResult<Json<Value>> {
    let app = state.config.app_links.android_app.as_ref();
    let app = app.ok_or_else(|| ApiError::not_found("Android app"))?;
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": app.package_name,
            "sha256_cert_fingerprints": app.certificate_fingerprints,
        },
    }])))
}

/// Resolves the token of an invitation link or share link. A token grants no access in the app.
#[utoipa::path(tag = "links", responses((status = OK, body = LinkTarget)))]
#[get("/links/{token}")]
async fn get_link_target(
    state: Data<AppState>,
    user: CurrentUser,
    token: Path<String>,
) -> ApiResult<Json<LinkTarget>> {
    let link =
        resolve_link(&state.pool, &token).await?.ok_or_else(|| ApiError::not_found("link"))?;
    let event = find_visible_event(&state.pool, link.event_id, user).await?;
    Ok(Json(LinkTarget { event_id: event.map(|event| event.id) }))
}
