import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serve, LONG_TOKENS } from '../api/setup.js';
import { inDatabase } from '../support/stored.js';
import { assertNothingLost, startTraffic } from './traffic.js';

const KILLS = Number(process.env.KILLS ?? 3);

test(`${KILLS} kills under reports and uploads lose and double nothing`, async (t) => {
  const { server, newOrganization } = await serve(LONG_TOKENS, t);
  const org = await newOrganization();
  const traffic = startTraffic(t, org);
  for (let kill = 0; kill < KILLS; kill++) {
    await traffic.untilMore(8 + (kill % 7));
    await server.kill();
    await server.restart();
  }
  await traffic.stop();

  const confirmed = traffic.confirmed();
  assert.equal(await assertNothingLost(org, confirmed), confirmed.length);
  assert.ok(traffic.cutOff() > 0);
  if (!server.databaseUrl) {
    const verdict = await inDatabase(server, ({ query }) => query('pragma integrity_check'));
    assert.deepEqual(verdict, [{ integrity_check: 'ok' }]);
  }
  t.diagnostic(`${confirmed.length} reports, each with a photo; ${traffic.cutOff()} requests cut off`);
});
