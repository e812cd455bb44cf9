import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import Button from "@/components/common/Button";
import ErrorBanner from "@/components/common/ErrorBanner";
import OfflineBanner from "@/components/common/OfflineBanner";
import RowGroup from "@/components/common/RowGroup";
import RowLabel from "@/components/common/RowLabel";
import { colors } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";

export type DetectionStatusProps = {
  detection: UseQueryResult;
  skip: UseMutationResult<void, Error, void>;
  /** False when only the saved fields are loading. */
  isDetecting: boolean;
};

export default function DetectionStatus({
  detection,
  skip,
  isDetecting,
}: DetectionStatusProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <OfflineBanner message="Offline — the fields will load when you reconnect" />
    );
  if (detection.isError)
    return <ErrorBanner error={detection.error} onRetry={detection.refetch} />;

  return (
    <>
      <ErrorBanner error={skip.error} />
      <RowGroup>
        <View className="flex-row items-center gap-3">
          <ActivityIndicator
            aria-label="Loading the fields"
            color={colors.accent}
          />
          {isDetecting ? (
            <RowLabel
              label="Finding who signs where…"
              description="This can take up to a minute."
            />
          ) : (
            <RowLabel label="Loading the fields…" />
          )}
        </View>
      </RowGroup>
      {isDetecting && (
        <Button
          label="Skip and add fields myself"
          variant="text"
          isLoading={skip.isPending}
          onPress={skip.mutate}
        />
      )}
    </>
  );
}
