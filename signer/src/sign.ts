/** Entry point of `/sign/{token}`. */
import type { SignerSession } from "@/api/generated/types.gen";
import { DocumentScreen } from "./documentScreen";
import { showOutcomeScreen } from "./outcomeScreen";
import { SessionStore } from "./sessionStore";
import { clearProgress } from "./signing/progressStorage";
import { getElement } from "./ui/dom";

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

if (initialSession.state === "signing") new DocumentScreen(store).show();
showOutcomeIfFinished(initialSession);
store.subscribe(showOutcomeIfFinished);
store.startPolling();
