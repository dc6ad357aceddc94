import type { CollectionFormValues } from '../../domain/discover/collectionForm';
import { curationApi } from '../../services/api/curationApi';
import type { CollectionList } from '../../services/api/generated';
import { toRemoteData, type RemoteData } from '../api/remoteData';

const { deleteCollection, listCollections, saveCollection } = curationApi.endpoints;

/** Returns every collection, whatever its dates. For curators only. */
export function useCuratedCollections(): RemoteData<CollectionList> {
  return toRemoteData(listCollections.useQuery());
}

/** Each action rejects with an ApiError. */
interface CollectionActions {
  saveCollection: (values: CollectionFormValues) => Promise<unknown>;
  deleteCollection: (collectionId: string) => Promise<unknown>;
}

export function useCollectionActions(): CollectionActions {
  const [sendSave] = saveCollection.useMutation();
  const [sendDelete] = deleteCollection.useMutation();
  return {
    saveCollection: ({ id, coffees, ...fields }) => {
      const coffeeIds = coffees.map(coffee => coffee.id);
      return sendSave({ id, collectionWrite: { ...fields, coffeeIds } }).unwrap();
    },
    deleteCollection: id => sendDelete({ id }).unwrap(),
  };
}
