import type { PartyInput } from "@/api/generated/types.gen";

export const AGENT_EMAIL = "dana@harbour.example";
export const AGENT_PROFILE = {
  name: "Dana Reyes",
  brokerage: "Harborline Realty",
  phone: "(555) 010-0142",
};

/** The buyers and sellers named in the sample forms. */
export const MARIA = {
  name: "Maria Santos",
  email: "maria@mail.example",
  role: "buyer",
  roleIndex: 1,
} satisfies PartyInput;
export const SAM = {
  name: "Sam Santos",
  email: "sam@mail.example",
  role: "buyer",
  roleIndex: 2,
} satisfies PartyInput;
export const PRIYA = {
  name: "Priya Nair",
  email: "priya@mail.example",
  role: "seller",
  roleIndex: 1,
} satisfies PartyInput;
export const DANIEL = {
  name: "Daniel Okafor",
  email: "daniel@mail.example",
  role: "seller",
  roleIndex: 2,
} satisfies PartyInput;
