import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from "react";
import { setApiSession } from "@/api/client";
import { useDevice } from "@/hooks/useDevice";
import { useIsOnline } from "@/hooks/useIsOnline";
import {
  type Session,
  SessionContext,
  type SessionEndReason,
  type SessionState,
} from "@/hooks/useSession";
import { queryPersister } from "@/lib/queryPersister";
import { SESSION_TOKEN_KEY } from "@/services/device/secureStore";

/** Renders `children` once the stored session has been read. */
export default function SessionProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const { secureStore, files } = useDevice();
  const [state, setState] = useState<SessionState | null>(null);

  const endSession = useCallback(
    async (endReason: SessionEndReason): Promise<void> => {
      setApiSession(null);
      setState({ status: "signedOut", endReason });
      await Promise.allSettled([
        secureStore.deleteItem(SESSION_TOKEN_KEY),
        files.deleteTemporaryFiles(),
      ]);
    },
    [secureStore, files],
  );

  const activateSession = useCallback(
    (token: string, shouldOfferPassword = false): void => {
      setApiSession({ token, onExpired: () => void endSession("expired") });
      setState({ status: "signedIn", shouldOfferPassword });
    },
    [endSession],
  );

  const startSession: Session["startSession"] = async (token, options) => {
    await secureStore.setItem(SESSION_TOKEN_KEY, token);
    activateSession(token, options?.shouldOfferPassword);
  };

  useEffect(() => {
    secureStore
      .getItem(SESSION_TOKEN_KEY)
      // Android cannot decrypt the item after its keystore is reset.
      .catch(() => null)
      .then((token) => {
        if (token) activateSession(token);
        else setState({ status: "signedOut", endReason: null });
      });
    return () => setApiSession(null);
  }, [secureStore, activateSession]);

  // An effect runs after the session's query client has unmounted, so nothing rewrites the cache.
  useEffect(() => {
    if (state?.status === "signedOut") void queryPersister.removeClient();
  }, [state]);

  usePushUnregistration(state?.status === "signedOut");

  if (!state) return null;
  return (
    <SessionContext value={{ state, startSession, endSession }}>
      {children}
    </SessionContext>
  );
}

/**
 * After an offline sign-out the server still has this phone's push token. Android
 * can invalidate it only online, so each launch and reconnection tries again.
 */
function usePushUnregistration(isSignedOut: boolean): void {
  const { push } = useDevice();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isSignedOut) void Promise.allSettled([push.unregister()]);
  }, [push, isSignedOut, isOnline]);
}
