import type { User } from '../../services/api/generated';
import type { RootState } from '../types';

export type SessionStatus =
  'restoring' | 'signedOut' | 'needsPassword' | 'needsProfile' | 'signedIn';

export function selectToken(state: RootState): string | null {
  return state.session.token;
}

export function selectUser(state: RootState): User | null {
  return state.session.account?.user ?? null;
}

/** For sagas and thunks that run only during a session. */
export function selectRequiredUserId(state: RootState): string {
  const user = selectUser(state);
  if (user === null) {
    throw new Error('selectRequiredUserId was called without a session');
  }
  return user.id;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.session.isExpired;
}

export function selectSessionStatus(state: RootState): SessionStatus {
  const { isRestoring, account } = state.session;
  if (isRestoring) {
    return 'restoring';
  }
  if (account === null) {
    return 'signedOut';
  }
  if (account.needsPassword) {
    return 'needsPassword';
  }
  return account.user.handle === null ? 'needsProfile' : 'signedIn';
}
