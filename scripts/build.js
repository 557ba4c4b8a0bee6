import { ensureWebApp } from './setup/webApp.js';

await ensureWebApp();
