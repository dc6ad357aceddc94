import { useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { useDraft } from './useDraft';

interface DraftState<Values> {
  draft: Values;
  updateDraft: (changes: Partial<Values>) => void;
  /** Deletes the stored draft and starts a new one. It also works after the form has closed. */
  resetDraft: () => void;
}

/** Component state that is stored under `key` on every change. */
export function useDraftState<Values>(
  key: string,
  schema: ZodType<Values>,
  createDraft: () => Values,
): DraftState<Values> {
  const { initialDraft, saveDraft, clearDraft } = useDraft(key, schema);
  const [draft, setDraft] = useState(initialDraft ?? createDraft);
  // An update that follows an await must not undo what was typed in the meantime.
  const latestDraftRef = useRef(draft);

  return {
    draft,
    updateDraft: changes => {
      latestDraftRef.current = { ...latestDraftRef.current, ...changes };
      setDraft(latestDraftRef.current);
      saveDraft(latestDraftRef.current);
    },
    resetDraft: () => {
      latestDraftRef.current = createDraft();
      setDraft(latestDraftRef.current);
      clearDraft();
    },
  };
}
