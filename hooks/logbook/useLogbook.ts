import type { QuickLogPage } from '../../domain/logbook/quickLog';
import type { BrewMethod } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import {
  selectOpenBagCount,
  selectQuickLogPages,
  selectUsedMethods,
} from '../../store/logbook/selectors';

interface Logbook {
  hasBrews: boolean;
  quickLogPages: QuickLogPage[];
  usedMethods: BrewMethod[];
  openBagCount: number;
}

export function useLogbook(): Logbook {
  const quickLogPages = useAppSelector(selectQuickLogPages);
  const usedMethods = useAppSelector(selectUsedMethods);
  const openBagCount = useAppSelector(selectOpenBagCount);
  return { hasBrews: quickLogPages.length > 0, quickLogPages, usedMethods, openBagCount };
}
