import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";

function RowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-3/5 rounded-full" />
        <Skeleton className="h-3 w-4/5 rounded-full" />
      </View>
      <Skeleton className="h-6 w-16 rounded-full" />
    </View>
  );
}

export default function DetailSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the document"
      className="gap-3"
    >
      <Card className="gap-3">
        <Skeleton className="h-6 w-14 rounded-full" />
        <Skeleton className="h-6 w-3/4 rounded-full" />
        <Skeleton className="h-3 w-24 rounded-full" />
        <Skeleton className="h-1.5 rounded-full" />
      </Card>
      <Skeleton className="mt-1 h-3 w-16 rounded-full" />
      <Card className="gap-8">
        <RowSkeleton />
        <RowSkeleton />
      </Card>
    </View>
  );
}
