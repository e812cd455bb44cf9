import type { ComponentType } from "react";
import type { Camera } from "./camera";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { FilePicker } from "./filePicker";
import type { Files } from "./files";
import type { IncomingShare } from "./incomingShare";
import type { Print } from "./print";
import type { Share } from "./share";

/** The device services for files, the camera and the system's pickers. */
export type MediaServices = {
  camera: Camera;
  filePicker: FilePicker;
  files: Files;
  incomingShare: IncomingShare;
  print: Print;
  share: Share;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
