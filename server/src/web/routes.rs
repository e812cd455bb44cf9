use askama::Template;
use axum::http::StatusCode;
use axum::response::Response;
use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

use super::assets;
use super::response::render_page;
use crate::context::AppContext;

const ROBOTS_TXT: &str = "User-agent: *\nDisallow: /\n";

#[derive(Template)]
#[template(path = "pages/home.html")]
struct HomePage;

#[derive(Template)]
#[template(path = "pages/verify.html")]
struct VerifyPage;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .route("/", get(show_home_page))
        .route("/verify", get(show_verify_page))
        .route("/robots.txt", get(ROBOTS_TXT))
        .route("/assets/{file_name}", get(assets::serve_asset))
}

async fn show_home_page() -> Response {
    render_page(StatusCode::OK, &HomePage)
}

async fn show_verify_page() -> Response {
    render_page(StatusCode::OK, &VerifyPage)
}
