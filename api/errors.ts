import type { ErrorBody } from "./generated/types.gen";

const UNREACHABLE_MESSAGE =
  "Can’t reach Curbsign. Check your connection and try again.";
const UNEXPECTED_MESSAGE = "Something went wrong. Try again in a moment.";

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly body: ErrorBody;

  /** `body` is omitted when the response is not an `ErrorBody`, such as a proxy's error page. */
  constructor(
    status: number,
    body: ErrorBody = {
      code: "unexpected_response",
      message: UNEXPECTED_MESSAGE,
    },
  ) {
    super(`Request failed with status ${status} and code ${body.code}`);
    this.status = status;
    this.body = body;
  }
}

/** No complete response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";

  constructor(cause: unknown) {
    super("Request failed without a response", { cause });
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.body.code);
}

/** Whether repeating the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.status >= 500)
  );
}

/** The text to show to the agent. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.body.message;
  return error instanceof NetworkError
    ? UNREACHABLE_MESSAGE
    : UNEXPECTED_MESSAGE;
}
