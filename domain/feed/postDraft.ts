import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import type { Coffee } from '../../services/api/generated';
import type { BagRecord, BrewRecord } from '../records';
import { POST_TYPES, postTextSchema } from './post';

/** The stored form of a draft, which need not be ready to publish. */
export const postDraftSchema = z.object({
  id: z.uuid(),
  type: z.enum(POST_TYPES),
  text: z.string(),
  /** Attached by an experience. Kept, but not sent, while another type is selected. */
  brewId: z.string().nullable(),
  /** Attached by a preview or a discussion. */
  bagId: z.string().nullable(),
  /** A catalog coffee, attached while `bagId` is null. */
  coffeeId: z.string().nullable(),
  photo: z.object({ fileName: z.string(), width: z.number(), height: z.number() }).nullable(),
});

export const commentDraftSchema = z.object({ id: z.uuid(), text: z.string() });

export type PostDraft = z.infer<typeof postDraftSchema>;
export type CommentDraft = z.infer<typeof commentDraftSchema>;

export interface DraftAttachment {
  brew?: BrewRecord;
  bag?: BagRecord;
  catalogCoffee?: Coffee;
}

/** What Compose was opened for. At most one id is set. */
export interface PostSubject {
  brewId?: string;
  coffeeId?: string;
}

export interface PostDraftErrors {
  text?: string;
  attachment?: string;
}

/** Returns `draft` with `subject` in place of whatever it attached. */
export function attachSubject(draft: PostDraft, { brewId, coffeeId }: PostSubject): PostDraft {
  if (brewId !== undefined) {
    return { ...draft, type: 'experience', brewId };
  }
  if (coffeeId !== undefined) {
    const type = draft.type === 'experience' ? 'discussion' : draft.type;
    return { ...draft, type, bagId: null, coffeeId };
  }
  return draft;
}

export function createPostDraft(subject: PostSubject): PostDraft {
  const attachments = { brewId: null, bagId: null, coffeeId: null, photo: null };
  return attachSubject({ id: createUuid(), type: 'experience', text: '', ...attachments }, subject);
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
  { brew, bag, catalogCoffee }: DraftAttachment,
): string | undefined {
  if (type === 'experience' && brew === undefined) {
    return 'Choose the brew you want to share.';
  }
  if (type === 'preview' && (bag ?? catalogCoffee) === undefined) {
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
