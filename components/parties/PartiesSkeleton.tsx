import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";

function PartyCardSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <Skeleton className="h-6 w-44 rounded-full" />
      <Skeleton className="h-3 w-16 rounded-full" />
      <Skeleton className="h-[52px] rounded-xl" />
      <Skeleton className="h-3 w-10 rounded-full" />
      <Skeleton className="h-[52px] rounded-xl" />
    </Card>
  );
}

export default function PartiesSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the parties"
      className="gap-3"
    >
      <PartyCardSkeleton />
      <PartyCardSkeleton />
    </View>
  );
}
