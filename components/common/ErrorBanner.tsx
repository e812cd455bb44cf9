import type { ReactElement } from "react";
import { getErrorMessage } from "@/api/errors";
import Banner from "./Banner";

export type ErrorBannerProps = {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  onRetry?: () => void;
  className?: string;
};

export default function ErrorBanner({
  error,
  onRetry,
  className,
}: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: "Try again", onPress: onRetry }}
      className={className}
    />
  );
}
