import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { formatAverageRating } from '../../domain/discover/coffeeFormat';
import { RATING_RANGE } from '../../domain/limits';
import type { RankingEntry } from '../../domain/logbook/insights';
import { InsightCard } from './InsightCard';

interface RankingCardProps {
  title: string;
  entries: readonly RankingEntry[];
}

export function RankingCard({ title, entries }: RankingCardProps): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  return (
    <InsightCard title={title}>
      {entries.map(({ name, averageRating }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${name}, ${formatAverageRating(averageRating)} out of 5`}
          className="flex-row items-center gap-3"
        >
          <Typography variant="captionStrong" numberOfLines={2} className="w-[36%]">
            {name}
          </Typography>
          <View className="flex-1">
            <ProgressBar progress={averageRating / RATING_RANGE.max} label={name} />
          </View>
          <Typography variant="caption" tone="textMuted" className="min-w-6 text-right">
            {formatAverageRating(averageRating)}
          </Typography>
        </View>
      ))}
    </InsightCard>
  );
}
