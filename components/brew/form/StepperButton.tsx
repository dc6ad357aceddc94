import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepperButtonProps {
  icon: LucideIcon;
  label: string;
  /** Called once per press, and repeatedly during a long press. */
  onStep: () => void;
}

export function StepperButton({ icon, label, onStep }: StepperButtonProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      className="items-center justify-center"
    >
      <Icon icon={icon} size={18} tone="textMuted" />
    </Touchable>
  );
}
