use utoipa_axum::router::OpenApiRouter;

use crate::context::AppContext;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
}
