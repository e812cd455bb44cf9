import type { MediaServices } from "@/services/device/media";
import { browserCamera } from "./camera";
import { BrowserDateTimePicker } from "./dateTimePicker";
import { browserFilePicker } from "./filePicker";
import { browserFiles } from "./files";
import { browserIncomingShare } from "./incomingShare";
import { browserPrint } from "./print";
import { browserShare } from "./share";

export const browserMediaServices: MediaServices = {
  camera: browserCamera,
  filePicker: browserFilePicker,
  files: browserFiles,
  incomingShare: browserIncomingShare,
  print: browserPrint,
  share: browserShare,
  DateTimePicker: BrowserDateTimePicker,
};
