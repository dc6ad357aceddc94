import { toApiError } from '../../services/api/apiError';
import { generatedApi, type Session } from '../../services/api/generated';
import { loadRecords } from '../../services/persistence/recordStorage';
import {
  clearSession,
  loadSession,
  saveSession,
  type StoredSession,
} from '../../services/persistence/sessionStorage';
import { clearUserCaches, clearUserStorage } from '../../services/persistence/userCleanup';
import { openUserStorage } from '../../services/persistence/userStorage';
import { allRecordsDiscarded, syncedRecordsDiscarded } from '../records/actions';
import type { AppThunk } from '../types';
import { selectRequiredUserId } from './selectors';
import { sessionEnded, sessionEndFailed, sessionEndRequested, sessionStarted } from './slice';

const REVOCATION_TIMEOUT_MS = 3_000;

export interface StartSessionOptions {
  /** Asks for a new password before showing the app. */
  needsPassword?: boolean;
}

function openSession(session: StoredSession): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const storage = openUserStorage(platform, session.account.user.id, 'records');
    const records = loadRecords(storage, platform.crashReporter.reportError);
    dispatch(sessionStarted({ ...session, records }));
  };
}

function endSession(reason: { isExpired: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(sessionEnded(reason));
    await clearSession(platform).catch(platform.crashReporter.reportError);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    try {
      const session = await loadSession(platform);
      if (session !== null) {
        dispatch(openSession(session));
        return;
      }
    } catch (error) {
      platform.crashReporter.reportError(error);
    }
    dispatch(sessionEnded({ isExpired: false }));
  };
}

export function startSession(
  { token, user, passwordCleared }: Session,
  { needsPassword = false }: StartSessionOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    const session = { token, account: { user, needsPassword: needsPassword || passwordCleared } };
    // With a failing keystore the session still works until the app closes.
    await saveSession(platform, session).catch(platform.crashReporter.reportError);
    dispatch(openSession(session));
  };
}

/** Returns to Sign in and keeps the user's records, drafts and caches. */
export function expireSession(): AppThunk<Promise<void>> {
  return endSession({ isExpired: true });
}

/** Never rejects: sign-out must also work without a connection. */
function revokeSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(generatedApi.endpoints.signOut.initiate(undefined, { track: false }));
    const timer = setTimeout(request.abort, REVOCATION_TIMEOUT_MS);
    await request;
    clearTimeout(timer);
  };
}

/** Removes what the server can restore. Pending changes and drafts wait for the next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const userId = selectRequiredUserId(getState());
    dispatch(sessionEndRequested());
    await dispatch(revokeSession());
    dispatch(syncedRecordsDiscarded());
    await dispatch(endSession({ isExpired: false }));
    await clearUserCaches(platform, userId).catch(platform.crashReporter.reportError);
  };
}

/** Rejects with an ApiError, and changes nothing, when the server does not confirm. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const userId = selectRequiredUserId(getState());
    dispatch(sessionEndRequested());
    const { error } = await dispatch(
      generatedApi.endpoints.deleteMe.initiate(undefined, { track: false }),
    );
    if (error !== undefined) {
      dispatch(sessionEndFailed());
      if (toApiError(error).code === 'unauthenticated') {
        await dispatch(expireSession());
      }
      throw error;
    }
    // Discarding the records also deletes their photos.
    dispatch(allRecordsDiscarded());
    await dispatch(endSession({ isExpired: false }));
    await clearUserStorage(platform, userId).catch(platform.crashReporter.reportError);
  };
}
