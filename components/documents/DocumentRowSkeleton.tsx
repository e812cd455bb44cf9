import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";

export default function DocumentRowSkeleton(): ReactElement {
  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-xl" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-3/4 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-6 w-14 rounded-full" />
        <Skeleton className="h-3 w-24 rounded-full" />
        <Skeleton className="ml-auto h-3 w-14 rounded-full" />
      </View>
    </Card>
  );
}
