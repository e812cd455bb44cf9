import type { Sender } from "@/api/generated/types.gen";
import { createIcon, type IconName } from "./components";
import { createElement } from "./dom";
import { getInitials } from "./text";

export function createPerson(
  name: string,
  headline: string,
  caption: string | null,
): HTMLElement {
  return createElement(
    "div",
    { class: "person" },
    createElement(
      "span",
      { class: "avatar", "aria-hidden": "true" },
      getInitials(name),
    ),
    createElement(
      "div",
      {},
      createElement("p", { class: "person-name" }, headline),
      caption && createElement("p", { class: "caption" }, caption),
    ),
  );
}

export function createContact({
  name,
  brokerage,
  phone,
  email,
}: Sender): HTMLElement {
  const address = email.split("@").map(encodeURIComponent).join("@");
  return createElement(
    "div",
    { class: "stack" },
    createPerson(name, name, brokerage),
    phone &&
      createContactLink("phone", `tel:${getDialableNumber(phone)}`, phone),
    createContactLink("mail", `mailto:${address}`, email),
  );
}

/** Drops punctuation, and any extension ("ext. 12") that follows the number. */
function getDialableNumber(phone: string): string {
  const number = /[\d+][^\p{L}#]*/u.exec(phone)?.[0] ?? "";
  return number.replace(/[^\d+]/g, "");
}

function createContactLink(
  icon: IconName,
  href: string,
  text: string,
): HTMLElement {
  return createElement(
    "a",
    { class: "contact-link", href },
    createIcon(icon),
    text,
  );
}
