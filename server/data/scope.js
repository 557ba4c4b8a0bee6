import { sql } from 'kysely';
import { hasOwnBuildings } from '../../domain/access.js';
import { asList, listed, rowStatement, statement } from './engine/statement.js';
import { fetchPage, paged } from './paging.js';

export function ownBuildingIds(role, $) {
  const granted = sql`select building_id from building_access where user_id = ${$.viewer_id}`;
  const owned = sql`select owned.id from buildings as owned where owned.owner_user_id = ${$.viewer_id}`;
  return role === 'owner' ? sql`(${granted} union all ${owned})` : sql`(${granted})`;
}

/**
 * The role scope: the condition under which a user sees a row of `buildings` or `leaks`.
 * A statement that uses it has the role in its shape and `scopeValues(user)` among its values.
 */
export function inScope(table, role, $) {
  const column = (name) => sql.ref(`${table}.${name}`);
  if (role === 'admin') return sql`${column('org_id')} = ${$.viewer_org_id}`;
  if (role === 'contractor') return sql`${column('contractor_company_id')} = ${$.viewer_company_id}`;
  if (!hasOwnBuildings(role)) return sql`false`;
  return sql`${column(table === 'buildings' ? 'id' : 'building_id')} in ${ownBuildingIds(role, $)}`;
}

export const scopeValues = (user) => ({
  viewer_id: user.id,
  viewer_org_id: user.org_id,
  viewer_company_id: user.contractor_company_id,
});

const viewers = statement((query, $) =>
  query
    .selectFrom('users')
    .select(['id', 'role', 'email', 'display_name', 'notifications_enabled', 'realert_mailed_at'])
    .select(sql`id = (select owner_user_id from buildings where id = ${$.building_id})`.as('owns_building'))
    .where('active', '=', sql.lit(true))
    .where(
      'id',
      'in',
      sql`(
        select u.id from buildings b join users u on u.contractor_company_id = b.contractor_company_id
          where b.id = ${$.building_id}
        union all
        select u.id from buildings b join users u on u.org_id = b.org_id and u.role = 'admin'
          where b.id = ${$.building_id}
        union all
        select u.id from buildings b join users u on u.id = b.owner_user_id and u.role = 'owner'
          where b.id = ${$.building_id}
        union all
        select u.id from building_access a join users u on u.id = a.user_id
          where a.building_id = ${$.building_id} and (u.role = 'owner' or u.id in ${listed($.staff_ids)})
      )`,
    )
    .orderBy('name_key'),
);

/**
 * The scope read from the other side: the active people who see a building. Of its staff, only `staffIds`.
 */
export const viewersOf = (db, buildingId, staffIds) =>
  viewers(db, { building_id: buildingId, staff_ids: asList(staffIds) });

// People, companies, invites and mail belong to no building: their organization's admins see them.
const administered = (query, table, $) =>
  query
    .selectFrom(table)
    .selectAll()
    .where(inScope(table, 'admin', $));

const administeredRow = rowStatement((query, $, table) =>
  administered(query, table, $).where('id', '=', $.id),
);

export const findInOrganization = (db, admin, table, id) =>
  administeredRow(db, { ...scopeValues(admin), id }, table);

/** Makes the function `(db, admin, page, values?)` that pages through the organization's rows of `table`. */
export function organizationList(table, order, narrow = (query) => query) {
  const list = statement((query, $, resumed) =>
    paged(narrow(administered(query, table, $), $), $, order, resumed),
  );
  return (db, admin, page, values) =>
    fetchPage(order, page, (paging, resumed) =>
      list(db, { ...scopeValues(admin), ...paging, ...values }, resumed),
    );
}
