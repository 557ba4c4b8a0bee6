import { createSlice } from '@reduxjs/toolkit';
import { announceInHiddenTab } from '../device/browserAlerts';
import { buzzWarning } from '../device/haptics';
import { summarizeAlerts } from '../utils/alerts';
import { inboxQueries } from './inboxQueries';
import { leaksChanged } from './latestLeaksSlice';

const CALLS_FOR_A_RESPONSE = [
  'reported',
  'reopened',
  'reassigned',
  'worsened',
  'realert',
  'reminder',
  'no_contractor',
  'contractor_silenced',
];

const isAnswered = (alert, leak) =>
  leak.id === alert.leak_id && leak.status !== 'reported' && leak.status_since >= alert.at;

/** The unread count, and the alerts that the banner is showing. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { unread: 0, shown: [] },
  reducers: {
    unreadCounted(state, { payload }) {
      state.unread = payload;
    },
    alertsShown(state, { payload }) {
      state.shown.push(
        ...payload.map((alert) => ({
          ...alert,
          stays: alert.urgent && CALLS_FOR_A_RESPONSE.includes(alert.type),
        })),
      );
    },
    bannerTimedOut(state) {
      state.shown = state.shown.filter((alert) => alert.stays);
    },
    bannerDismissed(state) {
      state.shown = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(leaksChanged, (state, { payload: leaks }) => {
        const waiting = state.shown.filter(
          (alert) => !alert.stays || !leaks.some((leak) => isAnswered(alert, leak)),
        );
        if (waiting.length < state.shown.length) state.shown = waiting;
      })
      .addMatcher(inboxQueries.endpoints.markRead.matchFulfilled, (state, { payload }) => {
        state.unread = payload.unread;
      }),
});

export const { unreadCounted, bannerTimedOut, bannerDismissed } = alertsSlice.actions;

export const announce = (alerts) => (dispatch, getState) => {
  const unread = alerts.filter((alert) => !alert.read);
  if (unread.length === 0 || !getState().session.user.notifications_enabled) return;
  dispatch(alertsSlice.actions.alertsShown(unread));
  buzzWarning();
  announceInHiddenTab(summarizeAlerts(getState().alerts.shown));
};
