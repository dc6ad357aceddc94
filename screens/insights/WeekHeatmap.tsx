import { clsx } from 'clsx';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { getDayKey } from '../../domain/logbook/insights';
import { formatCount } from '../../domain/values/text';
import { SCREEN_GUTTER } from '../../theme/layout';
import { getDayClassName, listWeeks, type CalendarProps } from './calendarDays';

const TARGET_COLUMN_WIDTH = 19;
const CELL_GAP = 4;
/** The padding and border of the card around the heatmap. */
const CARD_INSET = 17;

/** One column per week. It opens on the latest weeks and scrolls back to the first. */
export function WeekHeatmap({ start, end, today, brewCountsByDay }: CalendarProps): ReactElement {
  // Whole columns fill the card. The last column's gap extends into its padding.
  const listWidth = useWindowDimensions().width - 2 * (SCREEN_GUTTER + CARD_INSET) + CELL_GAP;
  const columnCount = Math.round(listWidth / TARGET_COLUMN_WIDTH);
  const columnWidth = listWidth / columnCount;
  const firstDay = startOfDay(start);
  const lastDay = min([end, today]);
  const paddedEnd = addWeeks(firstDay, columnCount - 1);
  const weeks = listWeeks({ start, end: max([lastDay, paddedEnd]) });
  const isInverted = lastDay > paddedEnd;

  function renderWeek(week: Date[]): ReactElement {
    const monthStart = week.find(day => day.getDate() === 1);
    return (
      <View style={{ width: columnWidth, gap: CELL_GAP, paddingRight: CELL_GAP }}>
        {week.map(day => (
          <View
            key={day.getDay()}
            className={clsx(
              'aspect-square rounded',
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
    <View
      accessible
      role="img"
      aria-label={formatCount(brewCountsByDay.size, 'brewing day')}
      style={{ width: listWidth }}
    >
      <FlatList
        horizontal
        inverted={isInverted}
        data={isInverted ? weeks.reverse() : weeks}
        renderItem={({ item }) => renderWeek(item)}
        initialNumToRender={columnCount}
        snapToInterval={columnWidth}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}
