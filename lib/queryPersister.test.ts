import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { PERSISTED_QUERY_OPTIONS, persistOptions } from "./queryPersister";

function createClient() {
  return new QueryClient({
    defaultOptions: { queries: PERSISTED_QUERY_OPTIONS },
  });
}

async function restartClient(queryClient: QueryClient) {
  await persistQueryClientSave({ ...persistOptions, queryClient });
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({
    ...persistOptions,
    queryClient: restoredClient,
  });
  return restoredClient;
}

test("persists no query that has not opted in", async () => {
  const client = new QueryClient();
  client.setQueryData(["pages"], "signed URL");

  expect((await restartClient(client)).getQueryData(["pages"])).toBeUndefined();
});

test("persists only the first page of a list", async () => {
  const client = createClient();
  client.setQueryData(["list"], {
    pages: ["first", "second"],
    pageParams: [null, "cursor"],
  });

  expect((await restartClient(client)).getQueryData(["list"])).toEqual({
    pages: ["first"],
    pageParams: [null],
  });
});

test("keeps the data of a query whose refetch failed", async () => {
  const client = createClient();
  client.setQueryData(["account"], "Dana");
  await client.prefetchQuery({
    queryKey: ["account"],
    queryFn: () => Promise.reject(new Error("unreachable")),
  });

  expect(
    (await restartClient(client)).getQueryState(["account"]),
  ).toMatchObject({ status: "success", data: "Dana", error: null });
});

test("drops the oldest documents before any list at the size limit", async () => {
  const client = createClient();
  const largeValue = "x".repeat(400_000);
  client.setQueryData(
    ["list"],
    { pages: ["first"], pageParams: [null] },
    { updatedAt: 1 },
  );
  client.setQueryData(["older"], largeValue, { updatedAt: 2 });
  client.setQueryData(["newer"], largeValue, { updatedAt: 3 });

  const restoredQueries = (await restartClient(client))
    .getQueryCache()
    .getAll();

  expect(restoredQueries.flatMap((query) => query.queryKey)).toEqual([
    "list",
    "newer",
  ]);
});
