import { ROLES, STATUSES } from './labels.js';

export const TAB_STATUSES = {
  open: ['reported'],
  in_progress: ['acknowledged', 'dispatched', 'repair_documented', 'follow_up'],
  completed: ['completed', 'verified'],
  all: STATUSES,
};

export const UNFINISHED_STATUSES = [...TAB_STATUSES.open, ...TAB_STATUSES.in_progress];

const CONTRACTOR = ['contractor'];
const OWNERS = ['owner', 'admin'];

/**
 * What can be done to a leak by someone who can see it. A key is the last part of the action's route.
 * An action without `to` leaves the status as it is.
 */
export const ACTIONS = {
  acknowledge: { roles: CONTRACTOR, from: ['reported'], to: 'acknowledged' },
  dispatch: { roles: CONTRACTOR, from: ['acknowledged', 'follow_up'], to: 'dispatched' },
  arrive: { roles: CONTRACTOR, from: ['dispatched'], unless: (leak) => Boolean(leak.arrived_at) },
  repair: { roles: CONTRACTOR, from: ['dispatched'], to: 'repair_documented' },
  reschedule: { roles: CONTRACTOR, from: ['dispatched'] },
  complete: { roles: CONTRACTOR, from: ['repair_documented'], to: 'completed' },
  verify: { roles: OWNERS, from: ['completed'], to: 'verified' },
  reopen: { roles: OWNERS, from: ['completed'], to: 'reported' },
  worsen: { roles: ROLES, from: UNFINISHED_STATUSES },
  notes: { roles: ROLES, from: STATUSES },
  cancel: { roles: ['staff'], reporterToo: true, from: ['reported'], to: 'cancelled' },
};

export function roleAllows(action, user, leak) {
  const { roles, reporterToo = false } = ACTIONS[action];
  return roles.includes(user.role) || (reporterToo && leak.reported_by === user.id);
}

export function statusAllows(action, leak) {
  const { from, unless } = ACTIONS[action];
  return from.includes(leak.status) && !unless?.(leak);
}

export const actionsFor = (user, leak) =>
  Object.keys(ACTIONS).filter((action) => roleAllows(action, user, leak) && statusAllows(action, leak));
