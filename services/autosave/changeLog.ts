import * as z from "zod";
import type { Files } from "@/services/device/files";

const FINGERPRINT_DECIMAL_COUNT = 6;

/** Describes a value as a list of flat items that change independently. */
export type ChangeLogFormat<Value, Item> = {
  name: string;
  itemSchema: z.ZodType<Item>;
  getKey: (item: Item) => string;
  listItems: (value: Value) => Item[];
  createValue: (items: Item[]) => Value;
};

type Change<Item> = {
  /** Null for a deletion. */
  item: Item | null;
  /** Of every version since the last complete save. After a lost response, the server may hold any. */
  fingerprints: string[];
};

/** Without `documentId`, returns the directory that holds all of the agent's logs. */
export function getChangeLogDirectory(
  agentId: string,
  documentId?: string,
): string {
  return documentId ? `changes/${agentId}/${documentId}` : `changes/${agentId}`;
}

/** Counts the agent's documents that have a log, including logs from an earlier process. */
export async function countUnsavedDrafts(
  files: Files,
  agentId: string,
): Promise<number> {
  const logPaths = await files.listFiles(getChangeLogDirectory(agentId));
  const documentIds = logPaths.map((path) => path.split("/")[0]);
  return new Set(documentIds).size;
}

/** Ignores what the server may normalize: key order, precision, case and invisible characters. */
function getFingerprint(item: object | null | undefined): string {
  return Object.entries(item ?? {})
    .map(
      ([key, value]) =>
        `${key}=${typeof value === "number" ? value.toFixed(FINGERPRINT_DECIMAL_COUNT) : value}`,
    )
    .sort()
    .join()
    .normalize()
    .replace(/[\s\p{C}]/gu, "")
    .toLowerCase();
}

/**
 * The items of one value that differ from the server's, mirrored to a file so that
 * they outlive the process. A change applies only over a version that this phone had.
 */
export class ChangeLog<Value, Item extends object> {
  private readonly files: Files;
  private readonly directory: string;
  private readonly format: ChangeLogFormat<Value, Item>;
  private changes = new Map<string, Change<Item>>();
  private newestValue: Value | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    files: Files,
    documentDirectory: string,
    format: ChangeLogFormat<Value, Item>,
  ) {
    this.files = files;
    this.directory = `${documentDirectory}/${format.name}`;
    this.format = format;
  }

  async loadChanges(): Promise<void> {
    const text = await this.files.readText(this.getFilePath());
    const changeSchema = z.object({
      item: this.format.itemSchema.nullable(),
      fingerprints: z.string().array(),
    });
    try {
      const entries = z
        .tuple([z.string(), changeSchema])
        .array()
        .parse(JSON.parse(text ?? "[]"));
      this.changes = new Map(entries);
    } catch {
      // A malformed file must not prevent the draft from opening.
      this.clearChanges();
    }
  }

  hasChanges(): boolean {
    return this.changes.size > 0;
  }

  /** Returns `savedValue` with every change that does not conflict with it. */
  applyChanges(savedValue: Value): Value {
    if (!this.hasChanges()) return savedValue;
    const items = this.indexItems(savedValue);
    for (const [key, { item }] of this.listApplicableChanges(savedValue)) {
      if (item) items.set(key, item);
      else items.delete(key);
    }
    return this.format.createValue([...items.values()]);
  }

  /** Makes `savedValue` the base of the next edit, and drops the changes that conflict with it. */
  rebaseChanges(savedValue: Value): { conflictCount: number } {
    const applicableChanges = this.listApplicableChanges(savedValue);
    const conflictCount = this.changes.size - applicableChanges.length;
    this.changes = new Map(applicableChanges);
    this.newestValue = savedValue;
    return { conflictCount };
  }

  recordEdit(value: Value): void {
    const oldItems = this.indexItems(this.newestValue ?? value);
    const newItems = this.indexItems(value);
    for (const key of new Set([...oldItems.keys(), ...newItems.keys()])) {
      const oldItem = oldItems.get(key) ?? null;
      const item = newItems.get(key) ?? null;
      if (item === oldItem || JSON.stringify(item) === JSON.stringify(oldItem))
        continue;
      const fingerprints = new Set(this.changes.get(key)?.fingerprints)
        .add(getFingerprint(oldItem))
        .add(getFingerprint(item));
      this.changes.set(key, { item, fingerprints: [...fingerprints] });
    }
    this.newestValue = value;
    this.writeFile();
  }

  /** Clears the log, unless an edit was recorded after `value`. */
  recordSave(value: Value): void {
    if (value === this.newestValue) this.clearChanges();
  }

  clearChanges(): void {
    this.changes.clear();
    this.writeFile();
  }

  private listApplicableChanges(savedValue: Value): [string, Change<Item>][] {
    const savedItems = this.indexItems(savedValue);
    return [...this.changes].filter(([key, { fingerprints }]) =>
      fingerprints.includes(getFingerprint(savedItems.get(key))),
    );
  }

  private indexItems(value: Value): Map<string, Item> {
    const { listItems, getKey } = this.format;
    return new Map(listItems(value).map((item) => [getKey(item), item]));
  }

  /** Writes are serialized. After a failed one, the screen still shows the edits as unsaved. */
  private writeFile(): void {
    const write = this.lastWrite.then(() =>
      this.hasChanges()
        ? this.files.writeText(
            this.getFilePath(),
            JSON.stringify([...this.changes]),
          )
        : this.files.deleteDirectory(this.directory),
    );
    this.lastWrite = Promise.allSettled([write]);
  }

  private getFilePath(): string {
    return `${this.directory}/log.json`;
  }
}
