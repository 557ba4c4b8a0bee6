import { sql } from 'kysely';
import { foldText } from '../../domain/text.js';
import { rowStatement } from './engine/statement.js';
import { countUpTo } from './paging.js';
import { nameKey } from './rows.js';
import { hasOwnBuildings, inScope, ownBuildingIds, scopeValues } from './scope.js';

const LEAK_NUMBER = /^(?:leak ?)?#? ?(\d{1,15})$/;
const MANY_BUILDINGS = 150;

const CONDITIONS = {
  q: ($) =>
    sql`(building_search || area_search || place_search like ${$.pattern} escape '!' or number = ${$.number})`,
  crew: ($) => sql`crew_key = ${$.crew_key}`,
  from: ($) => sql`reported_at >= ${$.from}`,
  to: ($) => sql`reported_at <= ${$.to}`,
  source_category: ($) =>
    sql`exists (select 1 from repairs where leak_id = leaks.id and source_category = ${$.source_category})`,
};

function searchValues(q) {
  const text = foldText(q);
  const digits = LEAK_NUMBER.exec(text)?.[1];
  return { pattern: `%${text.replace(/[!%_]/g, '!$&')}%`, number: digits ? Number(digits) : null };
}

const buildingCount = rowStatement((query, $, role) =>
  countUpTo(query, query.selectFrom(ownBuildingIds(role, $).as('own')), MANY_BUILDINGS),
);

export const hasManyBuildings = async (db, user) =>
  hasOwnBuildings(user.role) &&
  (await buildingCount(db, scopeValues(user), user.role)).count === MANY_BUILDINGS;

/** Splits a user's filter into the `shape` and `values` of a statement built on `filteredLeaks`. */
export function prepareFilter(user, filter) {
  const { building_id, q, crew, from, to, source_category } = filter;
  const statuses = filter.status ?? [];
  return {
    shape: {
      role: user.role,
      oneBuilding: Boolean(building_id),
      conditions: Object.keys(CONDITIONS).filter((name) => filter[name]),
      statusCount: statuses.length,
    },
    values: {
      ...scopeValues(user),
      ...(q && searchValues(q)),
      ...Object.fromEntries(statuses.map((status, index) => [`status${index}`, status])),
      crew_key: crew && nameKey(crew),
      building_id,
      from,
      to,
      source_category,
    },
  };
}

export const statusesOf = ($, { statusCount }) =>
  Array.from({ length: statusCount }, (_, index) => $[`status${index}`]);

/** The role scope, worded so that both planners are left with the right indexes. */
function scopeOf($, { role, oneBuilding, manyBuildings }) {
  if (oneBuilding) {
    const visible = inScope('buildings', role, $);
    return sql`building_id = (select id from buildings where id = ${$.building_id} and ${visible})`;
  }
  // Walking the organization's index beats merging those of many buildings, which `is true` rules out.
  if (manyBuildings) return sql`org_id = ${$.viewer_org_id} and (${inScope('leaks', role, $)}) is true`;
  return inScope('leaks', role, $);
}

/** The visible leaks that pass every part of the filter but the statuses, which each query applies itself. */
export const filteredLeaks = (query, $, shape) =>
  shape.conditions.reduce(
    (leaks, name) => leaks.where(CONDITIONS[name]($)),
    query.selectFrom('leaks').where(scopeOf($, shape)),
  );
