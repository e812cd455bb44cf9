import { differenceInMinutes } from "date-fns/differenceInMinutes";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Document } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import ErrorBanner from "@/components/common/ErrorBanner";
import IconTile from "@/components/common/IconTile";
import SectionLabel from "@/components/common/SectionLabel";
import { useCopyVerification } from "@/hooks/document-detail/useCopyVerification";
import { useVerifyDocument } from "@/hooks/queries/useDownloads";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { formatDateTime } from "@/services/documents/time";
import CopyVerificationResult from "./CopyVerificationResult";
import SealHash from "./SealHash";

export type SealCardProps = { document: Document; sealHash: string; now: Date };

function describeLastCheck(verifiedAt: string | null, now: Date): string {
  if (!verifiedAt) return "Not checked yet";
  return `Stored PDF checked ${differenceInMinutes(now, verifiedAt) < 1 ? "just now" : formatDateTime(verifiedAt, now)}`;
}

export default function SealCard({
  document,
  sealHash,
  now,
}: SealCardProps): ReactElement {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const verification = useVerifyDocument(document.id);
  const copyVerification = useCopyVerification(document.id);
  const isAltered = document.verificationStatus === "altered";
  const intactTitle = document.verifiedAt
    ? "Unchanged since sealing"
    : "Sealed";

  function handleVerify(): void {
    verification.mutate(undefined, {
      onSuccess: ({ verificationStatus }) =>
        showToast(
          verificationStatus === "intact"
            ? { message: "The stored PDF matches its seal" }
            : { tone: "error", message: "The stored PDF has been altered" },
        ),
    });
  }

  return (
    <>
      <SectionLabel>Seal</SectionLabel>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile
            icon={isAltered ? ShieldAlert : ShieldCheck}
            tone={isAltered ? "error" : "success"}
          />
          <View className="flex-1">
            <AppText variant="strong" color={isAltered ? "error" : "text"}>
              {isAltered ? "Altered since sealing" : intactTitle}
            </AppText>
            <AppText variant="secondary">
              {describeLastCheck(document.verifiedAt, now)}
            </AppText>
          </View>
        </View>
        <SealHash hash={sealHash} />
        <ErrorBanner error={verification.error} />
        <CopyVerificationResult verification={copyVerification} />
        <View className="-mx-2 -mb-2 -mt-1 flex-row flex-wrap justify-evenly">
          <Button
            label="Verify now"
            variant="text"
            isDisabled={!isOnline}
            isLoading={verification.isPending}
            onPress={handleVerify}
          />
          <Button
            label="Verify a copy"
            variant="text"
            isDisabled={!isOnline || copyVerification.uploadFraction !== null}
            onPress={copyVerification.pickCopy}
          />
        </View>
      </Card>
    </>
  );
}
