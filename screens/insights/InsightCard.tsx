import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';

interface InsightCardProps {
  title: string;
  children: ReactNode;
}

export function InsightCard({ title, children }: InsightCardProps): ReactElement {
  return (
    <Card className="gap-2.5">
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      {children}
    </Card>
  );
}
