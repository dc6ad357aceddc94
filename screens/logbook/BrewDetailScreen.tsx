import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BagThumbnail } from '../../components/bag/BagThumbnail';
import { BrewChanges } from '../../components/brew/BrewChanges';
import { BrewDetailFooter } from '../../components/brew/BrewDetailFooter';
import { BrewStats } from '../../components/brew/BrewStats';
import { CoffeeTitle } from '../../components/brew/CoffeeTitle';
import { DeleteBrewSheet } from '../../components/brew/DeleteBrewSheet';
import { RateBrewSheet } from '../../components/brew/RateBrewSheet';
import { SyncBadge } from '../../components/brew/SyncBadge';
import { TastingNotes } from '../../components/brew/TastingNotes';
import { CoffeeHero } from '../../components/coffee/CoffeeHero';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StarRating } from '../../components/StarRating';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatRoastAge } from '../../domain/bag/roastAge';
import { METHOD_LABELS } from '../../domain/brew/brew';
import { isStillPublic } from '../../domain/records';
import { formatDayAndTime } from '../../domain/values/dates';
import { joinDetails } from '../../domain/values/text';
import { useBrewActions } from '../../hooks/brew/useBrewActions';
import { useBrewDetail } from '../../hooks/brew/useBrewDetail';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { getCoffeeTint } from '../../theme/bagDesign';
import { useIsDark } from '../../theme/useColors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { RejectionNotice } from './RejectionNotice';

export function BrewDetailScreen({ navigation, route }: ScreenProps<'BrewDetail'>): ReactElement {
  const { brewId } = route.params;
  const detail = useBrewDetail(brewId);
  const { rateBrew, makeBrewPrivate, deleteBrew } = useBrewActions();
  const today = useToday();
  const isDark = useIsDark();
  const [visibleSheet, setVisibleSheet] = useState<'rate' | 'delete' | null>(null);

  if (detail === null) {
    return <MissingRecordScreen kind="brew" />;
  }
  const { brew, bag, changes } = detail;
  const editBrew = (): void => navigation.navigate('BrewForm', { brewId });
  const closeSheet = (): void => setVisibleSheet(null);

  const navigationBar = (
    <NavigationBar
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton icon={Pencil} label="Edit" onPress={editBrew} />
          <IconButton icon={Trash} label="Delete" onPress={() => setVisibleSheet('delete')} />
        </>
      }
    />
  );

  const hero = (
    <CoffeeHero coffee={bag}>
      <Typography variant="overline" tone="textMuted">
        {joinDetails([METHOD_LABELS[brew.method], formatDayAndTime(brew.brewedAt, today)])}
      </Typography>
      <CoffeeTitle
        bag={bag}
        onOpenCoffee={coffeeId => navigation.navigate('Coffee', { coffeeId })}
      />
      <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
        {brew.rating === null ? (
          <TextButton
            label="Rate this brew"
            onPress={() => setVisibleSheet('rate')}
            className="-my-2.5"
          />
        ) : (
          <Touchable
            aria-label={`Change rating: ${brew.rating} out of 5`}
            onPress={() => setVisibleSheet('rate')}
            className="-my-2.5 justify-center"
          >
            <StarRating rating={brew.rating} size={22} />
          </Touchable>
        )}
        <SyncBadge record={brew} />
      </View>
    </CoffeeHero>
  );

  const footer = (
    <BrewDetailFooter
      visibility={brew.visibility}
      onMakePrivate={() => makeBrewPrivate(brewId)}
      onRepeat={() => navigation.navigate('BrewForm', { sourceBrewId: brewId })}
      onShare={() => navigation.navigate('Compose', { brewId })}
    />
  );

  return (
    <Screen
      header={navigationBar}
      headerColor={getCoffeeTint(bag, isDark)}
      hero={hero}
      footer={footer}
    >
      {isStillPublic(brew) && <Notice icon={Globe} title="Still public until you're online" />}
      <RejectionNotice recordId={brewId} onFix={editBrew} />
      <BrewStats brew={brew} />
      <BrewChanges changes={changes} />
      <TastingNotes brew={brew} />
      <ListGroup title="From this bag">
        <ListRow
          leading={
            <View className="-ml-1.5 py-0.5">
              <BagThumbnail bag={bag} size={46} />
            </View>
          }
          title={bag.beanName}
          subtitle={formatRoastAge(bag.roastDate, new Date(brew.brewedAt)) ?? bag.roasterName}
          onPress={() => navigation.navigate('BagDetail', { bagId: bag.id }, { pop: true })}
        />
      </ListGroup>
      <RateBrewSheet
        visible={visibleSheet === 'rate'}
        brew={brew}
        coffee={bag}
        onRate={rating => rateBrew(brewId, rating)}
        onClose={closeSheet}
      />
      <DeleteBrewSheet
        visible={visibleSheet === 'delete'}
        onConfirm={() => {
          navigation.goBack();
          deleteBrew(brewId);
        }}
        onClose={closeSheet}
      />
    </Screen>
  );
}
