import type {
  Files,
  UploadRequest,
  UploadResponse,
} from "@/services/device/files";

const STORAGE_PREFIX = "file:///storage/";
const TEMPORARY_PREFIX = "file:///temporary/";

/** An in-memory file system. `contents` maps each URI to its text. */
export function createFilesDouble() {
  const contents = new Map<string, string>();
  let temporaryFileCount = 0;

  function createTemporaryFile(name: string, content: string) {
    temporaryFileCount += 1;
    const uri = `${TEMPORARY_PREFIX}${temporaryFileCount}/${name}`;
    contents.set(uri, content);
    return uri;
  }

  function createLocalFile(name: string) {
    return { uri: createTemporaryFile(name, name), name, size: name.length };
  }

  function readContent(uri: string) {
    const content = contents.get(uri);
    if (content === undefined) throw new Error(`No file exists at ${uri}`);
    return content;
  }

  async function deleteByPrefix(prefix: string) {
    for (const uri of contents.keys()) {
      if (uri.startsWith(prefix)) contents.delete(uri);
    }
  }

  const files = {
    async storeFile(uri, path) {
      contents.set(STORAGE_PREFIX + path, readContent(uri));
      contents.delete(uri);
    },
    getUri: async (path) => STORAGE_PREFIX + path,
    readText: async (path) => contents.get(STORAGE_PREFIX + path) ?? null,
    async writeText(path, text) {
      contents.set(STORAGE_PREFIX + path, text);
    },
    readBase64: async (uri) => btoa(readContent(uri)),
    async listFiles(path) {
      const prefix = `${STORAGE_PREFIX}${path}/`;
      return [...contents.keys()]
        .filter((uri) => uri.startsWith(prefix))
        .map((uri) => uri.slice(prefix.length));
    },
    async deleteFile(uri) {
      contents.delete(uri);
    },
    deleteDirectory: (path) => deleteByPrefix(`${STORAGE_PREFIX}${path}/`),
    deleteTemporaryFiles: () => deleteByPrefix(TEMPORARY_PREFIX),
    // Posts JSON instead of multipart, so that a test server needs no multipart parser.
    uploadFile: jest.fn(
      async (request: UploadRequest): Promise<UploadResponse> => {
        const response = await fetch(request.url, {
          method: "POST",
          headers: { ...request.headers, "Content-Type": "application/json" },
          body: JSON.stringify({
            ...request.parameters,
            file: readContent(request.uri),
          }),
          signal: request.signal,
        });
        return { status: response.status, body: await response.text() };
      },
    ),
    downloadFile: jest.fn(async (url: string, fileName: string) =>
      createTemporaryFile(fileName, url),
    ),
  } satisfies Files;

  return {
    ...files,
    contents,
    createTemporaryFile,
    createLocalFile,
    readContent,
  };
}

export type FilesDouble = ReturnType<typeof createFilesDouble>;
