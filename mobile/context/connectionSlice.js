import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, reconnections: 0 },
  reducers: {
    reachabilityChanged(state, { payload }) {
      state.online = payload;
    },
    reconnected(state) {
      state.reconnections += 1;
    },
  },
});

export const { reachabilityChanged, reconnected } = connectionSlice.actions;
