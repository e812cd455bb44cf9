import type { ReactElement } from "react";
import { getErrorMessage, isTransientError } from "@/api/errors";
import Banner from "@/components/common/Banner";
import OfflineBanner from "@/components/common/OfflineBanner";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useIsOnline } from "@/hooks/useIsOnline";

export type SaveNoticeProps = { editor: Editor };

export default function SaveNotice({
  editor: { saveState, flushEdits },
}: SaveNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <OfflineBanner message="Offline — changes save when you reconnect" />
    );
  if (saveState.status !== "failed") return null;

  const detail = isTransientError(saveState.error)
    ? "Still trying…"
    : getErrorMessage(saveState.error);
  return (
    <Banner
      tone="error"
      message={`Changes not saved. ${detail}`}
      action={{ label: "Try again", onPress: flushEdits }}
    />
  );
}
