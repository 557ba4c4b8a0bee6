import assert from 'node:assert/strict';
import { test } from 'node:test';
import { errorReply } from '../../domain/replies/errors.js';
import { readSettings } from '../../server/settings.js';
import { PASSWORD, signIn, signUp, startTestServer } from '../support/index.js';
import { serve, statusOf } from './setup.js';

const { server, newOrganization, anonymous } = await serve({ RATE_LIMIT_FACTOR: 1, LOG_LEVEL: 'debug' });
const org = await newOrganization();
const typed = (type, raw) => ({ headers: { 'content-type': type }, raw });
const json = (raw) => typed('application/json', raw);

test('every error has the same shape', async () => {
  const cases = [
    [404, 'GET', '/nothing'],
    [404, 'PUT', '/leaks'],
    [404, 'GET', '/app/_expo/missing.js'],
    [400, 'GET', '/leaks/%E0%A4%A'],
    [400, 'GET', '/leaks/not-an-id'],
    [400, 'POST', '/leaks', json('{"a":')],
    [400, 'POST', '/leaks', json('[]')],
    [400, 'POST', '/leaks', json('{"__proto__":{"a":1}}')],
    [400, 'PATCH', '/me', json(`{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`)],
    [400, 'PATCH', '/me', json('{"display_name":"a\\u0000b"}')],
    [413, 'POST', '/leaks', json(`"${'x'.repeat(256_000)}"`)],
    [415, 'POST', '/leaks', typed('text/plain', 'hello')],
    [431, 'GET', '/me', { headers: { 'x-padding': 'x'.repeat(20_000) } }],
  ];
  for (const [expected, method, path, options] of cases) {
    const { status, body } = await org.staff.send(method, path, options);
    assert.equal(status, expected, `${method} ${path}: ${body.message}`);
    errorReply.strict().parse(body);
  }
});

test('an action needs no body, whatever type the client gives it', async () => {
  for (const options of [{}, json(''), json('{}'), typed('application/x-www-form-urlencoded', '')]) {
    const { id } = await org.report();
    assert.equal((await org.contractor.send('POST', `/leaks/${id}/acknowledge`, options)).status, 200);
  }
});

test('replies are not cached, and the security headers suit plain HTTP', async () => {
  for (const path of ['/health', '/leaks', '/nothing']) {
    const { headers } = await org.staff.send('GET', path);
    assert.equal(headers['cache-control'], 'no-store');
    assert.match(headers['content-security-policy'], /^default-src 'self';/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
    assert.equal(headers['strict-transport-security'], undefined);
  }
});

test('the root leads to the web app, which serves no file from outside its folder', async () => {
  for (const path of ['/', '/app'])
    assert.equal((await anonymous.send('GET', path)).headers.location, '/app/');
  const { status } = await anonymous.send('GET', '/app/..%2f..%2fpackage.json');
  assert.ok([403, 404].includes(status), String(status));
});

test('the API description has the fields of requests and replies', async () => {
  const { paths } = await anonymous.get('/openapi.json');
  const { requestBody, responses } = paths['/leaks'].post;
  assert.equal(requestBody.content['application/json'].schema.properties.description.maxLength, 1000);
  assert.deepEqual(Object.keys(responses), ['200', '201', 'default']);
  const upload = paths['/leaks/{id}/photos'].post.requestBody.content['multipart/form-data'];
  assert.equal(upload.schema.properties.file.format, 'binary');
});

test("guessing one person's password is stopped, and colleagues at that address are not", async () => {
  const guess = (index) =>
    anonymous.send('POST', '/auth/login', {
      body: { email: org.owner.email, password: 'a guess' },
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    });
  for (let index = 0; index < 20; index++) assert.equal((await guess(index)).status, 401);
  const { status, body, headers } = await guess(20);
  assert.deepEqual([status, body.code, headers['retry-after'] > 0], [429, 'rate_limited', true]);
  assert.equal((await signIn(server.url, org.staff.email)).id, org.staff.id);
});

test('guessing invite codes is stopped', async () => {
  const guesses = Array.from({ length: 10 }, () =>
    statusOf(org.staff2.post('/invites/redeem', { code: 'CCCC-CCCC' })),
  );
  assert.deepEqual([...new Set(await Promise.all(guesses))].sort(), [404, 429]);
});

test('a flood of sign-ups or invites is stopped', async (t) => {
  // A hundredth of the limits: two sign-ups and three invites.
  const { url } = (await serve({ RATE_LIMIT_FACTOR: 0.01 }, t)).server;
  const admin = await signUp(url, 'first@example.com');
  await signUp(url, 'second@example.com');
  assert.equal(await statusOf(signUp(url, 'third@example.com')), 429);

  await admin.post('/organizations', { name: 'Test District' });
  const invite = () => admin.post('/invites', { email: 'staff@example.com', role: 'staff' });
  for (let count = 0; count < 3; count++) await invite();
  assert.equal(await statusOf(invite()), 429);
});

test('no secret reaches the log', async () => {
  await anonymous.send('GET', '/app/sign-in-link?token=secret-in-query');
  await anonymous.send('GET', '/nothing?code=secret-in-query');
  await anonymous.send('GET', '/app/%E0%A4%A?token=secret-in-query');
  await anonymous.post('/auth/refresh', { refresh_token: org.staff.refreshToken });
  await server.stop();
  assert.match(server.output(), /"path":"\/app\/sign-in-link"/);
  for (const secret of ['secret-in-query', PASSWORD, org.staff.accessToken, org.staff.refreshToken]) {
    assert.ok(!server.output().includes(secret), secret);
  }
});

test('a bad setting is named, without its value', async () => {
  const bad = {
    HOST: 'not a host',
    PORT: '70000',
    PUBLIC_URL: 'https://leaks.example.com/path',
    DATABASE_URL: 'mysql://user:hunter2@localhost/leaks',
    SMTP_URL: 'mail.example.com:25',
    MAIL_FROM: 'nobody',
    ACCESS_TOKEN_SECONDS: 'soon',
    REMINDER_SECONDS: '-1',
    REALERT_SECONDS: '1.5',
    RATE_LIMIT_FACTOR: '-2',
    TRUST_PROXY: 'true',
    LOG_LEVEL: 'loud',
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
    );
  }
  await assert.rejects(
    startTestServer({ PORT: 'eighty' }),
    /code 1:\nCannot start: PORT must be a whole number/,
  );
});

test('the defaults are those that operators rely on', () => {
  const { host, port, accessTokenSeconds, reminderSeconds, realertSeconds, trustProxy } = readSettings({
    PORT: '',
  });
  assert.deepEqual(
    [host, port, accessTokenSeconds, reminderSeconds, realertSeconds, trustProxy],
    ['127.0.0.1', 3000, 900, 14400, 900, undefined],
  );
});
