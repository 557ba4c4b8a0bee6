import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES, STATUSES } from '../../domain/labels.js';
import { ACTIONS } from '../../domain/statusFlow.js';
import { makeJpeg, REPAIR } from '../support/index.js';
import { detail, serve } from './setup.js';

const { newOrganization } = await serve();
const org = await newOrganization();
const photo = await makeJpeg({ width: 32, height: 32 });

const COLUMNS = [
  'reported',
  'acknowledged',
  'dispatched',
  'repair_documented',
  'completed',
  'follow_up',
  'verified',
  'cancelled',
];
const NEVER = [403, 403, 403, 403, 403, 403, 403, 403];
const contractorOnly = (row) => ({ staff: NEVER, contractor: row, owner: NEVER, admin: NEVER });
const ownersOnly = (row) => ({ staff: NEVER, contractor: NEVER, owner: row, admin: row });
const everyone = (row) => ({ staff: row, contractor: row, owner: row, admin: row });

// For each status in COLUMNS: the refusal, or the status that the leak has afterwards.
const EXPECTED = {
  acknowledge: contractorOnly(['acknowledged', 409, 409, 409, 409, 409, 409, 409]),
  dispatch: contractorOnly([409, 'dispatched', 409, 409, 409, 'dispatched', 409, 409]),
  arrive: contractorOnly([409, 409, 'dispatched', 409, 409, 409, 409, 409]),
  repair: contractorOnly([409, 409, 'repair_documented', 409, 409, 409, 409, 409]),
  reschedule: contractorOnly([409, 409, 'dispatched', 409, 409, 409, 409, 409]),
  complete: contractorOnly([409, 409, 409, 'completed', 409, 409, 409, 409]),
  verify: ownersOnly([409, 409, 409, 409, 'verified', 409, 409, 409]),
  reopen: ownersOnly([409, 409, 409, 409, 'reported', 409, 409, 409]),
  worsen: everyone([
    'reported',
    'acknowledged',
    'dispatched',
    'repair_documented',
    409,
    'follow_up',
    409,
    409,
  ]),
  notes: everyone(COLUMNS),
  cancel: {
    staff: ['cancelled', 409, 409, 409, 409, 409, 409, 409],
    contractor: NEVER,
    owner: NEVER,
    admin: NEVER,
  },
};

async function bodyFor(action, leak) {
  if (action !== 'repair') return { dispatch: { crew_name: 'Crew B' }, notes: { body: 'A note' } }[action];
  return { ...REPAIR, photo_ids: [(await org.contractor.upload(leak.id, photo, { kind: 'after' })).id] };
}

// A leak in each status, kept until an action on it succeeds.
const untouched = {};

async function attempt(user, action, status) {
  const leak = (untouched[status] ??= await org.leakIn(status));
  const body = await bodyFor(action, leak);
  const before = await detail(user, leak);
  const reply = await user.send('POST', `/leaks/${leak.id}/${action}`, { body });
  const after = await detail(user, leak);
  const allowed = reply.status < 300;
  if (allowed) delete untouched[status];
  assert.equal(before.actions.includes(action), allowed, `actions in ${status}`);
  if (allowed) assert.equal(after.timeline.length, before.timeline.length + 1);
  else assert.deepEqual(after.version, before.version, `a refusal in ${status} changed the leak`);
  if (reply.status === 409) assert.equal(reply.body.conflict.status, status);
  return allowed ? after.status : reply.status;
}

test('the table has every action, role and status', () => {
  assert.deepEqual(Object.keys(EXPECTED), Object.keys(ACTIONS));
  assert.deepEqual(COLUMNS, STATUSES);
  for (const rows of Object.values(EXPECTED)) assert.deepEqual(Object.keys(rows), ROLES);
});

for (const [action, rows] of Object.entries(EXPECTED)) {
  test(`${action}: every role in every status`, async () => {
    // Staff Two, so that being the reporter plays no part.
    const users = { ...org.people, staff: org.staff2 };
    for (const [role, expected] of Object.entries(rows)) {
      const outcomes = await Promise.all(COLUMNS.map((status) => attempt(users[role], action, status)));
      assert.deepEqual({ [role]: outcomes }, { [role]: expected });
    }
  });
}

test('every role can report, and cancel its own report', async () => {
  for (const role of ROLES) {
    const leak = await org.report({}, org[role]);
    assert.equal((await org.act(org[role], leak, 'cancel')).status, 'cancelled');
  }
});
