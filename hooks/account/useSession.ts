import { useMemo } from 'react';
import type { Session, User } from '../../services/api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsSessionExpired,
  selectSessionStatus,
  selectUser,
  type SessionStatus,
} from '../../store/session/selectors';
import { newPasswordSkipped } from '../../store/session/slice';
import {
  deleteAccount,
  signOut,
  startSession,
  type StartSessionOptions,
} from '../../store/session/thunks';

interface SessionActions {
  startSession: (session: Session, options?: StartSessionOptions) => Promise<void>;
  skipNewPassword: () => void;
  signOut: () => Promise<void>;
  /** Rejects with an ApiError, and changes nothing, when the server does not confirm. */
  deleteAccount: () => Promise<void>;
}

interface CurrentSession extends SessionActions {
  status: SessionStatus;
  user: User | null;
  /** True when the server, and not the user, ended the previous session. */
  isExpired: boolean;
}

export function useSession(): CurrentSession {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const user = useAppSelector(selectUser);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const actions = useMemo<SessionActions>(
    () => ({
      startSession: (session, options) => dispatch(startSession(session, options)),
      skipNewPassword: () => void dispatch(newPasswordSkipped()),
      signOut: () => dispatch(signOut()),
      deleteAccount: () => dispatch(deleteAccount()),
    }),
    [dispatch],
  );
  return { status, user, isExpired, ...actions };
}
