import { accountApi } from '../services/api/accountApi';
import type { PasswordUpdate, UserUpdate } from '../services/api/generated';

interface AccountUpdates {
  updateUser: (userUpdate: UserUpdate) => Promise<void>;
  isUpdatingUser: boolean;
  setPassword: (passwordUpdate: PasswordUpdate) => Promise<void>;
}

/** Each function updates the session on success, and rejects with an ApiError otherwise. */
export function useAccountUpdates(): AccountUpdates {
  const [sendUserUpdate, { isLoading }] = accountApi.endpoints.updateMe.useMutation();
  const [sendPasswordUpdate] = accountApi.endpoints.setPassword.useMutation();
  return {
    updateUser: async userUpdate => {
      await sendUserUpdate({ userUpdate }).unwrap();
    },
    isUpdatingUser: isLoading,
    setPassword: async passwordUpdate => {
      await sendPasswordUpdate({ passwordUpdate }).unwrap();
    },
  };
}
