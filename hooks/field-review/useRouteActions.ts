import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { RootScreenProps } from "@/navigation/routes";
import { isField } from "@/services/fields/draft";
import { isSameSigner } from "@/services/fields/signers";
import type { SignerRole } from "@/services/roles";
import type { AddNearby } from "./useAddNearby";
import type { Editor } from "./useEditor";

type ScreenProps = RootScreenProps<"FieldReview">;

/** Where a signer with no other field signs: near the bottom of the last page. */
const DEFAULT_ANCHOR = { x: 0.1, y: 0.85, w: 0.01, h: 0.01 };

/** Applies, once, the fix that the Parties screen passed in the route. */
export function useRouteActions(
  { boxes, selection, viewer, isLoaded }: Editor,
  nearby: AddNearby,
): void {
  const navigation = useNavigation<ScreenProps["navigation"]>();
  const { focusFieldId, addSignatureFor } =
    useRoute<ScreenProps["route"]>().params;

  const focusField = useEffectEvent((fieldId: string) => {
    const field = boxes.find(({ id }) => id === fieldId);
    if (field) selection.selectBox(field);
  });

  const addSignature = useEffectEvent((signer: SignerRole) => {
    const lastField = boxes
      .filter((box) => isField(box) && isSameSigner(box, signer))
      .at(-1);
    nearby.addFields({
      type: "signature",
      signers: [signer],
      anchor: lastField ?? { ...DEFAULT_ANCHOR, page: viewer.pages.length },
      onAdded: ([field]) => field && selection.selectBox(field, "positioning"),
    });
  });

  useEffect(() => {
    if (!isLoaded || !(focusFieldId || addSignatureFor)) return;
    navigation.setParams({
      focusFieldId: undefined,
      addSignatureFor: undefined,
    });
    if (focusFieldId) focusField(focusFieldId);
    if (addSignatureFor) addSignature(addSignatureFor);
  }, [isLoaded, focusFieldId, addSignatureFor, navigation]);
}
