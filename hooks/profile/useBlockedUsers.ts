import { accountApi } from '../../services/api/accountApi';
import type { UserList } from '../../services/api/generated';
import { toRemoteData, type RemoteData } from '../api/remoteData';

export function useBlockedUsers(): RemoteData<UserList> {
  return toRemoteData(accountApi.endpoints.listBlockedUsers.useQuery());
}
