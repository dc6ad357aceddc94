import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';

interface ImportProgressCardProps {
  title: string;
  hint: string;
  progress: number;
}

export function ImportProgressCard({
  title,
  hint,
  progress,
}: ImportProgressCardProps): ReactElement {
  return (
    <Card className="gap-2">
      <Typography variant="bodyStrong">{title}</Typography>
      <ProgressBar label={title} progress={progress} />
      <Typography variant="caption" tone="textMuted">
        {hint}
      </Typography>
    </Card>
  );
}
