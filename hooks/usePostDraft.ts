import { useRef } from 'react';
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
} from '../domain/postDraft';
import { pickResizedPhoto } from '../platform/pickResizedPhoto';
import { usePlatform } from '../platform/PlatformProvider';
import { useUploadPhotoMutation } from '../services/api/uploadApi';
import { publishPost } from '../store/feed/publishPost';
import { selectDraftAttachment } from '../store/feed/selectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useDraftState } from './useDraftState';

interface PostDraftEditor {
  draft: PostDraft;
  attachment: DraftAttachment;
  errors: PostDraftErrors;
  updateDraft: (changes: Partial<Omit<PostDraft, 'id' | 'photo'>>) => void;
  /** Keeps a copy of a library photo with the draft. Rejects when the file is unreadable. */
  choosePhoto: () => Promise<void>;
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
  const platform = usePlatform();
  const { crashReporter, files } = platform;
  const { draft, updateDraft, resetDraft } = useDraftState(
    `post.${subject.brewId ?? subject.coffeeId ?? 'new'}`,
    postDraftSchema.transform(storedDraft => attachSubject(storedDraft, subject)),
    () => createPostDraft(subject),
  );
  const attachment = useAppSelector(state => selectDraftAttachment(state, draft), shallowEqual);
  const [sendUpload] = useUploadPhotoMutation();
  const lastUploadRef = useRef<{ fileName: string; key: string }>(null);

  function deletePhotoFile(): void {
    if (draft.photo !== null) {
      files.deletePhoto(draft.photo.fileName).catch(crashReporter.reportError);
    }
  }

  async function choosePhoto(): Promise<void> {
    const photo = await pickResizedPhoto(platform);
    if (photo !== null) {
      const { uri, width, height } = photo;
      updateDraft({ photo: { fileName: await files.persistPhoto(uri), width, height } });
      deletePhotoFile();
    }
  }

  /** A retry reuses the key. The draft does not store it: the server purges unattached media. */
  async function uploadPhoto(fileName: string): Promise<string> {
    if (lastUploadRef.current?.fileName !== fileName) {
      const { key } = await sendUpload(files.getPhotoUri(fileName)).unwrap();
      lastUploadRef.current = { fileName, key };
    }
    return lastUploadRef.current.key;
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
    choosePhoto,
    removePhoto: () => {
      updateDraft({ photo: null });
      deletePhotoFile();
    },
    discardDraft,
    publishDraft: async () => {
      const photoKey = draft.photo ? await uploadPhoto(draft.photo.fileName) : undefined;
      await dispatch(publishPost(draft, photoKey));
      discardDraft();
    },
  };
}
