import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MIN_INSIGHT_BREW_COUNT, type InsightScope } from '../../domain/logbook/insights';
import { useInsights } from '../../hooks/logbook/useInsights';
import type { ScreenProps } from '../../navigation/types';
import { FlavourCard } from './FlavourCard';
import { InsightCard } from './InsightCard';
import { MonthCalendar } from './MonthCalendar';
import { PeriodStepper } from './PeriodStepper';
import { RankingCard } from './RankingCard';
import { TotalsCard } from './TotalsCard';
import { WeekHeatmap } from './WeekHeatmap';

const SCOPE_OPTIONS: { value: InsightScope; label: string }[] = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'allTime', label: 'All time' },
];

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const [scope, setScope] = useState<InsightScope>('month');
  const [periodOffset, setPeriodOffset] = useState(0);
  const { period, insights, today, firstBrewDate } = useInsights(scope, periodOffset);

  function changeScope(nextScope: InsightScope): void {
    setScope(nextScope);
    setPeriodOffset(0);
  }

  const Calendar = scope === 'month' ? MonthCalendar : WeekHeatmap;
  const figures = (
    <>
      <TotalsCard insights={insights} />
      <InsightCard title="Your brewing days">
        <Calendar
          start={period?.start ?? firstBrewDate}
          end={period?.end ?? today}
          today={today}
          brewCountsByDay={insights.brewCountsByDay}
        />
      </InsightCard>
      <RankingCard title="Origins you rate highest" entries={insights.origins} />
      <FlavourCard flavours={insights.flavours} />
      <RankingCard title="Roasters you rate highest" entries={insights.roasters} />
      <RankingCard title="Methods you rate highest" entries={insights.methods} />
      {insights.methods.length === 0 && (
        <Notice variant="neutral" message="Rate a few more brews to see what you like best." />
      )}
    </>
  );
  const emptyView = (
    <EmptyView
      icon={ChartColumn}
      title="Not enough brews yet"
      message={`Patterns show up from ${MIN_INSIGHT_BREW_COUNT} brews. This period has ${insights.brewCount || 'none'}.`}
    >
      <Button label="Log a brew" onPress={() => navigation.navigate('BrewForm')} />
    </EmptyView>
  );

  return (
    <Screen header={<NavigationBar title="Insights" onBack={navigation.goBack} />}>
      <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={changeScope} />
      {scope !== 'allTime' && period !== null && (
        <PeriodStepper
          unit={scope}
          start={period.start}
          hasPrevious={firstBrewDate < period.start}
          hasNext={periodOffset < 0}
          onStep={step => setPeriodOffset(periodOffset + step)}
        />
      )}
      {insights.brewCount < MIN_INSIGHT_BREW_COUNT ? emptyView : figures}
    </Screen>
  );
}
