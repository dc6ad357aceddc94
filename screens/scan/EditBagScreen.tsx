import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { ErrorView } from '../../components/ErrorView';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { toBagFormValues } from '../../domain/bag/bagForm';
import { formatCount } from '../../domain/values/text';
import { useBag } from '../../hooks/bag/useBag';
import { useBagEditor } from '../../hooks/bag/useBagEditor';
import { useBagForm } from '../../hooks/bag/useBagForm';
import type { ScreenProps } from '../../navigation/types';
import { BagFormFields } from './BagFormFields';

export function EditBagScreen({ navigation, route }: ScreenProps<'EditBag'>): ReactElement {
  const { bagId } = route.params;
  const bag = useBag(bagId);
  const { publicBrewCount, saveDetails } = useBagEditor(bagId);
  const { form, isDraftRestored, discardDraft, clearDraft } = useBagForm({
    draftKey: `bag:${bagId}`,
    initialValues: toBagFormValues(bag ?? {}),
  });
  const header = <NavigationBar title="Edit bag" onBack={navigation.goBack} />;

  const submitForm = form.handleSubmit(details => {
    saveDetails(details);
    clearDraft();
    navigation.goBack();
  });

  if (bag === undefined) {
    return (
      <Screen header={header}>
        <ErrorView kind="unavailable" />
      </Screen>
    );
  }
  const renameNotice = publicBrewCount > 0 && (
    <Notice
      message={`Changing these names also changes the coffee shown on ${formatCount(publicBrewCount, 'public brew')}.`}
    />
  );
  return (
    <Screen header={header} footer={<Button label="Save bag" onPress={() => void submitForm()} />}>
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <BagFormFields control={form.control} belowNames={renameNotice} />
    </Screen>
  );
}
