/** Design tokens, shared by the app, the signer page and the emails. */
export const colors = {
  screen: "#f5f6f9",
  card: "#ffffff",
  text: "#20222c",
  /** `text` at 70% opacity over `card`. */
  muted: "#63646b",
  mutedTint: "#ececef",
  border: "#e4e5ea",
  /** Inactive controls that need a 3:1 contrast against `card`. */
  inactive: "#8f9099",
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

/** A foreground colour that has a matching `${Tone}Tint` background. */
export type Tone =
  "accent" | "info" | "success" | "warning" | "error" | "muted";

/** Each role has its own palette, so a buyer never shares a seller's colour. */
export const partyColors = {
  buyer: ["#1c6bc7", "#6b1cc7", "#1e3a8a", "#86198f"],
  seller: ["#0b7a55", "#a35a00", "#4d6b0f", "#7c2d12"],
  other: ["#0e7490", "#a21c7a", "#475569", "#713f12"],
} as const;

/** One family per weight: Android does not select a font file by `fontWeight`. */
export const fontFamilies = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
} as const;

export const shadows = {
  card: { boxShadow: "0 1px 3px rgba(32, 34, 44, 0.07)" },
  overlay: { boxShadow: "0 0 24px rgba(32, 34, 44, 0.18)" },
} as const;
