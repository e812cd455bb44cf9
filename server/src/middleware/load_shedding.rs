use std::sync::Arc;

use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::middleware::Next;
use axum::response::Response;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Refuses a request when no permit is free, so that overload cannot queue without bound.
pub async fn shed_excess_request(
    State(permits): State<Arc<Semaphore>>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let _permit = permits.try_acquire().map_err(|_| {
        ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "server_busy",
            "Curbsign is very busy right now. Try again in a moment.",
        )
    })?;
    Ok(next.run(request).await)
}

#[cfg(test)]
mod tests {
    use axum::Router;
    use axum::body::Body;
    use axum::middleware::from_fn_with_state;
    use tower::ServiceExt;

    use super::*;

    async fn get_status(permits: &Arc<Semaphore>) -> StatusCode {
        let router = Router::new()
            .fallback(async || StatusCode::OK)
            .layer(from_fn_with_state(permits.clone(), shed_excess_request));
        let response = router.oneshot(Request::new(Body::empty())).await;
        response.unwrap().status()
    }

    #[tokio::test]
    async fn request_is_refused_only_while_no_permit_is_free() {
        let permits = Arc::new(Semaphore::new(1));
        let held_permit = permits.try_acquire().unwrap();
        assert_eq!(get_status(&permits).await, StatusCode::SERVICE_UNAVAILABLE);
        drop(held_permit);
        assert_eq!(get_status(&permits).await, StatusCode::OK);
    }
}
