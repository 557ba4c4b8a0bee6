import { appLinks } from '../../domain/appLinks.js';

export const serve = {
  operands: [],
  summary: 'serve the API and the web app (the default)',
  failure: 'Cannot start',
  async run(settings) {
    // Loaded only here, so that the other commands start at once.
    const { startServer } = await import('../start.js');
    const server = await startServer(settings);
    // A mail server that hangs would otherwise keep the process alive.
    const stop = () => server.close().then(() => process.exit());
    process.on('SIGTERM', stop).on('SIGINT', stop);
    return `Roof Leak Reporting is running at ${appLinks(server.url).home()}`;
  },
};
