import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Typography } from '../Typography';

interface RestoreProgressProps {
  /** From 0 to 1. */
  progress: number;
}

export function RestoreProgress({ progress }: RestoreProgressProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Typography variant="captionStrong" className="shrink">
          Restoring your logbook
        </Typography>
        <Typography variant="caption" tone="textMuted">
          {Math.round(progress * 100)}%
        </Typography>
      </View>
      <ProgressBar progress={progress} label="Restore progress" />
    </Card>
  );
}
