import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { downloadsSlice } from '../features/Saved/downloadsSlice';
import { preferencesSlice } from '../features/Session/preferencesSlice';
import { sessionSlice } from '../features/Session/sessionSlice';
import { unsentSlice } from '../features/Unsent/unsentSlice';
import { api } from '../services/api';

/** `services.account` is the signed-in account, through which the API's endpoints call. */
export const makeStore = (services) =>
  configureStore({
    reducer: combineSlices(api, sessionSlice, preferencesSlice, unsentSlice, downloadsSlice),
    // The two checks walk every row at each action, and print what they find.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
