import type { SignerSession } from "@/api/generated/types.gen";
import { downloadUrl } from "../api";
import type { SessionStore } from "../sessionStore";
import { openDeclineSheet } from "../sheets/declineSheet";
import { openDisclosureSheet } from "../sheets/disclosureSheet";
import {
  createBanner,
  createButton,
  createErrorMessage,
  createOption,
} from "../ui/components";
import { createElement } from "../ui/dom";
import { createPerson } from "../ui/people";
import { formatCount } from "../ui/text";

export type WelcomePanel = {
  element: HTMLElement;
  /** Returns whether the consent box is checked, and asks for it if it is not. */
  requireConsent(): boolean;
};

export function createWelcomePanel(
  store: SessionStore,
  stepCount: number,
  onStart: () => void,
): WelcomePanel {
  const { sender, isInApp } = store.session;
  const error = createErrorMessage();
  const consent = createOption(
    { className: "option" },
    () => error.show(null),
    "I agree to sign and receive records electronically.",
  );

  function requireConsent(): boolean {
    if (!consent.input.checked) {
      error.show("Check the box to sign electronically.");
      consent.input.focus();
    }
    return consent.input.checked;
  }

  const element = createElement(
    "section",
    { class: "panel welcome", "aria-label": "Welcome" },
    createIntroduction(store.session, stepCount),
    error.element,
    createElement(
      "div",
      { class: "consent" },
      consent.element,
      createButton({ label: "What this means", variant: "text" }, () =>
        openDisclosureSheet(sender),
      ),
    ),
    createButton(
      { label: "Review and sign", variant: "primary" },
      () => requireConsent() && onStart(),
    ),
    createElement(
      "div",
      { class: "welcome-links" },
      !isInApp &&
        createElement(
          "a",
          { class: "button button-text", href: downloadUrl, download: "" },
          "Download PDF",
        ),
      createButton({ label: "I can’t sign this", variant: "quiet" }, () =>
        openDeclineSheet(store),
      ),
    ),
  );
  return { element, requireConsent };
}

function createIntroduction(
  { sender, signer, title, pages, signByText }: SignerSession,
  stepCount: number,
): HTMLElement {
  const senderDetails = [sender.brokerage, sender.phone]
    .filter(Boolean)
    .join(" · ");
  return createElement(
    "div",
    { class: "welcome-introduction stack" },
    createPerson(
      sender.name,
      `${sender.name} sent you this`,
      senderDetails || sender.email,
    ),
    createElement(
      "div",
      {},
      createElement("h2", { class: "welcome-title", dir: "auto" }, title),
      createElement(
        "p",
        { class: "welcome-summary muted" },
        "Signing as ",
        createElement("strong", { dir: "auto" }, signer.name),
        " · ",
        createElement(
          "span",
          {},
          `${formatCount(stepCount, "place")}, ${formatCount(pages.length, "page")}`,
        ),
      ),
    ),
    signByText && createBanner("warning", "clock", `Sign by ${signByText}`),
  );
}
