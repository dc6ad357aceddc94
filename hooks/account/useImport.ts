import { useState } from 'react';
import { ImportError } from '../../domain/import/importError';
import type { ImportPlan } from '../../domain/import/importPlan';
import { usePlatform } from '../../platform/PlatformProvider';
import { isApiError } from '../../services/api/apiError';
import { getErrorText } from '../../services/api/errorText';
import { useAppDispatch } from '../../store/hooks';
import { prepareImport, runImport } from '../../store/import/thunks';

type ImportState =
  | { step: 'choosing'; errorText?: string }
  | { step: 'reading' }
  | { step: 'preview'; plan: ImportPlan }
  | { step: 'importing'; plan: ImportPlan; progress: number }
  | { step: 'done'; plan: ImportPlan };

interface Importer {
  state: ImportState;
  chooseFile: () => Promise<void>;
  confirmImport: (plan: ImportPlan) => Promise<void>;
}

export function useImport(): Importer {
  const dispatch = useAppDispatch();
  const { crashReporter, documentPicker, haptics } = usePlatform();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });

  function describeFailure(error: unknown): string {
    if (error instanceof ImportError) {
      return error.userText;
    }
    if (isApiError(error)) {
      return `Your logbook has to sync before an import. ${getErrorText(error)}`;
    }
    crashReporter.reportError(error);
    return "That file can't be opened. Choose it again.";
  }

  async function chooseFile(): Promise<void> {
    try {
      const document = await documentPicker.pickDocument();
      if (document !== null) {
        setState({ step: 'reading' });
        setState({ step: 'preview', plan: await dispatch(prepareImport(document)) });
      }
    } catch (error) {
      setState({ step: 'choosing', errorText: describeFailure(error) });
    }
  }

  async function confirmImport(plan: ImportPlan): Promise<void> {
    await dispatch(runImport(plan, progress => setState({ step: 'importing', plan, progress })));
    haptics.playEffect('success');
    setState({ step: 'done', plan });
  }

  return { state, chooseFile, confirmImport };
}
