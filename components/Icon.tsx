import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

const MIN_THIN_STROKE_SIZE = 40;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorName;
  filled?: boolean;
  /** Accessible name. An icon without one is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  filled = false,
  label,
}: IconProps): ReactElement {
  const color = useColors()[tone];
  const isDecorative = label === undefined;
  return (
    <View role="img" accessible={!isDecorative} aria-hidden={isDecorative} aria-label={label}>
      <Glyph
        size={size}
        color={color}
        fill={filled ? color : 'none'}
        strokeWidth={size < MIN_THIN_STROKE_SIZE ? 2 : 1.5}
      />
    </View>
  );
}
