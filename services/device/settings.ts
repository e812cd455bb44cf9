export type Settings = {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};
