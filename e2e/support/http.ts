export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** Sends `body` as JSON or as a multipart form. Throws unless the status is 2xx. */
export async function sendRequest<Result>(
  method: HttpMethod,
  url: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && !isForm && { "Content-Type": "application/json" }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null");
}
