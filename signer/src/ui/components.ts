import type { Tone } from "@/constants/theme";
import { type Child, createElement, setChildren } from "./dom";

/** Each name has a rule in `styles/icons.css`. */
export type IconName =
  | "badge-check"
  | "book-open"
  | "check"
  | "chevron-left"
  | "circle-alert"
  | "circle-x"
  | "download"
  | "ellipsis"
  | "file-text"
  | "info"
  | "loader-circle"
  | "clock"
  | "mail"
  | "pen-line"
  | "phone"
  | "shield-alert"
  | "shield-check"
  | "shield-question-mark"
  | "smartphone"
  | "undo-2"
  | "wifi-off"
  | "x"
  | "zoom-in"
  | "zoom-out";

export type ButtonAppearance = {
  label: string;
  variant: "primary" | "secondary" | "text" | "quiet";
  icon?: IconName;
  isDisabled?: boolean;
};

export function createIcon(name: IconName): HTMLElement {
  return createElement("span", { class: `icon icon-${name}` });
}

export function createButton(
  appearance: ButtonAppearance,
  onClick: () => void,
): HTMLButtonElement {
  const button = createElement("button", { type: "button" });
  updateButton(button, appearance);
  button.addEventListener("click", () => {
    if (button.getAttribute("aria-disabled") !== "true") onClick();
  });
  return button;
}

/** Uses `aria-disabled`, because `disabled` would drop the keyboard focus. */
export function updateButton(
  button: HTMLElement,
  { label, variant, icon, isDisabled = false }: ButtonAppearance,
): void {
  button.className = `button button-${variant}`;
  button.setAttribute("aria-disabled", String(isDisabled));
  setChildren(button, icon && createIcon(icon), label);
}

export function showButtonBusy(button: HTMLElement, label: string): void {
  updateButton(button, {
    label,
    variant: "primary",
    icon: "loader-circle",
    isDisabled: true,
  });
}

export function createIconButton(
  icon: IconName,
  label: string,
  onClick: () => void,
): HTMLButtonElement {
  const button = createElement(
    "button",
    { type: "button", class: "icon-button", "aria-label": label },
    createIcon(icon),
  );
  button.addEventListener("click", onClick);
  return button;
}

export function createBanner(
  tone: Tone,
  icon: IconName,
  message: string,
): HTMLElement {
  return createElement(
    "p",
    { class: `banner tone-${tone}` },
    createIcon(icon),
    message,
  );
}

export type ErrorMessage = {
  element: HTMLElement;
  show(message: string | null): void;
};

export function createErrorMessage(): ErrorMessage {
  const element = createElement("div", { role: "alert" });
  return {
    element,
    show(message) {
      if (element.textContent === (message ?? "")) return;
      setChildren(
        element,
        message && createBanner("error", "circle-alert", message),
      );
    },
  };
}

export type HeroContent = {
  icon: IconName;
  tone: Tone;
  heading: string;
  explanation: string;
};

export function createHero(
  { icon, tone, heading, explanation }: HeroContent,
  documentName: string,
): HTMLElement {
  return createElement(
    "div",
    { class: "hero" },
    createElement(
      "span",
      { class: `hero-badge tone-${tone}` },
      createIcon(icon),
    ),
    createElement("h1", { tabindex: -1 }, heading),
    createElement("p", { class: "muted" }, explanation),
    createElement(
      "p",
      { class: "document-name" },
      createIcon("file-text"),
      createElement("bdi", {}, documentName),
    ),
  );
}

export type Option = { element: HTMLLabelElement; input: HTMLInputElement };

/** Creates a labelled checkbox, or a radio button of the group `radioName`. */
export function createOption(
  { className, radioName }: { className: string; radioName?: string },
  onChange: (isChecked: boolean) => void,
  ...label: Child[]
): Option {
  const input = createElement("input", {
    type: radioName ? "radio" : "checkbox",
    name: radioName,
  });
  input.addEventListener("change", () => onChange(input.checked));
  const text = createElement("span", {}, ...label);
  return {
    input,
    element: createElement("label", { class: className }, input, text),
  };
}
