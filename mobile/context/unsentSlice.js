import { createSlice } from '@reduxjs/toolkit';
import { draftsOf, removeSpentDrafts } from '../database/drafts';
import { enqueue, queueOf, readQueue } from '../database/queue';
import { refusalsOf } from '../database/refusals';
import { releasePhotos } from '../database/unsentPhotos';
import { buzzSuccess } from '../device/haptics';
import { nextTask } from '../utils/promises';
import { selectAccount } from './sessionSlice';

/** A copy, for the screens, of the work that is stored on this device and not on the server yet. */
export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: { queue: [], drafts: [], refusals: [] },
  reducers: { unsentLoaded: (state, { payload }) => payload },
});

export const { unsentLoaded } = unsentSlice.actions;

export const isUnsentWorkKey = (account, key) =>
  [queueOf, draftsOf, refusalsOf].some((records) => records(account).owns(key));

export async function readUnsentWork(account) {
  const queue = await readQueue(account);
  return {
    queue,
    drafts: await removeSpentDrafts(account, queue),
    refusals: await refusalsOf(account).all(),
  };
}

export const showUnsent =
  () =>
  (dispatch, getState, { live }) =>
    live?.showUnsent();

export const retryNow =
  () =>
  (dispatch, getState, { live }) =>
    live?.flush();

/** The one way that a leak is written to, online or not. Resolves once the writes are safe on this device. */
export const queueWrites = (writes, draftId) => async (dispatch, getState) => {
  const account = selectAccount(getState());
  try {
    await enqueue(account, writes);
    if (draftId) await draftsOf(account).remove(draftId);
    buzzSuccess();
  } finally {
    dispatch(retryNow());
    // A browser stores without a pause, and would draw the pressed button only after every list.
    await nextTask();
    await dispatch(showUnsent());
  }
};

export const discardDraft = (id, photos) => async (dispatch, getState) => {
  const account = selectAccount(getState());
  await draftsOf(account).remove(id);
  await releasePhotos(account, photos);
  await dispatch(showUnsent());
};

export const dismissRefusals = () => async (dispatch, getState) => {
  const records = refusalsOf(selectAccount(getState()));
  await Promise.all(getState().unsent.refusals.map(({ id }) => records.remove(id)));
  await dispatch(showUnsent());
};
