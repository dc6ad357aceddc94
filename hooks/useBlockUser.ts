import { postApi } from '../services/api/postApi';

/** The returned function blocks a user and removes their posts, or rejects with an ApiError. */
export function useBlockUser(): (userId: string) => Promise<unknown> {
  const [blockUser] = postApi.endpoints.blockUser.useMutation();
  return id => blockUser({ id }).unwrap();
}
