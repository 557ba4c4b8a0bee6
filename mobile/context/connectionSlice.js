import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, reconnections: 0 },
  reducers: {
    wentOffline(state) {
      state.online = false;
    },
    reconnected(state) {
      state.online = true;
      state.reconnections += 1;
    },
  },
});

export const { wentOffline, reconnected } = connectionSlice.actions;
