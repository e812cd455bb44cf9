import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootStackParamList } from "./routes";

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** While true, a client may hold the phone, so nothing else of the account may appear. */
export function isSigningOnPhone(): boolean {
  return (
    navigationRef.isReady() &&
    navigationRef.getCurrentRoute()?.name === "SignOnPhone"
  );
}

export function isDocumentDetailOpen(documentId: string): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  return (
    route?.name === "DocumentDetail" && route.params.documentId === documentId
  );
}
