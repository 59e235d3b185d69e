import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from '../Session/sessionSlice';

const initialState = { entries: [], progress: {}, secondDrafts: 0 };

/** The unsent work as screens see it, and how far each upload has come. */
export const unsentSlice = createSlice({
  name: 'unsent',
  initialState,
  reducers: {
    entriesChanged(state, { payload }) {
      state.entries = payload;
    },
    secondDraftMade(state) {
      state.secondDrafts += 1;
    },
    uploadMoved(state, { payload: { id, fraction } }) {
      if (fraction === null) delete state.progress[id];
      else state.progress[id] = fraction;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { entriesChanged, secondDraftMade, uploadMoved } = unsentSlice.actions;
