import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { LocalFile } from "../files";

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "temporary");
}

/** Each file gets its own directory, so equal names never collide. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  // `File` leaves square brackets in a name unencoded, and Android rejects such a URI.
  return new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
}

export async function copyToTemporaryPdf(
  uri: string,
  name: string,
): Promise<LocalFile> {
  // iOS writes the on-disk name unescaped into the multipart header, so `name` is not used here.
  const copy = createTemporaryFile("upload.pdf");
  await new File(uri).copy(copy);
  return { uri: copy.uri, name, size: copy.size };
}
