/** Entry point of `/verify`. */
import type {
  ErrorBody,
  Verification,
  VerificationStatus,
} from "@/api/generated/types.gen";
import { MAX_VERIFIED_COPY_BYTES } from "@/constants/limits";
import {
  createHero,
  type HeroContent,
  showButtonBusy,
  updateButton,
} from "./ui/components";
import { getElement, setChildren } from "./ui/dom";

const RESULTS: Record<VerificationStatus, HeroContent> = {
  intact: {
    icon: "shield-check",
    tone: "success",
    heading: "This copy is intact",
    explanation:
      "It is exactly the PDF that was sealed. Nothing has changed since.",
  },
  altered: {
    icon: "shield-alert",
    tone: "error",
    heading: "This copy was altered",
    explanation:
      "It differs from the PDF that was sealed. Even saving it again in another app does that. Use the PDF from the completion email instead.",
  },
  unknown: {
    icon: "shield-question-mark",
    tone: "muted",
    heading: "This file is unknown",
    explanation:
      "It matches no document sealed here. It may come from somewhere else, or its sender may have deleted their account.",
  },
};

const CHECKING: HeroContent = {
  icon: "shield-check",
  tone: "muted",
  heading: "Checking your copy",
  explanation: "A large file can take a moment to upload.",
};

const fileInput = getElement<HTMLInputElement>("file");
const chooseButton = getElement("choose");
let isChecking = false;

function describeFailure(explanation: string): HeroContent {
  return {
    icon: "circle-alert",
    tone: "warning",
    heading: "Couldn’t check this file",
    explanation,
  };
}

async function requestVerification(file: File): Promise<HeroContent> {
  if (file.size > MAX_VERIFIED_COPY_BYTES) {
    return describeFailure(
      "It is over 200 MB, which is larger than any sealed PDF.",
    );
  }
  const body = new FormData();
  body.append("file", file);
  try {
    const response = await fetch("/verify", { method: "POST", body });
    const result: Verification | ErrorBody = await response.json();
    return "verificationStatus" in result
      ? RESULTS[result.verificationStatus]
      : describeFailure(result.message);
  } catch {
    return describeFailure(
      "Check your connection, then choose the file again.",
    );
  }
}

function showResult(content: HeroContent, file: File): void {
  setChildren(getElement("result"), createHero(content, file.name));
}

async function checkFile(file: File | undefined): Promise<void> {
  if (!file || isChecking) return;
  isChecking = true;
  showButtonBusy(chooseButton, "Checking…");
  showResult(CHECKING, file);
  showResult(await requestVerification(file), file);
  updateButton(chooseButton, {
    label: "Choose another PDF",
    variant: "secondary",
  });
  // Otherwise choosing the same file again fires no `change` event.
  fileInput.value = "";
  isChecking = false;
}

chooseButton.addEventListener("click", () => isChecking || fileInput.click());
fileInput.addEventListener("change", () => checkFile(fileInput.files?.[0]));
addEventListener("dragover", (event) => event.preventDefault());
addEventListener("drop", (event) => {
  event.preventDefault();
  void checkFile(event.dataTransfer?.files[0]);
});
