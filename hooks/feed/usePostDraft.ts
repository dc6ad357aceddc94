import { shallowEqual } from 'react-redux';
import {
  attachSubject,
  createPostDraft,
  postDraftSchema,
  validatePostDraft,
  type DraftAttachment,
  type PostDraft,
  type PostDraftErrors,
  type PostSubject,
} from '../../domain/feed/postDraft';
import type { ResizedPhoto } from '../../platform/imageResizer';
import { usePlatform } from '../../platform/PlatformProvider';
import { publishPost } from '../../store/feed/publishPost';
import { selectDraftAttachment } from '../../store/feed/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePhotoUpload } from '../api/usePhotoUpload';
import { useDraftState } from '../draft/useDraftState';

interface PostDraftEditor {
  draft: PostDraft;
  attachment: DraftAttachment;
  errors: PostDraftErrors;
  updateDraft: (changes: Partial<Omit<PostDraft, 'id' | 'photo'>>) => void;
  /** Keeps a copy of `photo` with the draft. Rejects when the file cannot be stored. */
  setPhoto: (photo: ResizedPhoto) => Promise<void>;
  removePhoto: () => void;
  discardDraft: () => void;
  /** Rejects with an ApiError and keeps the draft. */
  publishDraft: () => Promise<void>;
}

/**
 * Each subject has its own draft, so it never replaces a post that the user began in Feed. That
 * draft always reopens with the subject attached, even if the user had chosen another record.
 */
export function usePostDraft(subject: PostSubject): PostDraftEditor {
  const dispatch = useAppDispatch();
  const { crashReporter, files } = usePlatform();
  const { draft, updateDraft, resetDraft } = useDraftState(
    `post:${subject.brewId ?? subject.coffeeId ?? 'new'}`,
    postDraftSchema.transform(storedDraft => attachSubject(storedDraft, subject)),
    () => createPostDraft(subject),
  );
  const attachment = useAppSelector(state => selectDraftAttachment(state, draft), shallowEqual);
  const uploadPhoto = usePhotoUpload();

  function deletePhotoFile(): void {
    if (draft.photo !== null) {
      files.deletePhoto(draft.photo.fileName).catch(crashReporter.reportError);
    }
  }

  async function setPhoto({ uri, width, height }: ResizedPhoto): Promise<void> {
    updateDraft({ photo: { fileName: await files.persistPhoto(uri), width, height } });
    deletePhotoFile();
  }

  function discardDraft(): void {
    resetDraft();
    deletePhotoFile();
  }

  return {
    draft,
    attachment,
    errors: validatePostDraft(draft, attachment),
    updateDraft,
    setPhoto,
    removePhoto: () => {
      updateDraft({ photo: null });
      deletePhotoFile();
    },
    discardDraft,
    publishDraft: async () => {
      const photoKey = draft.photo
        ? await uploadPhoto(files.getPhotoUri(draft.photo.fileName))
        : undefined;
      await dispatch(publishPost(draft, photoKey));
      discardDraft();
    },
  };
}
