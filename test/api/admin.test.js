import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailFilesTo, signIn, signUp } from '../support/index.js';
import { DAY_MS, detail, idsOf, LONG_TOKENS, readPages, refusalOf, serve, statusOf } from './setup.js';

const { server, newOrganization, anonymous } = await serve(LONG_TOKENS);
const redeem = (user, code) => user.post('/invites/redeem', { code });

test('an invite works once, for its address, however the code is typed', async () => {
  const { admin, building } = await newOrganization();
  const invite = await admin.post('/invites', {
    email: ' New@Example.com',
    role: 'staff',
    building_ids: [building.id],
  });
  assert.match(invite.code, /^\w{4}-\w{4}$/);
  assert.deepEqual(
    [invite.link, invite.mail_configured],
    [`${server.url}/app/join?code=${invite.code}`, false],
  );
  assert.ok((await mailFilesTo(server.dataDir, 'new@example.com'))[0].includes(invite.link));
  assert.deepEqual(
    (await admin.get('/invites')).items.map(({ id, code }) => [id, code]),
    [[invite.id, undefined]],
  );
  assert.deepEqual(await admin.get('/mail'), { items: [], next_cursor: null, mail_configured: false });

  assert.equal(await statusOf(redeem(await signUp(server.url, 'other@example.com'), invite.code)), 404);
  const user = await signUp(server.url, 'new@example.com');
  const joined = await redeem(user, ` ${invite.code.toLowerCase().replace('-', ' ')} `);
  assert.deepEqual([joined.role, joined.organization_name], ['staff', 'Test District']);
  assert.deepEqual(idsOf((await user.get('/buildings')).items), [building.id]);
  assert.equal(await statusOf(redeem(user, invite.code)), 404);
  assert.deepEqual((await admin.get('/invites')).items, []);
});

test('an invite can be withdrawn or replaced, and a bad one is refused', async () => {
  const { admin, staff } = await newOrganization();
  const user = await signUp(server.url, 'twice@example.com');
  const invite = (fields) => admin.post('/invites', { email: user.email, role: 'admin', ...fields });
  const [replaced, withdrawn] = [await invite(), await invite()];
  assert.equal((await admin.send('DELETE', `/invites/${withdrawn.id}`)).status, 204);
  for (const { code } of [replaced, withdrawn]) assert.equal(await statusOf(redeem(user, code)), 404);
  assert.equal(await statusOf(invite({ role: 'contractor' })), 400);
  assert.equal(await statusOf(invite({ email: staff.email })), 409);
});

test('an organization made by mistake can be left while it is empty', async () => {
  const [org, other] = await Promise.all([newOrganization(), newOrganization()]);
  const user = await signUp(server.url, 'mistaken@example.com');
  await user.post('/organizations', { name: 'Oops' });
  await user.post('/contractor-companies', { name: 'Oops Roofing' });
  assert.equal(await statusOf(user.post('/organizations', { name: 'Second' })), 409);
  const codeFor = async ({ email }) =>
    (await org.admin.post('/invites', { email, role: 'contractor', contractor_company_id: org.company.id }))
      .code;

  const joined = await redeem(user, await codeFor(user));
  assert.deepEqual([joined.org_id, joined.contractor_company_name], [org.organization.id, 'Main Roofing']);
  for (const member of [other.admin, other.staff])
    assert.equal(await statusOf(redeem(member, await codeFor(member))), 409);
});

test('a change of role takes effect at the next request', async () => {
  const { admin, staff, contractor, rivalCompany, otherBuilding } = await newOrganization();
  const change = (user, fields) => admin.patch(`/people/${user.id}`, fields);
  assert.deepEqual((await refusalOf(change(staff, { role: 'contractor' }))).fields, {
    contractor_company_id: 'A contractor needs a company',
  });
  assert.equal(await statusOf(change(contractor, { contractor_company_id: null })), 400);

  await change(staff, { role: 'contractor', contractor_company_id: rivalCompany.id });
  assert.deepEqual(idsOf((await staff.get('/buildings')).items), [otherBuilding.id]);
  assert.equal((await change(contractor, { role: 'staff' })).contractor_company_id, null);
  assert.deepEqual((await contractor.get('/buildings')).items, []);
});

test('the last active admin can be neither deactivated nor demoted', async () => {
  const { admin, owner } = await newOrganization();
  for (const change of [{ active: false }, { role: 'owner' }]) {
    assert.equal((await refusalOf(admin.patch(`/people/${admin.id}`, change))).code, 'last_admin');
  }
  await admin.patch(`/people/${owner.id}`, { role: 'admin' });
  const both = await Promise.allSettled(
    [admin, owner].map((user) => user.patch(`/people/${user.id}`, { role: 'staff' })),
  );
  assert.deepEqual(both.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('deactivation ends every sign-in, and reactivation allows a new one with the old access', async () => {
  const { admin, staff, building } = await newOrganization();
  await admin.patch(`/people/${staff.id}`, { active: false });
  const calls = [
    staff.get('/leaks'),
    signIn(server.url, staff.email),
    anonymous.post('/auth/refresh', { refresh_token: staff.refreshToken }),
  ];
  assert.deepEqual(await Promise.all(calls.map(statusOf)), [401, 401, 401]);
  const people = await readPages(admin, '/people');
  assert.deepEqual([people.length, idsOf(people.filter((person) => !person.active))], [7, [staff.id]]);

  assert.deepEqual((await admin.patch(`/people/${staff.id}`, { active: true })).building_ids, [building.id]);
  assert.equal(await statusOf(staff.get('/leaks')), 401);
  assert.equal((await signIn(server.url, staff.email)).id, staff.id);
});

test('site and roof facts are edited, cleared, and shown with the leak', async () => {
  const org = await newOrganization();
  const path = `/buildings/${org.building.id}`;
  const roof = {
    roof_system: 'TPO',
    install_year: 2015,
    warranty_holder: 'Main Roofing',
    warranty_ends_on: '2035-06-30',
  };
  await org.admin.patch(path, { access_notes: '', access_hours: '7 to 5', site_contact_phone: '555-0155' });
  await org.admin.patch(`/roof-areas/${org.areas[0].id}`, roof);
  await org.admin.patch(`/contractor-companies/${org.company.id}`, { contact_phone: '555-0166' });
  assert.equal(await statusOf(org.admin.patch(path, { owner_user_id: org.staff.id })), 400);
  for (const user of [org.owner, org.staff, org.contractor]) {
    const calls = [
      user.patch(path, {}),
      user.post(`${path}/roof-areas`, { label: 'Mine' }),
      user.patch(`/roof-areas/${org.areas[0].id}`, {}),
    ];
    assert.deepEqual(await Promise.all(calls.map(statusOf)), [403, 403, 403]);
  }

  const { building, roof_area } = await detail(
    org.contractor,
    await org.report({ roof_area_id: org.areas[0].id }),
  );
  assert.deepEqual(roof_area, { ...org.areas[0], ...roof });
  assert.deepEqual(
    [building.name, building.access_notes, building.access_hours, building.contractor_phone],
    ['North School', null, '7 to 5', '555-0166'],
  );
});

test('buildings are listed by name, each with its roof areas', async () => {
  const org = await newOrganization();
  assert.equal((await org.addBuilding('école')).owner_user_id, org.admin.id);
  const buildings = await readPages(org.admin, '/buildings');
  assert.deepEqual(
    buildings.map(({ name, roof_areas }) => [name, ...roof_areas.map(({ label }) => label)]),
    [['école'], ['North School', 'Gym roof', 'Library roof'], ['South Depot']],
  );
});

test('placards need a PUBLIC_URL that a phone can reach', async () => {
  const { admin, building, areas } = await newOrganization();
  const path = `/buildings/${building.id}/placards`;
  const { status, message } = await refusalOf(admin.get(path));
  assert.deepEqual([status, /Set PUBLIC_URL/.test(message)], [409, true]);

  await server.restart({ PUBLIC_URL: 'https://leaks.example.com/' });
  const { items } = await admin.get(path);
  const link = `https://leaks.example.com/app/report?building=${building.id}`;
  assert.deepEqual(
    items.map(({ url }) => url),
    [link, ...areas.map(({ id }) => `${link}&area=${id}`)],
  );
  assert.match(atob(items[0].qr.replace('data:image/svg+xml;base64,', '')), /^<svg/);
});

test('an invite expires after seven days', async () => {
  const { admin } = await newOrganization();
  const { code, email } = await admin.post('/invites', { email: 'slow@example.com', role: 'staff' });
  await server.restart({ CLOCK_AHEAD_MS: 7 * DAY_MS });
  assert.equal(await statusOf(redeem(await signUp(server.url, email), code)), 404);
  assert.deepEqual((await admin.get('/invites')).items, []);
});
