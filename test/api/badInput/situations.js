import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ACTIONS } from '../../../domain/statusFlow.js';
import { mailFilesTo, makeJpeg, PASSWORD, signUp } from '../../support/index.js';

const jpeg = await makeJpeg({ width: 32, height: 24 });
const newEmail = () => `${randomUUID()}@example.com`;

/**
 * Gives a function that sets up what an operation needs in order to succeed: the `user` who calls it, and
 * the values that its schema alone cannot give.
 */
export function situationsIn(server, org) {
  const { admin, staff, contractor, building } = org;
  const newUser = () => signUp(server.url, newEmail());
  const invite = (email) => admin.post('/invites', { email, role: 'staff' });

  const usual = {
    user: admin,
    building_id: building.id,
    building_ids: [building.id],
    roof_area_id: org.areas[0].id,
    contractor_company_id: org.company.id,
    owner_user_id: org.owner.id,
    password: PASSWORD,
    current_password: PASSWORD,
    time_zone: 'Pacific/Kiritimati',
    status: 'reported,dispatched',
    counts: true,
    changes: true,
    file: jpeg,
    same_as: undefined,
    leak_id: undefined,
    cursor: undefined,
    after: undefined,
  };

  async function leakReadyFor(action) {
    const { from, roles } = ACTIONS[action] ?? ACTIONS.notes;
    const { id } = await org.leakIn(from[0]);
    const photos = action === 'repair' ? [await contractor.upload(id, jpeg, { kind: 'after' })] : [];
    return { id, user: org[roles[0]], photo_ids: photos.map((photo) => photo.id) };
  }

  async function magicLink() {
    const email = newEmail();
    await admin.post('/auth/magic-link', { email });
    return { token: /token=(\w+)/.exec(await mailFilesTo(server.dataDir, email))[1] };
  }

  async function invitedUser() {
    const user = await newUser();
    return { user, code: (await invite(user.email)).code };
  }

  const session = async () => ({ refresh_token: (await newUser()).refreshToken });

  const byStartOfPath = {
    '/auth/login': () => ({ email: staff.email }),
    '/auth/magic-link/': magicLink,
    '/auth/refresh': session,
    '/auth/logout': session,
    '/me/password': async () => ({ user: await newUser() }),
    '/organizations': async () => ({ user: await newUser() }),
    '/contractor-companies/{id}': () => ({ id: org.rivalCompany.id }),
    '/buildings/{id}': () => ({ id: org.otherBuilding.id }),
    '/roof-areas/{id}': () => ({ id: org.areas[1].id }),
    '/invites/{id}': async () => ({ id: (await invite(newEmail())).id }),
    '/invites/redeem': invitedUser,
    '/people/{id}': () => ({ id: org.staff2.id }),
    '/crews': () => ({ user: contractor }),
    '/leaks/{id}': (path) => leakReadyFor(path.split('/')[3]),
    '/photos/{id}': async () => ({ id: (await staff.upload((await org.report()).id, jpeg)).id }),
  };

  return async ({ path }) => {
    const start = Object.keys(byStartOfPath).find((key) => path.startsWith(key));
    const situation = { ...usual, ...(await byStartOfPath[start]?.(path)) };
    // Keeps the files that are compared after each request few.
    await rm(join(server.dataDir, 'mail'), { recursive: true, force: true });
    return situation;
  };
}
