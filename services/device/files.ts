/** A temporary copy of a file that the agent picked or shared. */
export type LocalFile = { uri: string; name: string; size: number };

export type UploadRequest = {
  /** The PDF, sent as the multipart field `file`. */
  uri: string;
  url: string;
  headers: Record<string, string>;
  /** Further multipart text fields. */
  parameters: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type UploadResponse = { status: number; body: string };

/**
 * A `path` is relative to the app's durable storage and may be persisted.
 * A `uri` may not: iOS relocates the app's container on an update.
 */
export type Files = {
  /** Moves a temporary file to `path`. */
  storeFile(uri: string, path: string): Promise<void>;
  getUri(path: string): Promise<string>;
  /** Resolves to null if `path` does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Lists files recursively, relative to `path`. Resolves to [] if `path` does not exist. */
  listFiles(path: string): Promise<string[]>;
  deleteFile(uri: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes picked, shared and downloaded files. */
  deleteTemporaryFiles(): Promise<void>;
  /** Resolves for every HTTP status; rejects on abort or a network failure. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Resolves to the URI of a temporary file called `fileName`. */
  downloadFile(url: string, fileName: string): Promise<string>;
};
