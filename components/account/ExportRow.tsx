import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import ErrorBanner from "@/components/common/ErrorBanner";
import MenuRow from "@/components/common/MenuRow";
import { useExportAccount } from "@/hooks/queries/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";

export type ExportRowProps = { description: string };

export default function ExportRow({
  description,
}: ExportRowProps): ReactElement {
  const isOnline = useIsOnline();
  const { mutate: exportAccount, isPending, error } = useExportAccount();
  return (
    <>
      <MenuRow
        icon={Download}
        label="Export everything"
        description={isPending ? "Preparing your ZIP file…" : description}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={exportAccount}
      />
      <ErrorBanner error={error} className="mb-3" />
    </>
  );
}
