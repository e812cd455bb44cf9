import { type ReactElement, useRef } from "react";
import { ScrollView, View } from "react-native";
import AppText from "@/components/common/AppText";
import type { CaptureEditor } from "@/hooks/capture/useCaptureEditor";
import type { Capture } from "@/services/capture/capture";
import { clamp } from "@/services/fields/geometry";
import PageThumbnail, { THUMBNAIL_GAP } from "./PageThumbnail";

export type ThumbnailStripProps = { capture: Capture; editor: CaptureEditor };

export default function ThumbnailStrip({
  capture: { id, pageIds },
  editor,
}: ThumbnailStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  if (pageIds.length === 0) {
    return (
      <View className="min-h-[90px] justify-center px-8">
        <AppText
          variant="label"
          weight="regular"
          color="border"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          Lay the page flat and fit all four corners in the frame. One photo per
          page.
        </AppText>
      </View>
    );
  }

  return (
    <View className="h-[90px]">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
        contentContainerStyle={{
          alignItems: "center",
          gap: THUMBNAIL_GAP,
          paddingHorizontal: 16,
        }}
      >
        {pageIds.map((pageId, index) => (
          <PageThumbnail
            key={pageId}
            captureId={id}
            pageId={pageId}
            pageNumber={index + 1}
            isSelected={index === editor.selection?.index}
            onPress={() => editor.setSelection({ index, mode: "review" })}
            onDrop={(indexOffset) =>
              editor.movePage(
                index,
                clamp(index + indexOffset, 0, pageIds.length - 1),
              )
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}
