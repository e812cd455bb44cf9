import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useSession } from "@/hooks/useSession";
import PasswordSheet from "./PasswordSheet";

/** Opens once for an agent who chose "Use password" and then needed a code. */
export default function PasswordOffer(): ReactElement {
  const { state } = useSession();
  const isFocused = useIsFocused();
  const [isPending, setIsPending] = useState(
    state.status === "signedIn" && state.shouldOfferPassword,
  );
  return (
    <PasswordSheet
      purpose="offer"
      isVisible={isPending && isFocused}
      onClose={() => setIsPending(false)}
    />
  );
}
