import { Directory, File, Paths, UploadType } from "expo-file-system";
import type { Files } from "../files";
import { createTemporaryFile, getTemporaryDirectory } from "./temporaryFiles";

function getStorageDirectory(): Directory {
  return new Directory(Paths.document, "storage");
}

function getStoredFile(path: string): File {
  return new File(getStorageDirectory(), path);
}

function prepareStoredFile(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listRelativePaths(directory: Directory): string[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listRelativePaths(entry).map((path) => `${entry.name}/${path}`)
        : entry.name,
    );
}

export const expoFiles: Files = {
  async storeFile(uri, path) {
    await new File(uri).move(prepareStoredFile(path), { overwrite: true });
  },

  getUri: async (path) => getStoredFile(path).uri,

  async readText(path) {
    const file = getStoredFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    // Writing to a sibling first prevents a truncated file if the process is killed.
    const partialFile = prepareStoredFile(`${path}.partial`);
    partialFile.write(text);
    partialFile.moveSync(getStoredFile(path), { overwrite: true });
  },

  readBase64: (uri) => new File(uri).base64(),
  listFiles: async (path) =>
    listRelativePaths(new Directory(getStorageDirectory(), path)),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (path) =>
    deleteIfPresent(new Directory(getStorageDirectory(), path)),
  deleteTemporaryFiles: async () => deleteIfPresent(getTemporaryDirectory()),

  uploadFile: ({ uri, url, headers, parameters, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: "application/pdf",
      // An iOS background session waits for an unreachable server instead of failing.
      sessionType: "foreground",
      headers,
      parameters,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.(bytesSent / totalBytes),
    }),

  async downloadFile(url, fileName) {
    const file = await File.downloadFileAsync(
      url,
      createTemporaryFile(fileName),
    );
    return file.uri;
  },
};
