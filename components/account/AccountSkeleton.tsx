import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";

export default function AccountSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your account"
      className="gap-9"
    >
      <CardSkeleton iconClassName="h-14 w-14 rounded-full" />
      <CardSkeleton iconClassName="h-9 w-9 rounded-xl" />
      <CardSkeleton iconClassName="h-9 w-9 rounded-xl" />
    </View>
  );
}

function CardSkeleton({
  iconClassName,
}: {
  iconClassName: string;
}): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <Skeleton className={iconClassName} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2 rounded-full" />
        <Skeleton className="h-3 w-3/4 rounded-full" />
      </View>
    </Card>
  );
}
