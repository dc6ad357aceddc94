import { deriveRequestId, type DraftAttachment, type PostDraft } from '../../domain/feed/postDraft';
import { createApiError } from '../../services/api/apiError';
import type { NewPost } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';
import { selectDraftAttachment } from './selectors';

function hasUnsyncedRecord({ brew, bag }: DraftAttachment): boolean {
  return brew?.syncState === 'local' || bag?.syncState === 'local';
}

/** The server must hold the records as the user sees them before it publishes them. */
function syncAttachment(draft: PostDraft): AppThunk<Promise<Pick<NewPost, 'brewId' | 'coffeeId'>>> {
  return async (dispatch, getState) => {
    if (hasUnsyncedRecord(selectDraftAttachment(getState(), draft))) {
      await dispatch(syncNow());
    }
    const attachment = selectDraftAttachment(getState(), draft);
    if (hasUnsyncedRecord(attachment)) {
      throw createApiError(
        'validation_failed',
        `sync rejected the attachment of draft ${draft.id}`,
      );
    }
    const { brew, bag, catalogCoffee } = attachment;
    return brew ? { brewId: brew.id } : { coffeeId: bag?.coffeeId ?? catalogCoffee?.id };
  };
}

/** Rejects with an ApiError. Repeating the call with the same draft never creates a second post. */
export function publishPost(
  draft: PostDraft,
  photoKey: string | undefined,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const attachment = await dispatch(syncAttachment(draft));
    const newPost: NewPost = {
      id: deriveRequestId(draft),
      type: draft.type,
      text: draft.text.trim(),
      photoKey,
      ...attachment,
    };
    await dispatch(postApi.endpoints.createPost.initiate({ newPost }, { track: false })).unwrap();
  };
}
