import { SaveQueue } from "./saveQueue";

const REFUSAL = new Error("status 409");
const OUTAGE = new Error("fetch failed");

function createQueue() {
  const requests = [];
  const statuses = [];
  const queue = new SaveQueue({
    save: (value) =>
      new Promise((resolve, reject) =>
        requests.push({ value, resolve, reject }),
      ),
    isRetryable: (error) => error !== REFUSAL,
    onStateChange: (state) => statuses.push(state.status),
  });
  async function settleRequest(error?: Error) {
    if (error) requests.at(-1).reject(error);
    else requests.at(-1).resolve();
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    queue,
    statuses,
    settleRequest,
    listSentValues: () => requests.map(({ value }) => value),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("edits made during a save wait for it, and only the newest is sent", async () => {
  const { queue, settleRequest, listSentValues } = createQueue();
  for (const value of ["a", "b", "c"]) queue.enqueue(value);
  expect(listSentValues()).toEqual(["a"]);
  await settleRequest();
  expect(listSentValues()).toEqual(["a", "c"]);
});

test("flush resolves only after the last edit is saved", async () => {
  const { queue, settleRequest } = createQueue();
  const onFlushed = jest.fn();
  queue.enqueue("a");
  queue.flush().then(onFlushed);
  queue.enqueue("b");
  await settleRequest();
  expect(onFlushed).not.toHaveBeenCalled();
  await settleRequest();
  expect(onFlushed).toHaveBeenCalledWith(true);
});

test("a failed save is retried with a growing delay until it succeeds", async () => {
  const { queue, statuses, settleRequest, listSentValues } = createQueue();
  queue.enqueue("a");
  await settleRequest(OUTAGE);
  await jest.advanceTimersByTimeAsync(1000);
  await settleRequest(OUTAGE);
  await jest.advanceTimersByTimeAsync(1999);
  expect(listSentValues()).toEqual(["a", "a"]);
  await jest.advanceTimersByTimeAsync(1);
  await settleRequest();
  expect(statuses).toEqual(["saving", "failed", "failed", "saved"]);
});

test("a refused save is kept but not retried automatically", async () => {
  const { queue, settleRequest, listSentValues } = createQueue();
  queue.enqueue("a");
  const isSaved = queue.flush();
  await settleRequest(REFUSAL);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await isSaved).toBe(false);
  expect(queue.hasUnsavedValue()).toBe(true);
  expect(listSentValues()).toEqual(["a"]);
});

test("a cleared queue stops retrying", async () => {
  const { queue, settleRequest, listSentValues } = createQueue();
  queue.enqueue("a");
  await settleRequest(OUTAGE);
  queue.clear();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listSentValues()).toEqual(["a"]);
});
