import type { SignerSession } from "@/api/generated/types.gen";
import { downloadUrl } from "./api";
import { closeAllSheets } from "./sheets/sheet";
import { createHero, createIcon, type HeroContent } from "./ui/components";
import { type Child, createElement, getElement, setChildren } from "./ui/dom";
import { createContact, createPerson } from "./ui/people";

/** Shows the status of a party who has signed or declined. */
export function showOutcomeScreen(session: SignerSession): void {
  const main = getElement("main");
  const content = createElement(
    "div",
    { class: "stack" },
    createElement(
      "div",
      { class: "card stack" },
      createHero(describeOutcome(session), session.title),
      createDownloadLink(session),
    ),
    ...(session.isInApp ? [] : createDetails(session)),
  );
  // Polling mostly returns the same status, which must not move the focus.
  if (main.textContent === content.textContent) return;

  closeAllSheets();
  document.body.className = "card-layout has-web-font";
  const topBar = getElement("top-bar");
  topBar.className = "top-bar";
  setChildren(topBar, topBar.querySelector(".brand"));
  setChildren(main, content);
  content.querySelector("h1")?.focus();
}

function describeOutcome({
  state,
  sender,
  waitingFor,
  isInPerson,
}: SignerSession): HeroContent {
  const handBack = `Please hand the phone back to ${sender.name}.`;
  if (state === "declined") {
    return {
      icon: "circle-x",
      tone: "muted",
      heading: "You declined to sign",
      explanation: isInPerson
        ? handBack
        : `${sender.name} has been told. If you change your mind, ask for a new link.`,
    };
  }
  const signed = {
    icon: "check",
    tone: "success",
    heading: "You’ve signed",
  } as const;
  const delivery =
    "You’ll get the sealed PDF by email once everyone has signed.";
  if (isInPerson)
    return {
      ...signed,
      icon: "smartphone",
      explanation: `${handBack} ${delivery}`,
    };
  if (state === "completed") {
    return {
      icon: "badge-check",
      tone: "success",
      heading: "Signed and sealed",
      explanation:
        "Everyone has signed. You also get the sealed PDF by email, with its audit trail.",
    };
  }
  return {
    ...signed,
    explanation:
      waitingFor.length > 0
        ? `There’s nothing more to do. ${delivery}`
        : "That was the last signature. Sealing your PDF…",
  };
}

function createDownloadLink({
  state,
  waitingFor,
  isInApp,
}: SignerSession): Child {
  const isSealing = state === "waiting" && waitingFor.length === 0;
  if (isInApp || isSealing || state === "declined") return null;
  const [variant, label] =
    state === "completed"
      ? ["primary", "Download sealed PDF"]
      : ["secondary", "Download a copy"];
  return createElement(
    "a",
    // A `download` attribute would hide the notice page for an altered PDF.
    { class: `button button-${variant}`, href: downloadUrl },
    createIcon("download"),
    label,
  );
}

function createDetails({
  state,
  waitingFor,
  sender,
}: SignerSession): HTMLElement[] {
  const others =
    state === "waiting"
      ? waitingFor.map((name) => createPerson(name, name, null))
      : [];
  return [
    ...createSection("Still to sign", others),
    ...createSection("Sent by", [createContact(sender)]),
  ];
}

function createSection(label: string, rows: HTMLElement[]): HTMLElement[] {
  if (rows.length === 0) return [];
  return [
    createElement("h2", { class: "section-label" }, label),
    createElement("div", { class: "card stack" }, ...rows),
  ];
}
