import { FlashList } from '@shopify/flash-list';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BagBrewRow } from '../../components/bag/BagBrewRow';
import { BagDetails } from '../../components/bag/BagDetails';
import { BagMenu } from '../../components/bag/BagMenu';
import { BagUsageCard } from '../../components/bag/BagUsageCard';
import { CoffeeTitle } from '../../components/brew/CoffeeTitle';
import { SyncBadge } from '../../components/brew/SyncBadge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CoffeeHero } from '../../components/coffee/CoffeeHero';
import { Divider } from '../../components/Divider';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { isBagOpen } from '../../domain/bag/bag';
import { useBagDetail } from '../../hooks/bag/useBagDetail';
import { useQuickLog } from '../../hooks/logbook/useQuickLog';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { getCoffeeTint } from '../../theme/bagDesign';
import { useIsDark } from '../../theme/useColors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { RejectionNotice } from './RejectionNotice';

export function BagDetailScreen({ navigation, route }: ScreenProps<'BagDetail'>): ReactElement {
  const { bagId } = route.params;
  const detail = useBagDetail(bagId);
  const { logBag } = useQuickLog();
  const today = useToday();
  const isDark = useIsDark();

  if (detail === null) {
    return <MissingRecordScreen kind="bag" />;
  }
  const { summary, bestBrew, otherBrews } = detail;
  const { bag } = summary;
  const editBag = (): void => navigation.navigate('EditBag', { bagId });
  const buyAgain = (): void => navigation.navigate('CoffeeReview', { sourceBagId: bagId });
  const openBrew = (brewId: string): void => navigation.navigate('BrewDetail', { brewId });

  const navigationBar = (
    <NavigationBar
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton icon={Pencil} label="Edit bag" onPress={editBag} />
          <BagMenu
            summary={summary}
            onFinish={detail.finishBag}
            onBuyAgain={buyAgain}
            onPhotoChosen={detail.setPhoto}
            onRemovePhoto={detail.removePhoto}
            onDelete={() => {
              navigation.goBack();
              detail.deleteBag();
            }}
          />
        </>
      }
    />
  );

  const listHeader = (
    <>
      <CoffeeHero coffee={bag}>
        <Typography variant="overline" tone="textMuted">
          {isBagOpen(bag) ? 'Open bag' : 'Finished bag'}
        </Typography>
        <CoffeeTitle
          bag={bag}
          onOpenCoffee={coffeeId => navigation.navigate('Coffee', { coffeeId })}
        />
        <SyncBadge record={bag} />
      </CoffeeHero>
      <View className="gap-3 px-gutter">
        <RejectionNotice recordId={bagId} onFix={editBag} />
        <BagUsageCard
          summary={summary}
          bestRating={bestBrew?.rating ?? null}
          today={today}
          onCorrectWeight={detail.correctWeight}
        />
        <BagDetails bag={bag} />
        {bestBrew && (
          <Card variant="muted" className="gap-2">
            <SectionTitle title="Best brew" />
            <BagBrewRow brew={bestBrew} today={today} onPress={() => openBrew(bestBrew.id)} />
          </Card>
        )}
        {otherBrews.length > 0 && (
          <SectionTitle title={bestBrew ? 'Other brews' : 'All brews'} className="mt-2" />
        )}
        {summary.brewCount === 0 && (
          <EmptyView
            compact
            icon={Coffee}
            title="Nothing brewed yet"
            message="Brews from this bag appear here, with the best one first."
          />
        )}
      </View>
    </>
  );

  const footer = isBagOpen(bag) ? (
    <View className="flex-row gap-2">
      <Button
        label="New brew"
        variant="secondary"
        onPress={() => navigation.navigate('BrewForm', { bagId })}
      />
      <Button label="Quick Log" icon={Zap} onPress={() => logBag(bagId)} className="flex-1" />
    </View>
  ) : (
    <View className="flex-row gap-2">
      <Button label="Reopen" variant="secondary" onPress={detail.reopenBag} />
      <Button label="Buy again" icon={ShoppingBag} onPress={buyAgain} className="flex-1" />
    </View>
  );

  return (
    <Screen
      header={navigationBar}
      headerColor={getCoffeeTint(bag, isDark)}
      footer={footer}
      scrollable={false}
    >
      <FlashList
        data={otherBrews}
        keyExtractor={brew => brew.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader}
        renderItem={({ item: brew, index }) => (
          <View className="px-gutter">
            {index > 0 && <Divider />}
            <BagBrewRow
              brew={brew}
              today={today}
              onPress={() => openBrew(brew.id)}
              className="py-3"
            />
          </View>
        )}
      />
    </Screen>
  );
}
