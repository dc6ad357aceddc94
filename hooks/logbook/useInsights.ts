import { useMemo } from 'react';
import {
  computeInsights,
  getPeriod,
  type Insights,
  type InsightScope,
  type Period,
} from '../../domain/logbook/insights';
import { useAppSelector } from '../../store/hooks';
import { selectBags, selectBrews } from '../../store/records/selectors';
import { useToday } from '../useToday';

interface PeriodInsights {
  /** Null for all time. */
  period: Period | null;
  insights: Insights;
  today: Date;
  /** The time of the oldest brew in the logbook, or today when there is none. */
  firstBrewDate: Date;
}

export function useInsights(scope: InsightScope, periodOffset: number): PeriodInsights {
  const brews = useAppSelector(selectBrews);
  const bags = useAppSelector(selectBags);
  const today = useToday();
  return useMemo(() => {
    const period = getPeriod(scope, today, periodOffset);
    const firstBrewDate = new Date(brews.at(-1)?.brewedAt ?? today);
    return { period, insights: computeInsights(brews, bags, period), today, firstBrewDate };
  }, [brews, bags, today, scope, periodOffset]);
}
