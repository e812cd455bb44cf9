import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import ErrorState from "@/components/common/ErrorState";
import { shadows } from "@/constants/theme";
import PageSkeleton from "./PageSkeleton";

export type PagesPlaceholderProps = {
  query: UseQueryResult;
  onRetry: () => void;
};

/** The loading, offline and error states of a viewer whose pages are not known yet. */
export default function PagesPlaceholder({
  query,
  onRetry,
}: PagesPlaceholderProps): ReactElement {
  if (query.isError || query.isPaused) {
    return (
      <ErrorState
        title="Couldn’t load the pages"
        error={query.error}
        onRetry={onRetry}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the pages"
      className="mx-4 mt-1.5 aspect-[17/22] bg-card"
      style={shadows.card}
    >
      <PageSkeleton />
    </View>
  );
}
