import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatDuration } from '../../../domain/values/duration';
import { IconButton } from '../../IconButton';
import { TextField } from '../../TextField';
import type { BrewFormControl } from './brewFormControl';
import { TimerSheet } from './TimerSheet';

interface BrewTimeFieldProps {
  control: BrewFormControl;
  bestTimeSec: number | null;
  className: string;
}

/** The timer's start is a form value, so it runs on while the sheet or the app is closed. */
export function BrewTimeField({
  control,
  bestTimeSec,
  className,
}: BrewTimeFieldProps): ReactElement {
  const { field: timeField, fieldState } = useController({ control, name: 'timeSec' });
  const { field: timerField } = useController({ control, name: 'timerStartedAtMs' });
  const [isTimerVisible, setIsTimerVisible] = useState(false);
  const isRunning = timerField.value !== null;

  function applyElapsedTime(elapsedSec: number): void {
    timeField.onChange(formatDuration(elapsedSec));
    timerField.onChange(null);
  }

  return (
    <>
      <TextField
        label="Time"
        placeholder="m:ss"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        value={timeField.value}
        onChangeText={timeField.onChange}
        error={fieldState.error?.message}
        hint={isRunning ? 'Timer running' : undefined}
        className={className}
        trailing={
          <IconButton
            icon={Timer}
            label="Brew timer"
            variant={isRunning ? 'accent' : 'accentMuted'}
            onPress={() => setIsTimerVisible(true)}
            className="-ml-1 -mr-2.5"
          />
        }
      />
      <TimerSheet
        visible={isTimerVisible}
        startedAtMs={timerField.value}
        bestTimeSec={bestTimeSec}
        onStartedAtChange={timerField.onChange}
        onStop={applyElapsedTime}
        onClose={() => setIsTimerVisible(false)}
      />
    </>
  );
}
