use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::routes::configure_routes;

#[derive(OpenApi)]
#[openapi(info(title = "Gibyeol API"), components(schemas(ErrorBody)), security(("bearer" = [])))]
struct ApiDocument;

/// Builds the OpenAPI document from the registered handlers.
pub fn build_openapi() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    add_error_responses(&mut document);
    document
}

/// Every operation fails with the same body, so handlers declare only their success.
fn add_error_responses(document: &mut openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("Error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for item in document.paths.paths.values_mut() {
        let operations =
            [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".into(), error_response.clone().into());
        }
    }
}
