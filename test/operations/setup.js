import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { errorReply } from '../../domain/replies/errors.js';
import { refusalOf } from '../api/setup.js';
import { createClient } from '../support/index.js';
import { leakHelpers } from '../support/leaks.js';

export const LINUX_ONLY = { skip: process.platform !== 'linux' && "needs Linux's prlimit and /proc" };

/** The same organization, with the same sign-ins, at another server. */
export function reachedAt(server, { people, building }) {
  const clients = Object.fromEntries(
    Object.entries(people).map(([role, { accessToken }]) => [role, createClient(server.url, accessToken)]),
  );
  return { ...clients, building, ...leakHelpers({ ...clients, building }) };
}

/** The app's queue retries a 5xx, and shows its message. */
export async function assertRetryable(call) {
  const { status, ...body } = await refusalOf(call);
  assert.ok([500, 503].includes(status), `${status} ${body.message}`);
  errorReply.strict().parse(body);
}

/** Sends the first `bytes` of a POST. `reply` is its `{ status, body }`. */
export function beginPost(server, user, path, { headers, raw }, bytes) {
  const sending = request(server.url + path, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${user.accessToken}`, 'content-length': raw.length, ...headers },
  });
  sending.on('error', () => {}).write(raw.subarray(0, bytes));
  const reply = once(sending, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return {
    reply,
    finish: () => sending.end(raw.subarray(bytes)),
    hangUp() {
      reply.catch(() => {});
      sending.destroy();
    },
  };
}
