import { commentTextSchema } from '../../domain/feed/post';
import {
  commentDraftSchema,
  createCommentDraft,
  deriveRequestId,
} from '../../domain/feed/postDraft';
import { addComment } from '../../store/feed/thunks';
import { useAppDispatch } from '../../store/hooks';
import { useDraftState } from '../draft/useDraftState';

interface CommentDraftEditor {
  text: string;
  isValid: boolean;
  setText: (text: string) => void;
  /** Clears the text once the server has the comment. Rejects with an ApiError. */
  sendComment: () => Promise<void>;
}

export function useCommentDraft(postId: string): CommentDraftEditor {
  const dispatch = useAppDispatch();
  const { draft, updateDraft, resetDraft } = useDraftState(
    `comment:${postId}`,
    commentDraftSchema,
    createCommentDraft,
  );

  return {
    text: draft.text,
    isValid: commentTextSchema.safeParse(draft.text).success,
    setText: text => updateDraft({ text }),
    sendComment: async () => {
      await dispatch(addComment(postId, { id: deriveRequestId(draft), text: draft.text.trim() }));
      resetDraft();
    },
  };
}
