import { parseMailbox } from "@/services/emailAddress";

const COMMON_DOMAINS = [
  "gmail.com",
  "yahoo.com",
  "hotmail.com",
  "outlook.com",
  "icloud.com",
  "comcast.net",
  "verizon.net",
  "sbcglobal.net",
  "protonmail.com",
];
/** Real providers that are one edit away from a common domain. */
const SIMILAR_REAL_DOMAINS = ["mail.com", "email.com", "ymail.com"];

/** Whether one insertion, deletion, substitution or transposition turns `typed` into `expected`. */
function isOneEditAway(typed: string, expected: string): boolean {
  if (typed === expected) return false;
  let prefixLength = 0;
  while (typed[prefixLength] === expected[prefixLength]) prefixLength += 1;
  const typedRest = typed.slice(prefixLength);
  const expectedRest = expected.slice(prefixLength);
  return (
    typedRest.slice(1) === expectedRest ||
    typedRest === expectedRest.slice(1) ||
    typedRest.slice(1) === expectedRest.slice(1) ||
    typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2) ===
      expectedRest
  );
}

/** Returns the corrected address if the domain in `text` looks mistyped. */
export function suggestEmailCorrection(text: string): string | null {
  const [localPart, domain = ""] = parseMailbox(text)?.email.split("@") ?? [];
  if (SIMILAR_REAL_DOMAINS.includes(domain)) return null;
  const correctedDomain = COMMON_DOMAINS.find((common) =>
    isOneEditAway(domain, common),
  );
  return correctedDomain ? `${localPart}@${correctedDomain}` : null;
}
