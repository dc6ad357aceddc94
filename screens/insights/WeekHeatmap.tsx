import { clsx } from 'clsx';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { getDayKey } from '../../domain/insights';
import { formatCount } from '../../domain/text';
import { getDayClassName, listWeeks, type CalendarProps } from './calendarDays';

/** Enough columns to fill the card. */
const MIN_WEEK_COUNT = 16;

/** One column per week. It opens on the latest weeks and scrolls back to the first. */
export function WeekHeatmap({ start, end, today, brewCountsByDay }: CalendarProps): ReactElement {
  const firstDay = startOfDay(start);
  const lastDay = min([end, today]);
  const paddedEnd = addWeeks(firstDay, MIN_WEEK_COUNT);
  const weeks = listWeeks({ start, end: max([lastDay, paddedEnd]) });
  const isInverted = lastDay > paddedEnd;

  function renderWeek(week: Date[]): ReactElement {
    const monthStart = week.find(day => day.getDate() === 1);
    return (
      <View className="w-[19px] gap-1">
        {week.map(day => (
          <View
            key={day.getDay()}
            className={clsx(
              'h-[15px] w-[15px] rounded',
              getDayClassName(brewCountsByDay.get(getDayKey(day)) ?? 0),
              (day < firstDay || day > lastDay) && 'opacity-40',
            )}
          />
        ))}
        <Typography variant="label" tone="textMuted" allowFontScaling={false} className="h-4 w-8">
          {monthStart && format(monthStart, 'MMM')}
        </Typography>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={formatCount(brewCountsByDay.size, 'brewing day')}>
      <FlatList
        horizontal
        inverted={isInverted}
        data={isInverted ? weeks.reverse() : weeks}
        renderItem={({ item }) => renderWeek(item)}
        initialNumToRender={MIN_WEEK_COUNT + 4}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}
