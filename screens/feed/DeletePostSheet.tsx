import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useBrewActions } from '../../hooks/brew/useBrewActions';
import { usePostActions } from '../../hooks/feed/usePostActions';
import { useSyncNow } from '../../hooks/logbook/useSyncNow';
import type { Post } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';

const MAKE_PRIVATE_LABEL = 'Make the brew private too';

interface DeletePostSheetProps {
  post: Post;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePostSheet({
  post,
  visible,
  onClose,
  onDeleted,
}: DeletePostSheetProps): ReactElement {
  const { deletePost } = usePostActions();
  const { makeBrewPrivate } = useBrewActions();
  const syncNow = useSyncNow();
  const { runAction } = useOnlineAction();
  const [shouldMakeBrewPrivate, setShouldMakeBrewPrivate] = useState(false);

  async function confirmDeletion(): Promise<void> {
    // First, so that a failed deletion cannot leave the brew public.
    if (shouldMakeBrewPrivate && post.brew) {
      // Until it pulls, this device may lack a brew shared elsewhere, or still hold it as private.
      await syncNow();
      makeBrewPrivate(post.brew.id);
    }
    await deletePost(post.id);
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      visible={visible}
      title="Delete this post?"
      message="Its likes and comments go with it. This can't be undone."
      confirmLabel="Delete"
      onConfirm={() => runAction(confirmDeletion, 'Post deleted')}
      onClose={onClose}
    >
      {post.brew && post.hiddenReason !== 'withdrawn' && (
        <ListGroup>
          <ListRow
            icon={Lock}
            title={MAKE_PRIVATE_LABEL}
            subtitle={
              shouldMakeBrewPrivate ? 'Only you will see it' : 'Otherwise it stays on your profile'
            }
            trailing={
              <Toggle
                label={MAKE_PRIVATE_LABEL}
                value={shouldMakeBrewPrivate}
                onChange={setShouldMakeBrewPrivate}
              />
            }
          />
        </ListGroup>
      )}
    </ConfirmationSheet>
  );
}
