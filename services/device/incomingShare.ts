import type { LocalFile } from "./files";

export type IncomingShare = {
  /**
   * Delivers each share once, including one that arrived before the call.
   * `files` is empty if the share held no readable PDF. Returns the unsubscribe function.
   */
  subscribe(listener: (files: LocalFile[]) => void): () => void;
};
