import type { SignerSession } from "@/api/generated/types.gen";
import { RefusalError, reportView } from "./api";

const REFRESH_INTERVAL_MS = 60_000;
const WAITING_INTERVAL_MS = 10_000;
const SEALING_INTERVAL_MS = 1_000;
const RETRY_INTERVAL_MS = 5_000;

type Listener = (session: SignerSession) => void;

/**
 * Holds the session and keeps it current: the date changes at midnight, other
 * parties sign, and the link can be voided while the page is open.
 */
export class SessionStore {
  /** The session in the HTML has a `dateText` that ignores the signer's time zone. */
  isLocalized = false;
  /** Whether the last request got no response. `navigator.onLine` stays true on a weak signal. */
  isOffline = false;
  private readonly listeners: Listener[] = [];
  private timer: number | undefined;

  constructor(
    public session: SignerSession,
    private readonly onLinkInvalid: () => void,
  ) {}

  subscribe(listener: Listener): void {
    this.listeners.push(listener);
  }

  startPolling(): void {
    const refresh = (): void => void this.refresh();
    addEventListener("online", refresh);
    addEventListener("offline", refresh);
    document.addEventListener("visibilitychange", refresh);
    refresh();
  }

  /** Stores the session that `request` returns, or rethrows its error. */
  async update(request: Promise<SignerSession>): Promise<void> {
    try {
      this.setSession(await request);
    } catch (error) {
      this.handleFailure(error);
      throw error;
    }
  }

  private setSession(session: SignerSession): void {
    // A refresh that was sent before Finish can be answered after it.
    if (session.state === "signing" && this.session.state !== "signing") return;
    this.session = session;
    this.isLocalized = true;
    this.isOffline = false;
    this.notifyListeners();
    this.scheduleRefresh(getRefreshInterval(session));
  }

  private handleFailure(error: unknown): void {
    if (this.isFinal()) return;
    const isRefusal = error instanceof RefusalError;
    if (isRefusal && error.isLinkInvalid) this.onLinkInvalid();
    this.isOffline = !isRefusal;
    this.notifyListeners();
    this.scheduleRefresh(RETRY_INTERVAL_MS);
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener(this.session);
  }

  private isFinal(): boolean {
    const { state, isInPerson } = this.session;
    return state !== "signing" && (state !== "waiting" || isInPerson);
  }

  private async refresh(): Promise<void> {
    if (document.hidden || this.isFinal()) return;
    // `update` has already scheduled the retry.
    await this.update(reportView()).catch(() => undefined);
  }

  private scheduleRefresh(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = window.setTimeout(() => this.refresh(), delayMs);
  }
}

function getRefreshInterval({ state, waitingFor }: SignerSession): number {
  if (state === "signing") return REFRESH_INTERVAL_MS;
  return waitingFor.length > 0 ? WAITING_INTERVAL_MS : SEALING_INTERVAL_MS;
}
