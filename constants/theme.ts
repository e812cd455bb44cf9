/** Design tokens, shared by the app, the signer page and the emails. */
export const colors = {
  screen: "#f5f6f9",
  card: "#ffffff",
  text: "#20222c",
  /** `text` at 70% opacity over `card`. */
  muted: "#63646b",
  border: "#e4e5ea",
  accent: "#c71c4b",
  accentTint: "#f9e8ed",
  success: "#0b7a55",
  successTint: "#e7f2ee",
  warning: "#a35a00",
  warningTint: "#f8f1e8",
  error: "#b42318",
  errorTint: "#f8e9e8",
  info: "#1c6bc7",
  infoTint: "#e8f0f9",
  ink: "#16245c",
} as const;

export const partyColors = [
  "#1c6bc7",
  "#6b1cc7",
  "#0b7a55",
  "#a35a00",
  "#0e7490",
  "#a21c7a",
] as const;
