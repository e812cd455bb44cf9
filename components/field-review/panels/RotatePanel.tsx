import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import RowGroup from "@/components/common/RowGroup";
import ToggleRow from "@/components/common/ToggleRow";
import ToolButton from "@/components/field-review/ToolButton";
import type { Editor } from "@/hooks/field-review/useEditor";
import { type QuarterTurn, rotatePage } from "@/services/fields/rotatePage";
import Panel from "./Panel";

export type RotatePanelProps = { editor: Editor };

export default function RotatePanel({
  editor,
}: RotatePanelProps): ReactElement {
  const { viewer, applyEdit, getPage } = editor;
  const pageCount = viewer.pages.length;
  // Not the viewer's current page, which changes when a rotation resizes the page.
  const [page, setPage] = useState(viewer.visiblePages.current);
  const [isAllPages, setIsAllPages] = useState(false);

  function selectPage(selectedPage: number): void {
    setPage(selectedPage);
    viewer.goToPage(selectedPage);
  }

  function rotatePages(turn: QuarterTurn): void {
    const targets = isAllPages ? viewer.pages : [getPage(page)];
    applyEdit((draft) =>
      targets.reduce(
        (result, target) => rotatePage(result, target, turn),
        draft,
      ),
    );
    selectPage(isAllPages ? 1 : page);
  }

  const actions = (
    <>
      <ToolButton
        icon={RotateCcw}
        label="Turn left"
        onPress={() => rotatePages(270)}
      />
      <ToolButton
        icon={RotateCw}
        label="Turn right"
        onPress={() => rotatePages(90)}
      />
    </>
  );

  return (
    <Panel
      title="Rotate pages"
      onClose={() => editor.setOpenSheet(null)}
      actions={actions}
    >
      {pageCount > 1 && (
        <>
          <View className="flex-row items-center justify-between">
            <IconButton
              icon={ChevronLeft}
              label="Previous page"
              variant="tinted"
              isDisabled={isAllPages || page === 1}
              onPress={() => selectPage(page - 1)}
            />
            <AppText variant="label" className="shrink text-center">
              {isAllPages
                ? `All ${pageCount} pages`
                : `Page ${page} of ${pageCount}`}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label="Next page"
              variant="tinted"
              isDisabled={isAllPages || page === pageCount}
              onPress={() => selectPage(page + 1)}
            />
          </View>
          <RowGroup>
            <ToggleRow
              label="Turn every page"
              isOn={isAllPages}
              onChange={setIsAllPages}
            />
          </RowGroup>
        </>
      )}
    </Panel>
  );
}
