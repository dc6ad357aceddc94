import type { SagaIterator } from 'redux-saga';
import { put, select, takeEvery } from 'redux-saga/effects';
import { tokenRejected } from '../../services/api/apiContext';
import { generatedApi } from '../../services/api/generated';
import type { RootState } from '../types';
import type { SessionState } from './slice';
import { expireSession } from './thunks';

function* handleRejectedToken(action: ReturnType<typeof tokenRejected>): SagaIterator {
  const { token, isEnding }: SessionState = yield select((state: RootState) => state.session);
  if (action.payload === token && !isEnding) {
    yield put(expireSession());
  }
}

export function* runSessionSaga(): SagaIterator {
  yield takeEvery(tokenRejected.match, handleRejectedToken);
  // The subscription lasts for the session, so the user refreshes on reconnect and foreground.
  yield put(generatedApi.endpoints.getMe.initiate());
}
