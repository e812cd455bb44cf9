import type { LocalFile } from "./files";

export type FilePicker = {
  /** Resolves to an empty array if the agent cancels. */
  pickPdfs(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
};
