import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EVENT_TYPES } from '../../domain/labels.js';
import { eventually, startSmtpInbox } from '../support/index.js';
import { alertsAbout, DAY_MS, LONG_TOKENS, serve, timelineTypes } from './setup.js';

const smtp = await startSmtpInbox();
after(smtp.stop);
const { server, newOrganization } = await serve({ ...LONG_TOKENS, SMTP_URL: smtp.url });

const URGENT = { severity: 'severe' };
const COMPANY = ['contractor', 'contractor2'];
const OFFICE = [...COMPANY, 'dispatch'];

const reach = (status, fields) => (org) => org.leakIn(status, fields);
const act = (role, status, action, body) => async (org) => {
  const leak = await org.leakIn(status);
  await org.act(org[role], leak, action, body);
  return leak;
};
const reportThen = (change) => async (org) => {
  const leak = await org.report();
  await change(org);
  return leak;
};
const silence = (org) =>
  Promise.all(COMPANY.map((name) => org[name].patch('/me', { notifications_enabled: false })));

// Event type, how it comes about, who is told, and who gets mail. Staff One is the reporter.
const TABLE = [
  ['reported', reach('reported'), COMPANY, OFFICE],
  ['reported', reach('acknowledged', URGENT), [...COMPANY, 'owner'], [...OFFICE, 'owner']],
  ['reported', (org) => org.report({}, org.contractor), ['contractor2'], ['contractor2', 'dispatch']],
  ['no_contractor', (org) => org.assign(null).then(() => org.report({}, org.admin)), ['admin'], ['admin']],
  ['contractor_silenced', reportThen(silence), ['admin', 'owner'], ['admin', 'owner']],
  [
    'reassigned',
    reportThen((org) => org.assign(org.rivalCompany)),
    [...COMPANY, 'owner', 'rival', 'staff'],
    [...OFFICE, 'rival'],
  ],
  ['acknowledged', reach('acknowledged'), ['owner', 'staff'], []],
  ['dispatched', reach('dispatched'), ['owner', 'staff'], []],
  [
    'rescheduled',
    act('contractor', 'dispatched', 'reschedule', { reason: 'Unsafe weather' }),
    ['owner', 'staff'],
    [],
  ],
  ['arrived', act('contractor', 'dispatched', 'arrive'), ['owner', 'staff'], []],
  ['worsened', act('staff2', 'acknowledged', 'worsen'), [...COMPANY, 'owner', 'staff'], OFFICE],
  ['worsened', act('staff', 'acknowledged', 'worsen'), [...COMPANY, 'owner'], OFFICE],
  ['note', act('admin', 'reported', 'notes', { body: 'A note' }), [...COMPANY, 'staff'], []],
  ['realert', reach('reported', URGENT), COMPANY, COMPANY],
  ['reminder', reach('reported'), ['admin', ...COMPANY, 'owner'], ['admin', ...COMPANY, 'owner']],
  ['stalled', reach('acknowledged'), [...COMPANY, 'owner'], [...COMPANY, 'owner']],
  [
    'arrival_overdue',
    act('contractor', 'dispatched', 'reschedule', { planned_arrival: new Date() }),
    COMPANY,
    [],
  ],
  ['repair_documented', reach('repair_documented'), ['staff'], []],
  ['completed', reach('completed'), ['owner', 'staff'], ['owner', 'staff']],
  ['follow_up', reach('follow_up'), ['owner', 'staff'], ['owner', 'staff']],
  ['verified', reach('verified'), [...COMPANY, 'staff'], []],
  ['reopened', act('admin', 'completed', 'reopen'), [...COMPANY, 'staff'], OFFICE],
  ['cancelled', act('staff2', 'reported', 'cancel'), [...COMPANY, 'staff'], OFFICE],
  ['cancelled', reach('cancelled', URGENT), [...COMPANY, 'owner'], OFFICE],
];

const scenes = await Promise.all(
  TABLE.map(async ([, bringAbout]) => {
    const org = await newOrganization();
    const dispatch = { email: org.admin.email.replace('admin', 'dispatch') };
    await org.admin.patch(`/contractor-companies/${org.company.id}`, { dispatch_email: dispatch.email });
    return { org, dispatch, leak: await bringAbout(org) };
  }),
);
await server.restart({ CLOCK_AHEAD_MS: 3 * DAY_MS });
for (const [index, { org, leak }] of scenes.entries()) {
  await eventually(async () => (await timelineTypes(org.admin, leak)).includes(TABLE[index][0]));
}

// The outbox is taken in order and a stop finishes what was taken, so after this all that was queued has
// arrived.
const last = await newOrganization();
await last.report();
await smtp.waitFor(last.contractor.email, /New leak/);
await server.restart();

test('the table has every event type', () => {
  assert.deepEqual([...new Set(TABLE.map(([type]) => type))], EVENT_TYPES);
});

TABLE.forEach(([type, , expectedTold, expectedMailed], index) => {
  test(`${type} is told to ${expectedTold.join(', ')}`, async () => {
    const { org, dispatch, leak } = scenes[index];
    const told = [];
    const messages = new Set();
    for (const [name, person] of Object.entries(org.people)) {
      for (const alert of await alertsAbout(person, leak)) {
        if (alert.type !== type) continue;
        told.push(name);
        messages.add(alert.message);
        assert.match(alert.message, /1001.*: (Moderate|Severe)\. North School, Room 4$/);
      }
    }
    const mailed = Object.entries({ ...org.people, dispatch }).flatMap(([name, { email }]) =>
      smtp
        .to(email)
        .filter(({ subject }) => messages.has(subject))
        .map(() => name),
    );
    assert.deepEqual(
      { told: told.sort(), mailed: mailed.sort() },
      { told: expectedTold, mailed: expectedMailed },
    );
  });
});
