import { waitFor } from "@testing-library/react-native";
import { queryPersister } from "@/lib/queryPersister";

export async function readPersistedCache() {
  return JSON.stringify((await queryPersister.restoreClient()) ?? null);
}

export function waitUntilPersisted(text: string) {
  return waitFor(async () =>
    expect(await readPersistedCache()).toContain(text),
  );
}
