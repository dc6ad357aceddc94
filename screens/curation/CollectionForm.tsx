import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { FormTextField } from '../../components/FormTextField';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastContext';
import { useCollectionForm } from '../../hooks/curation/useCollectionForm';
import { useCollectionActions } from '../../hooks/curation/useCuratedCollections';
import type { Collection } from '../../services/api/generated';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { CollectionCoffeesField } from './CollectionCoffeesField';
import { CollectionDateField } from './CollectionDateField';
import { DeleteCollectionButton } from './DeleteCollectionButton';

interface CollectionFormProps {
  /** Undefined for a new collection. */
  collection: Collection | undefined;
  onClose: () => void;
}

export function CollectionForm({ collection, onClose }: CollectionFormProps): ReactElement {
  const { form, isDraftRestored, clearDraft, discardDraft } = useCollectionForm(collection);
  const { saveCollection } = useCollectionActions();
  const { showToast } = useToast();
  const { control } = form;

  function finishEditing(): void {
    clearDraft();
    onClose();
  }

  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, async values => {
    await saveCollection(values);
    showToast({ message: 'Collection saved' });
    finishEditing();
  });

  return (
    <Screen
      header={
        <NavigationBar
          title={collection ? 'Edit collection' : 'New collection'}
          onClose={onClose}
          actions={
            collection && (
              <DeleteCollectionButton collectionId={collection.id} onDeleted={finishEditing} />
            )
          }
        />
      }
      footer={
        <>
          <SubmitError error={submitError} onRetry={submitForm} />
          <Button label="Save collection" loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Winter warmers"
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-3">
        <CollectionDateField control={control} name="startsOn" label="Starts" />
        <CollectionDateField control={control} name="endsOn" label="Ends" />
      </View>
      <CollectionCoffeesField control={control} />
    </Screen>
  );
}
