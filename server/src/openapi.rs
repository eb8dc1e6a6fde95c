//! The OpenAPI document: the handlers' annotations plus what all operations share.

use utoipa::{
    OpenApi, PartialSchema, ToSchema,
    openapi::{
        self, Content, ObjectBuilder, Ref, RefOr, ResponseBuilder, Schema, Type,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{error::ApiError, router::collect_routes, text::PUBLISHED_RULES};

#[derive(OpenApi)]
#[openapi(
    info(title = "Hallnote API"),
    components(schemas(ApiError, TextLimits)),
    security(("accessToken" = []))
)]
struct BaseDocument;

pub fn build_openapi() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(collect_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "accessToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name(ApiError::name())));
    let response = ResponseBuilder::new()
        .description("Refusal")
        .content("application/json", content)
        .build();

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), response.clone().into());
        }
    }
}

/// The length limits as single-value enums, which become literal types in TypeScript.
struct TextLimits;

impl ToSchema for TextLimits {}

impl PartialSchema for TextLimits {
    fn schema() -> RefOr<Schema> {
        let build_literal = |value: usize| {
            ObjectBuilder::new()
                .schema_type(Type::Integer)
                .enum_values(Some([value]))
        };
        let mut limits = ObjectBuilder::new().description(Some("Lengths in grapheme clusters."));
        for (name, rule) in PUBLISHED_RULES {
            let range = ObjectBuilder::new()
                .property("min", build_literal(rule.min_length))
                .required("min")
                .property("max", build_literal(rule.max_length))
                .required("max");
            limits = limits.property(name, range).required(name);
        }
        limits.into()
    }
}
