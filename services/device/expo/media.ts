import type { MediaServices } from "../media";
import { expoCamera } from "./camera";
import { ExpoDateTimePicker } from "./dateTimePicker";
import { expoFilePicker } from "./filePicker";
import { expoFiles } from "./files";
import { expoIncomingShare } from "./incomingShare";
import { expoPrint } from "./print";
import { expoShare } from "./share";

export const expoMediaServices: MediaServices = {
  camera: expoCamera,
  filePicker: expoFilePicker,
  files: expoFiles,
  incomingShare: expoIncomingShare,
  print: expoPrint,
  share: expoShare,
  DateTimePicker: ExpoDateTimePicker,
};
