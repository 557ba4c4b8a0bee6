import { EVENT_LABELS, HAZARD_LABELS, placeOf, SEVERITY_LABELS, STATUS_LABELS } from './labels.js';

const HEADLINES = {
  reported: ({ number }) => `New leak ${number}`,
  no_contractor: ({ number }) => `${EVENT_LABELS.no_contractor} for leak ${number}`,
  contractor_silenced: ({ number }) => `${EVENT_LABELS.contractor_silenced}, so call about leak ${number}`,
  reassigned: ({ number }) => `${EVENT_LABELS.reassigned} for leak ${number}`,
  acknowledged: ({ number }) => `Leak ${number} acknowledged`,
  dispatched: ({ number, crew_name }) => `${crew_name} dispatched to leak ${number}`,
  rescheduled: ({ number }) => `Visit to leak ${number} rescheduled`,
  arrived: ({ number, crew_name }) => `${crew_name} on site at leak ${number}`,
  worsened: ({ number }) => `Leak ${number} is getting worse`,
  note: ({ number }) => `New note on leak ${number}`,
  realert: ({ number }) => `Urgent leak ${number} is still not acknowledged`,
  reminder: ({ number }) => `Reminder, leak ${number} is not acknowledged`,
  stalled: ({ number, status }) => `Leak ${number} has stalled at ${STATUS_LABELS[status]}`,
  arrival_overdue: ({ number, crew_name }) => `${crew_name} overdue at leak ${number}`,
  repair_documented: ({ number }) => `Repair of leak ${number} documented`,
  completed: ({ number }) => `Repair of leak ${number} completed`,
  follow_up: ({ number }) => `Leak ${number} needs follow-up`,
  verified: ({ number }) => `Repair of leak ${number} verified`,
  reopened: ({ number }) => `Leak ${number} reopened`,
  cancelled: ({ number }) => `Leak ${number} cancelled`,
};

/** How bad a leak is, as in "Severe, active water, near electrics". */
export const conditionOf = (leak) =>
  [
    SEVERITY_LABELS[leak.severity],
    ...(leak.active_water ? ['active water'] : []),
    ...leak.hazards.map((hazard) => HAZARD_LABELS[hazard].toLowerCase()),
  ].join(', ');

export const summaryOf = (leak) => `${conditionOf(leak)}. ${leak.building_name}, ${placeOf(leak)}`;

/** One line that stands alone in a banner, the inbox or a mail's subject. */
export const alertMessage = (type, leak) => `${HEADLINES[type](leak)}: ${summaryOf(leak)}`;

/** What a company is told when a leak moves to another one. */
export const farewellMessage = (leak) =>
  `Leak ${leak.number} is no longer assigned to your company: ${summaryOf(leak)}`;
