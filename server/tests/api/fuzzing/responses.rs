use anyhow::{Context, Result, anyhow, ensure};
use boon::{Compiler, Schemas};
use reqwest::header::CONTENT_TYPE;

use crate::support::{OPENAPI_DOCUMENT, Operation, TestResponse};

pub struct ResponseValidator {
    compiler: Compiler,
    schemas: Schemas,
}

impl ResponseValidator {
    pub fn create() -> Self {
        let mut compiler = Compiler::new();
        compiler.enable_format_assertions();
        compiler.add_resource("openapi.json", OPENAPI_DOCUMENT.clone()).unwrap();
        Self { compiler, schemas: Schemas::new() }
    }

    pub fn validate_response(
        &mut self,
        operation: &Operation,
        response: &TestResponse,
    ) -> Result<()> {
        let TestResponse { status, headers, text, json } = response;
        ensure!(*status < 500, "status {status}: {text}");
        let response_key = if *status < 400 { status.to_string() } else { "default".to_owned() };
        let definition = &operation.definition["responses"][&response_key];
        ensure!(definition.is_object(), "status {status} is undocumented");
        let Some(contents) = definition["content"].as_object() else {
            ensure!(text.is_empty(), "status {status} has an undocumented body: {text}");
            return Ok(());
        };

        let content_type =
            headers.get(CONTENT_TYPE).context("Content-Type is missing")?.to_str()?;
        let media_type = content_type.split(';').next().unwrap();
        ensure!(contents.contains_key(media_type), "{media_type} is undocumented for {status}");
        if media_type != "application/json" {
            return Ok(());
        }
        let location = format!(
            "openapi.json#/paths/{}/{}/responses/{response_key}/content/application~1json/schema",
            operation.path_template.replace('/', "~1"),
            operation.method.as_str().to_lowercase(),
        );
        let schema_index = self.compiler.compile(&location, &mut self.schemas).unwrap();
        self.schemas.validate(json, schema_index).map_err(|error| anyhow!("{error:#}"))
    }
}
