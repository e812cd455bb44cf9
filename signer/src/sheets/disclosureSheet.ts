import type { Sender } from "@/api/generated/types.gen";
import { createElement, getElement } from "../ui/dom";
import { createContact } from "../ui/people";
import { openSheet } from "./sheet";

/** The wording comes from the server, which records its version with each signature. */
export function openDisclosureSheet(sender: Sender): void {
  openSheet(
    { title: "Signing electronically" },
    getElement<HTMLTemplateElement>("disclosure").content.cloneNode(true),
    createElement("h3", { class: "section-label" }, "Sent by"),
    createContact(sender),
  );
}
