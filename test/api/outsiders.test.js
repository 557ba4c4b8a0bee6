import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createClient, formOf, makeJpeg, REPAIR, signUp } from '../support/index.js';
import { detail, serve, statusOf } from './setup.js';

const { server, newOrganization, anonymous } = await serve();
const [org, other] = await Promise.all([newOrganization(), newOrganization()]);
const jpeg = await makeJpeg();
const leak = await org.leakIn('dispatched', { description: 'Private description' });
const photo = await org.staff.upload(leak.id, jpeg);
const invite = await org.admin.post('/invites', { email: 'invited@example.com', role: 'staff' });

const OUTSIDERS = {
  'another company': org.rival,
  "another organization's admin": other.admin,
  'staff of another building': await org.addPerson('depot', 'Staff Three', {
    role: 'staff',
    building_ids: [org.otherBuilding.id],
  }),
  'a user with no organization': await signUp(server.url, 'nobody@example.com'),
};

const OPEN = 'needs no token';
const all = (status) => [status, status, status, status];
const adminGets = (status) => [403, status, 403, 403];

// The status for each of OUTSIDERS, in order, and the request. An {id} is one of the first organization's.
const ROUTES = {
  'GET /health': OPEN,
  'GET /openapi.json': OPEN,
  'POST /auth/signup': OPEN,
  'POST /auth/login': OPEN,
  'POST /auth/magic-link': OPEN,
  'POST /auth/magic-link/check': OPEN,
  'POST /auth/magic-link/verify': OPEN,
  'POST /auth/refresh': OPEN,
  'POST /auth/logout': OPEN,
  'GET /me': [all(200)],
  'PATCH /me': [all(200), { body: { role: 'admin', org_id: org.organization.id, id: org.staff.id } }],
  'POST /me/password': [all(400), { body: { new_password: 'without the current one' } }],
  'POST /organizations': [all(400), { body: { id: org.organization.id } }],
  'GET /contractor-companies': [adminGets(200)],
  'POST /contractor-companies': [
    adminGets(201),
    { body: { name: 'Own Roofing', org_id: org.organization.id } },
  ],
  'PATCH /contractor-companies/{id}': [adminGets(404), { body: { name: 'Taken' } }],
  'GET /buildings': [all(200)],
  'POST /buildings': [
    adminGets(404),
    { body: { name: 'Annex', address_line: 'Here', contractor_company_id: org.company.id } },
  ],
  'GET /buildings/{id}': [all(404)],
  'PATCH /buildings/{id}': [all(404), { body: { name: 'Taken' } }],
  'GET /buildings/{id}/placards': [all(404)],
  'POST /buildings/{id}/roof-areas': [all(404), { body: { label: 'Taken' } }],
  'PATCH /roof-areas/{id}': [all(404), { body: { label: 'Taken' } }],
  'GET /invites': [adminGets(200)],
  'POST /invites': [
    adminGets(404),
    { body: { email: 'x@example.com', role: 'staff', building_ids: [org.building.id] } },
  ],
  'DELETE /invites/{id}': [adminGets(404)],
  'POST /invites/redeem': [all(404), { body: { code: invite.code } }],
  'GET /people': [adminGets(200)],
  'PATCH /people/{id}': [adminGets(404), { body: { active: false } }],
  'POST /leaks': [all(404), { body: org.reportBody({ client_id: leak.client_id }) }],
  'GET /leaks': [all(200)],
  'GET /leaks/counts': [all(200)],
  'GET /leaks/{id}': [all(404)],
  'POST /leaks/{id}/acknowledge': [all(404)],
  'POST /leaks/{id}/dispatch': [all(404), { body: { crew_name: 'Crew X' } }],
  'POST /leaks/{id}/reschedule': [all(404)],
  'POST /leaks/{id}/arrive': [all(404)],
  'POST /leaks/{id}/repair': [all(404), { body: { ...REPAIR, photo_ids: [photo.id] } }],
  'POST /leaks/{id}/complete': [all(404)],
  'POST /leaks/{id}/verify': [all(404)],
  'POST /leaks/{id}/reopen': [all(404)],
  'POST /leaks/{id}/worsen': [all(404)],
  'POST /leaks/{id}/cancel': [all(404)],
  'POST /leaks/{id}/notes': [all(404), { body: { body: 'A note' } }],
  'POST /leaks/{id}/photos': [all(404), formOf({ kind: 'report', taken_at: leak.reported_at, file: jpeg })],
  'GET /photos/{id}': [all(404)],
  'GET /crews': [[200, 403, 403, 403]],
  'GET /history': [all(200), { query: { from: '2000-01-01' } }],
  'GET /notifications': [all(200), { query: { after: 0, changes: true } }],
  'POST /notifications/read': [all(404), { body: { leak_id: leak.id } }],
  'GET /mail': [adminGets(200)],
};

const RECORDS = {
  'contractor-companies': org.company,
  buildings: org.building,
  'roof-areas': org.areas[0],
  invites: invite,
  people: org.staff,
  leaks: leak,
  photos: photo,
};
const SECRETS = [...Object.values(RECORDS).map(({ id }) => id), 'Private description', 'Crew A'];
const guarded = Object.entries(ROUTES).filter(([, row]) => row !== OPEN);

function call(user, route, options) {
  const [method, path] = route.split(' ');
  return user.send(method, path.replace('{id}', RECORDS[path.split('/')[1]]?.id), options);
}

test('the table has every route, and agrees on which need a token', async () => {
  const { paths } = await anonymous.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => [
      `${method.toUpperCase()} ${path}`,
      security?.length === 0,
    ]),
  );
  const tabled = Object.entries(ROUTES).map(([route, row]) => [route, row === OPEN]);
  assert.deepEqual(Object.fromEntries(described), Object.fromEntries(tabled));
});

test('no token, or a forged one, gets 401 on every guarded route', async () => {
  const [header, , signature] = org.rival.accessToken.split('.');
  const forged = createClient(server.url, [header, org.admin.accessToken.split('.')[1], signature].join('.'));
  for (const [route, [, options]] of guarded) {
    for (const user of [anonymous, forged])
      assert.equal((await call(user, route, options)).status, 401, route);
  }
});

const everything = () =>
  Promise.all([
    detail(org.admin, leak),
    ...['/buildings', '/people', '/invites', '/contractor-companies'].map((path) => org.admin.get(path)),
  ]);

Object.entries(OUTSIDERS).forEach(([who, user], column) => {
  test(`${who} sees and changes nothing, on any route`, async () => {
    const before = await everything();
    for (const [route, [statuses, options]] of guarded) {
      const { status, body } = await call(user, route, options);
      assert.equal(status, statuses[column], route);
      for (const secret of SECRETS)
        assert.ok(!JSON.stringify(body).includes(secret), `${route} shows ${secret}`);
    }
    const query = { building_id: org.building.id };
    assert.deepEqual((await user.get('/leaks', query)).items, []);
    assert.deepEqual((await user.get('/leaks', { q: leak.number })).items, []);
    assert.deepEqual((await user.get('/history', query)).roof_area_counts, []);
    assert.equal((await user.get('/leaks/counts')).all, 0);
    assert.deepEqual(await everything(), before);
  });
});

test('an id in a body is scoped like one in a path', async () => {
  const building = `/buildings/${other.building.id}`;
  const dispatched = await other.leakIn('dispatched');
  const afterPhoto = await org.contractor.upload(leak.id, jpeg, { kind: 'after' });
  const calls = [
    other.report({ roof_area_id: org.areas[0].id }),
    other.report({ same_as: leak.id }),
    other.report({ building_id: randomUUID() }),
    other.admin.patch(building, { owner_user_id: org.owner.id }),
    other.admin.patch(building, { contractor_company_id: org.company.id }),
    other.admin.patch(`/people/${other.staff.id}`, { building_ids: [org.building.id] }),
    other.admin.patch(`/people/${other.contractor.id}`, { contractor_company_id: org.company.id }),
    other.admin.post('/invites', {
      email: 'x@example.com',
      role: 'contractor',
      contractor_company_id: org.company.id,
    }),
    other.repair(dispatched, { photo_ids: [afterPhoto.id] }),
  ];
  assert.deepEqual(await Promise.all(calls.map(statusOf)), Array(calls.length).fill(404));
});
