import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import type { ConfirmationSheetProps } from "@/hooks/useConfirmation";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { openAboveTabs } from "@/navigation/openAboveTabs";
import type { RootNavigation } from "@/navigation/routes";
import type { LocalFile } from "@/services/device/files";
import {
  createTitleFromFileName,
  type TitleForm,
  titleFormSchema,
} from "@/services/uploads/title";
import { type DraftUpload, useDraftUpload } from "./useDraftUpload";
import { type Packet, usePacket } from "./usePacket";

type NewDocumentState = {
  control: Control<TitleForm>;
  packet: Packet;
  upload: DraftUpload;
  leaveConfirmation: ConfirmationSheetProps;
  handleContinue: () => void;
  handleTakePhotos: () => void;
};

export function useNewDocument(
  sharedFiles: LocalFile[] | undefined,
): NewDocumentState {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const packet = usePacket();
  const upload = useDraftUpload();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: "" },
  });
  const typedTitle = useWatch({ control, name: "title" }).trim();
  const leaveConfirmation = useLeaveConfirmation(
    isFocused && (typedTitle !== "" || packet.files.length > 0),
    upload.discardPartialDraft,
  );

  const addSharedFiles = useEffectEvent(packet.addFiles);
  useEffect(() => {
    if (sharedFiles) addSharedFiles(sharedFiles);
  }, [sharedFiles]);

  // The title follows the first file until the agent types another.
  const suggestedTitle = useRef("");
  const suggestTitle = useEffectEvent((fileName: string) => {
    if (typedTitle !== "" && typedTitle !== suggestedTitle.current) return;
    suggestedTitle.current = createTitleFromFileName(fileName);
    reset({ title: suggestedTitle.current }, { keepFieldsRef: true });
  });
  const firstFileName = packet.files[0]?.name ?? "";
  useEffect(() => suggestTitle(firstFileName), [firstFileName]);

  async function uploadPacket({ title }: TitleForm): Promise<void> {
    Keyboard.dismiss();
    const document = await upload.createDraft(packet.files, title);
    if (document) openAboveTabs(navigation, "FieldReview", document.id);
  }

  function openCapture({ title }: Partial<TitleForm>): void {
    Keyboard.dismiss();
    navigation.navigate("Capture", { title });
  }

  return {
    control,
    packet,
    upload,
    leaveConfirmation,
    handleContinue: handleSubmit(uploadPacket),
    handleTakePhotos: typedTitle
      ? handleSubmit(openCapture)
      : () => openCapture({}),
  };
}
