import { deriveRequestId, type PostDraft } from '../../domain/postDraft';
import { createApiError } from '../../services/api/apiError';
import type { NewPost } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { uploadApi } from '../../services/api/uploadApi';
import { selectBagById, selectBrewById } from '../records/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk, RootState } from '../types';
import type { DraftAttachment } from '../../domain/postDraft';

/** Returns the records that the draft's type attaches. Either may have been deleted since. */
export function selectDraftAttachment(state: RootState, draft: PostDraft): DraftAttachment {
  if (draft.type !== 'experience') {
    return { bag: draft.bagId === null ? undefined : selectBagById(state, draft.bagId) };
  }
  const brew = draft.brewId === null ? undefined : selectBrewById(state, draft.brewId);
  return { brew, bag: brew && selectBagById(state, brew.bagId) };
}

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
    const { brew, bag } = attachment;
    return brew ? { brewId: brew.id } : { coffeeId: bag?.coffeeId ?? undefined };
  };
}

function uploadDraftPhoto({ photo }: PostDraft): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { platform }) => {
    if (photo === null) {
      return undefined;
    }
    const photoUri = platform.files.getPhotoUri(photo.fileName);
    const request = dispatch(uploadApi.endpoints.uploadPhoto.initiate(photoUri, { track: false }));
    return (await request.unwrap()).key;
  };
}

/** Rejects with an ApiError. Repeating the call with the same draft never creates a second post. */
export function publishPost(draft: PostDraft): AppThunk<Promise<void>> {
  return async dispatch => {
    const attachment = await dispatch(syncAttachment(draft));
    const photoKey = await dispatch(uploadDraftPhoto(draft));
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
