import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildCollectionFormValues,
  collectionDraftSchema,
  collectionFormSchema,
  type CollectionFormValues,
} from '../../domain/discover/collectionForm';
import type { Collection } from '../../services/api/generated';
import { useDraftForm, type DraftForm } from '../draft/useDraftForm';
import { useToday } from '../useToday';

/** `collection` is undefined for a new one. */
export function useCollectionForm(
  collection: Collection | undefined,
): DraftForm<CollectionFormValues, CollectionFormValues> {
  return useDraftForm({
    draftKey: `collection:${collection?.id ?? 'new'}`,
    draftSchema: collectionDraftSchema,
    initialValues: buildCollectionFormValues(collection, useToday()),
    resolver: zodResolver(collectionFormSchema),
    mode: 'onChange',
  });
}
