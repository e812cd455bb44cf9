import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { AddNearby } from "@/hooks/field-review/useAddNearby";
import type { Editor } from "@/hooks/field-review/useEditor";
import { isField } from "@/services/fields/draft";
import PageStatus from "./PageStatus";
import FieldPanel from "./panels/FieldPanel";
import MarkupPanel from "./panels/MarkupPanel";
import MultiSelectPanel from "./panels/MultiSelectPanel";
import RotatePanel from "./panels/RotatePanel";
import Toolbar from "./Toolbar";

const BAR_CLASS = "gap-2 border-t border-border bg-screen px-4 pb-3 pt-2";

export type BottomBarProps = {
  editor: Editor;
  nearby: AddNearby;
  /** Shown until the fields have loaded. */
  placeholder: ReactNode;
};

export default function BottomBar({
  editor,
  nearby,
  placeholder,
}: BottomBarProps): ReactElement {
  const { box, multipleBoxes } = editor.selection;
  if (!editor.isLoaded) return <View className={BAR_CLASS}>{placeholder}</View>;
  if (multipleBoxes)
    return <MultiSelectPanel editor={editor} boxes={multipleBoxes} />;
  if (box && isField(box)) return <FieldPanel editor={editor} field={box} />;
  if (box) return <MarkupPanel editor={editor} markup={box} nearby={nearby} />;
  if (editor.openSheet === "rotation") return <RotatePanel editor={editor} />;
  return (
    <View className={BAR_CLASS}>
      <PageStatus editor={editor} />
      <Toolbar editor={editor} isBusy={nearby.isPending} />
    </View>
  );
}
