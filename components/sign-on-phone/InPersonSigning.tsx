import { type ReactElement, useState } from "react";
import type { Document, Party } from "@/api/generated/types.gen";
import { useSigningSession } from "@/hooks/sign-on-phone/useSigningSession";
import HandoverIntro from "./HandoverIntro";
import LockedSigning from "./LockedSigning";

export type InPersonSigningProps = { document: Document; party: Party };

export default function InPersonSigning({
  document,
  party,
}: InPersonSigningProps): ReactElement {
  const session = useSigningSession(document.id, party.id);
  const [isHandedOver, setIsHandedOver] = useState(false);

  if (isHandedOver) return <LockedSigning party={party} session={session} />;
  return (
    <HandoverIntro
      party={party}
      documentTitle={document.title}
      isStarting={session.isPending}
      error={session.error}
      onStart={() =>
        session.mutate(undefined, { onSuccess: () => setIsHandedOver(true) })
      }
    />
  );
}
