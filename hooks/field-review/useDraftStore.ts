import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FieldList } from "@/api/generated/types.gen";
import { useAutosave } from "@/hooks/autosave/useAutosave";
import { useFields, useSaveFields } from "@/hooks/queries/useFields";
import { useToast } from "@/hooks/useToast";
import type { SaveState } from "@/services/autosave/saveQueue";
import type { FieldChangeLog } from "@/services/fields/changeLogFormat";
import {
  countBoxes,
  createDraft,
  type Draft,
  MAX_BOX_COUNT,
  removeBlankMarkups,
} from "@/services/fields/draft";
import { normalizeDraft } from "@/services/fields/edits";
import {
  createHistory,
  type History,
  recordChange,
  undoChange,
} from "@/services/fields/history";

const UNLOADED_HISTORY = createHistory<Draft>({
  fields: [],
  markups: [],
  rotations: [],
});
const LIMIT_MESSAGE = `A document can have up to ${MAX_BOX_COUNT} fields and markups.`;

export type DraftStore = {
  draft: Draft;
  isLoaded: boolean;
  canUndo: boolean;
  saveState: SaveState;
  /** Applies `edit` to the newest draft and saves it. Returns false if it was refused. */
  applyEdit: (edit: (draft: Draft) => Draft, mergeKey?: string) => boolean;
  undoEdit: () => void;
  /** Resolves to whether every edit is saved. */
  flushEdits: () => Promise<boolean>;
  discardEdits: () => void;
};

type DraftStoreOptions = {
  documentId: string;
  changeLog: FieldChangeLog;
  hasDetectionEnded: boolean;
  /** Loading can save, and a save between two uploads would cancel a detection. */
  isAddingPages: boolean;
};

export function useDraftStore({
  documentId,
  changeLog,
  hasDetectionEnded,
  isAddingPages,
}: DraftStoreOptions): DraftStore {
  const showToast = useToast();
  const { data: fieldList } = useFields(documentId, {
    enabled: hasDetectionEnded,
    staleTime: Number.POSITIVE_INFINITY,
  });
  const [history, setHistory] = useState(UNLOADED_HISTORY);
  // An edit can arrive before the previous one has rendered, or after a request.
  const newestHistory = useRef(history);
  const savedJson = useRef<string | null>(null);
  const { mutateAsync: saveFields } = useSaveFields(documentId);
  const autosave = useAutosave(changeLog, async (draft) => {
    const saved = await saveFields(removeBlankMarkups(draft));
    savedJson.current = JSON.stringify(createDraft(saved));
  });

  function replaceHistory(next: History<Draft>): void {
    newestHistory.current = next;
    setHistory(next);
  }

  // Detection and the Parties screen also change the fields.
  const adoptExternalChange = useEffectEvent((cached: FieldList) => {
    const saved = createDraft(cached);
    const json = JSON.stringify(saved);
    if (json === savedJson.current) return;
    savedJson.current = json;
    const draft = normalizeDraft(changeLog.applyChanges(saved));
    replaceHistory(createHistory(draft));
    autosave.resumeEdits(saved, draft);
  });

  const canAdopt = hasDetectionEnded && !isAddingPages;
  useEffect(() => {
    if (canAdopt && fieldList) adoptExternalChange(fieldList);
  }, [canAdopt, fieldList]);

  function applyEdit(
    edit: (draft: Draft) => Draft,
    mergeKey?: string,
  ): boolean {
    const draft = normalizeDraft(edit(newestHistory.current.present));
    if (countBoxes(draft) > MAX_BOX_COUNT) {
      showToast({ tone: "error", message: LIMIT_MESSAGE });
      return false;
    }
    replaceHistory(recordChange(newestHistory.current, draft, mergeKey));
    autosave.saveEdit(draft);
    return true;
  }

  function undoEdit(): void {
    replaceHistory(undoChange(newestHistory.current));
    autosave.saveEdit(newestHistory.current.present);
  }

  return {
    draft: history.present,
    isLoaded: hasDetectionEnded && history !== UNLOADED_HISTORY,
    canUndo: history.past.length > 0,
    saveState: autosave.saveState,
    applyEdit,
    undoEdit,
    flushEdits: autosave.flushEdits,
    discardEdits: autosave.discardEdits,
  };
}
