import Constants from "expo-constants";
import { Platform } from "react-native";

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? "8787";

/** The dev server runs on the host that served the bundle. In a browser, `?api=` overrides it. */
export function getDevServerUrl(): string {
  if (Platform.OS === "web") {
    const overrideUrl = new URLSearchParams(location.search).get("api");
    return overrideUrl ?? `http://${location.hostname}:${SERVER_PORT}`;
  }
  const hostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return `http://${hostname}:${SERVER_PORT}`;
}
