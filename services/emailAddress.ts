import * as z from "zod";

const MAX_ADDRESS_LENGTH = 254;
/** Zero-width and direction marks, which contact apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const MAILBOX_PATTERN = /^([^<>]*)<([^<>]*)>$/;
/** Dot-separated segments on both sides of the @, ending in a top-level domain. */
const ADDRESS_PATTERN =
  /^[^\s@.,;:"<>()]+(\.[^\s@.,;:"<>()]+)*@([a-z\d\u00C0-\uFFFF-]+\.)+[a-z\u00C0-\uFFFF][a-z\d\u00C0-\uFFFF-]+$/;

/** `name` is empty unless the text had the form `Name <address>`. */
export type Mailbox = { name: string; email: string };

const addressSchema = z
  .email({ pattern: ADDRESS_PATTERN })
  .max(MAX_ADDRESS_LENGTH);

/** Parses an address as it is typed or pasted. Returns null unless `input` holds exactly one. */
export function parseMailbox(input: string): Mailbox | null {
  const text = input
    .replace(INVISIBLE_CHARACTERS, "")
    .trim()
    .replace(/[,;.]+$/, "");
  const [, name = "", address = text] = text.match(MAILBOX_PATTERN) ?? [];
  const email = address
    .trim()
    .toLowerCase()
    .replace(/^mailto:([^?]*).*/, "$1");
  if (!addressSchema.safeParse(email).success) return null;
  return { name: name.trim().replace(/^"(.*)"$/, "$1"), email };
}

export const emailAddressSchema = z
  .string()
  .transform((input) => parseMailbox(input)?.email)
  .pipe(z.string("Enter an email address like name@example.com."));
