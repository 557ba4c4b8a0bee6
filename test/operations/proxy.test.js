import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serve } from '../api/setup.js';
import { mailFilesTo } from '../support/index.js';

const PUBLIC_URL = 'https://leaks.example.com';
// Two magic links for an IP address.
const { server, anonymous } = await serve({ PUBLIC_URL, RATE_LIMIT_FACTOR: 0.01, TRUST_PROXY: 'loopback' });

const askForLink = (email, headers) =>
  anonymous.send('POST', '/auth/magic-link', { body: { email }, headers });

async function statusesFrom(...addresses) {
  const statuses = [];
  for (const [index, address] of addresses.entries())
    statuses.push((await askForLink(`staff${index}@example.com`, { 'x-forwarded-for': address })).status);
  return statuses;
}

test('behind HTTPS, the web app and every error carry the security headers', async () => {
  for (const path of [
    '/',
    '/app/',
    '/app/sign-in-link?token=x',
    '/app/sw.js',
    '/health',
    '/leaks',
    '/nothing',
  ]) {
    const { headers } = await anonymous.send('GET', path, {
      headers: { origin: 'https://other.example.com' },
    });
    assert.match(headers['content-security-policy'], /^default-src 'self';.*frame-ancestors 'self'/, path);
    assert.doesNotMatch(headers['content-security-policy'], /script-src|unsafe-eval|\*/);
    assert.equal(headers['strict-transport-security'], 'max-age=31536000');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['access-control-allow-origin'], undefined);
  }
});

test('a browser may remember that the bare address leads to the web app', async () => {
  for (const path of ['/', '/app']) {
    const { status, headers } = await anonymous.send('GET', path);
    assert.deepEqual(
      [status, headers.location, headers['cache-control']],
      [302, '/app/', 'public, max-age=31536000'],
    );
  }
});

test('a mailed link comes from PUBLIC_URL, whatever host the request names', async () => {
  await askForLink('owner@example.com', {
    host: 'other.example.com',
    'x-forwarded-host': 'other.example.com',
  });
  const [mail] = await mailFilesTo(server.dataDir, 'owner@example.com');
  assert.ok(mail.includes(`${PUBLIC_URL}/app/sign-in-link?token=`));
});

test("a trusted proxy's clients are counted apart, by the address that the proxy itself saw", async () => {
  assert.deepEqual(
    await statusesFrom('192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'),
    [202, 202, 429, 202],
  );
});

test('the forwarded address counts for nothing from any other sender', async () => {
  for (const TRUST_PROXY of ['', '198.51.100.0/24']) {
    await server.restart({ TRUST_PROXY });
    assert.deepEqual(await statusesFrom('192.0.2.1', '192.0.2.2', '192.0.2.3'), [202, 202, 429]);
  }
});
