import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { brewFormValuesSchema, type BrewFormValues } from '../../domain/brew/brewForm';
import { buildSourceKey, type BrewFormSource } from '../../domain/brew/brewFormDefaults';
import { usePlatform } from '../../platform/PlatformProvider';
import { useDraft } from '../draft/useDraft';

const draftSchema = z.object({ sourceKey: z.string(), values: brewFormValuesSchema });

interface BrewDraft {
  /** The draft that was stored when the form opened. */
  storedValues: BrewFormValues | null;
  /** False when that draft began from another bag, recipe or version of the edited brew. */
  matchesSource: boolean;
  /** Replaces the draft, or removes it when `values` is null. */
  writeDraft: (values: BrewFormValues | null) => void;
  /** Removes the draft but not its photo, which the saved brew now owns. */
  releaseDraft: () => void;
}

/** New brews share one draft. Each edited brew has its own. */
export function useBrewDraft(source: BrewFormSource): BrewDraft {
  const { files, crashReporter } = usePlatform();
  const [sourceKey] = useState(() => buildSourceKey(source));
  const { initialDraft, saveDraft, clearDraft } = useDraft(
    source.kind === 'edit' ? `brew:${source.brew.id}` : 'brew:new',
    draftSchema,
  );

  // The photo of every draft written so far, oldest first. Only the last one is still referenced.
  const photoFileNamesRef = useRef([initialDraft?.values.photoChange?.fileName]);
  useEffect(() => {
    const fileNames = photoFileNamesRef.current;
    return () => {
      for (const fileName of new Set(fileNames)) {
        if (fileName && fileName !== fileNames.at(-1)) {
          files.deletePhoto(fileName).catch(crashReporter.reportError);
        }
      }
    };
  }, [files, crashReporter]);

  function writeDraft(values: BrewFormValues | null): void {
    photoFileNamesRef.current.push(values?.photoChange?.fileName);
    if (values === null) {
      clearDraft();
    } else {
      saveDraft({ sourceKey, values });
    }
  }

  return {
    storedValues: initialDraft?.values ?? null,
    matchesSource: source.kind === 'new' || initialDraft?.sourceKey === sourceKey,
    writeDraft,
    releaseDraft: clearDraft,
  };
}
