import { createSlice } from '@reduxjs/toolkit';

const MOST_ROWS = 500;

function takeNewer(state, leaks) {
  const newer = leaks.filter((leak) => !(state.rows[leak.id]?.version >= leak.version));
  for (const leak of newer) {
    // Moved to the end, since the rows at the start are the ones that make room.
    delete state.rows[leak.id];
    state.rows[leak.id] = leak;
  }
  for (const id of Object.keys(state.rows).slice(0, -MOST_ROWS)) delete state.rows[id];
  state.changes += newer.length;
}

const initialState = { rows: {}, writtenAt: {}, leakOfWrite: {}, changes: 0 };

/** Leaks as the channel and the replies to our writes last showed them. They overlay older lists and details. */
export const latestLeaksSlice = createSlice({
  name: 'latestLeaks',
  initialState,
  reducers: {
    leaksChanged: (state, { payload }) => takeNewer(state, payload),
    leakAccepted(state, { payload: { clientId, leak, at } }) {
      takeNewer(state, [leak]);
      state.writtenAt[leak.id] = at;
      state.leakOfWrite[clientId] = leak.id;
    },
    leaksForgotten(state) {
      state.rows = {};
    },
  },
});

export const { leaksChanged, leakAccepted, leaksForgotten } = latestLeaksSlice.actions;
