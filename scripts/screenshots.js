import path from 'node:path';
import './ready.js';
import { ROOT } from './setup/run.js';

const { takeScreenshots } = await import('./demo/screenshots.js');
await takeScreenshots(path.join(ROOT, 'docs/images'));
