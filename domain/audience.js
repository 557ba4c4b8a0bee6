const ALL = 'all';
const CONTRACTOR = 'contractor';

const ownersIfUrgent = (leak) => (leak.urgent ? ['owners'] : []);

/**
 * For each event type: the groups that are told, and whether all of them or only the contractor's people get
 * mail. `dispatchAddress` also mails the company's dispatch address.
 */
const AUDIENCES = {
  reported: { told: (leak) => ['contractors', ...ownersIfUrgent(leak)], mail: ALL, dispatchAddress: true },
  no_contractor: { told: () => ['admins'], mail: ALL },
  contractor_silenced: { told: () => ['owners', 'admins'], mail: ALL },
  reassigned: { told: () => ['contractors', 'reporters', 'owners'], mail: CONTRACTOR, dispatchAddress: true },
  acknowledged: { told: () => ['reporters', 'owners'] },
  dispatched: { told: () => ['reporters', 'owners'] },
  rescheduled: { told: () => ['reporters', 'owners'] },
  arrived: { told: () => ['reporters', 'owners'] },
  worsened: { told: () => ['contractors', 'reporters', 'owners'], mail: CONTRACTOR, dispatchAddress: true },
  note: { told: () => ['contractors', 'reporters'] },
  realert: {
    told: (leak) => (leak.realerts_sent >= 2 ? ['contractors', 'owners', 'admins'] : ['contractors']),
    mail: ALL,
  },
  reminder: { told: () => ['contractors', 'owners', 'admins'], mail: ALL },
  stalled: { told: () => ['contractors', 'owners'], mail: ALL },
  arrival_overdue: { told: () => ['contractors'] },
  repair_documented: { told: () => ['reporters'] },
  completed: { told: () => ['reporters', 'owners'], mail: ALL },
  follow_up: { told: () => ['reporters', 'owners'], mail: ALL },
  verified: { told: () => ['contractors', 'reporters'] },
  reopened: { told: () => ['contractors', 'reporters'], mail: CONTRACTOR, dispatchAddress: true },
  cancelled: {
    told: (leak) => ['contractors', 'reporters', ...ownersIfUrgent(leak)],
    mail: CONTRACTOR,
    dispatchAddress: true,
  },
};

const withRole = (people, role) => people.filter((person) => person.role === role);

export const reporterIdsOf = (leak) => [leak.reported_by, ...leak.follower_ids];

function groupsOf(leak, viewers) {
  const admins = withRole(viewers, 'admin');
  const owners = [...withRole(viewers, 'owner'), ...admins.filter((admin) => admin.owns_building)];
  const reporterIds = reporterIdsOf(leak);
  return {
    contractors: withRole(viewers, 'contractor'),
    reporters: viewers.filter((person) => reporterIds.includes(person.id)),
    // A building whose owner has left must not go unwatched.
    owners: owners.length > 0 ? owners : admins,
    admins,
  };
}

/** Who hears of an event. `viewers` are the active people who can see the leak. */
export function audienceOf(type, leak, viewers, actorId) {
  const { told: groupNames, mail, dispatchAddress = false } = AUDIENCES[type];
  const groups = groupsOf(leak, viewers);
  const everyone = new Set(groupNames(leak).flatMap((name) => groups[name]));
  const told = [...everyone].filter((person) => person.id !== actorId);
  const mailed = told.filter((person) => person.notifications_enabled && [ALL, person.role].includes(mail));
  return { told, mailed, dispatchAddress };
}

export const listeningContractors = (people) =>
  withRole(people, 'contractor').filter((person) => person.notifications_enabled);

/** Whether an alert can reach a contractor among these active people. */
export function alertStateOf(people) {
  if (withRole(people, 'contractor').length === 0) return 'no_contractor';
  return listeningContractors(people).length > 0 ? 'sent' : 'silenced';
}
