import type { ReactElement } from "react";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import Skeleton from "@/components/common/Skeleton";
import { useAccount } from "@/hooks/queries/useAccount";

/** Captures are stored per account, so the camera waits until the account is known. */
export default function CaptureLoading(): ReactElement {
  const { data, error, isPaused, refetch } = useAccount();
  return (
    <Screen header={<ScreenHeader title="Take photos" />}>
      {!data && (error || isPaused) ? (
        <ErrorState
          title="Couldn’t open the camera"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <Skeleton className="aspect-[3/4] w-full rounded-2xl" />
      )}
    </Screen>
  );
}
