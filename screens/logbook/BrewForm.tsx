import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { CoffeePickerSheet } from '../../components/brew/CoffeePickerSheet';
import { BrewedAtField } from '../../components/brew/form/BrewedAtField';
import { CoffeeField } from '../../components/brew/form/CoffeeField';
import { MethodField } from '../../components/brew/form/MethodField';
import { NotesField } from '../../components/brew/form/NotesField';
import { RatingField } from '../../components/brew/form/RatingField';
import { RecipeFields } from '../../components/brew/form/RecipeFields';
import { TagsField } from '../../components/brew/form/TagsField';
import { VisibilityField } from '../../components/brew/form/VisibilityField';
import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { BrewFormSource } from '../../domain/brew/brewFormDefaults';
import { useRecentBags } from '../../hooks/bag/useRecentBags';
import { useBrewForm } from '../../hooks/brew/useBrewForm';
import { useBrewSuggestions } from '../../hooks/brew/useBrewSuggestions';
import type { ScreenProps } from '../../navigation/types';
import { useOpenerName } from '../useOpenerName';

interface BrewFormProps {
  header: ReactNode;
  source: BrewFormSource;
  /** A bag that the user scanned or typed in while this form was open. */
  addedBagId: string | undefined;
}

export function BrewForm({ header, source, addedBagId }: BrewFormProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'BrewForm'>['navigation']>();
  const openerName = useOpenerName();
  const form = useBrewForm(source, showSavedBrew);
  const { control, values } = form;
  const { bestBrew, suggestedTags } = useBrewSuggestions(values.bagId, values.method);
  const bags = useRecentBags();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const savedBrew = source.kind === 'edit' ? source.brew : undefined;
  const brewedAt = values.brewedAt ?? savedBrew?.brewedAt ?? new Date().toISOString();
  // The switch can be out of view, with a value from a draft or from the default visibility.
  const isPublic = (values.visibility ?? form.initialVisibility) === 'public';

  function showSavedBrew(brewId: string): void {
    if (openerName === 'Compose' && savedBrew === undefined) {
      navigation.popTo('Compose', { addedBrewId: brewId }, { merge: true });
    } else if (openerName === 'BrewDetail') {
      navigation.popTo('BrewDetail', { brewId });
    } else {
      navigation.replace('BrewDetail', { brewId });
    }
  }

  const selectAddedBag = useEffectEvent(form.selectBag);
  useEffect(() => {
    if (addedBagId !== undefined) {
      selectAddedBag(addedBagId);
    }
  }, [addedBagId]);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isPublic ? 'Save brew publicly' : 'Save brew'}
          disabled={!form.canSave}
          onPress={form.submitForm}
        />
      }
    >
      {form.draftStatus === 'restored' && <DraftNotice onDiscard={form.discardDraft} />}
      {form.draftStatus === 'available' && (
        <Notice
          variant="neutral"
          icon={History}
          title="You have an earlier draft"
          message="Changes here replace it."
          action={{ label: 'Resume', onPress: form.restoreDraft }}
        />
      )}
      <CoffeeField
        coffee={form.coffee}
        brewedAt={brewedAt}
        onPress={() => setIsPickerVisible(true)}
      />
      <MethodField value={values.method} onChange={form.selectMethod} />
      <RecipeFields control={control} bestBrew={bestBrew} onEdit={form.markFieldEdited} />
      <RatingField control={control} />
      <TagsField control={control} suggestedTags={suggestedTags} />
      <NotesField control={control} savedPhoto={savedBrew} />
      <VisibilityField
        control={control}
        initialVisibility={form.initialVisibility}
        savedVisibility={savedBrew?.visibility}
      />
      <BrewedAtField control={control} brewedAt={brewedAt} />
      <CoffeePickerSheet
        visible={isPickerVisible}
        bags={bags}
        selectedBagId={values.bagId}
        onSelect={bag => form.selectBag(bag.id)}
        onScan={() => navigation.navigate('Scan')}
        onEnterManually={() => navigation.navigate('CoffeeReview')}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
