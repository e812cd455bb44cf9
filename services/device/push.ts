export type PushPermission = "granted" | "denied" | "undetermined";
export type PushPlatform = "ios" | "android";

export type Push = {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, unless the agent has refused it permanently. */
  requestPermission(): Promise<PushPermission>;
  /** The APNs or FCM token. Rejects on a device or build that cannot provide one. */
  getDeviceToken(): Promise<{ token: string; platform: PushPlatform }>;
  /** Invalidates the token and removes the delivered notifications. */
  unregister(): Promise<void>;
  /** `shouldShow` is called for each notification that arrives in the foreground. */
  setForegroundFilter(shouldShow: () => boolean): void;
  /** Delivers each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (documentId: string) => void): () => void;
};
