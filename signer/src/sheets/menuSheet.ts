import { downloadUrl } from "../api";
import type { SessionStore } from "../sessionStore";
import { createIcon, type IconName } from "../ui/components";
import { createElement } from "../ui/dom";
import { createContact } from "../ui/people";
import { openDeclineSheet } from "./declineSheet";
import { openDisclosureSheet } from "./disclosureSheet";
import { openSheet } from "./sheet";

export function openMenuSheet(
  store: SessionStore,
  onReadFromStart: () => void,
): void {
  const { sender, isInApp } = store.session;

  function createItem(
    icon: IconName,
    label: string,
    onSelect: () => void,
  ): HTMLElement {
    const item = createElement(
      "button",
      { type: "button", class: "menu-item" },
      createIcon(icon),
      label,
    );
    item.addEventListener("click", () => {
      dialog.close();
      onSelect();
    });
    return item;
  }

  const dialog = openSheet(
    { title: "Options" },
    createElement(
      "div",
      {},
      createItem("book-open", "Read from the start", onReadFromStart),
      !isInApp &&
        createElement(
          "a",
          { class: "menu-item", href: downloadUrl, download: "" },
          createIcon("download"),
          "Download PDF",
        ),
      createItem("info", "About signing electronically", () =>
        openDisclosureSheet(sender),
      ),
      createItem("circle-x", "I can’t sign this", () =>
        openDeclineSheet(store),
      ),
    ),
    createElement("h3", { class: "section-label" }, "Questions?"),
    createContact(sender),
  );
}
