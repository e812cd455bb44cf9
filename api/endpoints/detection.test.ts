import { setApiBaseUrl } from "@/api/client";
import { NetworkError } from "@/api/errors";
import { startFakeApi } from "@/tests/fakeApi";
import { waitForDetection } from "./detection";

afterEach(() => jest.useRealTimers());

test("a request without a response times out just after the server's 60 s", async () => {
  const api = await startFakeApi();
  setApiBaseUrl(api.url);
  const requestReceived = new Promise<void>((resolve) =>
    api.on("POST /documents/document-1/detect", () => {
      resolve();
      return new Promise(() => {});
    }),
  );
  // Sockets need the real `setImmediate` and `nextTick`.
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  const onError = jest.fn();
  waitForDetection("document-1", new AbortController().signal).catch(onError);
  await requestReceived;

  await jest.advanceTimersByTimeAsync(60_000);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2_000);
  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});
