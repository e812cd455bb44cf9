import {
  buildErrorResponse,
  type FakeApi,
  NETWORK_FAILURE,
  startFakeApi,
  UNAUTHENTICATED,
} from "@/tests/fakeApi";
import { requestJson, setApiBaseUrl, setApiSession } from "./client";
import { getErrorMessage, isTransientError } from "./errors";
import { zAgent } from "./generated/zod.gen";

let api: FakeApi;
let onExpired: jest.Mock;

beforeEach(async () => {
  api = await startFakeApi();
  onExpired = jest.fn();
  setApiBaseUrl(`${api.url}/`);
  setApiSession({ token: "first-token", onExpired });
});

function getRequestError() {
  return requestJson(zAgent, "/account").catch((error) => error);
}

test("sends the session token as a bearer header", async () => {
  await requestJson(zAgent, "/account");

  expect(api.getRequests("GET /account")[0].authorization).toBe(
    "Bearer first-token",
  );
});

test("rejects a response that does not match its schema", async () => {
  api.on("GET /account", { id: 7 });

  expect((await getRequestError()).name).toBe("ZodError");
});

test("a refusal carries the server's message and is not transient", async () => {
  api.on(
    "GET /account",
    buildErrorResponse(409, {
      code: "conflict",
      message: "It was already sent.",
    }),
  );

  const error = await getRequestError();

  expect(getErrorMessage(error)).toBe("It was already sent.");
  expect(isTransientError(error)).toBe(false);
});

test("a proxy's error page is transient and is never shown", async () => {
  api.on("GET /account", buildErrorResponse(502, "<h1>Bad Gateway</h1>"));

  const error = await getRequestError();

  expect(getErrorMessage(error)).toBe(
    "Something went wrong. Try again in a moment.",
  );
  expect(isTransientError(error)).toBe(true);
});

test("a dropped connection reports that the server is unreachable", async () => {
  api.on("GET /account", NETWORK_FAILURE);

  expect(getErrorMessage(await getRequestError())).toMatch(
    /^Can’t reach Curbsign/,
  );
});

test("the code `unauthenticated` ends the session", async () => {
  api.on("GET /account", UNAUTHENTICATED);

  await getRequestError();

  expect(onExpired).toHaveBeenCalledTimes(1);
});

test("a 401 with another code keeps the session", async () => {
  api.on(
    "GET /account",
    buildErrorResponse(401, {
      code: "wrong_password",
      message: "Wrong password.",
    }),
  );

  await getRequestError();

  expect(onExpired).not.toHaveBeenCalled();
});

test("a late 401 for an earlier session keeps the current one", async () => {
  api.on("GET /account", () => {
    setApiSession({ token: "second-token", onExpired });
    return UNAUTHENTICATED;
  });

  await getRequestError();

  expect(onExpired).not.toHaveBeenCalled();
});
