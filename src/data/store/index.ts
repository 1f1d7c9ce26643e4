import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {PERSIST, persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import type {KeyValueStorage} from 'services';
import {type Preferences, preferencesSlice} from './preferences';

export function createStore(storage: KeyValueStorage) {
  const store = configureStore({
    reducer: {
      preferences: persistReducer<Preferences>(
        {key: 'preferences', keyPrefix: 'device:', version: 1, storage, timeout: 0},
        preferencesSlice.reducer,
      ),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({serializableCheck: {ignoredActions: [PERSIST, REHYDRATE]}}),
  });
  return {store, persistor: persistStore(store)};
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type RootState = ReturnType<AppStore['getState']>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
