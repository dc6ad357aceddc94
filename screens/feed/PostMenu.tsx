import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ReportSheet } from '../../components/post/ReportSheet';
import { REPORT_SENT_MESSAGE } from '../../domain/feed/post';
import { useSession } from '../../hooks/account/useSession';
import { usePostActions } from '../../hooks/feed/usePostActions';
import type { Post } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';
import { BlockUserSheet } from './BlockUserSheet';
import { DeletePostSheet } from './DeletePostSheet';

interface PostMenuProps {
  post: Post;
  visible: boolean;
  onClose: () => void;
  /** Called after the viewer deleted the post or blocked its author. */
  onRemoved?: () => void;
}

export function PostMenu({ post, visible, onClose, onRemoved }: PostMenuProps): ReactElement {
  const { user } = useSession();
  const { reportPost } = usePostActions();
  const { runAction } = useOnlineAction();
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const authorActions: SheetAction[] = [
    { label: 'Delete post', icon: Trash, destructive: true, onPress: () => setOpenSheet('delete') },
  ];
  const readerActions: SheetAction[] = [
    { label: 'Report post', icon: Flag, onPress: () => setOpenSheet('report') },
    {
      label: `Block @${post.author.handle}`,
      icon: Ban,
      destructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={visible}
        actions={post.author.id === user?.id ? authorActions : readerActions}
        onClose={onClose}
      />
      <ReportSheet
        subject="post"
        visible={openSheet === 'report'}
        onSelect={reason => runAction(() => reportPost(post.id, reason), REPORT_SENT_MESSAGE)}
        onClose={closeSheet}
      />
      <BlockUserSheet
        user={post.author}
        visible={openSheet === 'block'}
        onClose={closeSheet}
        onBlocked={onRemoved}
      />
      <DeletePostSheet
        post={post}
        visible={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={onRemoved}
      />
    </>
  );
}
