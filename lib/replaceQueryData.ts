import type { QueryClient, QueryKey, Updater } from "@tanstack/react-query";

/** Caches the result of a write. A running fetch is cancelled, since it would restore the old data. */
export async function replaceQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updater: Updater<Data | undefined, Data | undefined>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, updater);
}
