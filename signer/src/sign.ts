/** Entry point of `/sign/{token}`. */
import type { SignerSession } from "@/api/generated/types.gen";
import { DocumentScreen } from "./documentScreen";
import { showOutcomeScreen } from "./outcomeScreen";
import { SessionStore } from "./sessionStore";
import { clearProgress } from "./signing/progressStorage";
import { getElement } from "./ui/dom";
import { waitForImagePaint } from "./ui/imagePaint";

const FIRST_PAGE_TIMEOUT_MS = 800;

const initialSession: SignerSession = JSON.parse(
  getElement<HTMLScriptElement>("session").text,
);

const store = new SessionStore(initialSession, () => {
  clearProgress(initialSession);
  // The server answers the same URL with a notice page.
  location.reload();
});

function showOutcomeIfFinished(session: SignerSession): void {
  if (session.state === "signing") return;
  clearProgress(session);
  showOutcomeScreen(session);
}

async function startPage(): Promise<void> {
  if (initialSession.state === "signing") {
    // On a slow phone, building the screen first would delay the paint of page 1.
    await waitForImagePaint(
      getElement("first-page-image"),
      FIRST_PAGE_TIMEOUT_MS,
    );
    new DocumentScreen(store).show();
  }
  showOutcomeIfFinished(initialSession);
  store.subscribe(showOutcomeIfFinished);
  store.startPolling();
}

void startPage();
