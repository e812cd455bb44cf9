import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";
import type { Network } from "../network";

export const expoNetwork: Network = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void =>
      listener(state.isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);

    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // A suspended app receives no network events.
      AppState.addEventListener("change", (appState) => {
        if (appState === "active") readState();
      }),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
