import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import type { TrendingCoffee } from '../../services/api/generated';
import { TrendingList } from './TrendingList';

const PREVIEW_ROW_COUNT = 3;

interface TrendingSectionProps {
  coffees: readonly TrendingCoffee[];
}

export function TrendingSection({ coffees }: TrendingSectionProps): ReactElement | null {
  const navigation = useNavigation();
  if (coffees.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: `See all ${coffees.length}`,
    onPress: (): void => navigation.navigate('Trending'),
  };
  return (
    <View className="mt-1">
      <SectionTitle
        title="Trending beans"
        variant="title"
        action={coffees.length > PREVIEW_ROW_COUNT ? seeAllAction : undefined}
      />
      <TrendingList coffees={coffees.slice(0, PREVIEW_ROW_COUNT)} />
    </View>
  );
}
