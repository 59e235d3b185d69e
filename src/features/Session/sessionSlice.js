import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { started: false, user: null, locked: false, online: true, endedBy: null },
  reducers: {
    sessionOpened: (state, { payload }) => ({ ...state, ...payload, started: true, endedBy: null }),
    sessionEnded: (_state, { payload }) => ({
      started: true,
      user: null,
      locked: false,
      online: true,
      endedBy: payload ?? null,
    }),
    userChanged: (state, { payload }) => ({ ...state, user: payload }),
    lockChanged: (state, { payload }) => ({ ...state, locked: payload }),
    reachChanged: (state, { payload }) => ({ ...state, online: payload }),
  },
});

export const { sessionOpened, sessionEnded, userChanged, lockChanged, reachChanged } =
  sessionSlice.actions;
