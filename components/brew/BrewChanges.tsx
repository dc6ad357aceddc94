import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BrewChange } from '../../domain/brew/brewChanges';
import { Badge } from '../Badge';
import { Typography } from '../Typography';

interface BrewChangesProps {
  changes: readonly BrewChange[];
}

export function BrewChanges({ changes }: BrewChangesProps): ReactElement | null {
  if (changes.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Typography variant="caption" tone="textMuted">
        Since last brew
      </Typography>
      {changes.map(({ label, isImprovement }) => (
        <Badge key={label} label={label} variant={isImprovement ? 'success' : 'neutral'} />
      ))}
    </View>
  );
}
