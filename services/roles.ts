import { partyColors } from "@/constants/theme";

/** Identifies one signer of a document, such as Buyer 2. */
export type SignerRole = {
  role: "buyer" | "seller" | "other";
  roleIndex: number;
  roleLabel: string | null;
};

const ROLE_NAMES = { buyer: "Buyer", seller: "Seller", other: "Other" };

export function formatRole({ role, roleIndex, roleLabel }: SignerRole): string {
  return roleLabel ?? `${ROLE_NAMES[role]} ${roleIndex}`;
}

export function getRoleColor({ role, roleIndex }: SignerRole): string {
  const palette = partyColors[role];
  return palette[(roleIndex - 1) % palette.length] ?? palette[0];
}
