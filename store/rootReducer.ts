import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { deviceSlice } from './device/slice';
import { feedSlice } from './feed/feedSlice';
import { postsSlice } from './feed/postsSlice';
import { recordsReducer } from './records/reducer';
import { scanSlice } from './scan/slice';
import { sessionEnded, sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

const combinedReducer = combineReducers({
  api: baseApi.reducer,
  device: deviceSlice.reducer,
  feed: feedSlice.reducer,
  posts: postsSlice.reducer,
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
