import { curationApi } from '../../services/api/curationApi';
import type { ReportQueue } from '../../services/api/generated';
import { toRemoteData, type RefreshableData } from '../api/remoteData';

const { dismissCommentReports, getReportQueue, hidePost, restorePost } = curationApi.endpoints;

export function useReportQueue(): RefreshableData<ReportQueue> {
  return toRemoteData(getReportQueue.useQuery(undefined, { refetchOnMountOrArgChange: true }));
}

/** Each action resolves the item's open reports, or rejects with an ApiError. */
interface ModerationActions {
  hidePost: (postId: string) => Promise<unknown>;
  restorePost: (postId: string) => Promise<unknown>;
  dismissCommentReports: (commentId: string) => Promise<unknown>;
}

export function useModerationActions(): ModerationActions {
  const [sendHide] = hidePost.useMutation();
  const [sendRestore] = restorePost.useMutation();
  const [sendDismiss] = dismissCommentReports.useMutation();
  return {
    hidePost: id => sendHide({ id }).unwrap(),
    restorePost: id => sendRestore({ id }).unwrap(),
    dismissCommentReports: id => sendDismiss({ id }).unwrap(),
  };
}
