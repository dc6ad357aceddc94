import { curationApi } from '../services/api/curationApi';
import type { ReportQueue } from '../services/api/generated';
import { toRemoteData, type RemoteData } from './remoteData';

const { dismissCommentReports, getReportQueue, hidePost, restorePost } = curationApi.endpoints;

interface RemoteReportQueue extends RemoteData<ReportQueue> {
  /** Rejects with an ApiError. */
  refresh: () => Promise<unknown>;
}

export function useReportQueue(): RemoteReportQueue {
  const query = getReportQueue.useQuery(undefined, { refetchOnMountOrArgChange: true });
  return { ...toRemoteData(query), refresh: () => query.refetch().unwrap() };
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
