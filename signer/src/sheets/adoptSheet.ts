import { DrawEditor } from "../ink/drawEditor";
import {
  encodeInk,
  type Ink,
  type InkEditor,
  type InkKind,
  type InkMethod,
} from "../ink/ink";
import { TypeEditor } from "../ink/typeEditor";
import {
  createButton,
  createErrorMessage,
  createOption,
  showButtonBusy,
} from "../ui/components";
import { createElement } from "../ui/dom";
import { openSheet } from "./sheet";

const METHOD_LABELS: [InkMethod, string][] = [
  ["drawn", "Draw"],
  ["typed", "Type"],
];
const ADOPT_LABELS = {
  signature: "Adopt and sign",
  initials: "Adopt and initial",
};

type AdoptOptions = {
  kind: InkKind;
  method: InkMethod;
  signerName: string;
  isReplacement: boolean;
};

/** Resolves with the adopted ink, or with null if the signer closes the sheet. */
export function openAdoptSheet(options: AdoptOptions): Promise<Ink | null> {
  const { kind, signerName, isReplacement } = options;
  let { method } = options;
  let ink: Ink | null = null;

  const error = createErrorMessage();
  const clearError = (): void => error.show(null);
  const editors: Record<InkMethod, InkEditor> = {
    drawn: new DrawEditor(kind, clearError),
    typed: new TypeEditor(kind, signerName, clearError),
  };
  const editorSlot = createElement(
    "form",
    { class: "adopt-editor" },
    editors[method].element,
  );
  const methodSwitch = createMethodSwitch(method, (selectedMethod) => {
    method = selectedMethod;
    editorSlot.replaceChildren(editors[method].element);
    clearError();
  });

  const label = isReplacement ? `Use new ${kind}` : ADOPT_LABELS[kind];
  const adoptButton = createButton({ label, variant: "primary" }, () =>
    adopt(method),
  );
  async function adopt(adoptedMethod: InkMethod): Promise<void> {
    const editor = editors[adoptedMethod];
    const problem = editor.findProblem();
    error.show(problem);
    if (problem) return;
    showButtonBusy(adoptButton, label);
    ink = encodeInk(await editor.renderCanvas(), adoptedMethod);
    dialog.close();
  }
  editorSlot.addEventListener("submit", (event) => {
    event.preventDefault();
    adoptButton.focus();
  });

  const dialog = openSheet(
    { title: `Your ${kind}`, className: "adopt-sheet", hasInput: true },
    methodSwitch,
    editorSlot,
    createElement(
      "div",
      { class: "adopt-footer stack" },
      error.element,
      createElement("p", { class: "caption" }, describeAdoption(options)),
      adoptButton,
    ),
  );
  return new Promise((resolve) =>
    dialog.addEventListener("close", () => resolve(ink)),
  );
}

function describeAdoption({ kind, isReplacement }: AdoptOptions): string {
  return isReplacement
    ? `This replaces your ${kind} everywhere in this document.`
    : `This counts as your ${kind}, just like ink. It goes only where you tap.`;
}

function createMethodSwitch(
  initialMethod: InkMethod,
  onChange: (method: InkMethod) => void,
): HTMLElement {
  const options = METHOD_LABELS.map(([method, label]) => {
    const { element, input } = createOption(
      { className: "pill", radioName: "method" },
      () => onChange(method),
      label,
    );
    input.checked = method === initialMethod;
    return element;
  });
  return createElement(
    "div",
    { class: "pills", role: "radiogroup", "aria-label": "Draw or type" },
    ...options,
  );
}
