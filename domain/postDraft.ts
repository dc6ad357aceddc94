import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import { POST_TYPES, postTextSchema } from './post';
import type { BagRecord, BrewRecord } from './records';

/** The stored form of a draft, which need not be ready to publish. */
export const postDraftSchema = z.object({
  id: z.uuid(),
  type: z.enum(POST_TYPES),
  text: z.string(),
  /** Attached by an experience. Kept, but not sent, while another type is selected. */
  brewId: z.string().nullable(),
  /** Attached by a preview or a discussion. */
  bagId: z.string().nullable(),
  photo: z.object({ fileName: z.string(), width: z.number(), height: z.number() }).nullable(),
});

export const commentDraftSchema = z.object({ id: z.uuid(), text: z.string() });

export type PostDraft = z.infer<typeof postDraftSchema>;
export type CommentDraft = z.infer<typeof commentDraftSchema>;

export interface DraftAttachment {
  brew?: BrewRecord;
  bag?: BagRecord;
}

export interface PostDraftErrors {
  text?: string;
  attachment?: string;
}

export function createPostDraft(brewId: string | null): PostDraft {
  return { id: createUuid(), type: 'experience', text: '', brewId, bagId: null, photo: null };
}

export function createCommentDraft(): CommentDraft {
  return { id: createUuid(), text: '' };
}

export function hasDraftContent({ text, photo }: PostDraft): boolean {
  return text.trim() !== '' || photo !== null;
}

/**
 * Returns the id under which a draft is sent. The server ignores a repeated id, so a retry must
 * reuse it, and an edited draft must not: after a lost response the edit would be dropped.
 */
export function deriveRequestId(draft: PostDraft | CommentDraft): string {
  return deriveUuid(JSON.stringify(draft), draft.id);
}

function getAttachmentError(
  { type }: PostDraft,
  { brew, bag }: DraftAttachment,
): string | undefined {
  if (type === 'experience' && brew === undefined) {
    return 'Choose the brew you want to share.';
  }
  if (type === 'preview' && bag === undefined) {
    return 'Choose the coffee you want to preview.';
  }
  if (brew?.rejection ?? bag?.rejection) {
    return "This couldn't be synced. Open it in your logbook to fix it.";
  }
  return undefined;
}

export function validatePostDraft(draft: PostDraft, attachment: DraftAttachment): PostDraftErrors {
  return {
    text: postTextSchema.safeParse(draft.text).error?.issues[0]?.message,
    attachment: getAttachmentError(draft, attachment),
  };
}
