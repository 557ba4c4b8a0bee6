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

export const isNarrowed = (filter) => Boolean(filter?.q || filter?.crew || filter?.building_id);

export const hasStatus = (statuses) => (leak) =>
  !statuses || statuses.split(',').includes(leak.confirmed_status ?? leak.status);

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

export const itemsOf = (pages = []) => pages.flatMap((page) => page.items);

export const uniqueById = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

export const titleOf = (leak) => `Leak ${leak.number}, ${leak.building_name}`;

/** So many pages of a list are kept for use offline. A longer one is costly to fetch again. */
export const KEPT_PAGES = 2;

export const isLong = (pages) => pages?.length > KEPT_PAGES;

/** Pages in which the `changed` leaks replace their older rows. Those that join the list end its last page. */
export function withChanged(pages, changed, statuses) {
  const byId = new Map(changed.map((leak) => [leak.id, leak]));
  const newest = (leak) => (byId.get(leak.id)?.version > leak.version ? byId.get(leak.id) : leak);
  const listed = new Set(itemsOf(pages).map((leak) => leak.id));
  const patched = pages.map((page) => ({ ...page, items: page.items.map(newest) }));
  patched.at(-1).items.push(...changed.filter(({ id }) => !listed.has(id)).filter(hasStatus(statuses)));
  return patched;
}

const PLACING_FIELDS = ['status', 'urgent', 'severity', 'crew_name', 'planned_arrival'];

/** The highest version among the `changed` leaks that the server would put elsewhere than they are `listed`. */
export function newestMisplaced(changed, listed) {
  const byId = new Map(listed.map((leak) => [leak.id, leak]));
  const hasMoved = (leak) => PLACING_FIELDS.some((field) => byId.get(leak.id)?.[field] !== leak[field]);
  return Math.max(0, ...changed.filter(hasMoved).map((leak) => leak.version));
}
