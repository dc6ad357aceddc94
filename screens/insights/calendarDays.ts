import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import type { Insights, Period } from '../../domain/logbook/insights';

const MONDAY = 1;

export interface CalendarProps extends Period, Pick<Insights, 'brewCountsByDay'> {
  today: Date;
}

/** Lists the whole weeks, Monday to Sunday, that overlap `period`. */
export function listWeeks(period: Period): Date[][] {
  return eachWeekOfInterval(period, { weekStartsOn: MONDAY }).map(start =>
    eachDayOfInterval({ start, end: addDays(start, 6) }),
  );
}

export function getDayClassName(brewCount: number): string {
  if (brewCount === 0) {
    return 'bg-surface-muted';
  }
  return brewCount === 1 ? 'bg-accent/40' : 'bg-accent';
}
