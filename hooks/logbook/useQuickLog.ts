import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/ToastContext';
import { buildRecipeHistory } from '../../domain/brew/recipeDefaults';
import {
  buildBagTemplate,
  buildQuickLogBrew,
  type QuickLogTemplate,
} from '../../domain/logbook/quickLog';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformProvider';
import { useAppStore } from '../../store/hooks';
import { selectDefaultVisibility } from '../../store/logbook/selectors';
import { brewDeleted, brewQuickLogged, UNDO_TIMEOUT_MS } from '../../store/records/actions';
import { selectBagById, selectBags, selectBrews } from '../../store/records/selectors';

const DOUBLE_TAP_INTERVAL_MS = 1000;

interface QuickLog {
  logTemplate: (template: QuickLogTemplate) => void;
  /** Opens the brew form instead when the user has no brew to take a recipe from. */
  logBag: (bagId: string) => void;
}

export function useQuickLog(): QuickLog {
  const store = useAppStore();
  const navigation = useNavigation<ScreenProps<'MainTabs'>['navigation']>();
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const lastLoggedAtMsRef = useRef(0);

  function logTemplate(template: QuickLogTemplate): void {
    const now = new Date();
    if (Math.abs(now.getTime() - lastLoggedAtMsRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastLoggedAtMsRef.current = now.getTime();

    const brewId = createUuid();
    const visibility = selectDefaultVisibility(store.getState());
    store.dispatch(
      brewQuickLogged({ id: brewId, ...buildQuickLogBrew(template, visibility, now) }),
    );
    haptics.playEffect('success');
    showToast({
      message: visibility === 'public' ? 'Logged publicly' : 'Brew logged',
      durationMs: UNDO_TIMEOUT_MS,
      actions: [
        // `navigate` would reuse a brew form that was opened while the toast is showing.
        { label: 'Edit', onPress: () => navigation.push('BrewForm', { brewId }) },
        { label: 'Undo', onPress: () => store.dispatch(brewDeleted(brewId)) },
      ],
    });
  }

  function logBag(bagId: string): void {
    const state = store.getState();
    const brews = selectBrews(state);
    if (brews.length === 0) {
      navigation.navigate('BrewForm', { bagId });
      return;
    }
    const history = buildRecipeHistory(brews, selectBags(state), selectBagById(state, bagId));
    logTemplate(buildBagTemplate(history, bagId));
  }

  return { logTemplate, logBag };
}
