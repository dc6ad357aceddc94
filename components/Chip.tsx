import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  /** A chip without `onPress` is static text. */
  onPress?: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const tone = selected ? 'background' : 'text';
  // The vertical margin extends the 36-point capsule to a 44-point target.
  const capsule = (
    <View
      className={clsx(
        'my-1 min-h-9 max-w-64 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
        selected ? 'border-text bg-text' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Typography variant="captionStrong" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Typography>
      {trailingIcon && <Icon icon={trailingIcon} size={15} tone={tone} />}
    </View>
  );
  if (!onPress) {
    return capsule;
  }
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
    >
      {capsule}
    </Touchable>
  );
}
