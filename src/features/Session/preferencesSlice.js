import { createSlice } from '@reduxjs/toolkit';

/** What belongs to the phone rather than to an account. None of it is secret. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    address: null,
    language: 'id',
    appearance: 'system',
    sharedPhone: false,
    lastAccount: null,
  },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesChanged } = preferencesSlice.actions;
