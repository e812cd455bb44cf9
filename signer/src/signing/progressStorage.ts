import type { SignerSession } from "@/api/generated/types.gen";
import type { Ink, InkKind } from "../ink/ink";

const KEY_PREFIX = "curbsign.progress.v1.";
/** The lifetime of a link. */
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** What a signer has entered since giving consent. */
export type Progress = {
  stepIndex: number;
  inks: Partial<Record<InkKind, Ink>>;
  /** Has an entry for each filled field, by id. Only text fields have a non-empty value. */
  values: Map<string, string>;
};

type StoredProgress = Omit<Progress, "values"> & {
  values: [string, string][];
  savedAt: number;
};

export function loadProgress(session: SignerSession): Progress | null {
  return accessStorage(session, (storage, key) => {
    removeExpiredEntries(storage);
    const stored = readEntry(storage, key);
    return stored && { ...stored, values: new Map(stored.values) };
  });
}

export function saveProgress(session: SignerSession, progress: Progress): void {
  const stored: StoredProgress = {
    ...progress,
    values: [...progress.values],
    savedAt: Date.now(),
  };
  accessStorage(session, (storage, key) =>
    storage.setItem(key, JSON.stringify(stored)),
  );
}

export function clearProgress(session: SignerSession): void {
  accessStorage(session, (storage, key) => storage.removeItem(key));
}

/**
 * Runs `operation` with the key of this party, name and disclosure version. Returns
 * null on the agent's device, and if storage is blocked or full: signing then works from memory.
 */
function accessStorage<Result>(
  { signer, disclosureVersion, isInApp }: SignerSession,
  operation: (storage: Storage, key: string) => Result,
): Result | null {
  if (isInApp) return null;
  try {
    return operation(
      localStorage,
      `${KEY_PREFIX}${signer.id}.${disclosureVersion}.${signer.name}`,
    );
  } catch {
    return null;
  }
}

function readEntry(storage: Storage, key: string): StoredProgress | null {
  return JSON.parse(storage.getItem(key) ?? "null");
}

/** Keeps the signatures of abandoned links from staying in the browser. */
function removeExpiredEntries(storage: Storage): void {
  for (const key of Object.keys(storage)) {
    const entry = key.startsWith(KEY_PREFIX) && readEntry(storage, key);
    if (entry && Date.now() - entry.savedAt > MAX_AGE_MS)
      storage.removeItem(key);
  }
}
