import { sql } from 'kysely';
import { STATUSES } from '../../domain/labels.js';
import { LIMITS } from '../../domain/limits.js';
import { leakReply } from '../../domain/replies/leaks.js';
import { TAB_STATUSES } from '../../domain/statusFlow.js';
import { rowStatement, statement } from './engine/statement.js';
import { filteredLeaks, hasManyBuildings, prepareFilter, statusesOf } from './leakFilter.js';
import { countUpTo, fetchPage, INTEGER, paged, sorted, TEXT } from './paging.js';
import { hasOwnBuildings, inScope, scopeValues } from './scope.js';

export const ROW_COLUMNS = Object.keys(leakReply.shape);

export const ORDERS = {
  newest: { keys: { reported_at: TEXT, number: INTEGER }, descending: true },
  urgency: { keys: { triage_rank: INTEGER, reported_at: TEXT, number: INTEGER } },
  arrival: { keys: { arrival_order: TEXT, number: INTEGER } },
};

/** Whatever no index answers within a page's worth of rows goes to the connection for long reads. */
function connectionFor(store, { role, manyBuildings }, { q, crew, source_category, sort = 'newest' }) {
  const unindexedOrder = sort !== 'newest' && hasOwnBuildings(role);
  return q || crew || source_category || unindexedOrder || manyBuildings ? store.scan : store.read;
}

const page = statement((query, $, shape) => {
  const order = ORDERS[shape.sort];
  const columns = [...new Set([...ROW_COLUMNS, ...Object.keys(order.keys)])];
  const leaks = paged(filteredLeaks(query, $, shape).select(columns), $, order, shape.resumed);
  // An index is in order only within one status, so each status gives its own page and those are merged.
  const pages = statusesOf($, shape).map((status) => leaks.where('status', '=', status));
  if (pages.length <= 1) return pages[0] ?? leaks;
  const merged = pages
    .map((one) => query.selectFrom(one.as('page')).selectAll())
    .reduce((union, one) => union.unionAll(one));
  return sorted(merged, order).limit($.rows);
});

export async function listLeaks(store, user, { sort = 'newest', ...filter }) {
  const statuses = filter.status ?? STATUSES;
  const needsNoStatus = sort === 'newest' && statuses.length === STATUSES.length;
  const { shape, values } = prepareFilter(user, { ...filter, status: needsNoStatus ? [] : statuses });
  shape.manyBuildings = !shape.oneBuilding && (await hasManyBuildings(store.read, user));
  const db = connectionFor(store, shape, { ...filter, sort });
  return fetchPage(ORDERS[sort], filter, (paging, resumed) =>
    page(db, { ...values, ...paging }, { ...shape, sort, resumed }),
  );
}

const tabCounts = rowStatement((query, $, shape) =>
  query.selectNoFrom(
    Object.entries(TAB_STATUSES).map(([tab, statuses]) =>
      countUpTo(query, filteredLeaks(query, $, shape).where('status', 'in', statuses), LIMITS.tabCount).as(
        tab,
      ),
    ),
  ),
);

export function countTabs(store, user, filter) {
  const { shape, values } = prepareFilter(user, filter);
  return tabCounts(connectionFor(store, shape, filter), values, shape);
}

const areaCounts = statement((query, $, shape) =>
  filteredLeaks(query, $, shape)
    .$if(shape.statusCount > 0, (leaks) => leaks.where('status', 'in', statusesOf($, shape)))
    .select([
      'building_id',
      'building_name',
      'roof_area_id',
      'roof_area_label as label',
      sql`count(*)`.as('count'),
    ])
    .groupBy(['building_id', 'roof_area_id', 'building_name', 'roof_area_label'])
    .orderBy('count', 'desc')
    .orderBy('building_name')
    .orderBy('label', (order) => order.asc().nullsLast()),
);

export function countByRoofArea(store, user, filter) {
  const { shape, values } = prepareFilter(user, filter);
  return areaCounts(store.scan, values, shape);
}

const changed = statement((query, $, role) =>
  query
    .selectFrom('leaks')
    .select(ROW_COLUMNS)
    .where('org_id', '=', $.viewer_org_id)
    .where('version', '>', $.after)
    .where(inScope('leaks', role, $))
    .orderBy('version')
    .limit($.limit),
);

export const leaksChangedAfter = (db, user, { after, limit }) =>
  changed(db, { ...scopeValues(user), after, limit }, user.role);
