import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useCollectionActions } from '../../hooks/curation/useCuratedCollections';
import { useOnlineAction } from '../useOnlineAction';

interface DeleteCollectionButtonProps {
  collectionId: string;
  onDeleted: () => void;
}

export function DeleteCollectionButton({
  collectionId,
  onDeleted,
}: DeleteCollectionButtonProps): ReactElement {
  const { deleteCollection } = useCollectionActions();
  const { isRunning, runAction } = useOnlineAction();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete collection"
        loading={isRunning}
        onPress={() => setIsConfirmationVisible(true)}
      />
      <ConfirmationSheet
        visible={isConfirmationVisible}
        title="Delete this collection?"
        message="It will leave Discover for everyone. Its coffees are not affected."
        confirmLabel="Delete"
        onConfirm={() =>
          runAction(() => deleteCollection(collectionId).then(onDeleted), 'Collection deleted')
        }
        onClose={() => setIsConfirmationVisible(false)}
      />
    </>
  );
}
