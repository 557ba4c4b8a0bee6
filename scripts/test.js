import './ready.js';
import { EXPO_ENV, run } from './setup/run.js';

const { ensureBrowser } = await import('./setup/browser.js');
await ensureBrowser();

// The Hermes compiler has no build for Linux on Arm.
const bundles =
  process.platform === 'linux' && process.arch !== 'x64' ? 'test:bundles -- --no-bytecode' : 'test:bundles';

for (const script of ['lint', 'test:api', 'test:phone', bundles, 'test:browser'])
  await run(`npm run ${script}`, EXPO_ENV);
