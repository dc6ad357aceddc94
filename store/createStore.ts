import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type { PlatformServices } from '../platform/platformServices';
import { baseApi } from '../services/api/baseApi';
import { selectIsOnline } from './device/slice';
import { subscribeToDevice } from './device/subscribeToDevice';
import { createPersistenceMiddleware } from './persistenceMiddleware';
import { rootReducer } from './rootReducer';
import { runRootSaga } from './rootSaga';
import { selectToken } from './session/selectors';
import { restoreSession } from './session/thunks';
import type { AppStore, ThunkContext } from './types';

export interface DisposableStore extends AppStore {
  /** Stops the sagas, their timers and the device subscriptions. */
  dispose: () => void;
}

/** Creates the store and starts restoring the previous session from device storage. */
export function createStore(platform: PlatformServices): DisposableStore {
  const sagaMiddleware = createSagaMiddleware();
  const thunkContext: ThunkContext = {
    platform,
    getToken: () => selectToken(store.getState()),
    isOnline: () => selectIsOnline(store.getState()),
    runSaga: sagaMiddleware.run,
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkContext },
        // Both development checks traverse the whole logbook after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sagaMiddleware, createPersistenceMiddleware(platform)),
  });

  const rootTask = sagaMiddleware.run(runRootSaga, platform);
  const unsubscribeFromDevice = subscribeToDevice(store, platform);
  void store.dispatch(restoreSession());

  return {
    ...store,
    dispose: () => {
      unsubscribeFromDevice();
      rootTask.cancel();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
