import './ready.js';
import { EXPO_ENV, run } from './setup/run.js';

const { ensureBrowser } = await import('./setup/browser.js');
await ensureBrowser();

for (const script of ['lint', 'test:api', 'test:phone', 'test:bundles', 'test:browser'])
  await run(`npm run ${script}`, EXPO_ENV);
