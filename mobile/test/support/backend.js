import { buildOrganization } from '../../../test/support/organization';
import { startTestServer } from '../../../test/support/server';

/** A real server for the tests of one file. */
export function serveTests(settings) {
  let organizations = 0;
  const backend = {
    newOrganization: () => buildOrganization(backend.url, { domain: `org${++organizations}.example.com` }),
  };
  beforeAll(async () => void Object.assign(backend, await startTestServer(settings)));
  afterAll(() => backend.close());
  return backend;
}

/** The details of every leak that `client` can see, oldest first. */
export async function leaksSeenBy(client) {
  const { items } = await client.get('/leaks', { limit: 200 });
  return Promise.all(items.sort((a, b) => a.number - b.number).map(({ id }) => client.get(`/leaks/${id}`)));
}
