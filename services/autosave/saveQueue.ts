export type SaveState =
  { status: "saved" | "saving" } | { status: "failed"; error: unknown };

type SaveQueueOptions<Value> = {
  save: (value: Value) => Promise<unknown>;
  isRetryable: (error: unknown) => boolean;
  onStateChange: (state: SaveState) => void;
};

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Saves the newest value, one request at a time, so that an earlier edit cannot
 * overwrite a later one. A value stays queued until it has been saved.
 */
export class SaveQueue<Value> {
  private readonly options: SaveQueueOptions<Value>;
  private pending: { value: Value } | null = null;
  private activeFlush: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: SaveQueueOptions<Value>) {
    this.options = options;
  }

  hasUnsavedValue(): boolean {
    return this.pending !== null;
  }

  enqueue(value: Value): void {
    this.pending = { value };
    if (this.failureCount === 0)
      this.options.onStateChange({ status: "saving" });
    void this.flush();
  }

  /** Saves without waiting for the retry delay. Resolves to whether all is saved. */
  flush(): Promise<boolean> {
    if (!this.pending) return Promise.resolve(true);
    clearTimeout(this.retryTimer);
    this.activeFlush ??= this.savePending();
    return this.activeFlush;
  }

  /** Drops the unsaved value and stops retrying. */
  clear(): void {
    this.pending = null;
    clearTimeout(this.retryTimer);
  }

  private async savePending(): Promise<boolean> {
    try {
      while (this.pending) {
        const attempt = this.pending;
        await this.options.save(attempt.value);
        if (this.pending === attempt) this.pending = null;
      }
      this.failureCount = 0;
      this.options.onStateChange({ status: "saved" });
      return true;
    } catch (error) {
      if (this.pending && this.options.isRetryable(error)) this.scheduleRetry();
      this.failureCount += 1;
      this.options.onStateChange({ status: "failed", error });
      return false;
    } finally {
      this.activeFlush = null;
    }
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }
}
