import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getElapsedSec } from '../../../domain/brew/timer';
import { usePlatform } from '../../../platform/PlatformProvider';
import { useIsNarrowWindow } from '../../../theme/useWindowSize';
import { BottomSheet } from '../../BottomSheet';
import { Button } from '../../Button';
import { useDeferredAction } from '../../useDeferredAction';
import { TimerDial } from './TimerDial';

interface TimerSheetProps {
  visible: boolean;
  /** Null while the timer is stopped. */
  startedAtMs: number | null;
  bestTimeSec: number | null;
  onStartedAtChange: (startedAtMs: number | null) => void;
  onStop: (elapsedSec: number) => void;
  onClose: () => void;
}

export function TimerSheet({
  visible,
  startedAtMs,
  bestTimeSec,
  onStartedAtChange,
  onStop,
  onClose,
}: TimerSheetProps): ReactElement {
  const { haptics } = usePlatform();
  const isNarrow = useIsNarrowWindow();
  const { closeWithAction, runDeferredAction } = useDeferredAction(onClose);

  function startTimer(): void {
    haptics.playEffect('impact');
    onStartedAtChange(Date.now());
  }

  function stopTimer(elapsedSec: number): void {
    haptics.playEffect('impact');
    closeWithAction(() => onStop(elapsedSec));
  }

  return (
    <BottomSheet
      visible={visible}
      title="Brew timer"
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <TimerDial startedAtMs={startedAtMs} bestTimeSec={bestTimeSec} />
      {startedAtMs === null ? (
        <Button label="Start" icon={Play} onPress={startTimer} />
      ) : (
        <View className="flex-row gap-2">
          <Button label="Reset" variant="secondary" onPress={() => onStartedAtChange(null)} />
          <Button
            label={isNarrow ? 'Use this time' : 'Stop and use this time'}
            onPress={() => stopTimer(getElapsedSec(startedAtMs, Date.now()))}
            className="flex-1"
          />
        </View>
      )}
    </BottomSheet>
  );
}
