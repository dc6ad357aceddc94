import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

interface SpinnerProps {
  tone?: ColorName;
}

export function Spinner({ tone = 'textMuted' }: SpinnerProps): ReactElement {
  const colors = useColors();
  return <ActivityIndicator color={colors[tone]} />;
}
