import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { getDayKey } from '../../domain/logbook/insights';
import { formatCount } from '../../domain/values/text';
import { getDayClassName, listWeeks, type CalendarProps } from './calendarDays';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export function MonthCalendar({ start, end, today, brewCountsByDay }: CalendarProps): ReactElement {
  function renderDay(day: Date): ReactElement {
    const dayKey = getDayKey(day);
    if (!isSameMonth(day, start)) {
      return <View key={dayKey} className="flex-1" />;
    }
    const brewCount = brewCountsByDay.get(dayKey) ?? 0;
    const idleTone = brewCount === 0 ? 'textMuted' : 'text';
    return (
      <View
        key={dayKey}
        accessible
        role="img"
        aria-label={`${format(day, 'd MMMM')}, ${formatCount(brewCount, 'brew')}`}
        className={clsx(
          'min-h-8 flex-1 items-center justify-center rounded-badge',
          (day <= today || brewCount > 0) && getDayClassName(brewCount),
        )}
      >
        <Typography variant="labelStrong" tone={brewCount > 1 ? 'onAccent' : idleTone}>
          {day.getDate()}
        </Typography>
      </View>
    );
  }

  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row gap-1">
        {WEEKDAY_LABELS.map(label => (
          <Typography key={label} variant="label" tone="textMuted" className="flex-1 text-center">
            {label}
          </Typography>
        ))}
      </View>
      {listWeeks({ start, end }).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
