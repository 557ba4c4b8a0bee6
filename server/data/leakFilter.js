import { sql } from 'kysely';
import { foldText } from '../../domain/text.js';
import { nameKey } from './rows.js';
import { inScope, scopeValues } from './scope.js';

const LEAK_NUMBER = /^(?:leak ?)?#? ?(\d{1,15})$/;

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

/** The visible leaks that pass every part of the filter but the statuses, which each query applies in its own way. */
export function filteredLeaks(query, $, { role, oneBuilding, conditions }) {
  // With one building the scope is put on that building, which leaves the planner only the building's indexes.
  const scope = oneBuilding
    ? sql`building_id = (select id from buildings where id = ${$.building_id} and ${inScope('buildings', role, $)})`
    : inScope('leaks', role, $);
  return conditions.reduce(
    (leaks, name) => leaks.where(CONDITIONS[name]($)),
    query.selectFrom('leaks').where(scope),
  );
}
