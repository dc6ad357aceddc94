import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { deviceSlice } from './device/slice';
import { feedReducer } from './feed/feedSlice';
import { postsReducer } from './feed/postsSlice';
import { recordsReducer } from './records/reducer';
import { scanSlice } from './scan/slice';
import { sessionEnded, sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

const combinedReducer = combineReducers({
  api: baseApi.reducer,
  device: deviceSlice.reducer,
  feed: feedReducer,
  posts: postsReducer,
  records: recordsReducer,
  scan: scanSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});

type CombinedState = ReturnType<typeof combinedReducer>;

/** Only the device slice survives the end of a session, so no slice can leak to the next user. */
export function rootReducer(
  state: CombinedState | undefined,
  action: UnknownAction,
): CombinedState {
  return combinedReducer(sessionEnded.match(action) ? { device: state?.device } : state, action);
}
