// Makes a fresh clone ready to run. It imports no package, because there may be none yet.
import { ensurePackages } from './setup/packages.js';
import { ensureWebApp } from './setup/webApp.js';

await ensurePackages();
await ensureWebApp();
