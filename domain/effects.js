import { ACTIONS } from './statusFlow.js';
import { isUrgent, worseOf } from './urgency.js';

/** What a leak loses when it returns to reported, by a reopening or a change of contractor. */
export const BACK_TO_REPORTED = {
  crew_name: null,
  planned_arrival: null,
  dispatched_at: null,
  arrived_at: null,
  completed_at: null,
};

const FIELD_CHANGES = {
  acknowledge: (leak, body, at) => ({ acknowledged_at: leak.acknowledged_at ?? at }),
  dispatch: (leak, { crew_name, planned_arrival = null }, at) => ({
    crew_name,
    planned_arrival,
    dispatched_at: at,
    arrived_at: null,
  }),
  reschedule: (leak, { crew_name, planned_arrival = leak.planned_arrival }) => ({
    crew_name: crew_name ?? leak.crew_name,
    planned_arrival,
    arrived_at: null,
  }),
  arrive: (leak, body, at) => ({ arrived_at: at }),
  complete: (leak, { outcome }, at) => (outcome === 'follow_up' ? { status: outcome } : { completed_at: at }),
  verify: (leak, body, at) => ({ verified_at: at }),
  reopen: () => BACK_TO_REPORTED,
  worsen: (leak, body) => {
    const condition = worseOf(leak, body);
    return { ...condition, urgent: isUrgent(condition) };
  },
};

/**
 * The fields that an action changes. The server stores them; the app shows them while the write is queued.
 */
export function effectOf(action, leak, body, at) {
  const { to } = ACTIONS[action];
  return { ...(to && { status: to, status_since: at }), ...FIELD_CHANGES[action]?.(leak, body, at) };
}
