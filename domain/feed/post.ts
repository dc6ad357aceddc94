import type {
  PostType,
  ReportCount,
  ReportQueue,
  ReportReason,
  User,
} from '../../services/api/generated';
import { buildTextSchema } from '../values/fieldSchemas';
import { joinDetails } from '../values/text';

export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;

export const postTextSchema = buildTextSchema(MAX_POST_LENGTH).min(1, 'Write a few words first.');
export const commentTextSchema = buildTextSchema(MAX_COMMENT_LENGTH).min(1);

export const POST_TYPES = ['experience', 'preview', 'discussion'] as const;

export const POST_TYPE_LABELS: Record<PostType, string> = {
  experience: 'Experience',
  preview: 'Preview',
  discussion: 'Discussion',
};

export const REPORT_REASONS = ['spam', 'abuse', 'off_topic', 'other'] as const;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Unkind or abusive',
  off_topic: 'Not about coffee',
  other: 'Something else',
};

export const REPORT_SENT_MESSAGE = 'Thanks. A curator will take a look.';

export type CommentAction = 'report' | 'block' | 'delete';

/** A comment can be deleted by its author, the post's author or a curator. */
export function listCommentActions(
  viewer: Pick<User, 'id' | 'role'>,
  { commentAuthorId, postAuthorId }: { commentAuthorId: string; postAuthorId: string },
): CommentAction[] {
  if (viewer.id === commentAuthorId) {
    return ['delete'];
  }
  const canDelete = viewer.id === postAuthorId || viewer.role === 'curator';
  return canDelete ? ['report', 'block', 'delete'] : ['report', 'block'];
}

export function countReports(reports: readonly ReportCount[]): number {
  return reports.reduce((total, { count }) => total + count, 0);
}

/** Formats `Spam ×2 · Not about coffee ×1`. */
export function formatReportReasons(reports: readonly ReportCount[]): string {
  return joinDetails(
    reports.map(({ reason, count }) => `${REPORT_REASON_LABELS[reason]} ×${count}`),
  );
}

/** Counts the posts and comments that await a curator's decision. */
export function countOpenItems({ posts, comments }: ReportQueue): number {
  return posts.length + comments.length;
}
