import { ping } from '../data/store.js';
import { Refusal } from '../refusals.js';

export async function checkHealth({ store, log }) {
  await ping(store.read).catch((err) => {
    log.error({ err }, 'The database does not answer');
    throw new Refusal(503, 'unavailable', 'The database does not answer');
  });
  return { status: 'ok' };
}
