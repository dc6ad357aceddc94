import { accountApi } from '../../services/api/accountApi';
import type { PasswordUpdate, UserUpdate } from '../../services/api/generated';

interface AccountUpdates {
  updateUser: (userUpdate: UserUpdate) => Promise<unknown>;
  setPassword: (passwordUpdate: PasswordUpdate) => Promise<unknown>;
}

/** Each function updates the session on success, and rejects with an ApiError otherwise. */
export function useAccountUpdates(): AccountUpdates {
  const [sendUserUpdate] = accountApi.endpoints.updateMe.useMutation();
  const [sendPasswordUpdate] = accountApi.endpoints.setPassword.useMutation();
  return {
    updateUser: userUpdate => sendUserUpdate({ userUpdate }).unwrap(),
    setPassword: passwordUpdate => sendPasswordUpdate({ passwordUpdate }).unwrap(),
  };
}
