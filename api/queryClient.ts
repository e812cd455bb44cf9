import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";
import { AppState } from "react-native";
import type { Network } from "@/services/device/network";
import { isTransientError } from "./errors";

const MAX_RETRY_COUNT = 1;
const RETRY_DELAY_MS = 500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && isTransientError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // The default pauses a mutation while offline, which would send or void
      // a document long after the agent has left the screen.
      mutations: { networkMode: "always" },
    },
  });
}

/** Makes queries pause while offline or in the background, and refetch afterwards. */
export function subscribeToDeviceState(network: Network): () => void {
  const unsubscribeFromNetwork = network.subscribe((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
