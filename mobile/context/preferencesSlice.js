import { createSlice } from '@reduxjs/toolkit';
import { recordsOf } from '../database/records';
import { selectAccount } from './sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { crew: null, grouped: false, lastBuildingId: null },
  reducers: {
    preferencesRestored(state, { payload }) {
      for (const { name, value } of payload) state[name] = value;
    },
  },
});

export const { preferencesRestored } = preferencesSlice.actions;

export const remember = (name, value) => (dispatch, getState) => {
  dispatch(preferencesRestored([{ name, value }]));
  // Unsaved, it still holds until the app closes.
  recordsOf(selectAccount(getState()), 'preferences')
    .put(name, { name, value })
    .catch(() => {});
};
