import type {
  ErrorBody,
  PageText,
  SignerSession,
  SubmitRequest,
} from "@/api/generated/types.gen";

const REQUEST_TIMEOUT_MS = 60_000;
const LINK_ERROR_CODES = [
  "link_expired",
  "link_replaced",
  "link_unknown",
  "document_voided",
];

/** The page's own path, `/sign/{token}`, is the prefix of every route. */
const linkPath = location.pathname;

export const downloadUrl = `${linkPath}/download`;

export type Submission = Omit<SubmitRequest, "timeZone" | "locale">;

/** The server refused a request. Any other error means that it was not reached. */
export class RefusalError extends Error {
  readonly isLinkInvalid: boolean;

  constructor({ code, message }: ErrorBody) {
    super(message);
    this.isLinkInvalid = LINK_ERROR_CODES.includes(code);
  }
}

/** Logs the `viewed` event on the first call, and returns the current session on every call. */
export function reportView(): Promise<SignerSession> {
  return sendRequest("view", getLocalization());
}

export function submitFields(submission: Submission): Promise<SignerSession> {
  return sendRequest("submit", { ...submission, ...getLocalization() });
}

export function declineSigning(reason: string): Promise<SignerSession> {
  return sendRequest("decline", { reason });
}

export function fetchPageText(page: number): Promise<PageText> {
  return sendRequest(`pages/${page}/text`);
}

function getLocalization(): { timeZone: string; locale: string } {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { timeZone, locale: navigator.language };
}

/** Sends a POST if there is a `body`, and a GET otherwise. */
async function sendRequest<Result>(
  route: string,
  body?: object,
): Promise<Result> {
  // `AbortSignal.timeout` needs Safari 16.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${linkPath}/${route}`, {
      method: body ? "POST" : "GET",
      headers: body && { "Content-Type": "application/json" },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const result = await response.json();
    if (response.ok) return result;
    throw new RefusalError(result);
  } finally {
    clearTimeout(timer);
  }
}
