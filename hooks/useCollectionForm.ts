import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  buildCollectionFormValues,
  collectionDraftSchema,
  collectionFormSchema,
  type CollectionFormValues,
} from '../domain/collectionForm';
import type { Collection } from '../services/api/generated';
import { useDraft } from './useDraft';

interface CollectionFormState {
  form: UseFormReturn<CollectionFormValues>;
  /** Whether the form opened with changes that were never saved. */
  isDraftRestored: boolean;
  /** Deletes the stored draft and leaves the form's values as they are. */
  clearDraft: () => void;
  /** Returns to the saved collection, or to an empty one. */
  discardChanges: () => void;
}

export function useCollectionForm(collection: Collection | undefined): CollectionFormState {
  const draftKey = `collection.${collection?.id ?? 'new'}`;
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey, collectionDraftSchema);
  const [isDraftRestored, setIsDraftRestored] = useState(initialDraft !== null);
  const [savedValues] = useState(() => buildCollectionFormValues(collection, new Date()));
  const form = useForm<CollectionFormValues>({
    defaultValues: initialDraft ?? savedValues,
    resolver: zodResolver(collectionFormSchema),
    mode: 'onChange',
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form, saveDraft],
  );

  function discardChanges(): void {
    form.reset(savedValues);
    clearDraft();
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, clearDraft, discardChanges };
}
