// expo-document-picker and expo-print write to Expo Go's own cache directory,
// which expo-file-system does not let a project read on Android.
import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import type { DeviceServices } from "@/services/device/deviceServices";
import { expoDeviceServices } from "@/services/device/expo/deviceServices";
import {
  copyToTemporaryPdf,
  createTemporaryFile,
} from "@/services/device/expo/temporaryFiles";

export const androidExpoGoDeviceServices: DeviceServices = {
  ...expoDeviceServices,
  filePicker: {
    async pickPdfs({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        type: "application/pdf",
        multiple: allowsMultiple,
        copyToCacheDirectory: false,
      });
      return Promise.all(
        (assets ?? []).map(({ uri, name }) => copyToTemporaryPdf(uri, name)),
      );
    },
  },
  print: {
    async createPdf(html) {
      // The default page size is US Letter.
      const { base64 } = await printToFileAsync({ html, base64: true });
      if (!base64) throw new Error("printToFileAsync returned no base64 data");
      const file = createTemporaryFile("pages.pdf");
      file.write(base64, { encoding: "base64" });
      return file.uri;
    },
  },
};
