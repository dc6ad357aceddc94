import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { BrewStats } from '../../components/brew/BrewStats';
import { TagChips } from '../../components/brew/TagChips';
import { Button } from '../../components/Button';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { StarRating } from '../../components/StarRating';
import { METHOD_LABELS } from '../../domain/brew/brew';
import { formatDate } from '../../domain/values/dates';
import { joinDetails } from '../../domain/values/text';
import type { PublicBrew } from '../../services/api/generated';

interface PublicBrewSheetProps {
  brew: PublicBrew;
  visible: boolean;
  onClose: () => void;
}

export function PublicBrewSheet({ brew, visible, onClose }: PublicBrewSheetProps): ReactElement {
  const navigation = useNavigation();

  function openCoffee(): void {
    onClose();
    navigation.navigate('Coffee', { coffeeId: brew.coffee.id });
  }

  return (
    <BottomSheet visible={visible} onClose={onClose}>
      <CoffeeRow
        coffee={brew.coffee}
        detail={joinDetails([METHOD_LABELS[brew.method], formatDate(brew.brewedAt)])}
        trailing={brew.rating !== null && <StarRating rating={brew.rating} />}
      />
      <BrewStats brew={brew} />
      <TagChips tags={brew.tags} />
      <Button label="See this coffee" onPress={openCoffee} />
    </BottomSheet>
  );
}
