import { createIconButton } from "../ui/components";
import { type Child, createElement } from "../ui/dom";

/** The duration of the closing animation in `styles/sheets.css`. */
const CLOSE_DURATION_MS = 200;

type SheetOptions = {
  title: string;
  className?: string;
  /** Keeps a stray tap on the backdrop from discarding what the signer entered. */
  hasInput?: boolean;
};

/** Opens a modal bottom sheet. The browser traps the focus and restores it on `close()`. */
export function openSheet(
  { title, className = "", hasInput = false }: SheetOptions,
  ...children: Child[]
): HTMLDialogElement {
  const heading = createElement("h2", { tabindex: -1, autofocus: "" }, title);
  const closeButton = createIconButton("x", "Close", () => dialog.close());
  const dialog = createElement(
    "dialog",
    { class: `sheet ${className}`, "aria-label": title },
    createElement(
      "div",
      { class: "sheet-body" },
      createElement("div", { class: "sheet-header" }, heading, closeButton),
      ...children,
    ),
  );
  dialog.addEventListener("click", ({ target }) => {
    if (target === dialog && !hasInput) dialog.close();
  });
  dialog.addEventListener("close", () => {
    dialog.inert = true;
    dialog.setAttribute("aria-hidden", "true");
    setTimeout(() => dialog.remove(), CLOSE_DURATION_MS);
  });
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}

export function closeAllSheets(): void {
  for (const dialog of document.querySelectorAll("dialog")) dialog.close();
}
