import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from "expo-document-picker";
import { File } from "expo-file-system";
import type { FilePicker } from "../filePicker";
import type { LocalFile } from "../files";
import { copyToTemporaryPdf } from "./temporaryFiles";

/** Relocates the picker's copy to the directory that sign-out deletes. */
async function importAsset(asset: DocumentPickerAsset): Promise<LocalFile> {
  const file = await copyToTemporaryPdf(asset.uri, asset.name);
  new File(asset.uri).delete();
  return file;
}

export const expoFilePicker: FilePicker = {
  async pickPdfs({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: "application/pdf",
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return Promise.all((assets ?? []).map(importAsset));
  },
};
