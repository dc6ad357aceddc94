import { useCallback, useMemo, useState } from 'react';
import type { ZodType } from 'zod';
import { usePlatform } from '../../platform/PlatformProvider';
import { readJson, writeJson } from '../../services/persistence/json';
import { openUserStorage } from '../../services/persistence/userStorage';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';

interface Draft<Values> {
  /** The draft that was stored when the form opened. Null if none matches the schema. */
  initialDraft: Values | null;
  saveDraft: (values: Values) => void;
  clearDraft: () => void;
}

/** Keeps a form's unsaved values for the signed-in user, across restarts and sessions. */
export function useDraft<Values>(key: string, schema: ZodType<Values>): Draft<Values> {
  const platform = usePlatform();
  const userId = useAppSelector(state => selectUser(state)?.id);
  // A form can render once more after the session has ended.
  const storage = useMemo(
    () => (userId === undefined ? null : openUserStorage(platform, userId, 'drafts')),
    [platform, userId],
  );
  const [initialDraft] = useState(() =>
    storage === null ? null : (schema.safeParse(readJson(storage, key)).data ?? null),
  );

  const saveDraft = useCallback(
    (values: Values) => {
      if (storage === null) {
        return;
      }
      try {
        writeJson(storage, key, values);
      } catch (error) {
        // The form still holds the values, so full storage must not interrupt typing.
        platform.crashReporter.reportError(error);
      }
    },
    [key, platform, storage],
  );
  const clearDraft = useCallback(() => storage?.removeKey(key), [key, storage]);

  return { initialDraft, saveDraft, clearDraft };
}
