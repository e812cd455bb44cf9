import Ellipsis from "lucide-react-native/icons/ellipsis";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import StatusChip from "@/components/common/StatusChip";
import PageStrip from "@/components/page-viewer/PageStrip";
import type { PageSummary } from "@/components/page-viewer/PageStripItem";
import type { Editor } from "@/hooks/field-review/useEditor";
import {
  findNextFieldToReview,
  isField,
  needsReview,
} from "@/services/fields/draft";
import { getBoxColor } from "@/services/fields/labels";
import { formatCount } from "@/services/formatCount";

const SAVE_LABELS = { saved: "Saved", saving: "Saving…", failed: "Not saved" };

export type PageStatusProps = { editor: Editor };

export default function PageStatus({ editor }: PageStatusProps): ReactElement {
  const { draft, boxes, viewer, selection, saveState } = editor;
  const page = viewer.visiblePages.current;
  const firstFieldToReview = findNextFieldToReview(draft);

  function getPageSummary(summaryPage: number): PageSummary {
    const fields = boxes.filter(
      (box) => box.page === summaryPage && isField(box),
    );
    return {
      colors: [...new Set(fields.map(getBoxColor))],
      description:
        fields.length > 0 ? formatCount(fields.length, "field") : "no fields",
    };
  }

  const hasStrip = viewer.pages.length > 1;
  const caption = (
    <AppText variant="secondary" numberOfLines={1} className="pl-1">
      Page {page} of {viewer.pages.length} · {getPageSummary(page).description}
      {editor.canUndo && ` · ${SAVE_LABELS[saveState.status]}`}
    </AppText>
  );

  return (
    <View className="-ml-1 -mr-2 gap-0.5">
      {hasStrip && caption}
      <View className="flex-row items-center">
        <View className="flex-1">
          {hasStrip ? (
            <PageStrip viewer={viewer} getPageSummary={getPageSummary} />
          ) : (
            caption
          )}
        </View>
        {firstFieldToReview && (
          <Pressable
            role="button"
            onPress={() => selection.selectBox(firstFieldToReview)}
            className="min-h-12 justify-center pl-2 active:opacity-60"
          >
            <StatusChip
              tone="warning"
              icon={ScanSearch}
              label={`${draft.fields.filter(needsReview).length} to check`}
            />
          </Pressable>
        )}
        <IconButton
          icon={Ellipsis}
          label="More"
          variant="plain"
          onPress={() => editor.setOpenSheet("more")}
        />
      </View>
    </View>
  );
}
