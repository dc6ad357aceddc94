import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { CoffeePickerSheet } from '../../components/brew/CoffeePickerSheet';
import { Card } from '../../components/Card';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { formatSharedRecipe } from '../../domain/brew/recipeFormat';
import type { DraftAttachment, PostDraft } from '../../domain/feed/postDraft';
import { formatDay } from '../../domain/values/dates';
import { joinDetails } from '../../domain/values/text';
import { useRecentBags } from '../../hooks/bag/useRecentBags';
import { useToday } from '../../hooks/useToday';
import type { PostType } from '../../services/api/generated';
import { AttachmentPlaceholder } from './AttachmentPlaceholder';
import { BrewPickerSheet } from './BrewPickerSheet';

const BREW_DISCLOSURE =
  'Posting shows this coffee, recipe and rating to everyone. Your notes stay private.';
const COFFEE_DISCLOSURE =
  "Posting shows this coffee's name and details to everyone. It shares none of your brews.";

interface AttachmentFieldProps {
  type: PostType;
  attachment: DraftAttachment;
  error: string | undefined;
  onChange: (changes: Partial<Pick<PostDraft, 'brewId' | 'bagId' | 'coffeeId'>>) => void;
}

export function AttachmentField({
  type,
  attachment: { brew, bag, catalogCoffee },
  error,
  onChange,
}: AttachmentFieldProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const bags = useRecentBags();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const coffee = bag ?? catalogCoffee;
  const attachesBrew = type === 'experience';
  const closePicker = (): void => setIsPickerVisible(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View className="gap-2">
      {coffee ? (
        <Card padding="small">
          <CoffeeRow
            coffee={coffee}
            subtitle={joinDetails([
              coffee.roasterName,
              brew ? formatDay(brew.brewedAt, today) : coffee.originCountry,
            ])}
            detail={brew && formatSharedRecipe(brew)}
            onPress={openPicker}
            trailing={
              <IconButton
                icon={X}
                label={attachesBrew ? 'Remove brew' : 'Remove coffee'}
                variant="plain"
                onPress={() =>
                  onChange(attachesBrew ? { brewId: null } : { bagId: null, coffeeId: null })
                }
              />
            }
          />
        </Card>
      ) : (
        <AttachmentPlaceholder type={type} hasError={error !== undefined} onPress={openPicker} />
      )}
      <FieldError message={error} />
      {coffee && (
        <Notice
          variant="neutral"
          icon={Globe}
          message={attachesBrew ? BREW_DISCLOSURE : COFFEE_DISCLOSURE}
        />
      )}
      {attachesBrew ? (
        <BrewPickerSheet
          visible={isPickerVisible}
          onSelect={brewId => onChange({ brewId })}
          onLogBrew={() => navigation.navigate('BrewForm')}
          onClose={closePicker}
        />
      ) : (
        <CoffeePickerSheet
          visible={isPickerVisible}
          bags={bags}
          selectedBagId={bag?.id}
          onSelect={({ id }) => onChange({ bagId: id })}
          onScan={() => navigation.navigate('Scan')}
          onEnterManually={() => navigation.navigate('CoffeeReview')}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
