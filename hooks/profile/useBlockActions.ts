import { postApi } from '../../services/api/postApi';

/** Each action rejects with an ApiError. */
interface BlockActions {
  blockUser: (userId: string) => Promise<unknown>;
  unblockUser: (userId: string) => Promise<unknown>;
}

export function useBlockActions(): BlockActions {
  const [sendBlock] = postApi.endpoints.blockUser.useMutation();
  const [sendUnblock] = postApi.endpoints.unblockUser.useMutation();
  return {
    blockUser: id => sendBlock({ id }).unwrap(),
    unblockUser: id => sendUnblock({ id }).unwrap(),
  };
}
