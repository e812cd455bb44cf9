import type {
  Files,
  UploadRequest,
  UploadResponse,
} from "@/services/device/files";
import { fetchBlob, queryBlobStore } from "./blobStore";

const pathsByUri = new Map<string, string>();
/** An object URL has no file name, so the share stand-in looks it up here. */
export const downloadNamesByUri = new Map<string, string>();

function readBlob(path: string): Promise<Blob | undefined> {
  return queryBlobStore((store) => store.get(path));
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await queryBlobStore((store) => store.put(blob, path));
}

function getDirectoryRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ""));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
async function uploadFile(upload: UploadRequest): Promise<UploadResponse> {
  const body = new FormData();
  for (const [name, value] of Object.entries(upload.parameters)) {
    body.append(name, value);
  }
  body.append("file", await fetchBlob(upload.uri), "upload.pdf");
  upload.signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", upload.url);
    for (const [name, value] of Object.entries(upload.headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      upload.onProgress?.(loaded / total);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error("Upload failed"));
    request.onabort = () => reject(new Error("Upload aborted"));
    upload.signal?.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

/** Stored files are IndexedDB blobs, which survive a reload; URIs are object URLs. */
export const browserFiles: Files = {
  async storeFile(uri, path) {
    await writeBlob(path, await fetchBlob(uri));
    URL.revokeObjectURL(uri);
  },

  async getUri(path) {
    const uri = URL.createObjectURL((await readBlob(path)) ?? new Blob());
    pathsByUri.set(uri, path);
    return uri;
  },

  readText: async (path) => (await readBlob(path))?.text() ?? null,
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  readBase64: async (uri) => encodeBase64(await fetchBlob(uri)),

  async listFiles(path) {
    const keys = await queryBlobStore((store) =>
      store.getAllKeys(getDirectoryRange(path)),
    );
    return keys.map((key) => String(key).slice(`${path}/`.length));
  },

  async deleteFile(uri) {
    const path = pathsByUri.get(uri);
    if (path) await queryBlobStore((store) => store.delete(path));
    URL.revokeObjectURL(uri);
  },

  deleteDirectory: (path) =>
    queryBlobStore((store) => store.delete(getDirectoryRange(path))),

  async deleteTemporaryFiles() {
    for (const uri of downloadNamesByUri.keys()) URL.revokeObjectURL(uri);
    downloadNamesByUri.clear();
  },

  uploadFile,

  async downloadFile(url, fileName) {
    const uri = URL.createObjectURL(await fetchBlob(url));
    downloadNamesByUri.set(uri, fileName);
    return uri;
  },
};
