import { partyColors } from "@/constants/theme";

/** Identifies one signer of a document, such as Buyer 2. */
export type SignerRole = {
  role: "buyer" | "seller" | "other";
  roleIndex: number;
  roleLabel: string | null;
};

const ROLE_NAMES = { buyer: "Buyer", seller: "Seller", other: "Other" };
const FIRST_COLOR_INDEX = { buyer: 0, seller: 2, other: 4 };

export function formatRole({ role, roleIndex, roleLabel }: SignerRole): string {
  return roleLabel ?? `${ROLE_NAMES[role]} ${roleIndex}`;
}

export function getRoleColor({ role, roleIndex }: SignerRole): string {
  const index = (FIRST_COLOR_INDEX[role] + roleIndex - 1) % partyColors.length;
  return partyColors[index] ?? partyColors[0];
}
