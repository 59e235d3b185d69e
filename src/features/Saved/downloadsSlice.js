import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from '../Session/sessionSlice';

/** The files that the user keeps for offline reading: `{ attachment, letter }`, oldest first. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: [],
  reducers: { downloadsChanged: (_state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const { downloadsChanged } = downloadsSlice.actions;
