import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { getErrorMessage } from "@/api/errors";
import Banner, { type BannerProps } from "@/components/common/Banner";
import Button from "@/components/common/Button";
import OfflineBanner from "@/components/common/OfflineBanner";
import type { PartiesScreenState } from "@/hooks/parties/usePartiesScreen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatCount } from "@/services/formatCount";
import { type Fix, isInputProblem } from "@/services/parties/sendRules";

const FIX_LABELS: Partial<Record<Fix["type"], string>> = {
  signature: "Add one",
  parties: "Add party",
  signBy: "Change",
};

export type SendActionsProps = { state: PartiesScreenState };

/** One message at a time, so that the footer leaves room for the form. */
function getErrorBanner({
  editor,
  sending,
  goToFix,
}: PartiesScreenState): BannerProps | null {
  if (editor.saveState.status === "failed") {
    return {
      message: `Not saved yet. ${getErrorMessage(editor.saveState.error)}`,
      action: { label: "Try again", onPress: editor.saveForm },
    };
  }
  const [problem, ...otherProblems] = sending.problems.filter(
    (item) => !isInputProblem(item),
  );
  if (problem) {
    const remainder =
      otherProblems.length > 0
        ? `\n${otherProblems.length} more to fix after this.`
        : "";
    return {
      message: problem.message + remainder,
      action: {
        label: FIX_LABELS[problem.fix.type] ?? "Fix it",
        onPress: () => goToFix(problem.fix),
      },
    };
  }
  return sending.error ? { message: getErrorMessage(sending.error) } : null;
}

export default function SendActions({ state }: SendActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const errorBanner = isOnline ? getErrorBanner(state) : null;
  const partyCount = state.editor.form.parties.length;

  return (
    <>
      <OfflineBanner message="You’re offline. Keep typing, and send when you’re back online." />
      {errorBanner && <Banner tone="error" {...errorBanner} />}
      <Button
        icon={Send}
        label={
          partyCount > 0
            ? `Send to ${formatCount(partyCount, "person", "people")}`
            : "Send"
        }
        isDisabled={!isOnline}
        isLoading={state.sending.isSending || state.editor.isChangingRoles}
        onPress={state.handleSend}
      />
    </>
  );
}
