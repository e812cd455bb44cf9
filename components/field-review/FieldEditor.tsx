import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import type { Document, PageImage } from "@/api/generated/types.gen";
import IconButton from "@/components/common/IconButton";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import UnsavedChangesGuard from "@/components/common/UnsavedChangesGuard";
import { useAddNearby } from "@/hooks/field-review/useAddNearby";
import { useEditor } from "@/hooks/field-review/useEditor";
import { useRouteActions } from "@/hooks/field-review/useRouteActions";
import { useDetection, useSkipDetection } from "@/hooks/queries/useDetection";
import type { FieldChangeLog } from "@/services/fields/changeLogFormat";
import BottomBar from "./BottomBar";
import DetectionStatus from "./DetectionStatus";
import EditorSheets from "./EditorSheets";
import BoxCanvas from "./overlay/BoxCanvas";
import TopBar from "./TopBar";

export const FIELD_REVIEW_TITLE = "Review fields";

export type FieldEditorProps = {
  document: Document;
  pages: PageImage[];
  changeLog: FieldChangeLog;
  onRenewUrls: () => void;
};

export default function FieldEditor({
  document,
  pages,
  changeLog,
  onRenewUrls,
}: FieldEditorProps): ReactElement {
  const detection = useDetection(document.id, document.pageCount);
  const skip = useSkipDetection(document.id);
  const editor = useEditor(
    document.id,
    pages,
    changeLog,
    detection.data !== undefined,
  );
  const nearby = useAddNearby(editor);
  useRouteActions(editor, nearby);

  const undoButton = (
    <IconButton
      icon={Undo2}
      label="Undo"
      isDisabled={!editor.isLoaded || !editor.canUndo}
      onPress={editor.undoEdit}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={FIELD_REVIEW_TITLE}
          subtitle={document.title}
          actions={undoButton}
        />
      }
    >
      <BoxCanvas
        editor={editor}
        onRenewUrls={onRenewUrls}
        topBar={
          <TopBar
            editor={editor}
            hasDigitalSignature={document.files.some(
              (file) => file.hasDigitalSignature,
            )}
            isDetectionSkipped={skip.isSuccess}
          />
        }
        bottomBar={
          <BottomBar
            editor={editor}
            nearby={nearby}
            placeholder={
              <DetectionStatus
                detection={detection}
                skip={skip}
                isDetecting={document.status !== "ready"}
              />
            }
          />
        }
      />
      <EditorSheets editor={editor} />
      <UnsavedChangesGuard
        hasUnsavedChanges={editor.saveState.status !== "saved"}
        saveChanges={editor.flushEdits}
        discardChanges={editor.discardEdits}
      />
    </Screen>
  );
}
