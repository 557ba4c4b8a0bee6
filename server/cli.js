#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { appLinks } from '../domain/appLinks.js';
import { readSettings } from './settings.js';
import { startServer } from './start.js';

async function serve() {
  const server = await startServer(readSettings(process.env));
  // A mail server that hangs would otherwise keep the process alive.
  const stop = () => server.close().then(() => process.exit());
  process.on('SIGTERM', stop).on('SIGINT', stop);
  console.log(`Roof Leak Reporting is running at ${appLinks(server.url).home()}`);
}

try {
  parseArgs({ options: {} });
  await serve();
} catch (error) {
  console.error(`Cannot start: ${error.message}`);
  process.exit(1);
}
