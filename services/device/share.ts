export type SharedMimeType =
  "application/pdf" | "application/json" | "application/zip";

export type Share = {
  /** Opens the system share sheet, which also offers to save the file. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
};
