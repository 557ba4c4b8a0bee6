import { appLinks } from '../../domain/appLinks.js';
import { startServer } from '../start.js';

export async function run(settings) {
  const server = await startServer(settings);
  // A mail server that hangs would otherwise keep the process alive.
  const stop = () => server.close().then(() => process.exit());
  process.on('SIGTERM', stop).on('SIGINT', stop);
  return `Roof Leak Reporting is running at ${appLinks(server.url).home()}`;
}
