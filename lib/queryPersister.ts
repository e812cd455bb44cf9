import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

/** Android's AsyncStorage cannot read a value over 2 MB, and a character can take 3 bytes. */
const MAX_PERSISTED_LENGTH = 650_000;

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/** Spread into the options of a query that is shown offline, also after a restart. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Number.POSITIVE_INFINITY,
};

export const queryPersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "queryCache",
  serialize: serializeClient,
});

export const persistOptions: PersistQueryClientProviderProps["persistOptions"] =
  {
    persister: queryPersister,
    maxAge: Number.POSITIVE_INFINITY,
    // Restored data is not validated, so another app version must not read it.
    buster: Constants.expoConfig?.version,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
    dehydrateOptions: {
      // The default keeps only successful queries, so a failed refetch would erase the saved list.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };

export function keepFirstPage<Page, Cursor>(
  data: InfiniteData<Page, Cursor>,
): InfiniteData<Page, Cursor> {
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

/** Keeps the first page of each list, then the newest other queries that fit the size limit. */
function serializeClient(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const query of client.clientState.queries
    .map(compactQuery)
    .sort(compareByPriority)) {
    remainingLength -= JSON.stringify(query).length;
    if (remainingLength < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Errors do not survive JSON, so a query is restored as its last success. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data) ? keepFirstPage(data) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

function compareByPriority(
  { state: first }: PersistedQuery,
  { state: second }: PersistedQuery,
): number {
  return (
    Number(isInfiniteData(second.data)) - Number(isInfiniteData(first.data)) ||
    second.dataUpdatedAt - first.dataUpdatedAt
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}
