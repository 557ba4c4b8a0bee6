import { TAB_STATUSES } from '../../domain/statusFlow.js';

export const isWorkTab = (tab) => tab === 'open' || tab === 'in_progress';

/** The query behind a tab of Home. A crew filter never applies to Open, where it would hide every new leak. */
export function listFilter(user, { tab, crew, q }) {
  const byCrew = tab !== 'open' && crew;
  const workOrder = byCrew ? 'arrival' : 'urgency';
  return {
    sort: user.role === 'contractor' && isWorkTab(tab) ? workOrder : 'newest',
    ...(tab !== 'all' && { status: TAB_STATUSES[tab].join() }),
    ...(byCrew && { crew }),
    ...(q && { q }),
  };
}

/** Puts a `{ heading, leaks }` entry before each building's leaks. Buildings keep the order of their first leak. */
export function groupByBuilding(leaks) {
  const groups = new Map();
  for (const leak of leaks) {
    if (!groups.has(leak.building_id))
      groups.set(leak.building_id, { id: leak.building_id, heading: leak.building_name, leaks: [] });
    groups.get(leak.building_id).leaks.push(leak);
  }
  return [...groups.values()].flatMap((group) => [group, ...group.leaks]);
}

export const uniqueById = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

export const titleOf = (leak) => `Leak ${leak.number}, ${leak.building_name}`;
