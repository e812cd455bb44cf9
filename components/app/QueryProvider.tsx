import { QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { createQueryClient, subscribeToDeviceState } from "@/api/queryClient";
import { useDevice } from "@/hooks/useDevice";
import { useSession } from "@/hooks/useSession";
import { persistOptions } from "@/lib/queryPersister";

/**
 * Each session has its own client and remounts `children`, so neither a late
 * response nor a screen's state can reach the next account.
 */
export default function QueryProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { network } = useDevice();
  const { state } = useSession();

  useEffect(() => subscribeToDeviceState(network), [network]);

  return (
    <ClientProvider
      key={state.status}
      isPersisted={state.status === "signedIn"}
    >
      {children}
    </ClientProvider>
  );
}

function ClientProvider({
  isPersisted,
  children,
}: PropsWithChildren<{ isPersisted: boolean }>): ReactElement {
  const [client] = useState(createQueryClient);
  return isPersisted ? (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
}
