import { MAX_TEXT_LENGTH } from "@/constants/limits";
import { declineSigning, RefusalError } from "../api";
import type { SessionStore } from "../sessionStore";
import {
  type ButtonAppearance,
  createButton,
  createErrorMessage,
  showButtonBusy,
  updateButton,
} from "../ui/components";
import { createElement } from "../ui/dom";
import { openSheet } from "./sheet";

const DECLINE_BUTTON: ButtonAppearance = {
  label: "Decline to sign",
  variant: "primary",
};

/** Outlives the sheet, so that closing it to reread a clause keeps the text. */
const reasonInput = createElement("textarea", {
  class: "text-input",
  rows: 3,
  maxlength: MAX_TEXT_LENGTH,
  dir: "auto",
  placeholder: "For example: the closing date is wrong",
});

export function openDeclineSheet(store: SessionStore): void {
  const senderName = store.session.sender.name;
  const error = createErrorMessage();

  const declineButton = createButton(DECLINE_BUTTON, async () => {
    const reason = reasonInput.value.trim();
    error.show(
      reason
        ? null
        : `Add a few words, so that ${senderName} knows what to do next.`,
    );
    if (!reason) return reasonInput.focus();
    showButtonBusy(declineButton, "Sending…");
    try {
      await store.update(declineSigning(reason));
    } catch (cause) {
      error.show(
        cause instanceof RefusalError
          ? cause.message
          : "That didn’t go through. Check your connection and try again.",
      );
      updateButton(declineButton, DECLINE_BUTTON);
    }
  });

  const dialog = openSheet(
    { title: "Can’t sign this?", hasInput: true },
    createElement(
      "p",
      { class: "muted" },
      `${senderName} will be told, and your reason goes in the audit trail. To sign later, you’ll need a new link.`,
    ),
    createElement(
      "label",
      { class: "input-label" },
      "Your reason",
      reasonInput,
    ),
    error.element,
    declineButton,
    createButton({ label: "Go back", variant: "quiet" }, () => dialog.close()),
  );
}
