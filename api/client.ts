import ky, { type Options } from "ky";
import type { ZodType } from "zod";
import { ApiError, NetworkError } from "./errors";
import type { ErrorBody } from "./generated/types.gen";
import { zErrorBody } from "./generated/zod.gen";

const REQUEST_TIMEOUT_MS = 20_000;

type ApiSession = { token: string; onExpired: () => void };
type RequestTarget = { url: string; headers: Record<string, string> };
type RawResponse = { status: number; body: string };
type RequestOptions = Pick<
  Options,
  "method" | "json" | "searchParams" | "signal" | "timeout"
>;

// TanStack Query owns retries, and `sendWithTransport` maps error statuses.
const httpClient = ky.create({
  timeout: REQUEST_TIMEOUT_MS,
  retry: 0,
  throwHttpErrors: false,
});

let baseUrl = "";
let currentSession: ApiSession | null = null;

export function setApiBaseUrl(url: string): void {
  baseUrl = url.replace(/\/$/, "");
}

export function setApiSession(session: ApiSession | null): void {
  currentSession = session;
}

/** Sends a request and validates its JSON response. `path` starts with a slash. */
export async function requestJson<Output>(
  schema: ZodType<Output>,
  path: string,
  options?: RequestOptions,
): Promise<Output> {
  return schema.parse(JSON.parse(await requestText(path, options)));
}

/** Sends a request whose response has no body. */
export async function requestEmpty(
  path: string,
  options?: RequestOptions,
): Promise<void> {
  await requestText(path, options);
}

/**
 * Resolves to the response body, or rejects with `ApiError` or `NetworkError`.
 * File uploads pass their own `transport`, because fetch reports no progress.
 */
export async function sendWithTransport(
  path: string,
  transport: (target: RequestTarget) => Promise<RawResponse>,
): Promise<string> {
  const session = currentSession;
  const { status, body } = await transport({
    url: baseUrl + path,
    headers: session ? { Authorization: `Bearer ${session.token}` } : {},
  }).catch((cause: unknown) => {
    throw new NetworkError(cause);
  });
  if (status >= 200 && status < 300) return body;

  const error = new ApiError(status, parseErrorBody(body));
  // A late response to an earlier session's request must not end the current one.
  if (error.body.code === "unauthenticated" && session === currentSession) {
    session?.onExpired();
  }
  throw error;
}

function requestText(path: string, options?: RequestOptions): Promise<string> {
  return sendWithTransport(path, async ({ url, headers }) => {
    const response = await httpClient(url, { ...options, headers });
    return { status: response.status, body: await response.text() };
  });
}

function parseErrorBody(body: string): ErrorBody | undefined {
  try {
    return zErrorBody.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}
