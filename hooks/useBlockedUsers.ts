import { accountApi } from '../services/api/accountApi';
import type { UserList } from '../services/api/generated';
import { postApi } from '../services/api/postApi';
import { toRemoteData, type RemoteData } from './remoteData';

export function useBlockedUsers(): RemoteData<UserList> {
  return toRemoteData(accountApi.endpoints.listBlockedUsers.useQuery());
}

interface Unblocking {
  /** Rejects with an ApiError. */
  unblockUser: (userId: string) => Promise<void>;
  isUnblocking: boolean;
}

export function useUnblockUser(): Unblocking {
  const [sendRequest, { isLoading }] = postApi.endpoints.unblockUser.useMutation();
  return {
    unblockUser: async id => {
      await sendRequest({ id }).unwrap();
    },
    isUnblocking: isLoading,
  };
}
