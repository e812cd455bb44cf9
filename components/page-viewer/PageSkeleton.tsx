import type { ReactElement } from "react";
import { View } from "react-native";
import Skeleton from "@/components/common/Skeleton";

const LAST_LINE_WIDTHS = ["w-2/3", "w-5/6", "w-1/2", "w-3/4"];

export default function PageSkeleton(): ReactElement {
  return (
    <View className="gap-7 p-8">
      <Skeleton className="h-4 w-1/2 self-center rounded" />
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} className="gap-2.5">
          <Skeleton className="h-2 rounded" />
          <Skeleton className="h-2 rounded" />
          <Skeleton className={`h-2 rounded ${width}`} />
        </View>
      ))}
    </View>
  );
}
