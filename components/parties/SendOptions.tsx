import type { ReactElement } from "react";
import { View } from "react-native";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import ToggleRow from "@/components/common/ToggleRow";
import type { PartiesScreenState } from "@/hooks/parties/usePartiesScreen";
import { useNow } from "@/hooks/useNow";
import { useSheet } from "@/hooks/useSheet";
import { formatDeadline } from "@/services/documents/time";
import { getSignerKey } from "@/services/fields/signers";
import { setOrdered } from "@/services/parties/partyForm";
import CopyRecipientsSheet from "./CopyRecipientsSheet";
import SignBySheet from "./SignBySheet";
import SigningOrderRow from "./SigningOrderRow";

export type SendOptionsProps = { state: PartiesScreenState };

export default function SendOptions({
  state: { editor, signBy, setSignBy, signBySheet },
}: SendOptionsProps): ReactElement {
  const { parties, copyRecipients, isOrdered } = editor.form;
  const copySheet = useSheet();
  const now = useNow();

  return (
    <>
      <RowGroup>
        {parties.length > 1 && (
          <View>
            <ToggleRow
              label="Sign in order"
              description={
                isOrdered
                  ? "1 signs first. Ties sign together."
                  : "Off: everyone signs at once"
              }
              isOn={isOrdered}
              onChange={(isOn) =>
                editor.updateForm((form) => setOrdered(form, isOn))
              }
            />
            {isOrdered &&
              parties.map((party) => (
                <SigningOrderRow
                  key={getSignerKey(party)}
                  party={party}
                  editor={editor}
                />
              ))}
          </View>
        )}
        <MenuRow
          label="Sign by"
          description={
            signBy ? `Due ${formatDeadline(signBy, now)}` : "No deadline"
          }
          onPress={signBySheet.open}
        />
        <MenuRow
          label="Send a copy to"
          description={copyRecipients.join(", ") || "Nobody else"}
          onPress={copySheet.open}
        />
      </RowGroup>
      <SignBySheet
        {...signBySheet.props}
        signBy={signBy}
        now={now}
        onChange={setSignBy}
      />
      <CopyRecipientsSheet
        {...copySheet.props}
        emails={copyRecipients}
        onChange={(emails) =>
          editor.updateForm((form) => ({ ...form, copyRecipients: emails }))
        }
      />
    </>
  );
}
