import Constants from "expo-constants";
import { Platform } from "react-native";

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? "8787";

/** The dev server runs on the host that served the bundle. In a browser, `?api=` overrides it. */
export function getDevServerUrl(): string {
  if (Platform.OS === "web") {
    const overrideUrl = new URLSearchParams(location.search).get("api");
    return overrideUrl ?? `http://${location.hostname}:${SERVER_PORT}`;
  }
  // Expo Go reports Metro's address; a development build has CURBSIGN_API_URL instead.
  const { hostUri, extra } = Constants.expoConfig ?? {};
  return hostUri
    ? `http://${hostUri.replace(/:\d+$/, "")}:${SERVER_PORT}`
    : extra?.apiBaseUrl;
}
