import { useEffect, useImperativeHandle } from "react";
import { TextInput } from "react-native";
import type {
  CameraPermission,
  CameraPreviewProps,
} from "@/services/device/camera";
import type { DateTimePickerProps } from "@/services/device/dateTimePicker";
import type { LocalFile } from "@/services/device/files";
import type { MediaServices } from "@/services/device/media";
import { createFilesDouble, type FilesDouble } from "./files";

/** The nth photo has the content `photo n`. */
function createCameraDouble(files: FilesDouble) {
  let photoCount = 0;
  const takePhoto = jest.fn(async () => {
    photoCount += 1;
    return files.createTemporaryFile("photo.jpg", `photo ${photoCount}`);
  });

  return {
    takePhoto,
    getPermission: jest.fn(async (): Promise<CameraPermission> => "granted"),
    requestPermission: jest.fn(
      async (): Promise<CameraPermission> => "granted",
    ),
    Preview({ ref, onReady }: CameraPreviewProps) {
      useImperativeHandle(ref, () => ({ takePhoto }));
      useEffect(onReady, [onReady]);
      return null;
    },
    rotatePhoto: async (uri: string) =>
      files.createTemporaryFile(
        "photo.jpg",
        `rotated ${files.readContent(uri)}`,
      ),
  };
}

function createIncomingShareDouble() {
  let listener: ((files: LocalFile[]) => void) | null = null;
  let pendingFiles: LocalFile[] | null = null;

  return {
    subscribe(newListener: (files: LocalFile[]) => void) {
      listener = newListener;
      if (pendingFiles) listener(pendingFiles);
      pendingFiles = null;
      return () => {
        listener = null;
      };
    },
    emitShare(files: LocalFile[]) {
      if (listener) listener(files);
      else pendingFiles = files;
    },
  };
}

/** Accepts an ISO timestamp through `changeText`. */
function DateTimePickerDouble({ label, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

export function createMediaDoubles() {
  const files = createFilesDouble();
  return {
    files,
    camera: createCameraDouble(files),
    filePicker: { pickPdfs: jest.fn(async (): Promise<LocalFile[]> => []) },
    incomingShare: createIncomingShareDouble(),
    print: {
      createPdf: jest.fn(async (html: string) =>
        files.createTemporaryFile("print.pdf", html),
      ),
    },
    share: { shareFile: jest.fn(async () => {}) },
    DateTimePicker: DateTimePickerDouble,
  } satisfies MediaServices;
}
